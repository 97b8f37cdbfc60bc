"""Place value, shared by the column methods (直式)."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from leklek.core.locale import LocalizedText
from leklek.maths.notation.nodes import Operator
from leklek.maths.notation.numbers import Number, NumberForm, build_decimal
from leklek.maths.steps import Step, build_step

_COLUMN_NAMES = {
    -4: LocalizedText("ten-thousandths", "萬分位"),
    -3: LocalizedText("thousandths", "千分位"),
    -2: LocalizedText("hundredths", "百分位"),
    -1: LocalizedText("tenths", "十分位"),
    0: LocalizedText("ones", "個位"),
    1: LocalizedText("tens", "十位"),
    2: LocalizedText("hundreds", "百位"),
    3: LocalizedText("thousands", "千位"),
    4: LocalizedText("ten thousands", "萬位"),
    5: LocalizedText("hundred thousands", "十萬位"),
    6: LocalizedText("millions", "百萬位"),
    7: LocalizedText("ten millions", "千萬位"),
    8: LocalizedText("hundred millions", "億位"),
}
_UNNAMED_COLUMN = LocalizedText("next digits", "下一位")


@dataclass(frozen=True)
class ColumnLayout:
    # The digits of each number from right to left, with the decimal points aligned.
    rows: list[list[int]]
    decimal_places: int

    def get_name(self, column_index: int) -> LocalizedText:
        return get_column_name(column_index - self.decimal_places)


def get_column_name(exponent: int) -> LocalizedText:
    """Return the name of the column whose unit is 10 to the power `exponent`."""
    return _COLUMN_NAMES.get(exponent, _UNNAMED_COLUMN)


def build_layout(numbers: Sequence[Number]) -> ColumnLayout:
    decimal_places = max(number.decimal_places for number in numbers)
    texts = [str(number.value * 10**decimal_places).zfill(decimal_places + 1) for number in numbers]
    return ColumnLayout([[int(digit) for digit in reversed(text)] for text in texts], decimal_places)


def split_by_place_value(value: int) -> list[int]:
    """Return the non-zero parts of `value`, largest first: [300, 5] for 305."""
    parts = [int(digit) * 10**exponent for exponent, digit in enumerate(reversed(str(value)))]
    return [part for part in reversed(parts) if part]


def explain_alignment(operator: Operator, numbers: Sequence[Number], decimal_places: int) -> Iterator[Step]:
    if decimal_places:
        padded = f" {operator} ".join(build_decimal(number.value, decimal_places).text for number in numbers)
        yield build_step("decimals.align", padded, decimal_places)


def build_result_step(expression: str, result: Number) -> Step:
    """Return the step that reads the answer off the columns."""
    if "." in expression or result.form is NumberForm.DECIMAL:
        return build_step("decimals.read_result", f"{expression} = {result}", result)
    parts = split_by_place_value(result.numerator)
    if len(parts) < 2:
        return build_step("addition.read_result", f"{expression} = {result}", result)
    return build_step("addition.join_columns", f"{' + '.join(map(str, parts))} = {result}", result)


def get_column_template(carry: int, next_carry: int) -> str:
    """Return the template name for a column that receives `carry` and passes on `next_carry`."""
    if carry:
        return "column_carry_in_out" if next_carry else "column_carry_in"
    return "column_carry_out" if next_carry else "column"
