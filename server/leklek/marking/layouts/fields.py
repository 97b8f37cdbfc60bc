"""What every layout produces: a calculation made of fields that can be read again."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from leklek.marking.layouts.notation import format_maths
from leklek.marking.ocr.geometry import Box
from leklek.marking.ocr.lines import Line, Strip
from leklek.marking.ocr.recogniser import DIGITS


@dataclass(frozen=True)
class FieldKind:
    alphabet: str
    # Matches a well-formed reading without spaces; the group `value` is the field's text.
    pattern: re.Pattern[str]
    # In field heights: how far the writing may run left of the field, into an equals sign.
    overrun: float = 0

    def extract_value(self, line: Line) -> Line:
        """Return the characters of the value, or none when `line` is not well formed."""
        compact = Line(tuple(character for character in line.characters if character.text not in " _"))
        match = self.pattern.fullmatch(compact.text)
        return compact.slice_text(*match.span("value")) if match else Line(())


def _create_answer_kind(alphabet: str, value_pattern: str) -> FieldKind:
    # Working may precede the value. A full stop, or a unit or a correction in brackets, may follow it.
    pattern = re.compile(rf"(?:.*=)?\(?(?P<value>{value_pattern})\)?\.?(?:\([^-+×÷]*)?")
    return FieldKind(DIGITS + "+-×÷=()." + alphabet, pattern, overrun=0.25)


NUMBER = FieldKind(DIGITS + ".", re.compile(r"\.?(?P<value>\d+(?:\.\d+)?)\.?"))
EXPRESSION = FieldKind(
    DIGITS + "+-×÷=()[].%", re.compile(r"(?:[.=]|\d{0,2}\)(?=\d))?(?P<value>[^=]+)(?:=.*)?")
)
ANSWER = _create_answer_kind("%", r"-?\d+(?:[./]\d+)?%?")
QUOTIENT = _create_answer_kind("%Rr…餘余", r"-?\d+(?:(?:[./…]+|[Rr餘余])\d+)?%?")


@dataclass(frozen=True, eq=False)
class Field:
    kind: FieldKind
    strip: Strip
    # What the pass over the whole page read here; empty when it found nothing.
    first_reading: Line


Part = str | Field


class Layout(Enum):
    HORIZONTAL = auto()
    VERTICAL = auto()


@dataclass(frozen=True, eq=False, kw_only=True)
class Calculation:
    layout: Layout
    box: Box
    question: tuple[Part, ...]
    answer: tuple[Part, ...]
    working_lines: tuple[str, ...] = ()
    # The layout itself is a guess, so a mismatch is no proof of a wrong answer.
    is_doubtful: bool = False


def create_field(line: Line, kind: FieldKind) -> Field:
    return Field(kind, Strip(line.characters[0].strip.pixels, line.box), line)


def create_parts(line: Line, kind: FieldKind) -> tuple[Part, ...]:
    """Return a field for each strip of `line`. Fraction bars, units and unknowns stay as first read."""
    parts: list[Part] = []
    for run in line.split_by_strip():
        for match in re.finditer(
            rf"(?P<field>[{re.escape(kind.alphabet)}](?: *[{re.escape(kind.alphabet)}])*)|.", run.text
        ):
            if match["field"]:
                is_number = match[0].replace(" ", "").isdecimal()
                parts.append(create_field(run.slice_text(*match.span()), NUMBER if is_number else kind))
            else:
                parts.append(match[0])
    return tuple(parts)


def format_first_reading(parts: tuple[Part, ...]) -> str:
    texts = [
        part if isinstance(part, str) else part.kind.extract_value(part.first_reading).text for part in parts
    ]
    return format_maths("".join(texts))
