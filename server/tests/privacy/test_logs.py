import json
import logging
from contextlib import redirect_stderr
from io import StringIO
from threading import Event

import httpx2
import pytest
import structlog
from celery.contrib.testing.worker import start_worker

from leklek.core.log_setup import configure_logging
from leklek.core.task_queue import create_celery
from tests.fixtures.households import create_household
from tests.fixtures.live_server import serve_app

PRIVATE_TEXT = "Amy Chan"


@pytest.fixture
def start_logging():
    """Yield a function that configures logging as an entry point does, and returns the output."""
    root_logger = logging.getLogger()
    original_handlers, original_level = root_logger.handlers[:], root_logger.level

    def configure_with_output():
        with redirect_stderr(StringIO()) as output:
            configure_logging(logging.DEBUG)
        return output

    yield configure_with_output
    structlog.reset_defaults()
    logging.captureWarnings(False)
    root_logger.handlers = original_handlers
    root_logger.setLevel(original_level)


@pytest.fixture
def log_output(start_logging):
    return start_logging()


def find_entry(output, field_name):
    """Parses every line, so it also fails on one that is not JSON."""
    entries = [json.loads(line) for line in output.getvalue().splitlines()]
    return next(entry for entry in entries if field_name in entry)


def test_request_is_logged_by_its_route(log_output, client, child):
    client.get(f"/children/{child.id}/scans")

    entry = find_entry(log_output, "route")
    assert (entry["method"], entry["route"], entry["status_code"]) == (
        "GET",
        "/children/{child_id}/scans",
        200,
    )


def test_response_carries_the_logged_request_id(log_output, client):
    response = client.get("/account")

    assert find_entry(log_output, "route")["request_id"] == response.headers["X-Request-Id"]


def test_family_activity_logs_nothing_personal(log_output, app, session):
    household = create_household(app, session, child_name="Zelda", tutor_message="my dog is Biscuit")
    household.client.get("/account/export")
    household.client.delete("/account")

    token = household.client.headers["Authorization"].removeprefix("Bearer ")
    private_values = ["Zelda", "Biscuit", household.account.auth_uid, token, "JFIF"]
    assert "/account/export" in log_output.getvalue()
    assert [value for value in private_values if value in log_output.getvalue()] == []


@pytest.mark.parametrize("path", ["/health?token=private-value", "/private-value", "/scans/private-value"])
def test_uvicorn_logs_no_url(start_logging, app, path, capfd):
    with serve_app(app) as url:
        output = start_logging()
        logging.getLogger("uvicorn.access").setLevel(logging.INFO)
        httpx2.get(url + path)

    assert find_entry(output, "route")
    assert "private-value" not in output.getvalue() + "".join(capfd.readouterr())


def test_unhandled_exception_is_logged_without_its_message(start_logging, app):
    @app.get("/failure")
    def raise_error():
        raise ValueError(PRIVATE_TEXT)

    with serve_app(app) as url:
        output = start_logging()
        response = httpx2.get(f"{url}/failure")

    entry = find_entry(output, "exception")
    assert [exception["type"] for exception in entry["exception"]] == ["ValueError"]
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert PRIVATE_TEXT not in output.getvalue()


def test_failed_task_is_logged_under_its_request_without_its_message(start_logging):
    celery = create_celery("memory://")
    celery.conf.broker_transport_options = {"polling_interval": 0.01}
    task_started = Event()

    @celery.task(name="failing_task", shared=False)
    def raise_error(text):
        task_started.set()
        raise ValueError(text)

    with start_worker(celery, perform_ping_check=False):
        output = start_logging()
        with structlog.contextvars.bound_contextvars(request_id="request-1"):
            celery.send_task("failing_task", [PRIVATE_TEXT])
        assert task_started.wait(timeout=30)

    entry = find_entry(output, "exception")
    assert (entry["request_id"], entry["task_name"]) == ("request-1", "failing_task")
    assert PRIVATE_TEXT not in output.getvalue()


@pytest.mark.parametrize(
    ("logger_name", "arguments", "expected_event"),
    [
        ("openai", [f"Request options: {PRIVATE_TEXT}"], "library_message"),
        ("uvicorn.error", ["%s sent %d bytes", PRIVATE_TEXT, 5], "%s sent %d bytes"),
        ("celery.app.trace", ["Task raised %(exc)s", {"exc": PRIVATE_TEXT}], "Task raised %(exc)s"),
        ("kombu", [ValueError(PRIVATE_TEXT)], "library_message"),
    ],
)
def test_library_message_is_redacted(log_output, logger_name, arguments, expected_event):
    logging.getLogger(logger_name).error(*arguments)

    assert find_entry(log_output, "source")["event"] == expected_event
