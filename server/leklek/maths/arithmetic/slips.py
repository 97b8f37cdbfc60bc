"""Known slips in arithmetic. A slip is named only if making it gives exactly the child's answer."""

import re
from collections.abc import Callable, Iterator
from contextlib import suppress
from fractions import Fraction

from leklek.maths.answers import WholeQuotient
from leklek.maths.arithmetic.column_slips import (
    drop_addition_carries,
    drop_multiplication_carries,
    skip_borrow_deductions,
    subtract_smaller_digits,
)
from leklek.maths.evaluation import apply_operator, evaluate_node
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import (
    ADDITIVE_OPERATORS,
    BASIC_OPERATORS,
    Group,
    Node,
    Operation,
    Operator,
    contains_node,
    list_numbers,
)
from leklek.maths.notation.numbers import Number, NumberForm, count_decimal_places, is_terminating
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.printer import format_node
from leklek.maths.types import MistakeCause


def _add_denominators(expression: Node) -> Iterator[Fraction]:
    match expression:
        case Operation(
            Operator.ADD | Operator.SUBTRACT as operator,
            Number(form=NumberForm.FRACTION) as left,
            Number(form=NumberForm.FRACTION) as right,
        ):
            sign = 1 if operator is Operator.ADD else -1
            if denominator := left.denominator + sign * right.denominator:
                yield abs(Fraction(left.numerator + sign * right.numerator, denominator))


def _skip_inverting(expression: Node) -> Iterator[Fraction]:
    match expression:
        case Operation(Operator.DIVIDE, Number() as left, Number() as right) if (
            left.is_fractional or right.is_fractional
        ):
            yield left.value * right.value
            yield apply_operator(Operator.DIVIDE, right.value, left.value)


def _work_left_to_right(expression: Node) -> Iterator[Fraction]:
    def evaluate_in_written_order(node: Node) -> Fraction:
        match node:
            case Operation(outer, left, Operation(inner, middle, right)) if (
                outer in BASIC_OPERATORS and inner in BASIC_OPERATORS
            ):
                return evaluate_in_written_order(Operation(inner, Operation(outer, left, middle), right))
            case Operation(operator, left, right):
                return apply_operator(operator, evaluate_in_written_order(left), evaluate_node(right))
        return evaluate_node(node)

    yield evaluate_in_written_order(expression)


def _ignore_brackets(expression: Node) -> Iterator[Fraction]:
    if contains_node(expression, Group):
        yield evaluate_node(parse_expression(re.sub("[()]", " ", format_node(expression))))


def _misplace_decimal_point(expression: Node) -> Iterator[Fraction]:
    numbers, value = list_numbers(expression), evaluate_node(expression)
    if any(number.is_fractional or not is_terminating(number.value) for number in numbers):
        return
    if value.denominator == 1 and all(number.form is NumberForm.INTEGER for number in numbers):
        return
    yield from (value * Fraction(10) ** shift for shift in (-3, -2, -1, 1, 2, 3))
    match expression:
        case Operation(operator, Number(left), Number(right)) if operator in ADDITIVE_OPERATORS:
            # The last digits were lined up instead of the decimal points.
            left_scale, right_scale = 10 ** count_decimal_places(left), 10 ** count_decimal_places(right)
            digits = apply_operator(operator, left * left_scale, right * right_scale)
            yield from (digits / left_scale, digits / right_scale)


def _lose_sign(expression: Node) -> Iterator[Fraction]:
    value = evaluate_node(expression)
    if value >= 0 and all(number.value >= 0 for number in list_numbers(expression)):
        return
    yield -value
    match expression:
        case Operation(operator, Number(left), Number(right)) if operator in ADDITIVE_OPERATORS:
            yield from (apply_operator(operator, -left, right), apply_operator(operator, left, -right))


def _swap_operator(expression: Node) -> Iterator[Fraction]:
    match expression:
        case Operation(operator, Number(left), Number(right)):
            others = [Operator.MULTIPLY] if operator is Operator.POWER else BASIC_OPERATORS
            yield from (apply_operator(other, left, right) for other in others)


def _skip_shifting(expression: Node) -> Iterator[Fraction]:
    match expression:
        case Operation(Operator.MULTIPLY, Number() as left, Number() as right) if (
            left.text + right.text
        ).isdigit():
            # The partial products were added without their zeros.
            if min(left.value, right.value) >= 10:
                yield left.value * sum(map(int, right.text))
            if left.value % 10 == 0 or right.value % 10 == 0:
                yield from (left.value * right.value * scale for scale in (10, Fraction(1, 10)))


def _recall_adjacent_fact(expression: Node) -> Iterator[Fraction]:
    match expression:
        case Operation(
            Operator.MULTIPLY, Number(left, NumberForm.INTEGER), Number(right, NumberForm.INTEGER)
        ) if 1 < left < 10 and 1 < right < 10:
            yield from (left * right + difference for difference in (left, -left, right, -right))


# Each function yields the results that its slip can produce. The more specific slips come first.
_SLIPS: list[tuple[MistakeCause, Callable[[Node], Iterator[Fraction]]]] = [
    (MistakeCause.DENOMINATORS_ADDED, _add_denominators),
    (MistakeCause.DIVISOR_NOT_INVERTED, _skip_inverting),
    (MistakeCause.SIGN, _lose_sign),
    (MistakeCause.CARRY_DROPPED, drop_addition_carries),
    (MistakeCause.CARRY_DROPPED, drop_multiplication_carries),
    (MistakeCause.SMALLER_FROM_LARGER, subtract_smaller_digits),
    (MistakeCause.BORROW_NOT_DEDUCTED, skip_borrow_deductions),
    (MistakeCause.LEFT_TO_RIGHT, _work_left_to_right),
    (MistakeCause.BRACKETS, _ignore_brackets),
    (MistakeCause.DECIMAL_POINT, _misplace_decimal_point),
    (MistakeCause.WRONG_OPERATION, _swap_operator),
    (MistakeCause.PLACE_VALUE, _skip_shifting),
    (MistakeCause.TIMES_TABLE, _recall_adjacent_fact),
]


def find_slip(expression: Node, student_value: Fraction) -> MistakeCause | None:
    for cause, list_results in _SLIPS:
        # A slip can lead to a division by zero, and then it produces no result.
        with suppress(NotComputableError):
            if student_value in list_results(expression):
                return cause
    return None


def find_division_slip(dividend: int, divisor: int, written: WholeQuotient) -> MistakeCause | None:
    quotient, remainder = divmod(dividend, divisor)
    if written.quotient == quotient or written.quotient * divisor + written.remainder == dividend:
        return MistakeCause.REMAINDER
    if written.remainder == remainder and str(written.quotient) == str(quotient).replace("0", "", 1):
        return MistakeCause.PLACE_VALUE
    return None
