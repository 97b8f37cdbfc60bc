from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from leklek.accounts.dependencies import DetachedAccount
from leklek.auth.dependencies import CurrentAccount
from leklek.children.service import get_child
from leklek.core.pagination import FETCH_ROW_COUNT, PAGE_SIZE, Offset, get_next_offset
from leklek.dependencies import Context, DatabaseSession
from leklek.worksheets import repository, service
from leklek.worksheets.responses import create_worksheet_response, create_worksheet_summaries
from leklek.worksheets.schemas import (
    PracticeTopicResponse,
    WorksheetInput,
    WorksheetListResponse,
    WorksheetResponse,
)

router = APIRouter()


class PdfResponse(FileResponse):
    media_type = "application/pdf"


@router.get("/children/{child_id}/practice-topics")
def list_practice_topics(
    child_id: UUID, account: CurrentAccount, session: DatabaseSession, context: Context
) -> list[PracticeTopicResponse]:
    topics = service.list_practice_topics(context, session, get_child(session, account, child_id))
    return [PracticeTopicResponse.model_validate(topic) for topic in topics]


@router.get("/children/{child_id}/worksheets")
def list_worksheets(
    child_id: UUID,
    account: CurrentAccount,
    session: DatabaseSession,
    offset: Offset = 0,
) -> WorksheetListResponse:
    worksheets = repository.list_worksheets(
        session, get_child(session, account, child_id), offset, FETCH_ROW_COUNT
    )
    return WorksheetListResponse(
        worksheets=create_worksheet_summaries(session, worksheets[:PAGE_SIZE]),
        next_offset=get_next_offset(offset, len(worksheets)),
    )


@router.post("/worksheets")
def generate_worksheet(body: WorksheetInput, account: DetachedAccount, context: Context) -> WorksheetResponse:
    worksheet = service.generate_worksheet(context, account, body)
    with context.create_session() as session:
        return create_worksheet_response(session, worksheet)


@router.get("/worksheets/{worksheet_id}")
def get_worksheet(worksheet_id: UUID, account: CurrentAccount, session: DatabaseSession) -> WorksheetResponse:
    return create_worksheet_response(session, repository.get_worksheet(session, account, worksheet_id))


@router.get("/worksheets/{worksheet_id}/pdf", response_class=PdfResponse)
def get_worksheet_pdf(
    worksheet_id: UUID, account: CurrentAccount, session: DatabaseSession, context: Context
) -> PdfResponse:
    worksheet = repository.get_worksheet(session, account, worksheet_id)
    return PdfResponse(context.media.get_path(worksheet.pdf_key))
