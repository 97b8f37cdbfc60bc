from datetime import datetime

from leklek.core.schemas import ApiModel
from leklek.quotas.tiers import Tier


class QuotaUsage(ApiModel):
    """`limit` and `remaining` are null when the quota is unlimited."""

    used: int
    limit: int | None
    remaining: int | None


class PlanResponse(ApiModel):
    tier: Tier
    tier_expires_at: datetime | None
    scans: QuotaUsage
    tutor_turns: QuotaUsage
    worksheets: QuotaUsage
    child_limit: int
    has_lessons: bool
    resets_at: datetime
