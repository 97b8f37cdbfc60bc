from datetime import timedelta

import pytest

from leklek.core.clock import get_utc_now
from leklek.core.pagination import PAGE_SIZE
from leklek.core.school import Subject
from leklek.marking.types import Verdict
from leklek.mistakes.book import ROUND_SIZE
from tests.fixtures.factories import create_child, create_question, create_scan


def fetch_mistakes(client, child, path="", **params):
    return client.get(f"/children/{child.id}/mistakes{path}", params=params).json()


def list_ids(body):
    return [mistake["id"] for mistake in body["mistakes"]]


def add_mistakes(session, scan, mistake_count):
    return [str(create_question(session, scan).id) for _ in range(mistake_count)]


def test_only_mistake_verdicts_are_listed(client, session, child):
    scan = create_scan(session, child)
    for verdict in Verdict:
        create_question(session, scan, verdict=verdict)

    mistakes = fetch_mistakes(client, child)["mistakes"]

    assert [mistake["verdict"] for mistake in mistakes] == ["partial", "incorrect", "unanswered"]


@pytest.mark.parametrize("path", ["", "/round"])
def test_corrected_mistake_is_left_out(client, session, child, path):
    create_question(session, create_scan(session, child), corrected_at=get_utc_now())

    assert list_ids(fetch_mistakes(client, child, path)) == []


@pytest.mark.parametrize("path", ["", "/round"])
def test_correct_answer_is_not_sent(client, session, child, path):
    create_question(session, create_scan(session, child), correct_answer="eighty-three")

    [mistake] = fetch_mistakes(client, child, path)["mistakes"]

    assert "eighty-three" not in str(mistake)


def test_mistakes_are_sorted_by_subject_and_topic(client, session, child):
    for subject, topic_code in [
        (Subject.CHINESE, "chinese.measure_words"),
        (Subject.MATHS, "maths.addition"),
        (Subject.MATHS, None),
        (Subject.MATHS, "maths.times_tables"),
        (Subject.ENGLISH, "english.plurals"),
        (Subject.MATHS, "maths.addition"),
    ]:
        create_question(session, create_scan(session, child, subject=subject), topic_code=topic_code)

    topics = [mistake["topic"] for mistake in fetch_mistakes(client, child)["mistakes"]]

    assert [topic and topic["code"] for topic in topics] == [
        "maths.addition",
        "maths.addition",
        "maths.times_tables",
        None,
        "english.plurals",
        "chinese.measure_words",
    ]


def test_subject_filters_the_mistakes(client, session, child):
    add_mistakes(session, create_scan(session, child), 1)
    english_ids = add_mistakes(session, create_scan(session, child, subject=Subject.ENGLISH), 1)

    assert list_ids(fetch_mistakes(client, child, subject="english")) == english_ids


def test_pages_list_each_mistake_once(client, session, child):
    mistake_ids = add_mistakes(session, create_scan(session, child), PAGE_SIZE + 1)

    first_page = fetch_mistakes(client, child)
    last_page = fetch_mistakes(client, child, offset=first_page["nextOffset"])

    assert list_ids(first_page) + list_ids(last_page) == mistake_ids
    assert last_page["nextOffset"] is None


@pytest.mark.parametrize("offset", [-1, 10**30])
def test_offset_out_of_range_is_refused(client, child, offset):
    assert fetch_mistakes(client, child, offset=offset)["code"] == "invalid_request"


def test_summary_counts_open_and_corrected_mistakes(client, session, child):
    scan = create_scan(session, child)
    add_mistakes(session, scan, 2)
    create_question(session, scan, corrected_at=get_utc_now())
    create_question(session, scan, verdict=Verdict.CORRECT)

    assert fetch_mistakes(client, child, "/summary") == {
        "openCount": 2,
        "correctedCount": 1,
        "groups": [{"subject": "maths", "topicCode": "maths.addition_carrying", "openCount": 2}],
    }


def test_round_starts_with_the_newest_scan(client, session, child):
    new_ids = add_mistakes(session, create_scan(session, child), ROUND_SIZE)
    add_mistakes(session, create_scan(session, child, created_at=get_utc_now() - timedelta(days=1)), 2)

    correction_round = fetch_mistakes(client, child, "/round")

    assert (list_ids(correction_round), correction_round["openCount"]) == (new_ids, ROUND_SIZE + 2)


def test_round_passes_over_skipped_mistakes(client, session, child):
    mistake_ids = add_mistakes(session, create_scan(session, child), 3)

    assert list_ids(fetch_mistakes(client, child, "/round", offset=2)) == mistake_ids[2:]


def test_round_of_a_scan_counts_only_that_scan(client, session, child):
    scan = create_scan(session, child)
    mistake_ids = add_mistakes(session, scan, 1)
    add_mistakes(session, create_scan(session, child), 1)

    correction_round = fetch_mistakes(client, child, "/round", scanId=str(scan.id))

    assert (list_ids(correction_round), correction_round["openCount"]) == (mistake_ids, 1)


def test_round_of_one_question_counts_the_whole_book(client, session, child):
    mistake_ids = add_mistakes(session, create_scan(session, child), 3)

    correction_round = fetch_mistakes(client, child, "/round", questionId=mistake_ids[1])

    assert (list_ids(correction_round), correction_round["openCount"]) == ([mistake_ids[1]], 3)


def test_round_leaves_out_the_scan_of_a_sibling(client, session, account, child):
    sibling_scan = create_scan(session, create_child(session, account))
    add_mistakes(session, sibling_scan, 1)

    assert list_ids(fetch_mistakes(client, child, "/round", scanId=str(sibling_scan.id))) == []
