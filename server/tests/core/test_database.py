from datetime import datetime

from leklek.core.clock import HONG_KONG_TIMEZONE
from tests.fixtures.factories import create_account


def test_datetime_with_an_offset_keeps_its_instant(session):
    created_at = datetime(2027, 2, 1, tzinfo=HONG_KONG_TIMEZONE)
    account = create_account(session, created_at=created_at)

    session.refresh(account)

    assert account.created_at == created_at
