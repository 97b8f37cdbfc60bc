from dataclasses import replace
from fractions import Fraction

from pydantic import Field

from lesson_renderer.drawing.actor import Actor, Motion
from lesson_renderer.drawing.colors import CREAM, FILL_COLORS, INK, ColorName
from lesson_renderer.drawing.geometry import distribute_centers
from lesson_renderer.drawing.shapes import Box, Label
from lesson_renderer.scenes.base import SceneState, ScriptModel

BAR_LEFT, BAR_WIDTH, BAR_HEIGHT = 156, 504, 88
FIRST_BAR_Y, BAR_PITCH = 300, 132
LINE_WIDTH = 4
LABEL_X = 88
# Every part of a bar shares this motion, so that the bar moves as one piece.
SLIDE = Motion(duration_seconds=1.2)


class Bar(ScriptModel):
    parts: int
    # The number of parts in each colour, from the left. A colour that changes bar slides across.
    shaded: dict[ColorName, int] = Field(default_factory=dict)
    label: str = ""


class Bars(SceneState):
    """Fraction bars of one length, which are cut into more parts and pour into each other."""

    bars: list[Bar]

    def build_actors(self) -> list[Actor]:
        actors = []
        for index, bar in enumerate(self.bars):
            y = FIRST_BAR_Y + index * BAR_PITCH
            actors += _build_outline(f"bar:{index}", bar, y) + _build_shading(bar, y)
            if bar.label:
                label, motion = Label(bar.label, 44), replace(SLIDE, entrance_delay_seconds=1.2)
                actors.append(Actor(f"bar:{index}:label:{bar.label}", label, LABEL_X, y, motion=motion))
        return actors


def _build_outline(key: str, bar: Bar, y: float) -> list[Actor]:
    whole = Box(BAR_WIDTH + 2 * LINE_WIDTH, BAR_HEIGHT + 2 * LINE_WIDTH, CREAM, 10, INK, LINE_WIDTH)
    divider = Box(LINE_WIDTH, BAR_HEIGHT + LINE_WIDTH, INK)
    actors = [Actor(key, whole, BAR_LEFT + BAR_WIDTH / 2, y, motion=replace(SLIDE, is_fading=True))]
    # A divider is keyed by its reduced position, so the cut at 1/2 stays when halves become sixths.
    for index in range(1, bar.parts):
        cut = Fraction(index, bar.parts)
        x, motion = BAR_LEFT + BAR_WIDTH * float(cut), replace(SLIDE, entrance_delay_seconds=float(cut))
        actors.append(Actor(f"{key}:{cut}", divider, x, y, z_index=3, motion=motion))
    return actors


def _build_shading(bar: Bar, y: float) -> list[Actor]:
    widths = [BAR_WIDTH * count / bar.parts for count in bar.shaded.values()]
    centers = distribute_centers(widths, BAR_LEFT + sum(widths) / 2, 0)
    motion = replace(SLIDE, is_fading=True)
    return [
        Actor(f"shading:{name}", Box(width, BAR_HEIGHT, FILL_COLORS[name], 6), x, y, z_index=2, motion=motion)
        for name, width, x in zip(bar.shaded, widths, centers, strict=True)
    ]
