"""Converts a stored question to what the tutor works with."""

from leklek.core.locale import Locale
from leklek.marking.calculation import mark_calculation
from leklek.marking.types import MarkedItem, MarkingOptions, Verdict, VerdictSource
from leklek.scans.models import QuestionItem
from leklek.tutor.language.patterns import CHINESE_CHARACTER
from leklek.tutor.types import Exercise, Homework


def translate_explanations(question: QuestionItem, options: MarkingOptions) -> MarkedItem | None:
    """Solve a calculation again if it was marked before the account changed its language."""
    has_chinese_steps = any(CHINESE_CHARACTER.search(step.explanation) for step in question.steps)
    if question.verdict_source is not VerdictSource.MATHS or has_chinese_steps == (
        options.locale is Locale.ZH_HANT
    ):
        return None
    return mark_calculation(question.question_text, question.student_answer, question.bbox, options)


def list_answers(question: QuestionItem) -> tuple[str, ...]:
    if question.verdict is Verdict.NOT_MARKED or not question.correct_answer:
        return ()
    own_answers = (question.student_answer,) if question.is_correct else ()
    return tuple(
        filter(None, dict.fromkeys((question.correct_answer, *question.accepted_answers, *own_answers)))
    )


def create_homework(question: QuestionItem, locale: Locale) -> Homework:
    options = MarkingOptions(question.scan.subject, question.scan.child.grade, locale)
    explained_item = translate_explanations(question, options) or question
    return Homework(
        exercise=Exercise(
            text=question.question_text,
            answers=list_answers(question),
            steps=explained_item.steps,
            instruction=question.instruction or "",
            student_answer=question.student_answer,
        ),
        verdict=question.verdict,
        diagnosis=explained_item.mistake_explanation,
        topic_code=question.topic_code,
        subject=options.subject,
        grade=options.grade,
        locale=locale,
    )
