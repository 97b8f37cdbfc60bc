"""Checks a child's second try. A correction uses no quota and changes no verdict, score or mastery."""

from uuid import UUID

from sqlalchemy import update

from leklek.accounts.models import Account
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError, ErrorCode
from leklek.marking.types import MarkingOptions, Verdict
from leklek.mistakes.schemas import CorrectionInput, CorrectionOutcome, CorrectionResponse
from leklek.scans.models import IS_OPEN_MISTAKE, MISTAKE_VERDICTS, QuestionItem
from leklek.scans.repository import get_writable_question
from leklek.scans.schemas import MAX_TYPED_ANSWER_LENGTH
from leklek.scans.typed_answers import mark_typed_answer

CORRECTED = CorrectionResponse(outcome=CorrectionOutcome.CORRECTED)


def correct_mistake(
    context: AppContext, account: Account, question_id: UUID, correction: CorrectionInput
) -> CorrectionResponse:
    with context.create_session() as session:
        question = get_writable_question(session, account, question_id)
        options = question.marking_options
    # A repeated request, or a parent marked the question right while the child had it open.
    if question.is_corrected or question.is_correct:
        return CORRECTED
    if question.verdict not in MISTAKE_VERDICTS:
        raise ApiError(ErrorCode.CONFLICT, f"question {question_id} is {question.verdict}, not a mistake")

    response = check_correction(context, question, correction, options)
    if response.outcome is CorrectionOutcome.CORRECTED:
        with context.create_session.begin() as session:
            statement = update(QuestionItem).where(QuestionItem.id == question_id, IS_OPEN_MISTAKE)
            session.execute(statement.values(corrected_at=get_utc_now()))
    return response


def check_correction(
    context: AppContext, question: QuestionItem, correction: CorrectionInput, options: MarkingOptions
) -> CorrectionResponse:
    if has_usable_key(question):
        item = mark_typed_answer(context, question, correction.answer, options)
        if item.verdict is Verdict.CORRECT:
            return CORRECTED
        if item.verdict in MISTAKE_VERDICTS:
            return CorrectionResponse(outcome=CorrectionOutcome.INCORRECT, hint=item.mistake_explanation)
    if correction.is_self_checked:
        return CORRECTED
    sample_answer = "" if question.is_question_misread else question.correct_answer
    return CorrectionResponse(outcome=CorrectionOutcome.NEEDS_SELF_CHECK, sample_answer=sample_answer or None)


def has_usable_key(question: QuestionItem) -> bool:
    return 0 < len(question.correct_answer) <= MAX_TYPED_ANSWER_LENGTH and not question.is_question_misread
