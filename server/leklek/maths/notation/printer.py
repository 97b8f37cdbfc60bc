"""Prints a syntax tree in our notation, adding the brackets that the parser needs to read it back."""

from enum import IntEnum, auto

from leklek.maths.notation.nodes import (
    Blank,
    Group,
    Logarithm,
    Negation,
    Node,
    Operation,
    Operator,
    Root,
    Variable,
)
from leklek.maths.notation.normalizer import SUBSCRIPT_DIGITS
from leklek.maths.notation.numbers import Number


class Precedence(IntEnum):
    SUM = auto()
    PRODUCT = auto()
    NEGATION = auto()
    FRACTION = auto()
    JUXTAPOSITION = auto()
    POWER = auto()
    ATOM = auto()


_OPERATOR_PRECEDENCES = {
    Operator.ADD: Precedence.SUM,
    Operator.SUBTRACT: Precedence.SUM,
    Operator.MULTIPLY: Precedence.PRODUCT,
    Operator.DIVIDE: Precedence.PRODUCT,
    Operator.FRACTION_BAR: Precedence.FRACTION,
    Operator.JUXTAPOSE: Precedence.JUXTAPOSITION,
    Operator.POWER: Precedence.POWER,
}


def get_precedence(node: Node) -> Precedence:
    match node:
        case Operation(operator):
            return _OPERATOR_PRECEDENCES[operator]
        case Negation():
            return Precedence.NEGATION
        case Number() if node.value < 0:
            return Precedence.NEGATION
        case Number() if "/" in node.text:
            return Precedence.FRACTION
        case Root() | Logarithm():
            return Precedence.POWER
        case _:
            return Precedence.ATOM


def format_node(node: Node) -> str:
    match node:
        case Number():
            return node.text
        case Variable(name):
            return name
        case Blank():
            return "_"
        case Group(operand):
            return f"({format_node(operand)})"
        case Negation(operand):
            return f"−{_format_after_sign(operand, Precedence.PRODUCT)}"
        case Root(operand, degree):
            return ("√" if degree == 2 else "∛") + _format_operand(operand, Precedence.ATOM)
        case Logarithm(operand, base):
            subscript = "" if base == 10 else str(base).translate(SUBSCRIPT_DIGITS)
            return f"log{subscript} {_format_operand(operand, Precedence.POWER)}"
        case Operation(operator, left, right):
            return format_operation(operator, left, right)


def format_operation(operator: Operator, left: Node, right: Node) -> str:
    precedence = _OPERATOR_PRECEDENCES[operator]
    if operator is Operator.POWER:
        return f"{_format_operand(left, Precedence.ATOM)}^{_format_operand(right, Precedence.ATOM)}"
    if operator is Operator.FRACTION_BAR:
        return f"{_format_operand(left, Precedence.JUXTAPOSITION)}/{_format_operand(right, Precedence.POWER)}"
    left_text = _format_operand(left, precedence)
    if operator is Operator.JUXTAPOSE:
        right_text = _format_operand(right, Precedence.POWER)
        if right_text[0].isdigit():
            return f"{left_text}({right_text})"
        return f"{left_text} {right_text}" if isinstance(right, Logarithm) else left_text + right_text
    return f"{left_text} {operator} {_format_after_sign(right, Precedence(precedence + 1))}"


def _format_operand(node: Node, minimum: Precedence) -> str:
    text = format_node(node)
    return text if get_precedence(node) >= minimum else f"({text})"


def _format_after_sign(node: Node, minimum: Precedence) -> str:
    text = _format_operand(node, minimum)
    return f"({text})" if text.startswith("−") else text
