"""Photographs in, marked items out."""

from collections.abc import Sequence

from PIL import Image

from leklek.llm.client import ModelClient
from leklek.marking.model.scan import mark_with_model
from leklek.marking.model.types import OcrLine, ScanPage
from leklek.marking.page import Page, TextLine, mark_page, read_page
from leklek.marking.types import MarkedItem, MarkingOptions, PageResult


def mark_pages(
    images: Sequence[Image.Image], options: MarkingOptions, model_client: ModelClient | None
) -> list[PageResult]:
    """Return one result per page of a scan. Raises ModelError if the model gives no usable reply."""
    pages = [read_page(image) for image in images]
    items_by_page = iter(_mark_readable_pages([page for page in pages if page], options, model_client))
    return [
        PageResult(is_readable=True, rotation_degrees=page.rotation_degrees, items=tuple(next(items_by_page)))
        if page
        else PageResult(is_readable=False)
        for page in pages
    ]


def _mark_readable_pages(
    pages: Sequence[Page], options: MarkingOptions, model_client: ModelClient | None
) -> list[list[MarkedItem]]:
    items_by_page = [mark_page(page, options) for page in pages]
    if model_client is None:
        return items_by_page
    scan_pages = [
        ScanPage(page.image, tuple(map(_convert_line, page.lines)), tuple(items))
        for page, items in zip(pages, items_by_page, strict=True)
    ]
    return mark_with_model(scan_pages, options, model_client)


def _convert_line(line: TextLine) -> OcrLine:
    confidences = [character.confidence for character in line.characters if character.text.isalnum()]
    return OcrLine(line.text, line.bbox, min(confidences, default=0))
