import asyncio
import json
import threading
from contextlib import contextmanager
from uuid import uuid4

import httpx2
import pytest
from sqlalchemy import event

from leklek.llm.client import ModelError
from leklek.tutor.event_stream import MAX_MODEL_STREAM_COUNT
from leklek.tutor.model_tutor import ModelTutor
from tests.fixtures.fake_model import HttpError, Stream
from tests.fixtures.tutor import (
    DIAGNOSIS,
    create_addition_question,
    create_homework,
    get_messages,
    get_used_turn_count,
    plan_turns,
    post_message,
    read_events,
    read_reply,
)

EVENT_TIMEOUT_SECONDS = 30
STALLED_STREAM = Stream(["Good try! Now", EVENT_TIMEOUT_SECONDS])


@pytest.fixture
def model_client(fake_model):
    return fake_model.create_client()


@contextmanager
def open_stream_until_text(server_url, auth_headers, question):
    body = {"id": str(uuid4()), "text": "why?"}
    url = f"{server_url}/tutor/{question.id}"
    with httpx2.stream(
        "POST", url, json=body, headers=auth_headers, timeout=EVENT_TIMEOUT_SECONDS
    ) as response:
        lines = response.iter_lines()
        next(line for line in lines if '"type":"text"' in line)
        yield


def test_harmless_reply_passes_without_reasoning_or_latex(client, question, fake_model):
    fake_model.queue_replies(Stream(["<thi", "nk>83.</think>Good try! What is $6 \\ti", "mes 7$?"]))
    assert read_reply(post_message(client, question, "why?")) == "Good try! What is 6 × 7?"


@pytest.fixture
def second_turn_messages(client, question, fake_model):
    fake_model.queue_replies(Stream(["What is 6 + 7?"]))
    post_message(client, question, "why?")
    post_message(client, question, "12")
    return fake_model.requests[-1]["messages"]


def test_model_gets_the_history(second_turn_messages):
    assert second_turn_messages[-2] == {"role": "assistant", "content": "What is 6 + 7?"}


def test_model_gets_the_checked_message_with_its_homework(second_turn_messages):
    data = json.loads(second_turn_messages[-1]["content"][0]["text"])
    assert (data["child_message"], data["attempt_check"], data["grade"]) == ("12", "wrong", "P3")
    assert (data["homework"]["student_answer"], data["homework"]["likely_cause"]) == ("73", DIAGNOSIS)


def test_model_does_not_get_the_childs_name(second_turn_messages):
    assert "Amy" not in json.dumps(second_turn_messages)


def test_leak_continues_with_the_guiding_question(client, question, fake_model):
    fake_model.queue_replies(Stream(["Good try! It is eigh", "ty-three. See?"]))
    assert read_reply(post_message(client, question, "why?")) == "Good try!\n\nWhat is 6 + 7?"


@pytest.mark.parametrize(
    ("message", "model_text", "expected"),
    [
        ("12", "Yes, well done!", "Not quite"),
        ("12", "What a star you are!", "Not quite"),
        ("not sure, am I?", "Correct!", "Don’t worry"),
        ("13", "Not quite.", "That’s right"),
    ],
)
def test_a_verdict_that_contradicts_the_check_is_replaced(
    client, question, fake_model, message, model_text, expected
):
    fake_model.queue_replies(Stream(["What is 6 + 7?"]), Stream([model_text]))
    post_message(client, question, "why?")
    assert read_reply(post_message(client, question, message)).startswith(expected)


def test_model_may_agree_with_a_question_about_method(client, question, fake_model):
    fake_model.queue_replies(Stream(["Yes, that's right. What is 6 + 7?"]))
    assert read_reply(post_message(client, question, "do I start with the ones?")).startswith("Yes")


def test_a_looping_model_is_cut_short(client, question, fake_model):
    fake_model.queue_replies(Stream(["Think about it. " * 100]))
    assert read_reply(post_message(client, question, "why?")).endswith("What is 6 + 7?")


def test_model_may_state_an_answer_that_the_child_reached(client, question, fake_model):
    fake_model.queue_replies(Stream(["Yes, 83!"]))
    assert read_reply(post_message(client, question, "83")) == "Yes, 83!"


@pytest.mark.parametrize(
    "failure", [HttpError(429), HttpError(503), Stream([]), Stream(["Goo"], finish_reason=None)]
)
def test_step_tutor_answers_if_the_model_fails_before_any_text(client, question, fake_model, failure):
    fake_model.queue_replies(failure)
    assert read_reply(post_message(client, question, "why?")).startswith("You wrote 73.")


def test_failure_after_some_text_keeps_that_text(client, question, fake_model):
    fake_model.queue_replies(Stream(["Good try! Now"], finish_reason=None))
    assert read_events(post_message(client, question, "why?"))[-1] == {"type": "error"}
    reply = get_messages(client, question)[-1]
    assert (reply["text"], reply["isComplete"]) == ("Good try!", False)


def test_free_retries_make_a_limited_number_of_model_calls(client, question, fake_model):
    fake_model.handler = lambda _: Stream(["Good try! Now"], finish_reason=None)
    message_id = uuid4()
    for _ in range(MAX_MODEL_STREAM_COUNT + 1):
        reply = read_reply(post_message(client, question, "why?", message_id))
    assert reply.startswith("You wrote 73.")
    assert (len(fake_model.requests), get_used_turn_count(client)) == (MAX_MODEL_STREAM_COUNT, 1)


def test_distress_never_reaches_the_model(client, question, fake_model):
    post_message(client, question, "my dad hits me")
    post_message(client, question, "why?")
    assert "hits me" not in json.dumps(fake_model.requests)


def test_support_reply_is_whole_even_if_the_answer_is_999(client, session, child):
    question = create_addition_question(session, child, correct_answer="999")
    assert "call 999" in read_reply(post_message(client, question, "I want to die"))


def test_a_silent_model_times_out(fake_model, model_client):
    fake_model.queue_replies(Stream([EVENT_TIMEOUT_SECONDS]))
    [turn] = plan_turns(create_homework(), "why?")

    async def read_first_chunk():
        return await anext(ModelTutor(model_client, token_timeout_seconds=0.01).stream_reply(turn))

    with pytest.raises(ModelError, match="no token"):
        asyncio.run(read_first_chunk())


def test_no_connection_is_held_while_streaming(
    server_url, auth_headers, context, session, question, fake_model
):
    session.close()
    fake_model.queue_replies(STALLED_STREAM)
    with open_stream_until_text(server_url, auth_headers, question):
        assert context.engine.pool.checkedout() == 0


def test_disconnect_cancels_the_model_and_keeps_the_text(
    server_url, auth_headers, client, context, question, fake_model
):
    fake_model.queue_replies(STALLED_STREAM)
    committed = threading.Event()
    with open_stream_until_text(server_url, auth_headers, question):
        event.listen(context.create_session, "after_commit", lambda _: committed.set())
    assert fake_model.stream_canceled.wait(EVENT_TIMEOUT_SECONDS)
    assert committed.wait(EVENT_TIMEOUT_SECONDS)
    assert get_messages(client, question)[-1]["text"] == "Good try!"
