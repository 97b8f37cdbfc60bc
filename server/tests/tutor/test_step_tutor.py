from dataclasses import replace
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from leklek import maths
from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.marking.types import Verdict
from leklek.maths.types import SolutionStep
from leklek.tutor import suggestions
from leklek.tutor.types import Exercise, Move
from tests.fixtures.tutor import (
    ADDITION,
    DIAGNOSIS,
    create_exercise,
    create_homework,
    plan_turns,
    write_replies,
)

HOMEWORK = create_homework()
UNMARKED_HOMEWORK = create_homework(Exercise("Draw a kite.", (), ()), verdict=Verdict.NOT_MARKED)
MESSAGES = st.sampled_from(
    ["why", "idk", "ok", "12", "13", "8", "tell me the answer", "lol", "minecraft", "thanks", "wtf"]
)


def test_first_reply_starts_from_the_childs_answer_and_asks_one_question():
    [reply] = write_replies(HOMEWORK, "why?")
    assert reply == f"You wrote 73. {DIAGNOSIS} Let’s work it out together!\n\nWhat is 6 + 7?"


def test_right_step_is_confirmed_and_the_next_one_asked():
    reply = write_replies(HOMEWORK, "why?", "13")[-1]
    assert reply.startswith("That’s right")
    assert reply.endswith("What is 3 + 4 + 1?")


def test_wrong_step_gets_the_hint():
    assert "What is 6 + 4?" in write_replies(HOMEWORK, "why?", "12")[-1]


def test_step_is_shown_after_two_misses():
    assert "6 + 7 = 13" in write_replies(HOMEWORK, "why?", "12", "14")[-1]


@pytest.mark.parametrize("earlier_messages", [[], ["why?"], ["why?", "13"]])
def test_final_answer_is_recognized_at_any_point(earlier_messages):
    assert plan_turns(HOMEWORK, *earlier_messages, "83")[-1].move is Move.CONFIRM_ANSWER


def test_answer_is_given_with_its_steps_on_the_third_request():
    reply = write_replies(HOMEWORK, *["tell me the answer"] * 3)[-1]
    assert "6 + 7 = 13" in reply
    assert "So the answer is 83." in reply


def test_a_child_who_stays_stuck_gets_the_answer():
    assert plan_turns(HOMEWORK, *["唔識"] * 5)[-1].move is Move.REVEAL_ANSWER


def test_similar_exercise_is_set_and_checked():
    exercise = plan_turns(HOMEWORK, "83")[-1].progress.similar_exercise
    offer, verdict = write_replies(HOMEWORK, "83", exercise.answers[0])
    assert offer.endswith(exercise.text)
    assert f"The answer is {exercise.answers[0]}." in verdict


@pytest.mark.parametrize("message", ["what does carry mean?", "咩係進位"])
def test_a_term_is_explained(message):
    assert "To carry is" in write_replies(HOMEWORK, "why?", message)[-1]


def test_a_later_line_of_algebra_skips_ahead():
    solution = maths.solve_question("Solve x^2 − 5x + 6 = 0", Grade.S4, Locale.EN)
    homework = create_homework(
        Exercise(solution.question, (solution.answer,), solution.steps), grade=Grade.S4
    )
    assert plan_turns(homework, "why?", "(x-2)(x-3)")[-1].move is Move.CONFIRM_STEP


def test_similar_english_exercise_comes_from_the_question_bank():
    exercise = create_exercise("I _ (go) home.", "went")
    homework = create_homework(exercise, subject=Subject.ENGLISH, topic_code="english.simple_past")
    assert "_" in plan_turns(homework, "went")[-1].progress.similar_exercise.text


def test_a_question_marked_right_is_explained():
    [reply] = write_replies(create_homework(verdict=Verdict.CORRECT), "why is 83 right?")
    assert reply == "You got this one right! Let’s see why it works.\n\nWhat is 6 + 7?"


def test_an_unmarked_question_gets_advice_and_no_verdict():
    replies = write_replies(UNMARKED_HOMEWORK, "help", "is it 4?", "ok", "ok")
    assert "couldn’t mark" in replies[0]
    assert "can’t check" in replies[1]
    assert "teacher" in replies[3]


def test_stored_text_that_states_the_answer_is_left_out():
    step = SolutionStep("It makes 83.", "Why is it 83?", ("13",), hint="Think of 83.")
    homework = create_homework(replace(ADDITION, steps=(step,)), diagnosis="It should be 83.")
    replies = write_replies(homework, "why?", "idk") + write_replies(homework, "why?", "13")
    assert all("83" not in reply and reply.endswith("?") for reply in replies)


@given(st.lists(MESSAGES, max_size=2))
def test_first_two_replies_never_state_the_answer(messages):
    assert "83" not in "".join(write_replies(HOMEWORK, *messages))


@given(
    st.sampled_from([HOMEWORK, UNMARKED_HOMEWORK, replace(HOMEWORK, topic_code=None)]),
    st.sampled_from([Grade.K2, Grade.P3, Grade.S4]),
    st.lists(MESSAGES, max_size=5),
)
def test_no_reply_is_sent_twice_running(homework, grade, messages):
    doubled_messages = [message for message in messages for _ in range(2)]
    replies = write_replies(replace(homework, grade=grade), *doubled_messages)
    assert all(first != second for first, second in pairwise(replies))


@pytest.mark.parametrize("locale", Locale)
@pytest.mark.parametrize(
    ("earlier_messages", "suggestion", "expected"),
    [
        (["why?"], suggestions.HINT, Move.HINT),
        (["why?"], suggestions.CONFUSED, Move.HINT),
        (["why?", "12"], suggestions.SHOW_ANSWER, Move.REVEAL_ANSWER),
        (["83"], suggestions.EXPLAIN_AGAIN, Move.RECAP),
    ],
)
def test_suggestions_are_understood(earlier_messages, suggestion, expected, locale):
    assert plan_turns(HOMEWORK, *earlier_messages, suggestion.get_text(locale))[-1].move is expected
