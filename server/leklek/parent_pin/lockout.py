"""Limits PIN attempts. A caller that changes the count holds the account's lock."""

import math
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError, ErrorCode
from leklek.parent_pin.models import PinLockout

MAX_ATTEMPT_COUNT = 5
# One duration per failure from the fifth on; the last one repeats.
LOCKOUT_DURATIONS = tuple(timedelta(minutes=minutes) for minutes in (1, 5, 15, 60, 24 * 60))


def require_no_lockout(session: Session, account_id: UUID) -> None:
    locked_until = session.scalar(select(PinLockout.locked_until).filter_by(account_id=account_id))
    now = get_utc_now()
    if locked_until is not None and locked_until > now:
        seconds = math.ceil((locked_until - now).total_seconds())
        raise ApiError(ErrorCode.PIN_LOCKED, f"PIN is locked for {seconds} s", {"retryAfterSeconds": seconds})


def record_failure(session: Session, account_id: UUID) -> int:
    """Count one wrong PIN and return the number of attempts that remain before a lockout."""
    lockout = session.get(PinLockout, account_id) or PinLockout(account_id=account_id, failure_count=0)
    session.add(lockout)
    lockout.failure_count += 1
    if lockout.failure_count < MAX_ATTEMPT_COUNT:
        return MAX_ATTEMPT_COUNT - lockout.failure_count
    duration_index = min(lockout.failure_count - MAX_ATTEMPT_COUNT, len(LOCKOUT_DURATIONS) - 1)
    lockout.locked_until = get_utc_now() + LOCKOUT_DURATIONS[duration_index]
    return 0


def clear_failures(session: Session, account_id: UUID) -> None:
    session.execute(delete(PinLockout).filter_by(account_id=account_id))
