"""Split handwritten maths into runs of one line each, which is all that the recognizer can read."""

from collections.abc import Sequence
from itertools import permutations

import cv2
import numpy as np

from leklek.marking.practice_sheet.boxes import Stroke, enclose_strokes, find_strokes
from leklek.marking.practice_sheet.exponents import detach_exponent, is_raised
from leklek.marking.practice_sheet.signs import find_bracket, find_minus_or_point

# Strokes to recognize, or notation that their positions stand for, such as "/" and "^".
Segment = list[Stroke] | str

# In heights of a column of strokes: a numerator or denominator is at least the first, and a stroke
# as tall as the second makes the column one symbol, such as %.
MIN_TERM_HEIGHT = 0.2
MAX_TERM_HEIGHT = 0.72
# In widths of the column.
MIN_BAR_WIDTH = 0.7
MIN_BAR_ELONGATION = 2.5
# Pixels by which a hand-drawn bar strays from the horizontal.
BAR_TOLERANCE = 3
# In heights of the symbol: how far the tail of a y or q hangs below the foot of a 4 or 9.
MIN_DESCENT = 0.25
# Precedes a symbol with such a tail.
DESCENDER_MARK = "↓"


def split_formula(strokes: Sequence[Stroke], is_algebra: bool) -> list[Segment]:
    if is_algebra:
        strokes = [part for stroke in strokes for part in detach_exponent(stroke)]
    segments: list[Segment] = []
    # The latest symbol that is no exponent.
    base: list[Stroke] = []
    for column in _group_columns(strokes):
        is_exponent = is_algebra and bool(base) and is_raised(column, base)
        if notation := _split_notation(column, strokes, is_algebra):
            segments += notation
            base = column if notation == [")"] else []
        elif is_exponent:
            segments += ["^", column, " "]
        else:
            if is_algebra and base and _is_descending(column, base):
                segments.append(DESCENDER_MARK)
            _extend_run(segments, column)
            base = column
    return segments


def _extend_run(segments: list[Segment], column: list[Stroke]) -> None:
    if segments and isinstance(segments[-1], list):
        segments[-1] = segments[-1] + column
    else:
        segments.append(column)


def _split_notation(column: list[Stroke], line: Sequence[Stroke], is_algebra: bool) -> list[Segment] | None:
    if sign := find_minus_or_point(column, line) or (is_algebra and find_bracket(column, line)):
        return [sign]
    return _split_fraction(column, is_algebra) or (_split_root(column) if is_algebra else None)


def _is_descending(column: list[Stroke], base: list[Stroke]) -> bool:
    box, base_box = enclose_strokes(column), enclose_strokes(base)
    return (
        box.bottom - base_box.bottom >= MIN_DESCENT * box.height and box.top >= base_box.top - BAR_TOLERANCE
    )


def _group_columns(strokes: Sequence[Stroke]) -> list[list[Stroke]]:
    """Group the strokes that are above one another, from left to right. Each group's widest is first."""
    columns: list[list[Stroke]] = []
    for stroke in sorted(strokes, key=lambda stroke: -stroke.box.width):
        for column in columns:
            if enclose_strokes(column).measure_x_overlap(stroke.box) >= stroke.box.width / 2:
                column.append(stroke)
                break
        else:
            columns.append([stroke])
    return sorted(columns, key=lambda column: enclose_strokes(column).center_x)


def _split_root(column: list[Stroke]) -> list[Segment] | None:
    """Split a root sign from the digits under its bar."""
    sign, *radicand = column
    if not radicand:
        return None
    box = enclose_strokes(radicand)
    above, level = np.vsplit(
        sign.mask[:, round(box.left) + BAR_TOLERANCE : round(box.right)], [round(box.top) + BAR_TOLERANCE]
    )
    is_root = (
        above.any()
        and not level.any()
        and sign.box.bottom > box.center_y
        and box.height > sign.box.height / 2
    )
    return ["√", radicand, " "] if is_root else None


def _split_fraction(column: list[Stroke], is_algebra: bool) -> list[Segment] | None:
    if not _is_stacked(column):
        return None
    box = enclose_strokes(column)
    ink = np.max([stroke.mask for stroke in column], axis=0)
    row_widths = cv2.dilate(ink, np.ones((BAR_TOLERANCE, 1), np.uint8)).sum(axis=1)
    first_row, last_row = round(box.top + box.height / 4), round(box.bottom - box.height / 4)
    middle_widths = row_widths[first_row:last_row]
    bar_y = first_row + int(np.median(np.flatnonzero(middle_widths == middle_widths.max())))
    separate_bars = [
        stroke
        for stroke in column
        if stroke.box.width >= max(MIN_BAR_WIDTH * box.width, MIN_BAR_ELONGATION * stroke.box.height)
        and first_row <= stroke.box.center_y <= last_row
    ]
    if separate_bars:
        bar_y = round(separate_bars[0].box.center_y)
        ink -= separate_bars[0].mask
    elif middle_widths.max() >= MIN_BAR_WIDTH * box.width:
        ink[max(bar_y - BAR_TOLERANCE, 0) : bar_y + BAR_TOLERANCE] = 0
    else:
        return None
    terms = find_strokes(ink)
    numerator = split_formula([stroke for stroke in terms if stroke.box.center_y < bar_y], is_algebra)
    denominator = split_formula([stroke for stroke in terms if stroke.box.center_y >= bar_y], is_algebra)
    return [" (", *numerator, ")/(", *denominator, ")"]


def _is_stacked(column: list[Stroke]) -> bool:
    height = enclose_strokes(column).height
    terms = [stroke.box for stroke in column if stroke.box.height >= MIN_TERM_HEIGHT * height]
    return all(term.height <= MAX_TERM_HEIGHT * height for term in terms) and any(
        upper.bottom <= lower.top for upper, lower in permutations(terms, 2)
    )
