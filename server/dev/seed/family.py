from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.children.models import AvatarColor, Child
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.locale import Locale
from leklek.core.school import Grade
from leklek.quotas.tiers import Tier

DEMO_PLAN_DURATION = timedelta(days=365)


@dataclass(frozen=True)
class DemoFamily:
    """A test login and the function that adds its children and their work."""

    name: str
    description: str
    tier: Tier
    add_records: Callable[[AppContext, Session, Account], None]

    @property
    def email(self) -> str:
        return f"{self.name}@example.com"


def create_family(
    context: AppContext, session: Session, family: DemoFamily, email: str, locale: Locale
) -> Account:
    expires_at = None if family.tier is Tier.FREE else get_utc_now() + DEMO_PLAN_DURATION
    account = Account(auth_uid=email, locale=locale, tier=family.tier, tier_expires_at=expires_at)
    session.add(account)
    session.flush()
    family.add_records(context, session, account)
    return account


def add_child(
    session: Session, account: Account, name: str, grade: Grade, avatar_color: AvatarColor = AvatarColor.BLUE
) -> Child:
    child = Child(account_id=account.id, name=name, grade=grade, avatar_color=avatar_color)
    session.add(child)
    session.flush()
    return child
