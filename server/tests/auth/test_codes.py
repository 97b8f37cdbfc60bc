from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select

from leklek.accounts.models import Account
from leklek.app import create_app
from leklek.auth.models import SignInCode
from leklek.core.clock import get_utc_now

PHONE = "+85251234567"
EMAIL = "mum+leklek@example.com"


def request_code(client, phone=PHONE, locale="en"):
    return client.post("/auth/phone-code", json={"phone": phone, "locale": locale, "hasAiConsent": True})


def verify_code(client, code, contact=PHONE):
    return client.post("/auth/verify", json={"contact": contact, "code": code, "locale": "en"})


@pytest.fixture
def code(anonymous_client, outbox):
    request_code(anonymous_client)
    return outbox.get_code(PHONE)


def test_correct_code_gives_a_working_token(anonymous_client, code):
    token = verify_code(anonymous_client, code).json()["token"]

    response = anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["authUid"] == PHONE


def test_second_sign_in_reaches_the_same_account(anonymous_client, outbox, code):
    first_account = verify_code(anonymous_client, code).json()["account"]
    request_code(anonymous_client, "５１２３ ４５６７")

    assert verify_code(anonymous_client, outbox.get_code(PHONE)).json()["account"] == first_account


def test_code_may_have_full_width_digits_and_spaces(anonymous_client, code):
    typed_code = " ".join(code.translate(str.maketrans("0123456789", "０１２３４５６７８９")))

    assert verify_code(anonymous_client, typed_code).status_code == 200


@pytest.mark.usefixtures("code")
def test_wrong_code_gives_401_and_no_account(anonymous_client, session):
    response = verify_code(anonymous_client, "wrong")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")
    assert session.scalar(select(Account)) is None


def test_code_does_not_work_for_another_contact(anonymous_client, code):
    assert verify_code(anonymous_client, code, "+85261234567").status_code == 401


def test_code_is_single_use_under_parallel_requests(server_url, code):
    with httpx2.Client(base_url=server_url, timeout=30) as client, ThreadPoolExecutor(4) as executor:
        statuses = list(executor.map(lambda _: verify_code(client, code).status_code, range(4)))

    assert sorted(statuses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(
    anonymous_client, code, time_machine, elapsed_minutes, expected_status
):
    time_machine.move_to(get_utc_now() + timedelta(minutes=elapsed_minutes))

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(anonymous_client, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        verify_code(anonymous_client, "wrong")

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_code_is_stored_as_a_hash(session, code):
    stored_hash = session.scalar(select(SignInCode.code_hash))

    assert stored_hash != code
    assert len(bytes.fromhex(stored_hash)) == 32


def test_expired_code_is_deleted(session, code, task_queue, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(minutes=11))

    task_queue.run_task("auth.delete_expired_credentials")

    assert session.scalar(select(SignInCode)) is None


def test_sixth_code_for_a_recipient_is_rate_limited(anonymous_client):
    responses = [request_code(anonymous_client) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]
    assert responses[-1].json()["code"] == "rate_limited"


def test_thirty_first_code_from_a_client_is_rate_limited(anonymous_client):
    statuses = [request_code(anonymous_client, f"512345{index:02d}").status_code for index in range(31)]

    assert statuses == [200] * 30 + [429]


def test_no_code_is_sent_without_consent(anonymous_client, outbox):
    body = {"phone": PHONE, "locale": "en", "hasAiConsent": False}

    assert anonymous_client.post("/auth/phone-code", json=body).status_code == 422
    assert outbox.body_by_recipient == {}


def test_message_is_in_the_requested_language(anonymous_client, outbox):
    request_code(anonymous_client, locale="zh-Hant")

    assert "驗證碼" in outbox.body_by_recipient[PHONE]


def test_email_holds_a_deep_link_with_the_code(anonymous_client, outbox):
    anonymous_client.post(
        "/auth/email-link", json={"email": EMAIL.upper(), "locale": "en", "hasAiConsent": True}
    )

    link = f"leklek://sign-in?contact=mum%2Bleklek%40example.com&code={outbox.get_code(EMAIL)}"
    assert link in outbox.body_by_recipient[EMAIL]


@pytest.mark.usefixtures("app")
def test_unset_sms_gateway_is_reported_as_unavailable(settings, services):
    client = TestClient(create_app(settings, replace(services, sms_sender=None)))

    assert request_code(client).json()["code"] == "sms_unavailable"


@pytest.mark.parametrize("phone", ["+853 6612 3456", "+86 131 2345 6789"])
def test_code_is_sent_to_macao_and_the_mainland(anonymous_client, phone):
    assert request_code(anonymous_client, phone).status_code == 200


@pytest.mark.parametrize("phone", ["+44 7400 123456", pytest.param("+881 6 1234 5678", id="satellite")])
def test_no_code_is_sent_outside_the_sms_regions(anonymous_client, outbox, phone):
    assert request_code(anonymous_client, phone).json()["code"] == "sms_region_unsupported"
    assert outbox.body_by_recipient == {}
