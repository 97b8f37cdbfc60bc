"""Walks the OpenAPI document, so a new route is tested without being listed."""

from uuid import uuid4

import pytest
from pydantic.alias_generators import to_snake

from leklek.core.clock import get_utc_now
from leklek.parent_pin.dependencies import PIN_HEADER
from tests.fixtures.api_operations import OPERATIONS, send_request
from tests.fixtures.households import create_household, read_rows_by_table

PUBLIC_OPERATION_IDS = {
    "check_health",
    "send_email_link",
    "send_phone_code",
    "verify_code",
    # Takes a signed, expiring URL, and serves nothing of a family's.
    "get_lesson_asset",
}
DELETION_WINDOW_OPERATION_IDS = {"cancel_deletion", "get_account", "get_deletion", "revoke_session"}
PIN_OPERATION_IDS = {"change_pin", "export_account", "set_verdict"}

PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if str(operation) not in PUBLIC_OPERATION_IDS]
UNKNOWN_IDS = {
    name: str(uuid4()) for name in ("child_id", "question_id", "reply_id", "scan_id", "worksheet_id")
}


def parametrize_operations(predicate):
    return pytest.mark.parametrize("operation", list(filter(predicate, PRIVATE_OPERATIONS)), ids=str)


def list_query_id_names(operation):
    return [
        parameter["name"]
        for parameter in operation.list_parameters("query")
        if parameter["name"].endswith("Id")
    ]


def list_unrefused_operations(client, operations, expected_code):
    responses = {str(operation): send_request(client, operation, UNKNOWN_IDS) for operation in operations}
    return [
        name
        for name, response in responses.items()
        if response.is_success or response.json()["code"] != expected_code
    ]


@pytest.fixture
def other_household(app, session):
    other_household = create_household(app, session, child_name="Ben")
    # Clears the failure count now, which a later correct PIN would otherwise change.
    other_household.client.post(
        "/parent-pin/verify", json={"pin": other_household.client.headers[PIN_HEADER]}
    )
    return other_household


def test_only_the_listed_operations_are_public():
    assert {
        str(operation) for operation in OPERATIONS if "security" not in operation.definition
    } == PUBLIC_OPERATION_IDS


def test_every_other_operation_refuses_a_request_without_a_session(anonymous_client):
    assert list_unrefused_operations(anonymous_client, PRIVATE_OPERATIONS, "unauthenticated") == []


def test_account_that_awaits_deletion_can_only_cancel_or_sign_out(client, session, account):
    account.deletion_requested_at = get_utc_now()
    session.commit()
    operations = [
        operation for operation in PRIVATE_OPERATIONS if str(operation) not in DELETION_WINDOW_OPERATION_IDS
    ]

    assert list_unrefused_operations(client, operations, "deletion_pending") == []


@parametrize_operations(lambda operation: operation.method == "delete" or str(operation) in PIN_OPERATION_IDS)
def test_request_without_the_pin_is_refused(client, operation):
    assert send_request(client, operation, UNKNOWN_IDS).json()["code"] == "pin_incorrect"


@parametrize_operations(lambda operation: operation.takes_resource_id())
def test_resource_exists_only_for_its_owner(context, household, other_household, operation):
    expected_rows = read_rows_by_table(context)

    refusal = send_request(other_household.client, operation, household.resource_ids)
    rows_after_refusal = read_rows_by_table(context)
    owner_response = send_request(household.client, operation, household.resource_ids)

    assert (refusal.status_code, refusal.json()["code"]) == (404, "not_found")
    assert rows_after_refusal == expected_rows
    # A conflict means that the resource was found, in a state that the operation does not apply to.
    assert owner_response.is_success or owner_response.json()["code"] == "conflict"


@parametrize_operations(lambda operation: operation.path.count("_id}") > 1)
def test_other_accounts_id_is_refused_under_an_own_id(household, other_household, operation):
    inner_name = operation.list_parameters("path")[-1]["name"]
    resource_ids = other_household.resource_ids | {inner_name: household.resource_ids[inner_name]}

    assert send_request(other_household.client, operation, resource_ids).status_code == 404


@parametrize_operations(list_query_id_names)
def test_other_accounts_id_in_a_query_reveals_nothing(household, other_household, operation):
    for name in list_query_id_names(operation):
        query = {name: household.resource_ids[to_snake(name)]}

        response = send_request(
            other_household.client, operation, other_household.resource_ids, query_overrides=query
        )

        assert (
            response.status_code == 404
            or household.resource_ids["question_id"] not in response.raise_for_status().text
        )


@parametrize_operations(lambda operation: "id" in operation.list_body_fields())
def test_other_accounts_id_cannot_be_replayed(context, household, other_household, operation):
    id_name = {
        "generate_worksheet": "worksheet_id",
        "send_tutor_message": "message_id",
        "submit_scan": "scan_id",
    }[str(operation)]
    expected_rows = read_rows_by_table(context)

    response = send_request(
        other_household.client,
        operation,
        other_household.resource_ids,
        {"id": household.resource_ids[id_name]},
    )

    assert response.status_code in (404, 409)
    assert read_rows_by_table(context) == expected_rows
