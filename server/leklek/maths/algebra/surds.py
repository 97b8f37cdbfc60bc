"""Simplifying an expression in square roots."""

from collections.abc import Iterator

import sympy
from sympy import Expr

from leklek.maths.algebra.expanding import explain_collecting, explain_product
from leklek.maths.algebra.printing import format_expression, format_terms
from leklek.maths.algebra.symbolic import convert_to_sympy, distribute_terms, list_terms
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import (
    ADDITIVE_OPERATORS,
    QUOTIENT_OPERATORS,
    Node,
    Operation,
    Root,
    collect_operators,
    list_summands,
    walk_nodes,
)
from leklek.maths.notation.printer import format_node
from leklek.maths.steps import Step, build_step

# A denominator such as √3 + √2 is the hardest that schools rationalise.
MAX_DENOMINATOR_SURD_COUNT = 2


def simplify_surds(expression: Expr) -> Expr:
    """Return `expression` as a sum of simplest surds with rational denominators."""
    result = sympy.expand(sympy.radsimp(expression, max_terms=MAX_DENOMINATOR_SURD_COUNT))
    if not all(sympy.denom(term).is_Rational for term in sympy.Add.make_args(result)):
        raise NotComputableError("denominator cannot be rationalised")
    return result


def explain_surds(node: Node) -> Iterator[Step]:
    for root in dict.fromkeys(descendant for descendant in walk_nodes(node) if isinstance(descendant, Root)):
        yield from _explain_root(root)
    summands = list_summands(node)
    terms = []
    for summand in summands:
        written, result = format_node(summand), simplify_surds(convert_to_sympy(summand))
        calculation = f"{written} = {format_expression(result)}"
        if multiplier := _find_rationalizing_factor(summand):
            yield build_step("surds.choose_multiplier", None, multiplier)
            yield build_step(
                "surds.rationalise",
                calculation,
                format_expression(result),
                expression=written,
                multiplier=multiplier,
            )
            terms += list_terms(result)
            continue
        if collect_operators(summand) & ADDITIVE_OPERATORS:
            yield from explain_product(summand)
        elif written.count("√") > 1 or "^" in written:
            yield build_step("surds.multiply", calculation, format_expression(result), expression=written)
        terms += distribute_terms(summand)
    yield from explain_collecting(terms)


def _explain_root(root: Root) -> Iterator[Step]:
    written, value = format_node(root), convert_to_sympy(root)
    result = format_expression(value)
    if written == result:
        return
    outside, surd = value.as_coeff_Mul()
    if outside.is_Integer and outside > 1 and surd != 1:
        radicand, square = value**2, outside**2
        yield build_step(
            "surds.square_factor", f"{radicand} = {square} × {surd**2}", square, radicand=radicand
        )
    template_key = "surds.simplify_root" if outside.is_Integer else "surds.fraction_root"
    yield build_step(template_key, f"{written} = {result}", result, expression=written)


def _find_rationalizing_factor(summand: Node) -> str | None:
    """Return what clears the surds from the first denominator of `summand` that has any."""
    for node in walk_nodes(summand):
        if isinstance(node, Operation) and node.operator in QUOTIENT_OPERATORS:
            *others, last = list_terms(convert_to_sympy(node.right))
            if not last.is_Rational:
                return format_terms([*others, -last] if others else [last.as_coeff_Mul()[1]])
    return None
