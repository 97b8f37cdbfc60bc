"""Converting between units of one kind."""

from collections.abc import Iterator, Sequence

from leklek.maths.notation.numbers import Number, build_number
from leklek.maths.steps import Step, build_step
from leklek.maths.units import Amount, Unit, convert_amounts, format_amounts


def explain_unit_conversion(amounts: Sequence[Amount], unit: Unit) -> Iterator[Step]:
    """Convert a quantity such as 2 m 35 cm into `unit`."""
    results = [build_number(convert_amounts([amount], unit)) for amount in amounts]
    for amount, result in zip(amounts, results, strict=True):
        if amount.unit is unit:
            continue
        smaller, larger = sorted((amount.unit, unit), key=lambda unit: unit.size)
        yield _build_rate_step(larger, smaller)
        template_key, sign = ("measures.multiply", "×") if unit is smaller else ("measures.divide", "÷")
        expression = f"{amount.number} {sign} {larger.size // smaller.size}"
        yield build_step(
            template_key, f"{expression} = {result}", result, expression=expression, unit=unit.name
        )
    if len(amounts) > 1:
        expression, total = " + ".join(map(str, results)), build_number(convert_amounts(amounts, unit))
        yield build_step(
            "measures.add_parts", f"{expression} = {total}", total, expression=expression, unit=unit.name
        )


def explain_unit_split(total: Number, larger: Amount, smaller: Amount) -> Iterator[Step]:
    """Split `total`, which is in the unit of `smaller`, into the two amounts."""
    rate = larger.unit.size // smaller.unit.size
    used = larger.number.value * rate
    yield _build_rate_step(larger.unit, smaller.unit)
    yield build_step(
        "measures.count_larger",
        f"{larger.number} × {rate} = {used}",
        larger.number,
        rate=rate,
        total=total,
        unit=larger.unit.name,
    )
    expression = f"{total} − {used}"
    yield build_step(
        "measures.rest",
        f"{expression} = {smaller.number}",
        smaller.number,
        expression=expression,
        unit=smaller.unit.name,
    )
    yield build_step("measures.write_both", None, format_amounts([larger, smaller]))


def _build_rate_step(larger: Unit, smaller: Unit) -> Step:
    return build_step(
        "measures.rate",
        None,
        larger.size // smaller.size,
        larger=larger.format_amount("1"),
        smaller=smaller.name,
    )
