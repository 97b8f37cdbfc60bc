"""Turn a transcribed question into a marked item."""

from dataclasses import replace

from leklek import maths
from leklek.core.school import Subject
from leklek.curriculum.catalog import find_topic, get_general_topic
from leklek.marking.calculation import mark_calculation
from leklek.marking.model.answer_key import build_answer_key
from leklek.marking.model.arithmetic import find_false_equation
from leklek.marking.model.assessment import assess_answer
from leklek.marking.model.marks import calculate_marks
from leklek.marking.model.replies import Judgment
from leklek.marking.model.text import contains_phrase
from leklek.marking.model.types import Question, QuestionKind
from leklek.marking.types import (
    MarkedItem,
    MarkingOptions,
    NotMarkedReason,
    Verdict,
    VerdictSource,
    convert_to_unsure,
)

# Their text may be a calculation, but its exact result is not the answer.
NON_COMPUTABLE_KINDS = {QuestionKind.CONDITIONAL_CALCULATION, QuestionKind.CHOICE}


def create_unmarked_item(question: Question, reason: NotMarkedReason | None) -> MarkedItem:
    return MarkedItem(
        bbox=question.bbox,
        number_label=question.number_label,
        instruction=question.instruction,
        question_text=question.text,
        student_answer=question.student_answer,
        verdict=Verdict.NOT_MARKED,
        not_marked_reason=reason,
    )


def mark_without_model(question: Question, options: MarkingOptions) -> MarkedItem | None:
    """Return None if `question` needs the model's judgement."""
    if question.kind is QuestionKind.OPEN_ENDED:
        return create_unmarked_item(question, NotMarkedReason.OPEN_ENDED)
    # The subject defaults to the child's last one, so a calculation can arrive under any subject.
    is_maths = options.subject is Subject.MATHS or question.kind is QuestionKind.CALCULATION
    if not is_maths or question.kind in NON_COMPUTABLE_KINDS:
        return None
    item = mark_calculation(
        question.text,
        question.student_answer,
        question.bbox,
        options,
        number_label=question.number_label,
        instruction=question.instruction,
        marks_available=question.marks_available,
        working_lines=question.working_lines,
    )
    return convert_to_unsure(item) if item and question.is_reading_doubtful else item


def apply_judgment(question: Question, judgment: Judgment, options: MarkingOptions) -> MarkedItem:
    if judgment.not_marked_reason:
        return create_unmarked_item(question, NotMarkedReason(judgment.not_marked_reason))
    key = build_answer_key(judgment, options)
    if key is None:
        return create_unmarked_item(question, NotMarkedReason.OUT_OF_RANGE)
    item = replace(
        create_unmarked_item(question, reason=None),
        correct_answer=key.answer,
        accepted_answers=key.accepted_answers,
        verdict_source=VerdictSource.MODEL,
        marks_available=question.marks_available,
        topic_code=_resolve_topic_code(judgment.topic_code, options.subject),
        steps=key.steps,
    )
    if question.is_reading_doubtful:
        return convert_to_unsure(item)
    if not question.student_answer:
        return replace(item, verdict=Verdict.UNANSWERED)
    assessment = assess_answer(question, judgment, key)
    if assessment is None:
        return create_unmarked_item(question, NotMarkedReason.OUT_OF_RANGE)
    marks = calculate_marks(question, assessment)
    if marks == question.marks_available:
        return replace(item, verdict=Verdict.CORRECT, marks_earned=marks)
    item = replace(item, verdict=Verdict.PARTIAL if marks else Verdict.INCORRECT, marks_earned=marks)
    if assessment.is_method_correct and (diagnosis := _diagnose_working(question, options)):
        return replace(item, mistake_cause=diagnosis.cause, mistake_explanation=diagnosis.explanation)
    if not judgment.mistake_explanation or contains_phrase(judgment.mistake_explanation, key.answer):
        return item
    return replace(item, mistake_explanation=judgment.mistake_explanation)


def _resolve_topic_code(topic_code: str, subject: Subject) -> str:
    topic = find_topic(topic_code)
    return topic.code if topic and topic.subject is subject else get_general_topic(subject).code


def _diagnose_working(question: Question, options: MarkingOptions) -> maths.Diagnosis | None:
    false_equation = find_false_equation(question.working)
    if false_equation is None:
        return None
    expression, stated_result = false_equation.split(" = ")
    return maths.diagnose_mistake(f"{expression} = _", stated_result, options.grade, options.locale)
