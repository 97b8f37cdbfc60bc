"""Attach to a horizontal calculation the numbers that are written for it elsewhere in its block."""

import re
from dataclasses import replace

from leklek.marking.layouts.fields import QUOTIENT, Calculation, Field, Layout, create_field
from leklek.marking.layouts.number_rows import list_number_rows, list_rows_below
from leklek.marking.ocr.geometry import enclose_boxes
from leklek.marking.ocr.lines import Line


def attach_distant_answer(calculation: Calculation, free_lines: list[Line]) -> Calculation:
    """Give a calculation with an empty blank the nearest number, such as the one in an answer column."""
    numbers = [
        line for line in free_lines if re.search(r"\d", line.text) and QUOTIENT.extract_value(line).text
    ]
    if calculation.layout is Layout.VERTICAL or not numbers:
        return calculation
    if not all(isinstance(part, Field) and part.is_blank for part in calculation.answer):
        return calculation
    box = calculation.box
    number = min(numbers, key=lambda line: box.measure_distance(line.box))
    return replace(
        calculation,
        box=enclose_boxes([box, number.box]),
        answer=(create_field(number, QUOTIENT),),
        is_answer_doubtful=len(numbers) > 1 or box.measure_y_overlap(number.box) <= 0,
    )


def attach_column_working(calculation: Calculation, free_lines: list[Line]) -> Calculation:
    """Extend the calculation's box over column working right under it, so that its crop shows that too."""
    rows = list_rows_below(calculation.box, list_number_rows(free_lines))
    if calculation.layout is Layout.VERTICAL or len(rows) < 2:
        return calculation
    working = enclose_boxes(row.box for row in rows)
    is_centered = calculation.box.left < working.center_x < calculation.box.right
    return replace(calculation, box=enclose_boxes([calculation.box, working])) if is_centered else calculation
