import threading

import pytest
from sqlalchemy import event, select

from leklek.children.service import delete_child
from leklek.core.clock import get_utc_now
from leklek.marking.types import Verdict
from leklek.scans.leases import MARK_SCAN_TASK, REQUEUE_TIMEOUT, acquire_lease, run_heartbeat
from leklek.scans.models import QuestionItem, Scan
from leklek.scans.scoring import delete_scan
from tests.fixtures.scans import (
    create_page_result,
    fetch_image,
    fetch_scan,
    fetch_scan_usage,
    is_top_right_black,
    list_media_files,
    upload_scan,
)

RECOVERY_TASK = "scans.recover_scans"


@pytest.fixture
def recover_after_timeout(task_queue, time_machine):
    def advance_and_recover():
        time_machine.move_to(get_utc_now() + REQUEUE_TIMEOUT)
        task_queue.run_task(RECOVERY_TASK)

    return advance_and_recover


def assert_marked_once(client, scan_id):
    scan = fetch_scan(client, scan_id)
    assert (scan["status"], len(scan["questions"])) == ("marked", 2)
    assert fetch_scan_usage(client)["used"] == 1


def test_task_delivered_again_after_marking_counts_once(client, scan_id, task_queue):
    task_queue.run_pending_tasks()

    task_queue.run_task(MARK_SCAN_TASK, str(scan_id))

    assert_marked_once(client, scan_id)


def test_task_delivered_again_during_marking_does_no_work(scan_id, page_marker, task_queue):
    page_marker.side_effects = [lambda: task_queue.run_task(MARK_SCAN_TASK, str(scan_id))]

    task_queue.run_pending_tasks()

    assert len(page_marker.received_options) == 1


def test_scan_uploaded_while_the_broker_is_down_is_recovered(
    client, child, task_queue, recover_after_timeout
):
    task_queue.is_broker_up = False
    scan_id = upload_scan(client, child).json()["id"]
    task_queue.is_broker_up = True

    recover_after_timeout()
    task_queue.run_pending_tasks()

    assert_marked_once(client, scan_id)


def test_scan_of_a_dead_worker_is_recovered(client, context, scan_id, task_queue, recover_after_timeout):
    task_queue.pending_tasks.clear()
    acquire_lease(context, scan_id)

    recover_after_timeout()
    task_queue.run_pending_tasks()

    assert_marked_once(client, scan_id)


def test_scan_that_kills_every_worker_fails(client, context, scan_id, task_queue, recover_after_timeout):
    for _ in range(4):
        acquire_lease(context, scan_id)
        recover_after_timeout()

    task_queue.run_pending_tasks()

    assert fetch_scan(client, scan_id)["status"] == "failed"


def test_waiting_in_a_backlog_uses_no_attempt(client, scan_id, task_queue, recover_after_timeout):
    for _ in range(10):
        recover_after_timeout()

    task_queue.run_pending_tasks()

    assert_marked_once(client, scan_id)


def test_recovery_skips_a_new_scan(scan_id, task_queue):
    task_queue.run_task(RECOVERY_TASK)

    assert len(task_queue.pending_tasks) == 1


def test_recovery_skips_a_finished_scan(scan_id, task_queue, recover_after_timeout):
    task_queue.run_pending_tasks()

    recover_after_timeout()

    assert task_queue.pending_tasks == []


def test_heartbeat_keeps_the_lease(context, scan_id, task_queue, time_machine):
    lease = acquire_lease(context, scan_id)
    time_machine.move_to(get_utc_now() + REQUEUE_TIMEOUT)
    renewal_committed = threading.Event()
    event.listen(context.engine, "commit", lambda _connection: renewal_committed.set())

    with run_heartbeat(context, lease, interval_seconds=0.001):
        renewal_committed.wait(timeout=10)
    task_queue.run_task(RECOVERY_TASK)

    assert acquire_lease(context, scan_id) is None


def test_worker_that_lost_its_lease_stores_nothing(
    client, scan_id, page_marker, task_queue, recover_after_timeout
):
    def mark_in_another_worker():
        recover_after_timeout()
        page_marker.results = [create_page_result(Verdict.CORRECT, Verdict.CORRECT, rotation_degrees=90)]
        task_queue.run_pending_tasks()
        page_marker.results = [create_page_result(Verdict.INCORRECT, rotation_degrees=180)]

    page_marker.side_effects = [mark_in_another_worker]

    task_queue.run_pending_tasks()

    assert_marked_once(client, scan_id)
    assert is_top_right_black(fetch_image(client, f"/scans/{scan_id}/pages/0/image"))


@pytest.mark.parametrize("deleted_record", ["scan", "child"])
def test_deletion_during_marking_leaves_nothing(
    client, session, context, child, scan_id, page_marker, task_queue, deleted_record
):
    deletions = {
        "scan": lambda: delete_scan(session, context.media, session.get(Scan, scan_id)),
        "child": lambda: delete_child(session, context.media, child.account, child.id),
    }
    page_marker.side_effects = [deletions[deleted_record]]
    page_marker.results = [create_page_result(Verdict.CORRECT, rotation_degrees=90)]

    task_queue.run_pending_tasks()

    assert list_media_files(context) == []
    assert session.scalars(select(QuestionItem)).all() == []
    assert fetch_scan_usage(client)["remaining"] == 10
