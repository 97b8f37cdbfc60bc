from dataclasses import dataclass

from lesson_renderer.drawing.geometry import Bounds
from lesson_renderer.drawing.shapes import Shape


@dataclass(frozen=True)
class Motion:
    """How an actor gets to its state from the previous keyframe."""

    delay_seconds: float = 0
    duration_seconds: float = 0.7
    hop_height: float = 0
    hop_count: int = 1
    # Added to `delay_seconds` when the actor enters, so that its neighbours can make room first.
    entrance_delay_seconds: float = 0
    # True fades the actor in and out at full size; False pops it.
    is_fading: bool = False


@dataclass(frozen=True)
class Actor:
    """A shape centred on (`x`, `y`). Actors with one `key` in consecutive keyframes are the same object."""

    key: str
    shape: Shape
    x: float
    y: float
    z_index: int = 0
    scale: float = 1
    rotation_degrees: float = 0
    opacity: float = 1
    motion: Motion = Motion()
    # The next three relate the actors that leave in a transition to those that enter.
    # Members of a pool are interchangeable: a leaving one moves to where another enters.
    pool: str | None = None
    # Leaving members converge on the sole entering member.
    merge_group: str | None = None
    # Entering members spread out from the sole leaving member.
    split_group: str | None = None

    @property
    def bounds(self) -> Bounds:
        half_width, half_height = self.shape.width * self.scale / 2, self.shape.height * self.scale / 2
        edges = (self.x - half_width, self.y - half_height, self.x + half_width, self.y + half_height)
        return Bounds(*(round(edge) for edge in edges))
