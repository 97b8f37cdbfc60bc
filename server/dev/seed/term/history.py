from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.seed.homework.scans import add_marked_scan
from dev.seed.term.pages import create_page
from dev.seed.term.types import Course
from leklek.children.models import Child
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.locale import LocalizedText
from leklek.core.school import Subject
from leklek.quotas.service import add_usage
from leklek.quotas.tiers import Quota
from leklek.reports.weeks import WEEK, get_period_start
from leklek.scans.models import QuestionItem, Scan
from leklek.tutor.repository import add_exchange
from leklek.tutor.service import plan_reply
from leklek.tutor.step_tutor import StepReplyWriter

# From Monday 00:00 to a subject's first scan of the week.
FIRST_SCAN_OFFSETS = {
    Subject.CHINESE: timedelta(hours=19),
    Subject.ENGLISH: timedelta(days=1, hours=18),
    Subject.MATHS: timedelta(days=2, hours=17),
}
SCAN_INTERVAL = timedelta(days=2)
OPENING_MESSAGE = LocalizedText("Why is it wrong?", "點解錯咗？")


def choose_scan_time(subject: Subject, week_index: int, scan_index: int) -> datetime:
    now = get_utc_now()
    week_start = get_period_start(now) + week_index * WEEK
    # The current week's scans are compressed into the part of it that has passed.
    elapsed_fraction = min((now - week_start) / WEEK, 1)
    return week_start + (FIRST_SCAN_OFFSETS[subject] + scan_index * SCAN_INTERVAL) * elapsed_fraction


def list_mistakes(scan: Scan) -> list[QuestionItem]:
    return [item for item in scan.items if not item.is_correct]


def add_course(context: AppContext, session: Session, child: Child, course: Course) -> Sequence[QuestionItem]:
    """Store the course's scans with their corrections and a tutor thread. Return the open mistakes."""
    scans = [
        add_marked_scan(
            context,
            session,
            child,
            course.subject,
            [create_page(course, mistake_count)],
            choose_scan_time(course.subject, week_index, scan_index),
        )
        for week_index, mistake_counts in enumerate(course.weekly_mistake_counts)
        for scan_index, mistake_count in enumerate(mistake_counts)
    ]
    earlier_scan_count = len(scans) - len(course.weekly_mistake_counts[-1])
    for scan in scans[:earlier_scan_count]:
        for mistake in list_mistakes(scan):
            mistake.corrected_at = scan.created_at
    open_mistakes = [mistake for scan in scans[earlier_scan_count:] for mistake in list_mistakes(scan)]
    if open_mistakes:
        add_tutor_thread(session, open_mistakes[-1])
    return open_mistakes


def add_tutor_thread(session: Session, question: QuestionItem) -> None:
    """The child asks why and answers the first guiding question. The replies are the real tutor's."""
    account = question.scan.child.account
    asked_at = question.scan.created_at
    for text in (OPENING_MESSAGE.get_text(account.locale), question.steps[0].accepted_answers[0]):
        turn = plan_reply(session, account, question.id, text)
        reply = add_exchange(session, question.id, uuid4(), text)
        reply.text = StepReplyWriter(turn).write_reply()
        reply.is_complete = True
        reply.progress = turn.progress
        reply.created_at = reply.reply_to.created_at = reply.charged_at = asked_at
        add_usage(session, account.id, Quota.TUTOR_TURNS, asked_at)
