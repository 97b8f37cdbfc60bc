"""Lay out a worksheet's questions in a grid, numbered row by row."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from PIL import Image

from dev.handwriting.questions import Question, QuestionRenderer
from dev.handwriting.writers import HandWriter, TextWriter
from leklek.marking.types import BoundingBox

# A4 at 150 dots per inch.
PAGE_WIDTH_PX = 1240
PAGE_HEIGHT_PX = 1754
MARGIN_PX = 80
TITLE_SIZE_PX = 52
TITLE_BASELINE_PX = 150
INSTRUCTION_SIZE_PX = 36
INSTRUCTION_BASELINE_PX = 250
GRID_TOP_PX = 290


@dataclass(frozen=True)
class Worksheet:
    title: str
    questions: Sequence[Question]
    instruction: str = ""
    column_count: int = 1
    font_size_px: int = 44


@dataclass(frozen=True)
class RenderedPage:
    image: Image.Image
    # One box per question, covering its number, text and answer.
    bboxes: Sequence[BoundingBox] = ()


def draw_header(image: Image.Image, worksheet: Worksheet) -> None:
    writer = TextWriter()
    title_x = (image.width - writer.measure_text(worksheet.title, TITLE_SIZE_PX)) / 2
    writer.write_text(image, worksheet.title, title_x, TITLE_BASELINE_PX, TITLE_SIZE_PX)
    writer.write_text(image, worksheet.instruction, MARGIN_PX, INSTRUCTION_BASELINE_PX, INSTRUCTION_SIZE_PX)


def paste_layer(image: Image.Image, layer: Image.Image, x: int, y: int) -> BoundingBox:
    """Paste `layer` at (`x`, `y`) and return the box of its opaque pixels."""
    image.paste(layer, (x, y), layer)
    left, top, right, bottom = layer.getbbox() or (0, 0, 0, 0)
    return BoundingBox(
        x=(x + left) / image.width,
        y=(y + top) / image.height,
        w=(right - left) / image.width,
        h=(bottom - top) / image.height,
    )


def render_worksheet(worksheet: Worksheet, seed: int) -> RenderedPage:
    """Return the answered worksheet as a flat page. `seed` determines the handwriting."""
    image = Image.new("RGB", (PAGE_WIDTH_PX, PAGE_HEIGHT_PX), "white")
    draw_header(image, worksheet)
    hand_writer = HandWriter(seed)
    row_count = math.ceil(len(worksheet.questions) / worksheet.column_count)
    cell_width = (PAGE_WIDTH_PX - 2 * MARGIN_PX) // worksheet.column_count
    cell_height = (PAGE_HEIGHT_PX - GRID_TOP_PX - MARGIN_PX) // row_count
    bboxes = []
    for index, question in enumerate(worksheet.questions):
        row, column = divmod(index, worksheet.column_count)
        # Taller than the cell, so that a dense page does not clip descenders.
        layer = Image.new("RGBA", (cell_width, 2 * cell_height))
        QuestionRenderer(layer, hand_writer, worksheet.font_size_px).draw_question(index + 1, question)
        bboxes.append(
            paste_layer(image, layer, MARGIN_PX + column * cell_width, GRID_TOP_PX + row * cell_height)
        )
    return RenderedPage(image, bboxes)
