"""Converts a stored question to what the tutor works with."""

from dataclasses import replace

from leklek.core.locale import Locale
from leklek.marking.calculation import mark_calculation
from leklek.marking.types import Verdict, VerdictSource
from leklek.scans.models import FlagReason, QuestionItem
from leklek.tutor.language.patterns import CHINESE_CHARACTER
from leklek.tutor.types import Exercise, Homework
from leklek.worksheets.banks import find_bank_question


def create_homework(question: QuestionItem) -> Homework:
    options = question.marking_options
    answers = list_answers(question)
    homework = Homework(
        exercise=Exercise(
            text=question.question_text,
            answers=answers,
            steps=question.steps if answers else (),
            instruction=question.instruction or "",
            student_answer=question.student_answer,
        ),
        verdict=question.verdict,
        diagnosis=question.mistake_explanation if answers and not question.is_correct else None,
        topic_code=question.topic_code,
        subject=options.subject,
        grade=options.grade,
        locale=options.locale,
    )
    return translate_explanations(homework, question) if answers else homework


def list_answers(question: QuestionItem) -> tuple[str, ...]:
    if question.verdict is Verdict.NOT_MARKED or question.is_question_misread or not question.correct_answer:
        return ()
    own_answers = (question.student_answer,) if is_stored_answer_correct(question) else ()
    return tuple(
        filter(None, dict.fromkeys((question.correct_answer, *question.accepted_answers, *own_answers)))
    )


def is_stored_answer_correct(question: QuestionItem) -> bool:
    """A parent judges the photo, so their tick may be for an answer that was misread."""
    if question.verdict_source is VerdictSource.PARENT:
        return question.is_correct and question.reviewed_flag_reason is FlagReason.ANSWER_IS_RIGHT
    return question.is_correct


def translate_explanations(homework: Homework, question: QuestionItem) -> Homework:
    """Rebuild the steps that code wrote, in case the account has changed its language since marking."""
    exercise = homework.exercise
    if bank_question := find_bank_question(homework.topic_code, exercise.text, homework.locale):
        return replace(homework, exercise=replace(exercise, steps=bank_question.steps))

    has_chinese_steps = any(CHINESE_CHARACTER.search(step.explanation) for step in exercise.steps)
    if not exercise.steps or has_chinese_steps == (homework.locale is Locale.ZH_HANT):
        return homework
    item = mark_calculation(exercise.text, exercise.student_answer, question.bbox, question.marking_options)
    is_marked_by_code = question.verdict_source in (VerdictSource.MATHS, VerdictSource.ANSWER_KEY)
    # The model's key differs where an instruction such as "Estimate" changes the answer.
    if item is None or not (is_marked_by_code or item.correct_answer == question.correct_answer):
        return homework
    diagnosis = item.mistake_explanation if homework.diagnosis else None
    return replace(homework, exercise=replace(exercise, steps=item.steps), diagnosis=diagnosis)
