from sqlalchemy.orm import Session

from dev.seed.family import DemoFamily, add_child
from dev.seed.homework.scans import add_marked_scan
from dev.seed.homework.types import DemoPage, DemoQuestion
from dev.seed.practice_sheets import add_sample_worksheets
from leklek.accounts.models import Account
from leklek.children.models import AvatarColor
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.school import Grade, Subject
from leklek.quotas.tiers import Tier

# Three attempts with one right give a mastery of 0.4, in a topic that is not a core topic of P3.
REMAINDERS = DemoPage(
    "P3 Maths: Division",
    (DemoQuestion("29 ÷ 4 =", "7…1"), DemoQuestion("38 ÷ 5 =", "7…2"), DemoQuestion("47 ÷ 6 =", "8…1")),
)


def add_weak_topic(context: AppContext, session: Session, account: Account) -> None:
    amy = add_child(session, account, "Amy", Grade.P3)
    add_marked_scan(context, session, amy, Subject.MATHS, [REMAINDERS], get_utc_now())
    add_sample_worksheets(context, session, amy)
    add_child(session, account, "晴晴", Grade.K2, AvatarColor.PINK)


FAMILIES = (
    DemoFamily(
        "practice", "Basic plan: Amy (P3) has one weak topic and 3 worksheets", Tier.BASIC, add_weak_topic
    ),
)
