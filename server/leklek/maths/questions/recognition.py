"""Decides which kind of question a text is."""

import re
from collections.abc import Callable
from contextlib import suppress

from leklek.core.school import Grade
from leklek.maths.answers import normalize_input
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import Root, Variable, contains_node
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.relations import RELATION_SIGN, parse_relations
from leklek.maths.questions.base import Question
from leklek.maths.questions.calculation import parse_calculation
from leklek.maths.questions.common_factors import parse_common_factor_question
from leklek.maths.questions.comparison import parse_comparison
from leklek.maths.questions.conversion import parse_conversion
from leklek.maths.questions.counting import parse_counting
from leklek.maths.questions.instructions import InstructedText, Instruction, split_instruction
from leklek.maths.questions.logarithms import parse_logarithm_sum
from leklek.maths.questions.measures import parse_measure_question
from leklek.maths.questions.missing_number import parse_missing_number
from leklek.maths.questions.missing_operator import parse_missing_operator
from leklek.maths.questions.sequences import parse_missing_terms, parse_sequence_formula
from leklek.maths.units import UNIT_PATTERN

# Letters for numbers are introduced in P5 (unit 5A1).
FIRST_GRADE_WITH_ALGEBRA = Grade.P5

_MEASURE = re.compile(rf"[0-9_](?: (?:{UNIT_PATTERN})|[ckm]m|kg|ml)(?![a-z])")
_DIGIT_LOOKALIKE = re.compile("[ilo]")

# A parser that does not recognise the text returns None or raises NotComputableError.
_NUMERIC_PARSERS: list[Callable[[str], Question | None]] = [
    parse_logarithm_sum,
    parse_calculation,
    parse_conversion,
    parse_comparison,
    parse_missing_operator,
    parse_measure_question,
    parse_missing_number,
    parse_missing_terms,
    parse_sequence_formula,
    parse_common_factor_question,
    parse_counting,
]


def parse_question(question_text: str, grade: Grade) -> Question:
    """Return the question that `question_text` asks; raise NotComputableError if it is of no known kind."""
    text = split_instruction(normalize_input(question_text))
    if text.instruction is not Instruction.FACTORIZE:
        for parse_kind in _NUMERIC_PARSERS:
            with suppress(NotComputableError):
                if question := parse_kind(text.body):
                    return question
    if _MEASURE.search(text.body):
        raise NotComputableError("letters are units of measure, not variables")
    if text.instruction is None and (grade < FIRST_GRADE_WITH_ALGEBRA or _DIGIT_LOOKALIKE.search(text.body)):
        raise NotComputableError("letters are more likely misread digits than variables")
    return _parse_algebra(text)


def _parse_algebra(text: InstructedText) -> Question:
    """SymPy is imported only after the text has parsed, so prose never loads it."""
    body = re.sub(" ?= ?_?$", "", text.body)
    if RELATION_SIGN.search(body):
        relations = parse_relations(body)
        if text.instruction in (None, Instruction.SOLVE) and re.search("[a-z]", body):
            from leklek.maths.algebra.equation_questions import build_equation_question

            return build_equation_question(relations)
    elif text.instruction is not Instruction.SOLVE and (text.instruction or body != text.body):
        expression = parse_expression(body)
        if contains_node(expression, Variable, Root):
            from leklek.maths.algebra.expression_questions import build_expression_question

            return build_expression_question(expression, text.instruction)
    raise NotComputableError("text is no known kind of question")
