"""Lines that hold one number each, of which column form and long division are built."""

import re
from dataclasses import dataclass

from leklek.marking.ocr.geometry import Box
from leklek.marking.ocr.lines import Line

# In text heights: the widest gap between two rows of one calculation, with a rule in it.
MAX_ROW_GAP = 1.1
# In text heights: an operator stands at the rule's left end, up to this far from the digits.
MAX_OPERATOR_DISTANCE = 4

_ROW = re.compile(
    r"""
    (?P<operator>[-+×])? [\s)_]*
    (?P<number> (?=.*\d|.{1,2}$) [\dA-Za-z|/] (?:[\s.,]*[\dA-Za-z|/]){0,8}? )  # a digit may read as a letter
    [\s._]* (?:\s\|)?                                                           # a table's border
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
    rows.sort(key=lambda row: row.box.center_y)
    for line in lines:
        if line.text in ("+", "×") and (row := _find_operand_after(line.box, rows)):
            rows[rows.index(row)] = NumberRow(row.number, Operator(line.text, line.box))
    return rows


def _find_operand_after(operator_box: Box, rows: list[NumberRow]) -> NumberRow | None:
    """Return the operand of an operator that was detected as a line of its own."""
    operands = (
        row
        for row in rows
        if 0 <= row.box.left - operator_box.center_x <= MAX_OPERATOR_DISTANCE * row.box.height
        and row.box.top <= operator_box.middle_half.bottom
        and operator_box.center_y <= row.box.middle_half.bottom
    )
    operand = next(operands, None)
    if operand is None or operand.operator:
        return None
    # Beside a row that is under an operand, × is a teacher's cross and + adds partial products.
    is_result = any(operand in list_rows_below(row.box, rows) for row in rows if row.operator)
    return None if is_result else operand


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
