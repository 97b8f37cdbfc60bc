"""Tell an exponent from the symbol before it."""

from collections.abc import Sequence
from statistics import median

import numpy as np
from numpy.typing import NDArray

from leklek.marking.practice_sheet.boxes import Stroke, enclose_strokes, find_strokes

# In heights of the symbol before the exponent.
MIN_EXPONENT_RISE = 0.2
MIN_EXPONENT_HEIGHT = 0.35
# In heights of a joined letter and exponent: the letter stays below the first depth and the exponent
# above the second.
MIN_LETTER_DEPTH = 0.28
MAX_EXPONENT_DEPTH = 0.68
# In the same unit: half of a + or of a slanted 1 is thinner than a symbol.
MIN_SYMBOL_WIDTH = 0.25
MIN_SYMBOL_HEIGHT = 0.35
MIN_MEDIAN_SPAN = 0.2


def is_raised(column: Sequence[Stroke], base: Sequence[Stroke]) -> bool:
    box, base_box = enclose_strokes(column), enclose_strokes(base)
    rise = min(base_box.bottom - box.bottom, base_box.top - box.top)
    return rise >= MIN_EXPONENT_RISE * base_box.height and box.height >= MIN_EXPONENT_HEIGHT * base_box.height


def detach_exponent(stroke: Stroke) -> list[Stroke]:
    """Cut a letter from an exponent that touches it. Any other stroke is returned whole."""
    box = stroke.box
    depths = [(np.flatnonzero(column) - box.top) / box.height for column in stroke.mask.T if column.any()]
    cut = next(index for index, column in enumerate(depths) if column[0] < MIN_LETTER_DEPTH)
    letter, exponent = depths[:cut], depths[cut:]
    is_high = median([column[-1] for column in exponent]) <= MAX_EXPONENT_DEPTH
    if not (is_high and _is_symbol(letter, box.height) and _is_symbol(exponent, box.height)):
        return [stroke]
    mask = stroke.mask.copy()
    mask[: round(box.top + MAX_EXPONENT_DEPTH * box.height), round(box.left) + cut] = 0
    return find_strokes(mask)


def _is_symbol(depths: Sequence[NDArray[np.float64]], stroke_height: float) -> bool:
    """`depths` has the depths of the ink in each pixel column of a part of the stroke."""
    spans = [float(np.ptp(column)) for column in depths]
    is_wide = len(spans) >= MIN_SYMBOL_WIDTH * stroke_height
    return is_wide and max(spans) >= MIN_SYMBOL_HEIGHT and median(spans) >= MIN_MEDIAN_SPAN
