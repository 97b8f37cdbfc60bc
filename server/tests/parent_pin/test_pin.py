import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from leklek.parent_pin.schemas import normalize_pin
from tests.fixtures.parent_pin import PIN, create_pin_headers


def verify_pin(client, pin):
    return client.post("/parent-pin/verify", json={"pin": pin})


def test_account_reports_its_pin(client):
    assert client.get("/account").json()["hasPin"] is False

    client.post("/parent-pin", json={"pin": PIN})

    assert client.get("/account").json()["hasPin"] is True


def test_pin_is_stored_as_an_argon2_hash(client, session, account):
    client.post("/parent-pin", json={"pin": PIN})

    session.refresh(account)
    assert account.parent_pin_hash.startswith("$argon2id$")


def test_verification_without_a_pin_is_refused(client):
    assert verify_pin(client, PIN).json()["code"] == "pin_not_set"


def test_existing_pin_cannot_be_set_again(client):
    client.post("/parent-pin", json={"pin": PIN})

    assert client.post("/parent-pin", json={"pin": "1111"}).json()["code"] == "conflict"
    assert verify_pin(client, PIN).status_code == 204


@pytest.mark.parametrize("spelling", ["０４６８", " 04 68 "])
def test_spellings_of_a_pin_are_equivalent(client, spelling):
    client.post("/parent-pin", json={"pin": spelling})

    assert verify_pin(client, "0468").status_code == 204


@pytest.mark.parametrize("pin", ["", "123", "12345", "12a4", "١٢٣٤", "123\x00", "123\ud800", 1234])
def test_malformed_pin_is_refused(client, pin):
    response = client.post(
        "/parent-pin", content=json.dumps({"pin": pin}), headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize("header_value", [PIN, "２４６８".encode()])
def test_change_replaces_the_pin(client, session, settings, account, header_value):
    create_pin_headers(session, settings, account)

    client.put("/parent-pin", json={"pin": "1357"}, headers={"X-Parent-Pin": header_value})

    assert verify_pin(client, "1357").status_code == 204
    assert verify_pin(client, PIN).json()["code"] == "pin_incorrect"


@pytest.mark.parametrize("headers", [{}, {"X-Parent-Pin": "0000"}, {"X-Parent-Pin": "abc"}])
def test_change_demands_the_current_pin(client, session, settings, account, headers):
    create_pin_headers(session, settings, account)

    assert client.put("/parent-pin", json={"pin": "1357"}, headers=headers).json()["code"] == "pin_incorrect"


@given(pin=st.text("0123456789", min_size=4, max_size=4), separator=st.sampled_from(["", " ", "\u3000"]))
def test_any_pin_survives_full_width_entry(pin, separator):
    full_width_digits = ["０１２３４５６７８９"[int(digit)] for digit in pin]

    assert normalize_pin(separator.join(full_width_digits)) == pin
