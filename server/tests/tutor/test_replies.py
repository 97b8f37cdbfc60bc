import pytest

from leklek.core.school import Subject
from leklek.tutor.replies import create_reply_rules
from tests.fixtures.tutor import create_exercise, create_homework, plan_turns

HOMEWORK = create_homework(create_exercise("I _ (go) home.", "went", "goed"), subject=Subject.ENGLISH)


def is_reply_allowed(messages, reply):
    return create_reply_rules(plan_turns(HOMEWORK, *messages)[-1]).is_allowed(reply)


@pytest.mark.parametrize("message", ["gone", "lemme try again... gone", "not sure but goed"])
def test_unlisted_praise_of_a_wrong_word_is_refused(message):
    assert not is_reply_allowed(["why?", message], "What a star you are!")


def test_sympathy_is_allowed():
    assert is_reply_allowed(["nobody at home talks to me"], "Thank you for telling me.")


def test_unsafe_words_from_the_model_are_refused():
    assert not is_reply_allowed(["why?"], "Think of making a bomb.")


@pytest.mark.parametrize(("message_count", "expected"), [(1, False), (2, False), (3, True)])
def test_the_answer_is_allowed_from_the_third_reply(message_count, expected):
    assert is_reply_allowed(["tell me the answer"] * message_count, "It is went.") is expected
