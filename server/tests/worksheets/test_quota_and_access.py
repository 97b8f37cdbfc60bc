import subprocess
import sys

import pytest

from tests.fixtures.factories import create_account, create_auth_headers, create_child
from tests.fixtures.parallel_requests import post_in_parallel
from tests.fixtures.worksheets import create_worksheet_body, fetch_used_worksheet_count, post_worksheet


def test_free_plan_allows_one_worksheet(client, child):
    post_worksheet(client, child)

    response = post_worksheet(client, child)

    assert (response.status_code, response.json()["details"]) == (429, {"quota": "worksheets"})


def test_repeated_request_returns_the_same_worksheet_after_the_quota_is_used(client, child):
    worksheet = post_worksheet(client, child).json()

    assert post_worksheet(client, child, id=worksheet["id"]).json() == worksheet


def test_parallel_repeats_are_charged_once(client, server_url, auth_headers, child):
    responses = post_in_parallel(f"{server_url}/worksheets", auth_headers, [create_worksheet_body(child)] * 6)

    assert {(response.status_code, response.text) for response in responses} == {(200, responses[0].text)}
    assert fetch_used_worksheet_count(client) == 1


def test_parallel_requests_cannot_overshoot_the_quota(server_url, auth_headers, child):
    bodies = [create_worksheet_body(child) for _ in range(6)]

    responses = post_in_parallel(f"{server_url}/worksheets", auth_headers, bodies)

    assert sorted(response.status_code for response in responses) == [200] + [429] * 5


def test_failed_generation_costs_no_quota(client, context, child):
    # A file in place of the media directory makes storing the PDF fail.
    context.media.root_directory.touch()

    with pytest.raises(NotADirectoryError):
        post_worksheet(client, child)

    assert fetch_used_worksheet_count(client) == 0


def test_archived_child_gets_no_worksheet(client, session, account, child):
    assert post_worksheet(client, create_child(session, account)).json()["code"] == "child_archived"


@pytest.mark.parametrize(
    "path",
    [
        "/worksheets/{id}",
        "/worksheets/{id}/pdf",
        "/children/{childId}/worksheets",
        "/children/{childId}/practice-topics",
    ],
)
def test_another_account_reads_nothing(client, session, settings, child, path):
    worksheet = post_worksheet(client, child).json()
    other_headers = create_auth_headers(session, settings, create_account(session))

    assert client.get(path.format(**worksheet), headers=other_headers).status_code == 404


def test_another_account_cannot_reuse_a_worksheet_id(client, session, settings, child):
    other_account = create_account(session)
    body = create_worksheet_body(
        create_child(session, other_account), id=post_worksheet(client, child).json()["id"]
    )

    response = client.post(
        "/worksheets", json=body, headers=create_auth_headers(session, settings, other_account)
    )

    assert response.status_code == 404


def test_api_process_imports_no_computer_vision():
    script = "import sys, leklek.app; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"cv2", "onnxruntime", "zxingcpp"}.isdisjoint(module_names)
