"""Worksheet look-ups, scoped to their owner."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.children.models import Child
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.school import Subject
from leklek.worksheets.models import Worksheet

# A question counts as recently set while it is on one of this many worksheets of its subject.
RECENT_WORKSHEET_COUNT = 6
NEWEST_FIRST = (Worksheet.created_at.desc(), Worksheet.id)


def find_worksheet(session: Session, account: Account, worksheet_id: UUID) -> Worksheet | None:
    return session.scalar(select(Worksheet).filter_by(id=worksheet_id, account_id=account.id))


def get_worksheet(session: Session, account: Account, worksheet_id: UUID) -> Worksheet:
    worksheet = find_worksheet(session, account, worksheet_id)
    if worksheet is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"worksheet {worksheet_id} does not exist")
    return worksheet


def find_worksheet_by_code(session: Session, account_id: UUID, code: str) -> Worksheet | None:
    return session.scalar(select(Worksheet).filter_by(account_id=account_id, code=code))


def list_worksheets(session: Session, child: Child, offset: int, limit: int) -> Sequence[Worksheet]:
    query = select(Worksheet).filter_by(child_id=child.id).order_by(*NEWEST_FIRST)
    return session.scalars(query.offset(offset).limit(limit)).all()


def list_recent_question_texts(session: Session, child: Child, subject: Subject) -> tuple[str, ...]:
    query = select(Worksheet.questions).filter_by(child_id=child.id, subject=subject).order_by(*NEWEST_FIRST)
    question_lists = session.scalars(query.limit(RECENT_WORKSHEET_COUNT))
    return tuple(question.text for questions in question_lists for question in questions)
