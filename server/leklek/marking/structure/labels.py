"""Separate printed question numbers from the text that follows them."""

import re
import unicodedata
from dataclasses import dataclass
from enum import IntEnum
from itertools import permutations

from leklek.marking.layouts.notation import normalize_line
from leklek.marking.ocr.geometry import Box
from leklek.marking.ocr.lines import Line
from leklek.marking.structure.wording import EXAMPLE, PRINTED_MARKS, WORD

# Down a column of questions, at least this share of the numbers rise. Decimals rise by chance only.
MIN_RISING_SHARE = 0.8
# In label heights: how far the labels of one column stray from each other on a tilted page.
MAX_COLUMN_DRIFT = 1.5

_LABEL = re.compile(
    r"""
    [-*★☆•]? \s*
    (?: Q \s*\.?\s* (?P<prefixed>\d{1,3}) \s*\.?
      | (?P<dotted>[1-9]\d?) \s* (?: [.、](?![.…]) | \)(?!\s*[\d.\s]*\d$) )    # "3)18" is a long division
      | \( \s* (?P<bracketed>\d{1,2}) \s* \) (?!\s*[+×÷=]|-)                  # "(3) + 5" is a filled blank
      | (?P<circled>[①-⑳])
      | \(? (?P<letter>[a-h]) \)
      | (?P<bare>[1-9]\d?) (?= $ | \s* [A-Za-z?:\u4e00-\u9fff] [^=]* $ )
    )
    """,
    re.VERBOSE,
)
_INNER_LABEL = re.compile(r"(?<=[\s|])(?:Q ?\d+\.|\(\d\d?\) \d|[1-9]\d?\. |[①-⑳] ?\w)")


class LabelRank(IntEnum):
    """A label may number a part of a question whose label has a lower rank."""

    NUMBER = 0
    BRACKETED = 1
    LETTER = 2


@dataclass(frozen=True, eq=False)
class Label:
    text: str
    number: int
    rank: LabelRank
    box: Box


@dataclass(frozen=True)
class LabelledLines:
    labels: list[Label]
    lines: list[Line]


@dataclass(frozen=True)
class _Candidate:
    label: Label
    rest: Line
    # As in "1.25×4", which is question 1 or a decimal.
    is_ambiguous: bool = False
    # A number with no punctuation, as in "2 David likes noodles."
    is_bare: bool = False


def separate_labels(page_lines: list[Line]) -> LabelledLines:
    pieces = [piece for line in page_lines for piece in _split_line(normalize_line(line))]
    candidates = {piece: candidate for piece in pieces if (candidate := _match_label(piece))}
    accepted = _select_labels([candidate for candidate in candidates.values() if not candidate.is_bare])
    accepted |= _select_bare_labels(
        [candidate for candidate in candidates.values() if candidate.is_bare], pieces
    )
    labels, lines = [], []
    for piece in pieces:
        candidate = candidates.get(piece)
        if candidate and candidate.label in accepted:
            labels.append(candidate.label)
            piece = candidate.rest
            if (part := _match_label(piece)) and part.label.rank > candidate.label.rank:
                labels.append(part.label)
                piece = part.rest
        elif recovered := _recover_label(piece, accepted):
            labels.append(recovered.label)
            piece = recovered.rest
        if piece.text:
            lines.append(normalize_line(piece))
    return LabelledLines(labels, lines)


def are_in_one_column(first: Box, second: Box) -> bool:
    return abs(first.left - second.left) <= MAX_COLUMN_DRIFT * max(first.height, second.height)


def _split_line(line: Line) -> list[Line]:
    """Cut off printed marks, the word "Example", and the next column's question."""
    indexes = [index for match in PRINTED_MARKS.finditer(line.text) for index in match.span()]
    indexes += [
        match.start()
        for match in _INNER_LABEL.finditer(line.text)
        if not re.search(r"[Q=.]\s*$", line.text[: match.start()])
    ]
    if example := EXAMPLE.match(line.text):
        indexes.append(example.end())
    return line.split_at(indexes)


