"""Every wrong answer in the sample photos leads to a lesson."""

import pytest

from dev import samples
from dev.seed.practice_sheets import list_sample_questions
from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.lessons.manifest import find_lesson
from leklek.maths import solve_question


def list_topics_without_lesson(topic_codes):
    return [code for code in topic_codes if find_lesson(code) is None]


@pytest.mark.parametrize(
    ("worksheet", "grade"),
    [
        (samples.create_times_table_drill(), Grade.P2),
        (samples.TEN_QUESTIONS, Grade.P3),
        (samples.COLUMN_FORM, Grade.P3),
        (samples.FRACTIONS, Grade.P5),
    ],
)
def test_every_sample_calculation_has_a_lesson(worksheet, grade):
    solutions = [solve_question(question.text, grade, Locale.EN) for question in worksheet.questions]

    assert list_topics_without_lesson(solution.topic_code for solution in solutions) == []


@pytest.mark.parametrize("subject", Subject)
def test_every_question_of_the_sample_practice_sheets_has_a_lesson(subject):
    questions = list_sample_questions(subject, Locale.EN)

    assert list_topics_without_lesson(question.topic_code for question in questions) == []


def test_the_topics_of_the_samples_that_a_model_marks_have_a_lesson():
    topic_codes = [
        solve_question("62 − 25", Grade.P3, Locale.EN).topic_code,
        "english.simple_past",
        "english.irregular_verbs",
        "chinese.measure_words",
    ]

    assert list_topics_without_lesson(topic_codes) == []
