"""Recognized text that remembers where each character is, so that any part can be read again."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import groupby, pairwise
from statistics import median

import numpy as np

from leklek.marking.ocr.geometry import Box, Pixels, crop_box, enclose_boxes
from leklek.marking.ocr.recognizer import LEGIBLE_CONFIDENCE, Recognition, recognize_text
from leklek.marking.ocr.shapes import crop_without_ruling

# In strip heights: no character reaches further from its center, so the rest of a gap is a space.
MAX_CHARACTER_REACH = 0.45
# Even in poor handwriting, this share of the characters is read with confidence.
MIN_LEGIBLE_SHARE = 0.4
# In strip heights: the recognizer ignores a character that touches the edge of its crop.
ISOLATION_PADDING = 0.3


@dataclass(frozen=True, eq=False)
class Strip:
    """The part of a gray page image that is read in one piece."""

    pixels: Pixels
    box: Box


@dataclass(frozen=True)
class PlacedCharacter:
    text: str
    confidence: float
    # The recognizer locates only the center, `x`. The edges lie halfway to the neighbors.
    x: float
    left: float
    right: float
    strip: Strip

    @property
    def box(self) -> Box:
        return self.strip.box.with_span(self.left, self.right)


@dataclass(frozen=True, eq=False)
class Line:
    """Characters in reading order; `text[index]` is `characters[index]`. An empty line has no box."""

    characters: tuple[PlacedCharacter, ...]

    @cached_property
    def text(self) -> str:
        return "".join(character.text for character in self.characters)

    @property
    def confidence(self) -> float:
        return min((character.confidence for character in self.characters), default=0)

    @property
    def legible_character_count(self) -> int:
        return sum(
            character.confidence >= LEGIBLE_CONFIDENCE and character.text != " "
            for character in self.characters
        )

    @property
    def is_legible(self) -> bool:
        """False for what the recognizer makes of a pattern, a drawing or a blur."""
        return self.legible_character_count >= MIN_LEGIBLE_SHARE * len(self.text.replace(" ", ""))

    @cached_property
    def box(self) -> Box:
        boxes = [
            run.characters[0].strip.box.with_span(run.characters[0].left, run.characters[-1].right)
            for run in self.split_by_strip()
        ]
        return boxes[0] if len(boxes) == 1 else enclose_boxes(boxes)

    @property
    def pixels(self) -> Pixels:
        """The page image from which most of the line's width was read."""
        return max(
            (character.strip for character in self.characters), key=lambda strip: strip.box.width
        ).pixels

    @property
    def text_height(self) -> float:
        """The height of the line's strip, which a stacked fraction or a second row does not increase."""
        return median(character.strip.box.height for character in self.characters)

    def slice_text(self, start: int, end: int | None = None) -> "Line":
        """Return the characters from `start` to `end`, without the spaces around them."""
        text = self.text[start:end]
        first_index = start + len(text) - len(text.lstrip())
        return Line(self.characters[first_index : first_index + len(text.strip())])

    def split_at(self, indexes: Iterable[int]) -> list["Line"]:
        parts = [
            self.slice_text(start, end) for start, end in pairwise([0, *sorted(indexes), len(self.text)])
        ]
        return [part for part in parts if part.text]

    def split_by_strip(self) -> list["Line"]:
        return [
            Line(tuple(run)) for _, run in groupby(self.characters, key=lambda character: character.strip)
        ]

    def with_text(self, text: str) -> "Line":
        """Return the line with `text`, which has the same length, in place of its own."""
        pairs = zip(self.characters, text, strict=True)
        return Line(tuple(old if old.text == new else replace(old, text=new) for old, new in pairs))


def join_lines(lines: Iterable[Line]) -> Line:
    """Concatenate lines with a space between them."""
    characters: list[PlacedCharacter] = []
    for line in lines:
        if characters and line.text:
            characters.append(replace(characters[-1], text=" ", left=characters[-1].right))
        characters.extend(line.characters)
    return Line(tuple(characters))


def read_strip(strip: Strip, alphabet: str | None = None, stretch: float = 1) -> Line:
    return place_characters(recognize_text(crop_box(strip.pixels, strip.box), alphabet, stretch), strip)


def read_isolated_strip(strip: Strip, alphabet: str, stretch: float) -> Line:
    """Read the strip's writing in black on white, without its ruling and with blank paper at both ends."""
    padding = round(ISOLATION_PADDING * strip.box.height)
    crop = np.pad(
        crop_without_ruling(strip.pixels, strip.box), ((0, 0), (padding, padding)), constant_values=255
    )
    padded_strip = Strip(strip.pixels, strip.box.with_margin(padding, 0))
    return place_characters(recognize_text(crop, alphabet, stretch), padded_strip)


def place_characters(recognition: Recognition, strip: Strip) -> Line:
    """Locate what was read from a strip. A gap becomes a space, which the recognizer often omits."""
    box = strip.box
    reach = MAX_CHARACTER_REACH * box.height
    characters: list[PlacedCharacter] = []
    previous_x = box.left
    for match in re.finditer(r"(?P<space>\s*)\S", recognition.text):
        character = recognition.characters[match.end() - 1]
        x = box.left + character.x
        left = max(x - reach, (previous_x + x) / 2 if characters else box.left)
        if characters:
            characters[-1] = replace(characters[-1], right=min(characters[-1].right, left))
            if match["space"] or left > characters[-1].right:
                characters.append(PlacedCharacter(" ", 1, left, characters[-1].right, left, strip))
        right = min(x + reach, box.right)
        characters.append(PlacedCharacter(character.text, character.confidence, x, left, right, strip))
        previous_x = x
    return Line(tuple(characters))
