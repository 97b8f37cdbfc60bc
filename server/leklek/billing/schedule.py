"""When to ask a store about a subscription again."""

from datetime import datetime, timedelta

from leklek.billing.verifier import StoreSubscription

# Bounds how long a refund goes unnoticed.
MAX_CHECK_INTERVAL = timedelta(days=1)
MIN_CHECK_INTERVAL = timedelta(minutes=1)
# Follows a failed check or an unconfirmed acknowledgement, which Google requires within 3 days.
RETRY_INTERVAL = timedelta(minutes=10)
# Apple renews shortly before the expiry. Seeing that in time spares the family a moment on Free.
PRE_EXPIRY_LEAD = timedelta(minutes=10)
# Both stores stop retrying a failed payment by then, and Google invalidates the token.
RECOVERY_PERIOD = timedelta(days=60)


def get_next_check_time(subscription: StoreSubscription, now: datetime) -> datetime | None:
    if subscription.needs_acknowledgement:
        return now + RETRY_INTERVAL
    if subscription.expires_at is None:
        return now + MAX_CHECK_INTERVAL
    if now < subscription.expires_at - PRE_EXPIRY_LEAD:
        return min(now + MAX_CHECK_INTERVAL, subscription.expires_at - PRE_EXPIRY_LEAD)
    if now < subscription.expires_at:
        return subscription.expires_at
    time_since_expiry = now - subscription.expires_at
    if time_since_expiry > RECOVERY_PERIOD:
        return None
    # Waiting as long again doubles the interval, so a late renewal is found soon and a lapse costs little.
    return now + min(max(time_since_expiry, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)
