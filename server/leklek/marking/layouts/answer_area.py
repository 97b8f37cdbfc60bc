"""Find the handwriting after an equals sign from its ink, because the detector often clips or misses it."""

import math
import re

from leklek.marking.layouts.statements import MAX_BLANK_WIDTH
from leklek.marking.ocr.geometry import Box
from leklek.marking.ocr.lines import Line, PlacedCharacter, Strip
from leklek.marking.ocr.shapes import find_shapes

# Lengths are in text heights. After a wider gap, ink is no longer part of the same number.
MAX_DIGIT_GAP = 0.55
# Handwriting that reaches further above or below the print has run into the next row.
MAX_OVERHANG = 0.35
# How far a digit extends from its stem, and an equals sign from its center.
STEM_REACH = 0.3
SIGN_REACH = 0.2

# Text that cannot be the rest of an answer: another calculation, a word or printed marks.
_OTHER_CONTENT = re.compile(r"\d *[+×÷=]|[^\W\d_]{3}|[%分]\)")


def find_answer_strip(equals_sign: PlacedCharacter, answer: Line, obstacles: list[Box]) -> Strip:
    """Return the strip from `equals_sign` to the end of the handwriting, or else over the blank."""
    pixels, height = equals_sign.strip.pixels, equals_sign.box.height
    row = answer.characters[-1].strip.box if answer.text else equals_sign.box
    start = min(equals_sign.right, equals_sign.x + SIGN_REACH * height)
    end = answer.box.right if answer.text else start
    limit = min((box.left for box in obstacles if _blocks_row(box, row, end)), default=math.inf)
    area = row.with_span(start, max(min(end + MAX_BLANK_WIDTH * height, limit, pixels.shape[1]), end + 1))
    glyphs: list[Box] = []
    shapes = find_shapes(pixels, area, height)
    for stem in shapes.stems:
        if (answer.text or glyphs) and stem.left - end > MAX_DIGIT_GAP * height:
            break
        glyphs += [glyph for glyph in shapes.glyphs if glyph.contains_center(stem)] or [stem]
        end = max(end, min(stem.center_x + STEM_REACH * height, area.right))
    if not answer.text and not glyphs:
        return Strip(pixels, area)
    # The margin takes in a last digit that is too faint to count as ink.
    box = row.with_span(start, min(end + STEM_REACH * height, area.right))
    bounds = box.with_margin(0, MAX_OVERHANG * height)
    top = max(min([box.top, *(glyph.top for glyph in glyphs)]), bounds.top)
    bottom = min(max([box.bottom, *(glyph.bottom for glyph in glyphs)]), bounds.bottom)
    return Strip(pixels, Box(box.left, top, box.right, bottom, box.slope))


def list_obstacles(statements: list[Line]) -> list[Box]:
    return [statement.box for statement in statements if _OTHER_CONTENT.search(statement.text)]


def _blocks_row(obstacle: Box, row: Box, x: float) -> bool:
    return obstacle.left >= x and row.with_span(obstacle.left, obstacle.right).measure_y_overlap(obstacle) > 0
