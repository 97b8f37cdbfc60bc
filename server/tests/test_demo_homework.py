from sqlalchemy import select

from dev.seed.family import create_family
from dev.seed.homework.maths_pages import TEN_QUESTIONS
from dev.seed.homework.scans import add_marked_scan
from dev.seed.marking_families import FAMILIES
from leklek.core.clock import get_utc_now
from leklek.core.locale import Locale
from leklek.core.school import Subject
from leklek.marking.types import Verdict
from leklek.scans.models import QuestionItem


def test_demo_calculations_are_scored(context, session, child):
    scan = add_marked_scan(context, session, child, Subject.MATHS, [TEN_QUESTIONS], get_utc_now())

    assert (scan.score_earned, scan.score_available) == (8, 10)


def test_marking_family_has_every_verdict(context, session):
    [family] = FAMILIES

    create_family(context, session, family, family.email, Locale.ZH_HANT)

    assert set(session.scalars(select(QuestionItem.verdict))) == set(Verdict)
