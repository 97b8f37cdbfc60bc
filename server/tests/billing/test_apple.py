from datetime import datetime

import pytest

from tests.fixtures.fake_stores import get_product_id, get_timestamp_ms


@pytest.mark.parametrize("tier", ["basic", "pro", "ultra"])
def test_active_subscription_grants_its_tier(app_store, account, submit_purchase, tier):
    app_store.set_subscription("1001", account, tier)

    plan = submit_purchase("apple", "1001")

    assert plan["tier"] == tier
    assert plan["subscription"] == {"store": "apple", "status": "active", "renewalTier": tier}


def test_grace_period_grants_the_tier_until_it_ends(app_store, account, submit_purchase):
    grace_end_ms = get_timestamp_ms(15)
    renewal = {"gracePeriodExpiresDate": grace_end_ms}
    app_store.set_subscription("1001", account, status=4, renewal=renewal, expiresDate=get_timestamp_ms(-1))

    plan = submit_purchase("apple", "1001")

    assert (plan["tier"], plan["subscription"]["status"]) == ("pro", "grace_period")
    assert datetime.fromisoformat(plan["tierExpiresAt"]).timestamp() == grace_end_ms / 1000


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"status": 2, "expiresDate": get_timestamp_ms(-1)}, id="expired"),
        pytest.param({"status": 3}, id="billing retry"),
        pytest.param({"status": 5}, id="revoked"),
        pytest.param({"revocationDate": get_timestamp_ms(-1)}, id="refunded"),
        pytest.param({"isUpgraded": True}, id="superseded"),
    ],
)
def test_inactive_subscription_returns_the_account_to_free(app_store, account, submit_purchase, fields):
    app_store.set_subscription("1001", account)
    submit_purchase("apple", "1001")
    app_store.set_subscription("1001", account, **fields)

    assert submit_purchase("apple", "1001")["tier"] == "free"


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"productId": "coins"},
    ],
)
def test_foreign_transaction_is_invalid(app_store, account, submit_purchase, fields):
    app_store.set_subscription("1001", account, **fields)

    assert submit_purchase("apple", "1001")["code"] == "purchase_invalid"


@pytest.mark.parametrize(
    ("renewal", "expected_tier"),
    [({"autoRenewStatus": 0}, None), ({"autoRenewProductId": get_product_id("basic")}, "basic")],
)
def test_renewal_change_keeps_the_current_tier(app_store, account, submit_purchase, renewal, expected_tier):
    app_store.set_subscription("1001", account, renewal=renewal)

    plan = submit_purchase("apple", "1001")

    assert (plan["tier"], plan["subscription"]["renewalTier"]) == ("pro", expected_tier)


def test_later_transaction_updates_the_same_subscription(app_store, account, submit_purchase):
    app_store.set_subscription("1001", account, "ultra")
    submit_purchase("apple", "1001")
    app_store.set_subscription("1002", account, "basic")

    assert submit_purchase("apple", "1002")["tier"] == "basic"


@pytest.mark.parametrize("errors", [{}, {"Production": 401}], ids=["released app", "first review"])
def test_sandbox_purchase_is_accepted(app_store, account, submit_purchase, errors):
    app_store.error_status_by_environment = errors
    app_store.set_subscription("1001", account, host="Sandbox")

    assert submit_purchase("apple", "1001")["tier"] == "pro"


@pytest.mark.parametrize("status", [200, 401, 429, 500], ids=["empty body", "401", "429", "500"])
def test_store_failure_leaves_the_tier_unchanged(app_store, account, submit_purchase, get_tier, status):
    app_store.set_subscription("1001", account)
    submit_purchase("apple", "1001")
    app_store.error_status_by_environment = {"Production": status}

    assert submit_purchase("apple", "1001")["code"] == "store_unavailable"
    assert get_tier() == "pro"
