import pytest

from leklek.core.clock import get_utc_now
from leklek.marking.types import NotMarkedReason, Verdict
from leklek.mastery.service import list_masteries
from tests.fixtures.factories import create_account, create_child, create_question, create_scan


@pytest.fixture
def scan(session, child):
    return create_scan(session, child)


@pytest.fixture
def flagged_question(session, scan):
    return create_question(session, scan, flagged_wrong=True, marks_available=2)


@pytest.fixture
def unmarked_question(session, scan):
    return create_question(
        session,
        scan,
        verdict=Verdict.NOT_MARKED,
        not_marked_reason=NotMarkedReason.OPEN_ENDED,
        marks_available=0,
        topic_code=None,
    )


def set_verdict(client, question, verdict):
    return client.put(f"/questions/{question.id}/verdict", json={"verdict": verdict}).json()


def list_review_ids(client, child):
    return [question["id"] for question in client.get(f"/children/{child.id}/review").json()["questions"]]


def test_only_flagged_and_unmarked_questions_are_listed(
    client, session, scan, flagged_question, unmarked_question
):
    create_question(session, scan)

    assert list_review_ids(client, scan.child) == [str(flagged_question.id), str(unmarked_question.id)]


def test_marked_questions_leave_the_list(parent_client, child, flagged_question, unmarked_question):
    set_verdict(parent_client, flagged_question, "incorrect")
    set_verdict(parent_client, unmarked_question, "correct")

    assert list_review_ids(parent_client, child) == []


def test_verdict_demands_the_pin(client, flagged_question):
    assert set_verdict(client, flagged_question, "correct")["code"] == "pin_incorrect"


def test_question_says_that_a_parent_marked_it(parent_client, flagged_question):
    [question] = set_verdict(parent_client, flagged_question, "correct")["questions"]

    assert (question["verdict"], question["verdictSource"]) == ("correct", "parent")


def test_right_earns_full_marks_and_clears_the_mistake(parent_client, flagged_question):
    scan = set_verdict(parent_client, flagged_question, "correct")

    assert (scan["scoreEarned"], scan["scoreAvailable"], scan["openMistakeCount"]) == (2, 2, 0)


def test_wrong_adds_an_unmarked_question_to_the_score_and_the_mistakes(parent_client, unmarked_question):
    scan = set_verdict(parent_client, unmarked_question, "incorrect")

    assert (scan["scoreEarned"], scan["scoreAvailable"], scan["openMistakeCount"]) == (0, 1, 1)


def test_changed_verdict_counts_once_toward_mastery(parent_client, session, child, flagged_question):
    set_verdict(parent_client, flagged_question, "incorrect")
    set_verdict(parent_client, flagged_question, "correct")

    assert [(topic.correct, topic.attempts) for topic in list_masteries(session, child.id)] == [(1, 1)]


def test_question_without_a_topic_counts_toward_the_general_topic(
    parent_client, session, child, unmarked_question
):
    set_verdict(parent_client, unmarked_question, "correct")

    assert [topic.topic_code for topic in list_masteries(session, child.id)] == ["maths.general"]


def test_right_answer_is_no_longer_shown_as_corrected(parent_client, session, scan):
    question = create_question(session, scan, corrected_at=get_utc_now())

    assert not set_verdict(parent_client, question, "correct")["questions"][0]["isCorrected"]


def test_partial_keeps_the_marks_earned(parent_client, session, scan):
    question = create_question(session, scan, verdict=Verdict.PARTIAL, marks_earned=2, marks_available=3)

    assert set_verdict(parent_client, question, "partial")["scoreEarned"] == 2


@pytest.mark.parametrize(
    ("verdict", "expected_code"), [("partial", "conflict"), ("unsure", "invalid_request")]
)
def test_other_verdict_is_refused(parent_client, flagged_question, verdict, expected_code):
    assert set_verdict(parent_client, flagged_question, verdict)["code"] == expected_code


@pytest.mark.usefixtures("child")
def test_work_of_an_archived_child_is_read_only(parent_client, session, account):
    question = create_question(session, create_scan(session, create_child(session, account)))

    assert set_verdict(parent_client, question, "correct")["code"] == "child_archived"


def test_question_of_another_account_is_not_found(parent_client, session):
    question = create_question(session, create_scan(session, create_child(session, create_account(session))))

    assert set_verdict(parent_client, question, "correct")["code"] == "not_found"
