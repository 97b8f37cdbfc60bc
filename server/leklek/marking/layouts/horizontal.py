"""Horizontal form (橫式): "36 + 47 = 83", with any working after it or on the lines below."""

import re
from dataclasses import replace

from leklek.marking.layouts.answer_area import find_answer_strip
from leklek.marking.layouts.blanks import Blank, find_inner_blank
from leklek.marking.layouts.fields import (
    ANSWER,
    EXPRESSION,
    QUOTIENT,
    Calculation,
    Field,
    Layout,
    Part,
    create_parts,
)
from leklek.marking.layouts.notation import UNIT, format_maths
from leklek.marking.layouts.statements import find_working
from leklek.marking.ocr.geometry import Box, enclose_boxes
from leklek.marking.ocr.lines import Line, Strip, join_lines, read_strip

# Widening separates an equals sign from handwriting that runs into it.
REPAIR_STRETCHES = (1.3, 1.8, 2.4)

_QUESTION = re.compile(
    rf"""
    (?=.*\d) (?=.*(?:[+×÷/%²³√]|.-|{UNIT}))     # a number, and something to do with it
    (?:[-+×÷\d\s.()\[\]/%$²³√_□口]|{UNIT})+
    """,
    re.VERBOSE,
)
# What is left of a question number that a teacher has circled or ticked.
_DAMAGED_LABEL = re.compile(r"[^-+×÷=]{0,5}\) *(?=\d)|[^-+×÷\d(\[√$_□口=]{1,2} +(?=\d)")
_FINAL_VALUE = re.compile(r"=[^-+×÷=]*\d[^-+×÷=]*$")
_WORKING_LINE = re.compile("=")
_FRACTION = re.compile(r"[._ ]*(?P<value>-? ?(?:\d+ +)?\d+/\d+)(?P<rest> +[^-+×÷/]*)?")
_QUANTITY = re.compile(rf"[(_ ]*(?P<number>[\d. ]*?)[)_ ]*(?P<unit>{UNIT})")
# Digits and signs, and at most a few misread characters.
_DAMAGED_STATEMENT = re.compile(r"(?=.*\d.*[-+×÷=])(?:[-+×÷=\d\s.()]*[!-~]){1,3}")


def parse_horizontal(statement: Line, statements: list[Line], obstacles: list[Box]) -> Calculation | None:
    if _WORKING_LINE.match(statement.text):
        return None
    is_answered = _FINAL_VALUE.search(statement.text)
    line = join_lines(
        [statement, *([] if is_answered else find_working(statement, statements, _WORKING_LINE))]
    )
    return _parse_line(line, obstacles) or _repair_statement(statement, obstacles)


def _parse_line(line: Line, obstacles: list[Box]) -> Calculation | None:
    if "=" not in line.text:
        return None
    damaged_label = _DAMAGED_LABEL.match(line.text)
    left_side = line.slice_text(damaged_label.end() if damaged_label else 0, line.text.index("="))
    if not _QUESTION.fullmatch(left_side.text):
        return None
    last_index = line.text.rindex("=")
    right_side = line.slice_text(last_index + 1)
    if line.text.count("=") == 1 and right_side.text and (blank := find_inner_blank(left_side)):
        return _create_with_inner_blank(left_side, blank, right_side)

    blank_text = "=_"
    answer: tuple[Part, ...]
    quantity = re.search(UNIT, left_side.text) and _QUANTITY.fullmatch(right_side.text)
    if fraction := _FRACTION.fullmatch(right_side.text):
        answer = create_parts(right_side.slice_text(*fraction.span("value")), EXPRESSION)
    else:
        if quantity:
            blank_text += quantity["unit"]
            obstacles = [right_side.slice_text(quantity.start("unit")).box]
            right_side = right_side.slice_text(0, quantity.start("unit"))
        strip = find_answer_strip(line.characters[last_index], right_side, obstacles)
        answer = (Field(QUOTIENT if "÷" in left_side.text else ANSWER, strip, right_side),)
    answer_boxes = [part.strip.box for part in answer if isinstance(part, Field)]
    return Calculation(
        layout=Layout.HORIZONTAL,
        box=enclose_boxes([line.box, *answer_boxes]),
        question=(*create_parts(left_side, EXPRESSION), blank_text),
        answer=answer,
        is_doubtful=bool(fraction and fraction["rest"]),
        working_lines=tuple(format_maths(step) for step in line.text.split("=")[1:-1] if step.strip()),
    )


def _create_with_inner_blank(left_side: Line, blank: Blank, right_side: Line) -> Calculation:
    return Calculation(
        layout=Layout.HORIZONTAL,
        box=enclose_boxes([left_side.box, blank.field.strip.box, right_side.box]),
        question=(
            *create_parts(left_side.slice_text(0, blank.start), EXPRESSION),
            "_",
            *create_parts(left_side.slice_text(blank.end), EXPRESSION),
            "=",
            *create_parts(right_side, EXPRESSION),
        ),
        answer=(blank.field,),
    )


def _repair_statement(statement: Line, obstacles: list[Box]) -> Calculation | None:
    """Read again, with the ink that follows it, a statement that lost its equals sign or an operator."""
    if not _DAMAGED_STATEMENT.fullmatch(statement.text) or len(statement.split_by_strip()) > 1:
        return None
    strip = find_answer_strip(statement.characters[-1], Line(()), obstacles)
    box = statement.box.with_span(statement.box.left, strip.box.right)
    for stretch in REPAIR_STRETCHES:
        line = read_strip(Strip(strip.pixels, box), EXPRESSION.alphabet, stretch)
        if calculation := _parse_line(line, obstacles):
            return replace(calculation, is_doubtful=True)
    return None
