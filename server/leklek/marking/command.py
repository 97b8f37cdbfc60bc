"""What `leklek mark` reports for an image file."""

import time
from pathlib import Path
from typing import Literal

from PIL import Image, ImageOps

from leklek.core.schemas import ApiModel
from leklek.llm.client import ModelClient
from leklek.marking.pipeline import mark_pages
from leklek.marking.types import BoundingBox, MarkingOptions, NotMarkedReason, Verdict


class InvalidImageError(Exception):
    """A file cannot be decoded as an image."""


class ItemReport(ApiModel):
    # Relative to the image as a viewer displays it, that is, after its EXIF orientation.
    bbox: BoundingBox
    number_label: str | None
    question_text: str
    student_answer: str
    correct_answer: str
    verdict: Verdict
    marks_earned: float
    marks_available: float
    topic_code: str | None
    not_marked_reason: NotMarkedReason | None


class ImageReport(ApiModel):
    file: str
    status: Literal["marked", "unreadable"]
    duration_ms: int
    items: list[ItemReport]


def load_image(image_path: Path) -> Image.Image:
    try:
        with Image.open(image_path) as image:
            return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError:
        raise InvalidImageError("the image has too many pixels") from None
    except OSError:
        raise InvalidImageError("not an image file, or truncated") from None


def undo_rotation(bbox: BoundingBox, rotation_degrees: int) -> BoundingBox:
    """Map `bbox` from the upright page to the image that was rotated clockwise to give that page."""
    for _ in range(rotation_degrees // 90):
        bbox = BoundingBox(x=bbox.y, y=1 - bbox.x - bbox.w, w=bbox.h, h=bbox.w)
    return bbox


def mark_image_file(
    image_path: Path, options: MarkingOptions, model_client: ModelClient | None
) -> ImageReport:
    """Mark the file as a one-page scan. The duration includes decoding it."""
    start_seconds = time.perf_counter()
    [result] = mark_pages([load_image(image_path)], options, model_client)
    duration_seconds = time.perf_counter() - start_seconds
    items = [ItemReport.model_validate(item) for item in result.items]
    for item in items:
        item.bbox = undo_rotation(item.bbox, result.rotation_degrees)
    return ImageReport(
        file=image_path.name,
        status="marked" if result.is_readable else "unreadable",
        duration_ms=round(duration_seconds * 1000),
        items=items,
    )
