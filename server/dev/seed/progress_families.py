"""Families for the mistake book, parent review and reports."""

from datetime import timedelta

from sqlalchemy.orm import Session

from dev.seed.billing_families import DEMO_PIN
from dev.seed.family import DemoFamily, add_child
from dev.seed.homework import language_pages, maths_pages
from dev.seed.homework.scans import add_marked_scan
from dev.seed.practice_sheets import add_sample_worksheets
from dev.seed.term import courses
from dev.seed.term.history import add_course
from leklek.accounts.models import Account
from leklek.children.models import AvatarColor, Child
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.school import Grade, Subject
from leklek.parent_pin.service import hash_pin
from leklek.quotas.tiers import Tier
from leklek.scans.models import FlagReason


def add_primary_work(context: AppContext, session: Session, child: Child) -> None:
    """Besides the weekly homework, one flagged and three not-marked questions wait for a parent."""
    flagged_question, *_ = add_course(context, session, child, courses.P3_MATHS)
    flagged_question.flagged_wrong = True
    flagged_question.flag_reason = FlagReason.ANSWER_IS_RIGHT
    add_course(context, session, child, courses.P3_ENGLISH)
    add_course(context, session, child, courses.P3_CHINESE)
    last_week = get_utc_now() - timedelta(weeks=1)
    add_marked_scan(context, session, child, Subject.CHINESE, [language_pages.SENTENCE_WRITING], last_week)
    add_sample_worksheets(context, session, child)


def add_pro_family(context: AppContext, session: Session, account: Account) -> None:
    account.parent_pin_hash = hash_pin(context.settings, DEMO_PIN)
    add_primary_work(context, session, add_child(session, account, "Amy", Grade.P3))
    secondary_child = add_child(session, account, "Ben", Grade.S1, AvatarColor.GREEN)
    for course in courses.S1_COURSES:
        add_course(context, session, secondary_child, course)
    kindergarten_child = add_child(session, account, "晴晴", Grade.K2, AvatarColor.PINK)
    for course in courses.K2_COURSES:
        add_course(context, session, kindergarten_child, course)


def add_two_scans(context: AppContext, session: Session, account: Account) -> None:
    account.parent_pin_hash = hash_pin(context.settings, DEMO_PIN)
    child = add_child(session, account, "Amy", Grade.P3)
    for weeks_ago, page in ((2, maths_pages.LOW_SCORE), (1, maths_pages.ALL_CORRECT)):
        add_marked_scan(
            context, session, child, Subject.MATHS, [page], get_utc_now() - timedelta(weeks=weeks_ago)
        )


FAMILIES = (
    DemoFamily(
        "pro", f"Pro plan: three children and eight weeks of work, PIN {DEMO_PIN}", Tier.PRO, add_pro_family
    ),
    DemoFamily(
        "two-scans", f"Free plan: one scan short of a report, PIN {DEMO_PIN}", Tier.FREE, add_two_scans
    ),
)
