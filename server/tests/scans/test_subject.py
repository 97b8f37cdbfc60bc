from leklek.marking.types import PageResult, Verdict
from tests.fixtures.scans import create_item, fetch_scan, upload_scan


def mark_english_scan(client, child, task_queue):
    scan_id = upload_scan(client, child, subject="english").json()["id"]
    task_queue.run_pending_tasks()
    return fetch_scan(client, scan_id)


def test_scan_of_calculations_only_becomes_maths(client, child, task_queue):
    assert mark_english_scan(client, child, task_queue)["subject"] == "maths"


def test_scan_with_other_questions_keeps_its_subject(client, child, task_queue, page_marker):
    items = (create_item(Verdict.CORRECT), create_item(Verdict.NOT_MARKED, topic_code=None))
    page_marker.results = [PageResult(is_readable=True, items=items)]

    assert mark_english_scan(client, child, task_queue)["subject"] == "english"
