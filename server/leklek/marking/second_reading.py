"""Read a field again from several crops, and let the readings vote.

Nothing here knows the expected answer, so it cannot steer what is read.
"""

from collections import Counter
from dataclasses import dataclass

from leklek.marking.layouts.fields import Field, Part
from leklek.marking.layouts.notation import format_maths
from leklek.marking.ocr.lines import Line, Strip, read_isolated_strip, read_strip

# A reading below this confidence is noise, and has no vote.
MIN_PLAUSIBLE_CONFIDENCE = 0.3
# The weight of a reading that leaves out a character, which is the recognizer's commonest error.
INCOMPLETE_READING_WEIGHT = 0.1
# Support is a mean over at least this many readings, so that one crop alone cannot earn a cross.
MIN_VOTE_WEIGHT = 3
# In field heights: how far a character's strokes lie from the position at which it is read,
# and how far that position may fall outside the field.
CHARACTER_REACH = 0.42
POSITION_TOLERANCE = 0.1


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
    View(0.15, 0.1, -0.05, stretch=1.6, erases_ruling=True),
)


@dataclass(frozen=True)
class Vote:
    text: str
    confidence: float
    # False when the field holds a stroke that no character of the reading accounts for.
    covers_ink: bool = True


@dataclass(frozen=True)
class Reading:
    text: str
    # The mean confidence in `text` over all the crops, from 0 to 1.
    support: float
    # Other texts that some crop gave.
    rivals: tuple[str, ...] = ()


def read_parts_again(parts: tuple[Part, ...]) -> Reading:
    readings = [Reading(part, support=1) if isinstance(part, str) else _read_field(part) for part in parts]
    texts = [reading.text for reading in readings]
    rivals = [
        format_maths("".join([*texts[:index], rival, *texts[index + 1 :]]))
        for index, reading in enumerate(readings)
        for rival in reading.rivals
    ]
    return Reading(format_maths("".join(texts)), min(reading.support for reading in readings), tuple(rivals))


def _read_field(field: Field) -> Reading:
    lines = [_read_view(field, view) for view in VIEWS]
    if field.kind.extract_value(field.first_reading).text:
        lines.append(field.first_reading)
    stem_positions = field.locate_stems()
    votes = [
        Vote(value.text, value.confidence, _covers_stems(line, stem_positions, field))
        for line, value in zip(lines, map(field.kind.extract_value, lines), strict=True)
    ]
    return count_votes(votes) or Reading("", support=1 if field.is_blank else 0)


def count_votes(votes: list[Vote]) -> Reading | None:
    """Return the best-supported text, or None when no vote is plausible."""
    votes = [vote for vote in votes if vote.confidence >= MIN_PLAUSIBLE_CONFIDENCE]
    if not votes:
        return None
    text_counts = Counter(vote.text for vote in votes)
    repeated_texts = [text for text, count in text_counts.items() if count > 1]
    shortened_texts = {shorter for text in repeated_texts for shorter in list_deletions(text)}
    weights = [
        1 if vote.covers_ink and vote.text not in shortened_texts else INCOMPLETE_READING_WEIGHT
        for vote in votes
    ]
    support = dict.fromkeys((vote.text for vote in votes), 0.0)
    for vote, weight in zip(votes, weights, strict=True):
        support[vote.text] += weight * vote.confidence / max(sum(weights), MIN_VOTE_WEIGHT)
    text = max(support, key=support.__getitem__)
    return Reading(text, support[text], tuple(rival for rival in text_counts if rival != text))


def list_deletions(text: str) -> list[str]:
    """Return `text` without each of its characters in turn."""
    return [text[:index] + text[index + 1 :] for index in range(len(text))]


def _covers_stems(line: Line, stem_positions: list[float], field: Field) -> bool:
    reach = CHARACTER_REACH * field.strip.box.height
    positions = [character.x for character in line.characters if character.text not in " ="]
    return all(any(abs(stem_x - x) <= reach for x in positions) for stem_x in stem_positions)


def _read_view(field: Field, view: View) -> Line:
    box = field.strip.box
    area = box.with_span(box.left - view.left_margin * box.height, box.right + view.right_margin * box.height)
    strip = Strip(field.strip.pixels, area.with_margin(0, view.vertical_margin * box.height))
    read_line = read_isolated_strip if view.erases_ruling else read_strip
    line = read_line(strip, field.kind.alphabet, view.stretch)
    left = box.left - max(field.kind.overrun, POSITION_TOLERANCE) * box.height
    return Line(tuple(character for character in line.characters if left <= character.x <= box.right))
