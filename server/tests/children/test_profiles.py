import json

import pytest

from tests.fixtures.factories import create_account, create_child

CHILD_FIELDS = {"name": "晴晴", "grade": "K2", "avatarColor": "pink"}


def test_created_child_is_listed(client):
    child = client.post("/children", json=CHILD_FIELDS | {"name": "\u3000晴晴 "}).json()

    assert client.get("/children").json() == [CHILD_FIELDS | {"id": child["id"], "archived": False}]


def test_update_replaces_the_fields(client, child):
    client.put(f"/children/{child.id}", json=CHILD_FIELDS)

    assert client.get("/children").json() == [CHILD_FIELDS | {"id": str(child.id), "archived": False}]


@pytest.mark.parametrize("name", ["", "  ", "a" * 31, "A\x00my", "A\ud800my"])
def test_invalid_name_is_refused(client, name):
    body = json.dumps(CHILD_FIELDS | {"name": name})

    response = client.post("/children", content=body, headers={"Content-Type": "application/json"})

    assert response.json()["code"] == "invalid_request"


def test_other_accounts_child_cannot_be_updated(client, session):
    other_child = create_child(session, create_account(session))

    assert client.put(f"/children/{other_child.id}", json=CHILD_FIELDS).status_code == 404
