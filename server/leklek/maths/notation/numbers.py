"""Exact numbers together with the form in which they are written."""

from dataclasses import dataclass, replace
from enum import StrEnum
from fractions import Fraction

# A value that needs more decimal places than this is written as a fraction.
MAX_DECIMAL_PLACES = 15


class NumberForm(StrEnum):
    INTEGER = "integer"
    DECIMAL = "decimal"
    FRACTION = "fraction"
    MIXED = "mixed"
    PERCENTAGE = "percentage"


@dataclass(frozen=True)
class Number:
    value: Fraction
    form: NumberForm
    text: str
    # As written, so 4 for 2/4; 1 unless the number is a fraction or a mixed number.
    denominator: int = 1

    def __str__(self) -> str:
        return self.text

    def __neg__(self) -> "Number":
        text = f"−{self.text}" if self.value > 0 else self.text.removeprefix("−")
        return replace(self, value=-self.value, text=text)

    def __abs__(self) -> "Number":
        return -self if self.value < 0 else self

    @property
    def numerator(self) -> int:
        """The numerator over the written denominator: 7 for 2 1/3."""
        return int(self.value * self.denominator)

    @property
    def decimal_places(self) -> int:
        """As written, so 2 for 2.50."""
        return len(self.text.removesuffix("%").partition(".")[2])

    @property
    def is_fractional(self) -> bool:
        return self.form in (NumberForm.FRACTION, NumberForm.MIXED)

    @property
    def is_simplified(self) -> bool:
        return not self.is_fractional or self.text == build_number(self.value, self.form).text


def is_terminating(value: Fraction) -> bool:
    return pow(10, MAX_DECIMAL_PLACES, value.denominator) == 0


def count_decimal_places(value: Fraction) -> int:
    """Return the number of decimal places of `value`, which must be terminating."""
    return next(count for count in range(MAX_DECIMAL_PLACES + 1) if 10**count % value.denominator == 0)


def build_fraction(numerator: int, denominator: int) -> Number:
    """Return the non-negative fraction as given, without reducing it."""
    text = f"{numerator}/{denominator}"
    return Number(Fraction(numerator, denominator), NumberForm.FRACTION, text, denominator)


def build_mixed_number(whole: int, numerator: int, denominator: int) -> Number:
    """Return the non-negative mixed number as given, leaving out a part that is zero."""
    if numerator == 0:
        return build_number(whole)
    fraction = build_fraction(numerator, denominator)
    if whole == 0:
        return fraction
    return Number(whole + fraction.value, NumberForm.MIXED, f"{whole} {fraction}", denominator)


def build_decimal(value: Fraction, decimal_places: int) -> Number:
    """Return the non-negative `value` padded with zeros to `decimal_places`, which is at least 1."""
    whole, decimals = divmod(int(value * 10**decimal_places), 10**decimal_places)
    return Number(value, NumberForm.DECIMAL, f"{whole}.{decimals:0{decimal_places}}")


def build_number(value: Fraction | int, form: NumberForm = NumberForm.DECIMAL) -> Number:
    """Return `value` in its simplest `form`, or as an integer or fraction where `form` cannot hold it."""
    value = Fraction(value)
    if value < 0:
        return -build_number(-value, form)
    if form is NumberForm.PERCENTAGE:
        return _build_percentage(value)
    if value.denominator == 1:
        return Number(value, NumberForm.INTEGER, str(value))
    if form is NumberForm.DECIMAL and is_terminating(value):
        return build_decimal(value, count_decimal_places(value))
    if form is NumberForm.MIXED:
        return build_mixed_number(*divmod(value.numerator, value.denominator), value.denominator)
    return build_fraction(value.numerator, value.denominator)


def _build_percentage(value: Fraction) -> Number:
    percent = build_number(value * 100, NumberForm.DECIMAL if is_terminating(value) else NumberForm.MIXED)
    if percent.form is NumberForm.FRACTION:
        # 1/3% would be read back as 1 ÷ 3%.
        return build_number(value, NumberForm.FRACTION)
    return Number(value, NumberForm.PERCENTAGE, f"{percent}%")
