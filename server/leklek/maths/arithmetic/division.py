"""Division of non-negative whole numbers and decimals."""

from collections.abc import Iterator
from fractions import Fraction

from leklek.maths.arithmetic.columns import get_column_name
from leklek.maths.notation.numbers import (
    Number,
    build_decimal,
    build_fraction,
    build_number,
    count_decimal_places,
)
from leklek.maths.steps import Step, build_step


def format_remainder(dividend: int, divisor: int) -> str:
    quotient, remainder = divmod(dividend, divisor)
    return f"{quotient}…{remainder}" if remainder else str(quotient)


def is_table_division(dividend: int, divisor: int) -> bool:
    return divisor <= 10 and dividend <= 10 * divisor


def explain_whole_division(dividend: int, divisor: int) -> Iterator[Step]:
    """Divide to a whole quotient, with a remainder if there is one."""
    quotient, remainder = divmod(dividend, divisor)
    answer = format_remainder(dividend, divisor)
    calculation = f"{dividend} ÷ {divisor} = {answer}"
    operands = {"dividend": dividend, "divisor": divisor}
    if dividend == 0:
        yield build_step("division.zero", calculation, answer)
        return
    if not is_table_division(dividend, divisor):
        yield from _explain_long_division(Fraction(dividend), divisor, decimal_places=0)
    elif remainder:
        multiple = divisor * quotient
        yield build_step(
            "division.nearest_multiple", f"{divisor} × {quotient} = {multiple}", quotient, **operands
        )
        yield build_step(
            "division.remainder",
            f"{dividend} − {multiple} = {remainder}",
            remainder,
            multiple=multiple,
            **operands,
        )
    else:
        yield build_step("division.choose_table", f"{divisor} × _ = {dividend}", divisor)
        multiples = ", ".join(map(str, range(divisor, dividend + 1, divisor)))
        yield build_step("division.table_fact", calculation, quotient, multiples=multiples, **operands)
        return
    yield build_step(
        "division.write_remainder" if remainder else "division.read_quotient", calculation, answer
    )


def explain_decimal_division(dividend: Number, divisor: Number) -> Iterator[Step]:
    """Divide to a quotient that is a whole number or a terminating decimal."""
    quotient = build_number(dividend.value / divisor.value)
    calculation = f"{dividend} ÷ {divisor} = {quotient}"
    scale = 10 ** count_decimal_places(divisor.value)
    if scale > 1:
        yield _build_scaling_step("decimals.scale_divisor", dividend, divisor, scale)
    scaled_dividend, whole_divisor = dividend.value * scale, int(divisor.value * scale)
    if quotient.value.denominator == 1:
        yield from explain_whole_division(int(scaled_dividend), whole_divisor)
    elif whole_divisor > 1 and str(whole_divisor).rstrip("0") == "1":
        yield build_step("decimals.count_shift", None, len(str(whole_divisor)) - 1, power=whole_divisor)
        yield build_step("decimals.shift_left", calculation, quotient)
    else:
        if quotient.decimal_places > count_decimal_places(scaled_dividend):
            padded = build_decimal(scaled_dividend, quotient.decimal_places)
            yield build_step("decimals.pad_dividend", f"{build_number(scaled_dividend)} = {padded}", 0)
        yield from _explain_long_division(scaled_dividend, whole_divisor, quotient.decimal_places)
        yield build_step("decimals.read_quotient", calculation, quotient)


def explain_division_as_fraction(dividend: Number, divisor: Number) -> Iterator[Step]:
    """Write the quotient as a fraction, which the caller simplifies."""
    scale = 10 ** max(count_decimal_places(dividend.value), count_decimal_places(divisor.value))
    if scale > 1:
        yield _build_scaling_step("decimals.scale_both", dividend, divisor, scale)
    fraction = build_fraction(int(dividend.value * scale), int(divisor.value * scale))
    yield build_step(
        "division.as_fraction", f"{fraction.numerator} ÷ {fraction.denominator} = {fraction}", fraction
    )


def _build_scaling_step(template_key: str, dividend: Number, divisor: Number, scale: int) -> Step:
    scaled = f"{build_number(dividend.value * scale)} ÷ {build_number(divisor.value * scale)}"
    return build_step(template_key, f"{dividend} ÷ {divisor} = {scaled}", scale)


def _explain_long_division(dividend: Fraction, divisor: int, decimal_places: int) -> Iterator[Step]:
    """Yield one step for each digit of the quotient, down to `decimal_places`."""
    digits = str(dividend * 10**decimal_places)
    remainder = 0
    has_started = False
    for index, digit in enumerate(digits, start=1):
        partial = remainder * 10 + int(digit)
        quotient_digit, remainder = divmod(partial, divisor)
        if not has_started and quotient_digit == 0 and index < len(digits):
            continue
        if not has_started:
            template_key = "division.first_digit"
        else:
            template_key = "division.next_digit" if quotient_digit else "division.zero_digit"
        has_started = True
        yield build_step(
            template_key,
            f"{partial} ÷ {divisor} = {format_remainder(partial, divisor)}",
            quotient_digit,
            partial=partial,
            divisor=divisor,
            digit=digit,
            column=get_column_name(len(digits) - index - decimal_places),
        )
