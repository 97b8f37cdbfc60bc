"""Turn a question's text into elements: words, answer boxes, stacked fractions, exponents and roots."""

import re
from collections.abc import Iterable

from leklek.marking.practice_sheet.types import BLANK
from leklek.worksheets.pdf.elements import Element, Fraction, Radical, Row
from leklek.worksheets.pdf.text import Text

# What stays together on a line.
WORD = re.compile(
    r"""
    (?: （[^（）]{1,24}）                                                 # options in Chinese
      | (?: \([^()]{1,40}\) | \d\ (?=\d+/) | [^\s\u2E80-\uFFEF] ){1,40}  # a word, brackets or a mixed number
      | [（「『《]* .                                                     # a Chinese character
    )
    [，。、；：？！）」』》]* \s*
    """,
    re.VERBOSE,
)
OPERAND = r"\([^()]+\) | \d*√\d+ | \d+[a-z]? | (?<![A-Za-z])[a-z](?![a-z]) | _"
MATHS_TOKEN = re.compile(
    rf"""
    (?: (?<=\d)\ )? (?P<numerator>{OPERAND}) / (?![hs]\b) (?P<denominator>{OPERAND})  # but not m/s
    | \^ (?P<exponent> \([^()_]+\) | −?\d+ | [a-z] )
    | √ (?P<radicand> \([^()]+\) | \d+(?:\.\d+)? | [a-z] )
    | [A-Za-z]+ | .
    """,
    re.VERBOSE,
)
PROSE_TOKEN = re.compile(f"{BLANK}|[^{BLANK}]+")
# In font sizes.
EXPONENT_SCALE = 0.68
EXPONENT_RISE = 0.32


def typeset_prose(text: str, size: float, boxes: Iterable[Element] = ()) -> list[Row]:
    """Return the words of `text`, with one of `boxes` in each blank."""
    unused_boxes = iter(boxes)
    return [
        Row(
            next(unused_boxes, Text(token, size)) if token == BLANK else Text(token, size)
            for token in PROSE_TOKEN.findall(word)
        )
        for word in WORD.findall(text)
    ]


def typeset_maths(text: str, size: float, boxes: Iterable[Element] = ()) -> list[Row]:
    """Like `typeset_prose`, for text in the notation of leklek.maths."""
    unused_boxes = iter(boxes)

    def typeset_tokens(source: str) -> Row:
        return Row(map(typeset_token, MATHS_TOKEN.finditer(source)))

    def typeset_token(token: re.Match[str]) -> Element:
        if token["numerator"]:
            numerator = typeset_tokens(token["numerator"].strip("()"))
            return Fraction(numerator, typeset_tokens(token["denominator"].strip("()")))
        if token["exponent"]:
            return Text(token["exponent"].strip("()"), EXPONENT_SCALE * size, rise=EXPONENT_RISE * size)
        if token["radicand"]:
            return Radical(typeset_tokens(token["radicand"].strip("()")))
        return next(unused_boxes) if token[0] == BLANK else Text(token[0], size)

    return [typeset_tokens(word) for word in WORD.findall(text)]
