from datetime import timedelta

from sqlalchemy.orm import Session

from dev.seed.family import DemoFamily, add_child
from leklek.accounts.models import Account
from leklek.children.models import AvatarColor
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.school import Grade
from leklek.parent_pin.service import hash_pin
from leklek.quotas.service import add_usage
from leklek.quotas.tiers import Quota, Tier

DEMO_PIN = "2468"


def add_exhausted_scans(_context: AppContext, session: Session, account: Account) -> None:
    add_child(session, account, "Amy", Grade.P3)
    add_usage(session, account.id, Quota.SCANS, get_utc_now(), amount=10)
    add_usage(session, account.id, Quota.TUTOR_TURNS, get_utc_now(), amount=7)


def add_expired_plan(context: AppContext, session: Session, account: Account) -> None:
    account.tier_expires_at = get_utc_now() - timedelta(days=2)
    account.parent_pin_hash = hash_pin(context.settings, DEMO_PIN)
    add_child(session, account, "Amy", Grade.P3)
    add_child(session, account, "Maximilian Alexander Wong-Chan", Grade.S1, AvatarColor.GREEN)
    add_child(session, account, "晴晴", Grade.K2, AvatarColor.PINK)


FAMILIES = (
    DemoFamily("limit", "Free plan: Amy (P3), all 10 scans used", Tier.FREE, add_exhausted_scans),
    DemoFamily(
        "expired",
        f"Pro plan that ended: 2 of 3 children archived, PIN {DEMO_PIN}",
        Tier.PRO,
        add_expired_plan,
    ),
)
