import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from leklek.core.clock import get_utc_now
from leklek.quotas.service import add_usage
from leklek.quotas.tiers import Quota
from leklek.tutor.event_stream import TutorEventStream
from leklek.tutor.schemas import TutorMessageInput
from leklek.tutor.service import accept_message, save_reply
from tests.fixtures.tutor import get_messages, get_used_turn_count, post_message, read_reply

FREE_TURN_COUNT = 20


def use_turns(session, account, count):
    add_usage(session, account.id, Quota.TUTOR_TURNS, get_utc_now(), count)
    session.commit()


def accept_without_streaming(context, account, question, message_id):
    """Leave the thread as a server that stopped mid-stream would."""
    with context.create_session() as session:
        return accept_message(session, account, question.id, TutorMessageInput(id=message_id, text="why?"))


def test_message_over_the_quota_is_refused_and_not_stored(client, session, account, question):
    use_turns(session, account, FREE_TURN_COUNT)
    response = post_message(client, question, "why?")
    assert (response.status_code, response.json()["code"]) == (429, "quota_exceeded")
    assert get_messages(client, question) == []


def test_parallel_messages_cannot_overshoot_the_quota(client, session, account, question):
    use_turns(session, account, FREE_TURN_COUNT - 3)
    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda _: post_message(client, question, "why?"), range(10)))
    assert sorted(response.status_code for response in responses) == [200] * 3 + [429] * 7
    assert [message["role"] for message in get_messages(client, question)] == ["child", "tutor"] * 3


def test_support_reply_needs_no_quota(client, session, account, question):
    use_turns(session, account, FREE_TURN_COUNT)
    assert "999" in read_reply(post_message(client, question, "I want to die"))
    assert get_used_turn_count(client) == FREE_TURN_COUNT


def test_retry_repeats_a_complete_reply_at_no_cost(client, question):
    message_id = uuid4()
    first_reply, second_reply = (
        read_reply(post_message(client, question, "why?", message_id)) for _ in range(2)
    )
    assert second_reply == first_reply
    assert get_used_turn_count(client) == 1


def test_retry_of_the_last_turn_after_a_restart_is_answered(client, context, session, account, question):
    use_turns(session, account, FREE_TURN_COUNT - 1)
    message_id = uuid4()
    accept_without_streaming(context, account, question, message_id)
    assert read_reply(post_message(client, question, "why?", message_id)).endswith("What is 6 + 7?")


def test_an_id_cannot_be_reused_for_other_text(client, question):
    message_id = uuid4()
    post_message(client, question, "why?", message_id)
    assert post_message(client, question, "13", message_id).json()["code"] == "conflict"


def test_a_superseded_stream_changes_nothing(client, context, account, question):
    message_id = uuid4()
    superseded = accept_without_streaming(context, account, question, message_id)
    reply = read_reply(post_message(client, question, "why?", message_id))
    save_reply(context, superseded, "Stale", is_complete=False)
    assert get_messages(client, question)[-1]["text"] == reply


def test_a_stream_closed_before_any_text_is_refunded(client, context, account, question):
    accepted = accept_without_streaming(context, account, question, uuid4())
    asyncio.run(TutorEventStream(context, accepted).aclose())
    assert get_used_turn_count(client) == 0


def test_undelivered_replies_do_not_bring_the_answer_forward(client, context, account, question):
    for _ in range(2):
        accept_without_streaming(context, account, question, uuid4())
    assert "83" not in read_reply(post_message(client, question, "tell me the answer"))
