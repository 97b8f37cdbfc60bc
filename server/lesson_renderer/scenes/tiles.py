from lesson_renderer.drawing.actor import Actor
from lesson_renderer.drawing.geometry import Point
from lesson_renderer.scenes.base import BODY_Y, CENTER_X, STAGE_CENTER_Y, SceneState
from lesson_renderer.scenes.markup import build_rows

MAX_TEXT_SIZE_PX = 96


class Tiles(SceneState):
    """Words, numbers and pictures that slide, join and turn into each other."""

    rows: list[str]

    def build_actors(self) -> list[Actor]:
        center_y, max_height = (BODY_Y, 290) if self.headline else (STAGE_CENTER_Y, 400)
        return build_rows("tiles", self.rows, Point(CENTER_X, center_y), MAX_TEXT_SIZE_PX, max_height)
