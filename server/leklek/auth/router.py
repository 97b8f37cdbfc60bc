from fastapi import APIRouter

from leklek.accounts.schemas import AccountResponse
from leklek.auth.codes import consume_code, send_code
from leklek.auth.contacts import normalize_contact, normalize_email, normalize_phone, require_sms_region
from leklek.auth.dependencies import ClientAddress, CurrentAuthSession
from leklek.auth.schemas import (
    CodeSentResponse,
    EmailLinkRequest,
    PhoneCodeRequest,
    VerifyRequest,
    VerifyResponse,
)
from leklek.auth.sessions import create_session_token, get_or_create_account
from leklek.dependencies import Context, DatabaseSession, limit_route_concurrency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/phone-code", dependencies=[limit_route_concurrency()])
def send_phone_code(
    body: PhoneCodeRequest, client_address: ClientAddress, context: Context
) -> CodeSentResponse:
    contact = normalize_phone(body.phone)
    require_sms_region(contact, context.settings.sms_regions)
    send_code(context, contact, body.locale, client_address)
    return CodeSentResponse(contact=contact)


@router.post("/email-link", dependencies=[limit_route_concurrency()])
def send_email_link(
    body: EmailLinkRequest, client_address: ClientAddress, context: Context
) -> CodeSentResponse:
    contact = normalize_email(body.email)
    send_code(context, contact, body.locale, client_address)
    return CodeSentResponse(contact=contact)


@router.post("/verify")
def verify_code(body: VerifyRequest, session: DatabaseSession, context: Context) -> VerifyResponse:
    contact = normalize_contact(body.contact)
    consume_code(session, context.settings, contact, body.code)
    account = get_or_create_account(session, contact, body.locale)
    account.locale = body.locale
    token = create_session_token(session, context.settings, account)
    return VerifyResponse(token=token, account=AccountResponse.from_account(account))


@router.post("/sign-out", status_code=204)
def revoke_session(auth_session: CurrentAuthSession, session: DatabaseSession) -> None:
    session.delete(auth_session)
