"""Exact checks of the arithmetic inside free text, whether the model or the child wrote it."""

import re
from dataclasses import dataclass
from fractions import Fraction
from itertools import pairwise

from leklek import maths

QUANTITY_PATTERN = re.compile(
    r"""
    (?<![√^\d])                                     # not a radicand or an exponent
    (?P<number>
        (?: (?<![A-Za-z]) [-−] )?                   # a minus sign, not a hyphen
        (?: (?:\d+[ ])? \d+/\d+                     # a fraction or a mixed number
          | \d+ (?:[, ]\d{3}(?!\d))* (?:\.\d+)? %?  # thousands may be grouped
        )
    )
    [ (（]* (?P<unit> [^\W\d]* ) (?:\^[23])?        # the first word after the number
    """,
    re.VERBOSE,
)
PROSE_PATTERN = re.compile(
    r"""
      [(（] [^\W\d]+ [)）]                      # a unit in brackets
    | (?<![A-Za-z])
      (?! (?:sin|cos|tan|log|ln|of) (?![a-z]) )
      [A-Za-z]{2,}                              # a word that is not an operator
    | [\u4e00-\u9fff]+                          # Chinese words
    | [.,:] (?!\d) | [;?!，。；：？！≈]          # punctuation outside a number
    | \n (?![ ]*=)                              # a line break, unless "=" continues the line
    """,
    re.VERBOSE,
)
OPERATION_PATTERN = re.compile(r"[\d)%] ?[+−×÷^]")
DECIMAL_PATTERN = re.compile(r"[-−]?\d+(?:\.(?P<decimals>\d+))?")


@dataclass(frozen=True)
class Quantity:
    number_text: str
    value: Fraction
    unit: str


def find_single_quantity(text: str) -> Quantity | None:
    """Return the number in `text`, unless it has none or several."""
    matches = list(QUANTITY_PATTERN.finditer(text))
    if len(matches) != 1:
        return None
    number_text, unit = matches[0].group("number", "unit")
    value = maths.parse_number(number_text)
    return None if value is None else Quantity(number_text, value, unit.casefold())


def is_rounding_of(number_text: str, exact_value: Fraction) -> bool:
    """Return whether `number_text` is `exact_value` rounded up or down at its last digit."""
    match = DECIMAL_PATTERN.fullmatch(number_text)
    if match is None:
        return False
    last_digit_value = Fraction(1, 10 ** len(match["decimals"] or ""))
    return 0 < abs(Fraction(number_text.replace("−", "-")) - exact_value) < last_digit_value


def find_false_equation(text: str) -> str | None:
    """Return the first calculation in `text` whose stated result is wrong, such as "36 + 47 = 73"."""
    for sides in _split_equations(text):
        for left, right in pairwise(sides):
            # Two bare numbers, as in "100 = 1 m", differ by a unit.
            if not OPERATION_PATTERN.search(left):
                continue
            left_value, right_value = maths.evaluate_expression(left), maths.evaluate_expression(right)
            if left_value is None or right_value is None:
                continue
            if left_value != right_value and not is_rounding_of(right, left_value):
                return f"{left} = {right}"
    return None


def has_operation_with_value(text: str, value: Fraction) -> bool:
    return any(
        OPERATION_PATTERN.search(side) and maths.evaluate_expression(side) == value
        for sides in _split_equations(text)
        for side in sides
    )


def _split_equations(text: str) -> list[list[str]]:
    """Return the sides of each run of mathematics between words and punctuation."""
    runs = PROSE_PATTERN.split(text.replace("$", ""))
    return [[side.strip() for side in maths.normalize_text(run).split("=")] for run in runs]
