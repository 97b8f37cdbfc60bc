"""Equations of degree two and above, by factorising or by the quadratic formula."""

from collections.abc import Iterator

import sympy
from sympy import Expr, Symbol

from leklek.maths.algebra.factorizing import explain_factorization, is_fully_factorized
from leklek.maths.algebra.printing import format_expression
from leklek.maths.algebra.symbolic import factorize_polynomial
from leklek.maths.limits import MAX_FACTORIZED_INTEGER, NotComputableError
from leklek.maths.notation.nodes import list_summands
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.printer import format_node
from leklek.maths.notation.relations import Relation
from leklek.maths.steps import Step, build_step


def list_real_roots(polynomial: Expr, unknown: Symbol) -> list[Expr]:
    """Return the distinct real roots in ascending order; every factor must be linear or quadratic."""
    roots = []
    for factor in _list_factors(polynomial):
        match sympy.Poly(factor, unknown).all_coeffs():
            case [a, b]:
                roots.append(-b / a)
            case [a, b, c] if (discriminant := b**2 - 4 * a * c) <= MAX_FACTORIZED_INTEGER:
                if discriminant > 0:
                    roots += [
                        sympy.together((-b + sign * sympy.sqrt(discriminant)) / (2 * a)) for sign in (-1, 1)
                    ]
            case _:
                raise NotComputableError("factor has a degree above 2 or too large a discriminant")
    return sorted(roots, key=float)


def explain_polynomial_equation(polynomial: Expr, unknown: Symbol, written_text: str) -> Iterator[Step]:
    """Solve `polynomial` = 0, which currently stands as `written_text`."""
    _, standard = sympy.Poly(polynomial, unknown).monic().clear_denoms()
    expression = format_expression(standard.as_expr())
    if written_text != f"{expression} = 0":
        yield build_step("quadratics.rearrange", f"{expression} = 0", expression)
    yield from explain_factorization(standard.as_expr())
    yield from explain_zero_product(polynomial, unknown)


def is_zero_product(relation: Relation) -> bool:
    """Tell whether `relation` already sets a factorised product to 0."""
    is_product = len(list_summands(relation.left)) == 1 and "/" not in format_node(relation.left)
    return format_node(relation.right) == "0" and is_product and is_fully_factorized(relation.left)


def explain_zero_product(polynomial: Expr, unknown: Symbol) -> Iterator[Step]:
    """Solve each factor in turn, from the smallest root up."""
    roots_by_factor = {factor: list_real_roots(factor, unknown) for factor in _list_factors(polynomial)}
    for factor, roots in sorted(roots_by_factor.items(), key=lambda item: list(map(float, item[1]))):
        written = format_expression(factor)
        if sympy.degree(factor, unknown) == 1:
            root = format_expression(roots[0])
            yield build_step(
                "quadratics.zero_factor", f"{unknown} = {root}", root, factor=written, unknown=unknown
            )
            continue
        a, b, c = coefficients = sympy.Poly(factor, unknown).all_coeffs()
        texts = dict(zip("abc", map(format_expression, coefficients), strict=True))
        expression = format_node(parse_expression("({b})^2 − 4 × ({a}) × ({c})".format_map(texts)))
        discriminant = format_expression(b**2 - 4 * a * c)
        yield build_step(
            "quadratics.discriminant",
            f"{expression} = {discriminant}",
            discriminant,
            expression=expression,
            **texts,
        )
        if roots:
            formula = f"({format_expression(-b)} ± √{discriminant})/{2 * a}"
            yield build_step(
                "quadratics.formula", f"{unknown} = {formula}", format_expression(roots[-1]), formula=formula
            )


def _list_factors(polynomial: Expr) -> list[Expr]:
    bases = [factor.as_base_exp()[0] for factor in sympy.Mul.make_args(factorize_polynomial(polynomial))]
    return sorted((base for base in bases if base.free_symbols), key=str)
