from random import Random

import pytest

from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.curriculum.catalog import get_topic, list_core_topics
from leklek.maths import (
    ObjectGroups,
    find_object_groups,
    generate_question,
    list_generator_topics,
    solve_question,
)
from tests.maths.solution_checks import assert_solution_is_sound

WORKSHEET_QUESTION_COUNT = 10


def list_grades(topic_code):
    topic = get_topic(topic_code)
    return [grade for grade in Grade if topic.grade_from <= grade <= topic.grade_to]


@pytest.mark.parametrize("topic_code", list_generator_topics())
def test_generated_question_is_classified_under_its_topic(topic_code):
    random = Random(1)
    for grade in list_grades(topic_code) * 5:
        question = generate_question(topic_code, grade, random)

        assert solve_question(question, grade, Locale.EN).topic_code == topic_code, question


@pytest.mark.parametrize("topic_code", list_generator_topics())
@pytest.mark.parametrize("locale", Locale)
def test_generated_question_has_a_sound_solution(topic_code, locale):
    random = Random(locale)
    for grade in list_grades(topic_code) * 2:
        solution = solve_question(generate_question(topic_code, grade, random), grade, locale)

        assert_solution_is_sound(solution, grade)


@pytest.mark.parametrize("topic_code", list_generator_topics())
def test_generator_fills_a_worksheet_at_any_grade(topic_code):
    random = Random(1)
    for grade in Grade:
        questions = {generate_question(topic_code, grade, random) for _ in range(100)}

        assert len(questions) >= WORKSHEET_QUESTION_COUNT, grade


@pytest.mark.parametrize("grade", Grade)
def test_every_core_topic_has_a_generator(grade):
    assert {topic.code for topic in list_core_topics(Subject.MATHS, grade)} <= set(list_generator_topics())


@pytest.mark.parametrize(("grade", "digit_count"), [(Grade.P1, 2), (Grade.P2, 3), (Grade.P3, 4)])
def test_addends_grow_with_the_grade(grade, digit_count):
    first_addend = generate_question("maths.addition_carrying", grade, Random(1)).split()[0]

    assert len(first_addend) == digit_count


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("●●●●● ●● = _", ObjectGroups((7,))),
        ("3 + 2 = _", ObjectGroups((3, 2), "+")),
        ("6 − 4 = _", ObjectGroups((6, 4), "−")),
        ("5 _ 8", ObjectGroups((5, 8), "_")),
        ("36 + 47 = _", None),
        ("1, 2, _, 4", None),
    ],
)
def test_find_object_groups(question, expected):
    assert find_object_groups(question) == expected
