"""Lays out a scene's state, and refuses a layout that a child could not read."""

from collections import Counter
from dataclasses import replace
from itertools import combinations

from lesson_renderer.drawing.actor import Actor
from lesson_renderer.drawing.geometry import LayoutError, Point
from lesson_renderer.drawing.shapes import Label
from lesson_renderer.scenes.base import CENTER_X, HEADLINE_Y, STAGE_BOUNDS, SceneState
from lesson_renderer.scenes.markup import MIN_TEXT_SIZE_PX, build_rows

# The share of a label's box that its glyphs cover; the boxes of adjacent labels may touch.
INK_SCALE = 0.85


def check_layout(actors: list[Actor]) -> None:
    for key, count in Counter(actor.key for actor in actors).items():
        if count > 1:
            raise LayoutError(f"{count} actors have the key {key!r}")
    for actor in actors:
        if not actor.rotation_degrees and not STAGE_BOUNDS.contains(actor.bounds):
            raise LayoutError(f"{actor.key!r} at {actor.bounds} overflows the stage")
        if isinstance(actor.shape, Label) and actor.shape.size * actor.scale < MIN_TEXT_SIZE_PX:
            raise LayoutError(f"{actor.key!r} is smaller than {MIN_TEXT_SIZE_PX} px")
    labels = [replace(actor, scale=INK_SCALE) for actor in actors if isinstance(actor.shape, Label)]
    bounds_by_key = {label.key: label.bounds for label in labels}
    for first, second in combinations(bounds_by_key, 2):
        if bounds_by_key[first].intersects(bounds_by_key[second]):
            raise LayoutError(f"{first!r} overlaps {second!r}")


def build_stage(state: SceneState) -> list[Actor]:
    actors = state.build_actors()
    if state.headline:
        actors += build_rows(
            "headline", [state.headline], Point(CENTER_X, HEADLINE_Y), max_size=58, max_height=108
        )
    check_layout(actors)
    return actors
