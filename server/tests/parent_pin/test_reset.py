from datetime import timedelta

import pytest

from leklek.core.clock import get_utc_now
from leklek.parent_pin.reset_tokens import create_reset_token
from tests.fixtures.factories import create_account
from tests.fixtures.parent_pin import PIN, create_pin_headers


@pytest.fixture
def reset_token(client, session, settings, account, outbox):
    create_pin_headers(session, settings, account)
    client.post("/parent-pin/reset-code")
    response = client.post("/parent-pin/reset-token", json={"code": outbox.get_code(account.auth_uid)})
    return response.json()["resetToken"]


def reset_pin(client, reset_token):
    return client.post("/parent-pin/reset", json={"resetToken": reset_token, "pin": "1357"})


def test_reset_replaces_the_pin_and_ends_the_lockout(client, reset_token):
    for _ in range(5):
        client.post("/parent-pin/verify", json={"pin": "0000"})

    reset_pin(client, reset_token)

    assert client.post("/parent-pin/verify", json={"pin": "1357"}).status_code == 204


@pytest.mark.usefixtures("reset_token")
def test_abandoned_reset_keeps_the_pin(client):
    assert client.post("/parent-pin/verify", json={"pin": PIN}).status_code == 204


def test_wrong_code_gives_no_token(client):
    client.post("/parent-pin/reset-code")

    assert client.post("/parent-pin/reset-token", json={"code": "wrong"}).json()["code"] == "invalid_code"


def test_token_works_once(client, reset_token):
    reset_pin(client, reset_token)

    assert reset_pin(client, reset_token).json()["code"] == "invalid_code"


def test_token_expires(client, reset_token, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(minutes=11))

    assert reset_pin(client, reset_token).json()["code"] == "invalid_code"


def test_other_accounts_token_is_refused(client, session, settings):
    other_token = create_reset_token(settings, create_account(session))

    assert reset_pin(client, other_token).json()["code"] == "invalid_code"
