"""Read one page image and mark what needs no model."""

import re

from leklek.marking.calculation import mark_calculation
from leklek.marking.ocr.page_reader import Page, TextLine, load_models, read_page
from leklek.marking.types import MarkedItem, MarkingOptions

__all__ = ["Page", "TextLine", "load_models", "mark_page", "read_page"]

CALCULATION = re.compile(r"(?P<question>\d+(?: *[-−+×xX÷] *\d+)+) *=[ _]*(?P<answer>\d*)")


def mark_page(page: Page, options: MarkingOptions) -> list[MarkedItem]:
    """Return the page's questions in order, with its calculations marked."""
    items = []
    for line in page.lines:
        for match in CALCULATION.finditer(line.text):
            box = line.box.with_span(line.characters[match.start()].x, line.characters[match.end() - 1].x)
            bbox = page.levelling.restore_box(box.with_margin(box.height / 2, 0))
            question = match["question"].replace(" ", "").translate(str.maketrans("-xX", "−××"))
            question_text = re.sub(r"([−+×÷])", r" \1 ", question) + " = _"
            if item := mark_calculation(question_text, match["answer"], bbox, options):
                items.append(item)
    return items
