"""Scores by Hong Kong week, which starts on Monday at 00:00."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from leklek.core.clock import HONG_KONG_TIMEZONE, get_utc_now
from leklek.core.school import Subject
from leklek.reports.schemas import WeekScores
from leklek.scans.models import Scan

WEEK = timedelta(weeks=1)
# About half a school term, and as many points as a small phone's chart can show.
REPORT_WEEK_COUNT = 8
HAS_SCORE = Scan.score_available > 0


@dataclass(frozen=True)
class ScanScore:
    subject: Subject
    created_at: datetime
    score_earned: float
    score_available: float


def get_week_start(timestamp: datetime) -> datetime:
    local_time = timestamp.astimezone(HONG_KONG_TIMEZONE)
    monday = local_time - timedelta(days=local_time.weekday())
    return monday.replace(hour=0, minute=0, second=0, microsecond=0)


def get_period_start(period_end: datetime) -> datetime:
    """Return the start of the report period whose last week contains `period_end`."""
    return get_week_start(period_end) - (REPORT_WEEK_COUNT - 1) * WEEK


def choose_period_start(session: Session, child_id: UUID) -> datetime:
    """The period ends this week, or with the child's latest score if it would otherwise be empty."""
    current_start = get_period_start(get_utc_now())
    last_scored_at = session.scalar(
        select(Scan.created_at)
        .where(Scan.child_id == child_id, HAS_SCORE)
        .order_by(Scan.created_at.desc())
        .limit(1)
    )
    if last_scored_at and last_scored_at < current_start:
        return get_period_start(last_scored_at)
    return current_start


def calculate_percentage(scans: Sequence[ScanScore]) -> int | None:
    if not scans:
        return None
    marks_earned = sum(scan.score_earned for scan in scans)
    marks_available = sum(scan.score_available for scan in scans)
    # Halves round up, as at school; round() would turn 62.5 into 62.
    return int(100 * marks_earned / marks_available + 0.5)


def summarize_week(starts_at: datetime, scans: Sequence[ScanScore]) -> WeekScores:
    week_scans = [scan for scan in scans if starts_at <= scan.created_at < starts_at + WEEK]
    percentage_by_subject = {
        subject.value: calculate_percentage([scan for scan in week_scans if scan.subject is subject])
        for subject in Subject
    }
    return WeekScores(starts_at=starts_at, overall=calculate_percentage(week_scans), **percentage_by_subject)


def list_week_scores(session: Session, child_id: UUID, period_start: datetime) -> list[WeekScores]:
    rows = session.execute(
        select(Scan.subject, Scan.created_at, Scan.score_earned, Scan.score_available).where(
            Scan.child_id == child_id, Scan.created_at >= period_start, HAS_SCORE
        )
    )
    scans = [ScanScore(*row) for row in rows]
    return [summarize_week(period_start + index * WEEK, scans) for index in range(REPORT_WEEK_COUNT)]
