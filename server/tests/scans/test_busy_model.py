"""Scans while other scans hold every model slot."""

from leklek.llm.slots import ModelBusyError
from leklek.marking.slots import SCAN_MODEL_SLOTS
from leklek.scans.leases import MARK_SCAN_TASK
from leklek.scans.processing import MAX_ATTEMPT_COUNT
from tests.fixtures.scans import fetch_scan


def test_waiting_for_a_slot_uses_no_attempt(client, scan_id, page_marker, task_queue):
    page_marker.side_effects = [ModelBusyError()] * (MAX_ATTEMPT_COUNT + 1)

    task_queue.run_pending_tasks()

    assert fetch_scan(client, scan_id)["status"] == "marked"


def test_postponed_scan_is_not_read_again_until_a_slot_is_free(scan_id, page_marker, task_queue, monkeypatch):
    page_marker.side_effects = [ModelBusyError()]
    monkeypatch.setattr(SCAN_MODEL_SLOTS, "free_count", 0)

    for _ in range(3):
        task_queue.run_task(MARK_SCAN_TASK, str(scan_id))

    assert len(page_marker.received_options) == 1
