from datetime import timedelta

import jwt

from leklek.core.clock import get_utc_now
from tests.fixtures.factories import create_auth_headers


def test_missing_token_gets_a_bearer_challenge(anonymous_client):
    response = anonymous_client.get("/account")

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, "Bearer")


def test_token_signed_with_another_key_is_refused(anonymous_client, auth_headers):
    claims = jwt.decode(
        auth_headers["Authorization"].removeprefix("Bearer "), options={"verify_signature": False}
    )
    token = jwt.encode(claims, jwt.Key.load("another-secret-key-of-32-characters!", "HS256"))

    assert anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_session_expires(client, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(days=181))

    assert client.get("/account").status_code == 401


def test_sign_out_revokes_the_token(client):
    client.post("/auth/sign-out")

    assert client.get("/account").status_code == 401


def test_sign_out_leaves_other_devices_signed_in(client, session, settings, account):
    other_device_headers = create_auth_headers(session, settings, account)

    client.post("/auth/sign-out")

    assert client.get("/account", headers=other_device_headers).status_code == 200
