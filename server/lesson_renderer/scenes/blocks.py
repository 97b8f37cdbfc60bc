from dataclasses import dataclass

from lesson_renderer.drawing.actor import Actor, Motion
from lesson_renderer.drawing.colors import CREAM, FILL_COLORS, MUTED_INK, darken_color
from lesson_renderer.drawing.geometry import Point, distribute_centers, list_grid_points
from lesson_renderer.drawing.shapes import Box, Label
from lesson_renderer.scenes.base import STAGE_CENTER_Y, SceneState, ScriptModel
from lesson_renderer.scenes.column import ColumnForm

CUBE_SIZE = 18
# Cubes in a rod overlap by their outline.
ROD_CUBE_PITCH = 16
LOOSE_PITCH = 30
LOOSE_CUBE_SCALE = 1.3
LOOSE_ROW_COUNT = 5
ROW_HEIGHT = 176
TENS_X, TENS_WIDTH = 168, 264
ONES_X, ONES_WIDTH = 398, 176
COLUMN_FORM_X = 594
HEADING_Y, BLOCKS_Y = 130, 334
REMOVED_OPACITY = 0.2


class BlockRow(ScriptModel):
    tens: int
    ones: int
    # A rod in the ones column: ten ones that have just joined, or a ten about to break up.
    has_rod_in_ones: bool = False
    removed_tens: int = 0
    removed_ones: int = 0


@dataclass(frozen=True)
class Cube:
    center: Point
    is_in_rod: bool
    is_removed: bool


class Blocks(ColumnForm, SceneState):
    """Base-ten blocks beside the column form. A rod is ten cubes, so that it can join and break up."""

    tens_heading: str
    ones_heading: str
    rows: list[BlockRow]
    # Enlarges the blocks where there are few.
    zoom: float = 1

    def build_actors(self) -> list[Actor]:
        return [
            *_build_mat("tens", self.tens_heading, TENS_X, TENS_WIDTH),
            *_build_mat("ones", self.ones_heading, ONES_X, ONES_WIDTH),
            *self.build_column_actors(Point(COLUMN_FORM_X, STAGE_CENTER_Y), size=66),
            *(self._build_cube(index, cube) for index, cube in enumerate(self._list_cubes())),
        ]

    def _list_cubes(self) -> list[Cube]:
        """Rods come first, so the first ten loose cubes are the ones that become the next rod."""
        tens: list[Cube] = []
        rods_in_ones: list[Cube] = []
        ones: list[Cube] = []
        pitch = round(LOOSE_PITCH * self.zoom)
        row_centers = distribute_centers([ROW_HEIGHT] * len(self.rows), BLOCKS_Y, 0)
        for row, y in zip(self.rows, row_centers, strict=True):
            rod_centers = list_grid_points(Point(TENS_X, y), TENS_WIDTH // pitch, 1, pitch)
            cube_centers = list_grid_points(Point(ONES_X, y), ONES_WIDTH // pitch, LOOSE_ROW_COUNT, pitch)
            for index in range(row.tens):
                tens += self._create_rod(rod_centers[index], is_removed=index >= row.tens - row.removed_tens)
            if row.has_rod_in_ones:
                rods_in_ones += self._create_rod(Point(cube_centers[-1].x, y), is_removed=False)
            for index in range(row.ones):
                is_removed = index >= row.ones - row.removed_ones
                ones.append(Cube(cube_centers[index], is_in_rod=False, is_removed=is_removed))
        return tens + rods_in_ones + ones

    def _create_rod(self, center: Point, is_removed: bool) -> list[Cube]:
        points = list_grid_points(center, 1, 10, round(ROD_CUBE_PITCH * self.zoom))
        return [Cube(point, is_in_rod=True, is_removed=is_removed) for point in points]

    def _build_cube(self, index: int, cube: Cube) -> Actor:
        fill = FILL_COLORS["blue" if cube.is_in_rod else "yellow"]
        # A rod moves as one piece; loose cubes set off one after another.
        delay_seconds = 0 if cube.is_in_rod else 0.06 * (index % 10)
        return Actor(
            f"cube:{index}",
            Box(CUBE_SIZE, CUBE_SIZE, fill, 3, darken_color(fill), outline_width=2),
            cube.center.x,
            cube.center.y,
            z_index=2,
            scale=self.zoom * (1 if cube.is_in_rod else LOOSE_CUBE_SCALE),
            opacity=REMOVED_OPACITY if cube.is_removed else 1,
            motion=Motion(delay_seconds, duration_seconds=1.3, hop_height=26),
        )


def _build_mat(key: str, heading: str, x: float, width: float) -> list[Actor]:
    return [
        Actor(f"mat:{key}", Box(width, 416, CREAM, 22), x, STAGE_CENTER_Y, motion=Motion(is_fading=True)),
        Actor(f"heading:{key}", Label(heading, 34, MUTED_INK), x, HEADING_Y, z_index=1),
    ]
