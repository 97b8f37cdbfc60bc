"""The app's child palette."""

from typing import Literal

from PIL import ImageColor

INK = "#2B2140"
MUTED_INK = "#5C4F77"
WHITE = "#FFFFFF"
CREAM = "#FFF5E6"
SAND = "#DCC39A"
PURPLE = "#6B4A9B"
LAVENDER = "#E6DCF3"
RED = "#B42318"
GREEN = "#14683F"

ColorName = Literal["coral", "blue", "green", "yellow", "purple"]

# Ink text passes WCAG AA on each of these.
FILL_COLORS: dict[str, str] = {
    "coral": "#FF9C8F",
    "blue": "#6FC1FF",
    "green": "#6CE2B6",
    "yellow": "#FFC857",
    "purple": "#C4A9F0",
}


def mix_colors(start: str, end: str, progress: float) -> str:
    channels = zip(ImageColor.getrgb(start), ImageColor.getrgb(end), strict=True)
    return "#" + "".join(f"{round(first + (second - first) * progress):02X}" for first, second in channels)


def darken_color(color: str) -> str:
    """Return the outline colour that goes with the fill `color`."""
    return mix_colors(color, INK, 0.35)
