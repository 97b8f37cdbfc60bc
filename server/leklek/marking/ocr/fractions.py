"""Read stacked fractions as "3/4".

The recognizer reads one row only. Each fraction is therefore read apart, and painted over with a
placeholder digit, which makes its line an ordinary one. The fraction then replaces the placeholder.
"""

import re
from dataclasses import dataclass, replace

import cv2
import numpy as np

from leklek.marking.ocr.fraction_bars import FractionShape, find_fraction_shapes, find_row_terms
from leklek.marking.ocr.geometry import Box, Pixels, crop_box, enclose_boxes
from leklek.marking.ocr.ink import Strokes
from leklek.marking.ocr.lines import Line, PlacedCharacter, Strip, join_lines, read_strip
from leklek.marking.ocr.recognizer import DIGITS, map_concurrently

# Parts of a Chinese character can be shaped like a fraction, but score less than this as digits.
MIN_DIGIT_CONFIDENCE = 0.5
# In digit heights: the paper that the recognizer expects around a number.
NUMBER_MARGIN = 0.25
# In digit heights: a shorter bar has no room for an operator beside a digit.
MIN_RULE_WIDTH = 2
# Pixels of blur around a stroke.
HALO_WIDTH = 2
PLACEHOLDER = "8"
PLACEHOLDER_FONT = cv2.FONT_HERSHEY_SIMPLEX

_ROW_ALPHABET = DIGITS + "+-×÷=<>()%."
_OPERATOR_BEFORE = re.compile(r"(?:[=<>]|[\d)%] *[-+×÷])[-( \d]*$")
_OPERATOR_AFTER = re.compile(r"[) ×]*(?:[=<>]|[-+×÷] *[\d(])")


@dataclass(frozen=True)
class StackedFraction:
    shape: FractionShape
    line: Line
    # The strip, level with the bar, through everything that is written beside the fraction.
    row: Box


def read_fractions(pixels: Pixels) -> list[StackedFraction]:
    strokes = Strokes(pixels)
    shapes = [shape for shape in find_fraction_shapes(strokes) if not _is_column_form(pixels, shape)]
    # Each half is read from a page without the bar and the other half, which would intrude on its crop.
    numerator_page = _erase_boxes(
        pixels, [replace(shape.box, top=shape.numerator.bottom + HALO_WIDTH + 1) for shape in shapes]
    )
    denominator_page = _erase_boxes(
        pixels, [replace(shape.box, bottom=shape.denominator.top - HALO_WIDTH - 1) for shape in shapes]
    )
    numerators = map_concurrently(lambda shape: _read_number(numerator_page, shape.numerator), shapes)
    denominators = map_concurrently(lambda shape: _read_number(denominator_page, shape.denominator), shapes)
    candidates = []
    for shape, numerator, denominator in zip(shapes, numerators, denominators, strict=True):
        confidences = [numerator.confidence, denominator.confidence]
        if min(confidences) > 0 and max(confidences) >= MIN_DIGIT_CONFIDENCE:
            box = shape.box
            bar = PlacedCharacter("/", 1, box.center_x, box.left, box.right, Strip(pixels, box))
            line = Line((*numerator.characters, bar, *denominator.characters))
            candidates.append(StackedFraction(shape, line, _find_row(strokes, shape)))
    return _select_operands(pixels, candidates)


def _is_column_form(pixels: Pixels, shape: FractionShape) -> bool:
    """Return whether the bar is the rule under an operator and its operand, as in "× 20"."""
    box = shape.numerator
    if box.width < MIN_RULE_WIDTH * box.height:
        return False
    return bool(re.match(r"[-+×]\d", _read_number(pixels, box, _ROW_ALPHABET).text))


def _find_row(strokes: Strokes, shape: FractionShape) -> Box:
    terms = enclose_boxes(find_row_terms(strokes, shape))
    center_line = Box(terms.left, shape.bar_y, terms.right, shape.bar_y)
    return center_line.with_margin(shape.digit_height / 2, shape.digit_height)


