from fastapi import APIRouter

from leklek.accounts.dependencies import DetachedAccount
from leklek.auth.codes import consume_code, send_code
from leklek.auth.dependencies import ClientAddress, CurrentAccount
from leklek.dependencies import Context, DatabaseSession, limit_route_concurrency
from leklek.parent_pin import service
from leklek.parent_pin.dependencies import ParentAccount
from leklek.parent_pin.reset_tokens import create_reset_token, verify_reset_token
from leklek.parent_pin.schemas import PinRequest, PinResetRequest, ResetTokenRequest, ResetTokenResponse

router = APIRouter(prefix="/parent-pin", tags=["parent_pin"])


@router.post("", status_code=204)
def set_first_pin(
    body: PinRequest, account: CurrentAccount, session: DatabaseSession, context: Context
) -> None:
    service.set_first_pin(session, context.settings, account, body.pin)


@router.put("", status_code=204)
def change_pin(body: PinRequest, account: ParentAccount, session: DatabaseSession, context: Context) -> None:
    service.replace_pin(session, context.settings, account, body.pin)


@router.post("/verify", status_code=204)
def verify_pin(body: PinRequest, account: CurrentAccount, session: DatabaseSession, context: Context) -> None:
    service.verify_pin(session, context.settings, account, body.pin)


@router.post("/reset-code", status_code=204, dependencies=[limit_route_concurrency()])
def send_pin_reset_code(account: DetachedAccount, client_address: ClientAddress, context: Context) -> None:
    send_code(context, account.auth_uid, account.locale, client_address)


@router.post("/reset-token")
def exchange_pin_reset_code(
    body: ResetTokenRequest, account: CurrentAccount, session: DatabaseSession, context: Context
) -> ResetTokenResponse:
    consume_code(session, context.settings, account.auth_uid, body.code)
    return ResetTokenResponse(reset_token=create_reset_token(context.settings, account))


@router.post("/reset", status_code=204)
def reset_pin(
    body: PinResetRequest, account: CurrentAccount, session: DatabaseSession, context: Context
) -> None:
    verify_reset_token(context.settings, account, body.reset_token)
    service.replace_pin(session, context.settings, account, body.pin)
