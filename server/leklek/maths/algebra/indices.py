"""The laws of indices, applied to one term."""

from collections.abc import Iterator

from leklek.maths.evaluation import evaluate_node
from leklek.maths.notation.nodes import (
    PRODUCT_OPERATORS,
    Group,
    Negation,
    Node,
    Operation,
    Operator,
    Root,
    Variable,
    contains_node,
    walk_nodes,
)
from leklek.maths.notation.numbers import NumberForm, build_number
from leklek.maths.notation.printer import format_node
from leklek.maths.steps import Step, build_step


def explain_monomial(node: Node) -> Iterator[Step]:
    """Work out the coefficient of `node`, which has no + or −, and then the index of each letter."""
    yield from _explain_number("expressions.coefficient", _extract_coefficient(node), letter="")
    for name in sorted({variable.name for variable in walk_nodes(node) if isinstance(variable, Variable)}):
        index = _extract_index(node, name)
        if isinstance(index, Operation):
            yield from _explain_number(f"expressions.{index.operator.name.lower()}_indices", index, name)


def _explain_number(template_key: str, calculation: Node | None, letter: str) -> Iterator[Step]:
    if calculation is not None and contains_node(calculation, Operation):
        expression, result = (
            format_node(calculation),
            build_number(evaluate_node(calculation), NumberForm.FRACTION),
        )
        yield build_step(
            template_key, f"{expression} = {result}", result, expression=expression, letter=letter
        )


def _extract_coefficient(node: Node) -> Node | None:
    """Return `node` without its letters and surds, or None if no number is left."""
    match node:
        case Variable() | Root():
            return None
        case Group(operand):
            return _extract_coefficient(operand)
        case Negation(operand):
            return Negation(_extract_coefficient(operand) or build_number(1))
        case Operation(Operator.POWER, base, exponent):
            coefficient = _extract_coefficient(base)
            return coefficient and Operation(Operator.POWER, coefficient, exponent)
        case Operation(operator, left, right):
            first, second = _extract_coefficient(left), _extract_coefficient(right)
            if operator in PRODUCT_OPERATORS:
                return Operation(Operator.MULTIPLY, first, second) if first and second else first or second
            return Operation(Operator.DIVIDE, first or build_number(1), second) if second else first
    return node


def _extract_index(node: Node, name: str) -> Node | None:
    """Return the calculation that gives the index of the letter `name`, or None if `node` lacks it."""
    match node:
        case Variable() if node.name == name:
            return build_number(1)
        case Group(operand) | Negation(operand):
            return _extract_index(operand, name)
        case Operation(Operator.POWER, base, exponent):
            index = _extract_index(base, name)
            if index and isinstance(base, Variable):
                return build_number(evaluate_node(exponent))
            return index and Operation(Operator.MULTIPLY, index, exponent)
        case Operation(operator, left, right):
            first, second = _extract_index(left, name), _extract_index(right, name)
            if operator in PRODUCT_OPERATORS:
                return Operation(Operator.ADD, first, second) if first and second else first or second
            return Operation(Operator.SUBTRACT, first or build_number(0), second) if second else first
    return None
