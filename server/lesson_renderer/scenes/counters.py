import math
from collections.abc import Sequence
from dataclasses import replace
from itertools import zip_longest
from typing import Literal

from lesson_renderer.drawing.actor import Actor, Motion
from lesson_renderer.drawing.colors import CREAM, FILL_COLORS, PURPLE, SAND, WHITE, ColorName, darken_color
from lesson_renderer.drawing.geometry import Point, distribute_centers, list_grid_points
from lesson_renderer.drawing.shapes import Box, Label, Shape
from lesson_renderer.scenes.base import BODY_Y, CENTER_X, SceneState, ScriptModel

GROUP_PADDING = 8
GROUP_GAP = 14
LABEL_HEIGHT = 50
# All counters set off within this time, however many there are.
STAGGER_SECONDS = 1.4
HOP = Motion(duration_seconds=1.2, hop_height=44)
LABEL_MOTION = Motion(entrance_delay_seconds=STAGGER_SECONDS + HOP.duration_seconds / 2)


class Group(ScriptModel):
    ones: int = 0
    # Counters that are worth ten each.
    tens: int = 0
    container: Literal["ten_frame", "plate", "none"] = "plate"
    columns: int = 5
    # The least number of rows, so that a container keeps its size while it fills.
    rows: int = 2
    label: str = ""

    @property
    def row_count(self) -> int:
        return max(self.rows, math.ceil((self.tens + self.ones) / self.columns))


class Counters(SceneState):
    """Counters that hop between ten frames and plates."""

    # Rows of groups, from the bottom of the stage upwards.
    groups: list[list[Group]]
    # How many consecutive ones have each colour, counting through `groups` in order.
    colors: dict[ColorName, int]
    pitch: int = 56

    def build_actors(self) -> list[Actor]:
        color_names = (name for name, count in self.colors.items() for _ in range(count))
        coin = Label("10", 32, background=self._create_disc("yellow", 0.98))
        groups = [group for row in self.groups for group in row]
        containers: list[Actor] = []
        counters_by_group = []
        for index, (group, center) in enumerate(zip(groups, self._list_group_centers(), strict=True)):
            key = f"group:{index}"
            points = list_grid_points(center, group.columns, group.row_count, self.pitch)
            discs = [self._create_disc(next(color_names), 0.8) for _ in range(group.ones)]
            containers += self._build_container(key, group, center, points)
            counters_by_group.append(
                _build_counters(key, "tens", [coin] * group.tens, points)
                + _build_counters(key, "ones", discs, points[group.tens :])
            )
        return containers + _stagger_counters(counters_by_group)

    def _measure_side(self, cell_count: int) -> float:
        return cell_count * self.pitch + 2 * GROUP_PADDING

    def _list_group_centers(self) -> list[Point]:
        heights = [self._measure_side(max(group.row_count for group in row)) for row in self.groups]
        row_centers = distribute_centers(heights[::-1], BODY_Y - LABEL_HEIGHT / 2, GROUP_GAP)[::-1]
        return [
            Point(x, y)
            for row, y in zip(self.groups, row_centers, strict=True)
            for x in distribute_centers(
                [self._measure_side(group.columns) for group in row], CENTER_X, GROUP_GAP
            )
        ]

    def _build_container(self, key: str, group: Group, center: Point, points: list[Point]) -> list[Actor]:
        width, height = self._measure_side(group.columns), self._measure_side(group.row_count)
        actors = []
        if group.container != "none":
            actors.append(Actor(key, Box(width, height, CREAM, 22, SAND), center.x, center.y))
        if group.container == "ten_frame":
            slot = Box(0.7 * self.pitch, 0.7 * self.pitch, WHITE, self.pitch, SAND, outline_width=2)
            actors += [Actor(f"{key}:slot:{index}", slot, x, y) for index, (x, y) in enumerate(points)]
        if group.label:
            label, y = Label(group.label, 40, PURPLE), center.y + (height + LABEL_HEIGHT) / 2 + 4
            actors.append(Actor(f"{key}:{group.label}", label, center.x, y, motion=LABEL_MOTION))
        return actors

    def _create_disc(self, color_name: str, relative_size: float) -> Box:
        diameter, fill = relative_size * self.pitch, FILL_COLORS[color_name]
        return Box(diameter, diameter, fill, diameter, darken_color(fill))


def _build_counters(key: str, pool: str, shapes: Sequence[Shape], points: list[Point]) -> list[Actor]:
    return [
        Actor(f"{key}:{pool}:{index}", shape, x, y, z_index=2, pool=pool, split_group=key)
        for index, (shape, (x, y)) in enumerate(zip(shapes, points, strict=False))
    ]


def _stagger_counters(counters_by_group: list[list[Actor]]) -> list[Actor]:
    """Delay the counters in round-robin order, so that they are dealt one to each group in turn."""
    counters = [counter for turn in zip_longest(*counters_by_group) for counter in turn if counter]
    return [
        replace(counter, motion=replace(HOP, delay_seconds=STAGGER_SECONDS * index / len(counters)))
        for index, counter in enumerate(counters)
    ]
