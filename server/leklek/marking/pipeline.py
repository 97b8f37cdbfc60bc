"""Photographs in, marked items out."""

from collections.abc import Sequence

from PIL import Image

from leklek.llm.client import ModelClient
from leklek.marking.model.scan import mark_with_model
from leklek.marking.model.types import OcrLine, ScanPage
from leklek.marking.page import Page, TextLine, mark_page, read_page
from leklek.marking.slots import OCR_SLOTS, SCAN_MODEL_SLOTS
from leklek.marking.types import MarkedItem, MarkingOptions, PageResult


def mark_pages(
    images: Sequence[Image.Image], options: MarkingOptions, model_client: ModelClient | None
) -> list[PageResult]:
    """Return one result per page of a scan. Raises ModelError if the model gives no usable reply."""
    with OCR_SLOTS:
        pages = [read_page(image) for image in images]
        scan_pages = [_mark_with_code(page, options) for page in pages if page]
    items_by_page = iter(_complete_marking(scan_pages, options, model_client))
    return [
        PageResult(is_readable=True, rotation_degrees=page.rotation_degrees, items=tuple(next(items_by_page)))
        if page
        else PageResult(is_readable=False)
        for page in pages
    ]


def _mark_with_code(page: Page, options: MarkingOptions) -> ScanPage:
    return ScanPage(page.image, tuple(map(_convert_line, page.lines)), tuple(mark_page(page, options)))


def _complete_marking(
    pages: Sequence[ScanPage], options: MarkingOptions, model_client: ModelClient | None
) -> list[list[MarkedItem]]:
    if model_client is None or not any(page.list_unmarked_line_indexes() for page in pages):
        return [list(page.items) for page in pages]
    with SCAN_MODEL_SLOTS.reserve_slot():
        return mark_with_model(pages, options, model_client)


def _convert_line(line: TextLine) -> OcrLine:
    confidences = [character.confidence for character in line.characters if character.text.isalnum()]
    return OcrLine(line.text, line.bbox, min(confidences, default=0))
