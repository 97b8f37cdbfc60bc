"""An expression to expand, simplify or factorize: "(x + 1)(x + 2) = x² + 3x + 2"."""

import re

from leklek.marking.layouts.fields import Calculation, Layout
from leklek.marking.layouts.notation import SUPERSCRIPTS, format_maths
from leklek.marking.layouts.statements import find_working
from leklek.marking.ocr.lines import Line, join_lines

# It has a letter, and no run of letters as long as a word.
_EXPRESSION = re.compile(rf"(?=.*[a-z])(?!.*[a-z]{{4}})[-+×÷\d .()a-z{SUPERSCRIPTS}]{{3,}}")
# The recognizer flattens x² to x2. No coefficient follows a letter or a bracket.
_FLAT_EXPONENT = re.compile(r"(?<=[a-z)])\d")
_WORKING_LINE = re.compile("=")
# A final answer has no times sign, so one is the letter x.
_HANDWRITTEN_LETTERS = str.maketrans("×χ", "xx", "_")


def parse_algebra(statement: Line, statements: list[Line]) -> Calculation | None:
    if not _EXPRESSION.fullmatch(statement.text.partition("=")[0].strip()):
        return None
    line = join_lines([statement, *find_working(statement, statements, _WORKING_LINE)])
    question, *steps = line.text.split("=")
    if not steps:
        return None
    *working, answer = (_format_expression(step.lower().translate(_HANDWRITTEN_LETTERS)) for step in steps)
    return Calculation(
        layout=Layout.ALGEBRA,
        box=line.box,
        question=(_format_expression(question),),
        answer=(answer,),
        working_lines=tuple(working),
        # Letters and exponents are read only once, which is enough for a tick but not for a cross.
        is_question_doubtful=True,
    )


def _format_expression(text: str) -> str:
    return format_maths(_FLAT_EXPONENT.sub(r"^\g<0>", text))
