"""Separate question numbers from the text after them. A number must fit the page's numbering to be one."""

import re
from dataclasses import dataclass
from itertools import permutations

from leklek.marking.layouts.notation import normalize_line
from leklek.marking.ocr.lines import Line
from leklek.marking.structure.labels import Label, LabelRank, are_in_one_column, match_label
from leklek.marking.structure.wording import EXAMPLE, LEADING_VERB, MARKS_EACH, PRINTED_MARKS, PROSE

# Down a column of questions, at least this share of the numbers rise. Decimals rise by chance only.
MIN_RISING_SHARE = 0.8
# Neighboring labels may differ by this much, which allows for one that was not read.
MAX_NUMBER_STEP = 2

# The label of the next column's question, where the detector has joined two columns.
_INNER_LABEL = re.compile(r"(?<=[^Q=.][\s|])(?:Q ?\d+\.|\(\d\d?\) ?[\d(]|[1-9]\d?\. |[①-⑳㉑-㉟] ?\w)")
_QUESTION_CONTENT = re.compile(r"[^\W\d①-⑳㉑-㉟]{3}|\d *[-+×÷=]")


@dataclass(frozen=True)
class NumberedLines:
    labels: list[Label]
    # The page's lines without their labels.
    lines: list[Line]


def separate_labels(page_lines: list[Line]) -> NumberedLines:
    pieces = [piece for line in page_lines for piece in _split_line(normalize_line(line))]
    candidates = {piece: label for piece in pieces if (label := match_label(piece))}
    ordered = sorted(candidates.values(), key=lambda label: label.box.top)
    accepted = _select_punctuated_labels(ordered) + _select_bare_labels(ordered, pieces)
    labels, lines = [], []
    for piece in pieces:
        label = candidates[piece] if candidates.get(piece) in accepted else _recover_label(piece, accepted)
        part_label = label and match_label(label.rest)
        piece_labels = [label] if label else []
        if label and part_label and part_label.rank > label.rank:
            piece_labels.append(part_label)
        labels += piece_labels
        lines.append(piece_labels[-1].rest if piece_labels else piece)
    return NumberedLines(labels, [normalize_line(part) for line in lines for part in _split_after_verb(line)])


def _split_after_verb(line: Line) -> list[Line]:
    verb = LEADING_VERB.match(line.text)
    return line.split_at([verb.end()] if verb else [])


def _split_line(line: Line) -> list[Line]:
    """Cut off a question's printed marks, the word "Example", and the next column's question."""
    own_marks = [match for match in PRINTED_MARKS.finditer(line.text) if not MARKS_EACH.search(match[0])]
    indexes = [index for match in own_marks for index in match.span()]
    indexes += [match.start() for match in _INNER_LABEL.finditer(line.text)]
    if example := EXAMPLE.match(line.text):
        indexes.append(example.end())
    return line.split_at(indexes)


def _select_punctuated_labels(candidates: list[Label]) -> list[Label]:
    labels = [label for label in candidates if not label.is_bare]
    is_page_numbered = _do_numbers_rise([label for label in labels if label.rank is LabelRank.NUMBER])

    def is_accepted(label: Label) -> bool:
        steps = [abs(other.number - label.number) for other in labels if other.rank is label.rank]
        has_neighbor = any(0 < step <= MAX_NUMBER_STEP for step in steps)
        if label.may_be_operand:
            follows_label = any(other.precedes_box(label.box) for other in labels)
            return is_page_numbered and has_neighbor and not follows_label
        return has_neighbor or bool(_QUESTION_CONTENT.search(label.rest.text))

    return list(filter(is_accepted, labels))


def _do_numbers_rise(labels: list[Label]) -> bool:
    rises = []
    for index, label in enumerate(labels):
        column = [other for other in labels[index + 1 :] if are_in_one_column(label.box, other.box)]
        # A new section restarts at 1.
        if column and column[0].number != 1:
            rises.append(column[0].number > label.number)
    return sum(rises) >= MIN_RISING_SHARE * len(rises)


def _select_bare_labels(candidates: list[Label], lines: list[Line]) -> list[Label]:
    """Accept bare numbers that count up down a column, each with a sentence after it."""
    word_boxes = [line.box for line in lines if PROSE.search(line.text)]
    labels = [
        label
        for label in candidates
        if label.is_bare
        and any(box.right > label.box.right and box.measure_y_overlap(label.box) > 0 for box in word_boxes)
    ]
    pairs = [
        (upper, lower)
        for upper, lower in permutations(labels, 2)
        if 0 < lower.number - upper.number <= MAX_NUMBER_STEP
        and lower.box.top > upper.box.top
        and are_in_one_column(upper.box, lower.box)
    ]
    return [label for label in labels if any(label in pair for pair in pairs)]


def _recover_label(line: Line, labels: list[Label]) -> Label | None:
    """Find a misread number, as in "15152−13" for "15) 52−13", from the labels above and below it."""
    start = line.characters[0].box
    column = [label for label in labels if abs(label.box.left - start.left) <= label.box.height / 2]
    above = next((label for label in reversed(column) if label.box.center_y < start.top), None)
    below = next((label for label in column if label.box.center_y > start.bottom), None)
    if "=" not in line.text or not above or not below or above.rank is not below.rank:
        return None
    share = (start.center_y - above.box.center_y) / (below.box.center_y - above.box.center_y)
    number = round(above.number + share * (below.number - above.number))
    if any((label.rank, label.number) == (above.rank, number) for label in labels):
        return None
    right = start.left + above.box.width + share * (below.box.width - above.box.width)
    rest = line.slice_text(sum(character.x <= right for character in line.characters))
    return Label(str(number), number, above.rank, start.with_span(start.left, right), rest)
