"""Read a formula's symbols from one line, on which its fractions and exponents are laid flat.

The recognizer does poorly on a lone symbol, so the line starts and ends with a printed digit.
Several views then vote on each symbol.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain, pairwise

import cv2
import numpy as np

from leklek.marking.ocr.geometry import Pixels
from leklek.marking.ocr.recognizer import recognize_text
from leklek.marking.practice_sheet.boxes import BoxContent
from leklek.marking.practice_sheet.formulas import Segment
from leklek.marking.practice_sheet.readings import Reading, add_margins, elect_reading

# Pixels.
LINE_HEIGHT = 48
PRINT_SIZE = 56
PRINT_BASELINE = 45
END_MARGIN = 12
# The recognizer places a character this many pixels to the left of its center.
POSITION_BIAS = 3
# Of 255: a paler pixel is the blur between two symbols.
MAX_INK_LEVEL = 190
PRINT_FONT = cv2.FONT_HERSHEY_SIMPLEX
PRINTED_SIGNS = ("-", ".")
# The weight of a view that reads nothing where there is ink, which is the recognizer's commonest error.
SKIPPED_SYMBOL_CONFIDENCE = 0.15
# A final answer has no times sign, so one is the letter x.
EQUIVALENT_CHARACTERS = str.maketrans("×²³⁴⁵⁶⁷⁸⁹", "x23456789")


@dataclass(frozen=True)
class View:
    context_digit: str
    # In line heights: the paper between symbols, and above and below them.
    gap: float
    margin: float
    stretch: float


VIEWS = (
    View("3", gap=0.1, margin=0.2, stretch=1),
    View("8", gap=0.25, margin=0.35, stretch=1.3),
    View("5", gap=0.2, margin=0.15, stretch=1.15),
    View("2", gap=0.15, margin=0.5, stretch=1.1),
)


def read_segments(content: BoxContent, segments: Sequence[Segment], alphabet: str) -> Reading:
    tiles_by_segment = [_create_tiles(content, segment) for segment in segments]
    tiles = list(chain(*tiles_by_segment))
    tile_readings = map(
        elect_reading, zip(*(_read_tiles(tiles, alphabet, view) for view in VIEWS), strict=True)
    )
    symbols = []
    for segment, segment_tiles in zip(segments, tiles_by_segment, strict=True):
        readings = [next(tile_readings) for _ in segment_tiles]
        symbols += [Reading(segment, support=1)] if isinstance(segment, str) else readings
    return Reading(
        "".join(symbol.text for symbol in symbols), min((symbol.support for symbol in symbols), default=0)
    )


def _create_tiles(content: BoxContent, segment: Segment) -> list[Pixels]:
    """Return the segment at the line's height, cut wherever no ink is in the way."""
    if isinstance(segment, str):
        return [_print_character(segment)] if segment in PRINTED_SIGNS else []
    run = content.draw_strokes(segment)
    width = math.ceil(run.shape[1] * LINE_HEIGHT / run.shape[0])
    run = cv2.resize(run, (width, LINE_HEIGHT), interpolation=cv2.INTER_CUBIC)
    has_ink = np.pad(run.min(axis=0) < MAX_INK_LEVEL, 1)
    spans = np.flatnonzero(np.diff(has_ink)).reshape(-1, 2)
    return [run[:, max(left - 1, 0) : right + 1] for left, right in spans]


def _print_character(character: str) -> Pixels:
    pixels = np.full((LINE_HEIGHT, 2 * LINE_HEIGHT), 255, np.uint8)
    scale = cv2.getFontScaleFromHeight(PRINT_FONT, PRINT_SIZE)
    cv2.putText(pixels, character, (0, PRINT_BASELINE), PRINT_FONT, scale, (0,), lineType=cv2.LINE_AA)
    left, _, width, _ = cv2.boundingRect(cv2.bitwise_not(pixels))
    return pixels[:, left : left + width]


def _read_tiles(tiles: Sequence[Pixels], alphabet: str, view: View) -> list[Reading]:
    digit = _print_character(view.context_digit)
    margin, half_gap = round(view.margin * LINE_HEIGHT), round(view.gap * LINE_HEIGHT / 2)
    cells = [add_margins(tile, half_gap, margin) for tile in (digit, *tiles, digit)]
    characters = recognize_text(
        add_margins(np.hstack(cells), END_MARGIN, 0), alphabet, view.stretch
    ).characters
    if len(characters) == len(cells):
        groups = [[character] for character in characters]
    else:
        edges = END_MARGIN + np.cumsum([0, *(cell.shape[1] for cell in cells)])
        groups = [
            [character for character in characters if left <= character.x + POSITION_BIAS < right]
            for left, right in pairwise(edges)
        ]
    return [
        Reading(
            "".join(character.text for character in group).translate(EQUIVALENT_CHARACTERS),
            min((character.confidence for character in group), default=SKIPPED_SYMBOL_CONFIDENCE),
        )
        for group in groups[1:-1]
    ]
