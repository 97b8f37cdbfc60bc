"""Print a practice worksheet's PDF and fill in its answer boxes by hand."""

import re
from collections.abc import Sequence
from random import Random

import pypdfium2
from PIL import Image

from dev.handwriting.writers import TextWriter
from leklek.marking.practice_sheet.types import Rectangle
from leklek.worksheets.answer_format import find_answer_format
from leklek.worksheets.pdf.document import RenderedWorksheet

# A little finer than the photographs that are made from the page.
PIXELS_PER_MM = 7
POINTS_PER_MM = 72 / 25.4
MIN_FONT_SIZE_MM = 6.5
MAX_FONT_SIZE_MM = 9
OUTLINE_CLEARANCE_MM = 1.2


def fill_in_worksheet(
    worksheet: RenderedWorksheet, answers: Sequence[str], writer: TextWriter, random: Random
) -> list[Image.Image]:
    """Return the flat pages. `answers` has one for each question; an empty one leaves its boxes blank."""
    document = pypdfium2.PdfDocument(worksheet.pdf)
    images = [page.render(scale=PIXELS_PER_MM / POINTS_PER_MM).to_pil().convert("RGB") for page in document]
    for image, page in zip(images, worksheet.pages, strict=True):
        for question in page.questions:
            if answer := answers[question.question_index]:
                parts = find_answer_format(answer, worksheet.content.subject).parts
                for box, part in zip(question.boxes, parts, strict=True):
                    write_in_box(image, part, box.area.with_margin(-OUTLINE_CLEARANCE_MM), writer, random)
    return images


def write_in_box(image: Image.Image, text: str, area: Rectangle, writer: TextWriter, random: Random) -> None:
    """Write `text` at a random size and position, smaller where it would not fit `area`."""
    size_px = round(random.uniform(MIN_FONT_SIZE_MM, MAX_FONT_SIZE_MM) * PIXELS_PER_MM)
    layer = Image.new("RGBA", ((len(text) + 2) * size_px, 4 * size_px))
    # Without the space, a minus sign would merge with the bar of a fraction.
    writer.write_text(layer, re.sub(r"^−(?=\d+/)", "− ", text), size_px, 2.5 * size_px, size_px)
    handwriting = layer.crop(layer.getbbox())
    width, height = int(area.width * PIXELS_PER_MM), int(area.height * PIXELS_PER_MM)
    handwriting.thumbnail((width, height))
    left = round(area.left * PIXELS_PER_MM) + random.randint(0, width - handwriting.width)
    top = round(area.top * PIXELS_PER_MM) + random.randint(0, height - handwriting.height)
    image.paste(handwriting, (left, top), handwriting)
