"""Scan and question look-ups, scoped to their owner."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, contains_eager

from leklek.accounts.models import Account
from leklek.children.models import Child
from leklek.core.errors import ApiError, ErrorCode
from leklek.scans.models import QuestionItem, Scan


def get_scan(session: Session, account: Account, scan_id: UUID) -> Scan:
    scan = session.scalar(
        select(Scan)
        .join(Scan.child)
        .options(contains_eager(Scan.child))
        .where(Scan.id == scan_id, Child.account_id == account.id)
    )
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
