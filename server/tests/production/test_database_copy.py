import pytest

from leklek.core.migrations import upgrade_database
from leklek.database_copy import copy_rows
from leklek.tables import metadata
from tests.fixtures.households import create_household, read_rows_by_table
from tests.fixtures.scans import CannedPageMarker


@pytest.fixture
def page_marker():
    return CannedPageMarker()


def test_every_row_survives_a_round_trip_through_sqlite(app, context, session, tmp_path):
    create_household(app, session)
    expected_rows = read_rows_by_table(context)
    sqlite_url = f"sqlite:///{tmp_path / 'copy.sqlite'}"
    upgrade_database(sqlite_url)

    copy_rows(context.settings.database_url, sqlite_url)
    metadata.drop_all(context.engine)
    metadata.create_all(context.engine)
    copy_rows(sqlite_url, context.settings.database_url)

    assert read_rows_by_table(context) == expected_rows
