"""A real Celery worker, on Redis if TEST_REDIS_URL is set and on the SQLite transport otherwise."""

import os
import subprocess
import sys
from uuid import uuid4

import pytest
from celery.contrib.testing.worker import start_worker

from leklek.core.task_queue import CeleryTaskQueue, create_celery, create_redis_celery
from leklek.llm.client import ModelError
from tests.fixtures.scans import fetch_scan, upload_scan


@pytest.fixture
def task_queue(tmp_path):
    if redis_url := os.environ.get("TEST_REDIS_URL"):
        celery = create_redis_celery(redis_url)
    else:
        celery = create_celery(f"sqla+sqlite:///{tmp_path / 'broker.sqlite'}")
    celery.conf.task_default_queue = f"test-{uuid4()}"
    return CeleryTaskQueue(celery)


@pytest.fixture
def worker(app, task_queue):
    with start_worker(task_queue.celery, pool="threads", concurrency=2, perform_ping_check=False):
        yield


def test_worker_loads_the_models_at_start(worker, page_marker):
    assert page_marker.are_models_loaded


def test_worker_marks_an_uploaded_scan(worker, client, scan_id):
    assert fetch_scan(client, scan_id, wait_seconds=25)["status"] == "marked"


def test_worker_receives_a_delayed_retry(worker, client, child, page_marker):
    page_marker.side_effects = [ModelError("timeout")]

    scan_id = upload_scan(client, child).json()["id"]

    assert fetch_scan(client, scan_id, wait_seconds=25)["status"] == "marked"


def test_api_process_does_not_import_the_ocr_runtime():
    script = "import sys, leklek.app, leklek.worker; print('onnxruntime' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "False"
