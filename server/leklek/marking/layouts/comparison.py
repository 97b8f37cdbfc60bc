"""A comparison, whose answer is the sign between two sides: "45 × 20 ○ 20 × 50"."""

import re
from collections.abc import Iterable

import cv2
import numpy as np

from leklek.marking.layouts.fields import (
    Calculation,
    Layout,
    create_parts,
)
from leklek.marking.ocr.geometry import Box, Pixels, crop_box, enclose_boxes
from leklek.marking.ocr.lines import Line, PlacedCharacter
from leklek.marking.ocr.shapes import find_shapes, is_dash

# At half its height, < or > has this many times more ink on the side of its point.
MIN_POINT_RATIO = 2

_SIDE = r"\d(?:[-+×÷\d ./%]*[\d%])?"
# The recognizer drops a framed sign, or reads it as almost anything.
_STATEMENT = re.compile(rf"{_SIDE}[ (_]*(?P<sign>\D)?[ )_]*{_SIDE}")


def parse_comparison(statement: Line) -> Calculation | None:
    match = _STATEMENT.fullmatch(statement.text)
    if not match:
        return None
    pixels = statement.pixels
    shapes = find_shapes(pixels, statement.box, statement.text_height)
    if len(shapes.frames) == 1:
        [sign_box] = shapes.frames
        sign = _classify_sign(pixels, [glyph for glyph in shapes.glyphs if sign_box.contains_center(glyph)])
    elif match["sign"] in ("<", ">"):
        sign_box, sign = statement.slice_text(*match.span("sign")).box, match["sign"]
    else:
        return None
    left_side = _trim_side(character for character in statement.characters if character.x < sign_box.left)
    right_side = _trim_side(character for character in statement.characters if character.x > sign_box.right)
    if not left_side or not right_side:
        return None
    return Calculation(
        layout=Layout.HORIZONTAL,
        box=statement.box,
        question=(*create_parts(left_side), "_", *create_parts(right_side)),
        answer=(sign or "",),
        is_answer_doubtful=sign is None,
    )


def _trim_side(characters: Iterable[PlacedCharacter]) -> Line | None:
    side = Line(tuple(characters))
    match = re.fullmatch(rf"[ )_]*(?P<side>{_SIDE})[ (_]*", side.text)
    return side.slice_text(*match.span("side")) if match else None


def _classify_sign(pixels: Pixels, glyphs: list[Box]) -> str | None:
    """Name a framed sign by its shape. Return "" for an empty frame, and None for any other shape."""
    if not glyphs:
        return ""
    if (
        len(glyphs) == 2
        and glyphs[0].measure_x_overlap(glyphs[1]) > 0
        and all(is_dash(glyph) for glyph in glyphs)
    ):
        return "="
    _, ink = cv2.threshold(
        crop_box(pixels, enclose_boxes(glyphs)), 0, 1, cv2.THRESH_BINARY_INV | cv2.THRESH_OTSU
    )
    _, middle_band, _ = np.array_split(ink, 3)
    left_half, right_half = (int(half.sum()) for half in np.array_split(middle_band, 2, axis=1))
    if left_half > MIN_POINT_RATIO * right_half:
        return "<"
    return ">" if right_half > MIN_POINT_RATIO * left_half else None
