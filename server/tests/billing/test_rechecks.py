from datetime import UTC, datetime, timedelta

import pytest

from leklek.billing.schedule import get_next_check_time
from leklek.billing.verifier import StoreSubscription, SubscriptionStatus
from leklek.quotas.tiers import Tier
from tests.fixtures.fake_stores import get_product_id, get_timestamp_ms

NOW = datetime.now(UTC).replace(microsecond=0)


@pytest.fixture
def run_rechecks_after(time_machine, task_queue):
    time_machine.move_to(NOW, tick=False)

    def run_rechecks(**duration):
        time_machine.shift(timedelta(**duration))
        task_queue.run_task("billing.recheck_subscriptions")

    return run_rechecks


@pytest.mark.parametrize(("hours", "expected_tier"), [(23, "pro"), (24, "free")])
def test_daily_check_finds_a_refund(
    app_store, account, submit_purchase, get_tier, run_rechecks_after, hours, expected_tier
):
    app_store.set_subscription("1001", account)
    submit_purchase("apple", "1001")
    app_store.set_subscription("1001", account, status=5)

    run_rechecks_after(hours=hours)

    assert get_tier() == expected_tier


def test_check_at_expiry_finds_a_renewal(app_store, account, submit_purchase, get_tier, run_rechecks_after):
    app_store.set_subscription("1001", account, expiresDate=get_timestamp_ms(0.25))
    submit_purchase("apple", "1001")
    app_store.set_subscription("1001", account)

    run_rechecks_after(hours=6)

    assert get_tier() == "pro"


def test_check_is_retried_after_a_store_failure(
    google_play, account, submit_purchase, get_tier, run_rechecks_after
):
    google_play.set_subscription("token", account)
    submit_purchase("google", "token")
    google_play.set_subscription("token", account, state="EXPIRED")
    google_play.error_status = 503
    run_rechecks_after(days=1)
    tier_during_failure = get_tier()
    google_play.error_status = None

    run_rechecks_after(minutes=10)

    assert (tier_during_failure, get_tier()) == ("pro", "free")


def test_failed_acknowledgement_is_repeated(google_play, account, submit_purchase, run_rechecks_after):
    google_play.set_subscription("token", account)
    google_play.acknowledgement_error_status = 503
    assert submit_purchase("google", "token")["tier"] == "pro"
    google_play.acknowledgement_error_status = None

    run_rechecks_after(minutes=10)

    assert len(google_play.acknowledgements) == 1


def test_pending_purchase_is_granted_without_the_app(
    google_play, account, submit_purchase, get_tier, run_rechecks_after
):
    google_play.set_subscription(
        "token", account, state="PENDING", lineItems=[{"productId": get_product_id("pro")}]
    )
    submit_purchase("google", "token")
    google_play.set_subscription("token", account)

    run_rechecks_after(days=1)

    assert get_tier() == "pro"


def test_expired_token_that_the_store_rejects_is_not_checked_again(
    google_play, account, submit_purchase, get_tier, run_rechecks_after
):
    google_play.set_subscription("token", account)
    submit_purchase("google", "token")
    google_play.purchases.clear()
    run_rechecks_after(days=31)
    google_play.set_subscription("token", account)

    run_rechecks_after(days=1)

    assert get_tier() == "free"


@pytest.mark.parametrize(
    ("time_to_expiry", "expected_delay"),
    [
        (timedelta(days=30), timedelta(days=1)),
        (timedelta(hours=1), timedelta(minutes=50)),
        (timedelta(minutes=10), timedelta(minutes=10)),
        (timedelta(0), timedelta(minutes=1)),
        (timedelta(hours=-2), timedelta(hours=2)),
        (timedelta(days=-60), timedelta(days=1)),
        (timedelta(days=-61), None),
    ],
)
def test_next_check_time_follows_the_expiry(time_to_expiry, expected_delay):
    subscription = StoreSubscription(
        "1000", None, Tier.PRO, SubscriptionStatus.ACTIVE, NOW + time_to_expiry, Tier.PRO
    )

    assert get_next_check_time(subscription, NOW) == (NOW + expected_delay if expected_delay else None)
