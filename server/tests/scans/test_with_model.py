"""The real pipeline and model client, against the fake model endpoint."""

import pytest

from dev.samples import SAMPLE_DIRECTORY
from leklek.core.school import Subject
from leklek.llm.slots import ROUTE_MODEL_SLOTS
from leklek.marking.slots import SCAN_MODEL_SLOTS
from leklek.marking.types import Verdict, VerdictSource
from leklek.scans.leases import MARK_SCAN_TASK
from leklek.scans.page_marker import PipelinePageMarker
from tests.fixtures.factories import create_question, create_scan
from tests.fixtures.fake_model import Completion, HttpError
from tests.fixtures.model_replies import (
    create_judgment,
    create_judgments_reply,
    create_marking_handler,
    create_transcribed_question,
)
from tests.fixtures.scans import create_image_file, fetch_scan, upload_scan


@pytest.fixture
def timeout_seconds():
    return 60


@pytest.fixture
def model_client(fake_model, timeout_seconds):
    return fake_model.create_client(timeout_seconds)


@pytest.fixture
def page_marker(model_client):
    return PipelinePageMarker(model_client)


@pytest.fixture
def scan_id(client, child):
    page = (SAMPLE_DIRECTORY / "english-p3-past-tense.jpg").read_bytes()
    return upload_scan(client, child, [page], subject="english").json()["id"]


@pytest.fixture
def unsure_question(session, context, child):
    scan = create_scan(session, child, subject=Subject.ENGLISH)
    context.media.write_file(scan.page_image_keys[0], create_image_file())
    return create_question(
        session,
        scan,
        question_text="We _ there by MTR.",
        correct_answer="went",
        verdict=Verdict.UNSURE,
        verdict_source=VerdictSource.MODEL,
    )


@pytest.mark.parametrize(
    ("reply", "timeout_seconds"),
    [
        pytest.param(Completion("not JSON"), 60, id="invalid JSON"),
        pytest.param(Completion('{"sections": [', finish_reason="length"), 60, id="truncated JSON"),
        pytest.param(HttpError(429), 60, id="429"),
        pytest.param(HttpError(503), 60, id="503"),
        pytest.param(Completion({"sections": []}, delay_seconds=30), 0.05, id="timeout"),
    ],
)
def test_model_failure_schedules_a_retry(scan_id, fake_model, task_queue, reply):
    fake_model.handler = lambda _body: reply
    task_queue.pending_tasks.clear()

    task_queue.run_task(MARK_SCAN_TASK, scan_id)

    assert [task.delay_seconds for task in task_queue.pending_tasks] == [2]


def test_scan_fails_after_four_attempts_with_the_model_down(client, scan_id, fake_model, task_queue):
    fake_model.handler = lambda _body: HttpError(503)

    finished_tasks = task_queue.run_pending_tasks()

    assert len(finished_tasks) == 4
    assert fetch_scan(client, scan_id)["failureReason"] == "model_unavailable"


def test_scan_is_marked_once_the_model_recovers(client, scan_id, fake_model, task_queue):
    fake_model.queue_replies(HttpError(503))
    question = create_transcribed_question(line_indexes=[5])
    fake_model.handler = create_marking_handler([question], create_judgment(correct_answer="went"))

    task_queue.run_pending_tasks()

    questions = fetch_scan(client, scan_id)["questions"]
    assert [item["correctAnswer"] for item in questions if item["verdictSource"] == "model"] == ["went"]


def test_reading_that_matches_the_key_needs_no_model_request(client, unsure_question, fake_model):
    response = client.post(f"/questions/{unsure_question.id}/reading", json={"answer": "Went"})

    assert response.json()["questions"][0]["verdict"] == "correct"
    assert fake_model.requests == []


def test_model_judges_a_reading_that_the_key_lacks(client, unsure_question, fake_model):
    fake_model.queue_replies(create_judgments_reply([create_judgment(is_each_part_correct=[True])]))

    response = client.post(f"/questions/{unsure_question.id}/reading", json={"answer": "travelled"})

    [question] = response.json()["questions"]
    assert (question["studentAnswer"], question["verdict"]) == ("travelled", "correct")


def test_reading_holds_no_database_connection_during_the_model_request(
    client, context, unsure_question, fake_model
):
    connection_counts = []

    def record_connection_count(_body):
        connection_counts.append(context.engine.pool.checkedout())
        return create_judgments_reply([create_judgment()])

    fake_model.handler = record_connection_count

    client.post(f"/questions/{unsure_question.id}/reading", json={"answer": "goed"})

    assert connection_counts == [0]


def test_question_stays_unsure_while_the_model_is_unavailable(client, unsure_question, fake_model):
    fake_model.queue_replies(HttpError(429))

    response = client.post(f"/questions/{unsure_question.id}/reading", json={"answer": "travelled"})

    assert response.json()["code"] == "service_unavailable"
    assert fetch_scan(client, unsure_question.scan_id)["questions"][0]["verdict"] == "unsure"


def test_scan_sends_no_request_without_a_model_slot(scan_id, fake_model, task_queue, monkeypatch):
    monkeypatch.setattr(SCAN_MODEL_SLOTS, "free_count", 0)

    task_queue.run_task(MARK_SCAN_TASK, scan_id)

    assert fake_model.requests == []


def test_page_of_calculations_needs_no_model_slot(client, child, task_queue, monkeypatch):
    monkeypatch.setattr(SCAN_MODEL_SLOTS, "free_count", 0)
    page = (SAMPLE_DIRECTORY / "maths-p3-ten-questions.jpg").read_bytes()
    scan_id = upload_scan(client, child, [page]).json()["id"]

    task_queue.run_task(MARK_SCAN_TASK, scan_id)

    assert fetch_scan(client, scan_id)["status"] == "marked"


def test_reading_is_refused_without_a_model_slot(client, unsure_question, fake_model, monkeypatch):
    monkeypatch.setattr(ROUTE_MODEL_SLOTS, "free_count", 0)

    response = client.post(f"/questions/{unsure_question.id}/reading", json={"answer": "travelled"})

    assert (response.json()["code"], fake_model.requests) == ("service_unavailable", [])
