"""Sample photos from upload to result, through the real pipeline with no model."""

import pytest

from dev.samples import SAMPLE_DIRECTORY
from leklek.scans.page_marker import PipelinePageMarker
from tests.fixtures.scans import fetch_scan, upload_scan


@pytest.fixture
def page_marker():
    page_marker = PipelinePageMarker(model_client=None)
    page_marker.load_models()
    return page_marker


@pytest.fixture
def mark_sample(client, child, task_queue):
    def upload_and_mark(file_name):
        scan_id = upload_scan(client, child, [(SAMPLE_DIRECTORY / file_name).read_bytes()]).json()["id"]
        task_queue.run_pending_tasks()
        return fetch_scan(client, scan_id)

    return upload_and_mark


@pytest.mark.parametrize("file_name", ["maths-p3-ten-questions.jpg", "maths-p3-sideways.jpg"])
def test_worksheet_is_scored_on_an_upright_page(mark_sample, file_name):
    scan = mark_sample(file_name)

    assert (scan["scoreEarned"], scan["scoreAvailable"]) == (8, 10)
    assert scan["pages"][0]["width"] < scan["pages"][0]["height"]


def test_blank_wall_is_unreadable(mark_sample):
    assert mark_sample("blank-wall.jpg")["status"] == "unreadable"
