"""Assigns a numeric expression to its topic in the catalogue."""

from leklek.maths.arithmetic.columns import build_layout
from leklek.maths.arithmetic.division import is_table_division
from leklek.maths.evaluation import evaluate_node
from leklek.maths.notation.nodes import (
    ADDITIVE_OPERATORS,
    PRODUCT_OPERATORS,
    Logarithm,
    Negation,
    Node,
    Operation,
    Operator,
    Root,
    collect_operators,
    contains_node,
    list_numbers,
    walk_nodes,
)
from leklek.maths.notation.numbers import Number, NumberForm


def classify_expression(expression: Node, answer: Number) -> str:
    """Return the code of the most advanced topic that `expression` needs to reach `answer`."""
    numbers, operators = list_numbers(expression), collect_operators(expression)
    forms = {number.form for number in [*numbers, answer]}
    if contains_node(expression, Logarithm):
        return "maths.logarithms"
    if Operator.POWER in operators or contains_node(expression, Root):
        return "maths.indices" if _needs_index_laws(expression) else "maths.powers_roots"
    if any(number.value < 0 for number in [*numbers, answer]) or contains_node(expression, Negation):
        return "maths.directed_numbers"
    if NumberForm.PERCENTAGE in forms:
        return "maths.percentages"
    if operators & ADDITIVE_OPERATORS and operators - ADDITIVE_OPERATORS:
        return "maths.order_of_operations"
    if forms & {NumberForm.FRACTION, NumberForm.MIXED}:
        return _classify_fractions(numbers, operators)
    if NumberForm.DECIMAL in forms:
        return _classify_decimals(operators)
    if len(numbers) > 2:
        return (
            "maths.mixed_addition_subtraction"
            if operators <= ADDITIVE_OPERATORS
            else "maths.order_of_operations"
        )
    return _classify_whole_operation(operators.pop(), *numbers)


def _needs_index_laws(expression: Node) -> bool:
    exponents = [
        evaluate_node(node.right)
        for node in walk_nodes(expression)
        if isinstance(node, Operation) and node.operator is Operator.POWER
    ]
    return any(exponent <= 0 or exponent.denominator > 1 for exponent in exponents)


def _classify_fractions(numbers: list[Number], operators: set[Operator]) -> str:
    if operators <= ADDITIVE_OPERATORS:
        denominators = {number.denominator for number in numbers if number.is_fractional}
        return "maths.like_fractions" if len(denominators) == 1 else "maths.unlike_fractions"
    return "maths.fraction_multiplication" if operators <= PRODUCT_OPERATORS else "maths.fraction_division"


def _classify_decimals(operators: set[Operator]) -> str:
    if operators <= ADDITIVE_OPERATORS:
        return "maths.decimal_addition_subtraction"
    return "maths.decimal_multiplication" if operators <= PRODUCT_OPERATORS else "maths.decimal_division"


def _classify_whole_operation(operator: Operator, left: Number, right: Number) -> str:
    if operator is Operator.ADD:
        return _classify_addition(left, right)
    if operator is Operator.SUBTRACT:
        return _classify_subtraction(left, right)
    if operator in PRODUCT_OPERATORS:
        if max(left.value, right.value) <= 10:
            return "maths.times_tables"
        return "maths.multiplication" if min(left.value, right.value) < 10 else "maths.long_multiplication"
    if is_table_division(left.numerator, right.numerator):
        return "maths.division_remainders" if left.value % right.value else "maths.division_facts"
    return "maths.long_division" if right.value < 10 else "maths.division_two_digits"


def _classify_addition(left: Number, right: Number) -> str:
    if left.value + right.value <= 10:
        return "maths.addition_within_10"
    if max(left.value, right.value) < 10:
        return "maths.making_ten"
    columns = zip(*build_layout([left, right]).rows, strict=False)
    return (
        "maths.addition_carrying" if any(top + bottom >= 10 for top, bottom in columns) else "maths.addition"
    )


def _classify_subtraction(left: Number, right: Number) -> str:
    if left.value <= 10:
        return "maths.subtraction_within_10"
    if left.value < 20:
        return "maths.subtraction_within_20"
    columns = zip(*build_layout([left, right]).rows, strict=False)
    return (
        "maths.subtraction_borrowing" if any(top < bottom for top, bottom in columns) else "maths.subtraction"
    )
