import pytest

from leklek.marking.types import Verdict
from leklek.scans.models import ScanStatus
from tests.fixtures.factories import (
    create_account,
    create_auth_headers,
    create_child,
    create_question,
    create_scan,
)
from tests.fixtures.scans import create_image_file

READ_ROUTES = [
    "GET /children/{question.scan.child_id}/scans",
    "GET /scans/{question.scan_id}",
    "GET /scans/{question.scan_id}/pages/0/image",
    "GET /scans/{question.scan_id}/pages/0/thumbnail",
    "GET /questions/{question.id}/crop",
]
WRITE_ROUTES = [
    "POST /scans/{question.scan_id}/retry",
    "POST /questions/{question.id}/reading",
    "POST /questions/{question.id}/flag",
]


@pytest.fixture
def question(session, context, account, child):
    """A question of a second child, whom the Free plan archives."""
    scan = create_scan(session, create_child(session, account), status=ScanStatus.FAILED)
    context.media.write_file(scan.page_image_keys[0], create_image_file())
    return create_question(session, scan, verdict=Verdict.UNSURE)


def send_request(client, route, question, headers=None):
    method, path = route.format(question=question).split()
    return client.request(method, path, headers=headers, json={"answer": "83", "reason": "other"})


@pytest.mark.parametrize("route", READ_ROUTES + WRITE_ROUTES)
def test_route_requires_a_session(anonymous_client, question, route):
    assert send_request(anonymous_client, route, question).status_code == 401


@pytest.mark.parametrize("route", READ_ROUTES + WRITE_ROUTES)
def test_route_is_not_found_for_another_account(anonymous_client, session, settings, question, route):
    headers = create_auth_headers(session, settings, create_account(session))

    assert send_request(anonymous_client, route, question, headers).status_code == 404


@pytest.mark.parametrize("route", READ_ROUTES)
def test_work_of_an_archived_child_can_be_read(client, question, route):
    assert send_request(client, route, question).status_code == 200


@pytest.mark.parametrize("route", WRITE_ROUTES)
def test_work_of_an_archived_child_cannot_be_changed(client, question, route):
    assert send_request(client, route, question).json()["code"] == "child_archived"
