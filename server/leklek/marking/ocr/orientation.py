"""Turn a photo upright and level its text."""

import math
import re
from collections.abc import Callable
from dataclasses import dataclass
from itertools import accumulate
from statistics import median

import cv2
import numpy as np
from numpy.typing import NDArray

from leklek.marking.ocr.detector import TextRegion
from leklek.marking.ocr.geometry import Box, Pixels
from leklek.marking.ocr.recognizer import LEGIBLE_CONFIDENCE, map_concurrently, recognize_text
from leklek.marking.types import BoundingBox

# Length over thickness from which a region shows the direction of its text.
MIN_LINE_ELONGATION = 2
# In line heights: how much of one line, and how much text in all, is read in each rotation.
SAMPLE_LINE_HEIGHTS = 4
SAMPLE_TOTAL_HEIGHTS = 20
# Most photos are upright, so another rotation has to be this many times more legible.
UPRIGHT_PREFERENCE = 1.2
# When whole lines give this many legible characters, the other rotations need not be read.
CERTAIN_CHARACTER_COUNT = 12
CERTAIN_SHARE = 0.8
# Below this tilt the page is not resampled, which would only blur it.
MIN_TILT_DEGREES = 1.5

# Letters and digits, less those that a dash, an equals sign, a plus or a ring reads as either way up.
_ORIENTED_CHARACTER = re.compile(r"[^\W_一二十Ⅱ01IlOo]")


@dataclass(frozen=True)
class Rotation:
    """A clockwise rotation of a `width` × `height` image onto a canvas that holds all of it."""

    degrees: float
    width: int
    height: int

    @property
    def canvas_size(self) -> list[int]:
        cosine, sine = abs(math.cos(math.radians(self.degrees))), abs(math.sin(math.radians(self.degrees)))
        return [
            round(self.width * cosine + self.height * sine),
            round(self.width * sine + self.height * cosine),
        ]

    @property
    def matrix(self) -> NDArray[np.float64]:
        center = ((self.width - 1) / 2, (self.height - 1) / 2)
        matrix = np.array(cv2.getRotationMatrix2D(center, -self.degrees, 1), dtype=np.float64)
        matrix[:, 2] += (np.array(self.canvas_size) - (self.width, self.height)) / 2
        return matrix

    def rotate_pixels(self, pixels: Pixels) -> Pixels:
        return cv2.warpAffine(pixels, self.matrix, self.canvas_size, borderMode=cv2.BORDER_REPLICATE)

    def rotate_region(self, region: TextRegion) -> TextRegion:
        center_x, center_y = (self.matrix @ (region.center_x, region.center_y, 1)).tolist()
        angle = region.angle_degrees + self.degrees
        quarter_turns = round(angle / 90)
        width, height = (region.height, region.width) if quarter_turns % 2 else (region.width, region.height)
        return TextRegion(center_x, center_y, width, height, angle - 90 * quarter_turns)

    def restore_box(self, box: Box) -> BoundingBox:
        """Return where a box of the canvas lies on the image before the rotation."""
        corners = [
            (x, box.get_y_at(x) + offset, 1)
            for x in (box.left, box.right)
            for offset in (-box.height / 2, box.height / 2)
        ]
        points = np.array(corners) @ cv2.invertAffineTransform(self.matrix).T / (self.width, self.height)
        left, top = points.min(axis=0).clip(0, 1).tolist()
        right, bottom = points.max(axis=0).clip(0, 1).tolist()
        return BoundingBox(left, top, right - left, bottom - top)


def find_rotation_degrees(pixels: Pixels, regions: list[TextRegion]) -> int:
    """Return the clockwise rotation (0, 90, 180 or 270) that makes the text upright."""
    widest = _select_samples(regions, lambda region: region.width / region.height)
    tallest = _select_samples(regions, lambda region: region.height / region.width)
    is_sideways = sum(region.height - region.width for region in regions) > 0
    scores = {}
    for degrees in (90, 270, 0, 180) if is_sideways else (0, 180, 90, 270):
        samples = tallest if degrees % 180 else widest
        confidences = _read_confidences(pixels, samples, degrees)
        scores[degrees] = sum(confidence >= LEGIBLE_CONFIDENCE for confidence in confidences)
        is_legible = scores[degrees] >= max(CERTAIN_CHARACTER_COUNT, CERTAIN_SHARE * len(confidences))
        if is_legible and len(samples) * SAMPLE_LINE_HEIGHTS <= SAMPLE_TOTAL_HEIGHTS:
            return degrees
    best = max(scores, key=lambda degrees: scores[degrees] * (UPRIGHT_PREFERENCE if degrees == 0 else 1))
    # The recognizer also reads vertical writing, once it is turned anticlockwise. A page of stacked
    # fractions is therefore legible a quarter turn short of upright as well.
    next_degrees = (best + 90) % 360
    return next_degrees if scores[next_degrees] > scores[best] / 2 else best


def _select_samples(
    regions: list[TextRegion], measure_elongation: Callable[[TextRegion], float]
) -> list[TextRegion]:
    """Return the most elongated regions: a few lines, or many fragments."""
    ordered = sorted(regions, key=measure_elongation, reverse=True)
    totals = accumulate(min(measure_elongation(region), SAMPLE_LINE_HEIGHTS) for region in ordered)
    return [region for region, total in zip(ordered, totals, strict=True) if total <= SAMPLE_TOTAL_HEIGHTS]


def _read_confidences(pixels: Pixels, regions: list[TextRegion], degrees: int) -> list[float]:
    """Return the confidence of each letter or digit that is read once the regions are turned by `degrees`."""
    crops = [np.rot90(_crop_region(pixels, region), -degrees // 90) for region in regions]
    recognitions = map_concurrently(
        recognize_text, [crop[:, : SAMPLE_LINE_HEIGHTS * len(crop)] for crop in crops]
    )
    characters = [character for recognition in recognitions for character in recognition.characters]
    return [character.confidence for character in characters if _ORIENTED_CHARACTER.match(character.text)]


def measure_tilt_degrees(regions: list[TextRegion]) -> float:
    """Return how far the lines of an upright page are turned clockwise."""
    angles = [region.angle_degrees for region in regions if _is_line(region)]
    # The zeros outvote one or two stray lines.
    tilt = median([0, 0, *angles])
    return tilt if abs(tilt) >= MIN_TILT_DEGREES else 0


def _is_line(region: TextRegion) -> bool:
    return region.width > MIN_LINE_ELONGATION * region.height


def _crop_region(pixels: Pixels, region: TextRegion) -> Pixels:
    matrix = cv2.getRotationMatrix2D((region.center_x, region.center_y), region.angle_degrees, 1)
    shift = [[0, 0, region.width / 2 - region.center_x], [0, 0, region.height / 2 - region.center_y]]
    size = (math.ceil(region.width), math.ceil(region.height))
    return cv2.warpAffine(pixels, matrix + np.array(shift), size, borderMode=cv2.BORDER_REPLICATE)
