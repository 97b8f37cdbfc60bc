from uuid import uuid4

from fastapi import APIRouter

from dev.seed.family import create_family
from dev.seed.registry import DEMO_FAMILIES
from leklek.accounts.schemas import AccountResponse
from leklek.auth.schemas import VerifyResponse
from leklek.auth.sessions import create_session_token
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.locale import Locale
from leklek.dependencies import Context, DatabaseSession

router = APIRouter()


@router.post("/dev/families/{name}")
def copy_demo_family(name: str, locale: Locale, session: DatabaseSession, context: Context) -> VerifyResponse:
    """Create a signed-in copy of a demo family, so that each end-to-end test has its own."""
    family = next((family for family in DEMO_FAMILIES if family.name == name), None)
    if family is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"demo family {name!r} does not exist")
    account = create_family(context, session, family, f"{name}.{uuid4().hex[:6]}@example.com", locale)
    token = create_session_token(session, context.settings, account)
    return VerifyResponse(token=token, account=AccountResponse.from_account(account))
