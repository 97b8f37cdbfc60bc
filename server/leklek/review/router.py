from uuid import UUID

from fastapi import APIRouter

from leklek.accounts.service import lock_account
from leklek.auth.dependencies import CurrentAccount
from leklek.children.service import get_child
from leklek.core.pagination import Offset
from leklek.dependencies import Context, DatabaseSession
from leklek.parent_pin.dependencies import ParentAccount
from leklek.review import service
from leklek.review.schemas import ReviewListResponse, VerdictInput
from leklek.scans import scoring
from leklek.scans.repository import get_scan
from leklek.scans.responses import create_scan_response
from leklek.scans.schemas import ScanResponse

router = APIRouter(tags=["review"])


@router.get("/children/{child_id}/review")
def list_review_questions(
    child_id: UUID, account: CurrentAccount, session: DatabaseSession, offset: Offset = 0
) -> ReviewListResponse:
    """Flagged and not-marked questions, newest scan first."""
    return service.list_review_questions(session, get_child(session, account, child_id).id, offset)


@router.put("/questions/{question_id}/verdict")
def set_verdict(
    question_id: UUID, body: VerdictInput, account: ParentAccount, session: DatabaseSession
) -> ScanResponse:
    """Stores the parent's verdict, and updates the score, mastery and the mistake book."""
    question = service.set_verdict(session, account, question_id, body.verdict)
    return create_scan_response(session, question.scan)


@router.delete("/scans/{scan_id}", status_code=204)
def delete_scan(scan_id: UUID, account: ParentAccount, session: DatabaseSession, context: Context) -> None:
    """Deletes a scan, even an archived child's, with its images. The quota stays used."""
    lock_account(session, account.id)
    scoring.delete_scan(session, context.media, get_scan(session, account, scan_id))
