"""Subtraction of whole numbers and decimals whose difference is not negative."""

from collections.abc import Iterator

from leklek.maths.arithmetic.columns import ColumnLayout, build_layout, build_result_step, explain_alignment
from leklek.maths.notation.nodes import Operator
from leklek.maths.notation.numbers import Number, NumberForm, build_number
from leklek.maths.steps import Step, build_step


def explain_subtraction(minuend: Number, subtrahend: Number) -> Iterator[Step]:
    if minuend.form is subtrahend.form is NumberForm.INTEGER:
        if minuend.value <= 10:
            return _explain_counting_back(minuend.numerator, subtrahend.numerator)
        if minuend.value - 10 < subtrahend.value < 10:
            return _explain_taking_from_ten(minuend.numerator, subtrahend.numerator)
    return _explain_columns(minuend, subtrahend)


def _explain_counting_back(minuend: int, subtrahend: int) -> Iterator[Step]:
    difference = minuend - subtrahend
    calculation = f"{minuend} − {subtrahend} = {difference}"
    if subtrahend == 0:
        yield build_step("subtraction.zero", calculation, difference)
        return
    yield build_step("subtraction.start", None, minuend)
    counted = ", ".join(map(str, reversed(range(difference, minuend))))
    yield build_step(
        "subtraction.count_back", calculation, difference, start=minuend, count=subtrahend, counted=counted
    )


def _explain_taking_from_ten(minuend: int, subtrahend: int) -> Iterator[Step]:
    ones, rest = minuend - 10, 10 - subtrahend
    yield build_step("subtraction.split", f"{minuend} = 10 + {ones}", ones, minuend=minuend)
    yield build_step("subtraction.take_from_ten", f"10 − {subtrahend} = {rest}", rest, subtrahend=subtrahend)
    yield build_step(
        "subtraction.add_back", f"{rest} + {ones} = {rest + ones}", rest + ones, rest=rest, ones=ones
    )


def _explain_columns(minuend: Number, subtrahend: Number) -> Iterator[Step]:
    layout = build_layout([minuend, subtrahend])
    yield from explain_alignment(Operator.SUBTRACT, [minuend, subtrahend], layout.decimal_places)
    written_top, bottom = layout.rows
    top = list(written_top)
    for index in range(len(top)):
        column = layout.get_name(index)
        has_lent = top[index] != written_top[index]
        if index >= len(bottom):
            if any(top[index:]):
                template_key = "subtraction.copy_lender" if has_lent else "addition.copy_digit"
                yield build_step(template_key, None, top[index], column=column)
            continue
        needs_borrowing = top[index] < bottom[index]
        if needs_borrowing:
            yield _borrow_ten(top, index, layout)
        expression, difference = f"{top[index]} − {bottom[index]}", top[index] - bottom[index]
        template_key = (
            "subtraction.lender_column" if has_lent and not needs_borrowing else "subtraction.column"
        )
        yield build_step(
            template_key, f"{expression} = {difference}", difference, column=column, expression=expression
        )
    yield build_result_step(f"{minuend} − {subtrahend}", build_number(minuend.value - subtrahend.value))


def _borrow_ten(top: list[int], index: int, layout: ColumnLayout) -> Step:
    """Regroup the digits of `top` in place so that column `index` gains ten, and return the step."""
    digit = top[index]
    lender_index = next(position for position in range(index + 1, len(top)) if top[position])
    zero_count = lender_index - index - 1
    top[index : lender_index + 1] = [digit + 10, *[9] * zero_count, top[lender_index] - 1]
    return build_step(
        "subtraction.borrow_across_zero" if zero_count else "subtraction.borrow",
        f"10 + {digit} = {top[index]}",
        top[index],
        digit=digit,
        subtrahend=layout.rows[1][index],
        column=layout.get_name(index),
        lender=layout.get_name(lender_index),
        before=top[lender_index] + 1,
        after=top[lender_index],
    )
