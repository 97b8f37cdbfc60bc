import pytest
from hypothesis import given
from hypothesis import strategies as st

from leklek.core.answer_text import is_accepted_answer, normalize_answer_text


@pytest.mark.parametrize(
    ("answer", "key"),
    [
        ("Went", "went"),
        ("ｗｅｎｔ", "went"),
        ("１２", "12"),
        ("  has \u3000 gone ", "has gone"),
        ("didn’t", "didn't"),
        ("“Hello”", '"hello"'),
        ("I went home .", "I went home"),
        ("red,blue", "red, blue"),
        ("−3", "-3"),
        ("因為 下雨。", "因為下雨"),
        ("?", "？"),
        ("家裡", "家裏"),
        ("一群", "一羣"),
        ("說話", "説話"),
        ("溫習", "温習"),
        ("閱讀", "閲讀"),
        ("因爲", "因為"),
        ("看著", "看着"),
    ],
)
def test_equivalent_answer_is_accepted(answer, key):
    assert is_accepted_answer(answer, ["another answer", key])


@pytest.mark.parametrize(
    ("answer", "key"),
    [
        ("", ""),
        ("its", "it's"),
        ("every day", "everyday"),
        ("color", "colour"),
        ("21/3", "2 1/3"),
        ("3²", "32"),
        ("1.5", "15"),
        ("。", "？"),
        ("，。", "，！"),
        ("学校", "學校"),
        ("家里", "家裏"),
        ("着名", "著名"),
    ],
)
def test_different_answer_is_refused(answer, key):
    assert not is_accepted_answer(answer, [key])


@pytest.mark.parametrize(
    ("topic_code", "answer", "key", "is_expected"),
    [
        ("english.letter_case", "b", "B", False),
        ("english.letter_case", "Ｂ", "B", True),
        ("english.punctuation", "where is Tom?", "Where is Tom?", False),
        ("english.punctuation", "Where is Tom", "Where is Tom?", False),
        ("english.punctuation", "Where is Tom.", "Where is Tom?", False),
        ("english.punctuation", "Where isTom?", "Where is Tom?", False),
        ("english.punctuation", "Where  is Tom ？", "Where is Tom?", True),
        ("chinese.punctuation", "你好嗎。", "你好嗎？", False),
        ("chinese.punctuation", "你好嗎", "你好嗎？", False),
        ("chinese.punctuation", "你好嗎?", "你好嗎？", True),
    ],
)
def test_topic_keeps_the_difference_that_it_tests(topic_code, answer, key, is_expected):
    assert is_accepted_answer(answer, [key], topic_code) is is_expected


@given(st.text())
def test_normalization_is_idempotent(text):
    normalized_text = normalize_answer_text(text)

    assert normalize_answer_text(normalized_text) == normalized_text


@given(st.text().filter(str.strip))
def test_any_key_accepts_itself_with_surrounding_spaces(key):
    assert is_accepted_answer(f" {key}\u3000", [key])
