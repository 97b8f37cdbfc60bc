import re

import pytest

from leklek.core.answer_text import is_accepted_answer
from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.curriculum.catalog import find_topic, list_core_topics
from leklek.worksheets.banks import list_bank_topics, load_bank
from leklek.worksheets.banks.source import read_bank_source

QUESTION_SETS = [
    (topic_code, grade)
    for topic_code in list_bank_topics()
    for grade in read_bank_source(topic_code).questions_by_first_grade
]
QUESTIONS = [
    question
    for topic_code, grade in QUESTION_SETS
    for locale in Locale
    for question in load_bank(topic_code, grade, locale)
]


def contains_answer(text, answer):
    return re.search(rf"(?<![a-z0-9]){re.escape(answer)}(?![a-z0-9])", text, re.IGNORECASE) is not None


@pytest.mark.parametrize("subject", [Subject.ENGLISH, Subject.CHINESE])
@pytest.mark.parametrize("grade", Grade)
def test_each_grade_has_three_core_topics_with_a_bank(subject, grade):
    core_codes = {topic.code for topic in list_core_topics(subject, grade)}

    assert len(core_codes.intersection(list_bank_topics())) >= 3


@pytest.mark.parametrize(("topic_code", "grade"), QUESTION_SETS)
def test_each_set_has_fifteen_distinct_questions(topic_code, grade):
    assert len({question.text for question in load_bank(topic_code, grade, Locale.EN)}) >= 15


def test_each_bank_is_a_catalog_topic():
    assert [code for code in list_bank_topics() if find_topic(code) is None] == []


def test_each_question_has_one_blank():
    assert [question.text for question in QUESTIONS if question.text.count("_") != 1] == []


def test_no_distractor_is_an_accepted_answer():
    ambiguous_texts = [
        question.text
        for topic_code, grade in QUESTION_SETS
        for question in read_bank_source(topic_code).questions_by_first_grade[grade]
        if any(is_accepted_answer(distractor, question.answers) for distractor in question.distractors)
    ]

    assert ambiguous_texts == []


def test_no_final_hint_states_the_answer():
    hints = [(question.steps[-1].hint, question.answer) for question in QUESTIONS]

    assert [(hint, answer) for hint, answer in hints if contains_answer(hint, answer)] == []


@pytest.mark.parametrize(
    ("grade", "expected_answer"),
    [("P2", "半途而廢"), ("P6", "半途而廢"), ("S1", "未雨綢繆"), ("S6", "膾炙人口")],
)
def test_grade_selects_the_question_set(grade, expected_answer):
    assert load_bank("chinese.idioms", Grade(grade), Locale.EN)[0].answer == expected_answer


def test_steps_name_the_question_keyword():
    clue_step, _ = load_bank("english.articles", Grade.P1, Locale.EN)[0].steps

    assert clue_step.explanation == "“orange” starts with a vowel sound."
