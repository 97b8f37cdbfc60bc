"""What a child can do to a marked question."""

from uuid import UUID

from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.accounts.service import lock_account
from leklek.context import AppContext
from leklek.core.errors import ApiError, ErrorCode
from leklek.marking.types import Verdict
from leklek.scans.models import FlagReason, QuestionItem
from leklek.scans.repository import get_writable_question
from leklek.scans.responses import create_scan_response
from leklek.scans.schemas import ScanResponse
from leklek.scans.scoring import update_item
from leklek.scans.typed_answers import mark_confirmed_reading


def flag_question(session: Session, account: Account, question_id: UUID, reason: FlagReason) -> QuestionItem:
    question = get_writable_question(session, account, question_id)
    question.flagged_wrong = True
    question.flag_reason = reason
    return question


def confirm_reading(context: AppContext, account: Account, question_id: UUID, answer: str) -> ScanResponse:
    """Mark an unsure question with what the child says they wrote. A repeated request changes nothing."""
    with context.create_session() as session:
        question = get_writable_question(session, account, question_id)
        if not needs_reading(question, answer):
            return create_scan_response(session, question.scan)
        options = question.marking_options

    marked_item = mark_confirmed_reading(context, question, answer, options)

    with context.create_session.begin() as session:
        lock_account(session, account.id)
        # Another request may have confirmed it while no transaction was open.
        question = get_writable_question(session, account, question_id)
        if needs_reading(question, answer):
            update_item(session, question, marked_item)
        return create_scan_response(session, question.scan)


def needs_reading(question: QuestionItem, answer: str) -> bool:
    """Return False for a repeat of the stored answer; raise for a new one after the result was shown."""
    if question.verdict is Verdict.UNSURE:
        return True
    if question.student_answer != answer:
        raise ApiError(ErrorCode.CONFLICT, f"question {question.id} is {question.verdict}, not unsure")
    return False
