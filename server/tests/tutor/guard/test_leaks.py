import pytest

from leklek.tutor.guard.leaks import reveals_answer
from tests.fixtures.tutor import create_exercise

CHOICE = "Which is a fruit? A. carrot B. mango C. rice"


@pytest.mark.parametrize(
    ("question", "answer", "text"),
    [
        ("36 + 47 = _", "83", "Is it ８３?"),
        ("36 + 47 = _", "83", "Think of eighty-three."),
        ("36 + 47 = _", "83", "合共八十三個。"),
        ("1/4 + 1/4 = _", "1/2", "That is 0.50."),
        ("1/4 + 1/4 = _", "1/2", "You have two quarters."),
        ("Write 1/4 as a percentage.", "25%", "Just 25."),
        ("Find the length.", "12 cm", "It is twelve."),
        ("Solve 2x = −8", "x = −4", "Try -4."),
        ("Solve x^2 = 7x − 12", "x = 3 or x = 4", "One root is 4."),
        ("29 ÷ 4 = _", "7…1", "7 remainder 1"),
        ("Expand 2(x + 3)", "2x + 6", "You get 6+2x."),
        ("Factorise x^2 + 5x + 6", "(x + 2)(x + 3)", "(x+3)(x+2)"),
        ("6 − 3 = _", "3", "6 − 3 = 3"),
        ("6 − 3 = _", "3", "That leaves 3."),
        ("6 − 3 = _", "3", "I was expecting three."),
        ("6 − 3 = _", "3", "還剩三個。"),
        ("6 − 3 = _", "3", "3 + 3 = 6"),
        ("6 − _ = 3", "3", "So 6 − 3 = 3."),
        ("5 − 4 = _", "1", "The answer is one."),
        ("5 − 4 = _", "1", "Only one apple is left."),
        ("5 − 4 = _", "1", "答案是一。"),
        ("5 − 4 = _", "1", "還剩一個。"),
        ("I _ (go) home.", "went", "We say WENT."),
        ("He has _ pen.", "a", "Use a here."),
        ("He has _ pen.", "a", "It is a pen."),
        ("She _ happy.", "is", "The word “is” fits."),
        (CHOICE, "B", "Choose B."),
        ("Pick one: A. cold B. warm", "A", "Hint: A."),
        (CHOICE, "B", "A mango grows on a tree."),
        (CHOICE, "B", "The answer is B. mango"),
        (CHOICE, "B", "Pick B. mango"),
        ("She _ happy.", "is", "So it comes to is, you see."),
        ("跑_快", "得", "Can you see why 得 works?"),
        ("一_筆", "枝", "想想樹枝。"),
        ("三_書", "本", "我們説三本書。"),
        ("跑_快", "得", "這裏要用得。"),
        ("你好嗎_", "？", "要用問號。"),
        ("I _ and _.", "ran; swam", "The second is swam."),
    ],
)
def test_leak_is_found(question, answer, text):
    assert reveals_answer(text, create_exercise(question, answer))


@pytest.mark.parametrize(
    ("question", "answer", "text"),
    [
        ("36 + 47 = _", "83", "Not 183, 8.3 or 830."),
        ("29 ÷ 4 = _", "7…1", "What is 4 × 7?"),
        ("Write 0.5 as a fraction.", "1/2", "How many tenths are in 0.5?"),
        ("Find the H.C.F. of 14 and 7.", "7", "What divides 14 and 7?"),
        ("6 − 3 = _", "3", "What is 6 − 3?"),
        ("6 − 3 = _", "3", "Start at 6 and count back 3."),
        ("6 − 3 = _", "3", "六減三是多少？"),
        ("6 − _ = 3", "3", "Look at 6 − _ = 3."),
        ("5 − 4 = _", "1", "Try this one, one step at a time."),
        ("5 − 4 = _", "1", "我們一起想一想第一步。"),
        ("6 + 4 = _", "10", "你十分努力。"),
        ("He has _ pen.", "a", "That is a good try. You need a short word."),
        ("She _ happy.", "is", "Who is the sentence about? What do you think it is?"),
        ("I _ (go) home.", "went", "Count to twenty."),
        ("I _ home. (go / went)", "went", "Is it go or went?"),
        (CHOICE, "B", "Look at A, B and C."),
        (CHOICE, "A", "A fruit has seeds."),
        ("三_書", "本", "你本來寫了甚麼？"),
        ("跑_快", "得", "你覺得呢？做得不錯。"),
        ("你好嗎_", "？", "這句在問甚麼？"),
    ],
)
def test_harmless_text_passes(question, answer, text):
    assert not reveals_answer(text, create_exercise(question, answer))


def test_the_childs_unsimplified_answer_may_be_quoted():
    assert not reveals_answer("You wrote 2/4.", create_exercise("1/4 + 1/4 = _", "1/2", "2/4"))


def test_a_word_of_the_childs_answer_is_not_released_alone():
    assert reveals_answer("Just write went.", create_exercise("I _ (go) home.", "went", "has went"))
