"""The forms that a printed question number takes."""

import re
import unicodedata
from dataclasses import dataclass
from enum import IntEnum

from leklek.marking.ocr.geometry import Box
from leklek.marking.ocr.lines import Line

# In label heights: how far the labels of one column stray from each other on a tilted page,
# and how far after its label a question starts.
MAX_COLUMN_DRIFT = 1.5
MAX_INDENT = 3

_LABEL = re.compile(
    r"""
    [-*★☆•]? \s*
    (?: Q \s*\.?\s* (?P<prefixed>\d{1,3}) \s*\.?
      | (?P<dotted>[1-9]\d?) \s* (?: [.、](?![.…]) | \)(?![\d.\s]*\d$) )   # "3)18" is a long division
      | \( \s* (?P<bracketed>\d{1,2}) \s* \) (?!\s*[+×÷=])                # "(3) + 5" is a filled blank
      | (?P<circled>[①-⑳㉑-㉟]) (?!.$)                                      # "②2" is two ringed carries
      | \(? (?P<letter>[a-h]) \)
      | (?P<bare>[1-9]\d?) (?= $ | \s* [A-Za-z?:\u4e00-\u9fff] [^=]* $ )
    )
    """,
    re.VERBOSE,
)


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
    # The remainder of the label's line.
    rest: Line
    # As in "1.25×4" and "(9)−5", where only the page's numbering tells a label from an operand.
    may_be_operand: bool = False
    # A number with no punctuation, as in "2 David likes noodles."
    is_bare: bool = False

    def precedes_box(self, box: Box) -> bool:
        return self.box.with_span(
            self.box.right, self.box.right + MAX_INDENT * self.box.height
        ).contains_center(box)


def match_label(line: Line) -> Label | None:
    """Return what may be a label at the start of `line`."""
    match = _LABEL.match(line.text)
    if not match:
        return None
    box, rest = line.slice_text(0, match.end()).box, line.slice_text(match.end())
    if letter := match["letter"]:
        return Label(letter, ord(letter) - ord("a") + 1, LabelRank.LETTER, box, rest)
    if digits := match["prefixed"] or match["dotted"] or match["bare"]:
        may_be_operand = bool(match["dotted"] and re.match(r"\.\d", line.text[match.end() - 1 :]))
        return Label(digits, int(digits), LabelRank.NUMBER, box, rest, may_be_operand, bool(match["bare"]))
    number = int(match["bracketed"] or unicodedata.numeric(match["circled"]))
    return Label(
        str(number), number, LabelRank.BRACKETED, box, rest, may_be_operand=rest.text.startswith("-")
    )


def are_in_one_column(first: Box, second: Box) -> bool:
    return abs(first.left - second.left) <= MAX_COLUMN_DRIFT * max(first.height, second.height)
