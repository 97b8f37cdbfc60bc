"""Rewriting a number in another form."""

from collections.abc import Iterator

from leklek.maths.notation.numbers import (
    Number,
    NumberForm,
    build_fraction,
    build_number,
    count_decimal_places,
    is_terminating,
)
from leklek.maths.steps import Step, build_step


def explain_conversion(source: Number, target: Number) -> Iterator[Step]:
    """Yield the steps from `source` to the simplified `target` of equal value; none if they are alike."""
    if source.text == target.text:
        return
    calculation = f"{source} = {target}"
    if source.value < 0:
        yield build_step("conversion.negative", calculation, target)
    elif target.form is NumberForm.PERCENTAGE:
        decimal = build_number(source.value) if is_terminating(source.value) else source
        yield from explain_conversion(source, decimal)
        yield build_step("conversion.to_percentage", f"{decimal} × 100% = {target}", target, source=decimal)
    elif source.is_fractional:
        yield from _explain_from_fraction(source, target)
    elif target.is_fractional and is_terminating(source.value):
        yield from _explain_to_fraction(source, target)
    elif source.form is NumberForm.PERCENTAGE:
        division = f"{source.text.removesuffix('%')} ÷ 100"
        yield build_step(
            "conversion.from_percentage", f"{source} = {division} = {target}", target, source=source
        )
    else:
        yield build_step("conversion.drop_zeros", calculation, target)


def _explain_to_fraction(source: Number, target: Number) -> Iterator[Step]:
    is_percentage = source.form is NumberForm.PERCENTAGE
    denominator = max(10 ** count_decimal_places(source.value), 100 if is_percentage else 10)
    fraction = build_fraction(int(source.value * denominator), denominator)
    yield build_step(
        "conversion.percentage_to_fraction" if is_percentage else "conversion.decimal_to_fraction",
        f"{source} = {fraction}",
        fraction,
        source=source,
        denominator=denominator,
    )
    yield from explain_conversion(fraction, target)


def _explain_from_fraction(source: Number, target: Number) -> Iterator[Step]:
    parts = {"source": source, "numerator": source.numerator, "denominator": source.denominator}
    common_factor = source.denominator // source.value.denominator
    if target.form is NumberForm.INTEGER:
        yield build_step("conversion.to_whole", f"{source} = {target}", target, **parts)
    elif target.form is NumberForm.DECIMAL:
        yield from _explain_fraction_to_decimal(source, target)
    elif common_factor > 1:
        reduced = build_number(source.value, source.form)
        yield build_step("conversion.common_factor", None, common_factor, source=source)
        yield build_step(
            "conversion.reduce", f"{source} = {reduced}", reduced, source=source, factor=common_factor
        )
        yield from explain_conversion(reduced, target)
    elif target.form is NumberForm.MIXED:
        whole, remainder = divmod(source.numerator, source.denominator)
        division = f"{source.numerator} ÷ {source.denominator} = {whole}…{remainder}"
        yield build_step("conversion.count_wholes", division, whole, **parts)
        yield build_step("conversion.to_mixed", f"{source} = {target}", target, **parts)
    else:
        whole, remainder = divmod(source.numerator, source.denominator)
        expression = f"{whole} × {source.denominator} + {remainder}"
        yield build_step(
            "conversion.count_parts",
            f"{expression} = {source.numerator}",
            source.numerator,
            expression=expression,
        )
        yield build_step("conversion.to_improper", f"{source} = {target}", target, **parts)


def _explain_fraction_to_decimal(source: Number, target: Number) -> Iterator[Step]:
    denominator = 10 ** count_decimal_places(source.value)
    fraction = build_fraction(int(source.value * denominator), denominator)
    if fraction.text != source.text:
        yield build_step(
            "conversion.to_power_of_ten",
            f"{source} = {fraction}",
            fraction.numerator,
            source=source,
            denominator=denominator,
        )
    yield build_step("conversion.to_decimal", f"{fraction} = {target}", target, source=fraction)
