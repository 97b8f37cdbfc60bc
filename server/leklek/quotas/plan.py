from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.accounts.service import get_effective_tier, get_limits
from leklek.billing.entitlements import find_entitling_subscription
from leklek.billing.schemas import SubscriptionResponse
from leklek.core.clock import get_utc_now
from leklek.quotas.months import get_next_reset
from leklek.quotas.schemas import PlanResponse
from leklek.quotas.service import get_quota_usage
from leklek.quotas.tiers import Quota


def build_plan(session: Session, account: Account) -> PlanResponse:
    limits = get_limits(account)
    subscription = find_entitling_subscription(session, account.id)
    return PlanResponse(
        tier=get_effective_tier(account),
        tier_expires_at=account.tier_expires_at,
        subscription=SubscriptionResponse.model_validate(subscription) if subscription else None,
        scans=get_quota_usage(session, account, Quota.SCANS),
        tutor_turns=get_quota_usage(session, account, Quota.TUTOR_TURNS),
        worksheets=get_quota_usage(session, account, Quota.WORKSHEETS),
        child_limit=limits.children,
        has_lessons=limits.has_lessons,
        resets_at=get_next_reset(get_utc_now()),
    )
