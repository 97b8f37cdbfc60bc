from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from leklek.accounts.dependencies import DetachedAccount
from leklek.auth.dependencies import CurrentAccount
from leklek.children.service import get_child
from leklek.core.pagination import Offset
from leklek.core.school import Subject
from leklek.dependencies import Context, DatabaseSession
from leklek.mistakes import book, corrections
from leklek.mistakes.schemas import (
    CorrectionInput,
    CorrectionResponse,
    CorrectionRoundResponse,
    MistakeListResponse,
    MistakeSummaryResponse,
)

router = APIRouter(tags=["mistakes"])


@router.get("/children/{child_id}/mistakes")
def list_mistakes(
    child_id: UUID,
    account: CurrentAccount,
    session: DatabaseSession,
    subject: Subject | None = None,
    offset: Offset = 0,
) -> MistakeListResponse:
    """Open mistakes by subject and topic, newest first within a topic."""
    child = get_child(session, account, child_id)
    return book.list_mistakes(session, book.select_open_mistakes(child.id, subject), offset)


@router.get("/children/{child_id}/mistakes/summary")
def get_mistake_summary(
    child_id: UUID, account: CurrentAccount, session: DatabaseSession
) -> MistakeSummaryResponse:
    return book.summarize_mistakes(session, get_child(session, account, child_id).id)


@router.get("/children/{child_id}/mistakes/round")
def get_correction_round(
    child_id: UUID,
    account: CurrentAccount,
    session: DatabaseSession,
    scan_id: Annotated[UUID | None, Query(alias="scanId")] = None,
    question_id: Annotated[UUID | None, Query(alias="questionId")] = None,
    offset: Offset = 0,
) -> CorrectionRoundResponse:
    """Up to 10 open mistakes, newest scan first. `offset` passes over those that the child skipped."""
    child = get_child(session, account, child_id)
    return book.create_round(
        session, book.select_open_mistakes(child.id, scan_id=scan_id), question_id, offset
    )


@router.post("/questions/{question_id}/correction")
def correct_mistake(
    question_id: UUID, body: CorrectionInput, account: DetachedAccount, context: Context
) -> CorrectionResponse:
    """Clears the mistake if `answer` is right. It uses no quota and leaves the score alone."""
    return corrections.correct_mistake(context, account, question_id, body)
