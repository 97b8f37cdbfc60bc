"""Lines that hold one number each, of which column form and long division are built."""

import re
from dataclasses import dataclass

from leklek.marking.ocr.geometry import Box
from leklek.marking.ocr.lines import Line

# In text heights: the widest gap between two rows of one calculation, with a rule in it.
MAX_ROW_GAP = 1.1

_ROW = re.compile(
    r"""
    (?P<operator>[-+×])? [\s)_]*
    (?P<number> (?=.*\d|.{1,2}$) [\dA-Za-z|/] (?:[\s.,]*[\dA-Za-z|/]){0,8} )   # a digit may read as a letter
    [\s._]*
    """,
    re.VERBOSE,
)


@dataclass(frozen=True)
class Operator:
    text: str
    box: Box


@dataclass(frozen=True, eq=False)
class NumberRow:
    number: Line
    operator: Operator | None = None

    @property
    def box(self) -> Box:
        return self.number.box


def list_number_rows(lines: list[Line]) -> list[NumberRow]:
    """Return the rows from top to bottom."""
    rows = []
    for line in lines:
        if (match := _ROW.fullmatch(line.text)) and len(line.split_by_strip()) == 1:
            operator = Operator(match["operator"], line.characters[0].box) if match["operator"] else None
            rows.append(NumberRow(line.slice_text(*match.span("number")), operator))
    return sorted(rows, key=lambda row: row.box.center_y)


def find_row_below(box: Box, rows: list[NumberRow]) -> NumberRow | None:
    return next((row for row in rows if _is_stacked(box, row.box)), None)


def find_row_above(box: Box, rows: list[NumberRow]) -> NumberRow | None:
    return next((row for row in reversed(rows) if _is_stacked(row.box, box)), None)


def list_rows_below(box: Box, rows: list[NumberRow]) -> list[NumberRow]:
    row = find_row_below(box, rows)
    return [row, *list_rows_below(row.box, rows)] if row else []


def _is_stacked(upper: Box, lower: Box) -> bool:
    return (
        upper.measure_x_overlap(lower) >= min(upper.width, lower.width) / 4
        and lower.center_y - upper.center_y >= min(upper.height, lower.height) / 2
        and lower.top - upper.bottom <= MAX_ROW_GAP * max(upper.height, lower.height)
    )
