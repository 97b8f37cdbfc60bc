from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from leklek.auth.dependencies import CurrentAuthSession
from leklek.core.rate_limits import enforce_rate_limit
from leklek.dependencies import Context, DatabaseSession
from leklek.parent_pin.dependencies import ParentAccount
from leklek.privacy import deletion
from leklek.privacy.export import generate_entries
from leklek.privacy.schemas import DeletionResponse
from leklek.privacy.zip_stream import stream_zip

# An export reads every file of the account.
EXPORT_RATE_LIMIT = "10/hour"


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


router = APIRouter(prefix="/account", tags=["privacy"])


@router.delete("")
def request_deletion(account: ParentAccount, session: DatabaseSession) -> DeletionResponse:
    """Schedules the purge and ends every session."""
    deletion.request_deletion(session, account)
    return deletion.describe_deletion(account)


@router.get("/deletion")
def get_deletion(auth_session: CurrentAuthSession) -> DeletionResponse:
    return deletion.describe_deletion(auth_session.account)


@router.post("/cancel-deletion", status_code=204)
def cancel_deletion(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    deletion.cancel_deletion(session, auth_session.account)


@router.get("/export", response_class=ZipResponse)
def export_account(account: ParentAccount, context: Context) -> ZipResponse:
    """Streams the family's records, photos and worksheets as one archive."""
    enforce_rate_limit(context.services.rate_limiter, EXPORT_RATE_LIMIT, "export", str(account.id))
    return ZipResponse(
        stream_zip(generate_entries(context, account.id)), headers={"Cache-Control": "no-store"}
    )
