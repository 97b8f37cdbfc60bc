"""Carries the proof of a sign-in code to the request that stores the new PIN."""

from datetime import timedelta

from leklek.accounts.models import Account
from leklek.auth.codes import compute_digest
from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.tokens import create_token, read_token_subject
from leklek.settings import Settings

RESET_TOKEN_LIFETIME = timedelta(minutes=10)
RESET_TOKEN_AUDIENCE = "pin-reset"


def compute_subject(settings: Settings, account: Account) -> str:
    """Cover the current PIN hash, so that storing a new PIN invalidates the token."""
    return compute_digest(settings, f"{account.id}:{account.parent_pin_hash}")


def create_reset_token(settings: Settings, account: Account) -> str:
    expires_at = get_utc_now() + RESET_TOKEN_LIFETIME
    return create_token(
        settings.secret_key, RESET_TOKEN_AUDIENCE, compute_subject(settings, account), expires_at
    )


def verify_reset_token(settings: Settings, account: Account, reset_token: str) -> None:
    subject = read_token_subject(settings.secret_key, RESET_TOKEN_AUDIENCE, reset_token)
    if subject != compute_subject(settings, account):
        raise ApiError(ErrorCode.INVALID_CODE, "resetToken is wrong, expired or used")
