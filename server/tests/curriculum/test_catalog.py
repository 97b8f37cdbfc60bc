import pytest

from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.curriculum.catalog import (
    find_topic,
    get_general_topic,
    get_topic,
    list_core_topics,
    list_topics,
)

# The number of Education Bureau units in each grade and strand.
UNIT_COUNTS = {
    "N": [4, 6, 5, 8, 5, 4],
    "A": [0, 0, 0, 0, 2, 1],
    "M": [4, 3, 5, 2, 2, 5],
    "S": [3, 4, 2, 3, 2, 1],
    "D": [0, 1, 1, 1, 1, 4],
}


def test_maths_topics_cover_all_79_primary_units():
    expected = {
        f"{year}{strand}{number}"
        for strand, counts in UNIT_COUNTS.items()
        for year, count in enumerate(counts, start=1)
        for number in range(1, count + 1)
    }

    unit_codes = {code for topic in list_topics(Subject.MATHS) for code in topic.unit_codes}

    assert len(expected) == 79
    assert unit_codes == expected


@pytest.mark.parametrize("subject", Subject)
@pytest.mark.parametrize("grade", Grade)
def test_every_grade_has_three_core_topics(subject, grade):
    assert len(list_core_topics(subject, grade)) >= 3


@pytest.mark.parametrize("subject", Subject)
def test_core_grades_are_within_the_grade_range(subject):
    for topic in list_topics(subject):
        assert all(topic.grade_from <= grade <= topic.grade_to for grade in topic.core_grades), topic.code


@pytest.mark.parametrize("subject", Subject)
def test_codes_start_with_their_subject(subject):
    assert {topic.code.split(".")[0] for topic in list_topics(subject)} == {subject}


@pytest.mark.parametrize("subject", Subject)
@pytest.mark.parametrize("locale", Locale)
def test_names_are_distinct_within_a_subject(subject, locale):
    names = [topic.get_name(locale) for topic in list_topics(subject)]

    assert len(names) == len(set(names))


def test_list_topics_filters_by_grade():
    codes = {topic.code for topic in list_topics(Subject.MATHS, Grade.P2)}

    assert "maths.addition_carrying" in codes
    assert "maths.quadratic_equations" not in codes


@pytest.mark.parametrize("subject", Subject)
def test_general_topic_spans_every_grade(subject):
    topic = get_general_topic(subject)

    assert (topic.grade_from, topic.grade_to) == (Grade.K1, Grade.S6)


def test_topic_name_follows_the_locale():
    assert get_topic("chinese.measure_words").get_name(Locale.ZH_HANT) == "量詞"


def test_find_topic_returns_none_for_an_unknown_code():
    assert find_topic("maths.astrology") is None
