from fastapi import APIRouter

from leklek.accounts.schemas import AccountResponse, AccountUpdate
from leklek.auth.dependencies import CurrentAccount, CurrentAuthSession

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(auth_session: CurrentAuthSession) -> AccountResponse:
    return AccountResponse.from_account(auth_session.account)


@router.patch("")
def update_account(body: AccountUpdate, account: CurrentAccount) -> AccountResponse:
    account.locale = body.locale
    return AccountResponse.from_account(account)
