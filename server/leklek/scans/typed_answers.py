"""Marks an answer that the child typed for a stored question."""

from dataclasses import fields, replace

from leklek import maths
from leklek.context import AppContext
from leklek.core.answer_text import is_accepted_answer
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.rate_limits import enforce_rate_limit
from leklek.core.school import Subject
from leklek.llm.client import ModelError
from leklek.llm.slots import ROUTE_MODEL_SLOTS
from leklek.marking.calculation import mark_calculation
from leklek.marking.model.arithmetic import find_single_quantity
from leklek.marking.model.judge import judge_typed_answer
from leklek.marking.types import MarkedItem, MarkingOptions, NotMarkedReason, Verdict, VerdictSource
from leklek.scans.images import decode_image
from leklek.scans.models import QuestionItem
from leklek.scans.storage import read_page

# Typed answers use no quota, so this bounds what one account can spend on the model.
MODEL_JUDGMENT_RATE = "120/hour"


def mark_typed_answer(
    context: AppContext, question: QuestionItem, answer: str, options: MarkingOptions
) -> MarkedItem:
    """Return `question` as marked with `answer`, without storing anything.

    It may call the model, so close the session first. `question.scan.child` must be loaded.
    """
    item = MarkedItem(**{field.name: getattr(question, field.name) for field in fields(MarkedItem)})
    if not answer:
        return apply_verdict(item, answer, Verdict.UNANSWERED)
    if calculation := mark_as_calculation(item, answer, options):
        return calculation
    if matches_key(item, answer, options.subject):
        return apply_verdict(item, answer, Verdict.CORRECT)
    # A model's key lists only some of the right answers, and a parent's verdict may replace a model's.
    if item.verdict_source in (VerdictSource.MODEL, VerdictSource.PARENT):
        return mark_with_model(context, question, item, answer, options)
    return apply_verdict(item, answer, Verdict.INCORRECT)


def mark_confirmed_reading(
    context: AppContext, question: QuestionItem, answer: str, options: MarkingOptions
) -> MarkedItem:
    """Like `mark_typed_answer`, but this verdict is final, so unparseable maths is left to a parent."""
    item = mark_typed_answer(context, question, answer, options)
    is_crossed_by_code = item.verdict is Verdict.INCORRECT and item.verdict_source is not VerdictSource.MODEL
    check = maths.check_answer(item.question_text, answer, options.grade)
    is_attempt = any(character.isalnum() for character in answer)
    if is_crossed_by_code and is_attempt and check is maths.AnswerCheck.UNPARSEABLE:
        return withhold_verdict(item, answer, NotMarkedReason.OUT_OF_RANGE)
    return item


def matches_key(item: MarkedItem, answer: str, subject: Subject) -> bool:
    if is_accepted_answer(answer, (item.correct_answer, *item.accepted_answers), item.topic_code):
        return True
    return subject is Subject.MATHS and is_key_without_unit(answer, item.correct_answer)


def is_key_without_unit(answer: str, key: str) -> bool:
    """Accept "119" for "119 stickers", because the maths keypad has no letters, but not "3" for "3x"."""
    quantity = find_single_quantity(key)
    if quantity is None or maths.parse_number(key) != quantity.value:
        return False
    return is_accepted_answer(answer, [quantity.number_text])


def mark_as_calculation(item: MarkedItem, answer: str, options: MarkingOptions) -> MarkedItem | None:
    # The model gets a calculation only if its instruction, such as "Estimate", changes the answer.
    if options.subject is not Subject.MATHS or item.verdict_source is VerdictSource.MODEL:
        return None
    calculation = mark_calculation(
        item.question_text,
        answer,
        item.bbox,
        options,
        number_label=item.number_label,
        instruction=item.instruction,
        marks_available=item.marks_available,
    )
    if calculation is None or calculation.verdict is Verdict.UNSURE:
        return None
    # After a parent's verdict, only a different key shows that the model had such a calculation.
    if item.verdict_source is VerdictSource.PARENT and calculation.correct_answer != item.correct_answer:
        return None
    return replace(calculation, topic_code=item.topic_code or calculation.topic_code)


def mark_with_model(
    context: AppContext, question: QuestionItem, item: MarkedItem, answer: str, options: MarkingOptions
) -> MarkedItem:
    model_client = context.services.model_client
    if model_client is None:
        return withhold_verdict(item, answer, NotMarkedReason.NO_MODEL)
    account_key = str(question.scan.child.account_id)
    enforce_rate_limit(context.services.rate_limiter, MODEL_JUDGMENT_RATE, "typed_answer", account_key)
    page_image = decode_image(read_page(context.media, question.scan, question.page_index))
    try:
        with ROUTE_MODEL_SLOTS.reserve_slot():
            return judge_typed_answer(item, answer, page_image, options, model_client)
    except ModelError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, f"model did not judge the answer: {error}") from None


def apply_verdict(item: MarkedItem, answer: str, verdict: Verdict) -> MarkedItem:
    return replace(
        item,
        student_answer=answer,
        verdict=verdict,
        marks_earned=item.marks_available if verdict is Verdict.CORRECT else 0,
        mistake_cause=None,
        mistake_explanation=None,
    )


def withhold_verdict(item: MarkedItem, answer: str, reason: NotMarkedReason) -> MarkedItem:
    unmarked_item = apply_verdict(item, answer, Verdict.NOT_MARKED)
    return replace(unmarked_item, marks_available=0, not_marked_reason=reason)
