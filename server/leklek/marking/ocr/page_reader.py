"""Turn a photo into lines of text."""

import math
from dataclasses import dataclass, replace

import cv2
import numpy as np
from PIL import Image

from leklek.marking.ocr.detector import TextRegion, detect_regions, load_detector
from leklek.marking.ocr.geometry import Box, Pixels, crop_box, enclose_boxes
from leklek.marking.ocr.ink import erase_red_ink
from leklek.marking.ocr.orientation import Rotation, find_rotation_degrees, measure_tilt_degrees
from leklek.marking.ocr.recogniser import Recognition, load_recogniser, map_concurrently, recognise_text
from leklek.marking.types import BoundingBox


@dataclass(frozen=True)
class TextLine(Recognition):
    """A line of the page. `box` and its characters' x are in pixels of the levelled page."""

    box: Box
    bbox: BoundingBox


@dataclass(frozen=True)
class Page:
    # The clockwise rotation (0, 90, 180 or 270) that made the submitted image upright.
    rotation_degrees: int
    image: Image.Image
    lines: tuple[TextLine, ...]
    # The upright image in grey, without red ink, and turned by `levelling` so that its lines are level.
    pixels: Pixels
    levelling: Rotation


def load_models() -> None:
    """Load the OCR models now, so that the first page does not wait for them."""
    load_detector()
    load_recogniser()


def read_page(image: Image.Image) -> Page | None:
    """Read a photo whose EXIF orientation has been applied. Return None when it has no legible text."""
    grey = erase_red_ink(np.asarray(image.convert("RGB")))
    regions = detect_regions(cv2.cvtColor(grey, cv2.COLOR_GRAY2RGB))
    if not regions:
        return None
    rotation_degrees = find_rotation_degrees(grey, regions)
    tilt = measure_tilt_degrees([Rotation(rotation_degrees, *image.size).rotate_region(r) for r in regions])
    rotation = Rotation(rotation_degrees - tilt, *image.size)
    pixels = rotation.rotate_pixels(grey)
    upright_image = image.rotate(-rotation_degrees, expand=True)
    levelling = Rotation(-tilt, *upright_image.size)

    def read_line(box: Box) -> TextLine:
        characters = recognise_text(crop_box(pixels, box)).characters
        return TextLine(
            tuple(replace(c, x=c.x + box.left) for c in characters), box, levelling.restore_box(box)
        )

    boxes = _join_rows([_convert_to_box(rotation.rotate_region(region)) for region in regions])
    lines = [line for line in map_concurrently(read_line, boxes) if line.text.strip()]
    if sum(c.confidence > 0.9 for line in lines for c in line.characters) < 5:
        return None
    return Page(rotation_degrees, upright_image, tuple(lines), pixels, levelling)


def _convert_to_box(region: TextRegion) -> Box:
    slope = math.tan(math.radians(region.angle_degrees)) if region.width > 2.5 * region.height else 0
    centre = Box(region.centre_x, region.centre_y, region.centre_x, region.centre_y, slope)
    return centre.with_margin(region.width / 2, region.height / 2)


def _join_rows(boxes: list[Box]) -> list[Box]:
    rows: list[Box] = []
    for box in sorted(boxes, key=lambda box: box.left):
        for index, row in enumerate(rows):
            height = min(row.height, box.height)
            if row.measure_y_overlap(box) > 0.7 * height and box.left - row.right < height:
                rows[index] = enclose_boxes([row, box])
                break
        else:
            rows.append(box)
    return sorted(rows, key=lambda row: row.centre_y)
