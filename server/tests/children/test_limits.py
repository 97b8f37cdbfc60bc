from collections import Counter
from datetime import timedelta

import pytest

from leklek.core.clock import get_utc_now
from leklek.quotas.tiers import Tier
from tests.fixtures.factories import create_account, create_child
from tests.fixtures.parallel_requests import post_in_parallel
from tests.fixtures.parent_pin import create_pin_headers

CHILD_FIELDS = {"name": "Dan", "grade": "P1", "avatarColor": "green"}


@pytest.fixture
def account(session):
    return create_account(session, Tier.ULTRA)


@pytest.fixture
def children(session, account):
    return [create_child(session, account, name=name) for name in ("Amy", "Ben", "Cat")]


@pytest.fixture
def set_tier(session, account):
    def store_tier(tier):
        account.tier = tier
        session.commit()

    return store_tier


@pytest.fixture
def choose_children(client, session, settings, account):
    pin_headers = create_pin_headers(session, settings, account)

    def put_choice(children, headers=pin_headers):
        body = {"childIds": [str(child.id) for child in children]}
        return client.put("/active-children", json=body, headers=headers).json()

    return put_choice


def list_active_names(client):
    return [child["name"] for child in client.get("/children").json() if not child["archived"]]


@pytest.mark.parametrize(("tier", "limit"), [(Tier.FREE, 1), (Tier.BASIC, 2), (Tier.PRO, 4), (Tier.ULTRA, 6)])
def test_tier_limits_the_child_count(client, set_tier, tier, limit):
    set_tier(tier)

    responses = [client.post("/children", json=CHILD_FIELDS) for _ in range(limit + 1)]

    assert [response.status_code for response in responses] == [201] * limit + [429]
    assert responses[-1].json()["details"] == {"quota": "children"}


@pytest.mark.usefixtures("children")
def test_50_parallel_requests_with_3_slots_add_exactly_3(server_url, auth_headers):
    responses = post_in_parallel(f"{server_url}/children", auth_headers, [CHILD_FIELDS] * 50)

    assert Counter(response.status_code for response in responses) == {201: 3, 429: 47}


@pytest.mark.usefixtures("children")
def test_expiry_archives_the_later_children_without_a_task(client, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(days=31))

    assert [child["archived"] for child in client.get("/children").json()] == [False, True, True]


def test_archived_child_is_read_only(client, children, set_tier):
    set_tier(Tier.BASIC)

    assert client.put(f"/children/{children[2].id}", json=CHILD_FIELDS).json()["code"] == "child_archived"


def test_parent_chooses_who_stays_active(children, set_tier, choose_children):
    set_tier(Tier.FREE)

    assert [child["archived"] for child in choose_children(children[2:])] == [True, True, False]


@pytest.mark.parametrize(
    ("tier", "expected_names"), [(Tier.BASIC, ["Amy", "Cat"]), (Tier.PRO, ["Amy", "Ben", "Cat"])]
)
def test_upgrade_restores_archived_children(
    client, children, set_tier, choose_children, tier, expected_names
):
    set_tier(Tier.FREE)
    choose_children(children[2:])

    set_tier(tier)

    assert list_active_names(client) == expected_names


def test_choice_cannot_exceed_the_limit(children, set_tier, choose_children):
    set_tier(Tier.BASIC)

    assert choose_children(children)["code"] == "quota_exceeded"


def test_choice_demands_the_pin(children, choose_children):
    assert choose_children(children, headers={})["code"] == "pin_incorrect"


def test_choice_cannot_name_another_accounts_child(session, choose_children):
    assert choose_children([create_child(session, create_account(session))])["code"] == "not_found"
