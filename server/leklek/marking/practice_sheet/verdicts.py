"""Compare a reading with the key."""

from dataclasses import replace

from leklek import maths
from leklek.core.answer_text import is_accepted_answer
from leklek.core.school import Subject
from leklek.marking.calculation import mark_calculation
from leklek.marking.practice_sheet.readings import Reading, fold_spelling
from leklek.marking.practice_sheet.thresholds import get_min_support
from leklek.marking.practice_sheet.types import SheetQuestion
from leklek.marking.types import (
    BoundingBox,
    MarkedItem,
    MarkingOptions,
    Verdict,
    VerdictSource,
    convert_to_unsure,
)


def mark_reading(
    question: SheetQuestion, reading: Reading, bbox: BoundingBox, options: MarkingOptions
) -> MarkedItem:
    item = _mark_answer(question, reading.text, bbox, options)
    return (
        item
        if reading.support >= get_min_support(item, question, options.subject)
        else convert_to_unsure(item)
    )


def _mark_answer(
    question: SheetQuestion, answer: str, bbox: BoundingBox, options: MarkingOptions
) -> MarkedItem:
    if options.subject is Subject.MATHS:
        calculation = mark_calculation(
            question.text,
            answer,
            bbox,
            options,
            instruction=question.instruction,
            marks_available=question.marks,
        )
        if calculation:
            return replace(
                calculation, topic_code=question.topic_code, verdict_source=VerdictSource.ANSWER_KEY
            )
    matched_answer = _find_matched_answer(question, answer, options.subject)
    verdict = Verdict.CORRECT if matched_answer else Verdict.INCORRECT
    return MarkedItem(
        bbox=bbox,
        instruction=question.instruction,
        question_text=question.text,
        student_answer=matched_answer or answer,
        correct_answer=question.answer,
        accepted_answers=question.accepted_answers,
        verdict=verdict if answer else Verdict.UNANSWERED,
        verdict_source=VerdictSource.MODEL if question.is_model_written else VerdictSource.ANSWER_KEY,
        marks_earned=question.marks if matched_answer else 0,
        marks_available=question.marks,
        topic_code=question.topic_code,
        steps=question.steps,
    )


def _find_matched_answer(question: SheetQuestion, answer: str, subject: Subject) -> str | None:
    """Return a right `answer` as it should be shown: handwriting has no reliable letter case or spacing."""
    if subject is Subject.MATHS:
        return answer if maths.are_equivalent(answer, question.answer) else None
    keys = (question.answer, *question.accepted_answers)
    return next(
        (key for key in keys if is_accepted_answer(fold_spelling(answer), [fold_spelling(key)])), None
    )
