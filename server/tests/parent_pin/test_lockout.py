from collections import Counter
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from leklek.app import create_app
from leklek.core.clock import get_utc_now
from tests.fixtures.parallel_requests import post_in_parallel
from tests.fixtures.parent_pin import PIN, create_pin_headers

WRONG_PIN = "0000"


@pytest.fixture(autouse=True)
def set_pin(session, settings, account):
    create_pin_headers(session, settings, account)


def verify_pin(client, pin, repeat_count=1):
    return [client.post("/parent-pin/verify", json={"pin": pin}) for _ in range(repeat_count)][-1]


def test_wrong_pin_reports_the_remaining_attempts(client):
    details = [verify_pin(client, WRONG_PIN).json()["details"] for _ in range(4)]

    assert [detail["remainingAttempts"] for detail in details] == [4, 3, 2, 1]


def test_lockout_refuses_the_correct_pin(client):
    verify_pin(client, WRONG_PIN, 5)

    assert verify_pin(client, PIN).json()["code"] == "pin_locked"


def test_lockout_grows_with_each_failure(client, time_machine):
    time_machine.move_to(get_utc_now(), tick=False)
    verify_pin(client, WRONG_PIN, 4)

    durations = []
    for _ in range(6):
        durations.append(verify_pin(client, WRONG_PIN).json()["details"]["retryAfterSeconds"])
        time_machine.shift(durations[-1])

    assert durations == [60, 300, 900, 3600, 86400, 86400]


def test_correct_pin_is_accepted_after_the_lockout(client, time_machine):
    verify_pin(client, WRONG_PIN, 5)
    time_machine.move_to(get_utc_now() + timedelta(minutes=1))

    assert verify_pin(client, PIN).status_code == 204


def test_correct_pin_resets_the_count(client):
    verify_pin(client, WRONG_PIN, 4)
    verify_pin(client, PIN)

    assert verify_pin(client, WRONG_PIN).json()["details"] == {"remainingAttempts": 4}


def test_wrong_header_counts_as_an_attempt(client):
    client.put("/parent-pin", json={"pin": "1357"}, headers={"X-Parent-Pin": WRONG_PIN})

    assert verify_pin(client, WRONG_PIN).json()["details"] == {"remainingAttempts": 3}


def test_lockout_survives_a_restart(client, settings, services, auth_headers):
    verify_pin(client, WRONG_PIN, 5)
    restarted_app = create_app(settings, services)

    response = verify_pin(TestClient(restarted_app, headers=auth_headers), PIN)

    restarted_app.state.context.engine.dispose()
    assert response.json()["code"] == "pin_locked"


def test_parallel_attempts_are_limited_exactly(server_url, auth_headers):
    responses = post_in_parallel(f"{server_url}/parent-pin/verify", auth_headers, [{"pin": WRONG_PIN}] * 50)

    errors = [response.json() for response in responses]
    assert Counter(error["code"] for error in errors) == {"pin_incorrect": 4, "pin_locked": 46}
    # A sixth counted failure would have raised the lockout to 300 s.
    assert max(error["details"].get("retryAfterSeconds", 0) for error in errors) <= 60
