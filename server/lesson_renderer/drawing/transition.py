"""Animates the difference between two keyframes: actors move, enter or leave according to their keys."""

import math
from dataclasses import replace

from lesson_renderer.drawing.actor import Actor
from lesson_renderer.drawing.colors import mix_colors
from lesson_renderer.drawing.geometry import Point
from lesson_renderer.drawing.shapes import Box, Shape

# Entrances wait for exits, so that old and new text are never legible on top of each other.
EXIT_SECONDS = 0.3
ENTRANCE_SECONDS = 0.4
# The standard constant of the ease-out-back curve: a 10% overshoot.
OVERSHOOT = 1.70158


def _interpolate_value(start: float, end: float, progress: float) -> float:
    return start + (end - start) * progress


def _ease_in_out(progress: float) -> float:
    return 4 * progress**3 if progress < 0.5 else 1 - 4 * (1 - progress) ** 3


def _ease_out_back(progress: float) -> float:
    return 1 + (OVERSHOOT + 1) * (progress - 1) ** 3 + OVERSHOOT * (progress - 1) ** 2


def _interpolate_shape(start: Shape, end: Shape, progress: float) -> Shape:
    if isinstance(start, Box) and isinstance(end, Box) and start != end:
        return replace(
            start if progress < 0.5 else end,
            width=round(_interpolate_value(start.width, end.width, progress)),
            height=round(_interpolate_value(start.height, end.height, progress)),
            fill=mix_colors(start.fill, end.fill, round(progress, 1)),
        )
    return start if progress < 0.5 else end


def _sample_move(start: Actor, end: Actor, seconds: float) -> Actor:
    motion = end.motion
    progress = (seconds - motion.delay_seconds) / motion.duration_seconds
    if not 0 < progress < 1:
        return start if progress <= 0 else end
    hop_index, hop_progress = divmod(progress * motion.hop_count, 1)
    eased_hop = _ease_in_out(hop_progress)
    eased = (hop_index + eased_hop) / motion.hop_count
    shape = _interpolate_shape(start.shape, end.shape, eased)
    # Labels and pictures swap halfway, so their scale carries any change of size.
    height = _interpolate_value(start.shape.height * start.scale, end.shape.height * end.scale, eased)
    return replace(
        end,
        shape=shape,
        x=_interpolate_value(start.x, end.x, eased),
        y=_interpolate_value(start.y, end.y, eased) - motion.hop_height * math.sin(math.pi * eased_hop),
        scale=height / shape.height,
        rotation_degrees=_interpolate_value(start.rotation_degrees, end.rotation_degrees, eased),
        opacity=_interpolate_value(start.opacity, end.opacity, eased),
    )


def _sample_presence(actor: Actor, origin: Point, presence: float) -> Actor:
    """Return `actor` between absent at `origin` (`presence` 0) and fully in position (1)."""
    if presence >= 1:
        return actor
    opacity = actor.opacity * min(2 * presence, 1)
    if actor.motion.is_fading:
        return replace(actor, opacity=opacity)
    return replace(
        actor,
        x=_interpolate_value(origin.x, actor.x, _ease_in_out(presence)),
        y=_interpolate_value(origin.y, actor.y, _ease_in_out(presence)),
        scale=actor.scale * _ease_out_back(presence),
        opacity=opacity,
    )


def _select_origin(actor: Actor, counterparts: list[Actor]) -> Point:
    origin = counterparts[0] if len(counterparts) == 1 else actor
    return Point(origin.x, origin.y)


def _match_start_actors(start_actors: list[Actor], end_actors: list[Actor]) -> dict[str, Actor]:
    """Index `start_actors` by key, giving each leaving member of a pool the key of an entering one."""
    starts = {actor.key: actor for actor in start_actors}
    end_keys = {actor.key for actor in end_actors}
    for actor in end_actors:
        if actor.pool and actor.key not in starts:
            spare_keys = [key for key in starts if key not in end_keys and starts[key].pool == actor.pool]
            if spare_keys:
                starts[actor.key] = starts.pop(spare_keys[-1])
    return starts


class Transition:
    def __init__(self, start_actors: list[Actor], end_actors: list[Actor]) -> None:
        self._end_actors = end_actors
        self._starts = _match_start_actors(start_actors, end_actors)
        end_keys = {actor.key for actor in end_actors}
        self._leaving = [actor for key, actor in self._starts.items() if key not in end_keys]
        self._entering = [actor for actor in end_actors if actor.key not in self._starts]
        self._moves = {
            actor.key: actor.motion
            for actor in end_actors
            if actor.key in self._starts and replace(self._starts[actor.key], motion=actor.motion) != actor
        }
        self._exit_seconds = EXIT_SECONDS if self._leaving else 0

    @property
    def duration_seconds(self) -> float:
        entrances = [self._get_entrance_start(actor) + ENTRANCE_SECONDS for actor in self._entering]
        moves = [motion.delay_seconds + motion.duration_seconds for motion in self._moves.values()]
        return max([self._exit_seconds, *entrances, *moves])

    def sample_actors(self, seconds: float) -> list[Actor]:
        actors = [self._sample_exit(actor, seconds) for actor in self._leaving if seconds < EXIT_SECONDS]
        for actor in self._end_actors:
            if actor.key in self._moves:
                actors.append(_sample_move(self._starts[actor.key], actor, seconds))
            elif actor.key in self._starts:
                actors.append(actor)
            elif seconds > self._get_entrance_start(actor):
                actors.append(self._sample_entrance(actor, seconds))
        return actors

    def _get_entrance_start(self, actor: Actor) -> float:
        return max(self._exit_seconds, actor.motion.delay_seconds + actor.motion.entrance_delay_seconds)

    def _sample_exit(self, actor: Actor, seconds: float) -> Actor:
        group = actor.merge_group
        targets = [other for other in self._entering if group and other.merge_group == group]
        return _sample_presence(actor, _select_origin(actor, targets), 1 - seconds / EXIT_SECONDS)

    def _sample_entrance(self, actor: Actor, seconds: float) -> Actor:
        group = actor.split_group
        sources = [other for other in self._leaving if group and other.split_group == group]
        presence = (seconds - self._get_entrance_start(actor)) / ENTRANCE_SECONDS
        return _sample_presence(actor, _select_origin(actor, sources), presence)
