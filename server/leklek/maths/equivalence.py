"""The value of a piece of text, whatever its form."""

import re
from fractions import Fraction

from leklek.maths.answers import normalize_answer, normalize_input, read_number
from leklek.maths.evaluation import evaluate_node, find_value
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import Node, Root, Variable, contains_node
from leklek.maths.notation.numbers import Number
from leklek.maths.notation.parser import parse_expression

_ROOT_SEPARATOR = re.compile(r" ?(?:\bor\b|或) ?")
_NAMED_VALUE = re.compile(r"^[a-z] ?= ?(?=[^=]+$)")


def parse_number(text: str) -> Fraction | None:
    """Return the value of one written number, such as ８３, 2½, 75%, $3.50, 12 cm or 三分之二."""
    try:
        answer = normalize_answer(text)
    except NotComputableError:
        return None
    number = None if "=" in answer else read_number(answer)
    return number.value if number else None


def evaluate_expression(text: str) -> Fraction | None:
    """Return the exact value of a numeric expression, or None if it has no rational value."""
    try:
        return evaluate_node(parse_expression(normalize_input(text)))
    except NotComputableError:
        return None


def are_equivalent(first: str, second: str) -> bool:
    """Tell whether two answers have the same value.

    Equivalent pairs include 1/2 and 0.5, 7…1 and 7 R 1, x = 3 and 3, and 2x + 2 and 2(x + 1).
    A calculation that is left undone, such as 6 + 7, is not equivalent to its result.
    """
    try:
        first_values, second_values = _split_values(first), _split_values(second)
        return all(
            any(_are_values_equal(value, other) for other in others)
            for values, others in ((first_values, second_values), (second_values, first_values))
            for value in values
        )
    except NotComputableError:
        return False


def _split_values(text: str) -> list[str]:
    return [_NAMED_VALUE.sub("", part) for part in _ROOT_SEPARATOR.split(normalize_answer(text))]


def _are_values_equal(first: str, second: str) -> bool:
    if _remove_spaces(first) == _remove_spaces(second):
        return bool(first)
    left, right = parse_expression(first.removeprefix("$")), parse_expression(second.removeprefix("$"))
    if _is_symbolic(left) and _is_symbolic(right):
        from leklek.maths.algebra.symbolic import are_equal, convert_to_sympy

        return are_equal(convert_to_sympy(left), convert_to_sympy(right))
    return isinstance(left, Number) and isinstance(right, Number) and left.value == right.value


def _is_symbolic(node: Node) -> bool:
    return contains_node(node, Variable, Root) and find_value(node) is None


def _remove_spaces(text: str) -> str:
    """The space in a mixed number stays: 1 1/2 is not 11/2."""
    return re.sub("(?<![0-9]) | (?![0-9])", "", text)
