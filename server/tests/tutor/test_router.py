import json
from uuid import uuid4

import pytest

from leklek.core.locale import Locale
from leklek.marking.types import Verdict
from tests.fixtures.factories import create_account, create_child
from tests.fixtures.tutor import (
    create_addition_question,
    get_messages,
    get_used_turn_count,
    post_message,
    read_events,
    read_reply,
)


def test_reply_streams_as_typed_events(client, question):
    types = [event["type"] for event in read_events(post_message(client, question, "why?"))]
    assert types == ["start", "text", "text", "text", "text", "done"]


def test_thread_is_stored(client, question):
    reply = read_reply(post_message(client, question, " why? "))
    messages = [
        (message["role"], message["text"], message["isComplete"])
        for message in get_messages(client, question)
    ]
    assert messages == [("child", "why?", True), ("tutor", reply, True)]


def test_dialogue_continues_across_requests(client, question):
    replies = [read_reply(post_message(client, question, "tell me the answer")) for _ in range(3)]
    assert ["83" in reply for reply in replies] == [False, False, True]


def test_the_answer_is_suggested_only_after_two_replies(client, question):
    done_events = [read_events(post_message(client, question, "idk"))[-1] for _ in range(2)]
    assert ["Show me the answer" in event["suggestions"] for event in done_events] == [False, True]


def test_reply_follows_a_language_switch(client, session, account, question):
    account.locale = Locale.ZH_HANT
    session.commit()
    reply = read_reply(post_message(client, question, "why?"))
    assert not any(character.isascii() and character.isalpha() for character in reply)


@pytest.mark.parametrize("text", ["", " \n", "x" * 501, "a\x00b", "\ud83d"], ids=ascii)
def test_invalid_message_is_refused(client, question, text):
    body = json.dumps({"id": str(uuid4()), "text": text})
    response = client.post(
        f"/tutor/{question.id}", content=body, headers={"Content-Type": "application/json"}
    )
    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize("unit", ["😀", "9", "9^", "一", "("])
def test_longest_message_is_answered(client, question, unit):
    assert read_events(post_message(client, question, (unit * 500)[:500]))[-1]["type"] == "done"


def test_unsure_question_is_refused_at_no_cost(client, session, child):
    question = create_addition_question(session, child, verdict=Verdict.UNSURE)
    assert post_message(client, question, "is it 83?").json()["code"] == "conflict"
    assert get_used_turn_count(client) == 0


def test_another_accounts_thread_is_not_found(client, session):
    question = create_addition_question(session, create_child(session, create_account(session)))
    assert client.get(f"/tutor/{question.id}").status_code == 404
    assert post_message(client, question, "why?").status_code == 404


def test_archived_child_cannot_send(client, session, account, child):
    question = create_addition_question(session, create_child(session, account, name="Ben"))
    assert post_message(client, question, "why?").json()["code"] == "child_archived"


def test_reply_can_be_reported(client, question):
    reply_id = read_events(post_message(client, question, "why?"))[0]["reply"]["id"]
    client.put(f"/tutor/{question.id}/replies/{reply_id}/report", json={"reason": "confusing"})
    assert [message["isReported"] for message in get_messages(client, question)] == [False, True]


def test_reply_of_another_thread_cannot_be_reported(client, session, child, question):
    reply_id = read_events(post_message(client, question, "why?"))[0]["reply"]["id"]
    other_question = create_addition_question(session, child)
    response = client.put(
        f"/tutor/{other_question.id}/replies/{reply_id}/report", json={"reason": "confusing"}
    )
    assert response.status_code == 404
