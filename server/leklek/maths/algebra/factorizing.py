"""Factorising: common factors, identities, the cross method (十字相乘法) and grouping."""

from collections.abc import Iterator

import sympy
from sympy import Expr

from leklek.maths.algebra.printing import build_node, format_expression, format_terms
from leklek.maths.algebra.symbolic import convert_to_sympy, factorize_polynomial, list_terms
from leklek.maths.notation.nodes import (
    ADDITIVE_OPERATORS,
    Negation,
    Node,
    Operation,
    Operator,
    list_summands,
    strip_groups,
)
from leklek.maths.notation.numbers import build_number
from leklek.maths.notation.printer import format_operation
from leklek.maths.steps import Step, build_step


def list_bracket_factors(polynomial: Expr) -> list[Expr]:
    """Return the irreducible factors that have two or more terms, each as often as it occurs."""
    powers = [factor.as_base_exp() for factor in sympy.Mul.make_args(factorize_polynomial(polynomial))]
    return sorted((base for base, exponent in powers if base.is_Add for _ in range(exponent)), key=str)


def is_fully_factorized(node: Node) -> bool:
    match node := strip_groups(node):
        case Negation(operand) | Operation(Operator.POWER, operand, _):
            return is_fully_factorized(operand)
        case Operation(operator, left, right) if operator not in ADDITIVE_OPERATORS:
            return is_fully_factorized(left) and is_fully_factorized(right)
        case Operation():
            bracket = sympy.expand(convert_to_sympy(node))
            is_collected = bracket.is_polynomial() and len(list_summands(node)) == len(list_terms(bracket))
            return bool(is_collected) and list_bracket_factors(bracket) in ([bracket], [-bracket])
    return True


def explain_factorization(polynomial: Expr) -> Iterator[Step]:
    """Yield the working for the expanded `polynomial`; nothing if it has no factors."""
    factors = list_bracket_factors(polynomial)
    rest = sympy.expand(sympy.Mul(*factors))
    common = sympy.cancel(polynomial / rest) if factors else sympy.S.One
    if common == 1 and len(factors) < 2:
        return
    written, result = format_expression(polynomial), format_expression(factorize_polynomial(polynomial))
    if common != 1:
        common_text = format_expression(common)
        prefix = f"({common_text})" if "/" in common_text else "−" if common == -1 else common_text
        taken_out = f"{prefix}({format_expression(rest)})"
        yield build_step("factorising.common_factor", None, common_text, expression=written)
        yield build_step(
            "factorising.take_out", f"{written} = {taken_out}", format_expression(rest), common=common_text
        )
    if len(factors) > 1:
        yield from _explain_brackets(rest, factors)
    yield build_step("factorising.write_product", f"{written} = {result}", result, expression=written)


def _explain_brackets(polynomial: Expr, factors: list[Expr]) -> Iterator[Step]:
    terms, written = list_terms(polynomial), format_expression(polynomial)
    match [list_terms(factor) for factor in factors]:
        case [[first, last], [_, _]] if len(terms) == 2 or factors[0] == factors[1]:
            template_key = (
                "factorising.difference_of_squares" if len(terms) == 2 else "factorising.perfect_square"
            )
            yield _build_square_step(template_key, first)
            yield _build_square_step(
                "factorising.second_square", -last if last.could_extract_minus_sign() else last
            )
        case [[first, last], [other_first, other_last]] if len(terms) == 3:
            brackets = f"({format_expression(first)} …)({format_expression(other_first)} …)"
            product = format_operation(Operator.MULTIPLY, build_node(last), build_node(other_last))
            ending = format_expression(last * other_last)
            yield build_step(
                "factorising.last_terms",
                f"{product} = {ending}",
                ending,
                expression=written,
                brackets=brackets,
            )
            cross_products = [first * other_last, other_first * last]
            middle = format_expression(sympy.Add(*cross_products))
            yield build_step(
                "factorising.cross_products", f"{format_terms(cross_products)} = {middle}", middle
            )
        case _:
            factor = min(factors, key=sympy.total_degree)
            quotient = format_expression(sympy.cancel(polynomial / factor))
            yield build_step(
                "factorising.divide_by_factor",
                f"{written} = ({format_expression(factor)})({quotient})",
                quotient,
                expression=written,
                factor=format_expression(factor),
            )


def _build_square_step(template_key: str, base: Expr) -> Step:
    square, power = (
        format_expression(base**2),
        format_operation(Operator.POWER, build_node(base), build_number(2)),
    )
    return build_step(
        template_key,
        None if square == power else f"{square} = {power}",
        format_expression(base),
        square=square,
    )
