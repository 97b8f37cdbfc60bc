"""The worker's connection to the marking pipeline."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from PIL.Image import Image

from leklek.llm.client import ModelClient
from leklek.marking.types import MarkingOptions, PageResult


class PageMarker(Protocol):
    def load_models(self) -> None:
        """Load the OCR models, so that the first scan does not wait for them."""

    def mark_pages(self, images: Sequence[Image], options: MarkingOptions) -> list[PageResult]:
        """Return one result per image, or raise `ModelError`."""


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
