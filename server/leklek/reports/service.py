from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from leklek.curriculum.catalog import find_topic, get_general_topic
from leklek.curriculum.schemas import TopicResponse
from leklek.mastery.service import is_weak, list_masteries
from leklek.mistakes.book import count_corrections
from leklek.reports.schemas import CauseCount, Growth, ReportResponse, TopicMasteryResponse
from leklek.reports.weeks import choose_period_start, list_week_scores
from leklek.review.service import count_review_questions
from leklek.scans.models import IS_MISTAKE, QuestionItem, Scan, ScanStatus
from leklek.scans.question_queries import select_question_ids

# Fewer marked scans show no trend.
REQUIRED_SCAN_COUNT = 3
# As many as one worksheet can cover.
WEAKEST_TOPIC_COUNT = 3
# As many as a parent can work on at once.
MAX_CAUSE_COUNT = 3


def create_report(session: Session, child_id: UUID) -> ReportResponse:
    marked_scan_count = session.scalars(
        select(func.count()).where(Scan.child_id == child_id, Scan.status == ScanStatus.MARKED)
    ).one()
    return ReportResponse(
        marked_scan_count=marked_scan_count,
        required_scan_count=REQUIRED_SCAN_COUNT,
        review_count=count_review_questions(session, child_id),
        growth=measure_growth(session, child_id) if marked_scan_count >= REQUIRED_SCAN_COUNT else None,
    )


def measure_growth(session: Session, child_id: UUID) -> Growth:
    period_start = choose_period_start(session, child_id)
    topics = list_topic_masteries(session, child_id)
    return Growth(
        weeks=list_week_scores(session, child_id, period_start),
        topics=topics,
        weakest_topics=choose_weakest_topics(topics),
        causes=list_frequent_causes(session, child_id, period_start),
        corrections=count_corrections(session, child_id),
    )


def list_topic_masteries(session: Session, child_id: UUID) -> list[TopicMasteryResponse]:
    return [
        TopicMasteryResponse(
            topic=TopicResponse.model_validate(topic),
            attempts=mastery.attempts,
            correct=mastery.correct,
            mastery=mastery.mastery,
            is_weak=is_weak(mastery),
        )
        for mastery in list_masteries(session, child_id)
        if (topic := find_topic(mastery.topic_code))
    ]


def choose_weakest_topics(masteries: Sequence[TopicMasteryResponse]) -> list[TopicMasteryResponse]:
    """Return weak topics first, then others with a mistake. A general topic names nothing to practise."""
    candidates = [
        mastery
        for mastery in masteries
        if mastery.correct < mastery.attempts
        and mastery.topic.code != get_general_topic(mastery.topic.subject).code
    ]
    return sorted(candidates, key=lambda mastery: not mastery.is_weak)[:WEAKEST_TOPIC_COUNT]


def list_frequent_causes(session: Session, child_id: UUID, period_start: datetime) -> list[CauseCount]:
    cause = QuestionItem.mistake_cause
    count_rows = session.execute(
        select_question_ids(child_id, IS_MISTAKE, cause.is_not(None), Scan.created_at >= period_start)
        .with_only_columns(cause.label("cause"), func.count().label("mistake_count"))
        .group_by(cause)
        .order_by(func.count().desc(), cause)
        .limit(MAX_CAUSE_COUNT)
    )
    return [CauseCount.model_validate(row) for row in count_rows]
