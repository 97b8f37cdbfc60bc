from collections import Counter
from dataclasses import replace
from uuid import UUID, uuid4

import pytest

from dev.seed.practice_sheets import render_sample_worksheet
from leklek.core.school import Grade, Subject
from leklek.quotas.tiers import Tier
from leklek.worksheets.models import Worksheet
from leklek.worksheets.service import store_worksheet
from tests.fixtures.factories import create_account, create_child
from tests.fixtures.worksheets import add_mastery, post_worksheet


@pytest.fixture
def account(session):
    return create_account(session, Tier.PRO)


def list_texts(response):
    return [question["text"] for question in response.json()["questions"]]


@pytest.mark.parametrize("subject", Subject)
@pytest.mark.parametrize("grade", Grade)
def test_every_grade_and_subject_gets_ten_distinct_questions(client, session, account, grade, subject):
    worksheet = post_worksheet(client, create_child(session, account, grade=grade), subject=subject).json()

    assert len({question.text for question in session.get(Worksheet, UUID(worksheet["id"])).questions}) == 10
    assert [topic["subject"] for topic in worksheet["topics"]] == [subject] * 3
    assert client.get(f"/worksheets/{worksheet['id']}/pdf").content.startswith(b"%PDF")


@pytest.mark.parametrize(("topic_count", "expected"), [(1, [10]), (2, [5, 5]), (3, [4, 3, 3])])
def test_questions_are_shared_between_the_topics(client, child, topic_count, expected):
    questions = post_worksheet(client, child, topicCount=topic_count).json()["questions"]

    assert list(Counter(question["topicCode"] for question in questions).values()) == expected


@pytest.mark.parametrize("topic_count", [0, 4])
def test_topic_count_outside_one_to_three_is_refused(client, child, topic_count):
    assert post_worksheet(client, child, topicCount=topic_count).json()["code"] == "invalid_request"


def test_weak_topics_come_first_even_from_a_lower_grade(client, session, child):
    add_mastery(session, child, "maths.weight", 2, 4)
    add_mastery(session, child, "maths.making_ten", 1, 3)
    add_mastery(session, child, "maths.times_tables", 20, 20)

    topic_codes = post_worksheet(client, child).json()["topicCodes"]

    assert topic_codes == ["maths.making_ten", "maths.weight", "maths.times_tables"]


def test_without_a_weak_topic_the_most_attempted_come_before_the_core_topics(client, session, child):
    add_mastery(session, child, "maths.weight", 0, 2)
    add_mastery(session, child, "maths.times_tables", 9, 9)

    topic_codes = post_worksheet(client, child).json()["topicCodes"]

    assert topic_codes == ["maths.times_tables", "maths.weight", "maths.multiplication"]


def test_weak_topic_with_no_source_of_questions_gives_way_to_the_next(client, session, child):
    add_mastery(session, child, "maths.perimeter", 0, 5)
    add_mastery(session, child, "maths.weight", 1, 3)

    assert post_worksheet(client, child, topicCount=1).json()["topicCodes"] == ["maths.weight"]


def test_preview_starts_with_the_weakest_topic_of_any_subject(client, session, child):
    add_mastery(session, child, "maths.weight", 1, 3)
    add_mastery(session, child, "chinese.radicals", 0, 3)

    first = client.get(f"/children/{child.id}/practice-topics").json()[0]

    assert (first["topic"]["code"], first["reason"]) == ("chinese.radicals", "weak")


def test_preview_lists_the_topics_that_are_then_set(client, session, child):
    add_mastery(session, child, "maths.weight", 1, 3)
    topics = [entry["topic"] for entry in client.get(f"/children/{child.id}/practice-topics").json()]

    assert post_worksheet(client, child).json()["topics"] == [
        topic for topic in topics if topic["subject"] == "maths"
    ]


@pytest.mark.parametrize("subject", Subject)
def test_recently_set_questions_are_avoided(client, child, subject):
    texts = [text for _ in range(3) for text in list_texts(post_worksheet(client, child, subject=subject))]

    assert len(set(texts)) == 30


def test_exhausted_bank_repeats_questions_rather_than_change_topic(client, child):
    first, second = (post_worksheet(client, child, subject="english", topicCount=1) for _ in range(2))

    assert second.json()["topicCodes"] == first.json()["topicCodes"]


def test_kindergarten_counting_is_a_picture_and_a_blank(client, session, account):
    child = create_child(session, account, grade=Grade.K1)

    questions = post_worksheet(client, child, topicCount=1).json()["questions"]

    assert {question["text"] for question in questions} == {"_"}
    assert {question["picture"]["groups"][0]["count"] for question in questions} == set(range(1, 11))


def test_response_has_no_answers(client, child):
    question = post_worksheet(client, child, subject="english").json()["questions"][0]

    assert set(question) == {"topicCode", "instruction", "text", "marks", "picture"}


def test_list_is_paged_newest_first(client, context, session, child):
    rendered = render_sample_worksheet(Subject.MATHS)
    copies = [replace(rendered, content=replace(rendered.content, code=str(index))) for index in range(21)]
    ids = [str(store_worksheet(session, context.media, child, uuid4(), copy).id) for copy in copies]
    session.commit()

    first = client.get(f"/children/{child.id}/worksheets").json()
    second = client.get(f"/children/{child.id}/worksheets", params={"offset": first["nextOffset"]}).json()

    assert [worksheet["id"] for worksheet in first["worksheets"] + second["worksheets"]] == ids[::-1]
    assert second["nextOffset"] is None