def _match_label(line: Line) -> _Candidate | None:
    match = _LABEL.match(line.text)
    if not match:
        return None
    box = line.slice_text(0, match.end()).box
    if letter := match["letter"]:
        label = Label(letter, ord(letter) - ord("a") + 1, LabelRank.LETTER, box)
    elif digits := match["prefixed"] or match["dotted"] or match["bare"]:
        label = Label(digits, int(digits), LabelRank.NUMBER, box)
    else:
        number = int(match["bracketed"] or unicodedata.numeric(match["circled"]))
        label = Label(str(number), number, LabelRank.BRACKETED, box)
    is_ambiguous = bool(match["dotted"] and re.match(r"\.\d", line.text[match.end() - 1 :]))
    return _Candidate(label, line.slice_text(match.end()), is_ambiguous, is_bare=bool(match["bare"]))


def _select_labels(candidates: list[_Candidate]) -> set[Label]:
    """Accept an ambiguous or lone number only where it continues the page's numbering."""
    labels = [candidate.label for candidate in candidates]
    is_page_numbered = _do_numbers_rise([label for label in labels if label.rank is LabelRank.NUMBER])
    accepted = set()
    for candidate in candidates:
        label = candidate.label
        has_neighbour = any(
            other.rank is label.rank and 0 < abs(other.number - label.number) <= 2 for other in labels
        )
        if candidate.is_ambiguous:
            is_accepted = (
                is_page_numbered
                and has_neighbour
                and not any(_precedes(other.box, label.box) for other in labels)
            )
        else:
            is_accepted = has_neighbour or bool(candidate.rest.text) or label.number == 1
        if is_accepted:
            accepted.add(label)
    return accepted


def _select_bare_labels(candidates: list[_Candidate], lines: list[Line]) -> set[Label]:
    """Accept bare numbers that count up down a column, each with words after it."""
    word_starts = [line.characters[0].box for line in lines if WORD.search(line.text)]
    labels = [
        candidate.label
        for candidate in candidates
        if WORD.search(candidate.rest.text)
        or any(_precedes(candidate.label.box, start) for start in word_starts)
    ]
    return {
        label
        for upper, lower in permutations(labels, 2)
        if lower.number == upper.number + 1
        and lower.box.top > upper.box.top
        and are_in_one_column(upper.box, lower.box)
        for label in (upper, lower)
    }


def _recover_label(line: Line, labels: set[Label]) -> _Candidate | None:
    """Find a misread number, as in "15152−13" for "15) 52−13", from the labels above and below it."""
    start = line.characters[0].box
    column = [label for label in labels if abs(label.box.left - start.left) <= label.box.height / 2]
    above = max(
        (label for label in column if label.box.centre_y < start.top),
        key=lambda label: label.box.top,
        default=None,
    )
    below = min(
        (label for label in column if label.box.centre_y > start.bottom),
        key=lambda label: label.box.top,
        default=None,
    )
    if "=" not in line.text or not above or not below or above.rank is not below.rank:
        return None
    share = (start.centre_y - above.box.centre_y) / (below.box.centre_y - above.box.centre_y)
    number = round(above.number + share * (below.number - above.number))
    if any((label.rank, label.number) == (above.rank, number) for label in labels):
        return None
    right = start.left + above.box.width + share * (below.box.width - above.box.width)
    length = sum(character.x <= right for character in line.characters)
    label = Label(str(number), number, above.rank, start.with_span(start.left, right))
    return _Candidate(label, line.slice_text(length))


def _precedes(first: Box, second: Box) -> bool:
    return first.with_span(first.right, first.right + 3 * first.height).contains_centre(second)


def _do_numbers_rise(labels: list[Label]) -> bool:
    ordered = sorted(labels, key=lambda label: label.box.top)
    rises = [
        below.number > label.number or below.number == 1
        for index, label in enumerate(ordered)
        if (
            below := next(
                (other for other in ordered[index + 1 :] if are_in_one_column(label.box, other.box)), None
            )
        )
    ]
    return sum(rises) >= MIN_RISING_SHARE * len(rises)
