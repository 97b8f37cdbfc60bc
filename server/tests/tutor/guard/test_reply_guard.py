from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from leklek.tutor.guard.leaks import reveals_answer
from leklek.tutor.guard.reply_guard import ReplyGuard, ReplyRules
from tests.fixtures.tutor import create_exercise

FRAGMENTS = [
    "Good try",
    "8",
    "3",
    ".",
    ",",
    " ",
    "\n",
    "。",
    "，",
    "」",
    "?",
    "$",
    r"\frac{1}{2}",
    "<think>",
    "</think>",
    "八十",
    "三",
    "eighty-",
    "three",
    "Let us look at the tens",
]
TEXTS = st.lists(st.sampled_from(FRAGMENTS), max_size=25).map("".join)


def create_guard(answer="83"):
    exercise = create_exercise("Work it out.", answer)
    return ReplyGuard(ReplyRules(lambda text: not reveals_answer(text, exercise), "REPLACED", "CONTINUED"))


def guard_chunks(chunks, answer="83"):
    guard = create_guard(answer)
    parts = [part for chunk in chunks for part in guard.add_chunk(chunk)] + guard.finish_reply()
    first_index = max(index for index, part in enumerate(parts) if part.is_first)
    return "".join(part.text for part in parts[first_index:])


@given(TEXTS, st.sets(st.integers(0, 150)))
def test_any_chunking_gives_the_same_reply(text, cut_indexes):
    chunks = [text[start:end] for start, end in pairwise([0, *sorted(cut_indexes), None])]
    assert guard_chunks(chunks) == guard_chunks(list(text)) == guard_chunks([text])


@given(TEXTS)
def test_no_reply_reveals_the_answer(text):
    assert not reveals_answer(guard_chunks(list(text)), create_exercise("Work it out.", "83"))


def test_a_clause_is_released_before_the_reply_ends():
    assert [part.text for part in create_guard().add_chunk("Good try! Now")] == ["Good try!"]


def test_a_leak_in_the_first_clause_replaces_the_reply():
    assert guard_chunks(["It is 8", "3. Easy!"]) == "REPLACED"


@pytest.mark.parametrize(
    ("answer", "spelling"),
    [
        ("3.5", "3.5"),
        ("1512", "1,512"),
        ("83", "八十三"),
        ("1/2", r"$\frac{2}{4}$"),
        ("1200", "one thousand, two hundred"),
    ],
)
def test_a_number_split_across_chunks_is_stopped(answer, spelling):
    assert (
        guard_chunks(list(f"Good try! All of that comes to {spelling}. Easy!"), answer)
        == "Good try!\n\nCONTINUED"
    )


@pytest.mark.parametrize("text", ["Is 83.5 too big?", "Is 83,000 too big?"])
def test_a_longer_number_passes(text):
    assert guard_chunks(list(text)) == text


@pytest.mark.parametrize(
    "text",
    ["<think>It is 83. Hide it.</think>\nWhat is 6 + 7?", "Let me plan. Ask first.</think> What is 6 + 7?"],
)
def test_reasoning_is_dropped(text):
    assert guard_chunks(list(text)) == "What is 6 + 7?"


def test_a_reply_of_reasoning_alone_is_replaced():
    assert guard_chunks(["<think>Hmm. "]) == "REPLACED"


def test_characters_that_cannot_be_stored_are_dropped():
    assert guard_chunks(["Hi\x00 \ud83dthere"]) == "Hi there"
