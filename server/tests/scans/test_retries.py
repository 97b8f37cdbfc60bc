import pytest
from structlog.testing import capture_logs

from leklek.llm.client import ModelError
from tests.fixtures.scans import add_used_scans, fetch_scan, fetch_scan_usage


@pytest.fixture
def failed_scan_id(scan_id, page_marker, task_queue):
    page_marker.side_effects = [ModelError("timeout")] * 4
    task_queue.run_pending_tasks()
    return scan_id


def test_failure_is_retried_three_times_with_backoff(scan_id, page_marker, task_queue):
    page_marker.side_effects = [ModelError("timeout")] * 10

    finished_tasks = task_queue.run_pending_tasks()

    assert [task.delay_seconds for task in finished_tasks] == [0, 2, 5, 15]


def test_last_retry_can_succeed(client, scan_id, page_marker, task_queue):
    page_marker.side_effects = [ModelError("timeout")] * 3

    task_queue.run_pending_tasks()

    assert fetch_scan(client, scan_id)["status"] == "marked"


@pytest.mark.parametrize(
    ("error", "expected_reason"), [(ModelError("timeout"), "model_unavailable"), (KeyError(), "server_error")]
)
def test_scan_fails_after_its_last_retry(client, scan_id, page_marker, task_queue, error, expected_reason):
    page_marker.side_effects = [error] * 4

    task_queue.run_pending_tasks()

    scan = fetch_scan(client, scan_id)
    assert (scan["status"], scan["failureReason"]) == ("failed", expected_reason)


def test_failure_log_omits_the_exception_message(scan_id, page_marker, task_queue):
    page_marker.side_effects = [ValueError("Name: Amy Chan")]

    with capture_logs() as log_entries:
        task_queue.run_pending_tasks()

    assert log_entries[0]["error"] == "ValueError"
    assert "Amy" not in str(log_entries)


def test_failed_scan_costs_nothing(client, failed_scan_id):
    assert fetch_scan_usage(client)["remaining"] == 10


def test_manual_retry_gets_new_attempts(client, failed_scan_id, page_marker, task_queue):
    page_marker.side_effects = [ModelError("timeout")] * 3

    client.post(f"/scans/{failed_scan_id}/retry")
    task_queue.run_pending_tasks()

    scan = fetch_scan(client, failed_scan_id)
    assert (scan["status"], scan["failureReason"]) == ("marked", None)


def test_manual_retry_needs_a_quota_slot(client, session, account, failed_scan_id):
    add_used_scans(session, account, 10)

    assert client.post(f"/scans/{failed_scan_id}/retry").json()["code"] == "quota_exceeded"


def test_repeated_manual_retry_queues_one_task(client, failed_scan_id, task_queue):
    client.post(f"/scans/{failed_scan_id}/retry")

    response = client.post(f"/scans/{failed_scan_id}/retry")

    assert response.json()["status"] == "processing"
    assert len(task_queue.pending_tasks) == 1


def test_manual_retry_leaves_a_marked_scan_unchanged(client, scan_id, task_queue):
    task_queue.run_pending_tasks()

    assert client.post(f"/scans/{scan_id}/retry").json()["status"] == "marked"
