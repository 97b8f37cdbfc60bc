from statistics import fmean

from pydantic import Field

from lesson_renderer.drawing.actor import Actor, Motion
from lesson_renderer.drawing.colors import FILL_COLORS, LAVENDER, WHITE, ColorName
from lesson_renderer.drawing.geometry import distribute_centers
from lesson_renderer.drawing.shapes import Box, Label
from lesson_renderer.scenes.base import BODY_Y, CENTER_X, SceneState, ScriptModel

CELL_GAP = 4
SPLIT_GAP = 40
# A change of colour sweeps across the grid in this time.
SWEEP_SECONDS = 0.9


class Region(ScriptModel):
    """A rectangle of cells that starts in the top row. Later regions cover earlier ones."""

    color: ColorName
    columns: int
    rows: int
    first_column: int = 0
    label: str = ""

    def contains_cell(self, column: int, row: int) -> bool:
        return 0 <= column - self.first_column < self.columns and row < self.rows


class Grid(SceneState):
    """An area model: cells that are shaded in a sweep and pulled apart."""

    columns: int
    rows: int
    # The size in pixels stays fixed, so more rows or columns cut the same area into smaller cells.
    width: int = 300
    height: int = 300
    regions: list[Region] = Field(default_factory=list)
    # The number of columns to the left of a gap.
    split_after: int | None = None

    def build_actors(self) -> list[Actor]:
        xs = distribute_centers([self.width / self.columns] * self.columns, CENTER_X, 0)
        ys = distribute_centers([self.height / self.rows] * self.rows, BODY_Y + 6, 0)
        if self.split_after is not None:
            xs = [x + SPLIT_GAP * (-0.5 if index < self.split_after else 0.5) for index, x in enumerate(xs)]
        cells = [
            self._build_cell(column, row, x, y) for column, x in enumerate(xs) for row, y in enumerate(ys)
        ]
        return cells + self._build_region_labels(xs, ys)

    def _build_cell(self, column: int, row: int, x: float, y: float) -> Actor:
        fills = [FILL_COLORS[region.color] for region in self.regions if region.contains_cell(column, row)]
        width, height = self.width / self.columns - CELL_GAP, self.height / self.rows - CELL_GAP
        cell = Box(width, height, fills[-1] if fills else LAVENDER, radius=width / 8)
        delay_seconds = SWEEP_SECONDS * column / self.columns if self.split_after is None else 0
        return Actor(f"cell:{column}:{row}", cell, x, y, motion=Motion(delay_seconds))

    def _build_region_labels(self, xs: list[float], ys: list[float]) -> list[Actor]:
        return [
            Actor(
                f"region:{region.color}:{region.label}",
                Label(region.label, 40, background=Box(Label(region.label, 40).width + 24, 58, WHITE, 16)),
                fmean(xs[region.first_column :][: region.columns]),
                fmean(ys[: region.rows]),
                z_index=2,
                motion=Motion(entrance_delay_seconds=0.4),
            )
            for region in self.regions
            if region.label
        ]
