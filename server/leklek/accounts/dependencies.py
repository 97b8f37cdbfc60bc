from typing import Annotated

from fastapi import Depends

from leklek.accounts.models import Account
from leklek.auth.dependencies import BearerCredentials, get_auth_session, get_current_account
from leklek.auth.models import AuthSession
from leklek.dependencies import Context


def load_auth_session(credentials: BearerCredentials, context: Context) -> AuthSession:
    with context.create_session() as session:
        return get_auth_session(credentials, session, context)


async def get_detached_account(auth_session: Annotated[AuthSession, Depends(load_auth_session)]) -> Account:
    return await get_current_account(auth_session)


# For a route that waits on another system: unlike CurrentAccount, it holds no database session.
DetachedAccount = Annotated[Account, Depends(get_detached_account)]
