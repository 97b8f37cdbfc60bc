"""Removing brackets and collecting like terms."""

from collections import defaultdict
from collections.abc import Iterator, Sequence

import sympy
from sympy import Expr

from leklek.maths.algebra.indices import explain_monomial
from leklek.maths.algebra.printing import build_node, format_expression, format_terms
from leklek.maths.algebra.symbolic import convert_to_sympy, distribute_terms, list_terms
from leklek.maths.notation.nodes import (
    ADDITIVE_OPERATORS,
    PRODUCT_OPERATORS,
    QUOTIENT_OPERATORS,
    Group,
    Negation,
    Node,
    Operation,
    Operator,
    collect_operators,
    list_summands,
    strip_groups,
)
from leklek.maths.notation.numbers import Number, build_number
from leklek.maths.notation.printer import format_node, format_operation
from leklek.maths.steps import Step, build_step


def explain_expansion(node: Node) -> Iterator[Step]:
    """Yield the working that leads up to the expanded form of the polynomial `node`."""
    summands = list_summands(strip_groups(node))
    if len(summands) == 1:
        yield from explain_product(summands[0])
    else:
        for summand in summands:
            yield from _explain_summand(strip_groups(summand))
    yield from explain_collecting(distribute_terms(node))


def explain_collecting(terms: Sequence[Expr]) -> Iterator[Step]:
    like_terms = defaultdict(list)
    for term in terms:
        like_terms[term.as_coeff_Mul()[1]].append(term)
    for kind, group in like_terms.items():
        if len(group) > 1:
            expression, total = format_terms(group), format_expression(sympy.Add(*group))
            template_key = "expressions.collect_numbers" if kind == 1 else "expressions.collect_like_terms"
            yield build_step(
                template_key,
                f"{expression} = {total}",
                total,
                expression=expression,
                kind=format_expression(kind),
            )


def explain_product(node: Node) -> Iterator[Step]:
    """Multiply out one summand, a term at a time."""
    if not collect_operators(node) & ADDITIVE_OPERATORS:
        yield from explain_monomial(node)
        return
    match node:
        case Operation(Operator.POWER, base, Number(text="2")):
            yield from _explain_summand(strip_groups(base), is_collected=True)
            yield from _explain_square(list_terms(convert_to_sympy(base)))
        case Operation(operator, left, right) if operator in PRODUCT_OPERATORS | QUOTIENT_OPERATORS:
            for factor in (left, right):
                yield from _explain_summand(strip_groups(factor), is_collected=True)
            sign = Operator.MULTIPLY if operator in PRODUCT_OPERATORS else Operator.DIVIDE
            yield from _explain_distribution(
                sign, list_terms(convert_to_sympy(left)), list_terms(convert_to_sympy(right))
            )
        case _:
            yield from _explain_summand(node)


def _explain_summand(node: Node, is_collected: bool = False) -> Iterator[Step]:
    """Work out `node` in one step, unless that would only reorder its terms."""
    terms = list_terms(convert_to_sympy(node)) if is_collected else distribute_terms(node)
    if sorted(map(format_node, list_summands(node))) == sorted(map(format_expression, terms)):
        return
    written, result = format_node(node), format_terms(terms)
    if isinstance(node, Negation) and isinstance(node.operand, Group):
        template_key = "expressions.minus_bracket"
    else:
        template_key = (
            "expressions.expand_part" if len(terms) > 1 and not is_collected else "expressions.simplify_part"
        )
    yield build_step(template_key, f"{written} = {result}", result, expression=written)


def _explain_square(terms: list[Expr]) -> Iterator[Step]:
    if len(terms) != 2:
        yield from _explain_distribution(Operator.MULTIPLY, terms, terms)
        return
    first, second = terms
    two = build_number(2)
    doubled = Operation(Operator.MULTIPLY, two, build_node(first))
    yield _build_part_step(
        "expressions.square_first", format_operation(Operator.POWER, build_node(first), two), first**2
    )
    yield _build_part_step(
        "expressions.double_product",
        format_operation(Operator.MULTIPLY, doubled, build_node(second)),
        2 * first * second,
    )
    yield _build_part_step(
        "expressions.square_last", format_operation(Operator.POWER, build_node(second), two), second**2
    )


def _explain_distribution(sign: Operator, left_terms: list[Expr], right_terms: list[Expr]) -> Iterator[Step]:
    template_key = "expressions.multiply_term" if sign is Operator.MULTIPLY else "expressions.divide_term"
    if len(left_terms) > 1 and len(right_terms) > 1:
        template_key, right_terms = "expressions.multiply_bracket", [sympy.Add(*right_terms)]
    for left in left_terms:
        for right in right_terms:
            result = left * right if sign is Operator.MULTIPLY else left / right
            yield _build_part_step(
                template_key, format_operation(sign, build_node(left), build_node(right)), result
            )


def _build_part_step(template_key: str, expression: str, value: Expr) -> Step:
    result = format_terms(list_terms(value))
    return build_step(template_key, f"{expression} = {result}", result, expression=expression)
