"""Recover an equals sign that handwriting touches. The recognizer drops it, or reads a minus sign."""

import re
from collections.abc import Iterator
from dataclasses import replace

import numpy as np

from leklek.marking.layouts.fields import EXPRESSION
from leklek.marking.ocr.lines import Line, Strip, join_lines, read_isolated_strip, read_strip
from leklek.marking.ocr.recognizer import LEGIBLE_CONFIDENCE

# In text heights: the distance between two cuts, which is less than half the width of an equals sign.
CUT_STEP = 0.18
# Bounds the work on a line that has no equals sign. This many cuts cross about seven characters.
MAX_CUT_COUNT = 14
# The first stroke of a digit or an operator is not read as an equals sign with this much confidence.
MIN_SIGN_CONFIDENCE = 0.8
# Widening separates a sign from handwriting that runs into it.
STRETCHES = (1.3, 1.8, 2.4)

_FIRST_OPERATION = re.compile(r"\d *[-+×÷] *\d")
_LATER_MINUS_SIGN = re.compile(r"\d+ *[-+×÷] *\d+ *-[^=]+(?==)")
_QUESTION_END = re.compile(r"[\d)] *=$")


def read_statement_again(strip: Strip) -> Iterator[Line]:
    """Yield other readings of a statement, over digits and signs only, from the cheapest to the costliest."""
    for stretch in STRETCHES:
        line = read_strip(strip, EXPRESSION.alphabet, stretch)
        yield line
    if restored_line := _restore_equals_sign(line):
        yield restored_line


def check_minus_signs(statement: Line) -> Line:
    """Restore an equals sign that was read as a minus sign, which joins the working to the question."""
    match = _LATER_MINUS_SIGN.match(statement.text)
    if not match or len(statement.split_by_strip()) > 1:
        return statement
    question = statement.slice_text(0, match.end())
    restored_line = _restore_equals_sign(question) if question.confidence < LEGIBLE_CONFIDENCE else None
    return join_lines([restored_line, statement.slice_text(match.end())]) if restored_line else statement


def _restore_equals_sign(line: Line) -> Line | None:
    """Read ever longer prefixes of `line`, which has one strip, until one ends with an equals sign."""
    operation = _FIRST_OPERATION.search(line.text)
    if not operation:
        return None
    step = CUT_STEP * line.text_height
    first_cut = line.characters[operation.end() - 1].right + step
    for cut in np.arange(first_cut, line.characters[-1].x + step, step)[:MAX_CUT_COUNT].tolist():
        strip = Strip(line.pixels, line.box.with_span(line.box.left, cut))
        question = read_isolated_strip(strip, EXPRESSION.alphabet, STRETCHES[0])
        if _QUESTION_END.search(question.text) and question.characters[-1].confidence >= MIN_SIGN_CONFIDENCE:
            characters = [*question.characters, *(other for other in line.characters if other.x > cut)]
            return Line(tuple(replace(character, strip=line.characters[0].strip) for character in characters))
    return None
