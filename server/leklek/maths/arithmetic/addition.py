"""Addition of non-negative whole numbers and decimals."""

from collections.abc import Iterator, Sequence

from leklek.maths.arithmetic.columns import (
    build_layout,
    build_result_step,
    explain_alignment,
    get_column_template,
)
from leklek.maths.notation.nodes import Operator
from leklek.maths.notation.numbers import Number, build_number
from leklek.maths.steps import Step, build_step


def explain_addition(addends: Sequence[Number]) -> Iterator[Step]:
    if len(addends) > 2 or any(len(addend.text) > 1 for addend in addends):
        return _explain_columns(addends)
    smaller, larger = sorted(addend.numerator for addend in addends)
    return (
        _explain_counting_on(larger, smaller)
        if larger + smaller <= 10
        else _explain_making_ten(larger, smaller)
    )


def _explain_counting_on(larger: int, smaller: int) -> Iterator[Step]:
    total = larger + smaller
    calculation = f"{larger} + {smaller} = {total}"
    if smaller == 0:
        yield build_step("addition.zero", calculation, total)
        return
    yield build_step("addition.start_equal" if larger == smaller else "addition.start", None, larger)
    counted = ", ".join(map(str, range(larger + 1, total + 1)))
    yield build_step("addition.count_on", calculation, total, start=larger, count=smaller, counted=counted)


def _explain_making_ten(larger: int, smaller: int) -> Iterator[Step]:
    complement = 10 - larger
    rest = smaller - complement
    yield build_step("addition.make_ten", f"{larger} + {complement} = 10", complement, larger=larger)
    yield build_step(
        "addition.split", f"{smaller} − {complement} = {rest}", rest, smaller=smaller, complement=complement
    )
    yield build_step("addition.add_to_ten", f"10 + {rest} = {10 + rest}", 10 + rest, rest=rest)


def _explain_columns(addends: Sequence[Number]) -> Iterator[Step]:
    layout = build_layout(addends)
    yield from explain_alignment(Operator.ADD, addends, layout.decimal_places)
    column_count = max(map(len, layout.rows))
    carry = 0
    for index in range(column_count):
        terms = [row[index] for row in layout.rows if index < len(row)] + ([carry] if carry else [])
        total = sum(terms)
        next_carry = total // 10 if index < column_count - 1 else 0
        if len(terms) == 1:
            yield build_step("addition.copy_digit", None, total, column=layout.get_name(index))
        else:
            expression = " + ".join(map(str, terms))
            yield build_step(
                f"addition.{get_column_template(carry, next_carry)}",
                f"{expression} = {total}",
                total,
                column=layout.get_name(index),
                expression=expression,
                carry=carry,
                digit=total % 10,
                next_carry=next_carry,
            )
        carry = next_carry
    result = build_number(sum(addend.value for addend in addends))
    yield build_result_step(" + ".join(map(str, addends)), result)
