from datetime import datetime

import pytest

from leklek.core.school import Subject
from leklek.reports.weeks import choose_period_start, get_week_start, list_week_scores
from tests.fixtures.factories import create_scan

NOW = datetime.fromisoformat("2027-01-08T20:00+08:00")
PERIOD_START = datetime.fromisoformat("2026-11-16T00:00+08:00")


def add_score(session, child, created_at, earned, available=10, subject=Subject.MATHS):
    created_at = datetime.fromisoformat(created_at)
    create_scan(
        session, child, created_at=created_at, score_earned=earned, score_available=available, subject=subject
    )


@pytest.mark.parametrize(
    ("timestamp", "expected_start"),
    [
        ("2027-01-03T15:59:59Z", "2026-12-28T00:00+08:00"),
        ("2027-01-03T16:00:00Z", "2027-01-04T00:00+08:00"),
    ],
)
def test_week_starts_on_monday_in_hong_kong(timestamp, expected_start):
    assert get_week_start(datetime.fromisoformat(timestamp)) == datetime.fromisoformat(expected_start)


def test_week_without_work_is_a_gap_and_zero_marks_are_a_score(session, child):
    add_score(session, child, "2026-11-22T23:59+08:00", earned=0)
    add_score(session, child, "2026-11-30T00:00+08:00", earned=7)

    weeks = list_week_scores(session, child.id, PERIOD_START)

    assert [week.maths for week in weeks] == [0, None, 70, None, None, None, None, None]


def test_score_weighs_scans_by_their_marks(session, child):
    add_score(session, child, "2026-11-17T18:00+08:00", earned=2, available=2)
    add_score(session, child, "2026-11-18T18:00+08:00", earned=3, available=6)
    add_score(session, child, "2026-11-18T19:00+08:00", earned=2, available=2, subject=Subject.ENGLISH)

    week = list_week_scores(session, child.id, PERIOD_START)[0]

    assert (week.maths, week.english, week.chinese, week.overall) == (63, 100, None, 70)


def test_scan_with_nothing_marked_is_a_gap(session, child):
    add_score(session, child, "2026-11-17T18:00+08:00", earned=0, available=0)

    assert list_week_scores(session, child.id, PERIOD_START)[0].overall is None


@pytest.mark.parametrize(
    ("last_scored_at", "expected_start"),
    [
        pytest.param("2026-11-16T00:00+08:00", "2026-11-16T00:00+08:00", id="recent work"),
        pytest.param("2026-11-15T23:59+08:00", "2026-09-21T00:00+08:00", id="only older work"),
    ],
)
def test_period_includes_the_latest_score(session, child, time_machine, last_scored_at, expected_start):
    time_machine.move_to(NOW.timestamp())
    add_score(session, child, last_scored_at, earned=5)

    assert choose_period_start(session, child.id) == datetime.fromisoformat(expected_start)
