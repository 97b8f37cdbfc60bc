"""Vector drawings: the objects to count, and the mascot."""

import math
import re
from collections.abc import Sequence
from dataclasses import dataclass

from reportlab.lib.colors import Color
from reportlab.pdfgen.canvas import Canvas

from leklek.worksheets.pdf.colors import BLUE, CORAL, GREEN, INK, PINK, RULE, WHITE, YELLOW
from leklek.worksheets.pdf.elements import Surface
from leklek.worksheets.pictures import ObjectGroup, PictureShape

# A drawing's coordinates run from 0 to this.
DRAWING_SIZE = 100
OUTLINE_WIDTH = 3.5
PATH_COMMAND = re.compile(r"([MLCZ])([^MLCZ]*)")
# Rows of five, like the fingers of a hand.
OBJECTS_PER_ROW = 5
OBJECT_SIZE = 9
GROUP_PADDING = 1.3


@dataclass(frozen=True)
class Path:
    # SVG path data, with the commands M, L, C and Z only.
    commands: str
    fill: Color | None = None
    is_outlined: bool = True


def format_circle(x: float, y: float, radius: float) -> str:
    left, right, reach = x - radius, x + radius, radius * 4 / 3
    return (
        f"M{left} {y} C{left} {y - reach} {right} {y - reach} {right} {y} "
        f"C{right} {y + reach} {left} {y + reach} {left} {y} Z"
    )


SHAPES = {
    PictureShape.APPLE: (
        Path("M50 32 C20 14 4 44 16 70 C26 92 40 92 50 87 C60 92 74 92 84 70 C96 44 80 14 50 32 Z", CORAL),
        Path("M50 30 C50 14 60 7 73 8 C71 21 62 27 50 30 Z", GREEN),
    ),
    PictureShape.STAR: (
        Path("M50 9 L62 36 L92 39 L70 60 L76 89 L50 74 L24 89 L30 60 L8 39 L38 36 Z", YELLOW),
    ),
    PictureShape.FISH: (
        Path("M7 50 C22 18 56 20 72 44 L92 28 L92 72 L72 56 C56 80 22 82 7 50 Z", BLUE),
        Path(format_circle(27, 46, 2.5), INK),
    ),
    PictureShape.HEART: (Path("M50 87 C-12 46 22 -4 50 30 C78 -4 112 46 50 87 Z", PINK),),
}
CROSS = (Path("M8 8 L92 92 M92 8 L8 92"),)
MASCOT = (
    Path("M31 54 L20 32 C15 20 30 13 35 25 L46 48 Z", WHITE),
    Path("M51 48 L65 11 C70 -1 85 5 81 17 L68 53 Z", WHITE),
    Path("M33 45 L25 30 C24 26 28 24 30 28 L38 43 Z M60 41 L70 14 C72 10 77 12 76 16 L66 43 Z", PINK, False),
    Path("M50 42 C70 42 83 55 83 71 C83 86 69 94 50 94 C31 94 17 86 17 71 C17 55 30 42 50 42 Z", WHITE),
    Path(format_circle(29, 77, 4.5) + format_circle(71, 77, 4.5), PINK, False),
    Path(format_circle(37.5, 66, 3.8) + format_circle(62.5, 66, 3.8), INK, False),
    Path("M43 78 C45 82 48 82 50 78 C52 82 55 82 57 78"),
    Path("M46 70.5 L54 70.5 L50 75.5 Z", CORAL, False),
)


def draw_paths(canvas: Canvas, paths: Sequence[Path], left: float, top: float, size: float) -> None:
    canvas.saveState()
    canvas.translate(left, top)
    canvas.scale(size / DRAWING_SIZE, size / DRAWING_SIZE)
    canvas.setLineWidth(OUTLINE_WIDTH)
    canvas.setStrokeColor(INK)
    for path in paths:
        outline = canvas.beginPath()
        for command, arguments in PATH_COMMAND.findall(path.commands):
            coordinates = map(float, arguments.split())
            match command:
                case "M":
                    outline.moveTo(*coordinates)
                case "L":
                    outline.lineTo(*coordinates)
                case "C":
                    outline.curveTo(*coordinates)
                case "Z":
                    outline.close()
        canvas.setFillColor(path.fill or WHITE)
        canvas.drawPath(outline, stroke=path.is_outlined, fill=path.fill is not None)
    canvas.restoreState()


class ObjectFrame:
    """An element: one group of objects in a rounded frame."""

    def __init__(self, shape: PictureShape, group: ObjectGroup) -> None:
        self.shape = shape
        self.group = group
        cell_count = max(group.count, 1)
        self.width = min(cell_count, OBJECTS_PER_ROW) * OBJECT_SIZE + 2 * GROUP_PADDING
        self.height = math.ceil(cell_count / OBJECTS_PER_ROW) * OBJECT_SIZE + 2 * GROUP_PADDING

    def draw(self, surface: Surface, left: float, axis_y: float) -> None:
        top = axis_y - self.height / 2
        surface.canvas.setStrokeColor(RULE)
        surface.canvas.roundRect(left, top, self.width, self.height, radius=3)
        for index in range(self.group.count):
            row, column = divmod(index, OBJECTS_PER_ROW)
            is_crossed = index >= self.group.count - self.group.crossed_count
            draw_paths(
                surface.canvas,
                (*SHAPES[self.shape], *(CROSS if is_crossed else ())),
                left + GROUP_PADDING + column * OBJECT_SIZE,
                top + GROUP_PADDING + row * OBJECT_SIZE,
                OBJECT_SIZE,
            )
