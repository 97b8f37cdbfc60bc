from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy import update
from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.accounts.service import lock_account
from leklek.auth.codes import compute_digest
from leklek.core.errors import ApiError, ErrorCode
from leklek.parent_pin.lockout import clear_failures, record_failure, require_no_lockout
from leklek.settings import Settings

# OWASP's Argon2id parameters (19 MiB); the library's default takes 64 MiB per concurrent request.
PIN_HASHER = Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_pin(settings: Settings, pin: str) -> str:
    """Hash a keyed digest of `pin`, so that a copy of the database alone cannot be enumerated."""
    return PIN_HASHER.hash(compute_digest(settings, pin))


def verify_pin(session: Session, settings: Settings, account: Account, pin: str) -> None:
    """Raise unless `pin` is the account's PIN. Commits, so that a failure outlives the refusal."""
    if account.parent_pin_hash is None:
        raise ApiError(ErrorCode.PIN_NOT_SET, "account has no PIN")
    require_no_lockout(session, account.id)
    is_correct = PIN_HASHER.verify(compute_digest(settings, pin), account.parent_pin_hash)

    # Hashing ran outside the lock. A parallel attempt that has since been locked out learns nothing.
    lock_account(session, account.id)
    require_no_lockout(session, account.id)
    if is_correct:
        clear_failures(session, account.id)
        session.commit()
        return
    remaining_count = record_failure(session, account.id)
    session.commit()
    if remaining_count == 0:
        require_no_lockout(session, account.id)
    raise ApiError(ErrorCode.PIN_INCORRECT, "PIN is wrong", {"remainingAttempts": remaining_count})


def replace_pin(session: Session, settings: Settings, account: Account, pin: str) -> None:
    """Store `pin`, unless another request has changed the PIN since `account` was loaded."""
    updated_id = session.scalar(
        update(Account)
        .filter_by(id=account.id, parent_pin_hash=account.parent_pin_hash)
        .values(parent_pin_hash=hash_pin(settings, pin))
        .returning(Account.id)
    )
    if updated_id is None:
        raise ApiError(ErrorCode.CONFLICT, "PIN was changed by another request")
    clear_failures(session, account.id)


def set_first_pin(session: Session, settings: Settings, account: Account, pin: str) -> None:
    if account.parent_pin_hash is not None:
        raise ApiError(ErrorCode.CONFLICT, "account already has a PIN")
    replace_pin(session, settings, account, pin)
