"""An equation in one unknown, solved beside it or on the lines below: "3x + 5 = 20 … x = 5"."""

import re

from leklek.marking.layouts.baseline import restore_powers
from leklek.marking.layouts.fields import Calculation, Layout, create_parts
from leklek.marking.layouts.notation import format_maths
from leklek.marking.layouts.statements import find_working
from leklek.marking.ocr.geometry import enclose_boxes
from leklek.marking.ocr.lines import Line

# A digit after the unknown is a misread power, and letters in a row are a word.
_SIDE = r"(?:[-+×÷\d\s.()/%]|[a-z](?![a-z\d]))+"
_EQUATION = re.compile(rf"(?=.*[a-z]){_SIDE}={_SIDE}")
_WORKING_LINE = re.compile(r".*=")
_SOLUTION = re.compile(
    r"""
    [,;，]? \s* (?<![^\s,;，:]) [a-zX×]     # the unknown, with no coefficient
    \s* = \s* (?P<value> -? \s? \d[\d ./]* ) $
    """,
    re.VERBOSE,
)


def parse_equation(statement: Line, statements: list[Line]) -> Calculation | None:
    solution = _SOLUTION.search(statement.text)
    is_solved_inline = solution is not None and statement.text.count("=") == 2
    equation, *working = statement.split_at([solution.start()] if solution and is_solved_inline else [])
    if not _EQUATION.fullmatch(equation.text) or _SOLUTION.match(equation.text):
        return None
    checked = restore_powers(equation)
    working = working or find_working(statement, statements, _WORKING_LINE)
    for index, line in enumerate(working):
        if solution := _SOLUTION.match(line.text):
            return Calculation(
                layout=Layout.HORIZONTAL,
                box=enclose_boxes(part.box for part in [equation, *working[: index + 1]]),
                question=create_parts(equation),
                answer=create_parts(line.slice_text(*solution.span("value"))),
                is_question_doubtful=checked is None or checked.text != equation.text,
                working_lines=tuple(format_maths(step.text) for step in working[:index]),
            )
    return None
