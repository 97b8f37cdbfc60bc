from uuid import UUID, uuid4

import pytest
from PIL import Image

from dev.samples import SAMPLE_DIRECTORY
from dev.seed.practice_sheets import add_sample_worksheets
from leklek.core.school import Grade
from leklek.quotas.tiers import Tier
from leklek.scans.images import encode_jpeg
from leklek.scans.models import Scan
from leklek.scans.scoring import delete_scan
from leklek.worksheets.service import store_worksheet
from tests.fixtures.factories import create_account, create_child
from tests.fixtures.scans import fetch_scan, fetch_scan_usage, upload_scan
from tests.fixtures.worksheets import compose_topic_questions, render_questions, write_answers


@pytest.fixture
def account(session):
    return create_account(session, Tier.PRO)


@pytest.fixture
def sample_worksheets(context, session, child):
    add_sample_worksheets(context, session, child)
    session.commit()


@pytest.fixture
def scan_photos(client, child, task_queue):
    def upload_and_mark(*photos, child=child):
        pages = [encode_jpeg(photo).content for photo in photos]
        scan_id = upload_scan(client, child, pages, subject="maths").json()["id"]
        task_queue.run_pending_tasks()
        return fetch_scan(client, scan_id)

    return upload_and_mark


def open_sample(name):
    return Image.open(SAMPLE_DIRECTORY / f"{name}.jpg")


def fetch_maths_worksheet(client, child):
    worksheets = client.get(f"/children/{child.id}/worksheets").json()["worksheets"]
    return next(worksheet for worksheet in worksheets if worksheet["subject"] == "maths")


@pytest.mark.parametrize(("subject", "expected_score"), [("maths", 8), ("english", 8), ("chinese", 9)])
def test_sample_is_marked_in_its_own_subject(sample_worksheets, scan_photos, subject, expected_score):
    scan = scan_photos(open_sample(f"practice-{subject}"))

    assert (scan["subject"], scan["scoreEarned"], scan["scoreAvailable"]) == (subject, expected_score, 10)


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_turned_photo_is_stored_upright(sample_worksheets, scan_photos, degrees):
    scan = scan_photos(open_sample("practice-maths").rotate(degrees, expand=True))

    first_bbox = scan["questions"][0]["bbox"]
    assert (scan["pages"][0]["height"], scan["scoreEarned"]) == (1600, 8)
    assert max(first_bbox["x"], first_bbox["y"]) < 0.3


def test_answered_sheet_counts_as_a_scan(client, sample_worksheets, scan_photos):
    scan_photos(open_sample("practice-maths"))

    assert fetch_scan_usage(client)["used"] == 1


def test_sheet_and_homework_are_marked_in_one_scan(client, child, sample_worksheets, scan_photos):
    scan = scan_photos(open_sample("maths-p3-ten-questions"), open_sample("practice-maths"))

    assert scan["scoreAvailable"] == 20
    assert fetch_maths_worksheet(client, child)["result"]["scoreAvailable"] == 10


def test_latest_photo_gives_the_result(client, child, sample_worksheets, scan_photos):
    scan_photos(open_sample("practice-maths"))
    scan = scan_photos(open_sample("practice-maths"))

    result = fetch_maths_worksheet(client, child)["result"]

    assert (result["scanId"], result["scoreEarned"], result["scoreAvailable"]) == (scan["id"], 8, 10)


def test_deleting_the_scan_makes_the_worksheet_unanswered(
    client, context, session, child, sample_worksheets, scan_photos
):
    scan = scan_photos(open_sample("practice-maths"))

    delete_scan(session, context.media, session.get(Scan, UUID(scan["id"])))

    assert fetch_maths_worksheet(client, child)["status"] == "unanswered"


def test_sibling_is_marked_without_answering_the_worksheet(
    client, session, account, child, sample_worksheets, scan_photos
):
    scan = scan_photos(open_sample("practice-maths"), child=create_child(session, account, grade=Grade.P1))

    assert scan["scoreEarned"] == 8
    assert fetch_maths_worksheet(client, child)["status"] == "unanswered"


def test_code_of_another_account_opens_no_key(context, session, scan_photos):
    add_sample_worksheets(context, session, create_child(session, create_account(session)))
    session.commit()

    scan = scan_photos(open_sample("practice-english"))

    assert {question["correctAnswer"] for question in scan["questions"]} <= {""}
    assert scan["status"] == "marked"


def test_pages_scanned_separately_add_up(client, context, session, child, scan_photos):
    questions = compose_topic_questions("maths.counting", Grade.K3)
    worksheet = render_questions(questions, grade=Grade.K3)
    store_worksheet(session, context.media, child, uuid4(), worksheet)
    session.commit()
    first_page, second_page = write_answers(worksheet, [question.answer for question in questions])

    scan_photos(second_page)
    after_one_page = fetch_maths_worksheet(client, child)
    scan_photos(first_page)
    after_both_pages = fetch_maths_worksheet(client, child)

    assert after_one_page["status"] == "partly_marked"
    assert (after_both_pages["status"], after_both_pages["result"]["scoreEarned"]) == ("marked", 10)
