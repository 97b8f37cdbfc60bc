import shutil
from datetime import UTC, datetime, timedelta
from unittest.mock import DEFAULT, patch

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st

from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError
from leklek.privacy.deletion import cancel_deletion, get_cancel_deadline
from leklek.privacy.purge import list_due_accounts, purge_due_accounts, purge_rows
from tests.fixtures.households import create_household, read_rows_by_table
from tests.fixtures.scans import list_media_files

PURGE_TASK_NAME = "privacy.purge_due_accounts"


def make_purge_due(session, account):
    account.deletion_requested_at = get_utc_now() - timedelta(days=29)
    session.commit()


def read_stored_data(context):
    return read_rows_by_table(context), sorted(context.media.root_directory.rglob("*"))


def test_household_fills_every_table(context, household):
    """A new table fails here until `create_household` fills it, which puts it under the other tests."""
    empty_table_names = [name for name, rows in read_rows_by_table(context).items() if not rows]

    assert empty_table_names == ["pending_media_purges"]


def test_purge_empties_every_table(context, session, task_queue, household):
    make_purge_due(session, household.account)

    task_queue.run_task(PURGE_TASK_NAME)

    assert [name for name, rows in read_rows_by_table(context).items() if rows] == []


def test_purge_empties_the_media_directory(context, session, household):
    assert {path.suffix for path in list_media_files(context)} == {".jpg", ".pdf"}
    make_purge_due(session, household.account)

    purge_due_accounts(context)

    assert list(context.media.root_directory.iterdir()) == []


def test_purge_leaves_other_households_unchanged(app, context, session, household):
    expected_data = read_stored_data(context)
    make_purge_due(session, create_household(app, session).account)

    purge_due_accounts(context)

    assert read_stored_data(context) == expected_data


@pytest.mark.parametrize(("seconds_after_deadline", "expected_account_count"), [(0, 1), (1, 0)])
def test_purge_starts_after_the_deadline(
    context, session, account, seconds_after_deadline, expected_account_count
):
    account.deletion_requested_at = get_utc_now()
    session.commit()
    run_at = get_cancel_deadline(account.deletion_requested_at) + timedelta(seconds=seconds_after_deadline)

    with time_machine.travel(run_at, tick=False):
        purge_due_accounts(context)

    assert len(read_rows_by_table(context)["accounts"]) == expected_account_count


@given(st.integers(1_700_000_000, 2_000_000_000))
def test_deadline_leaves_a_day_to_purge_within_30_days(timestamp):
    requested_at = datetime.fromtimestamp(timestamp, UTC)

    assert timedelta(days=28) <= get_cancel_deadline(requested_at) - requested_at < timedelta(days=29)


def test_purge_is_scheduled_every_hour(app, task_queue):
    entries = task_queue.celery.conf.beat_schedule.values()

    assert [len(entry["schedule"].hour) for entry in entries if entry["task"] == PURGE_TASK_NAME] == [24]


def test_interrupted_purge_resumes(context, session, household):
    make_purge_due(session, household.account)
    with patch("shutil.rmtree", side_effect=SystemExit), pytest.raises(SystemExit):
        purge_due_accounts(context)

    purge_due_accounts(context)

    assert list_media_files(context) == []


def test_undeletable_directory_does_not_hold_up_other_accounts(app, context, session, household):
    make_purge_due(session, household.account)
    make_purge_due(session, create_household(app, session).account)

    with patch("shutil.rmtree", wraps=shutil.rmtree, side_effect=[PermissionError(), DEFAULT]):
        purge_due_accounts(context)

    assert len(list(context.media.root_directory.iterdir())) == 1


def test_cancellation_that_wins_the_race_keeps_everything(context, session, household):
    expected_data = read_stored_data(context)
    make_purge_due(session, household.account)
    [due_account] = list_due_accounts(context)

    household.client.post("/account/cancel-deletion")
    purge_rows(context, due_account)
    purge_due_accounts(context)

    assert read_stored_data(context) == expected_data


def test_cancellation_that_loses_the_race_is_refused(context, session, account):
    make_purge_due(session, account)
    purge_due_accounts(context)

    with pytest.raises(ApiError, match="was purged"):
        cancel_deletion(session, account)
