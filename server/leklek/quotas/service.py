from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.accounts.service import get_limits, lock_account
from leklek.children.models import Child
from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError, ErrorCode
from leklek.quotas.models import UsageMonth
from leklek.quotas.months import get_year_month
from leklek.quotas.schemas import QuotaUsage
from leklek.quotas.tiers import Quota
from leklek.scans.models import Scan, ScanStatus

COLUMN_BY_QUOTA = {
    Quota.SCANS: UsageMonth.scans_used,
    Quota.TUTOR_TURNS: UsageMonth.tutor_turns_used,
    Quota.WORKSHEETS: UsageMonth.worksheets_used,
}


def count_processing_scans(session: Session, account_id: UUID) -> int:
    query = select(func.count(Scan.id)).join(Child).where(Child.account_id == account_id)
    return session.scalars(query.where(Scan.status == ScanStatus.PROCESSING)).one()


def get_quota_usage(session: Session, account: Account, quota: Quota) -> QuotaUsage:
    """Return this month's usage. A scan in progress is not yet `used`, but reduces `remaining`."""
    query = select(COLUMN_BY_QUOTA[quota]).filter_by(
        account_id=account.id, year_month=get_year_month(get_utc_now())
    )
    used_count = session.scalar(query) or 0
    limit = get_limits(account).get_monthly_limit(quota)
    if limit is None:
        return QuotaUsage(used=used_count, limit=None, remaining=None)
    reserved_count = count_processing_scans(session, account.id) if quota is Quota.SCANS else 0
    return QuotaUsage(used=used_count, limit=limit, remaining=max(limit - used_count - reserved_count, 0))


def require_quota(session: Session, account: Account, quota: Quota) -> None:
    """Raise unless one unit of `quota` remains. The result holds until the transaction ends."""
    lock_account(session, account.id)
    usage = get_quota_usage(session, account, quota)
    if usage.remaining == 0:
        message = f"monthly limit of {usage.limit} {quota} is reached"
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, message, {"quota": quota})


def add_usage(
    session: Session, account_id: UUID, quota: Quota, accepted_at: datetime, amount: int = 1
) -> None:
    """Add `amount` (negative to refund) to the month of `accepted_at`, when `require_quota` passed."""
    lock_account(session, account_id)
    key = {"account_id": account_id, "year_month": get_year_month(accepted_at)}
    if session.get(UsageMonth, key) is None:
        session.add(UsageMonth(**key))
    column = COLUMN_BY_QUOTA[quota]
    session.execute(update(UsageMonth).filter_by(**key).values({column: column + amount}))
