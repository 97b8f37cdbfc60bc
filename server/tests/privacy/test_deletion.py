from datetime import datetime

import pytest

from leklek.privacy.deletion import get_cancel_deadline
from tests.fixtures.factories import create_account, create_auth_headers
from tests.fixtures.parent_pin import create_pin_headers


@pytest.fixture
def pin_headers(session, settings, account):
    return create_pin_headers(session, settings, account)


@pytest.fixture
def pending_headers(client, pin_headers, session, settings, account):
    """A session that started after the deletion request."""
    client.delete("/account", headers=pin_headers).raise_for_status()
    return create_auth_headers(session, settings, account)


def test_wrong_pin_requests_nothing(client, pin_headers):
    client.delete("/account", headers={"X-Parent-Pin": "0000"})

    assert client.get("/account/deletion").json()["isRequested"] is False


def test_request_ends_every_session(client, auth_headers, pin_headers, session, settings, account):
    other_phone_headers = create_auth_headers(session, settings, account)

    client.delete("/account", headers=pin_headers)

    assert client.get("/account", headers=auth_headers).status_code == 401
    assert client.get("/account", headers=other_phone_headers).status_code == 401


def test_request_leaves_other_accounts_signed_in(client, pin_headers, session, settings):
    other_headers = create_auth_headers(session, settings, create_account(session))

    client.delete("/account", headers=pin_headers)

    assert client.get("/children", headers=other_headers).status_code == 200


def test_new_session_sees_the_pending_deletion(client, pending_headers):
    assert client.get("/account/deletion", headers=pending_headers).json()["isRequested"] is True


def test_canceling_restores_access(child, client, pending_headers):
    client.post("/account/cancel-deletion", headers=pending_headers)

    assert client.get("/children", headers=pending_headers).json()[0]["name"] == child.name


def test_canceling_twice_succeeds(client, pending_headers):
    client.post("/account/cancel-deletion", headers=pending_headers)

    assert client.post("/account/cancel-deletion", headers=pending_headers).status_code == 204


@pytest.mark.parametrize(
    ("requested_at", "expected_deadline"),
    [
        ("2027-01-08T15:59:59Z", "2027-02-05T23:59:59+08:00"),
        ("2027-01-08T16:00:00Z", "2027-02-06T23:59:59+08:00"),
    ],
)
def test_deadline_ends_the_28th_hong_kong_day(requested_at, expected_deadline):
    assert get_cancel_deadline(datetime.fromisoformat(requested_at)).isoformat() == expected_deadline
