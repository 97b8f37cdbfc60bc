import pytest
from sqlalchemy import select

from leklek.core.media import get_child_prefix
from leklek.scans.models import QuestionItem, Scan
from leklek.tables import metadata
from tests.fixtures.factories import create_account, create_child, create_question, create_scan
from tests.fixtures.parent_pin import create_pin_headers


@pytest.fixture
def delete_child(client, session, settings, account):
    pin_headers = create_pin_headers(session, settings, account)
    return lambda child, headers=pin_headers: client.delete(f"/children/{child.id}", headers=headers)


def test_deletion_removes_the_childs_records(session, child, delete_child):
    create_question(session, create_scan(session, child))

    assert delete_child(child).status_code == 204
    assert session.scalars(select(Scan.id)).all() == []
    assert session.scalars(select(QuestionItem.id)).all() == []


def test_deletion_removes_only_that_childs_images(context, session, account, child, delete_child):
    sibling = create_child(session, account)
    keys = [f"{get_child_prefix(account.id, owner.id)}/page.jpg" for owner in (child, sibling)]
    for key in keys:
        context.media.write_file(key, b"image")

    delete_child(child)

    assert [context.media.get_path(key).exists() for key in keys] == [False, True]


def test_no_foreign_key_blocks_a_deletion():
    foreign_keys = [key for table in metadata.tables.values() for key in table.foreign_keys]

    assert [str(key.parent) for key in foreign_keys if key.ondelete is None] == []


def test_deletion_activates_an_archived_sibling(client, session, account, child, delete_child):
    create_child(session, account, name="Ben")

    delete_child(child)

    assert [(child["name"], child["archived"]) for child in client.get("/children").json()] == [
        ("Ben", False)
    ]


def test_archived_child_can_be_deleted(session, account, child, delete_child):
    assert delete_child(create_child(session, account)).status_code == 204


@pytest.mark.parametrize("headers", [{}, {"X-Parent-Pin": "0000"}])
def test_deletion_demands_the_pin(client, child, delete_child, headers):
    assert delete_child(child, headers).json()["code"] == "pin_incorrect"
    assert len(client.get("/children").json()) == 1


def test_other_accounts_child_is_not_found(session, delete_child):
    assert delete_child(create_child(session, create_account(session))).status_code == 404
