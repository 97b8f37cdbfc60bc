"""Turn a photo upright and level its text."""

import math
from dataclasses import dataclass
from statistics import fmean, median

import cv2
import numpy as np
from numpy.typing import NDArray

from leklek.marking.ocr.detector import TextRegion
from leklek.marking.ocr.geometry import Box, Pixels
from leklek.marking.ocr.recogniser import map_concurrently, recognise_text
from leklek.marking.types import BoundingBox

# Length over thickness from which a region shows the direction of its text.
MIN_LINE_ELONGATION = 2
# The longest lines, cut to this many heights, are read both ways up.
SAMPLE_LINE_COUNT = 6
SAMPLE_LINE_HEIGHTS = 4
# A mean confidence that upside-down text does not reach, so the other way up need not be read.
CERTAIN_LEGIBILITY = 0.95
# Below this tilt the page is not resampled, which would only blur it.
MIN_TILT_DEGREES = 1.5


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
        centre = ((self.width - 1) / 2, (self.height - 1) / 2)
        matrix = np.array(cv2.getRotationMatrix2D(centre, -self.degrees, 1), dtype=np.float64)
        matrix[:, 2] += (np.array(self.canvas_size) - (self.width, self.height)) / 2
        return matrix

    def rotate_pixels(self, pixels: Pixels) -> Pixels:
        return cv2.warpAffine(pixels, self.matrix, self.canvas_size, borderMode=cv2.BORDER_REPLICATE)

    def rotate_region(self, region: TextRegion) -> TextRegion:
        centre_x, centre_y = (self.matrix @ (region.centre_x, region.centre_y, 1)).tolist()
        angle = region.angle_degrees + self.degrees
        quarter_turns = round(angle / 90)
        width, height = (region.height, region.width) if quarter_turns % 2 else (region.width, region.height)
        return TextRegion(centre_x, centre_y, width, height, angle - 90 * quarter_turns)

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
    horizontal_length = sum(region.width for region in regions if _is_line(region))
    vertical_length = sum(
        region.height for region in regions if region.height > MIN_LINE_ELONGATION * region.width
    )
    degrees = 90 if vertical_length > horizontal_length else 0
    crops = sorted(
        (np.rot90(_crop_region(pixels, region), -degrees // 90) for region in regions),
        key=lambda crop: -crop.shape[1],
    )
    samples = [crop[:, : SAMPLE_LINE_HEIGHTS * crop.shape[0]] for crop in crops[:SAMPLE_LINE_COUNT]]
    upright_score = fmean(map_concurrently(_score_legibility, samples))
    if upright_score >= CERTAIN_LEGIBILITY:
        return degrees
    inverted_score = fmean(map_concurrently(_score_legibility, [np.rot90(sample, 2) for sample in samples]))
    return degrees + 180 if inverted_score > upright_score else degrees


def measure_tilt_degrees(regions: list[TextRegion]) -> float:
    """Return how far the lines of an upright page are turned clockwise."""
    angles = [region.angle_degrees for region in regions if _is_line(region)]
    # The zeros outvote one or two stray lines.
    tilt = median([0, 0, *angles])
    return tilt if abs(tilt) >= MIN_TILT_DEGREES else 0


def _is_line(region: TextRegion) -> bool:
    return region.width > MIN_LINE_ELONGATION * region.height


def _crop_region(pixels: Pixels, region: TextRegion) -> Pixels:
    matrix = cv2.getRotationMatrix2D((region.centre_x, region.centre_y), region.angle_degrees, 1)
    shift = [[0, 0, region.width / 2 - region.centre_x], [0, 0, region.height / 2 - region.centre_y]]
    size = (math.ceil(region.width), math.ceil(region.height))
    return cv2.warpAffine(pixels, matrix + np.array(shift), size, borderMode=cv2.BORDER_REPLICATE)


def _score_legibility(crop: Pixels) -> float:
    return fmean([character.confidence for character in recognise_text(crop).characters] or [0])
