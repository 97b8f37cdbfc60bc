from datetime import UTC, datetime, timedelta, timezone

# Hong Kong has no daylight saving time, so a fixed offset is exact.
HONG_KONG_TIMEZONE = timezone(timedelta(hours=8), "HKT")


def get_utc_now() -> datetime:
    return datetime.now(UTC)
