"""What a child can do to a marked question."""

from uuid import UUID

from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.context import AppContext
from leklek.scans.models import FlagReason, QuestionItem
from leklek.scans.repository import get_writable_question
from leklek.scans.schemas import ScanResponse


def flag_question(session: Session, account: Account, question_id: UUID, reason: FlagReason) -> QuestionItem:
    question = get_writable_question(session, account, question_id)
    question.flagged_wrong = True
    question.flag_reason = reason
    return question


def confirm_reading(context: AppContext, account: Account, question_id: UUID, answer: str) -> ScanResponse:
    raise NotImplementedError
