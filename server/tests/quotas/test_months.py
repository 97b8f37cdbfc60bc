from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from leklek.core.clock import get_utc_now
from leklek.quotas.months import get_next_reset
from leklek.quotas.service import add_usage, get_quota_usage
from leklek.quotas.tiers import Quota


@pytest.mark.parametrize(
    "server_zone", ["UTC", "Asia/Hong_Kong", "America/Los_Angeles", "Pacific/Kiritimati"]
)
def test_usage_resets_at_midnight_in_hong_kong(session, account, time_machine, server_zone):
    # A ZoneInfo destination also sets the process's time zone.
    last_second = datetime.fromisoformat("2027-01-31T23:59:59+08:00").astimezone(ZoneInfo(server_zone))
    time_machine.move_to(last_second, tick=False)
    add_usage(session, account.id, Quota.SCANS, get_utc_now(), amount=10)
    remaining_before = get_quota_usage(session, account, Quota.SCANS).remaining

    time_machine.shift(1)

    assert (remaining_before, get_quota_usage(session, account, Quota.SCANS).remaining) == (0, 10)


@pytest.mark.parametrize(
    ("timestamp", "expected_reset"),
    [
        ("2027-01-31T15:59:59Z", "2027-02-01T00:00:00+08:00"),
        ("2027-01-31T16:00:00Z", "2027-03-01T00:00:00+08:00"),
        ("2027-11-15T00:00:00Z", "2027-12-01T00:00:00+08:00"),
        ("2027-12-15T00:00:00Z", "2028-01-01T00:00:00+08:00"),
    ],
)
def test_next_reset_is_the_first_of_the_hong_kong_month(timestamp, expected_reset):
    assert get_next_reset(datetime.fromisoformat(timestamp)).isoformat() == expected_reset
