from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Query

from leklek.accounts.dependencies import DetachedAccount
from leklek.auth.dependencies import CurrentAccount
from leklek.children.service import get_child
from leklek.dependencies import Context, DatabaseSession, limit_route_concurrency
from leklek.scans import history, questions, submission
from leklek.scans.image_router import router as image_router
from leklek.scans.polling import wait_for_scan
from leklek.scans.responses import create_scan_response
from leklek.scans.schemas import FlagInput, ReadingInput, ScanListResponse, ScanResponse, ScanUpload

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
# Below the 30 s idle timeout that is common in proxies.
MAX_WAIT_SECONDS = 25

router = APIRouter(tags=["scans"])
router.include_router(image_router)


@router.post(
    "/scans", status_code=202, max_body_size=MAX_UPLOAD_BYTES, dependencies=[limit_route_concurrency()]
)
def submit_scan(
    upload: Annotated[ScanUpload, File()], account: CurrentAccount, session: DatabaseSession, context: Context
) -> ScanResponse:
    """Queues 1 to 4 JPEG pages for marking. A repeated `id` returns the existing scan."""
    return create_scan_response(session, submission.submit_scan(session, context, account, upload))


@router.get("/scans/{scan_id}")
async def get_scan(
    scan_id: UUID,
    account: DetachedAccount,
    context: Context,
    wait_seconds: Annotated[float, Query(alias="waitSeconds", ge=0, le=MAX_WAIT_SECONDS)] = 0,
) -> ScanResponse:
    """Waits up to `waitSeconds` for a `processing` scan to end."""
    return await wait_for_scan(context, account, scan_id, wait_seconds)


@router.post("/scans/{scan_id}/retry")
def retry_scan(
    scan_id: UUID, account: CurrentAccount, session: DatabaseSession, context: Context
) -> ScanResponse:
    """Queues a `failed` scan again. Any other scan is returned unchanged."""
    return create_scan_response(session, submission.retry_scan(session, context, account, scan_id))


@router.get("/children/{child_id}/scans")
def list_scans(
    child_id: UUID,
    account: CurrentAccount,
    session: DatabaseSession,
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=50)] = 20,
) -> ScanListResponse:
    return history.list_scans(session, get_child(session, account, child_id), cursor, limit)


@router.post("/questions/{question_id}/reading")
def confirm_reading(
    question_id: UUID, body: ReadingInput, account: DetachedAccount, context: Context
) -> ScanResponse:
    """Marks an `unsure` question, once, from what the child says they wrote."""
    return questions.confirm_reading(context, account, question_id, body.answer)


@router.post("/questions/{question_id}/flag")
def flag_question(
    question_id: UUID, body: FlagInput, account: CurrentAccount, session: DatabaseSession
) -> ScanResponse:
    question = questions.flag_question(session, account, question_id, body.reason)
    return create_scan_response(session, question.scan)
