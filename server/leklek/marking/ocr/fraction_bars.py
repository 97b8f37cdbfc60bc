"""Find stacked fractions from the page's ink. The text detector splits and merges them unpredictably."""

from dataclasses import dataclass

import cv2
import numpy as np

from leklek.marking.ocr.geometry import Box, crop_box, enclose_boxes
from leklek.marking.ocr.ink import Strokes
from leklek.marking.ocr.shapes import is_dash

# The recognizer cannot read a smaller digit.
MIN_DIGIT_PIXELS = 7
# In bar widths: a bar is at least as wide as a narrow 1, and at most as wide as five digits.
MIN_DIGIT_HEIGHT = 0.25
MAX_DIGIT_HEIGHT = 2.2
# The share of a fraction's width that its bar spans.
MIN_BAR_SHARE = 0.75

# The lengths below are in digit heights. A numerator or denominator lies close to the bar and hardly
# beyond its ends, with nothing else beside it; a line of text over a minus sign or a rule does not.
MAX_BAR_CLEARANCE = 0.8
MAX_OVERHANG = 0.6
MIN_ISOLATION = 0.9
# An operator is about as wide as a digit, and centered on the bar.
MIN_OPERATOR_WIDTH = 0.33
MAX_OPERATOR_WIDTH = 1.5
MAX_OPERATOR_OFFSET = 0.35
# The terms of one expression are roughly level, and no further apart than this.
MAX_TERM_OFFSET = 0.8
MAX_TERM_GAP = 3
# Two digits and a bar, in handwriting that may be smaller or larger than the print.
MIN_FRACTION_HEIGHT = 1.9
MAX_FRACTION_HEIGHT = 4


@dataclass(frozen=True)
class FractionShape:
    numerator: Box
    denominator: Box

    @property
    def box(self) -> Box:
        return enclose_boxes([self.numerator, self.denominator])

    @property
    def bar_y(self) -> float:
        return (self.numerator.bottom + self.denominator.top) / 2

    @property
    def digit_height(self) -> float:
        return (self.numerator.height + self.denominator.height) / 2


def find_fraction_shapes(strokes: Strokes) -> list[FractionShape]:
    bars = [box for box in strokes.boxes if is_dash(box) and box.width >= MIN_DIGIT_PIXELS]
    shapes = [shape for bar in bars if (shape := _find_shape_at_bar(strokes, bar))]
    # A bar that touches a digit is found only in a row that has a clean fraction.
    for shape in list(shapes):
        for term in find_row_terms(strokes, shape):
            is_new = not any(term.contains_center(other.box) for other in shapes)
            is_tall = MIN_FRACTION_HEIGHT <= term.height / shape.digit_height <= MAX_FRACTION_HEIGHT
            if is_new and is_tall and (split_shape := _split_term(strokes, term)):
                shapes.append(split_shape)
    return shapes


def _find_shape_at_bar(strokes: Strokes, bar: Box) -> FractionShape | None:
    reach = MAX_DIGIT_HEIGHT * bar.width
    numerator = _find_number(strokes, bar, Box(bar.left, bar.top - reach, bar.right, bar.top))
    denominator = _find_number(strokes, bar, Box(bar.left, bar.bottom, bar.right, bar.bottom + reach))
    if not numerator or not denominator or not 1 / 2 <= numerator.height / denominator.height <= 2:
        return None
    shape = FractionShape(numerator, denominator)
    # A column sum's rule also has a number on each side, but no operator is level with it.
    row = bar.with_margin(MAX_TERM_GAP * shape.digit_height, MAX_OPERATOR_OFFSET * shape.digit_height)
    neighbors = [box for box in strokes.find_within(row) if box.measure_x_overlap(bar) <= 0]
    return shape if any(_is_operator(box, shape.digit_height) for box in neighbors) else None


def _is_operator(box: Box, digit_height: float) -> bool:
    """Return whether a stroke is flat or nearly square, and of an operator's size."""
    return box.width > 0.8 * box.height and MIN_OPERATOR_WIDTH < box.width / digit_height < MAX_OPERATOR_WIDTH


def _find_number(strokes: Strokes, bar: Box, area: Box) -> Box | None:
    """Return the digits of `area` that lie against the bar, unless their row goes on beyond it."""
    digits = [
        box
        for box in strokes.find_within(area)
        if max(MIN_DIGIT_HEIGHT * bar.width, MIN_DIGIT_PIXELS) <= box.height <= MAX_DIGIT_HEIGHT * bar.width
        and -box.measure_y_overlap(bar) <= MAX_BAR_CLEARANCE * box.height
    ]
    if not digits:
        return None
    number = enclose_boxes(digits)
    # Add the detached strokes of a digit, such as the top of a 5.
    nearby = strokes.find_within(number.with_margin(number.height / 4, number.height / 3))
    fragments = [box for box in nearby if box.width < bar.width and box.height < number.height]
    number = enclose_boxes([number, *filter(area.contains_center, fragments)])
    number = number.with_span(min(number.left, bar.left), max(number.right, bar.right))
    neighbors = [
        box
        for box in strokes.find_within(number.with_margin(MIN_ISOLATION * number.height, -number.height / 6))
        if box.height > number.height / 3 and not number.contains_center(box)
    ]
    return None if neighbors or number.width > bar.width + MAX_OVERHANG * number.height else number


def find_row_terms(strokes: Strokes, shape: FractionShape) -> list[Box]:
    """Return the groups of strokes, one above the other, that share the fraction's row."""
    band = Box(0, shape.box.top, strokes.ink.shape[1], shape.box.bottom).with_margin(
        0, shape.digit_height / 4
    )
    boxes = [box for box in strokes.find_within(band) if max(box.width, box.height) <= 2 * band.height]
    groups: list[Box] = []
    for box in sorted([shape.box, *boxes], key=lambda box: box.left):
        if groups and box.left < groups[-1].right:
            groups[-1] = enclose_boxes([groups[-1], box])
        else:
            groups.append(box)
    terms = [shape.box]
    for group in sorted(groups, key=lambda group: -group.measure_x_overlap(shape.box)):
        is_level = abs(group.center_y - shape.bar_y) <= MAX_TERM_OFFSET * shape.digit_height
        if is_level and -group.measure_x_overlap(enclose_boxes(terms)) <= MAX_TERM_GAP * shape.digit_height:
            terms.append(group)
    return terms


def _split_term(strokes: Strokes, term: Box) -> FractionShape | None:
    """Split a term at a stroke that crosses nearly all its width in its middle third."""
    row_widths = cv2.dilate(crop_box(strokes.ink, term), np.ones((3, 1), np.uint8)).sum(axis=1)
    third = len(row_widths) // 3
    middle = row_widths[third:-third]
    if middle.max() < MIN_BAR_SHARE * term.width:
        return None
    bar_y = term.top + third + float(np.median(np.flatnonzero(middle == middle.max()))) + 0.5
    clearance = term.height / 16
    return FractionShape(
        Box(term.left, term.top, term.right, bar_y - clearance),
        Box(term.left, bar_y + clearance, term.right, term.bottom),
    )
