"""Measure the ink around a strip, independently of what the recognizer reads there."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from leklek.marking.ocr.geometry import Box, Pixels, crop_box, enclose_boxes
from leklek.marking.ocr.ink import MIN_INK_DARKNESS, find_ink, measure_darkness

# Lengths are in text heights: the height of a detected line, which is about 1.6 times a digit's.
# Anything broader than a stroke is a shadow.
MAX_STROKE_WIDTH = 0.35
# No character has a stroke as long as these, so such a line is ruling or a teacher's mark.
MIN_RULE_LENGTH = 1.1
MIN_CROSSING_HEIGHT = 1.3
# Anything smaller than a glyph is a speck, and anything shorter than a digit is a sign or a carry.
MIN_GLYPH_SIZE = 0.16
MIN_DIGIT_HEIGHT = 0.45
# A stem is about a third of a digit's height, and may lean or curve by its sway.
MIN_STEM_HEIGHT = 0.22
STEM_SWAY = 0.07
# The paper that the recognizer expects around digits.
WRITING_MARGIN = 0.27
# A frame is larger than the loop of any digit. Its outline is erased broadly enough to take its blur.
MIN_FRAME_SIZE = 0.65
FRAME_OUTLINE_WIDTH = 0.18
# Width over height, which a slanted dash still reaches.
MIN_DASH_ELONGATION = 2.5
# The share of its enclosing rectangle or circle that a printed frame fills; a written 0 fills less.
MIN_FRAME_FILL = 0.88


@dataclass(frozen=True)
class Shapes:
    # Connected strokes, from left to right, that are neither rules nor frames.
    glyphs: list[Box]
    # The upright parts of the glyphs. Every digit has one, and a dash or an equals sign has none.
    stems: list[Box]
    # Long horizontal lines, such as underlines.
    rules: list[Box]
    # Answer boxes and circles.
    frames: list[Box]


def is_dash(glyph: Box) -> bool:
    return glyph.width >= MIN_DASH_ELONGATION * glyph.height


def find_shapes(pixels: Pixels, area: Box, text_height: float) -> Shapes:
    """Return the shapes whose center lies in `area`."""
    surroundings = area.with_margin(text_height, text_height / 2)
    ink = find_ink(_measure_crop_darkness(crop_box(pixels, surroundings), text_height))

    def locate_rectangles(rectangles: list[list[int]]) -> list[Box]:
        boxes = []
        for x, y, width, height in sorted(rectangles):
            left = surroundings.left + x
            top = surroundings.with_span(left, left + width).top + y
            if max(width, height) >= MIN_GLYPH_SIZE * text_height and height < ink.shape[0]:
                boxes.append(Box(left, top, left + width, top + height))
        return [box for box in boxes if area.contains_center(box)]

    writing = cv2.subtract(ink, _draw_ruling(ink, text_height))
    return Shapes(
        glyphs=locate_rectangles(_list_rectangles(writing)),
        stems=locate_rectangles(_list_rectangles(_find_upright_lines(writing, text_height, MIN_STEM_HEIGHT))),
        rules=locate_rectangles(_list_rectangles(_find_rules(ink, text_height))),
        frames=locate_rectangles([list(cv2.boundingRect(frame)) for frame in _find_frames(ink, text_height)]),
    )


def enclose_writing(pixels: Pixels, space: Box, text_height: float) -> Box | None:
    """Return the box around whatever digits are written in `space`."""
    glyphs = find_shapes(pixels, space, text_height).glyphs
    digits = [glyph for glyph in glyphs if glyph.height >= MIN_DIGIT_HEIGHT * text_height]
    margin = WRITING_MARGIN * text_height
    return enclose_boxes(digits).with_margin(margin, margin) if digits else None


def crop_without_ruling(pixels: Pixels, box: Box) -> Pixels:
    """Return the box's writing in black on white, without the lines around and across it."""
    margin = max(round(box.height / 2), 1)
    darkness = _measure_crop_darkness(crop_box(pixels, box.with_margin(margin, margin)), box.height)
    ink = find_ink(darkness)
    ruling = cv2.max(_draw_ruling(ink, box.height), _find_upright_lines(ink, box.height, MIN_CROSSING_HEIGHT))
    # Where a digit touches a line, the line is kept so that the digit stays whole.
    near_writing = cv2.dilate(cv2.subtract(ink, ruling), np.ones((5, 3), np.uint8))
    writing = np.where(ruling > near_writing, 0, darkness)[margin:-margin, margin:-margin]
    gain = 255 / max(float(np.percentile(writing, 99)), 2 * MIN_INK_DARKNESS)
    return cv2.bitwise_not(cv2.convertScaleAbs(writing, alpha=gain))


