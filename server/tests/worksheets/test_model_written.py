import pytest

from leklek.llm.slots import ROUTE_MODEL_SLOTS
from tests.fixtures.fake_model import Completion, HttpError
from tests.fixtures.worksheets import add_mastery, post_worksheet


@pytest.fixture
def model_client(fake_model):
    return fake_model.create_client()


@pytest.fixture(autouse=True)
def weak_topic_without_generator(session, child):
    add_mastery(session, child, "maths.perimeter", 0, 3)


def create_written_question(side, **overrides):
    step = {
        "explanation": "A square has 4 sides.",
        "guiding_question": "How many sides?",
        "accepted_answers": ["4"],
    }
    return {
        "text": f"A square has sides of {side} cm. Its perimeter is _ cm.",
        "steps": [step],
        "calculation": f"{side} × 4",
        "answer": str(side * 4),
        "accepted_answers": [],
    } | overrides


def create_reply(questions, topic_code="maths.perimeter"):
    return Completion(
        {"sections": [{"topic_code": topic_code, "instruction": "Answer.", "questions": questions}]}
    )


TEN_QUESTIONS = [create_written_question(side) for side in range(2, 12)]


def test_model_writes_a_topic_with_no_generator(client, child, fake_model):
    fake_model.queue_replies(create_reply(TEN_QUESTIONS))

    assert post_worksheet(client, child, topicCount=1).json()["topicCodes"] == ["maths.perimeter"]


@pytest.mark.parametrize(
    "fault",
    [
        pytest.param({"answer": "81"}, id="answer contradicts calculation"),
        pytest.param({"text": "20 × 5 = _", "calculation": None}, id="answer contradicts text"),
        pytest.param({"answer": "eighty", "calculation": None}, id="answer is no number"),
        pytest.param({"text": "_ cm by _ cm"}, id="two blanks"),
        pytest.param({"text": "Its perimeter is _ 🐰"}, id="unprintable"),
        pytest.param({"text": "long " * 60 + "_"}, id="too long"),
        pytest.param({"steps": []}, id="no steps"),
        pytest.param(TEN_QUESTIONS[0], id="duplicate"),
    ],
)
def test_faulty_question_is_dropped(client, child, fake_model, fault):
    fake_model.queue_replies(create_reply([create_written_question(20, **fault), *TEN_QUESTIONS]))

    questions = post_worksheet(client, child, topicCount=1).json()["questions"]

    assert [question["text"] for question in questions] == [question["text"] for question in TEN_QUESTIONS]


def test_short_reply_is_topped_up_from_the_next_topic(client, child, fake_model):
    fake_model.queue_replies(create_reply(TEN_QUESTIONS[:6]))

    worksheet = post_worksheet(client, child, topicCount=1).json()

    assert (worksheet["topicCodes"], worksheet["questionCount"]) == (
        ["maths.perimeter", "maths.multiplication"],
        10,
    )


def test_model_failure_falls_back_to_the_next_topic(client, child, fake_model):
    fake_model.queue_replies(HttpError(500))

    assert post_worksheet(client, child, topicCount=1).json()["topicCodes"] == ["maths.multiplication"]


def test_model_writes_a_measures_topic(client, session, child, fake_model):
    add_mastery(session, child, "maths.length", 0, 9)
    fake_model.queue_replies(create_reply(TEN_QUESTIONS, "maths.length"))

    questions = post_worksheet(client, child, topicCount=1).json()["questions"]

    assert questions[0]["text"] == TEN_QUESTIONS[0]["text"]


def test_measures_topic_falls_back_to_its_generator(client, session, child, fake_model):
    add_mastery(session, child, "maths.length", 0, 9)
    fake_model.queue_replies(HttpError(500))

    assert post_worksheet(client, child, topicCount=1).json()["topicCodes"] == ["maths.length"]


def test_built_in_topics_cause_no_model_request(client, child, fake_model):
    post_worksheet(client, child, subject="english").raise_for_status()

    assert fake_model.requests == []


def test_request_does_not_name_the_child(client, child, fake_model):
    post_worksheet(client, child)

    assert child.name not in str(fake_model.requests[0])


def test_no_connection_is_held_during_the_model_request(client, context, child, fake_model):
    connection_counts = []

    def record_connection_count(_body):
        connection_counts.append(context.engine.pool.checkedout())
        return create_reply(TEN_QUESTIONS)

    fake_model.handler = record_connection_count

    post_worksheet(client, child)

    assert connection_counts == [0]


def test_worksheet_is_made_without_a_model_slot(client, child, fake_model, monkeypatch):
    monkeypatch.setattr(ROUTE_MODEL_SLOTS, "free_count", 0)

    assert (post_worksheet(client, child, topicCount=1).status_code, fake_model.requests) == (200, [])
