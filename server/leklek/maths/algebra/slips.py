"""Known slips in algebra, as the expressions that they turn a question into."""

from collections.abc import Iterator
from dataclasses import dataclass

import sympy
from sympy import Expr

from leklek.maths.algebra.symbolic import convert_to_sympy, distribute_terms
from leklek.maths.notation.nodes import (
    PRODUCT_OPERATORS,
    Group,
    Negation,
    Node,
    Operation,
    Operator,
    list_summands,
)
from leklek.maths.notation.numbers import Number
from leklek.maths.types import MistakeCause


@dataclass(frozen=True)
class Slip:
    cause: MistakeCause
    result: Expr


def list_slips(node: Node) -> Iterator[Slip]:
    value = convert_to_sympy(node)
    for term in distribute_terms(node):
        yield Slip(MistakeCause.SIGN, value - 2 * term)
    for summand in list_summands(node):
        for result in _misread_brackets(summand):
            yield Slip(MistakeCause.BRACKETS, value - convert_to_sympy(summand) + result)


def _misread_brackets(summand: Node) -> Iterator[Expr]:
    """Yield a(b + c) read as ab + c, and (a + b)^2 read as a^2 + b^2."""
    match summand:
        case Negation(Operation(operator, factor, bracket)) if operator in PRODUCT_OPERATORS:
            yield from _misread_brackets(Operation(operator, Negation(factor), bracket))
        case Operation(operator, factor, Group(inside)) if operator in PRODUCT_OPERATORS:
            first, *others = distribute_terms(inside)
            yield convert_to_sympy(factor) * first + sympy.Add(*others)
        case Operation(Operator.POWER, Group(inside), Number(text="2")):
            first, *others = (term**2 for term in distribute_terms(inside))
            yield from (first + sympy.Add(*others), first - sympy.Add(*others))
