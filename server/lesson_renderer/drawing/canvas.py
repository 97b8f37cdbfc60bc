"""Composites cached sprites, repainting only the region that differs from the previous frame."""

from dataclasses import dataclass
from functools import lru_cache

from PIL import Image

from lesson_renderer.drawing.actor import Actor
from lesson_renderer.drawing.geometry import FRAME_SIZE_PX, Bounds, merge_bounds
from lesson_renderer.drawing.shapes import SUPERSAMPLING, Shape

# Scale and opacity are rounded to this many steps, so that frames and actors share sprites.
QUANTIZATION_STEPS = 50


@dataclass(frozen=True)
class Sprite:
    shape: Shape
    scale: float
    rotation_degrees: float
    opacity: float


@dataclass(frozen=True)
class Placement:
    sprite: Sprite
    bounds: Bounds


@lru_cache(maxsize=256)
def _draw_shape(shape: Shape) -> Image.Image:
    # Premultiplied alpha, which resampling needs; converting here does it once for all sizes.
    return shape.draw_image().convert("RGBa")


@lru_cache(maxsize=2048)
def _transform_shape(shape: Shape, scale: float, rotation_degrees: float) -> Image.Image:
    image = _draw_shape(shape)
    if rotation_degrees:
        image = image.rotate(-rotation_degrees, expand=True)
    width, height = (max(round(side * scale / SUPERSAMPLING), 1) for side in image.size)
    return image.resize((width, height), Image.Resampling.HAMMING).convert("RGBA")


@lru_cache(maxsize=2048)
def _draw_sprite(sprite: Sprite) -> Image.Image:
    image = _transform_shape(sprite.shape, sprite.scale, sprite.rotation_degrees)
    if sprite.opacity < 1:
        image = image.copy()
        image.putalpha(Image.blend(Image.new("L", image.size), image.getchannel("A"), sprite.opacity))
    return image


def _quantize_value(value: float) -> float:
    return round(value * QUANTIZATION_STEPS) / QUANTIZATION_STEPS


@lru_cache(maxsize=1024)
def _place_actor(actor: Actor) -> Placement:
    rotation_degrees = round(actor.rotation_degrees, 1)
    sprite = Sprite(
        actor.shape, _quantize_value(actor.scale), rotation_degrees, _quantize_value(actor.opacity)
    )
    width, height = _draw_sprite(sprite).size
    left, top = round(actor.x) - width // 2, round(actor.y) - height // 2
    return Placement(sprite, Bounds(left, top, left + width, top + height))


class Canvas:
    def __init__(self, background: Image.Image) -> None:
        self.image = background.copy()
        self._background = background
        self._placements: set[Placement] = set()

    def draw_actors(self, actors: list[Actor]) -> None:
        """Make `image` show `actors` in place of those of the previous call."""
        placements = [_place_actor(actor) for actor in sorted(actors, key=lambda actor: actor.z_index)]
        previous_placements, self._placements = self._placements, set(placements)
        changes = previous_placements ^ self._placements
        if not changes:
            return
        dirty = merge_bounds([placement.bounds for placement in changes])
        region = self._background.crop(dirty)
        for placement in placements:
            if placement.bounds.intersects(dirty):
                image = _draw_sprite(placement.sprite)
                region.paste(
                    image, (placement.bounds.left - dirty.left, placement.bounds.top - dirty.top), image
                )
        self.image.paste(region, dirty)


def draw_still(background: Image.Image, actors: list[Actor]) -> Image.Image:
    canvas = Canvas(background)
    canvas.draw_actors(actors)
    return canvas.image


def create_blank_frame(color: str) -> Image.Image:
    return Image.new("RGB", (FRAME_SIZE_PX, FRAME_SIZE_PX), color)
