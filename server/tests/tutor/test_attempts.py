import pytest

from leklek.core.school import Grade, Subject
from leklek.maths.types import SolutionStep
from leklek.tutor.types import AttemptResult, Exercise
from tests.fixtures.tutor import create_exercise, create_homework, plan_turns

MESSAGES_BY_RESULT = {
    AttemptResult.FINAL_ANSWER: [
        "83",
        "係咪８３呀",
        "八十三",
        "eighty three?",
        "36+47=83",
        "not 73, it's 83",
        "73 no wait 83",
        "83 because I carry 1",
        "idk, 83?",
    ],
    AttemptResult.STEP_ANSWER: [
        "13",
        "is it 13?",
        "13啱唔啱",
        "6 + 7 = 13",
        "13, so write 3 and carry 1",
        "this one is thirteen",
    ],
    AttemptResult.WRONG: ["12", "ok is it 12", "183", "8.3", "-83", "83 - 10 = 73", "83 no wait 73", "83%"],
    AttemptResult.AMBIGUOUS: ["83 or 84", "81 82 83 84", "13 14 15"],
    AttemptResult.UNCLEAR: ["not 83", "唔係83", "6+7", "banana"],
    AttemptResult.NO_ATTEMPT: ["why is it 83?", "5明", "ok", "等一下，我唔明"],
}


def check_reply(homework, *messages):
    return plan_turns(homework, "why?", *messages)[-1].attempt


@pytest.mark.parametrize(
    ("message", "expected"),
    [(message, result) for result, messages in MESSAGES_BY_RESULT.items() for message in messages],
)
def test_reply_to_a_step_is_checked(message, expected):
    assert check_reply(create_homework(), message) is expected


def test_the_calculation_in_a_hint_can_be_answered():
    assert check_reply(create_homework(), "idk", "10") is AttemptResult.SUBQUESTION_ANSWER


@pytest.mark.parametrize(("step_answer", "message"), [("8", "x = 8"), ("x + 2", "11x(x + 2)")])
def test_a_wrong_final_answer_does_not_pass_for_the_step(step_answer, message):
    step = SolutionStep("Simplify.", "What is left?", (step_answer,))
    homework = create_homework(Exercise("Solve 2x + 3 = 11", ("x = 4",), (step,)))
    assert check_reply(homework, message) is AttemptResult.WRONG


@pytest.mark.parametrize(("message", "is_right"), [("唔使", True), ("Nope!", True), ("要", False)])
def test_yes_or_no_is_read_in_any_wording(message, is_right):
    step = SolutionStep("Nothing is carried.", "Do you need to carry?", ("no",))
    homework = create_homework(Exercise("31 + 42 = _", ("73",), (step,)))
    assert check_reply(homework, message).is_right is is_right


@pytest.mark.parametrize(
    ("topic_code", "answer", "message", "expected"),
    [
        ("english.letter_case", "B", "is it B?", AttemptResult.FINAL_ANSWER),
        ("english.letter_case", "B", "is it b?", AttemptResult.WRONG_FORM),
        ("english.punctuation", "Who is he?", "Who is he.", AttemptResult.WRONG_FORM),
        ("chinese.punctuation", "？", "問號", AttemptResult.FINAL_ANSWER),
    ],
)
def test_case_and_punctuation_count_where_the_topic_tests_them(topic_code, answer, message, expected):
    step = SolutionStep("Look closely.", "What do you write?", (answer,))
    homework = create_homework(
        Exercise("Rewrite it.", (answer,), (step,)), subject=Subject.ENGLISH, topic_code=topic_code
    )
    assert check_reply(homework, message) is expected


@pytest.mark.parametrize(
    ("question", "answer", "message"),
    [("What is 2/4 in its simplest form?", "1/2", "2/4"), ("What is 25% as a decimal?", "0.25", "25%")],
)
def test_repeating_the_number_to_convert_is_not_confirmed(question, answer, message):
    step = SolutionStep("Convert it.", question, (answer,))
    homework = create_homework(Exercise("1/4 + 1/4 = _", ("1/2",), (step,)), grade=Grade.P5)
    assert not check_reply(homework, message).is_right


def test_an_unsimplified_fraction_has_the_wrong_form():
    homework = create_homework(create_exercise("1/4 + 1/4 = _", "1/2"), grade=Grade.P5)
    assert check_reply(homework, "is it 2/4") is AttemptResult.WRONG_FORM


@pytest.mark.parametrize(
    ("question", "answer", "message", "is_right"),
    [
        ("Solve 2x + 3 = 11", "x = 4", "so x=4", True),
        ("Solve 2x + 3 = 11", "x = 4", "4", True),
        ("Solve 2x + 3 = 11", "x = 4", "2x = 4", False),
        ("Expand 2(x + 3)", "2x + 6", "i got 6+2x", True),
        ("Expand 2(x + 3)", "2x + 6", "2x + 6 + 1", False),
        ("Expand 2(x + 3)", "2x + 6", "2(x+3)", False),
        ("Solve x^2 − 5x + 6 = 0", "x = 2 or x = 3", "3 or 2", True),
        ("Solve x^2 − 5x + 6 = 0", "x = 2 or x = 3", "2 and 3", True),
        ("Solve x^2 − 5x + 6 = 0", "x = 2 or x = 3", "x = 2", False),
        ("29 ÷ 4 = _", "7…1", "係咪7餘1", True),
        ("29 ÷ 4 = _", "7…1", "會唔會係7…1", True),
        ("28 ÷ 4 = _", "7", "7 r 4", False),
        ("How long is it?", "12 cm", "12", True),
        ("How long is it?", "12 cm", "12厘米", True),
        ("How long is it?", "12 cm", "12 km", False),
    ],
)
def test_maths_answer_is_recognized(question, answer, message, is_right):
    homework = create_homework(create_exercise(question, answer), grade=Grade.S2)
    assert check_reply(homework, message).is_right is is_right


@pytest.mark.parametrize(
    ("question", "answer", "message", "is_right"),
    [
        ("I _ (go) home.", "went", "係咪WENT呀", True),
        ("I _ (go) home.", "went", "I went home", True),
        ("I _ (go) home.", "went", "have went", False),
        ("I _ (go) home.", "went", "go or went", False),
        ("I _ (go) home.", "went", "not went", False),
        ("She has _ (go).", "gone", "she has gone", True),
        ("She _ happy.", "is", "is", True),
        ("She _ happy.", "is", "is it is?", True),
        ("She _ happy.", "is", "is it are?", False),
        ("He has _ pen.", "a", "it is a noun", False),
        ("_ are you sad?", "Why", "why", True),
        ("Pick: A. cat B. mango", "B", "mango", True),
        ("Pick: A. cat B. mango", "mango", "b", True),
        ("Write 3 in words: _", "three", "3", False),
        ("Write 3 in words: _", "three", "I make it three", True),
        ("_個蘋果", "兩", "二", False),
        ("「大」字有_畫。", "3", "三", True),
        ("一_筆", "枝", "一枝筆", True),
        ("跑_快", "得", "我覺得係的", False),
        ("跑_快", "得", "我覺得係得", True),
    ],
)
def test_word_answer_is_recognized(question, answer, message, is_right):
    homework = create_homework(create_exercise(question, answer), subject=Subject.ENGLISH)
    assert check_reply(homework, message).is_right is is_right
