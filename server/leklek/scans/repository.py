"""Scan and question look-ups, scoped to their owner."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager

from leklek.accounts.models import Account
from leklek.children.models import Child
from leklek.children.service import get_active_child
from leklek.core.errors import ApiError, ErrorCode
from leklek.scans.models import QuestionItem, Scan


def find_scan(session: Session, account: Account, scan_id: UUID) -> Scan | None:
    return session.scalar(
        select(Scan)
        .join(Scan.child)
        .options(contains_eager(Scan.child))
        .where(Scan.id == scan_id, Child.account_id == account.id)
    )


def get_scan(session: Session, account: Account, scan_id: UUID) -> Scan:
    scan = find_scan(session, account, scan_id)
    if scan is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"scan {scan_id} does not exist")
    return scan


def get_question(session: Session, account: Account, question_id: UUID) -> QuestionItem:
    question = session.scalar(
        select(QuestionItem)
        .join(QuestionItem.scan)
        .join(Scan.child)
        .options(contains_eager(QuestionItem.scan).contains_eager(Scan.child))
        .where(QuestionItem.id == question_id, Child.account_id == account.id)
    )
    if question is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"question {question_id} does not exist")
    return question


def get_writable_question(session: Session, account: Account, question_id: UUID) -> QuestionItem:
    """Return the question for a write, which an archived child's work does not allow."""
    question = get_question(session, account, question_id)
    get_active_child(session, account, question.scan.child_id)
    return question
