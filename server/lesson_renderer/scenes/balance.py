import math

from lesson_renderer.drawing.actor import Actor, Motion
from lesson_renderer.drawing.colors import FILL_COLORS, PURPLE, WHITE, darken_color
from lesson_renderer.drawing.geometry import Point
from lesson_renderer.drawing.shapes import Box, Label, Picture
from lesson_renderer.scenes.base import CENTER_X, SceneState, ScriptModel

PIVOT_Y = 440
ARM_LENGTH = 180
POST_HEIGHT = 40
TILT_DEGREES = 9
WEIGHT_PITCH = 54
WEIGHTS_PER_ROW = 5
LIFT_HEIGHT = 40
# The beam reacts just after the weights have gone.
BEAM_MOTION = Motion(delay_seconds=0.3, duration_seconds=0.9)


class Pan(ScriptModel):
    unknowns: int = 0
    ones: int = 0
    # How many weights, counted from the last, are held above the pan and weigh nothing.
    lifted: int = 0

    def compute_weight(self, x: int) -> int:
        weights = [x] * self.unknowns + [1] * self.ones
        return sum(weights[: len(weights) - self.lifted])


class Balance(SceneState):
    """An equation as a balance. It tilts whenever the pans' real weights differ."""

    x: int
    left: Pan
    right: Pan

    def build_actors(self) -> list[Actor]:
        difference = self.right.compute_weight(self.x) - self.left.compute_weight(self.x)
        tilt_degrees = math.copysign(TILT_DEGREES, difference) if difference else 0
        drop = ARM_LENGTH * math.sin(math.radians(tilt_degrees))
        beam = Box(2 * ARM_LENGTH + 16, 14, PURPLE, 7)
        pivot = Box(32, 32, FILL_COLORS["coral" if difference else "green"], 16, WHITE)
        return [
            Actor("stand", Picture(("balance_stand",), 90), CENTER_X, PIVOT_Y + 36),
            Actor("beam", beam, CENTER_X, PIVOT_Y, rotation_degrees=tilt_degrees, motion=BEAM_MOTION),
            Actor("pivot", pivot, CENTER_X, PIVOT_Y, z_index=1, motion=BEAM_MOTION),
            *_build_pan("left", self.left, Point(CENTER_X - ARM_LENGTH, PIVOT_Y - POST_HEIGHT - drop)),
            *_build_pan("right", self.right, Point(CENTER_X + ARM_LENGTH, PIVOT_Y - POST_HEIGHT + drop)),
        ]


def _create_weight(text: str, color_name: str) -> Label:
    fill, side = FILL_COLORS[color_name], WEIGHT_PITCH - 2
    radius = 10 if text == "x" else side / 2
    return Label(text, 36, background=Box(side, side, fill, radius, darken_color(fill)))


def _build_pan(key: str, pan: Pan, center: Point) -> list[Actor]:
    weights = {f"{key}:x:{index}": _create_weight("x", "blue") for index in range(pan.unknowns)}
    weights |= {f"{key}:one:{index}": _create_weight("1", "yellow") for index in range(pan.ones)}
    tray, post = Box(WEIGHTS_PER_ROW * WEIGHT_PITCH + 10, 12, PURPLE, 6), Box(12, POST_HEIGHT, PURPLE)
    actors = [
        Actor(f"{key}:tray", tray, center.x, center.y, motion=BEAM_MOTION),
        Actor(f"{key}:post", post, center.x, center.y + POST_HEIGHT / 2, motion=BEAM_MOTION),
    ]
    column_count = min(len(weights), WEIGHTS_PER_ROW)
    for index, (weight_key, weight) in enumerate(weights.items()):
        row, column = divmod(index, WEIGHTS_PER_ROW)
        x = center.x + (column - (column_count - 1) / 2) * WEIGHT_PITCH
        y = center.y - tray.height / 2 - (row + 0.5) * weight.height
        if index < len(weights) - pan.lifted:
            actors.append(Actor(weight_key, weight, x, y, z_index=2, motion=BEAM_MOTION))
        else:
            lifted_weight = _create_weight(weight.text, "coral")
            actors.append(Actor(weight_key, lifted_weight, x, y - LIFT_HEIGHT, z_index=2))
    return actors
