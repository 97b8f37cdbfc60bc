"""Find a blank that comes before the equals sign, as in 79 − □ = 10."""

import re
from dataclasses import dataclass

from leklek.marking.layouts.fields import NUMBER, Field, create_field
from leklek.marking.ocr.geometry import Box
from leklek.marking.ocr.lines import Line, Strip
from leklek.marking.ocr.shapes import find_shapes

# In text heights: how far a blank at the start of a statement is searched to the left.
LEADING_BLANK_WIDTH = 2

_VISIBLE_BLANK = re.compile(
    r"""
      [(\[_]+ \s* (?P<number>\d[\d .]*?)? \s* [)\]_]+ (?=\s*(?:[-+×÷]|$))
    | [□口_]
    | (?<=[-+×÷]) \s* (?=[+×÷]|$)
    | ^ (?=[+×÷])
    """,
    re.VERBOSE,
)
_NUMBER = re.compile(r"_*(?P<number>\d(?:[\d .]*\d)?)_*")


@dataclass(frozen=True)
class Blank:
    # Indexes into the text of the statement's left side.
    start: int
    end: int
    field: Field


def find_inner_blank(left_side: Line) -> Blank | None:
    """Return the operand that is missing, bracketed, underlined or boxed, if there is exactly one."""
    if match := _VISIBLE_BLANK.search(left_side.text):
        return _create_blank(left_side, match)
    if "/" in left_side.text:
        return None
    height = left_side.text_height
    shapes = find_shapes(
        left_side.characters[0].strip.pixels, left_side.box.with_margin(3 * height, height / 4), height
    )
    operators = [character.box for character in left_side.characters if character.text in "+-×÷"]
    underlines = [rule for rule in shapes.rules if rule.centre_y > left_side.box.centre_y]
    # A table's border or a notebook's ruling also runs under the operators.
    markers = shapes.frames or underlines
    if len(markers) != 1 or any(_spans(markers[0], sign) for sign in operators):
        return None
    matches = [
        match
        for match in _NUMBER.finditer(left_side.text)
        if _spans(markers[0], left_side.slice_text(*match.span("number")).box)
    ]
    return _create_blank(left_side, matches[0]) if operators and len(matches) == 1 else None


def _spans(marker: Box, box: Box) -> bool:
    return marker.left <= box.centre_x <= marker.right


def _create_blank(left_side: Line, match: re.Match[str]) -> Blank:
    start, end = match.span()
    if match["number"]:
        return Blank(start, end, create_field(left_side.slice_text(*match.span("number")), NUMBER))
    before, after = left_side.slice_text(0, start), left_side.slice_text(end)
    reach = LEADING_BLANK_WIDTH * left_side.text_height
    left = before.box.right if before.text else left_side.box.left - reach
    right = after.box.left if after.text else left_side.box.right + reach
    strip = Strip(left_side.characters[0].strip.pixels, left_side.box.with_span(left, right))
    return Blank(start, end, Field(NUMBER, strip, Line(())))
