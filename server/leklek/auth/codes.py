"""Six-digit codes that prove control of a contact."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from leklek.auth.messages import deliver_code
from leklek.auth.models import SignInCode
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.digits import normalize_digits
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.locale import Locale
from leklek.core.rate_limits import enforce_rate_limit
from leklek.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def compute_digest(settings: Settings, text: str) -> str:
    """Return a keyed hash: a plain hash of six digits or a phone number is reversed by enumeration."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), text.encode(), "sha256").hex()


def send_code(context: AppContext, contact: str, locale: Locale, client_address: str) -> None:
    """Send a new code to the normalised `contact`. No connection is held during delivery."""
    settings, limiter = context.settings, context.services.rate_limiter
    enforce_rate_limit(limiter, settings.code_limit_per_client, "code_client", client_address)
    recipient_key = compute_digest(settings, contact)
    enforce_rate_limit(limiter, settings.code_limit_per_recipient, "code_recipient", recipient_key)

    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = compute_digest(settings, f"{contact}:{code}")
    try:
        with context.create_session.begin() as session:
            session.execute(delete(SignInCode).filter_by(contact=contact))
            expires_at = get_utc_now() + CODE_LIFETIME
            session.add(SignInCode(contact=contact, code_hash=code_hash, expires_at=expires_at))
    except IntegrityError:
        # A concurrent request for the same contact stored its code first and delivers that one.
        return
    deliver_code(context.services, contact, code, locale)


def consume_code(session: Session, settings: Settings, contact: str, code: str) -> None:
    """Delete the contact's code if `code` matches it; otherwise commit the failed attempt and raise."""
    stored_hash = session.scalar(
        update(SignInCode)
        .where(
            SignInCode.contact == contact,
            SignInCode.expires_at > get_utc_now(),
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    digits = normalize_digits(code)
    if not hmac.compare_digest(stored_hash or "", compute_digest(settings, f"{contact}:{digits}")):
        session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "code is wrong, expired or used")
    session.execute(delete(SignInCode).filter_by(contact=contact))
