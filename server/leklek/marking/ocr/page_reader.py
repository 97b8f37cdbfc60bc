"""Turn a photo into lines of text."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
from PIL import Image

from leklek.marking.ocr.detector import TextRegion, detect_regions, load_detector
from leklek.marking.ocr.fractions import (
    paint_placeholders,
    read_fractions,
    replace_fraction_boxes,
    restore_fractions,
)
from leklek.marking.ocr.geometry import Pixels, sort_by_rows
from leklek.marking.ocr.ink import erase_red_ink
from leklek.marking.ocr.lines import Line, Strip, join_lines, read_strip
from leklek.marking.ocr.orientation import Rotation, find_rotation_degrees, measure_tilt_degrees
from leklek.marking.ocr.recognizer import load_recognizer, map_concurrently
from leklek.marking.ocr.rows import convert_region, join_rows
from leklek.marking.types import BoundingBox

# Pixels on the longer side, as the app sends them. More would cost time and read no better.
MAX_READING_SIZE = 2000
# Pixels on the shorter side, below which no line of text fits.
MIN_READING_SIZE = 16
# The length of the shortest sum, "1+1=2".
MIN_LEGIBLE_CHARACTER_COUNT = 5
# The detector merges and misses rows on a page that is turned further, so it runs again once level.
MAX_DETECTION_TILT_DEGREES = 10


@dataclass(frozen=True, eq=False)
class TextLine(Line):
    bbox: BoundingBox


@dataclass(frozen=True)
class Page:
    # The clockwise rotation (0, 90, 180 or 270) that made the submitted image upright.
    rotation_degrees: int
    image: Image.Image
    lines: tuple[TextLine, ...]
    # Turns `image` so that its lines are level. Every `Box` is in pixels of that leveled page.
    leveling: Rotation

    def crop_image(self, bbox: BoundingBox) -> Pixels:
        width, height = self.image.size
        left, top = bbox.x * width, bbox.y * height
        crop = self.image.crop((left, top, left + bbox.w * width + 1, top + bbox.h * height + 1))
        return np.asarray(crop.convert("RGB"))


def load_models() -> None:
    """Load the OCR models now, so that the first page does not wait for them."""
    load_detector()
    load_recognizer()


def read_page(image: Image.Image) -> Page | None:
    """Read a photo whose EXIF orientation has been applied. Return None when it has no legible text."""
    scaled = image.convert("RGB")
    scaled.thumbnail((MAX_READING_SIZE, MAX_READING_SIZE))
    if min(scaled.size) < MIN_READING_SIZE:
        return None
    gray = erase_red_ink(np.asarray(scaled))
    page = _read_gray_page(image, gray) or _read_turned_page(image, gray)
    # Red is the teacher's, unless nothing else on the page can be read.
    return page or _read_gray_page(image, np.asarray(scaled.convert("L")))


def _read_turned_page(image: Image.Image, gray: Pixels) -> Page | None:
    """Read after a quarter turn. On a sideways page of fractions, stacks are detected as lines."""
    page = _read_gray_page(image.rotate(-90, expand=True), cv2.rotate(gray, cv2.ROTATE_90_CLOCKWISE))
    return page and replace(page, rotation_degrees=(page.rotation_degrees + 90) % 360)


def _read_gray_page(image: Image.Image, gray: Pixels) -> Page | None:
    regions = detect_regions(gray)
    if not regions:
        return None
    rotation_degrees = find_rotation_degrees(gray, regions)
    quarter_turn = Rotation(rotation_degrees, *gray.shape[::-1])
    tilt_degrees = measure_tilt_degrees([quarter_turn.rotate_region(region) for region in regions])
    rotation = Rotation(rotation_degrees - tilt_degrees, *gray.shape[::-1])
    leveled = rotation.rotate_pixels(gray)
    if abs(rotation.degrees) > MAX_DETECTION_TILT_DEGREES:
        lines = _read_lines(leveled, detect_regions(leveled))
    else:
        lines = _read_lines(leveled, [rotation.rotate_region(region) for region in regions])
    page_text = join_lines(lines)
    if not page_text.is_legible or page_text.legible_character_count < MIN_LEGIBLE_CHARACTER_COUNT:
        return None
    leveling = Rotation(-tilt_degrees, *quarter_turn.canvas_size)
    text_lines = tuple(TextLine(line.characters, leveling.restore_box(line.box)) for line in lines)
    # Even at 0 degrees, `rotate` would copy the pixels.
    upright_image = image.rotate(-rotation_degrees, expand=True) if rotation_degrees else image
    return Page(rotation_degrees, upright_image, text_lines, leveling)


def _read_lines(pixels: Pixels, regions: list[TextRegion]) -> list[Line]:
    fractions = read_fractions(pixels)
    painted = paint_placeholders(pixels, fractions)
    boxes = join_rows(replace_fraction_boxes([convert_region(region) for region in regions], fractions))
    lines = map_concurrently(read_strip, [Strip(painted, box) for box in boxes])
    return sort_by_rows([restore_fractions(line, fractions) for line in lines if line.text])
