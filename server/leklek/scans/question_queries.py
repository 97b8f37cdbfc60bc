"""Queries across all of a child's questions, for the mistake book and parent review."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session, joinedload

from leklek.core.pagination import FETCH_ROW_COUNT, PAGE_SIZE, get_next_offset
from leklek.scans.models import QuestionItem, Scan

NEWEST_FIRST = (Scan.created_at.desc(), QuestionItem.scan_id, QuestionItem.position)


def select_question_ids(child_id: UUID, *conditions: ColumnElement[bool]) -> Select[UUID]:
    return select(QuestionItem.id).join(QuestionItem.scan).where(Scan.child_id == child_id, *conditions)


def count_questions(session: Session, id_query: Select[UUID]) -> int:
    return session.scalars(id_query.with_only_columns(func.count())).one()


def load_questions(
    session: Session, id_query: Select[UUID], offset: int, limit: int
) -> Sequence[QuestionItem]:
    """Return a slice of `id_query` with its scans. Sorting ids, not rows, reads only an index."""
    question_ids = session.scalars(id_query.offset(offset).limit(limit)).all()
    questions = session.scalars(
        select(QuestionItem).options(joinedload(QuestionItem.scan)).where(QuestionItem.id.in_(question_ids))
    )
    return sorted(questions, key=lambda question: question_ids.index(question.id))


@dataclass(frozen=True)
class QuestionPage:
    questions: Sequence[QuestionItem]
    # None on the last page.
    next_offset: int | None


def load_question_page(session: Session, id_query: Select[UUID], offset: int) -> QuestionPage:
    questions = load_questions(session, id_query, offset, FETCH_ROW_COUNT)
    return QuestionPage(questions[:PAGE_SIZE], get_next_offset(offset, len(questions)))
