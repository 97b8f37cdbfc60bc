"""The tier table: the only place that states a plan's limits."""

from dataclasses import dataclass
from enum import StrEnum


class Tier(StrEnum):
    """In ascending order."""

    FREE = "free"
    BASIC = "basic"
    PRO = "pro"
    ULTRA = "ultra"


class Quota(StrEnum):
    """A monthly allowance."""

    SCANS = "scans"
    TUTOR_TURNS = "tutorTurns"
    WORKSHEETS = "worksheets"


@dataclass(frozen=True)
class TierLimits:
    """A monthly limit of `None` means unlimited."""

    scans: int | None
    tutor_turns: int | None
    worksheets: int | None
    children: int
    has_lessons: bool

    def get_monthly_limit(self, quota: Quota) -> int | None:
        limits = {
            Quota.SCANS: self.scans,
            Quota.TUTOR_TURNS: self.tutor_turns,
            Quota.WORKSHEETS: self.worksheets,
        }
        return limits[quota]


LIMITS_BY_TIER = {
    Tier.FREE: TierLimits(scans=10, tutor_turns=20, worksheets=1, children=1, has_lessons=False),
    Tier.BASIC: TierLimits(scans=100, tutor_turns=300, worksheets=10, children=2, has_lessons=True),
    Tier.PRO: TierLimits(scans=300, tutor_turns=1000, worksheets=40, children=4, has_lessons=True),
    Tier.ULTRA: TierLimits(scans=None, tutor_turns=None, worksheets=None, children=6, has_lessons=True),
}