def _measure_crop_darkness(crop: Pixels, text_height: float) -> Pixels:
    kernel_size = max(round(MAX_STROKE_WIDTH * text_height), 5) | 1
    paper = cv2.morphologyEx(
        cv2.blur(crop, (3, 3)), cv2.MORPH_CLOSE, np.ones((kernel_size, kernel_size), np.uint8)
    )
    return measure_darkness(crop, paper)


def _find_rules(ink: Pixels, text_height: float) -> Pixels:
    # Thickening first lets a slightly slanted line count as horizontal.
    thickened = cv2.dilate(ink, np.ones((3, 1), np.uint8))
    kernel = np.ones((1, round(MIN_RULE_LENGTH * text_height) | 1), np.uint8)
    return cv2.morphologyEx(thickened, cv2.MORPH_OPEN, kernel)


def _find_upright_lines(ink: Pixels, text_height: float, min_length: float) -> Pixels:
    thickened = cv2.dilate(ink, np.ones((1, max(round(STEM_SWAY * text_height) | 1, 3)), np.uint8))
    return cv2.morphologyEx(
        thickened, cv2.MORPH_OPEN, np.ones((round(min_length * text_height) | 1, 1), np.uint8)
    )


def _find_frames(ink: Pixels, text_height: float) -> list[Pixels]:
    # Thickening closes the breaks in a thin outline.
    thickened = cv2.dilate(ink, np.ones((2, 2), np.uint8))
    contours, _ = cv2.findContours(thickened, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    frames: list[Pixels] = []
    for hull in sorted(map(cv2.convexHull, contours), key=cv2.contourArea, reverse=True):
        center, size, _ = cv2.minAreaRect(hull)
        is_nested = any(cv2.pointPolygonTest(frame, center, measureDist=False) > 0 for frame in frames)
        if min(size) >= MIN_FRAME_SIZE * text_height and not is_nested and _is_frame(hull, thickened):
            frames.append(hull)
    return frames


def _is_frame(hull: Pixels, ink: Pixels) -> bool:
    """Return whether `hull` is a rectangle or a circle, with ink all the way round."""
    enclosing_area = min(math.prod(cv2.minAreaRect(hull)[1]), math.pi * cv2.minEnclosingCircle(hull)[1] ** 2)
    outline = cv2.polylines(np.zeros_like(ink), [hull], True, (1,))
    inked_share = cv2.mean(cv2.dilate(ink, np.ones((3, 3), np.uint8)), outline)[0]
    return min(cv2.contourArea(hull) / enclosing_area, inked_share) >= MIN_FRAME_FILL


def _draw_ruling(ink: Pixels, text_height: float) -> Pixels:
    """Return a mask of the rules, the frames, and the thin upright lines that join two rules."""
    rules = _find_rules(ink, text_height)
    outline_width = max(round(FRAME_OUTLINE_WIDTH * text_height), 3)
    ruling = cv2.polylines(rules.copy(), _find_frames(ink, text_height), True, (1,), outline_width)
    for x, y, width, height in _list_rectangles(cv2.subtract(ink, rules)):
        ends = rules[[max(y - 1, 0), min(y + height, len(rules) - 1)], x : x + width]
        if width <= outline_width and ends.any(axis=1).all():
            ruling[y : y + height, max(x - 1, 0) : x + width + 1] = 1
    return ruling


def _list_rectangles(mask: Pixels) -> list[list[int]]:
    """Return x, y, width and height of each connected part of `mask`."""
    rectangles: list[list[int]] = cv2.connectedComponentsWithStats(mask)[2][1:, :4].tolist()
    return rectangles
