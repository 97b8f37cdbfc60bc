from datetime import datetime

from leklek.billing.schemas import SubscriptionResponse
from leklek.core.schemas import ApiModel
from leklek.quotas.tiers import Tier


class QuotaUsage(ApiModel):
    """`limit` and `remaining` are null when the quota is unlimited."""

    used: int
    limit: int | None
    remaining: int | None


class PlanResponse(ApiModel):
    """On the free tier, `tierExpiresAt` is when the last paid plan ended, if there was one."""

    tier: Tier
    tier_expires_at: datetime | None
    subscription: SubscriptionResponse | None
    scans: QuotaUsage
    tutor_turns: QuotaUsage
    worksheets: QuotaUsage
    child_limit: int
    has_lessons: bool
    resets_at: datetime


class TierResponse(ApiModel):
    """A monthly limit is null when it is unlimited."""

    tier: Tier
    scans: int | None
    tutor_turns: int | None
    worksheets: int | None
    children: int
    has_lessons: bool
