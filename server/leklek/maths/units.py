"""Units of measure and money, and the spellings that worksheets use for them."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from fractions import Fraction

from leklek.core.locale import LocalizedText
from leklek.maths.notation.numbers import Number


@dataclass(frozen=True)
class Unit:
    # Units convert into each other exactly when they share a topic.
    topic_code: str
    # In multiples of the topic's smallest unit.
    size: int
    name: LocalizedText
    # Normalised spellings besides `name`, separated by spaces.
    aliases: str = ""

    def format_amount(self, number_text: str) -> LocalizedText:
        english = f"${number_text}" if self is DOLLAR else f"{number_text} {self.name.en}"
        return LocalizedText(english, number_text + self.name.zh)


@dataclass(frozen=True)
class Amount:
    number: Number
    unit: Unit


DOLLAR = Unit("maths.money", 100, LocalizedText("dollars", "元"), "$ dollar 圓 蚊")

_UNITS = [
    Unit("maths.length", 1, LocalizedText("mm", "毫米"), "millimetre millimetres"),
    Unit("maths.length", 10, LocalizedText("cm", "厘米"), "centimetre centimetres 釐米"),
    Unit("maths.length", 100, LocalizedText("dm", "分米")),
    Unit("maths.length", 1000, LocalizedText("m", "米"), "metre metres"),
    Unit("maths.length", 10**6, LocalizedText("km", "公里"), "kilometre kilometres 千米"),
    Unit("maths.weight", 1, LocalizedText("g", "克"), "gram grams"),
    Unit("maths.weight", 1000, LocalizedText("kg", "公斤"), "kilogram kilograms 千克"),
    Unit("maths.weight", 10**6, LocalizedText("t", "公噸"), "tonne tonnes 噸 吨"),
    Unit("maths.capacity", 1, LocalizedText("mL", "毫升"), "millilitre millilitres"),
    Unit("maths.capacity", 1000, LocalizedText("L", "升"), "litre litres 公升"),
    Unit("maths.area", 1, LocalizedText("mm^2", "平方毫米")),
    Unit("maths.area", 100, LocalizedText("cm^2", "平方厘米")),
    Unit("maths.area", 10**4, LocalizedText("dm^2", "平方分米")),
    Unit("maths.area", 10**6, LocalizedText("m^2", "平方米")),
    Unit("maths.area", 10**10, LocalizedText("ha", "公頃"), "hectare hectares 公顷"),
    Unit("maths.area", 10**12, LocalizedText("km^2", "平方公里"), "平方千米"),
    Unit("maths.volume", 1, LocalizedText("cm^3", "立方厘米")),
    Unit("maths.volume", 1000, LocalizedText("dm^3", "立方分米")),
    Unit("maths.volume", 10**6, LocalizedText("m^3", "立方米")),
    Unit("maths.time", 1, LocalizedText("s", "秒"), "second seconds sec"),
    Unit("maths.time", 60, LocalizedText("min", "分鐘"), "minute minutes mins 分钟 分"),
    Unit("maths.time", 3600, LocalizedText("h", "小時"), "hour hours hr hrs 小时 時 时"),
    Unit("maths.money", 1, LocalizedText("¢", "仙"), "cent cents"),
    Unit("maths.money", 10, LocalizedText("ten-cents", "角"), "毫 ten−cents"),
    DOLLAR,
]

UNITS_BY_SPELLING = {
    spelling: unit
    for unit in _UNITS
    for spelling in (unit.name.en.lower(), unit.name.zh, *unit.aliases.split())
}
# Longest first, so that "mm" is not read as "m".
UNIT_PATTERN = "|".join(map(re.escape, sorted(UNITS_BY_SPELLING, key=len, reverse=True)))


def convert_amounts(amounts: Sequence[Amount], unit: Unit) -> Fraction:
    """Return the total of `amounts` in `unit`."""
    return sum((amount.number.value * amount.unit.size for amount in amounts), Fraction()) / unit.size


def format_amounts(amounts: Sequence[Amount]) -> LocalizedText:
    if len(amounts) == 1:
        return amounts[0].unit.format_amount(amounts[0].number.text)
    english = " ".join(f"{amount.number} {amount.unit.name.en}" for amount in amounts)
    return LocalizedText(english, "".join(amount.number.text + amount.unit.name.zh for amount in amounts))
