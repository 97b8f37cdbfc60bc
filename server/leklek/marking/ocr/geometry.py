"""Boxes in pixels, and their crops."""

import math
from collections.abc import Iterable
from dataclasses import dataclass, replace
from typing import Protocol, TypeVar

import cv2
import numpy as np
from cv2.typing import MatLike

# An 8-bit image: height × width, or height × width × RGB.
Pixels = MatLike


@dataclass(frozen=True)
class Box:
    """A strip of the page. `top` and `bottom` hold at its center; it falls by `slope` per pixel of x."""

    left: float
    top: float
    right: float
    bottom: float
    slope: float = 0

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    @property
    def middle_half(self) -> "Box":
        return self.with_margin(0, -self.height / 4)

    def get_y_at(self, x: float) -> float:
        """Return the y of the strip's center line at `x`."""
        return self.center_y + self.slope * (x - self.center_x)

    def with_span(self, left: float, right: float) -> "Box":
        """Return the part, or the continuation, of this strip between `left` and `right`."""
        center_y = self.get_y_at((left + right) / 2)
        return Box(left, center_y - self.height / 2, right, center_y + self.height / 2, self.slope)

    def with_margin(self, horizontal: float, vertical: float) -> "Box":
        return replace(
            self,
            left=self.left - horizontal,
            top=self.top - vertical,
            right=self.right + horizontal,
            bottom=self.bottom + vertical,
        )

    def measure_x_overlap(self, other: "Box") -> float:
        """Return the shared width; a negative value is the gap between the boxes."""
        return min(self.right, other.right) - max(self.left, other.left)

    def measure_y_overlap(self, other: "Box") -> float:
        """Return the shared height; a negative value is the gap between the boxes."""
        return min(self.bottom, other.bottom) - max(self.top, other.top)

    def measure_distance(self, other: "Box") -> float:
        return math.hypot(min(self.measure_x_overlap(other), 0), min(self.measure_y_overlap(other), 0))

    def contains_center(self, other: "Box") -> bool:
        return (
            self.left <= other.center_x <= self.right
            and abs(other.center_y - self.get_y_at(other.center_x)) <= self.height / 2
        )


class HasBox(Protocol):
    @property
    def box(self) -> Box: ...


Located = TypeVar("Located", bound=HasBox)


def sort_by_rows(elements: Iterable[Located]) -> list[Located]:
    """Sort from top to bottom, and from left to right where elements are level."""
    rows: list[list[Located]] = []
    for element in sorted(elements, key=lambda element: element.box.top):
        if rows and element.box.top < rows[-1][0].box.center_y:
            rows[-1].append(element)
        else:
            rows.append([element])
    return [element for row in rows for element in sorted(row, key=lambda element: element.box.left)]


def enclose_boxes(boxes: Iterable[Box]) -> Box:
    box_list = list(boxes)
    return Box(
        min(box.left for box in box_list),
        min(box.top for box in box_list),
        max(box.right for box in box_list),
        max(box.bottom for box in box_list),
    )


def crop_box(pixels: Pixels, box: Box) -> Pixels:
    """Return the box's pixels with its slope leveled. Beyond the image, the edge is repeated."""
    top_at_left = box.top - box.slope * box.width / 2
    crop_to_page = np.array([[1, 0, round(box.left)], [box.slope, 1, round(top_at_left)]], dtype=np.float64)
    return cv2.warpAffine(
        pixels,
        crop_to_page,
        (max(round(box.width), 1), max(round(box.height), 1)),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
