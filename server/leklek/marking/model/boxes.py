import math
from collections.abc import Sequence

from leklek.marking.types import BoundingBox


def enclose_bboxes(bboxes: Sequence[BoundingBox]) -> BoundingBox:
    left, right = min(bbox.x for bbox in bboxes), max(bbox.x + bbox.w for bbox in bboxes)
    top, bottom = min(bbox.y for bbox in bboxes), max(bbox.y + bbox.h for bbox in bboxes)
    return BoundingBox(left, top, right - left, bottom - top)


def measure_distance_to_center(bbox: BoundingBox, other: BoundingBox) -> float:
    """Return the distance from the nearest point of `bbox` to the centre of `other`."""
    center_x, center_y = other.x + other.w / 2, other.y + other.h / 2
    return math.hypot(
        max(bbox.x - center_x, 0, center_x - bbox.x - bbox.w),
        max(bbox.y - center_y, 0, center_y - bbox.y - bbox.h),
    )


def contains_center(bbox: BoundingBox, other: BoundingBox) -> bool:
    return measure_distance_to_center(bbox, other) == 0


def are_overlapping(first: BoundingBox, second: BoundingBox) -> bool:
    return contains_center(first, second) or contains_center(second, first)
