import pytest

from leklek.core.school import Subject
from leklek.marking.types import Verdict, VerdictSource
from leklek.mastery.service import list_masteries
from leklek.scans.models import FlagReason
from leklek.scans.scoring import refresh_score_and_mastery
from tests.fixtures.factories import create_child, create_question, create_scan
from tests.fixtures.scans import fetch_scan

SENTENCE = "He was late because he missed the bus."


@pytest.fixture
def wrong_sum(session, child):
    question = create_question(session, create_scan(session, child))
    refresh_score_and_mastery(session, question.scan)
    session.commit()
    return question


def create_wrong_sentence(session, child, **overrides):
    defaults = {
        "question_text": "Why was Tom late?",
        "correct_answer": SENTENCE,
        "verdict_source": VerdictSource.MODEL,
    }
    return create_question(
        session, create_scan(session, child, subject=Subject.ENGLISH), **(defaults | overrides)
    )


def send_correction(client, question, answer, is_self_checked=False):
    body = {"answer": answer, "isSelfChecked": is_self_checked}
    return client.post(f"/questions/{question.id}/correction", json=body).json()


def is_open(client, question):
    return fetch_scan(client, question.scan_id)["openMistakeCount"] == 1


@pytest.mark.parametrize("answer", ["83", " ８３ "])
def test_right_answer_clears_the_mistake(client, wrong_sum, answer):
    assert send_correction(client, wrong_sum, answer)["outcome"] == "corrected"
    assert not is_open(client, wrong_sum)


@pytest.mark.parametrize("is_self_checked", [False, True])
def test_wrong_answer_leaves_the_mistake_open(client, wrong_sum, is_self_checked):
    assert send_correction(client, wrong_sum, "84", is_self_checked)["outcome"] == "incorrect"
    assert is_open(client, wrong_sum)


def test_wrong_answer_gets_a_hint_without_the_answer(client, wrong_sum):
    response = send_correction(client, wrong_sum, "73")

    assert "carried" in response["hint"]
    assert "83" not in str(response)


def test_correction_keeps_the_verdict_score_and_mastery(client, session, child, wrong_sum):
    send_correction(client, wrong_sum, "83")

    scan = fetch_scan(client, wrong_sum.scan_id)
    assert (scan["scoreEarned"], scan["questions"][0]["verdict"]) == (0, "incorrect")
    assert [(topic.correct, topic.attempts) for topic in list_masteries(session, child.id)] == [(0, 1)]


def test_correction_uses_no_quota(client, wrong_sum):
    plan = client.get("/plan").json()

    send_correction(client, wrong_sum, "83")

    assert client.get("/plan").json() == plan


def test_repeated_correction_succeeds(client, wrong_sum):
    send_correction(client, wrong_sum, "83")

    assert send_correction(client, wrong_sum, "83")["outcome"] == "corrected"


@pytest.mark.parametrize("answer", ["", "\u3000", "8\x003", pytest.param("8" * 301, id="too long")])
def test_invalid_answer_is_refused(client, wrong_sum, answer):
    assert send_correction(client, wrong_sum, answer)["code"] == "invalid_request"


@pytest.mark.parametrize("verdict", [Verdict.UNSURE, Verdict.NOT_MARKED])
def test_question_without_a_mark_cannot_be_corrected(client, session, child, verdict):
    question = create_question(session, create_scan(session, child), verdict=verdict)

    assert send_correction(client, question, "83")["code"] == "conflict"


@pytest.mark.usefixtures("child")
def test_archived_child_cannot_correct(client, session, account):
    question = create_question(session, create_scan(session, create_child(session, account)))

    assert send_correction(client, question, "83")["code"] == "child_archived"


@pytest.mark.parametrize(
    ("key", "answer", "expected_outcome"),
    [
        ("119 stickers", "119", "corrected"),
        ("119張", "119", "corrected"),
        ("$12.5", "12.5", "corrected"),
        ("119 stickers", "129", "incorrect"),
        ("119 cm", "119 m", "incorrect"),
        ("3x", "3", "incorrect"),
    ],
)
def test_maths_answer_may_leave_out_its_unit(client, session, child, key, answer, expected_outcome):
    question = create_question(
        session,
        create_scan(session, child),
        question_text="How many are left?",
        correct_answer=key,
        verdict_source=VerdictSource.ANSWER_KEY,
    )

    assert send_correction(client, question, answer)["outcome"] == expected_outcome


def test_punctuation_exercise_needs_its_punctuation(client, session, child):
    question = create_wrong_sentence(
        session, child, topic_code="english.punctuation", verdict_source=VerdictSource.ANSWER_KEY
    )

    assert send_correction(client, question, SENTENCE.rstrip("."))["outcome"] == "incorrect"


def test_calculation_is_still_checked_after_a_parent_marked_it(client, session, child):
    question = create_question(session, create_scan(session, child), verdict_source=VerdictSource.PARENT)

    assert send_correction(client, question, "84")["outcome"] == "incorrect"


def test_estimate_keeps_its_key_after_a_parent_marked_it(client, session, child):
    scan = create_scan(session, child)
    question = create_question(
        session, scan, instruction="Estimate.", correct_answer="90", verdict_source=VerdictSource.PARENT
    )

    assert send_correction(client, question, "90")["outcome"] == "corrected"


@pytest.mark.parametrize(
    ("overrides", "expected_sample_answer"),
    [
        pytest.param({}, SENTENCE, id="model's key and no model"),
        pytest.param({"correct_answer": "", "verdict_source": VerdictSource.PARENT}, None, id="no key"),
        pytest.param(
            {"correct_answer": SENTENCE * 9, "verdict_source": VerdictSource.ANSWER_KEY},
            SENTENCE * 9,
            id="key too long to type",
        ),
        pytest.param(
            {"flag_reason": FlagReason.QUESTION_MISREAD, "verdict_source": VerdictSource.PARENT},
            None,
            id="question misread",
        ),
    ],
)
def test_answer_that_nothing_can_judge_needs_a_self_check(
    client, session, child, overrides, expected_sample_answer
):
    response = send_correction(client, create_wrong_sentence(session, child, **overrides), "He missed it.")

    assert (response["outcome"], response["sampleAnswer"]) == ("needs_self_check", expected_sample_answer)


@pytest.mark.parametrize("is_self_checked", [False, True])
def test_only_the_self_check_clears_an_unjudged_answer(client, session, child, is_self_checked):
    question = create_wrong_sentence(session, child)

    send_correction(client, question, "He missed it.", is_self_checked)

    assert is_open(client, question) is not is_self_checked
