from fastapi import APIRouter

from leklek.accounts.service import get_effective_tier
from leklek.auth.dependencies import CurrentAccount
from leklek.core.clock import get_utc_now
from leklek.dependencies import DatabaseSession
from leklek.quotas.months import get_next_reset
from leklek.quotas.schemas import PlanResponse
from leklek.quotas.service import get_quota_usage
from leklek.quotas.tiers import LIMITS_BY_TIER, Quota

router = APIRouter(tags=["plan"])


@router.get("/plan")
def get_plan(account: CurrentAccount, session: DatabaseSession) -> PlanResponse:
    tier = get_effective_tier(account)
    return PlanResponse(
        tier=tier,
        tier_expires_at=account.tier_expires_at,
        scans=get_quota_usage(session, account, Quota.SCANS),
        tutor_turns=get_quota_usage(session, account, Quota.TUTOR_TURNS),
        worksheets=get_quota_usage(session, account, Quota.WORKSHEETS),
        child_limit=LIMITS_BY_TIER[tier].children,
        has_lessons=LIMITS_BY_TIER[tier].has_lessons,
        resets_at=get_next_reset(get_utc_now()),
    )
