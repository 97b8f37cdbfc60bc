from datetime import datetime, time, timedelta

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.auth.models import AuthSession
from leklek.core.clock import HONG_KONG_TIMEZONE, get_utc_now
from leklek.core.errors import ApiError, ErrorCode
from leklek.privacy.schemas import DeletionResponse

# Leaves the purge at least 24 hours to finish within the promised 30 days.
CANCELLATION_PERIOD = timedelta(days=28)


def get_cancel_deadline(requested_at: datetime) -> datetime:
    """Return the end of the last Hong Kong day on which the account is certain to exist."""
    last_date = requested_at.astimezone(HONG_KONG_TIMEZONE).date() + CANCELLATION_PERIOD
    return datetime.combine(last_date, time(23, 59, 59), HONG_KONG_TIMEZONE)


def describe_deletion(account: Account) -> DeletionResponse:
    return DeletionResponse(
        is_requested=account.deletion_requested_at is not None,
        cancel_deadline=get_cancel_deadline(account.deletion_requested_at or get_utc_now()),
    )


def request_deletion(session: Session, account: Account) -> None:
    account.deletion_requested_at = get_utc_now()
    session.execute(delete(AuthSession).where(AuthSession.account_id == account.id))


def cancel_deletion(session: Session, account: Account) -> None:
    statement = update(Account).where(Account.id == account.id).values(deletion_requested_at=None)
    if session.scalar(statement.returning(Account.id)) is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"account {account.id} was purged during the request")
