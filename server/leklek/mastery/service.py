"""Topic mastery, always derived from the child's stored items."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from leklek.marking.types import Verdict
from leklek.mastery.models import TopicMastery
from leklek.scans.models import QuestionItem, Scan

ATTEMPT_VERDICTS = (Verdict.CORRECT, Verdict.PARTIAL, Verdict.INCORRECT)
WEAK_MASTERY_THRESHOLD = 0.6
# Fewer attempts say too little about a topic.
MIN_WEAK_ATTEMPT_COUNT = 3


def calculate_mastery(correct_count: int, attempt_count: int) -> float:
    return (correct_count + 1) / (attempt_count + 2)


def is_weak(topic: TopicMastery) -> bool:
    return topic.mastery < WEAK_MASTERY_THRESHOLD and topic.attempts >= MIN_WEAK_ATTEMPT_COUNT


def list_masteries(session: Session, child_id: UUID) -> Sequence[TopicMastery]:
    """Return the child's attempted topics, weakest first; among equals, most attempted first."""
    return session.scalars(
        select(TopicMastery)
        .filter_by(child_id=child_id)
        .order_by(TopicMastery.mastery, TopicMastery.attempts.desc(), TopicMastery.topic_code)
    ).all()


def refresh_mastery(session: Session, child_id: UUID, topic_codes: Collection[str]) -> None:
    """Recount `topic_codes` after items were added, changed or deleted. Requires the account lock."""
    count_rows = session.execute(
        select(
            QuestionItem.topic_code,
            func.count(),
            func.count().filter(QuestionItem.verdict == Verdict.CORRECT),
        )
        .join(QuestionItem.scan)
        .where(
            Scan.child_id == child_id,
            QuestionItem.topic_code.in_(topic_codes),
            QuestionItem.verdict.in_(ATTEMPT_VERDICTS),
        )
        .group_by(QuestionItem.topic_code)
    ).all()
    session.execute(
        delete(TopicMastery).filter_by(child_id=child_id).where(TopicMastery.topic_code.in_(topic_codes))
    )
    session.add_all(
        TopicMastery(
            child_id=child_id,
            topic_code=topic_code,
            attempts=attempt_count,
            correct=correct_count,
            mastery=calculate_mastery(correct_count, attempt_count),
        )
        for topic_code, attempt_count, correct_count in count_rows
    )
