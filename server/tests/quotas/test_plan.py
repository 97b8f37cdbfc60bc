from datetime import timedelta

import pytest

from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError
from leklek.quotas.service import add_usage, require_quota
from leklek.quotas.tiers import Quota, Tier
from leklek.scans.models import ScanStatus
from tests.fixtures.factories import create_account, create_auth_headers, create_child, create_scan


def test_tiers_are_listed_in_ascending_order(client):
    columns = ("tier", "scans", "tutorTurns", "worksheets", "children", "hasLessons")

    assert [tuple(tier[column] for column in columns) for tier in client.get("/tiers").json()] == [
        ("free", 10, 20, 1, 1, False),
        ("basic", 100, 300, 10, 2, True),
        ("pro", 300, 1000, 40, 4, True),
        ("ultra", None, None, None, 6, True),
    ]


@pytest.mark.parametrize(("seconds_after_expiry", "expected_tier"), [(-1, "pro"), (0, "free")])
def test_expiry_gives_free_without_a_task(
    client, session, settings, time_machine, seconds_after_expiry, expected_tier
):
    expires_at = get_utc_now().replace(microsecond=0) + timedelta(days=1)
    headers = create_auth_headers(
        session, settings, create_account(session, Tier.PRO, tier_expires_at=expires_at)
    )
    time_machine.move_to(expires_at + timedelta(seconds=seconds_after_expiry), tick=False)

    assert client.get("/plan", headers=headers).json()["tier"] == expected_tier


@pytest.mark.parametrize(
    ("quota", "limit"), [(Quota.SCANS, 10), (Quota.TUTOR_TURNS, 20), (Quota.WORKSHEETS, 1)]
)
def test_quota_admits_its_last_unit_and_no_more(session, account, quota, limit):
    add_usage(session, account.id, quota, get_utc_now(), amount=limit - 1)
    require_quota(session, account, quota)
    add_usage(session, account.id, quota, get_utc_now())

    with pytest.raises(ApiError) as error:
        require_quota(session, account, quota)

    assert error.value.body.details == {"quota": quota}


def test_ultra_counts_usage_without_a_limit(client, session, settings):
    account = create_account(session, Tier.ULTRA)
    add_usage(session, account.id, Quota.SCANS, get_utc_now(), amount=5000)

    plan = client.get("/plan", headers=create_auth_headers(session, settings, account)).json()

    assert plan["scans"] == {"used": 5000, "limit": None, "remaining": None}


@pytest.mark.parametrize(
    ("status", "expected_remaining"),
    [(ScanStatus.PROCESSING, 8), (ScanStatus.FAILED, 10), (ScanStatus.UNREADABLE, 10)],
)
def test_only_the_households_scans_in_progress_hold_a_slot(
    client, session, account, status, expected_remaining
):
    for owner in (account, account, create_account(session)):
        create_scan(session, create_child(session, owner), status=status)

    assert client.get("/plan").json()["scans"] == {"used": 0, "limit": 10, "remaining": expected_remaining}
