"""Exact evaluation of an expression whose value is rational."""

import math
from fractions import Fraction

from leklek.maths.limits import MAX_EXPONENT, NotComputableError, check_value_size
from leklek.maths.notation.nodes import Group, Logarithm, Negation, Node, Operation, Operator, Root
from leklek.maths.notation.numbers import Number


def evaluate_node(node: Node) -> Fraction:
    """Return the value of `node`; raise NotComputableError unless it is a rational number within limits."""
    match node:
        case Number(value):
            return value
        case Group(operand):
            return evaluate_node(operand)
        case Negation(operand):
            return -evaluate_node(operand)
        case Root(operand, degree):
            return _compute_root(evaluate_node(operand), degree)
        case Logarithm(operand, base):
            return compute_logarithm(evaluate_node(operand), base)
        case Operation(operator, left, right):
            return apply_operator(operator, evaluate_node(left), evaluate_node(right))
        case _:
            raise NotComputableError("expression contains a variable or a blank")


def find_value(node: Node) -> Fraction | None:
    """Return the value of `node`, or None where `evaluate_node` raises."""
    try:
        return evaluate_node(node)
    except NotComputableError:
        return None


def apply_operator(operator: Operator, left: Fraction, right: Fraction) -> Fraction:
    match operator:
        case Operator.ADD:
            result = left + right
        case Operator.SUBTRACT:
            result = left - right
        case Operator.MULTIPLY | Operator.JUXTAPOSE:
            result = left * right
        case Operator.DIVIDE | Operator.FRACTION_BAR:
            if right == 0:
                raise NotComputableError("division by zero")
            result = left / right
        case Operator.POWER:
            result = _compute_power(left, right)
    check_value_size(result)
    return result


def compute_logarithm(value: Fraction, base: int) -> Fraction:
    if value <= 0 or base < 2:
        raise NotComputableError(f"logarithm of {value} to base {base} is undefined")
    # The floating-point estimate only proposes an exponent; exact arithmetic confirms it.
    exponent = Fraction(math.log(value, base)).limit_denominator(MAX_EXPONENT)
    if _compute_power(Fraction(base), exponent) != value:
        raise NotComputableError(f"logarithm of {value} to base {base} is irrational")
    return exponent


def _compute_power(base: Fraction, exponent: Fraction) -> Fraction:
    if max(abs(exponent.numerator), exponent.denominator) > MAX_EXPONENT:
        raise NotComputableError(f"exponent exceeds {MAX_EXPONENT}")
    if base == 0 and exponent <= 0:
        raise NotComputableError(f"0 to the power {exponent} is undefined")
    return _compute_root(base, exponent.denominator) ** exponent.numerator


def _compute_root(value: Fraction, degree: int) -> Fraction:
    if degree == 1:
        return value
    magnitude = Fraction(
        round(abs(value.numerator) ** (1 / degree)), round(value.denominator ** (1 / degree))
    )
    root = -magnitude if value < 0 else magnitude
    if root**degree != value:
        raise NotComputableError(f"root of degree {degree} of {value} is not rational")
    return root
