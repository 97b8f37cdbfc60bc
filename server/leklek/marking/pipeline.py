"""Photographs in, marked items out."""

from collections.abc import Sequence

from PIL import Image

from leklek.llm.client import ModelClient
from leklek.marking.page import mark_page, read_page
from leklek.marking.types import MarkingOptions, PageResult


def mark_pages(
    images: Sequence[Image.Image], options: MarkingOptions, model_client: ModelClient | None
) -> list[PageResult]:
    """Return one result per page of a scan. Raises ModelError if the model gives no usable reply."""
    pages = [read_page(image) for image in images]
    return [
        PageResult(True, page.rotation_degrees, tuple(mark_page(page, options)))
        if page
        else PageResult(is_readable=False)
        for page in pages
    ]
