"""Quota months, which start at 00:00 Hong Kong time on the 1st."""

from datetime import datetime

from leklek.core.clock import HONG_KONG_TIMEZONE


def get_year_month(timestamp: datetime) -> str:
    return timestamp.astimezone(HONG_KONG_TIMEZONE).strftime("%Y-%m")


def get_next_reset(timestamp: datetime) -> datetime:
    local_time = timestamp.astimezone(HONG_KONG_TIMEZONE)
    year_carry, month_index = divmod(local_time.month, 12)
    return datetime(local_time.year + year_carry, month_index + 1, 1, tzinfo=HONG_KONG_TIMEZONE)
