"""The worker's connection to the marking pipeline."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from PIL.Image import Image

from leklek.llm.client import ModelClient
from leklek.marking.practice_sheet.codes import PageCode
from leklek.marking.practice_sheet.types import PageLayout, SheetQuestion
from leklek.marking.slots import OCR_SLOTS
from leklek.marking.types import MarkingOptions, PageResult


class PageMarker(Protocol):
    def load_models(self) -> None:
        """Load the OCR models, so that the first scan does not wait for them."""

    def mark_pages(self, images: Sequence[Image], options: MarkingOptions) -> list[PageResult]:
        """Return one result per image, or raise `ModelError`."""

    def read_page_code(self, image: Image) -> PageCode | None:
        """Return the code of the practice worksheet page that `image` shows, if it shows one."""

    def mark_sheet_page(
        self, image: Image, layout: PageLayout, questions: Sequence[SheetQuestion], options: MarkingOptions
    ) -> PageResult:
        """Mark a page of a practice worksheet against its key."""


@dataclass(frozen=True)
class PipelinePageMarker:
    """Imports the pipeline on first use, which keeps the OCR runtime out of the API process."""

    model_client: ModelClient | None

    def load_models(self) -> None:
        from leklek.marking.page import load_models

        load_models()

    def mark_pages(self, images: Sequence[Image], options: MarkingOptions) -> list[PageResult]:
        from leklek.marking.pipeline import mark_pages

        return mark_pages(images, options, self.model_client)

    def read_page_code(self, image: Image) -> PageCode | None:
        from leklek.marking.practice_sheet.alignment import read_page_code

        with OCR_SLOTS:
            return read_page_code(image)

    def mark_sheet_page(
        self, image: Image, layout: PageLayout, questions: Sequence[SheetQuestion], options: MarkingOptions
    ) -> PageResult:
        from leklek.marking.practice_sheet.page import mark_sheet_page

        with OCR_SLOTS:
            return mark_sheet_page(image, layout, questions, options)
