from dataclasses import replace

from lesson_renderer.drawing.actor import Actor, Motion
from lesson_renderer.drawing.colors import FILL_COLORS, INK
from lesson_renderer.drawing.geometry import Point, distribute_centers
from lesson_renderer.drawing.shapes import Box, Label
from lesson_renderer.mascot import create_mascot
from lesson_renderer.scenes.base import CENTER_X, SceneState
from lesson_renderer.scenes.markup import build_rows

COUNT_Y, CARD_Y, MARKER_Y, LINE_Y, LABEL_Y = 250, 272, 370, 430, 482
LINE_LENGTH = 640
HOP_SECONDS = 0.65
HOP_HEIGHT = 40


class NumberLine(SceneState):
    """A number line or timeline that the mascot hops along, one tick at a time."""

    ticks: list[str]
    # The mascot's journey so far, in one direction. It hops the last leg; the trail covers every leg.
    stops: list[str]
    # A row of text markup that travels above the mascot. Without one, the hops are counted there.
    card: str = ""

    def build_actors(self) -> list[Actor]:
        xs = distribute_centers([LINE_LENGTH / len(self.ticks)] * len(self.ticks), CENTER_X, 0)
        indexes = [self.ticks.index(stop) for stop in self.stops]
        hop_count = abs(indexes[-1] - indexes[-2]) if len(indexes) > 1 else 1
        hops = Motion(duration_seconds=HOP_SECONDS * hop_count, hop_height=HOP_HEIGHT, hop_count=hop_count)
        marker_x = xs[indexes[-1]]
        actors = [
            Actor("line", Box(LINE_LENGTH, 6, INK, 3), CENTER_X, LINE_Y, motion=Motion(is_fading=True)),
            Actor("marker", create_mascot("smile", 104), marker_x, MARKER_Y, z_index=4, motion=hops),
            *self._build_ticks(xs, hops.duration_seconds),
            *self._build_trail(xs, indexes[0], indexes[-1], hop_count),
        ]
        if self.card:
            tokens = build_rows("card", [self.card], Point(marker_x, CARD_Y), max_size=52, max_height=90)
            card_motion = replace(hops, entrance_delay_seconds=HOP_SECONDS)
            actors += [replace(token, motion=card_motion) for token in tokens]
        return actors

    def _build_ticks(self, xs: list[float], arrival_seconds: float) -> list[Actor]:
        actors = []
        for index, (text, x) in enumerate(zip(self.ticks, xs, strict=True)):
            label, motion = Label(text, 34), Motion(delay_seconds=0.04 * index)
            actors.append(Actor(f"tick:{text}", Box(6, 26, INK, 3), x, LINE_Y, z_index=2, motion=motion))
            actors.append(Actor(f"tick:label:{text}", label, x, LABEL_Y, z_index=2, motion=motion))
            if text == self.stops[-1]:
                highlight = Box(max(label.width + 14, 50), 52, FILL_COLORS["yellow"], 16)
                motion = Motion(delay_seconds=arrival_seconds)
                actors.append(Actor(f"highlight:{text}", highlight, x, LABEL_Y, motion=motion))
        return actors

    def _build_trail(self, xs: list[float], start_index: int, end_index: int, hop_count: int) -> list[Actor]:
        """The last `hop_count` segments enter as the mascot passes them."""
        step = 1 if end_index > start_index else -1
        fill = FILL_COLORS["green" if step > 0 else "coral"]
        segment = Box(xs[1] - xs[0], 16, fill, 4)
        earlier_hop_count = abs(end_index - start_index) - hop_count
        actors = []
        for number, index in enumerate(range(start_index, end_index, step), start=1):
            key, x = f"hop:{index}:{step}", (xs[index] + xs[index + step]) / 2
            motion = Motion(entrance_delay_seconds=HOP_SECONDS * (number - earlier_hop_count - 0.5))
            actors.append(Actor(key, segment, x, LINE_Y, z_index=1, motion=motion))
            if not self.card:
                count = Label(str(number), 34, background=Box(50, 50, fill, 25))
                actors.append(Actor(f"{key}:count", count, x, COUNT_Y, motion=motion))
        return actors
