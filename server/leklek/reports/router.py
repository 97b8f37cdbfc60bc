from uuid import UUID

from fastapi import APIRouter

from leklek.auth.dependencies import CurrentAccount
from leklek.children.service import get_child
from leklek.dependencies import DatabaseSession
from leklek.reports.schemas import ReportResponse
from leklek.reports.service import create_report

router = APIRouter(tags=["reports"])


@router.get("/children/{child_id}/report")
def get_report(child_id: UUID, account: CurrentAccount, session: DatabaseSession) -> ReportResponse:
    return create_report(session, get_child(session, account, child_id).id)
