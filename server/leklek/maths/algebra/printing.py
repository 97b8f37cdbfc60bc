"""Prints SymPy expressions in our notation."""

from collections.abc import Sequence
from functools import reduce

import sympy
from sympy import Expr

from leklek.maths.algebra.symbolic import convert_to_fraction, list_terms
from leklek.maths.notation.nodes import Negation, Node, Operation, Operator, Root, Variable, list_numbers
from leklek.maths.notation.numbers import Number, NumberForm, build_number
from leklek.maths.notation.printer import format_node


def choose_number_form(*nodes: Node) -> NumberForm:
    """Return DECIMAL if the question is written in decimals or percentages, else FRACTION."""
    forms = {number.form for node in nodes for number in list_numbers(node)}
    return NumberForm.DECIMAL if forms & {NumberForm.DECIMAL, NumberForm.PERCENTAGE} else NumberForm.FRACTION


def format_expression(expression: Expr, form: NumberForm = NumberForm.FRACTION) -> str:
    return format_node(build_node(expression, form))


def format_terms(terms: Sequence[Expr], form: NumberForm = NumberForm.FRACTION) -> str:
    """Print the sum of `terms` in the given order, without collecting them."""
    return format_node(_build_sum(terms, form))


def build_node(expression: Expr, form: NumberForm = NumberForm.FRACTION) -> Node:
    if expression.is_Rational:
        return build_number(convert_to_fraction(expression), form)
    if expression.is_Symbol:
        return Variable(expression.name)
    if expression.is_Add:
        return _build_sum(list_terms(expression), form)
    return _build_product(expression, form)


def _build_sum(terms: Sequence[Expr], form: NumberForm) -> Node:
    total = build_node(terms[0], form)
    for term in terms[1:]:
        is_negative = term.as_coeff_Mul()[0] < 0
        operator, magnitude = (Operator.SUBTRACT, -term) if is_negative else (Operator.ADD, term)
        total = Operation(operator, total, build_node(magnitude, form))
    return total


def _build_product(expression: Expr, form: NumberForm) -> Node:
    coefficient, rest = expression.as_coeff_Mul()
    magnitude = build_number(abs(convert_to_fraction(coefficient)), form)
    numerators: list[Node] = [build_number(magnitude.numerator) if magnitude.is_fractional else magnitude]
    denominators: list[Node] = [build_number(magnitude.denominator)]
    powers = [factor.as_base_exp() for factor in sympy.Mul.make_args(rest)]
    # Letters come first, then surds, then brackets: 2x√3(x + 1).
    for base, exponent in sorted(
        powers, key=lambda power: (power[0].is_Add, power[0].is_Rational, str(power[0]))
    ):
        (numerators if exponent > 0 else denominators).append(_build_power(base, abs(exponent), form))
    product = _join_factors(numerators)
    if (denominator := _join_factors(denominators)) != build_number(1):
        product = Operation(Operator.FRACTION_BAR, product, denominator)
    return Negation(product) if coefficient < 0 else product


def _build_power(base: Expr, exponent: Expr, form: NumberForm) -> Node:
    node = build_node(base, form)
    if exponent == sympy.S.Half:
        return Root(node)
    return node if exponent == 1 else Operation(Operator.POWER, node, build_node(exponent))


def _join_factors(factors: list[Node]) -> Node:
    """Juxtapose `factors`, leaving out a leading coefficient of 1."""
    coefficient, *others = factors
    if others and isinstance(coefficient, Number) and coefficient.value == 1:
        factors = others
    return reduce(lambda left, right: Operation(Operator.JUXTAPOSE, left, right), factors)
