"""Secondary answers that are finished without being one number: `2^7` and `6 × 10^6`."""

from leklek.maths.notation.nodes import (
    ADDITIVE_OPERATORS,
    Node,
    Operation,
    Operator,
    collect_operators,
    list_numbers,
)
from leklek.maths.notation.numbers import Number


def is_index_form_result(answer: Node, expression: Node) -> bool:
    """Tell whether `answer` rewrites `expression` in scientific notation or as a power of its own base."""
    if _is_scientific_notation(answer):
        return not _is_scientific_notation(expression)
    is_product = not collect_operators(expression) & ADDITIVE_OPERATORS and _find_base(expression) is None
    return is_product and _find_base(answer) in list_numbers(expression)


def _find_base(node: Node) -> Number | None:
    """Return the base if `node` is one number raised to another."""
    match node:
        case Operation(Operator.POWER, Number() as base, Number()):
            return base
    return None


def _is_scientific_notation(node: Node) -> bool:
    match node:
        case Operation(Operator.MULTIPLY, Number(mantissa), power) if base := _find_base(power):
            return base.value == 10 and 1 <= abs(mantissa) < 10
    return False
