"""Solving a question and checking an answer to it."""

from contextlib import suppress

from leklek.core.locale import Locale
from leklek.core.school import Grade
from leklek.maths.answers import extract_blank_content, normalize_answer, normalize_input
from leklek.maths.limits import NotComputableError
from leklek.maths.questions.base import Question
from leklek.maths.questions.recognition import parse_question
from leklek.maths.steps import Working, render_solution
from leklek.maths.types import AnswerCheck, Solution


def solve_question(
    question_text: str, grade: Grade, locale: Locale, student_answer: str = ""
) -> Solution | None:
    """Return the answer with worked steps, or None if the question is not computable.

    Where several forms are right (29 ÷ 4 is 7…1, 7.25 or 7 1/4), the form of `student_answer` decides,
    and otherwise `grade` does.
    """
    try:
        return render_solution(
            _build_working(parse_question(question_text, grade), grade, student_answer), locale
        )
    except NotComputableError:
        return None


def check_answer(question_text: str, student_answer: str, grade: Grade) -> AnswerCheck:
    """Judge `student_answer` as a teacher of `grade` would."""
    try:
        question = parse_question(question_text, grade)
        _build_working(question, grade, student_answer)
    except NotComputableError:
        return AnswerCheck.NOT_COMPUTABLE
    try:
        answer = extract_blank_content(normalize_input(question_text), normalize_answer(student_answer))
        return question.check_answer(answer, grade)
    except NotComputableError:
        return AnswerCheck.UNPARSEABLE


def _build_working(question: Question, grade: Grade, student_answer: str) -> Working:
    answer = ""
    with suppress(NotComputableError):
        answer = normalize_answer(student_answer)
    working = question.build_working(grade, answer)
    if not working.steps:
        raise NotComputableError("question leaves nothing to work out")
    return working
