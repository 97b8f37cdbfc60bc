import pytest
from sqlalchemy import event

from leklek.core.clock import get_utc_now
from leklek.marking.types import Verdict
from leklek.mastery.models import TopicMastery
from leklek.mastery.service import calculate_mastery
from leklek.maths.types import MistakeCause
from leklek.reports.weeks import REPORT_WEEK_COUNT, WEEK
from leklek.scans.models import ScanStatus
from tests.fixtures.factories import create_account, create_child, create_question, create_scan

CHILD_PATHS = ["report", "review", "mistakes", "mistakes/summary", "mistakes/round"]


@pytest.fixture
def scan(session, child):
    """The last of three marked scans, which are enough for a report."""
    return [create_scan(session, child) for _ in range(3)][-1]


def fetch_report(client, child):
    return client.get(f"/children/{child.id}/report").json()


def add_mastery(session, child, topic_code, correct, attempts):
    mastery = calculate_mastery(correct, attempts)
    session.add(
        TopicMastery(
            child_id=child.id, topic_code=topic_code, correct=correct, attempts=attempts, mastery=mastery
        )
    )
    session.commit()


def list_weakest_codes(client, child):
    return [mastery["topic"]["code"] for mastery in fetch_report(client, child)["growth"]["weakestTopics"]]


def test_two_marked_scans_are_not_enough(client, session, child):
    for status in [*ScanStatus, ScanStatus.MARKED]:
        create_scan(session, child, status=status)

    assert fetch_report(client, child) == {
        "markedScanCount": 2,
        "requiredScanCount": 3,
        "reviewCount": 0,
        "growth": None,
    }


@pytest.mark.usefixtures("scan")
def test_three_marked_scans_are_enough(client, child):
    assert len(fetch_report(client, child)["growth"]["weeks"]) == REPORT_WEEK_COUNT


def test_review_count_needs_no_minimum_of_scans(client, session, child):
    create_question(session, create_scan(session, child), flagged_wrong=True)

    assert fetch_report(client, child)["reviewCount"] == 1


@pytest.mark.usefixtures("scan")
def test_weakest_topics_are_the_lowest_three(client, session, child):
    topic_codes = ["maths.times_tables", "chinese.measure_words", "english.plurals", "maths.addition"]
    for correct_count, topic_code in enumerate(topic_codes):
        add_mastery(session, child, topic_code, correct_count, attempts=10)

    assert list_weakest_codes(client, child) == topic_codes[:3]


@pytest.mark.usefixtures("scan")
def test_weak_topic_comes_before_a_lower_one_with_few_attempts(client, session, child):
    add_mastery(session, child, "maths.addition", correct=0, attempts=1)
    add_mastery(session, child, "maths.times_tables", correct=5, attempts=10)

    assert list_weakest_codes(client, child) == ["maths.times_tables", "maths.addition"]


@pytest.mark.usefixtures("scan")
@pytest.mark.parametrize(
    ("topic_code", "correct_count"), [("maths.addition", 3), ("maths.general", 0), ("maths.withdrawn", 0)]
)
def test_topic_with_nothing_to_practice_is_not_among_the_weakest(
    client, session, child, topic_code, correct_count
):
    add_mastery(session, child, topic_code, correct_count, attempts=3)

    assert list_weakest_codes(client, child) == []


def test_causes_are_sorted_by_frequency(client, session, child, scan):
    for cause in [MistakeCause.CARRY_DROPPED, MistakeCause.SIGN, MistakeCause.SIGN, None]:
        create_question(session, scan, mistake_cause=cause)

    assert fetch_report(client, child)["growth"]["causes"] == [
        {"cause": "sign", "mistakeCount": 2},
        {"cause": "carry_dropped", "mistakeCount": 1},
    ]


def test_causes_leave_out_old_and_overruled_mistakes(client, session, child, scan):
    old_scan = create_scan(session, child, created_at=get_utc_now() - REPORT_WEEK_COUNT * WEEK)
    create_question(session, old_scan, mistake_cause=MistakeCause.SIGN)
    create_question(session, scan, mistake_cause=MistakeCause.SIGN, verdict=Verdict.CORRECT)

    assert fetch_report(client, child)["growth"]["causes"] == []


def test_corrections_are_counted(client, session, child, scan):
    for corrected_at in [None, None, get_utc_now()]:
        create_question(session, scan, corrected_at=corrected_at)

    assert fetch_report(client, child)["growth"]["corrections"] == {"openCount": 2, "correctedCount": 1}


@pytest.mark.parametrize("path", CHILD_PATHS)
def test_child_of_another_account_is_not_found(client, session, path):
    other_child = create_child(session, create_account(session))

    assert client.get(f"/children/{other_child.id}/{path}").status_code == 404


@pytest.mark.parametrize("path", CHILD_PATHS)
def test_query_count_does_not_grow_with_history(client, context, session, child, path):
    statements = []
    event.listen(context.engine, "before_cursor_execute", lambda *arguments: statements.append(arguments))
    query_counts = []
    for _ in range(2):
        for _ in range(3):
            create_question(session, create_scan(session, child, score_available=1), flagged_wrong=True)
        statements.clear()
        client.get(f"/children/{child.id}/{path}").raise_for_status()
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
