"""Measured pieces of a line. Each is drawn from its left edge and is centred on the line's axis."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Protocol

from reportlab.pdfgen.canvas import Canvas

from leklek.marking.practice_sheet.types import AnswerBox, AnswerKind, Rectangle
from leklek.worksheets.pdf.colors import INK, RULE, SECONDARY_INK

STROKE_WIDTH = 0.35
# Clear paper around an answer box, so that marking can tell its outline from the print beside it.
BOX_CLEARANCE = 1.5
FRACTION_PADDING = 0.7
LINE_GAP = 1.2
LEADER_DOT_SPACING = 3


@dataclass(frozen=True)
class Surface:
    """A canvas, and the answer boxes that were drawn on it."""

    canvas: Canvas
    boxes: list[AnswerBox] = field(default_factory=list)


class Element(Protocol):
    @property
    def width(self) -> float: ...

    @property
    def height(self) -> float: ...

    def draw(self, surface: Surface, left: float, axis_y: float) -> None: ...


@dataclass(frozen=True)
class Gap:
    width: float = 0
    height: float = 0

    def draw(self, surface: Surface, left: float, axis_y: float) -> None:
        pass


@dataclass(frozen=True)
class Leader(Gap):
    """A dotted line that leads the eye across a gap."""

    def draw(self, surface: Surface, left: float, axis_y: float) -> None:
        surface.canvas.setFillColor(RULE)
        for offset in range(LEADER_DOT_SPACING, int(self.width) - 1, LEADER_DOT_SPACING):
            surface.canvas.circle(left + self.width - offset, axis_y, STROKE_WIDTH, stroke=0, fill=1)


class Row:
    def __init__(self, elements: Iterable[Element]) -> None:
        self.elements = list(elements)
        self.width = sum(element.width for element in self.elements)
        self.height = max((element.height for element in self.elements), default=0)

    def draw(self, surface: Surface, left: float, axis_y: float) -> None:
        for element in self.elements:
            element.draw(surface, left, axis_y)
            left += element.width


class Column:
    def __init__(self, lines: Iterable[Element]) -> None:
        self.lines = list(lines)
        self.width = max(line.width for line in self.lines)
        self.height = sum(line.height + LINE_GAP for line in self.lines) - LINE_GAP

    def draw(self, surface: Surface, left: float, axis_y: float) -> None:
        top = axis_y - self.height / 2
        for line in self.lines:
            line.draw(surface, left, top + line.height / 2)
            top += line.height + LINE_GAP


class Box:
    def __init__(self, kind: AnswerKind, inner_width: float, inner_height: float) -> None:
        self.kind = kind
        self.width = inner_width + 2 * BOX_CLEARANCE
        self.height = inner_height + 2 * BOX_CLEARANCE

    def draw(self, surface: Surface, left: float, axis_y: float) -> None:
        area = Rectangle(left, axis_y - self.height / 2, self.width, self.height).with_margin(-BOX_CLEARANCE)
        surface.canvas.setStrokeColor(SECONDARY_INK)
        surface.canvas.roundRect(area.left, area.top, area.width, area.height, radius=1)
        surface.boxes.append(AnswerBox(area, self.kind))


class Fraction:
    def __init__(self, numerator: Element, denominator: Element) -> None:
        self.numerator = numerator
        self.denominator = denominator
        self.width = max(numerator.width, denominator.width) + 3 * FRACTION_PADDING
        self.height = 2 * max(numerator.height, denominator.height)

    def draw(self, surface: Surface, left: float, axis_y: float) -> None:
        center_x = left + self.width / 2
        self.numerator.draw(surface, center_x - self.numerator.width / 2, axis_y - self.numerator.height / 2)
        self.denominator.draw(
            surface, center_x - self.denominator.width / 2, axis_y + self.denominator.height / 2
        )
        surface.canvas.setStrokeColor(INK)
        surface.canvas.line(
            left + FRACTION_PADDING / 2, axis_y, left + self.width - FRACTION_PADDING / 2, axis_y
        )


class Radical:
    def __init__(self, radicand: Element) -> None:
        self.radicand = radicand
        self.height = radicand.height
        self.sign_width = radicand.height / 2
        self.width = self.sign_width + radicand.width + STROKE_WIDTH

    def draw(self, surface: Surface, left: float, axis_y: float) -> None:
        top = axis_y - 0.45 * self.height
        path = surface.canvas.beginPath()
        path.moveTo(left + 0.1 * self.sign_width, axis_y + 0.06 * self.height)
        path.lineTo(left + 0.25 * self.sign_width, axis_y)
        path.lineTo(left + 0.5 * self.sign_width, axis_y + 0.32 * self.height)
        path.lineTo(left + 0.9 * self.sign_width, top)
        path.lineTo(left + self.width, top)
        surface.canvas.setStrokeColor(INK)
        surface.canvas.drawPath(path)
        self.radicand.draw(surface, left + self.sign_width, axis_y)


def wrap_lines(words: Iterable[Element], max_width: float) -> list[Row]:
    rows = [Row([])]
    for word in words:
        if rows[-1].elements and rows[-1].width + word.width > max_width:
            rows.append(Row([word]))
        else:
            rows[-1] = Row([*rows[-1].elements, word])
    return rows
