"""Read a field again from several crops, and let the readings vote.

Nothing here knows the expected answer, so it cannot steer what is read.
"""

from collections import defaultdict
from dataclasses import dataclass

from leklek.marking.layouts.fields import Field, Part
from leklek.marking.layouts.notation import format_maths
from leklek.marking.ocr.geometry import crop_box
from leklek.marking.ocr.lines import Line, Strip, place_characters
from leklek.marking.ocr.recogniser import recognise_text
from leklek.marking.ocr.shapes import crop_without_ruling, find_shapes

# The mean confidence, over all crops, that the winning text needs before it can earn a cross.
MIN_CERTAIN_SUPPORT = 0.7
# Any other text with this much confidence in one crop is a reasonable doubt.
MIN_RIVAL_CONFIDENCE = 0.6
# In field heights: a smaller mark is a dot, a carry or a smudge.
MIN_DIGIT_HEIGHT = 0.3
CHARACTER_REACH = 0.42


@dataclass(frozen=True)
class View:
    """One way to crop a field. Margins are in field heights."""

    left_margin: float
    right_margin: float
    vertical_margin: float
    stretch: float
    erases_ruling: bool = False


VIEWS = (
    View(1.5, 0.3, 0, stretch=1.3),
    View(0.05, 0.2, 0.12, stretch=1.6),
    View(0.6, 0.3, -0.08, stretch=1),
    View(0.05, 0.2, 0.04, stretch=1.15, erases_ruling=True),
)


@dataclass(frozen=True)
class Reading:
    text: str
    is_certain: bool


def read_parts_again(parts: tuple[Part, ...]) -> Reading:
    readings = [
        Reading(part, is_certain=True) if isinstance(part, str) else read_field_again(part) for part in parts
    ]
    text = format_maths("".join(reading.text for reading in readings))
    return Reading(text, all(reading.is_certain for reading in readings))


def read_field_again(field: Field) -> Reading:
    lines = [_read_view(field, view) for view in VIEWS]
    if field.kind.extract_value(field.first_reading).text:
        lines.append(field.first_reading)
    values = {line: field.kind.extract_value(line) for line in lines}
    support: dict[str, float] = defaultdict(float)
    for line, value in values.items():
        support[value.text] += value.confidence / len(values) * (0.2 if has_unread_ink(field, line) else 1)
    text = max(support, key=support.__getitem__)
    if max(value.confidence for value in values.values()) < 0.3:
        return Reading(
            "", is_certain=not has_unread_ink(field, Line(())) and not field.first_reading.text.strip("_() .")
        )
    has_rival = any(
        value.text != text and value.confidence >= MIN_RIVAL_CONFIDENCE for value in values.values()
    )
    return Reading(text, support[text] >= MIN_CERTAIN_SUPPORT and not has_rival)


def has_unread_ink(field: Field, line: Line) -> bool:
    """Return whether the field holds an upright stroke that no character of `line` accounts for."""
    box = field.strip.box
    area = box.with_span(box.left - field.kind.overrun * box.height, box.right).with_margin(
        0, -box.height / 8
    )
    positions = [character.x for character in line.characters if character.text not in " ="]
    return any(
        all(abs(stem.centre_x - x) > CHARACTER_REACH * box.height for x in positions)
        for stem in find_shapes(field.strip.pixels, area, box.height).stems
    )


def _read_view(field: Field, view: View) -> Line:
    box = field.strip.box
    area = box.with_span(box.left - view.left_margin * box.height, box.right + view.right_margin * box.height)
    strip = Strip(field.strip.pixels, area.with_margin(0, view.vertical_margin * box.height))
    crop = (crop_without_ruling if view.erases_ruling else crop_box)(strip.pixels, strip.box)
    line = place_characters(recognise_text(crop, field.kind.alphabet, view.stretch), strip)
    return Line(
        tuple(
            character
            for character in line.characters
            if box.left - 0.1 * box.height <= character.x <= box.right
        )
    )
