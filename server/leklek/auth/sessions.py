from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.auth.models import AuthSession
from leklek.core.clock import get_utc_now
from leklek.core.locale import Locale
from leklek.core.tokens import create_token, read_token_subject
from leklek.settings import Settings

SESSION_LIFETIME = timedelta(days=180)
TOKEN_AUDIENCE = "session"


def get_or_create_account(session: Session, contact: str, locale: Locale) -> Account:
    account = session.scalar(select(Account).filter_by(auth_uid=contact))
    if account is None:
        account = Account(auth_uid=contact, locale=locale)
        session.add(account)
        session.flush()
    return account


def create_session_token(session: Session, settings: Settings, account: Account) -> str:
    auth_session = AuthSession(account_id=account.id, expires_at=get_utc_now() + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    return create_token(settings.secret_key, TOKEN_AUDIENCE, str(auth_session.id), auth_session.expires_at)


def find_auth_session(session: Session, settings: Settings, token: str) -> AuthSession | None:
    """Return the session of `token`, or `None` if the token is invalid, expired or revoked."""
    session_id = read_token_subject(settings.secret_key, TOKEN_AUDIENCE, token)
    return session.get(AuthSession, UUID(session_id)) if session_id else None
