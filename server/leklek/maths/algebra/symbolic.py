"""Builds SymPy expressions from syntax trees. They are rational functions whose coefficients may be surds."""

from dataclasses import dataclass
from fractions import Fraction

import sympy
from sympy import Expr

from leklek.maths.evaluation import evaluate_node, find_value
from leklek.maths.limits import (
    MAX_EXPONENT,
    MAX_FACTORIZATION_DEGREE,
    MAX_FACTORIZED_INTEGER,
    MAX_TERM_COUNT,
    MAX_VARIABLE_COUNT,
    NotComputableError,
    check_value_size,
)
from leklek.maths.notation.nodes import (
    ADDITIVE_OPERATORS,
    PRODUCT_OPERATORS,
    QUOTIENT_OPERATORS,
    Group,
    Negation,
    Node,
    Operation,
    Operator,
    Root,
    Variable,
    list_summands,
    strip_groups,
    walk_nodes,
)
from leklek.maths.notation.relations import Relation


@dataclass(frozen=True)
class _Size:
    """Upper bounds for an expression once it is expanded over one denominator."""

    numerator_term_count: int = 1
    denominator_term_count: int = 1
    degree: int = 0

    def __post_init__(self) -> None:
        if max(self.numerator_term_count, self.denominator_term_count) > MAX_TERM_COUNT:
            raise NotComputableError(f"expression expands to more than {MAX_TERM_COUNT} terms")
        # Cancelling against a denominator of several terms costs as much as factorising.
        max_degree = MAX_EXPONENT if self.denominator_term_count == 1 else MAX_FACTORIZATION_DEGREE
        if self.degree > max_degree:
            raise NotComputableError(f"degree exceeds {max_degree}")


def convert_to_sympy(node: Node) -> Expr:
    """Return `node` as a SymPy expression; raise NotComputableError if it is unsupported or too large."""
    if (
        len({descendant for descendant in walk_nodes(node) if isinstance(descendant, Variable)})
        > MAX_VARIABLE_COUNT
    ):
        raise NotComputableError(f"expression has more than {MAX_VARIABLE_COUNT} variables")
    _measure_node(node)
    expression = _convert_node(node)
    for rational in expression.atoms(sympy.Rational):
        check_value_size(convert_to_fraction(rational))
    return expression


def subtract_sides(relation: Relation) -> Expr:
    return convert_to_sympy(Operation(Operator.SUBTRACT, relation.left, relation.right))


def list_divisors(node: Node) -> list[Expr]:
    """Return everything that `node` divides by as written, including what SymPy would cancel."""
    divisors = []
    for descendant in walk_nodes(node):
        match descendant:
            case Operation(operator, _, divisor) if operator in QUOTIENT_OPERATORS:
                divisors.append(convert_to_sympy(divisor))
            case Operation(Operator.POWER, divisor, exponent) if evaluate_node(exponent) <= 0:
                divisors.append(convert_to_sympy(divisor))
    return divisors


def convert_to_fraction(rational: Expr) -> Fraction:
    return Fraction(rational.p, rational.q)


def are_equal(first: Expr, second: Expr) -> bool:
    numerator, _ = (first - second).as_numer_denom()
    return bool(sympy.expand(numerator) == 0)


def list_terms(expression: Expr) -> list[Expr]:
    """Return the terms of `expression`, expanded and collected, in descending powers."""
    expanded = sympy.expand(expression)
    if expanded.free_symbols:
        return list(expanded.as_ordered_terms(order="lex"))
    return sorted(sympy.Add.make_args(expanded), key=lambda term: not term.is_Rational)


def distribute_terms(node: Node) -> list[Expr]:
    """Return the terms of `node` with its brackets removed, before like terms are collected."""
    match strip_groups(node):
        case Operation(operator) as total if operator in ADDITIVE_OPERATORS:
            return [term for summand in list_summands(total) for term in distribute_terms(summand)]
        case Negation(operand):
            return [-term for term in distribute_terms(operand)]
        case Operation(operator, left, right) if operator in PRODUCT_OPERATORS:
            right_terms = list_terms(convert_to_sympy(right))
            return [first * second for first in list_terms(convert_to_sympy(left)) for second in right_terms]
        case Operation(operator, left, right) if operator in QUOTIENT_OPERATORS:
            return [term / convert_to_sympy(right) for term in list_terms(convert_to_sympy(left))]
    return list_terms(convert_to_sympy(node))


def factorize_polynomial(polynomial: Expr) -> Expr:
    if len(terms := list_terms(polynomial)) == 1 or not polynomial.free_symbols:
        return sympy.factor_terms(sympy.Add(*terms))
    if sympy.total_degree(polynomial) > MAX_FACTORIZATION_DEGREE:
        raise NotComputableError(f"degree exceeds {MAX_FACTORIZATION_DEGREE}")
    return sympy.factor(sympy.Add(*terms))


def _measure_node(node: Node) -> _Size:
    if find_value(node) is not None:
        return _Size()
    if isinstance(node, Group | Negation):
        return _measure_node(node.operand)
    if not isinstance(node, Operation):
        return _Size(degree=1)
    left = _measure_node(node.left)
    top, bottom = left.numerator_term_count, left.denominator_term_count
    if node.operator is Operator.POWER:
        exponent = evaluate_node(node.right)
        if exponent.denominator > 1 or abs(exponent) > MAX_EXPONENT:
            raise NotComputableError(f"exponent is not an integer within ±{MAX_EXPONENT}")
        count = abs(int(exponent))
        top, bottom = (top, bottom) if exponent > 0 else (bottom, top)
        return _Size(top**count, bottom**count, left.degree * count)
    right = _measure_node(node.right)
    right_top, right_bottom = right.numerator_term_count, right.denominator_term_count
    if node.operator in ADDITIVE_OPERATORS:
        degree = max(left.degree, right.degree) if bottom == right_bottom == 1 else left.degree + right.degree
        return _Size(top * right_bottom + right_top * bottom, bottom * right_bottom, degree)
    if node.operator in QUOTIENT_OPERATORS:
        right_top, right_bottom = right_bottom, right_top
    return _Size(top * right_top, bottom * right_bottom, left.degree + right.degree)


def _convert_node(node: Node) -> Expr:
    if (value := find_value(node)) is not None:
        return sympy.Rational(value.numerator, value.denominator)
    match node:
        case Variable(name):
            return sympy.Symbol(name)
        case Group(operand):
            return _convert_node(operand)
        case Negation(operand):
            return -_convert_node(operand)
        case Root(operand, degree=2):
            radicand = evaluate_node(operand)
            if 0 < radicand.numerator * radicand.denominator <= MAX_FACTORIZED_INTEGER:
                return sympy.sqrt(_convert_node(operand))
        case Operation(operator, left, right):
            return _apply_operator(operator, _convert_node(left), _convert_node(right))
    raise NotComputableError(f"unsupported {type(node).__name__} in an algebraic expression")


def _apply_operator(operator: Operator, left: Expr, right: Expr) -> Expr:
    if operator in ADDITIVE_OPERATORS:
        return left + right if operator is Operator.ADD else left - right
    if operator in PRODUCT_OPERATORS:
        return left * right
    divisor = right if operator in QUOTIENT_OPERATORS else left if right <= 0 else sympy.S.One
    if are_equal(divisor, sympy.S.Zero):
        raise NotComputableError("division by zero")
    return left**right if operator is Operator.POWER else left / right
