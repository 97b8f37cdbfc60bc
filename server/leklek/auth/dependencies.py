from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from leklek.accounts.models import Account
from leklek.auth.models import AuthSession
from leklek.auth.sessions import find_auth_session
from leklek.core.errors import ApiError, ErrorCode
from leklek.dependencies import Context, DatabaseSession

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_auth_session(
    credentials: BearerCredentials, session: DatabaseSession, context: Context
) -> AuthSession:
    auth_session = (
        find_auth_session(session, context.settings, credentials.credentials) if credentials else None
    )
    if auth_session is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "bearer token is missing, expired or revoked")
    return auth_session


# Also admits an account that awaits deletion. Most routes take CurrentAccount instead.
CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_account(auth_session: CurrentAuthSession) -> Account:
    if auth_session.account.deletion_requested_at is not None:
        raise ApiError(ErrorCode.DELETION_PENDING, "account is scheduled for deletion")
    return auth_session.account


CurrentAccount = Annotated[Account, Depends(get_current_account)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
