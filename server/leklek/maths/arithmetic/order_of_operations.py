"""An expression with several operations, worked one operation a step."""

import math
from collections.abc import Iterator
from dataclasses import dataclass

from leklek.maths.evaluation import evaluate_node
from leklek.maths.notation.nodes import (
    ADDITIVE_OPERATORS,
    Group,
    Negation,
    Node,
    Operation,
    Operator,
    collect_operators,
    list_children,
    replace_node,
    strip_groups,
)
from leklek.maths.notation.numbers import Number, NumberForm, build_fraction, build_number
from leklek.maths.notation.printer import Precedence, format_node, format_operation, get_precedence
from leklek.maths.steps import Step, build_step


@dataclass(frozen=True)
class _ReadyOperation:
    """An operation whose operands are all numbers."""

    node: Node
    bracket_depth: int


def explain_in_order(expression: Node, form: NumberForm, is_partial: bool = False) -> Iterator[Step]:
    """Yield a step for each operation, with results in `form`. `is_partial` means that more steps follow."""
    expression = strip_groups(expression)
    while not isinstance(expression, Number):
        ready = max(
            _find_ready_operations(expression, bracket_depth=0),
            key=lambda operation: (operation.bracket_depth, get_precedence(operation.node)),
        )
        result = build_number(evaluate_node(ready.node), form)
        template_key = _choose_reason(ready, expression, is_partial)
        expression = replace_node(expression, ready.node, result)
        written = format_node(ready.node)
        if written == result.text and expression is not result:
            # A fraction bar between two results, such as 3/4, needs no working.
            continue
        stages = dict.fromkeys(filter(None, [written, _rewrite_fractions(ready.node), result.text]))
        yield build_step(
            template_key, " = ".join(stages), result, expression=written, rest=format_node(expression)
        )


def _find_ready_operations(node: Node, bracket_depth: int) -> Iterator[_ReadyOperation]:
    children = list_children(node)
    if children and all(isinstance(child, Number) for child in children):
        yield _ReadyOperation(node, bracket_depth)
    for child in children:
        yield from _find_ready_operations(child, bracket_depth + isinstance(node, Group))


def _choose_reason(ready: _ReadyOperation, expression: Node, is_partial: bool) -> str:
    precedence = get_precedence(ready.node)
    if isinstance(ready.node, Negation):
        return "order.opposite"
    if ready.node is expression:
        return "order.part" if is_partial else "order.last"
    if precedence is Precedence.POWER:
        return "order.powers"
    if ready.bracket_depth:
        return "order.brackets"
    if precedence > Precedence.SUM and collect_operators(expression) & ADDITIVE_OPERATORS:
        return "order.products"
    return "order.left_to_right"


def _rewrite_fractions(node: Node) -> str | None:
    """Return the middle stage of an operation on fractions: a common denominator or an inverted divisor."""
    match node:
        case Operation(operator, Number() as left, Number() as right) if (
            left.is_fractional or right.is_fractional
        ):
            if operator is Operator.DIVIDE:
                reciprocal = build_number(1 / right.value, NumberForm.FRACTION)
                return format_operation(
                    Operator.MULTIPLY, build_number(left.value, NumberForm.FRACTION), reciprocal
                )
            if operator in ADDITIVE_OPERATORS and min(left.value, right.value) > 0:
                common = math.lcm(
                    *(max(number.denominator, number.value.denominator) for number in (left, right))
                )
                first, second = (
                    build_fraction(int(number.value * common), common) for number in (left, right)
                )
                return format_operation(operator, first, second)
    return None