def _select_operands(pixels: Pixels, candidates: list[StackedFraction]) -> list[StackedFraction]:
    painted = paint_placeholders(pixels, candidates)
    strips = [Strip(painted, row) for row in _list_rows(candidates)]
    rows = map_concurrently(lambda strip: read_strip(strip, _ROW_ALPHABET), strips)
    return [fraction for fraction in candidates if any(_is_operand(fraction, row) for row in rows)]


def _is_operand(fraction: StackedFraction, row: Line) -> bool:
    """Return whether the fraction's placeholder was read in `row` as a term of an expression."""
    return any(
        fraction.shape.box.contains_center(character.box)
        and (_OPERATOR_BEFORE.search(row.text[:index]) or _OPERATOR_AFTER.match(row.text[index + 1 :]))
        for index, character in enumerate(row.characters)
        if character.text == PLACEHOLDER
    )


def paint_placeholders(pixels: Pixels, fractions: list[StackedFraction]) -> Pixels:
    painted = _erase_boxes(pixels, [fraction.shape.box for fraction in fractions])
    for shape in (fraction.shape for fraction in fractions):
        thickness = max(round(shape.digit_height / 12), 1)
        scale = cv2.getFontScaleFromHeight(PLACEHOLDER_FONT, round(shape.digit_height), thickness)
        (width, height), _ = cv2.getTextSize(PLACEHOLDER, PLACEHOLDER_FONT, scale, thickness)
        origin = (round(shape.box.center_x - width / 2), round(shape.bar_y + height / 2))
        cv2.putText(painted, PLACEHOLDER, origin, PLACEHOLDER_FONT, scale, (0,), thickness, cv2.LINE_AA)
    return painted


def replace_fraction_boxes(boxes: list[Box], fractions: list[StackedFraction]) -> list[Box]:
    """Replace the detector's boxes on the fractions' rows with one box for each row."""
    rows = _list_rows(fractions)
    bands = [row.with_margin(0, row.height / 5) for row in rows]
    return rows + [box for box in boxes if not any(band.contains_center(box) for band in bands)]


def _list_rows(fractions: list[StackedFraction]) -> list[Box]:
    rows: list[Box] = []
    for fraction in sorted(fractions, key=lambda fraction: fraction.shape.box.left):
        if not any(row.contains_center(fraction.shape.box) for row in rows):
            rows.append(fraction.row)
    return rows


def restore_fractions(line: Line, fractions: list[StackedFraction]) -> Line:
    """Put each fraction in place of its placeholder in a line that was read from the painted page."""
    parts = []
    remaining = line
    for fraction in sorted(fractions, key=lambda fraction: fraction.shape.box.left):
        box = fraction.shape.box
        digit_indexes = [index for index, text in enumerate(remaining.text) if text.isalnum()]
        if digit_indexes and line.box.contains_center(box):
            offsets = {index: abs(remaining.characters[index].x - box.center_x) for index in digit_indexes}
            index = min(offsets, key=offsets.__getitem__)
            parts += [remaining.slice_text(0, index), fraction.line]
            remaining = remaining.slice_text(index + 1)
    return join_lines([*parts, remaining])


def _read_number(pixels: Pixels, box: Box, alphabet: str = DIGITS) -> Line:
    margin = NUMBER_MARGIN * box.height
    line = read_strip(Strip(pixels, box.with_margin(margin, margin)), alphabet)
    return Line(tuple(character for character in line.characters if character.text != " "))


def _erase_boxes(pixels: Pixels, boxes: list[Box]) -> Pixels:
    erased = pixels.copy()
    for box in boxes:
        area = box.with_margin(HALO_WIDTH, HALO_WIDTH)
        paper_level = float(np.percentile(crop_box(pixels, area), 80))
        corners = (round(area.left), round(area.top)), (round(area.right) - 1, round(area.bottom) - 1)
        cv2.rectangle(erased, *corners, (paper_level,), cv2.FILLED)
    return erased
