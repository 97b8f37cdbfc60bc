"""Lift the handwriting out of an answer box."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from leklek.marking.ocr.geometry import Box, Pixels, enclose_boxes
from leklek.marking.ocr.ink import find_ink, measure_darkness
from leklek.marking.practice_sheet.alignment import PIXELS_PER_MM, AlignedPage
from leklek.marking.practice_sheet.types import Rectangle

# Curled paper moves a box this far from where the corner markers put it.
SEARCH_MARGIN_MM = 4
# The lengths below are in pixels of the crop.
OUTLINE_WIDTH = 3
OUTLINE_CLEARANCE = 6
MIN_STROKE_AREA = 8
# The part of the interior that no piece of a bent outline reaches.
CENTER = np.s_[4:-4, 4:-4]
# Wider than any stroke, so closing with it leaves only the paper.
PAPER_KERNEL = np.ones((25, 25), np.uint8)
HALO_KERNEL = np.ones((3, 3), np.uint8)
# The share of the outline that must show for the box to count as found.
MIN_OUTLINE_COVERAGE = 0.8
# This much of anything darker than the paper's grain may be faint pencil, so the box is not surely blank.
MAX_BLANK_SMUDGE_AREA = 40
PAPER_GRAIN_DARKNESS = 16


@dataclass(frozen=True, eq=False)
class Stroke:
    """A connected piece of ink. `mask` covers the whole answer box."""

    box: Box
    mask: Pixels


@dataclass(frozen=True)
class BoxContent:
    darkness: Pixels
    strokes: list[Stroke]

    @property
    def is_blank(self) -> bool:
        smudge_area = int(np.count_nonzero(self.darkness[CENTER] > PAPER_GRAIN_DARKNESS))
        return not self.strokes and smudge_area <= MAX_BLANK_SMUDGE_AREA

    @property
    def touches_outline(self) -> bool:
        height, width = self.darkness.shape
        extent = enclose_strokes(self.strokes)
        return bool(min(extent.left, extent.top, width - extent.right, height - extent.bottom) == 0)

    def draw_strokes(self, strokes: Sequence[Stroke]) -> Pixels:
        """Return only `strokes`, in full contrast on white, cropped to their extent."""
        mask = cv2.dilate(np.max([stroke.mask for stroke in strokes], axis=0), HALO_KERNEL)
        left, top, width, height = cv2.boundingRect(mask)
        darkness = (self.darkness * mask)[top : top + height, left : left + width]
        return cv2.bitwise_not(cv2.convertScaleAbs(darkness, alpha=255 / darkness.max()))


def enclose_strokes(strokes: Sequence[Stroke]) -> Box:
    return enclose_boxes(stroke.box for stroke in strokes)


def find_strokes(ink: Pixels) -> list[Stroke]:
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(ink)
    return [
        Stroke(Box(left, top, left + width, top + height), (labels == label).astype(np.uint8))
        for label, (left, top, width, height, area) in enumerate(statistics.tolist())
        if label > 0 and area >= MIN_STROKE_AREA
    ]


def extract_box_content(page: AlignedPage, area: Rectangle) -> BoxContent | None:
    """Return what is inside the box printed at `area`, or None if the photo does not show its outline."""
    crop = page.crop_area(area.with_margin(SEARCH_MARGIN_MM))
    darkness = measure_darkness(crop, cv2.morphologyEx(cv2.blur(crop, (5, 5)), cv2.MORPH_CLOSE, PAPER_KERNEL))
    height, width = (round(length * PIXELS_PER_MM) + OUTLINE_WIDTH for length in (area.height, area.width))
    outline = np.ones((height, width), np.uint8)
    outline[OUTLINE_WIDTH:-OUTLINE_WIDTH, OUTLINE_WIDTH:-OUTLINE_WIDTH] = 0
    left, top = cv2.minMaxLoc(cv2.matchTemplate(darkness, outline, cv2.TM_CCORR))[3]
    ink = find_ink(darkness)
    window = np.s_[top : top + height, left : left + width]
    if cv2.dilate(ink, HALO_KERNEL, iterations=2)[window][outline == 1].mean() < MIN_OUTLINE_COVERAGE:
        return None
    interior = np.s_[OUTLINE_CLEARANCE:-OUTLINE_CLEARANCE, OUTLINE_CLEARANCE:-OUTLINE_CLEARANCE]
    strokes = [stroke for stroke in find_strokes(ink[window][interior]) if stroke.mask[CENTER].any()]
    return BoxContent(darkness[window][interior], strokes)
