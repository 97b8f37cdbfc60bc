import pytest

from leklek.core.school import Subject
from leklek.marking.types import VerdictSource
from leklek.scans import typed_answers
from tests.fixtures.factories import create_question, create_scan
from tests.fixtures.fake_model import HttpError
from tests.fixtures.model_replies import create_judgment, create_judgments_reply
from tests.fixtures.scans import create_image_file


@pytest.fixture
def model_client(fake_model):
    return fake_model.create_client(timeout_seconds=60)


@pytest.fixture
def send_correction(client, context, session, child):
    scan = create_scan(session, child, subject=Subject.ENGLISH)
    context.media.write_file(scan.page_image_keys[0], create_image_file())
    question = create_question(
        session,
        scan,
        question_text="We _ there by MTR.",
        correct_answer="went",
        verdict_source=VerdictSource.MODEL,
    )
    return lambda answer: client.post(f"/questions/{question.id}/correction", json={"answer": answer}).json()


@pytest.mark.parametrize(("is_correct", "expected_outcome"), [(True, "corrected"), (False, "incorrect")])
def test_model_judges_an_answer_that_the_key_lacks(send_correction, fake_model, is_correct, expected_outcome):
    fake_model.queue_replies(create_judgments_reply([create_judgment(is_each_part_correct=[is_correct])]))

    assert send_correction("travelled")["outcome"] == expected_outcome


def test_answer_that_the_model_declines_needs_a_self_check(send_correction, fake_model):
    fake_model.queue_replies(create_judgments_reply([create_judgment(not_marked_reason="missing_context")]))

    assert send_correction("travelled")["outcome"] == "needs_self_check"


def test_unavailable_model_is_reported(send_correction, fake_model):
    fake_model.queue_replies(HttpError(429))

    assert send_correction("travelled")["code"] == "service_unavailable"


def test_model_requests_are_rate_limited(send_correction, fake_model, monkeypatch):
    monkeypatch.setattr(typed_answers, "MODEL_JUDGMENT_RATE", "1/hour")
    fake_model.queue_replies(create_judgments_reply([create_judgment()]))
    send_correction("goed")

    assert send_correction("gone")["code"] == "rate_limited"
