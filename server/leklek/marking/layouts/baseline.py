"""Check a question's digits against its ink. The recognizer flattens 4² to 42, and ½ to 1 or 2."""

from dataclasses import replace
from itertools import pairwise

import numpy as np

from leklek.marking.layouts.notation import SUPERSCRIPTS
from leklek.marking.ocr.geometry import Box, Pixels, crop_box
from leklek.marking.ocr.lines import Line
from leklek.marking.ocr.shapes import find_shapes, is_dash

# In heights of its base: an exponent is smaller than this, and its foot is raised by at least this.
MAX_EXPONENT_HEIGHT = 0.85
MIN_EXPONENT_RISE = 0.35
# The upper fragment of a faint digit is small and raised too, but ends no higher than its neighbor.
MIN_EXPONENT_OVERSHOOT = 0.06
# As a share of the exponent's contrast: paper and JPEG noise vary less, and a faint stroke more.
MAX_BLANK_CONTRAST = 0.35


def restore_powers(line: Line) -> Line | None:
    """Return `line` with its raised digits as superscripts, or None if it holds an unread fraction."""
    text = ""
    for run in line.split_by_strip():
        # A stacked fraction that was read has its own strips, which hold no operator.
        if not any(character in "+-×÷=" for character in run.text):
            text += run.text
            continue
        glyphs = find_shapes(run.pixels, run.box.with_margin(0, run.box.height / 2), run.box.height).glyphs
        if _has_fraction_bar(glyphs):
            return None
        text += _raise_exponents(run, [glyph for glyph in glyphs if run.box.contains_center(glyph)])
    return line.with_text(text)


def _has_fraction_bar(glyphs: list[Box]) -> bool:
    for bar in filter(is_dash, glyphs):
        digits = [
            glyph
            for glyph in glyphs
            if bar.left < glyph.center_x < bar.right
            and glyph.height > max(bar.width / 2, -2 * glyph.measure_y_overlap(bar))
        ]
        if {digit.center_y < bar.center_y for digit in digits} == {True, False}:
            return True
    return False


def _raise_exponents(run: Line, glyphs: list[Box]) -> str:
    if not glyphs:
        return run.text
    texts = list(run.text)
    glyph_by_index = {
        index: min(glyphs, key=lambda glyph: abs(glyph.center_x - character.x))
        for index, character in enumerate(run.characters)
        if character.text != " "
    }
    signs = [glyph for index, glyph in glyph_by_index.items() if texts[index] in "+-×÷="]
    for (base_index, base), (index, glyph) in pairwise(glyph_by_index.items()):
        if (
            texts[index].isdecimal()
            and (texts[base_index].isalnum() or texts[base_index] == ")")
            and base.height / 3 <= glyph.height <= MAX_EXPONENT_HEIGHT * base.height
            and base.top - glyph.top >= MIN_EXPONENT_OVERSHOOT * base.height
            and all(
                sign.center_y - glyph.center_y >= glyph.height / 3
                for sign in signs
                if abs(sign.center_x - glyph.center_x) < 2 * run.box.height
            )
            and base.bottom - glyph.bottom >= MIN_EXPONENT_RISE * base.height
            and _is_blank_below(run.pixels, glyph, base)
        ):
            texts[index] = SUPERSCRIPTS[int(texts[index])]
    return "".join(texts)


def _is_blank_below(pixels: Pixels, glyph: Box, base: Box) -> bool:
    """Return whether no stroke, however faint, lies between `glyph` and the foot of `base`."""
    space = Box(glyph.left, glyph.bottom, glyph.right, base.bottom)
    space = replace(space, left=space.left + space.width / 4, top=space.top + space.height / 3)
    space_contrast, glyph_contrast = (int(np.ptp(crop_box(pixels, box))) for box in (space, glyph))
    return space_contrast <= MAX_BLANK_CONTRAST * glyph_contrast
