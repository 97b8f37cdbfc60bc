"""Turn the detector's regions into the strips that are recognized."""

import math

from leklek.marking.ocr.detector import TextRegion
from leklek.marking.ocr.geometry import Box

# Width over height. A shorter region is a fragment: its angle is noise, and it reads poorly alone.
MIN_LINE_ELONGATION = 2.5
# In heights of the smaller region: how far apart, and how level, two parts of one row are.
MAX_JOIN_GAP = 1
MIN_JOIN_OVERLAP = 0.7
MAX_HEIGHT_RATIO = 1.8


def join_rows(boxes: list[Box]) -> list[Box]:
    """Join the fragments into which the detector splits a widely spaced line."""
    rows: list[Box] = []
    for box in sorted(boxes, key=lambda box: box.left):
        index = next((index for index, row in enumerate(rows) if _continues_row(row, box)), None)
        if index is None:
            rows.append(box)
        else:
            rows[index] = _merge_boxes(rows[index], box)
    return rows


def convert_region(region: TextRegion) -> Box:
    is_line = region.width >= MIN_LINE_ELONGATION * region.height
    slope = math.tan(math.radians(region.angle_degrees)) if is_line else 0
    center = Box(region.center_x, region.center_y, region.center_x, region.center_y, slope)
    return center.with_margin(region.width / 2, region.height / 2)


def _continues_row(row: Box, box: Box) -> bool:
    height = min(row.height, box.height)
    gap = box.left - row.right
    if gap > MAX_JOIN_GAP * height or max(row.height, box.height) > MAX_HEIGHT_RATIO * height:
        return False
    has_fragment = any(part.width < MIN_LINE_ELONGATION * part.height for part in (row, box))
    overlap = row.with_span(box.left, box.left).measure_y_overlap(box.with_span(box.left, box.left))
    return (has_fragment or gap < 0) and overlap >= MIN_JOIN_OVERLAP * height


def _merge_boxes(first: Box, second: Box) -> Box:
    """Return the strip, with the slope of the wider box, that covers both boxes."""
    slope = max(first, second, key=lambda box: box.width).slope
    left, right = first.left, max(first.right, second.right)
    shifts = {box: slope * ((left + right) / 2 - box.center_x) for box in (first, second)}
    top = min(box.top + shift for box, shift in shifts.items())
    bottom = max(box.bottom + shift for box, shift in shifts.items())
    return Box(left, top, right, bottom, slope)
