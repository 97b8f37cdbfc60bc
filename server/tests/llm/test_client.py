import asyncio
import json

import pytest
from pydantic import BaseModel

from leklek.llm.client import ModelError
from tests.fixtures.fake_model import Completion, HttpError, RawBody, Stream


class Word(BaseModel):
    text: str


class Words(BaseModel):
    words: list[Word]


def request_word(fake_model, reply, **client_options):
    fake_model.queue_replies(reply)
    return fake_model.create_client(**client_options).request_json("Prompt", [], Word).text


def collect_stream(fake_model, reply, **client_options):
    async def collect_deltas():
        return [delta async for delta in fake_model.create_client(**client_options).stream_text([])]

    fake_model.queue_replies(reply)
    return asyncio.run(collect_deltas())


def test_schema_is_sent_without_references_and_repeated_in_the_prompt(fake_model):
    fake_model.queue_replies(Completion({"words": []}))

    fake_model.create_client().request_json("Prompt", [], Words)

    [body] = fake_model.requests
    schema = body["response_format"]["json_schema"]["schema"]
    assert schema["properties"]["words"]["items"] == Word.model_json_schema()
    assert json.dumps(schema) in body["messages"][0]["content"]


@pytest.mark.parametrize(
    "content",
    [
        '{"text": "went"}',
        '<think>{"text": "goed"}</think>\n{"text": "went"}',
        'No opening tag</think>{"text": "went"}',
        '```json\n{"text": "went"}\n```',
        r'{"text": "we\u0000nt"}',
    ],
)
def test_json_is_extracted_from_the_content(fake_model, content):
    assert request_word(fake_model, Completion(content)) == "went"


def test_escaped_backslash_is_kept(fake_model):
    assert request_word(fake_model, Completion({"text": r"\u0000"})) == r"\u0000"


@pytest.mark.parametrize(
    ("reply", "expected_message"),
    [
        (HttpError(429), "HTTP 429"),
        (HttpError(503), "HTTP 503"),
        (Completion('{"text": "we', finish_reason="length"), "finish_reason 'length'"),
        (Completion('{"text": "we'), "not a valid Word"),
        (Completion({"other": 1}), "not a valid Word"),
        (RawBody("<html></html>", "text/html"), "not a chat completion"),
        (RawBody('{"error": "busy"}', "application/json"), "not a chat completion"),
        (RawBody('{"choi', "application/json"), "JSONDecodeError"),
    ],
)
def test_unusable_reply_raises_without_a_retry(fake_model, reply, expected_message):
    with pytest.raises(ModelError, match=expected_message):
        request_word(fake_model, reply)

    assert len(fake_model.requests) == 1


def test_slow_reply_times_out(fake_model):
    with pytest.raises(ModelError, match="Timeout"):
        request_word(fake_model, Completion({"text": "went"}, delay_seconds=30), timeout_seconds=0.05)


def test_stream_yields_each_delta(fake_model):
    assert collect_stream(fake_model, Stream(["What is", " 6 + 7?"])) == ["What is", " 6 + 7?"]


@pytest.mark.parametrize(
    ("chunks", "expected"),
    [
        (["<th", "ink>It is 83.</thi", "nk>\n", "\nTry", " again."], "Try again."),
        (["<", " means less than"], "< means less than"),
        (["Tr\x00y\ud800"], "Try"),
    ],
)
def test_stream_omits_reasoning_and_unstorable_characters(fake_model, chunks, expected):
    assert "".join(collect_stream(fake_model, Stream(chunks))) == expected


@pytest.mark.parametrize(
    "reply",
    [
        HttpError(429),
        Stream(["What"], finish_reason=None),
        Stream(["What"], finish_reason="length"),
        Stream(["What", {"error": {"message": "out of memory"}}]),
    ],
)
def test_incomplete_stream_raises(fake_model, reply):
    with pytest.raises(ModelError):
        collect_stream(fake_model, reply)


def test_stalled_stream_times_out(fake_model):
    with pytest.raises(ModelError, match="Timeout"):
        collect_stream(fake_model, Stream(["What", 30]), timeout_seconds=0.2)


def test_closing_the_stream_cancels_the_request(fake_model):
    async def read_first_delta():
        stream = fake_model.create_client().stream_text([])
        await anext(stream)
        await stream.aclose()

    fake_model.queue_replies(Stream(["What", 30, " next?"]))

    asyncio.run(read_first_delta())

    assert fake_model.stream_canceled.wait(timeout=10)
