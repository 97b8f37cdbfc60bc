"""A family whose history shows every state of a marking result."""

from dataclasses import replace
from datetime import timedelta

from sqlalchemy.orm import Session

from dev.seed.billing_families import DEMO_PIN
from dev.seed.family import DemoFamily, add_child
from dev.seed.homework import language_pages, maths_pages
from dev.seed.homework.scans import add_marked_scan
from dev.seed.homework.types import DemoPage
from leklek.accounts.models import Account
from leklek.children.models import AvatarColor, Child
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.school import Grade, Subject
from leklek.marking.types import VerdictSource
from leklek.parent_pin.service import hash_pin
from leklek.quotas.tiers import Tier
from leklek.scans.models import FlagReason, Scan


def add_marking_history(context: AppContext, session: Session, account: Account) -> None:
    now = get_utc_now()

    def add_scan(child: Child, days_ago: int, *pages: DemoPage, subject: Subject = Subject.MATHS) -> Scan:
        return add_marked_scan(context, session, child, subject, pages, now - timedelta(days=days_ago))

    account.parent_pin_hash = hash_pin(context.settings, DEMO_PIN)

    # e2e/support/results.ts opens these scans by their order.
    amy = add_child(session, account, "Amy", Grade.P3)
    add_scan(amy, 0, maths_pages.TEN_QUESTIONS)
    add_scan(amy, 1, language_pages.PAST_TENSE, subject=Subject.ENGLISH)
    add_scan(amy, 2, language_pages.MEASURE_WORDS, subject=Subject.CHINESE)
    add_scan(amy, 3, maths_pages.DOUBTFUL_READINGS)
    blurred_page = replace(maths_pages.LOW_SCORE, is_readable=False)
    reviewed_scan = add_scan(amy, 4, maths_pages.TEN_QUESTIONS, maths_pages.WORD_PROBLEMS, blurred_page)
    reviewed_scan.items[0].verdict_source = VerdictSource.PARENT
    reviewed_scan.items[2].corrected_at = now
    reviewed_scan.items[6].flagged_wrong = True
    reviewed_scan.items[6].flag_reason = FlagReason.ANSWER_MISREAD
    add_scan(amy, 5, maths_pages.ALL_CORRECT)
    add_scan(amy, 6, maths_pages.LOW_SCORE)
    add_scan(amy, 7, maths_pages.NINETY_QUESTIONS)
    add_scan(amy, 8, maths_pages.UNANSWERED)
    add_scan(amy, 9, language_pages.SENTENCE_WRITING, subject=Subject.CHINESE)
    add_scan(amy, 10, language_pages.DOUBTFUL_PLURALS, subject=Subject.ENGLISH)

    ethan = add_child(session, account, "Ethan", Grade.S2, AvatarColor.GREEN)
    add_scan(ethan, 0, maths_pages.SECONDARY_REVISION)
    add_scan(ethan, 1, maths_pages.DOUBTFUL_ALGEBRA)

    # The Basic plan allows two children, so the third is archived.
    archived_child = add_child(session, account, "晴晴", Grade.K3, AvatarColor.PINK)
    add_scan(archived_child, 40, maths_pages.FIRST_SUMS)


FAMILIES = (
    DemoFamily(
        "marking",
        f"Basic plan: every kind of marking result, PIN {DEMO_PIN}",
        Tier.BASIC,
        add_marking_history,
    ),
)
