from typing import Annotated

from fastapi import Depends
from fastapi.security import APIKeyHeader

from leklek.accounts.models import Account
from leklek.auth.dependencies import CurrentAccount
from leklek.core.errors import ApiError, ErrorCode
from leklek.dependencies import Context, DatabaseSession
from leklek.parent_pin.schemas import normalize_pin
from leklek.parent_pin.service import verify_pin

PIN_HEADER = "X-Parent-Pin"

PinHeader = Annotated[
    str | None, Depends(APIKeyHeader(name=PIN_HEADER, scheme_name="ParentPin", auto_error=False))
]


def get_parent_account(
    account: CurrentAccount, header_value: PinHeader, session: DatabaseSession, context: Context
) -> Account:
    try:
        # Starlette decodes headers as Latin-1, whereas full-width digits arrive as UTF-8.
        pin = normalize_pin((header_value or "").encode("latin-1").decode())
    except ValueError:
        raise ApiError(ErrorCode.PIN_INCORRECT, f"{PIN_HEADER} must hold 4 digits") from None
    verify_pin(session, context.settings, account, pin)
    return account


# The signed-in account, once the request has also proved the parent PIN.
ParentAccount = Annotated[Account, Depends(get_parent_account)]
