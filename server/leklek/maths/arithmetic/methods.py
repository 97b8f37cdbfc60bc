"""Chooses the method for a numeric expression."""

from collections.abc import Iterator

from leklek.maths.arithmetic.addition import explain_addition
from leklek.maths.arithmetic.directed import explain_directed_operation
from leklek.maths.arithmetic.division import explain_decimal_division, explain_division_as_fraction
from leklek.maths.arithmetic.fraction_operations import explain_fraction_operation
from leklek.maths.arithmetic.multiplication import explain_multiplication
from leklek.maths.arithmetic.order_of_operations import explain_in_order
from leklek.maths.arithmetic.powers import explain_power, explain_root
from leklek.maths.arithmetic.subtraction import explain_subtraction
from leklek.maths.evaluation import evaluate_node
from leklek.maths.notation.nodes import (
    PRODUCT_OPERATORS,
    QUOTIENT_OPERATORS,
    Node,
    Operation,
    Operator,
    Root,
    list_numbers,
    list_summands,
    replace_node,
    strip_groups,
)
from leklek.maths.notation.numbers import Number, NumberForm, build_number, is_terminating
from leklek.maths.steps import Step, build_step


def choose_working_form(*expressions: Node) -> NumberForm:
    """Return the form for intermediate results: fractions if the question has any, else decimals."""
    numbers = [number for expression in expressions for number in list_numbers(expression)]
    has_fraction = any(number.is_fractional or not is_terminating(number.value) for number in numbers)
    return NumberForm.FRACTION if has_fraction else NumberForm.DECIMAL


def explain_expression(expression: Node, result_form: NumberForm) -> Iterator[Step]:
    """Yield the working of `expression`. The last step's answer is its value, possibly unsimplified."""
    working_form = choose_working_form(expression)
    for number in list_numbers(expression):
        is_decimal_among_fractions = number.form is NumberForm.DECIMAL and working_form is NumberForm.FRACTION
        if number.form is NumberForm.PERCENTAGE or is_decimal_among_fractions:
            converted = build_number(number.value, working_form)
            yield build_step(
                f"conversion.operand_to_{working_form}", f"{number} = {converted}", converted, source=number
            )
            expression = replace_node(expression, number, converted)

    result = build_number(evaluate_node(expression), result_form)
    match strip_groups(expression):
        case Operation(operator, Number() as left, Number() as right):
            yield from _explain_operation(operator, left, right, result)
        case Root(Number() as radicand, degree):
            yield from explain_root(radicand, degree, result)
        case _ if working_form is NumberForm.DECIMAL and _is_column_sum(expression):
            yield from explain_addition(list_numbers(expression))
        case _:
            yield from explain_in_order(
                expression, NumberForm.FRACTION if result.is_fractional else working_form
            )


def _is_column_sum(expression: Node) -> bool:
    """Several addends go into one column sum when each has two or more digits."""
    return all(isinstance(summand, Number) and summand.value >= 10 for summand in list_summands(expression))


def _explain_operation(operator: Operator, left: Number, right: Number, result: Number) -> Iterator[Step]:
    if operator is Operator.POWER:
        return explain_power(left, right, result)
    if operator in PRODUCT_OPERATORS:
        operator = Operator.MULTIPLY
    elif operator in QUOTIENT_OPERATORS:
        operator = Operator.DIVIDE

    if min(left.value, right.value, result.value) < 0:
        return explain_directed_operation(operator, left, right, result)
    if left.is_fractional or right.is_fractional:
        return explain_fraction_operation(operator, left, right)
    if operator is Operator.ADD:
        return explain_addition([left, right])
    if operator is Operator.SUBTRACT:
        return explain_subtraction(left, right)
    if operator is Operator.MULTIPLY:
        return explain_multiplication(left, right)
    if result.is_fractional or not is_terminating(result.value):
        return explain_division_as_fraction(left, right)
    return explain_decimal_division(left, right)
