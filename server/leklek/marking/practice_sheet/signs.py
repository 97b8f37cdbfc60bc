"""Tell simple signs by their shape. The recognizer often skips them, or takes them for a 1."""

from collections.abc import Sequence

import cv2
import numpy as np

from leklek.marking.practice_sheet.boxes import Stroke, enclose_strokes

MIN_BAR_ELONGATION = 2.3
# In heights of the stroke: a narrower one is a 1 or a bracket.
MIN_CHEVRON_WIDTH = 0.45
SAMPLE_DEPTHS = (0.05, 0.25, 0.5, 0.75, 0.95)
# In widths of the stroke: how far each arm's end is from the apex.
MIN_ARM_REACH = 0.25
OR_EQUAL_SIGNS = {"<": "≤", ">": "≥"}
# In heights of the line. A dash above the first depth is the detached top of a 5.
MAX_SIGN_HEIGHT = 0.3
MIN_MINUS_DEPTH = 0.25
MIN_POINT_DEPTH = 0.6
MIN_BRACKET_HEIGHT = 0.8
MIN_MINUS_ELONGATION = 1.7
# In heights of the bracket: how far its middle bows out, and how thick its one line is.
MIN_BRACKET_BOW = 0.045
MAX_BRACKET_THICKNESS = 0.24


def find_relation(strokes: Sequence[Stroke]) -> str | None:
    match sorted(strokes, key=lambda stroke: stroke.box.center_y):
        case [stroke]:
            return _find_chevron(stroke)
        case [upper, lower] if _is_bar(lower) and upper.box.measure_x_overlap(lower.box) > 0:
            if chevron := _find_chevron(upper):
                return OR_EQUAL_SIGNS[chevron]
            return "=" if _is_bar(upper) else None
    return None


def find_minus_or_point(column: Sequence[Stroke], line: Sequence[Stroke]) -> str | None:
    box, line_box = enclose_strokes(column), enclose_strokes(line)
    if box.height > MAX_SIGN_HEIGHT * max(stroke.box.height for stroke in line):
        return None
    depth = (box.center_y - line_box.top) / line_box.height
    if box.width >= MIN_MINUS_ELONGATION * box.height:
        return "-" if depth >= MIN_MINUS_DEPTH else None
    return "." if depth >= MIN_POINT_DEPTH else None


def find_bracket(column: Sequence[Stroke], line: Sequence[Stroke]) -> str | None:
    stroke, *others = column
    height = stroke.box.height
    thickness = max(np.ptp(np.flatnonzero(row)) for row in stroke.mask if row.any())
    is_tall = height >= MIN_BRACKET_HEIGHT * max(other.box.height for other in line)
    if others or not is_tall or thickness > MAX_BRACKET_THICKNESS * height:
        return None
    top, _, middle, _, bottom = _sample_center_line(stroke)
    bow = middle - (top + bottom) / 2
    if abs(bow) < MIN_BRACKET_BOW * height:
        return None
    return ")" if bow > 0 else "("


def _sample_center_line(stroke: Stroke) -> list[float]:
    """Return the stroke's mean x at each of SAMPLE_DEPTHS."""
    row_centers = [np.flatnonzero(row).mean() for row in stroke.mask if row.any()]
    return list(np.interp(SAMPLE_DEPTHS, np.linspace(0, 1, len(row_centers)), row_centers))


def _is_bar(stroke: Stroke) -> bool:
    """The bar of a ≤ may slant with the arm above it."""
    thickness, length = sorted(cv2.minAreaRect(cv2.findNonZero(stroke.mask))[1])
    return length >= MIN_BAR_ELONGATION * thickness and stroke.box.width > stroke.box.height


def _find_chevron(stroke: Stroke) -> str | None:
    if stroke.box.width < MIN_CHEVRON_WIDTH * stroke.box.height or _is_bar(stroke):
        return None
    top, upper, middle, lower, bottom = _sample_center_line(stroke)
    min_reach = MIN_ARM_REACH * stroke.box.width
    if top > upper > middle < lower < bottom and min(top, bottom) - middle >= min_reach:
        return "<"
    if top < upper < middle > lower > bottom and middle - max(top, bottom) >= min_reach:
        return ">"
    return None
