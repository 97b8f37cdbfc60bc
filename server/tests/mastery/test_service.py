import pytest

from leklek.marking.types import Verdict
from leklek.mastery.models import TopicMastery
from leklek.mastery.service import calculate_mastery, is_weak, list_masteries
from leklek.scans.scoring import delete_scan, refresh_score_and_mastery
from tests.fixtures.factories import create_child, create_question, create_scan

CORRECT, INCORRECT = Verdict.CORRECT, Verdict.INCORRECT


def add_scan(session, child, verdicts, topic_code="maths.addition"):
    scan = create_scan(session, child)
    for verdict in verdicts:
        create_question(session, scan, verdict=verdict, topic_code=topic_code)
    refresh_score_and_mastery(session, scan)
    return scan


def list_counts(session, child):
    return [(topic.correct, topic.attempts) for topic in list_masteries(session, child.id)]


def test_one_correct_of_three_attempts_is_mastery_of_0_4(session, child):
    add_scan(session, child, [CORRECT, INCORRECT, INCORRECT])

    assert [topic.mastery for topic in list_masteries(session, child.id)] == [0.4]


@pytest.mark.parametrize(
    ("correct_count", "attempt_count", "expected"),
    [(0, 2, False), (1, 3, True), (2, 3, False), (4, 7, True), (5, 8, False)],
)
def test_topic_is_weak_below_0_6_after_three_attempts(correct_count, attempt_count, expected):
    topic = TopicMastery(attempts=attempt_count, mastery=calculate_mastery(correct_count, attempt_count))

    assert is_weak(topic) is expected


@pytest.mark.parametrize(
    ("verdict", "expected_counts"),
    [
        (Verdict.CORRECT, [(1, 1)]),
        (Verdict.PARTIAL, [(0, 1)]),
        (Verdict.INCORRECT, [(0, 1)]),
        (Verdict.UNANSWERED, []),
        (Verdict.UNSURE, []),
        (Verdict.NOT_MARKED, []),
    ],
)
def test_only_a_judged_answer_is_an_attempt(session, child, verdict, expected_counts):
    add_scan(session, child, [verdict])

    assert list_counts(session, child) == expected_counts


def test_question_without_a_topic_is_ignored(session, child):
    add_scan(session, child, [CORRECT], topic_code=None)

    assert list_counts(session, child) == []


def test_attempts_accumulate_across_scans(session, child):
    add_scan(session, child, [CORRECT])
    add_scan(session, child, [INCORRECT])

    assert list_counts(session, child) == [(1, 2)]


def test_siblings_are_tracked_separately(session, account, child):
    sibling = create_child(session, account)
    add_scan(session, child, [CORRECT])
    add_scan(session, sibling, [INCORRECT])

    assert (list_counts(session, child), list_counts(session, sibling)) == ([(1, 1)], [(0, 1)])


def test_changed_verdict_replaces_the_old_one(session, child):
    scan = add_scan(session, child, [INCORRECT])

    scan.items[0].verdict = CORRECT
    refresh_score_and_mastery(session, scan)

    assert list_counts(session, child) == [(1, 1)]


def test_deleted_scan_no_longer_counts(session, context, child):
    add_scan(session, child, [CORRECT])

    delete_scan(session, context.media, add_scan(session, child, [INCORRECT]))

    assert list_counts(session, child) == [(1, 1)]


def test_topic_is_removed_with_its_last_attempt(session, context, child):
    delete_scan(session, context.media, add_scan(session, child, [CORRECT]))

    assert list_counts(session, child) == []


def test_topics_are_listed_weakest_first_then_most_attempted(session, child):
    add_scan(session, child, [CORRECT], "a")
    add_scan(session, child, [CORRECT, INCORRECT], "b")
    add_scan(session, child, [CORRECT, INCORRECT] * 2, "c")
    add_scan(session, child, [INCORRECT], "d")

    assert [topic.topic_code for topic in list_masteries(session, child.id)] == ["d", "c", "b", "a"]
