import pytest

from leklek.core.school import Subject
from leklek.marking.types import Verdict, VerdictSource
from leklek.mastery.service import list_masteries
from tests.fixtures.factories import create_question, create_scan


@pytest.fixture
def unsure_sum(session, child):
    return create_question(session, create_scan(session, child), verdict=Verdict.UNSURE, marks_available=2)


def create_unsure_word(session, child, verdict_source):
    return create_question(
        session,
        create_scan(session, child, subject=Subject.ENGLISH),
        question_text="Yesterday I _ (not go) to school.",
        correct_answer="did not go",
        accepted_answers=("didn't go",),
        topic_code="english.simple_past",
        verdict=Verdict.UNSURE,
        verdict_source=verdict_source,
    )


def send_reading(client, question, answer):
    return client.post(f"/questions/{question.id}/reading", json={"answer": answer})


def confirm_reading(client, question, answer):
    return send_reading(client, question, answer).json()["questions"][0]


@pytest.mark.parametrize(
    ("answer", "expected_verdict"),
    [
        ("83", "correct"),
        (" ８３ ", "correct"),
        ("73", "incorrect"),
        ("36 + 47", "incorrect"),
        ("???", "incorrect"),
        ("", "unanswered"),
        ("\u3000", "unanswered"),
    ],
)
def test_reading_of_a_calculation_is_marked(client, unsure_sum, answer, expected_verdict):
    assert confirm_reading(client, unsure_sum, answer)["verdict"] == expected_verdict


@pytest.mark.parametrize(
    ("answer", "expected_verdict"),
    [("did not go", "correct"), ("Didn’t go.", "correct"), ("not went", "incorrect")],
)
def test_reading_is_marked_against_an_answer_key(client, session, child, answer, expected_verdict):
    question = create_unsure_word(session, child, VerdictSource.ANSWER_KEY)

    assert confirm_reading(client, question, answer)["verdict"] == expected_verdict


def test_calculation_in_an_english_scan_is_marked_by_value(client, session, child):
    scan = create_scan(session, child, subject=Subject.ENGLISH)
    question = create_question(session, scan, verdict=Verdict.UNSURE)

    assert confirm_reading(client, question, "83.0")["verdict"] == "correct"


def test_reading_that_needs_a_missing_model_is_not_marked(client, session, child):
    question = confirm_reading(client, create_unsure_word(session, child, VerdictSource.MODEL), "never went")

    assert (question["verdict"], question["marksAvailable"]) == ("not_marked", 0)


@pytest.mark.parametrize(
    ("question_text", "answer"), [("Solve x^2 + 1 = 0", "x = ±i"), ("10 ÷ 3 =", "3.333…")]
)
def test_unparseable_reading_is_left_to_a_parent(client, session, child, question_text, answer):
    scan = create_scan(session, child)
    question = create_question(session, scan, question_text=question_text, verdict=Verdict.UNSURE)

    assert confirm_reading(client, question, answer)["verdict"] == "not_marked"


def test_reading_updates_the_score(client, unsure_sum):
    scan = send_reading(client, unsure_sum, "83").json()

    assert (scan["scoreEarned"], scan["scoreAvailable"]) == (2, 2)


def test_reading_updates_mastery(client, session, child, unsure_sum):
    send_reading(client, unsure_sum, "83")

    assert [(topic.correct, topic.attempts) for topic in list_masteries(session, child.id)] == [(1, 1)]


def test_wrong_reading_reveals_the_solution_and_the_cause(client, unsure_sum):
    question = confirm_reading(client, unsure_sum, "73")

    assert (question["correctAnswer"], question["mistakeCause"]) == ("83", "carry_dropped")
    assert question["steps"]


def test_reading_cannot_change_once_the_answer_is_shown(client, unsure_sum):
    send_reading(client, unsure_sum, "73")

    assert send_reading(client, unsure_sum, "83").json()["code"] == "conflict"


def test_repeated_reading_returns_the_same_scan(client, unsure_sum):
    first_response = send_reading(client, unsure_sum, "73")

    assert send_reading(client, unsure_sum, "73").json() == first_response.json()


@pytest.mark.parametrize("json_string", [r"8\u00003", r"\ud800", pytest.param("8" * 301, id="too long")])
def test_invalid_reading_is_refused(client, unsure_sum, json_string):
    response = client.post(
        f"/questions/{unsure_sum.id}/reading",
        content=f'{{"answer": "{json_string}"}}',
        headers={"Content-Type": "application/json"},
    )

    assert response.json()["code"] == "invalid_request"


def test_flag_stores_its_reason_and_keeps_the_verdict(client, session, child):
    scan = create_scan(session, child)

    client.post(f"/questions/{create_question(session, scan).id}/flag", json={"reason": "answer_misread"})

    [question] = client.get(f"/scans/{scan.id}").json()["questions"]
    assert (question["flaggedWrong"], question["flagReason"]) == (True, "answer_misread")
    assert question["verdict"] == "incorrect"
