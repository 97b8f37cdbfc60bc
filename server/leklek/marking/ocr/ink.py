"""Separate the child's and the printer's ink from the paper and from a teacher's red pen."""

import cv2
import numpy as np

from leklek.marking.ocr.geometry import Pixels

# The paper's colour is estimated on a thumbnail of this many pixels a side, where strokes vanish.
PAPER_THUMBNAIL_SIZE = 200
PAPER_KERNEL = np.ones((5, 5), np.uint8)
# Levels (of 255) by which red must exceed green, relative to the paper, in a red stroke.
MIN_REDNESS = 28


def estimate_paper(channel: Pixels) -> Pixels:
    """Return what one channel of the photo would show with no ink: the paper and its shadows."""
    thumbnail = cv2.resize(channel, (PAPER_THUMBNAIL_SIZE, PAPER_THUMBNAIL_SIZE))
    paper = cv2.medianBlur(cv2.morphologyEx(thumbnail, cv2.MORPH_CLOSE, PAPER_KERNEL), 3)
    return cv2.resize(paper, channel.shape[::-1])


def erase_red_ink(pixels: Pixels) -> Pixels:
    """Return an RGB photo in grey, with red strokes replaced by the paper."""
    red, green, _ = cv2.split(pixels)
    paper = estimate_paper(red)
    relative_red = cv2.divide(red, paper, scale=255)
    redness = cv2.subtract(relative_red, cv2.divide(green, estimate_paper(green), scale=255))
    # Pencil under a red stroke or a highlighter darkens the red channel more than the red ink does.
    is_red = (redness > MIN_REDNESS) & (cv2.add(redness, redness) > cv2.bitwise_not(relative_red))
    return np.where(is_red, paper, red)
