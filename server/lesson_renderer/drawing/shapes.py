"""The three things that a frame is made of. Each is hashable, so its image is drawn once and cached."""

import re
from dataclasses import dataclass
from functools import cache
from io import BytesIO
from pathlib import Path

import resvg_py
import yaml
from PIL import Image, ImageDraw

from lesson_renderer.drawing.colors import INK
from lesson_renderer.drawing.geometry import Point
from lesson_renderer.drawing.text import draw_text, measure_text

# Pillow does not antialias outlines, so shapes are drawn this many times larger and scaled down.
SUPERSAMPLING = 3
FRACTION_PATTERN = re.compile(r"(?P<numerator>\d+)/(?P<denominator>\d+)")


def _create_canvas(width: float, height: float) -> Image.Image:
    return Image.new("RGBA", (max(round(width), 1) * SUPERSAMPLING, max(round(height), 1) * SUPERSAMPLING))


@dataclass(frozen=True)
class Box:
    width: float
    height: float
    fill: str
    radius: float = 0
    outline: str | None = None
    outline_width: int = 3

    def draw_image(self) -> Image.Image:
        image = _create_canvas(self.width, self.height)
        ImageDraw.Draw(image).rounded_rectangle(
            (0, 0, image.width - 1, image.height - 1),
            round(self.radius * SUPERSAMPLING),
            self.fill,
            self.outline,
            self.outline_width * SUPERSAMPLING,
        )
        return image


@dataclass(frozen=True)
class Label:
    """One line of text, on `background` if given. A text such as `3/4` is a stacked fraction."""

    text: str
    size: int
    color: str = INK
    background: Box | None = None

    @property
    def lines(self) -> tuple[str, ...]:
        fraction = FRACTION_PATTERN.fullmatch(self.text)
        return fraction.groups() if fraction else (self.text,)

    @property
    def width(self) -> float:
        if self.background:
            return self.background.width
        # The margin holds glyphs that overhang their advance width.
        return max(measure_text(line, self.size) for line in self.lines) + 0.08 * self.size

    @property
    def height(self) -> float:
        return self.background.height if self.background else (len(self.lines) + 0.16) * self.size

    def draw_image(self) -> Image.Image:
        image = self.background.draw_image() if self.background else _create_canvas(self.width, self.height)
        draw, size = ImageDraw.Draw(image), self.size * SUPERSAMPLING
        x, y = image.width / 2, image.height / 2
        if len(self.lines) == 1:
            draw_text(draw, Point(x, y), self.text, size, self.color)
            return image
        for line, offset in zip(self.lines, (-0.56 * size, 0.56 * size), strict=True):
            draw_text(draw, Point(x, y + offset), line, size, self.color)
        half_width = max(measure_text(line, size) for line in self.lines) / 2 + 0.04 * size
        draw.line((x - half_width, y, x + half_width, y), self.color, round(0.09 * size))
        return image


@cache
def _load_artwork() -> dict[str, str]:
    artwork: dict[str, str] = yaml.safe_load(Path(__file__).with_name("artwork.yaml").read_bytes())
    return artwork


@dataclass(frozen=True)
class Picture:
    """A square drawing. `layers` are keys of artwork.yaml, from back to front."""

    layers: tuple[str, ...]
    size: int

    @property
    def width(self) -> float:
        return self.size

    @property
    def height(self) -> float:
        return self.size

    def draw_image(self) -> Image.Image:
        content = "".join(_load_artwork()[layer] for layer in self.layers)
        svg = (
            f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200" fill="none" stroke="{INK}" '
            f'stroke-width="7" stroke-linecap="round" stroke-linejoin="round">{content}</svg>'
        )
        png = resvg_py.svg_to_bytes(svg, width=self.size * SUPERSAMPLING, skip_system_fonts=True)
        return Image.open(BytesIO(png)).convert("RGBA")


Shape = Box | Label | Picture
