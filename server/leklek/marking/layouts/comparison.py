"""A comparison, whose answer is the sign between two sides: "45 × 20 ○ 20 × 50"."""

import re

from leklek.marking.layouts.fields import (
    COMPARISON_SIGN,
    EXPRESSION,
    Calculation,
    Field,
    Layout,
    create_field,
    create_parts,
)
from leklek.marking.ocr.lines import Line, Strip
from leklek.marking.ocr.shapes import find_shapes

_SIDE = r"\d(?:[-+×÷\d ./%]*[\d%])?"
# The recogniser drops a framed sign, or reads it as almost anything.
_STATEMENT = re.compile(rf"{_SIDE}[ (_]*(?P<sign>\D)?[ )_]*{_SIDE}")


def parse_comparison(statement: Line) -> Calculation | None:
    match = _STATEMENT.fullmatch(statement.text)
    if not match:
        return None
    if match["sign"] in ("<", ">"):
        sign = create_field(statement.slice_text(*match.span("sign")), COMPARISON_SIGN)
    elif framed_sign := _find_framed_sign(statement):
        sign = framed_sign
    else:
        return None
    sides = [
        Line(tuple(character for character in statement.characters if is_in_side(character.box.centre_x)))
        for is_in_side in (lambda x: x < sign.strip.box.left, lambda x: x > sign.strip.box.right)
    ]
    matches = [re.fullmatch(rf"[ )_]*(?P<side>{_SIDE})[ (_]*", side.text) for side in sides]
    if not matches[0] or not matches[1]:
        return None
    return Calculation(
        layout=Layout.HORIZONTAL,
        box=statement.box,
        question=(
            *create_parts(sides[0].slice_text(*matches[0].span("side")), EXPRESSION),
            "_",
            *create_parts(sides[1].slice_text(*matches[1].span("side")), EXPRESSION),
        ),
        answer=(sign,),
    )


def _find_framed_sign(statement: Line) -> Field | None:
    pixels = statement.characters[0].strip.pixels
    frames = find_shapes(pixels, statement.box, statement.text_height).frames
    return Field(COMPARISON_SIGN, Strip(pixels, frames[0]), Line(())) if len(frames) == 1 else None
