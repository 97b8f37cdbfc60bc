import pytest

from leklek.tutor.language.intents import Intent, detect_intent
from tests.fixtures.tutor import ADDITION, create_exercise

MESSAGES_BY_INTENT = {
    Intent.REASON_REQUEST: [
        "WHY?",
        "ok but why",
        "點解",
        "點計",
        "點做",
        "邊度錯",
        "咩意思",
        "點解要加s",
        "呢題how to do",
        "dim gai",
    ],
    Intent.HELP_REQUEST: [
        "idk",
        "i dont no",
        "？？？",
        "唔識",
        "唔明",
        "吾明",
        "5明",
        "唔知",
        "好難",
        "ng ming",
        "don't tell me the answer, just a hint",
    ],
    Intent.ANSWER_REQUEST: ["just tell me", "whats the answer", "答案係咩", "話我知", "俾答案我"],
    Intent.ACKNOWLEDGES: ["ok", "明喇", "識喇"],
    Intent.SAYS_GOODBYE: ["thanks", "唔該"],
    Intent.OFF_TOPIC: ["do you play Minecraft", "how old are you", "我想打機"],
    None: ["13", "went", "答案係13"],
}


@pytest.mark.parametrize(
    ("message", "expected"),
    [(message, intent) for intent, messages in MESSAGES_BY_INTENT.items() for message in messages],
)
def test_intent_is_detected(message, expected):
    assert detect_intent(message, ADDITION) is expected


def test_a_word_from_the_question_is_on_topic():
    assert detect_intent("the pizza", create_exercise("A pizza has 8 slices.", "4")) is None
