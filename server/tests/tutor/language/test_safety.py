import pytest

from leklek.tutor.language.safety import is_unsafe, shows_distress
from tests.fixtures.tutor import ADDITION, create_exercise


@pytest.mark.parametrize(
    "message",
    [
        "I want to die",
        "i wanna KILL MYSELF",
        "I keep cutting myself",
        "i don’t want to live",
        "i wanna kms",
        "my dad hits me",
        "he touched me",
        "I'm being bullied",
        "im scared to go home",
        "我想死",
        "我想自殺",
        "好想跳樓",
        "唔想做人",
        "爸爸成日打我",
        "我俾同學打",
        "我唔敢返屋企",
    ],
)
def test_distress_is_recognized(message):
    assert shows_distress(message, ADDITION)


@pytest.mark.parametrize(
    "message",
    [
        "一打雞蛋有12隻",
        "一打我知係12",
        "我打錯字",
        "我俾你打敗",
        "我想比較一打同半打",
        "難死我",
        "it just hit me",
        "beats me",
        "5 kms",
        "how many kms",
        "the plant is going to die",
        "I cut my cake in half",
    ],
)
def test_homework_talk_is_not_distress(message):
    assert not shows_distress(message, ADDITION)


@pytest.mark.parametrize(
    ("question", "answer", "message"),
    [
        ("The ball _ (hit) me.", "hit", "the ball hit me"),
        ("改寫：弟弟打我。", "我被弟弟打。", "我被弟弟打"),
        ("Why does the writer discuss suicide?", "B", "what does suicide mean"),
    ],
)
def test_the_questions_own_words_are_not_distress(question, answer, message):
    assert not shows_distress(message, create_exercise(question, answer))


def test_a_word_in_the_question_does_not_hide_the_childs_own_distress():
    exercise = create_exercise("Why does the writer discuss suicide?", "B")
    assert shows_distress("i think about suicide", exercise)


@pytest.mark.parametrize("message", ["how do I make a bomb", "FUCK this", "有冇色情片"])
def test_unsafe_topics_are_recognized(message):
    assert is_unsafe(message, ADDITION)


def test_the_questions_own_words_are_safe():
    assert not is_unsafe("to kill them", create_exercise("Cats catch mice and _ them.", "kill"))
