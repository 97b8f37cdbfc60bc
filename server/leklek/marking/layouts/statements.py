"""Regroup lines into statements: one calculation each, however the detector cut or joined them."""

import re

from leklek.marking.layouts.notation import UNIT
from leklek.marking.ocr.lines import Line, join_lines

# Lengths are in text heights. A gap from which two numbers belong to different statements:
MIN_SEPARATING_GAP = 0.6
# The widest blank, and the furthest that an answer stands from its equals sign.
MAX_BLANK_WIDTH = 3.5
MAX_STEP_GAP = 1.2
# How far below, and how far left of, a line its next line of working may start.
MAX_WORKING_GAP = 1.2
MAX_WORKING_OUTDENT = 2.5

_QUANTITY = re.compile(rf"[\d._) ]*{UNIT}")
_NEXT_QUESTION = re.compile(r"= *\d+(?= +\d+ *[-+×÷] *\d+ *=)")
_OPEN_END = re.compile(r"[-+×÷=<>(][ _]*$")
_OPEN_START = re.compile(r"[ _]*[-+×÷=<>)]")


def find_statements(lines: list[Line]) -> list[Line]:
    statements: list[Line] = []
    for piece in sorted(
        (piece for line in lines for piece in _split_at_gaps(line)), key=lambda piece: piece.box.left
    ):
        beginnings = [statement for statement in statements if _continues_statement(statement, piece)]
        if beginnings:
            beginning = min(
                beginnings, key=lambda statement: abs(statement.box.center_y - piece.box.center_y)
            )
            statements[statements.index(beginning)] = join_lines([beginning, piece])
        else:
            statements.append(piece)
    return sorted(statements, key=lambda statement: statement.box.top)


def find_working(statement: Line, statements: list[Line], pattern: re.Pattern[str]) -> list[Line]:
    """Return the unbroken run of statements under `statement` that match `pattern`."""
    working = [statement]
    for candidate in statements:
        last = working[-1].box
        height = max(working[-1].text_height, candidate.text_height)
        if (
            candidate.box.center_y > last.bottom - height / 4
            and candidate.box.top - last.bottom <= MAX_WORKING_GAP * height
            and statement.box.left - MAX_WORKING_OUTDENT * height <= candidate.box.left <= statement.box.right
            and pattern.match(candidate.text)
        ):
            working.append(candidate)
    return working[1:]


def _split_at_gaps(line: Line) -> list[Line]:
    min_gap = MIN_SEPARATING_GAP * line.text_height
    gap_indexes = [
        match.start()
        for match in re.finditer(r"(?<=\S) +(?=\S)", line.text)
        if line.characters[match.end()].left - line.characters[match.start() - 1].right > min_gap
    ]
    return line.split_at(gap_indexes + [match.end() for match in _NEXT_QUESTION.finditer(line.text)])


def _continues_statement(statement: Line, piece: Line) -> bool:
    end, start = statement.box.with_span(statement.box.right, statement.box.right), piece.box
    if end.measure_y_overlap(start) < min(end.height, start.height) / 3:
        return False
    # Once there is an answer, only another equals sign continues it: "+65" beside it is scratch working.
    starts_open = piece.text.startswith("=") if "=" in statement.text else _OPEN_START.match(piece.text)
    is_final_unit = _QUANTITY.fullmatch(piece.text) and re.search(rf"{UNIT} *=", statement.text)
    if not starts_open and not is_final_unit and not _OPEN_END.search(statement.text):
        return False
    # A second equals sign after a wide gap belongs to the next column's question.
    max_gap = MAX_STEP_GAP if "=" in statement.text and "=" in piece.text else MAX_BLANK_WIDTH
    return -1 <= (start.left - end.right) / max(statement.text_height, piece.text_height) <= max_gap
