"""Parallel requests to a real Uvicorn server."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Semaphore
from uuid import uuid4

import httpx2
import pytest
from sqlalchemy import event

from leklek.marking.types import Verdict
from leklek.scans.leases import MARK_SCAN_TASK
from tests.fixtures.factories import create_question, create_scan
from tests.fixtures.scans import add_used_scans, fetch_scan, fetch_scan_usage, list_media_files, upload_scan


@pytest.fixture
def client(server_url, auth_headers):
    with httpx2.Client(base_url=server_url, headers=auth_headers, timeout=60) as client:
        yield client


def count_statuses(send_request, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        return Counter(response.status_code for response in executor.map(send_request, range(request_count)))


def test_50_parallel_uploads_with_3_scans_left_mark_exactly_3(client, session, account, child, task_queue):
    add_used_scans(session, account, 7)

    def upload_and_mark(_index):
        response = upload_scan(client, child)
        if response.is_success:
            task_queue.run_task(MARK_SCAN_TASK, response.json()["id"])
        return response

    statuses = count_statuses(upload_and_mark, 50)

    assert statuses == {202: 3, 429: 47}
    scans = client.get(f"/children/{child.id}/scans").json()["scans"]
    assert [scan["status"] for scan in scans] == ["marked"] * 3
    assert fetch_scan_usage(client)["used"] == 10


def test_parallel_repeats_of_an_upload_store_one_scan(client, context, child, task_queue):
    scan_id = uuid4()

    statuses = count_statuses(lambda _index: upload_scan(client, child, scan_id=scan_id), 10)

    assert statuses == {202: 10}
    assert len(task_queue.pending_tasks) == len(list_media_files(context)) == 1


def test_only_one_of_several_parallel_readings_is_accepted(client, session, child):
    question = create_question(session, create_scan(session, child), verdict=Verdict.UNSURE)

    statuses = count_statuses(
        lambda index: client.post(f"/questions/{question.id}/reading", json={"answer": f"8{index}"}), 10
    )

    assert statuses == {200: 1, 409: 9}


def test_long_poll_returns_a_processing_scan_after_its_timeout(client, scan_id):
    assert fetch_scan(client, scan_id, wait_seconds=0.01)["status"] == "processing"


def test_long_polls_wait_for_marking_without_blocking_other_requests(client, context, scan_id, task_queue):
    # More than the server has threads or database connections.
    poll_count = 50
    authentications = Semaphore(0)

    @event.listens_for(context.engine, "after_cursor_execute", named=True)
    def record_authentication(statement, **_arguments):
        if "FROM auth_sessions" in statement:
            authentications.release()

    with ThreadPoolExecutor(poll_count) as executor:
        scans = executor.map(lambda _index: fetch_scan(client, scan_id, wait_seconds=25), range(poll_count))
        assert all(authentications.acquire(timeout=20) for _ in range(poll_count))
        client.get("/plan").raise_for_status()
        task_queue.run_pending_tasks()

        assert {scan["status"] for scan in scans} == {"marked"}
