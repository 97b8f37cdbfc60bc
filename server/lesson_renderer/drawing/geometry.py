from collections.abc import Collection
from typing import NamedTuple

FRAME_SIZE_PX = 720


class LayoutError(ValueError):
    """A script's content cannot be drawn legibly."""


class Point(NamedTuple):
    x: float
    y: float


class Bounds(NamedTuple):
    left: int
    top: int
    right: int
    bottom: int

    def intersects(self, other: "Bounds") -> bool:
        return (
            self.left < other.right
            and other.left < self.right
            and self.top < other.bottom
            and other.top < self.bottom
        )

    def contains(self, other: "Bounds") -> bool:
        return merge_bounds([self, other]) == self


def merge_bounds(all_bounds: Collection[Bounds]) -> Bounds:
    lefts, tops, rights, bottoms = zip(*all_bounds, strict=True)
    return Bounds(min(lefts), min(tops), max(rights), max(bottoms))


def distribute_centers(sizes: list[float], center: float, gap: float) -> list[float]:
    """Return the centre of each of `sizes` when they are laid end to end around `center`."""
    start = center - (sum(sizes) + gap * (len(sizes) - 1)) / 2
    return [start + sum(sizes[:index]) + gap * index + size / 2 for index, size in enumerate(sizes)]


def list_grid_points(center: Point, column_count: int, row_count: int, pitch: float) -> list[Point]:
    """Return the cell centres of a grid around `center`, in reading order."""
    return [
        Point(x, y)
        for y in distribute_centers([pitch] * row_count, center.y, 0)
        for x in distribute_centers([pitch] * column_count, center.x, 0)
    ]
