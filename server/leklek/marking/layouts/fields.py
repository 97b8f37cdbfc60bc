"""What every layout produces: a calculation made of fields that can be read again."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from leklek.marking.layouts.notation import format_maths
from leklek.marking.ocr.geometry import Box
from leklek.marking.ocr.lines import Line, Strip
from leklek.marking.ocr.recognizer import DIGITS, replace_lookalikes
from leklek.marking.ocr.shapes import find_shapes

_TOKEN = re.compile(r"(?P<arithmetic>[-+×÷\d()\[\].%](?: *[-+×÷\d()\[\].%])*)|.")


@dataclass(frozen=True)
class FieldKind:
    alphabet: str
    # Matches a well-formed reading without spaces; the group `value` is the field's text.
    pattern: re.Pattern[str]
    # In field heights: how far the writing may run left of the field, into an equals sign.
    overrun: float = 0

    def extract_value(self, line: Line) -> Line:
        """Return the characters of the value, or none when `line` is not well formed."""
        # A comma is a thousands separator, or a carry written between two digits.
        compact = Line(tuple(character for character in line.characters if character.text not in " _,"))
        compact = compact.with_text(replace_lookalikes(compact.text, self.alphabet))
        match = self.pattern.fullmatch(compact.text)
        return compact.slice_text(*match.span("value")) if match else Line(())


def _create_answer_kind(alphabet: str, value_pattern: str) -> FieldKind:
    # Working or a dollar sign may precede the value; a unit or a correction in brackets may follow it.
    pattern = re.compile(rf"(?:.*=)?\(?\$?(?P<value>{value_pattern})\)?\.?(?:\([^-+×÷]*)?")
    return FieldKind(DIGITS + "+-×÷=().,$" + alphabet, pattern, overrun=0.25)


NUMBER = FieldKind(DIGITS + ".,", re.compile(r"\.?(?P<value>\d+(?:\.\d+)?)\.?"))
EXPRESSION = FieldKind(
    DIGITS + "+-×÷=()[].,%", re.compile(r"(?:[.=]|\d{0,2}\)(?=\d))?(?P<value>[^=]+)(?:=.*)?")
)
ANSWER = _create_answer_kind("%", r"-?\d+(?:\.\d+)?%?")
# Where the answer may be a fraction on one line. Anywhere else, a slash is a slanted 1.
FRACTION_ANSWER = _create_answer_kind("%/", r"-?\d+(?:[./]\d+)?%?")
QUOTIENT = _create_answer_kind("%Rr…餘余", r"-?\d+(?:(?:[.…]+|[Rr餘余])\d+)?%?")


@dataclass(frozen=True, eq=False)
class Field:
    kind: FieldKind
    strip: Strip
    # What the pass over the whole page read here; empty when it found nothing.
    first_reading: Line

    def locate_stems(self) -> list[float]:
        """Return the x of each upright stroke, which shows where digits are, read or not."""
        box = self.strip.box
        area = box.with_span(box.left - self.kind.overrun * box.height, box.right).with_margin(
            0, -box.height / 8
        )
        return [stem.center_x for stem in find_shapes(self.strip.pixels, area, box.height).stems]

    @property
    def is_blank(self) -> bool:
        return not any(map(str.isalnum, self.first_reading.text)) and not self.locate_stems()


Part = str | Field


class Layout(Enum):
    HORIZONTAL = auto()
    VERTICAL = auto()
    # The answer depends on the instruction: expand, simplify or factorize.
    ALGEBRA = auto()


@dataclass(frozen=True, eq=False, kw_only=True)
class Calculation:
    layout: Layout
    box: Box
    question: tuple[Part, ...]
    answer: tuple[Part, ...]
    working_lines: tuple[str, ...] = ()
    # Set where the layout itself is a guess, so that a mismatch is no proof of a wrong answer.
    is_question_doubtful: bool = False
    is_answer_doubtful: bool = False

    @property
    def first_box(self) -> Box:
        """The part that stands beside the question number."""
        if self.layout is Layout.VERTICAL:
            return self.box
        boxes = [part.strip.box for part in self.question if isinstance(part, Field)]
        widest = max(boxes, key=lambda box: box.width, default=self.box)
        return widest.with_span(min(box.left for box in [widest, *boxes]), widest.right)


def create_field(line: Line, kind: FieldKind) -> Field:
    return Field(kind, Strip(line.pixels, line.box), line)


def create_parts(line: Line) -> tuple[Part, ...]:
    """Return a field for each stretch of arithmetic. Any other character stays as it was first read."""
    parts: list[Part] = []
    for run in line.split_by_strip():
        for match in _TOKEN.finditer(run.text):
            if match["arithmetic"]:
                kind = NUMBER if match[0].replace(" ", "").isdecimal() else EXPRESSION
                parts.append(create_field(run.slice_text(*match.span()), kind))
            else:
                parts.append(match[0])
    return tuple(parts)


def format_first_reading(parts: tuple[Part, ...]) -> str:
    texts = [
        part if isinstance(part, str) else part.kind.extract_value(part.first_reading).text for part in parts
    ]
    return format_maths("".join(texts))
