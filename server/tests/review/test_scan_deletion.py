import pytest

from leklek.mastery.service import list_masteries
from tests.fixtures.factories import create_account, create_child, create_scan
from tests.fixtures.scans import CannedPageMarker, fetch_scan, fetch_scan_usage, list_media_files, upload_scan


@pytest.fixture
def page_marker():
    return CannedPageMarker()


@pytest.fixture
def scan_id(client, child, task_queue):
    scan_id = upload_scan(client, child).json()["id"]
    task_queue.run_pending_tasks()
    return scan_id


def test_deletion_demands_the_pin(client, scan_id):
    assert client.delete(f"/scans/{scan_id}").json()["code"] == "pin_incorrect"


def test_deletion_removes_the_scan_with_its_images_and_mastery(
    parent_client, context, session, child, scan_id
):
    parent_client.delete(f"/scans/{scan_id}")

    assert fetch_scan(parent_client, scan_id)["code"] == "not_found"
    assert list_media_files(context) == []
    assert list_masteries(session, child.id) == []


def test_quota_stays_used(parent_client, scan_id):
    parent_client.delete(f"/scans/{scan_id}")

    assert fetch_scan_usage(parent_client)["used"] == 1


@pytest.mark.usefixtures("child")
def test_scan_of_an_archived_child_can_be_deleted(parent_client, session, account):
    scan = create_scan(session, create_child(session, account))

    assert parent_client.delete(f"/scans/{scan.id}").status_code == 204


def test_scan_of_another_account_is_not_found(parent_client, session):
    scan = create_scan(session, create_child(session, create_account(session)))

    assert parent_client.delete(f"/scans/{scan.id}").status_code == 404
