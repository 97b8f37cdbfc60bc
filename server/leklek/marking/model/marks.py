"""The mark scheme. The model states what is right; only code turns that into marks."""

import math
from dataclasses import dataclass
from fractions import Fraction

from leklek.marking.model.types import Question, QuestionKind

# A larger printed figure is the total of a section or a paper.
MAX_QUESTION_MARKS = 20
MARK_INCREMENT = 0.5
# Method, answer and presentation.
WORKED_PROBLEM_COMPONENT_COUNT = 3


@dataclass(frozen=True)
class Assessment:
    # The share (0 to 1) of the answer's parts that are right.
    answer_ratio: Fraction
    is_method_correct: bool
    is_presentation_correct: bool


def choose_marks_available(kind: QuestionKind, printed_marks: float | None) -> float:
    if printed_marks is not None and MARK_INCREMENT <= printed_marks <= MAX_QUESTION_MARKS:
        return _round_down(printed_marks)
    return WORKED_PROBLEM_COMPONENT_COUNT if kind is QuestionKind.WORKED_PROBLEM else 1


def calculate_marks(question: Question, assessment: Assessment) -> float:
    component_marks = _round_down(question.marks_available / WORKED_PROBLEM_COMPONENT_COUNT)
    if question.kind is not QuestionKind.WORKED_PROBLEM or component_marks == 0:
        return _round_down(Fraction(question.marks_available) * assessment.answer_ratio)
    answer_marks = _round_down(Fraction(component_marks) * assessment.answer_ratio)
    if not question.working_lines:
        return answer_marks
    # In Hong Kong schools a wrong expression also loses the answer and presentation marks.
    if not assessment.is_method_correct:
        return 0
    method_marks = question.marks_available - 2 * component_marks
    return method_marks + answer_marks + (component_marks if assessment.is_presentation_correct else 0)


def _round_down(marks: float | Fraction) -> float:
    return math.floor(marks / MARK_INCREMENT) * MARK_INCREMENT
