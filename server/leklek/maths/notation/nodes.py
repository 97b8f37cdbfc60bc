"""The syntax tree of an expression."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from enum import StrEnum

from leklek.maths.notation.numbers import Number


class Operator(StrEnum):
    ADD = "+"
    SUBTRACT = "−"
    MULTIPLY = "×"
    DIVIDE = "÷"
    FRACTION_BAR = "/"
    # Multiplication without a sign, as in 2x.
    JUXTAPOSE = ""
    POWER = "^"


ADDITIVE_OPERATORS = frozenset({Operator.ADD, Operator.SUBTRACT})
PRODUCT_OPERATORS = frozenset({Operator.MULTIPLY, Operator.JUXTAPOSE})
QUOTIENT_OPERATORS = frozenset({Operator.DIVIDE, Operator.FRACTION_BAR})
BASIC_OPERATORS = (Operator.ADD, Operator.SUBTRACT, Operator.MULTIPLY, Operator.DIVIDE)


@dataclass(frozen=True)
class Variable:
    name: str


@dataclass(frozen=True)
class Blank:
    pass


@dataclass(frozen=True)
class Operation:
    operator: Operator
    left: "Node"
    right: "Node"


@dataclass(frozen=True)
class Negation:
    operand: "Node"


@dataclass(frozen=True)
class Group:
    """Brackets as written. A lone number is never grouped: the printer brackets it where needed."""

    operand: "Node"


@dataclass(frozen=True)
class Root:
    operand: "Node"
    degree: int = 2


@dataclass(frozen=True)
class Logarithm:
    operand: "Node"
    base: int = 10


Node = Number | Variable | Blank | Operation | Negation | Group | Root | Logarithm


def list_children(node: Node) -> tuple[Node, ...]:
    if isinstance(node, Number | Variable | Blank):
        return ()
    return (node.left, node.right) if isinstance(node, Operation) else (node.operand,)


def walk_nodes(node: Node) -> Iterator[Node]:
    """Yield `node` and its descendants; the leaves come in written order."""
    yield node
    for child in list_children(node):
        yield from walk_nodes(child)


def contains_node(node: Node, *node_types: type) -> bool:
    return any(isinstance(descendant, node_types) for descendant in walk_nodes(node))


def list_numbers(node: Node) -> list[Number]:
    return [descendant for descendant in walk_nodes(node) if isinstance(descendant, Number)]


def collect_operators(node: Node) -> set[Operator]:
    return {descendant.operator for descendant in walk_nodes(node) if isinstance(descendant, Operation)}


def strip_groups(node: Node) -> Node:
    """Return `node` without the brackets that enclose all of it."""
    return strip_groups(node.operand) if isinstance(node, Group) else node


def list_summands(node: Node) -> list[Node]:
    """Split `node` at each + and − outside brackets. A subtracted summand comes back negated."""
    if isinstance(node, Operation) and node.operator in ADDITIVE_OPERATORS:
        last = node.right if node.operator is Operator.ADD else Negation(node.right)
        return [*list_summands(node.left), last]
    return [node]


def replace_node(node: Node, target: Node, replacement: Node) -> Node:
    """Return a copy of `node` with `replacement` for `target`, which is matched by identity."""
    if node is target:
        return replacement
    if isinstance(node, Number | Variable | Blank):
        return node
    if isinstance(node, Operation):
        left, right = (replace_node(child, target, replacement) for child in list_children(node))
        return Operation(node.operator, left, right)
    operand = replace_node(node.operand, target, replacement)
    if isinstance(node, Group) and isinstance(operand, Number):
        return operand
    return replace(node, operand=operand)
