"""Expressions with a letter in a denominator."""

from collections.abc import Iterator
from dataclasses import dataclass

import sympy
from sympy import Expr

from leklek.maths.algebra.printing import build_node, format_expression
from leklek.maths.algebra.symbolic import convert_to_sympy, factorize_polynomial
from leklek.maths.notation.nodes import (
    ADDITIVE_OPERATORS,
    PRODUCT_OPERATORS,
    Negation,
    Node,
    Operation,
    Operator,
    list_summands,
    strip_groups,
)
from leklek.maths.notation.printer import format_node
from leklek.maths.steps import Step, build_step


@dataclass(frozen=True)
class AlgebraicFraction:
    """Two polynomials kept apart, because SymPy would cancel their common factors at once."""

    numerator: Expr
    denominator: Expr

    def build_node(self) -> Node:
        if self.denominator == 1:
            return build_node(self.numerator)
        numerator, denominator = build_node(self.numerator), build_node(self.denominator)
        if isinstance(numerator, Negation):
            return Negation(Operation(Operator.FRACTION_BAR, numerator.operand, denominator))
        if self.numerator.is_negative:
            return Negation(Operation(Operator.FRACTION_BAR, build_node(-self.numerator), denominator))
        return Operation(Operator.FRACTION_BAR, numerator, denominator)


def combine_fractions(node: Node) -> AlgebraicFraction:
    """Return `node` as one fraction, without cancelling."""
    node = strip_groups(node)
    if isinstance(node, Negation):
        operand = combine_fractions(node.operand)
        return AlgebraicFraction(-operand.numerator, operand.denominator)
    if not isinstance(node, Operation) or node.operator is Operator.POWER:
        return AlgebraicFraction(*convert_to_sympy(node).as_numer_denom())
    left, right = combine_fractions(node.left), combine_fractions(node.right)
    if node.operator in ADDITIVE_OPERATORS:
        common = sympy.lcm(left.denominator, right.denominator)
        first, second = (side.numerator * sympy.cancel(common / side.denominator) for side in (left, right))
        return AlgebraicFraction(
            sympy.expand(first + second if node.operator is Operator.ADD else first - second), common
        )
    if node.operator in PRODUCT_OPERATORS:
        return AlgebraicFraction(left.numerator * right.numerator, left.denominator * right.denominator)
    return AlgebraicFraction(left.numerator * right.denominator, left.denominator * right.numerator)


def list_lowest_forms(expression: Expr) -> list[Node]:
    """Return `expression` in lowest terms, from both parts factorised to both parts expanded."""
    numerator, denominator = sympy.cancel(expression).as_numer_denom()
    rewrites = (factorize_polynomial, sympy.expand)
    return [
        AlgebraicFraction(top(numerator), bottom(denominator)).build_node()
        for top in rewrites
        for bottom in rewrites
    ]


def explain_algebraic_fraction(node: Node) -> Iterator[Step]:
    fraction = combine_fractions(node)
    parts = {"numerator": fraction.numerator, "denominator": fraction.denominator}
    if len(list_summands(node)) > 1:
        denominator = factorize_polynomial(parts.pop("denominator"))
        combined = format_node(AlgebraicFraction(fraction.numerator, denominator).build_node())
        yield build_step("algebraic_fractions.common_denominator", None, format_expression(denominator))
        yield build_step(
            "algebraic_fractions.combine",
            f"{format_node(node)} = {combined}",
            format_expression(fraction.numerator),
            denominator=format_expression(denominator),
        )
    common_factor = sympy.gcd(fraction.numerator, fraction.denominator)
    if common_factor == 1:
        return
    for name, part in parts.items():
        written, factorized = format_expression(part), format_expression(factorize_polynomial(part))
        if written != factorized:
            yield build_step(
                f"algebraic_fractions.factorise_{name}",
                f"{written} = {factorized}",
                factorized,
                expression=written,
            )
    yield build_step(
        "algebraic_fractions.cancel", None, format_expression(factorize_polynomial(common_factor))
    )
