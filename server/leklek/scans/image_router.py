from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from leklek.auth.dependencies import CurrentAccount
from leklek.dependencies import Context, DatabaseSession
from leklek.scans.images import create_crop, create_thumbnail
from leklek.scans.models import Scan, ScanStatus
from leklek.scans.repository import get_question, get_scan
from leklek.scans.storage import read_page

PageIndex = Annotated[int, Path(ge=0)]


class JpegResponse(Response):
    media_type = "image/jpeg"


router = APIRouter(default_response_class=JpegResponse)


def create_image_response(scan: Scan, content: bytes) -> JpegResponse:
    # Until marking has ended, it may still turn a page upright.
    is_final = scan.status in (ScanStatus.MARKED, ScanStatus.UNREADABLE)
    cache_control = "private, max-age=31536000, immutable" if is_final else "private, no-store"
    return JpegResponse(content, headers={"Cache-Control": cache_control})


@router.get("/scans/{scan_id}/pages/{page_index}/image")
def get_page_image(
    scan_id: UUID, page_index: PageIndex, account: CurrentAccount, session: DatabaseSession, context: Context
) -> JpegResponse:
    scan = get_scan(session, account, scan_id)
    return create_image_response(scan, read_page(context.media, scan, page_index))


@router.get("/scans/{scan_id}/pages/{page_index}/thumbnail")
def get_page_thumbnail(
    scan_id: UUID, page_index: PageIndex, account: CurrentAccount, session: DatabaseSession, context: Context
) -> JpegResponse:
    scan = get_scan(session, account, scan_id)
    return create_image_response(scan, create_thumbnail(read_page(context.media, scan, page_index)))


@router.get("/questions/{question_id}/crop")
def get_question_crop(
    question_id: UUID, account: CurrentAccount, session: DatabaseSession, context: Context
) -> JpegResponse:
    question = get_question(session, account, question_id)
    page_content = read_page(context.media, question.scan, question.page_index)
    return create_image_response(question.scan, create_crop(page_content, question.bbox))
