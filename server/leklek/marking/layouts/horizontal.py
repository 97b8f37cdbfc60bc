"""Horizontal form (橫式): "36 + 47 = 83", with any working after it or on the lines below."""

import re
from dataclasses import replace

from leklek.marking.layouts.answer_area import find_answer_strip
from leklek.marking.layouts.baseline import restore_powers
from leklek.marking.layouts.blanks import parse_inner_blank
from leklek.marking.layouts.damaged_labels import remove_damaged_label, remove_stray_number
from leklek.marking.layouts.equals_sign import check_minus_signs, read_statement_again
from leklek.marking.layouts.fields import (
    ANSWER,
    FRACTION_ANSWER,
    NUMBER,
    QUOTIENT,
    Calculation,
    Field,
    FieldKind,
    Layout,
    Part,
    create_field,
    create_parts,
)
from leklek.marking.layouts.notation import SUPERSCRIPTS, UNIT, format_maths
from leklek.marking.layouts.statements import find_working
from leklek.marking.ocr.geometry import Box, enclose_boxes
from leklek.marking.ocr.lines import Line, Strip, join_lines
from leklek.marking.ocr.recognizer import LEGIBLE_CONFIDENCE

_QUESTION = re.compile(
    rf"""
    (?=.*\d) (?=.*(?:[+×÷/%√{SUPERSCRIPTS}]|.-|{UNIT}))     # a number, and something to do with it
    (?:[-+×÷\d\s.()\[\]/%$√{SUPERSCRIPTS}]|{UNIT})++
    """,
    re.VERBOSE,
)
_FINAL_VALUE = re.compile(r"=[^-+×÷=]*\d[^-+×÷=]*$")
_WORKING_LINE = re.compile("=")
_FRACTION = re.compile(
    r"""
    [._ ]* (?P<sign>-?) \s*
    (?: (?P<whole>[^-+×÷/ ]{1,3}) \s+ )?        # a handwritten digit may be read as any character
    (?P<fraction>\d+/\d+) (?P<rest>.*)
    """,
    re.VERBOSE,
)
_FINAL_UNIT = re.compile(rf"(?<![\u4e00-\u9fff]){UNIT}$")
_MISREAD_SIGN = re.compile(r"[-#:]$")
# Digits and signs, and at most a few misread characters.
_DAMAGED_STATEMENT = re.compile(r"(?=.*\d)(?=.+[-+×÷=])(?:[-+×÷=\d\s.()]*+.?){1,3}")


def parse_horizontal(statement: Line, statements: list[Line], obstacles: list[Box]) -> Calculation | None:
    if _WORKING_LINE.match(statement.text):
        return None
    statement = check_minus_signs(remove_damaged_label(statement))
    if remainder := remove_stray_number(statement):
        calculation = parse_horizontal(remainder, statements, obstacles)
        return calculation and replace(calculation, is_question_doubtful=True)
    working = (
        [] if _FINAL_VALUE.search(statement.text) else find_working(statement, statements, _WORKING_LINE)
    )
    return (
        parse_inner_blank(statement, obstacles)
        or _parse_line(join_lines([statement, *working]), obstacles)
        or _repair_statement(statement, obstacles)
    )


def _parse_line(line: Line, obstacles: list[Box]) -> Calculation | None:
    sides = line.text.split("=")
    if len(sides) == 1:
        return None
    flat_question = line.slice_text(0, len(sides[0]) + 1)
    checked_question = restore_powers(flat_question)
    question = checked_question or flat_question
    if not _QUESTION.fullmatch(question.text.removesuffix("=")):
        return None
    equals_sign = line.characters[line.text.rindex("=")]
    written = line.slice_text(line.text.rindex("=") + 1)
    blank_text = "=_"
    if re.search(UNIT, question.text) and (unit := _FINAL_UNIT.search(written.text)):
        blank_text += unit[0]
        obstacles = [written.slice_text(unit.start()).box]
        written = written.slice_text(0, unit.start())

    fraction = _FRACTION.fullmatch(written.text) if len(written.split_by_strip()) > 1 else None
    if fraction:
        answer, answer_box = _create_fraction_answer(written, fraction), written.box
    else:
        strip = find_answer_strip(equals_sign, written, obstacles)
        answer, answer_box = (Field(_choose_answer_kind(question), strip, written),), strip.box
    may_hold_unread_fraction = bool(
        fraction["rest"].strip(" ._") if fraction else "/" in question.text and written.text
    )
    # Working on the question's own row may really be the next question, run together with this one.
    has_inline_working = (
        len(sides) > 2 and question.box.measure_y_overlap(equals_sign.box) > question.text_height / 2
    )
    return Calculation(
        layout=Layout.HORIZONTAL,
        box=enclose_boxes([line.box, answer_box]),
        question=(*create_parts(question.slice_text(0, len(sides[0]))), blank_text),
        answer=answer,
        working_lines=tuple(format_maths(step) for step in sides[1:-1] if step.strip()),
        # The text does not show how far a radical extends.
        is_question_doubtful=checked_question is None or "√" in question.text,
        is_answer_doubtful=has_inline_working or may_hold_unread_fraction,
    )


def _choose_answer_kind(question: Line) -> FieldKind:
    if "/" in question.text:
        return FRACTION_ANSWER
    # A blurred ÷ is first read as a doubtful +.
    may_be_division = any(
        character.text == "÷" or (character.text == "+" and character.confidence < LEGIBLE_CONFIDENCE)
        for character in question.characters
    )
    return QUOTIENT if may_be_division else ANSWER


def _create_fraction_answer(written: Line, match: re.Match[str]) -> tuple[Part, ...]:
    whole = [create_field(written.slice_text(*match.span("whole")), NUMBER)] if match["whole"] else []
    return (match["sign"], *whole, " ", *create_parts(written.slice_text(*match.span("fraction"))))


def _repair_statement(statement: Line, obstacles: list[Box]) -> Calculation | None:
    """Read again, with the ink that follows it, a statement that lost its equals sign or an operator."""
    if not _DAMAGED_STATEMENT.fullmatch(statement.text) or len(statement.split_by_strip()) > 1:
        return None
    following = find_answer_strip(statement.characters[-1], Line(()), obstacles)
    strip = Strip(statement.pixels, statement.box.with_span(statement.box.left, following.box.right))
    for line in read_statement_again(strip):
        if calculation := _parse_line(line, obstacles):
            question_text = line.text.partition("=")[0]
            is_unchanged = format_maths(question_text) == format_maths(_MISREAD_SIGN.sub("", statement.text))
            return calculation if is_unchanged else replace(calculation, is_question_doubtful=True)
    return None
