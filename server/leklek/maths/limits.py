"""Size limits. They are far above school work and keep every computation short."""

from fractions import Fraction

# Characters in a question, an answer or a line of working; also bounds recursion depth.
MAX_TEXT_LENGTH = 200
# Levels of nested brackets; textbooks stop at three.
MAX_BRACKET_DEPTH = 8
# Digits in one written number.
MAX_DIGIT_COUNT = 15
# Bits in the numerator or denominator of a computed value (about 38 digits).
MAX_VALUE_BITS = 128
# Absolute value of an exponent, and the degree of an algebraic expression.
MAX_EXPONENT = 64
# Terms of an algebraic expression once expanded, before like terms are collected.
MAX_TERM_COUNT = 128
# Distinct letters in an algebraic expression; factorising by grouping needs four.
MAX_VARIABLE_COUNT = 4
# Degree of a polynomial to factorise, cancel or solve; the cost grows steeply with it.
MAX_FACTORIZATION_DEGREE = 8
# Numerator times denominator of a number that has to be split into prime factors.
MAX_FACTORIZED_INTEGER = 1_000_000
# Lines of working that are checked for one question.
MAX_WORKING_LINE_COUNT = 30


class NotComputableError(ValueError):
    """The input is not maths that this package supports, is undefined, or exceeds a limit."""


def check_value_size(value: Fraction) -> None:
    if max(value.numerator.bit_length(), value.denominator.bit_length()) > MAX_VALUE_BITS:
        raise NotComputableError(f"value needs more than {MAX_VALUE_BITS} bits")
