from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.core.clock import get_utc_now
from leklek.quotas.tiers import LIMITS_BY_TIER, Tier, TierLimits


def get_effective_tier(account: Account) -> Tier:
    is_unexpired = account.tier_expires_at is not None and account.tier_expires_at > get_utc_now()
    return account.tier if is_unexpired else Tier.FREE


def get_limits(account: Account) -> TierLimits:
    return LIMITS_BY_TIER[get_effective_tier(account)]


def lock_account(session: Session, account_id: UUID) -> None:
    """Serialise the household's check-then-write sequences until the transaction ends.

    SQLite ignores SELECT ... FOR UPDATE, whereas an UPDATE takes the lock on both databases.
    """
    statement = update(Account).where(Account.id == account_id).values(created_at=Account.created_at)
    session.execute(statement, execution_options={"synchronize_session": False})
