"""A child's scans, newest first, a page at a time."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, BaseModel
from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from leklek.children.models import Child
from leklek.core.errors import ApiError, ErrorCode
from leklek.scans.models import Scan
from leklek.scans.responses import create_scan_summaries
from leklek.scans.schemas import ScanListResponse


class Cursor(BaseModel):
    """The sort key of a page's last scan. It stays valid if that scan is deleted."""

    created_at: Annotated[AwareDatetime, AfterValidator(lambda value: value.astimezone(UTC))]
    scan_id: UUID


def encode_cursor(scan: Scan) -> str:
    cursor = Cursor(created_at=scan.created_at, scan_id=scan.id)
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(encoded_cursor: str) -> Cursor:
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(encoded_cursor))
    except (ValueError, OverflowError):
        raise ApiError(ErrorCode.INVALID_REQUEST, "cursor is not a nextCursor value") from None


def list_scans(session: Session, child: Child, encoded_cursor: str | None, limit: int) -> ScanListResponse:
    query = select(Scan).filter_by(child_id=child.id).order_by(Scan.created_at.desc(), Scan.id.desc())
    if encoded_cursor:
        cursor = decode_cursor(encoded_cursor)
        query = query.where(tuple_(Scan.created_at, Scan.id) < (cursor.created_at, cursor.scan_id))
    # The extra row shows whether another page follows.
    scans = session.scalars(query.limit(limit + 1)).all()
    return ScanListResponse(
        scans=create_scan_summaries(session, scans[:limit]),
        next_cursor=encode_cursor(scans[limit - 1]) if len(scans) > limit else None,
    )
