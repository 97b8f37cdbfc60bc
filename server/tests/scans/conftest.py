from uuid import UUID

import pytest

from tests.fixtures.scans import CannedPageMarker, create_image_file, fetch_scan, upload_scan


@pytest.fixture
def page_marker():
    return CannedPageMarker()


@pytest.fixture
def scan_id(client, child):
    """An uploaded scan whose task has not run."""
    return UUID(upload_scan(client, child).json()["id"])


@pytest.fixture
def mark_scan(client, child, page_marker, task_queue):
    """Uploads one page for each given `PageResult`, runs the task and returns the scan's body."""

    def upload_and_mark(*results):
        page_marker.results = list(results)
        scan_id = upload_scan(client, child, [create_image_file()] * len(results)).json()["id"]
        task_queue.run_pending_tasks()
        return fetch_scan(client, scan_id)

    return upload_and_mark
