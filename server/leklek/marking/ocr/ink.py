"""Separate the child's and the printer's ink from the paper and from a teacher's red pen."""

import cv2
import numpy as np

from leklek.marking.ocr.geometry import Box, Pixels

# The paper's color is estimated on a thumbnail of this many pixels a side, where strokes vanish.
PAPER_THUMBNAIL_SIZE = 200
PAPER_KERNEL = np.ones((5, 5), np.uint8)
# Red ink is pale in the red channel. What is left of it there is at most this many times the amount
# by which it is darker in the green channel, beyond the color noise (in levels of 255) of a JPEG.
RED_INK_GAIN = 3
COLOR_NOISE = 5
# Levels: anything darker is pencil or print under a red stroke or a highlighter, and must remain.
MAX_RED_INK_DARKNESS = 60
# Levels by which red ink is lighter in red than in green, and orange print in green than in blue.
MIN_REDNESS = 40
MIN_ORANGENESS = 15
# Levels (of 255): faint pencil is darker, and print that shows through from overleaf is lighter.
MIN_INK_DARKNESS = 28
MIN_STROKE_PIXELS = 7
STROKE_KERNEL = np.ones((5, 5), np.uint8)


def estimate_paper(channel: Pixels) -> Pixels:
    """Return what one channel of the photo would show with no ink: the paper and its shadows."""
    thumbnail = cv2.resize(channel, (PAPER_THUMBNAIL_SIZE, PAPER_THUMBNAIL_SIZE))
    paper = cv2.medianBlur(cv2.morphologyEx(thumbnail, cv2.MORPH_CLOSE, PAPER_KERNEL), 3)
    return cv2.resize(paper, channel.shape[::-1])


def erase_red_ink(pixels: Pixels) -> Pixels:
    """Return an RGB photo in gray, with red strokes faded into the paper."""
    channels = cv2.split(pixels)
    papers = [estimate_paper(channel) for channel in channels]
    red, green, blue = map(measure_darkness, channels, papers)
    residue = cv2.addWeighted(green, RED_INK_GAIN, red, -RED_INK_GAIN, -RED_INK_GAIN * COLOR_NOISE)
    darkness = cv2.subtract(red, np.minimum(residue, MAX_RED_INK_DARKNESS))
    is_orange = cv2.subtract(blue, green) > MIN_ORANGENESS
    return cv2.multiply(cv2.bitwise_not(np.where(is_orange, green, darkness)), papers[0], scale=1 / 255)


def has_red_ink(pixels: Pixels) -> bool:
    """Return whether an RGB crop holds a red stroke."""
    redness = pixels[..., 0].astype(np.int16) - pixels[..., 1]
    return bool(np.count_nonzero(redness > np.median(redness) + MIN_REDNESS) >= len(pixels))


def measure_darkness(gray: Pixels, paper: Pixels) -> Pixels:
    """Return how much of the paper's light each pixel absorbs, from 0 to 255."""
    return cv2.bitwise_not(cv2.divide(gray, paper, scale=255))


def find_ink(darkness: Pixels) -> Pixels:
    """Return a 0/1 mask of the strokes. Each is cut at half its own darkness, so that blur joins none."""
    stroke_darkness = cv2.dilate(darkness, STROKE_KERNEL)
    return ((darkness > MIN_INK_DARKNESS) & (darkness > stroke_darkness // 2)).astype(np.uint8)


class Strokes:
    """The connected strokes of a gray page."""

    def __init__(self, pixels: Pixels) -> None:
        self.ink = find_ink(measure_darkness(pixels, estimate_paper(pixels)))
        statistics = cv2.connectedComponentsWithStats(self.ink)[2][1:]
        rectangles = statistics[statistics[:, cv2.CC_STAT_AREA] >= MIN_STROKE_PIXELS, :4]
        self.boxes = [Box(x, y, x + width, y + height) for x, y, width, height in rectangles.tolist()]
        self._x, self._y = (rectangles[:, :2] + rectangles[:, 2:] / 2).T

    def find_within(self, area: Box) -> list[Box]:
        """Return the strokes whose center lies in `area`."""
        is_inside = (area.left <= self._x) & (self._x <= area.right)
        is_inside &= (area.top <= self._y) & (self._y <= area.bottom)
        return [self.boxes[index] for index in np.flatnonzero(is_inside)]
