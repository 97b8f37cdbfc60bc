from sqlalchemy.orm import Session

from dev.seed.family import DemoFamily, add_child
from leklek.accounts.models import Account
from leklek.context import AppContext
from leklek.core.school import Grade
from leklek.quotas.tiers import Tier


def add_amy(_context: AppContext, session: Session, account: Account) -> None:
    add_child(session, account, "Amy", Grade.P3)


FAMILIES = (
    DemoFamily("free", "Free plan: Amy (P3), no homework yet", Tier.FREE, add_amy),
    DemoFamily("basic", "Basic plan: Amy (P3), no homework yet", Tier.BASIC, add_amy),
)
