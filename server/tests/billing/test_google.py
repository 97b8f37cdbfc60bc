import pytest

from tests.fixtures.fake_stores import create_line_item, get_product_id


@pytest.mark.parametrize(
    ("state", "expected_status", "expected_renewal_tier"),
    [("ACTIVE", "active", "pro"), ("IN_GRACE_PERIOD", "grace_period", "pro"), ("CANCELED", "active", None)],
)
def test_paid_subscription_grants_its_tier(
    google_play, account, submit_purchase, state, expected_status, expected_renewal_tier
):
    google_play.set_subscription("token", account, state=state)

    plan = submit_purchase("google", "token")

    assert plan["tier"] == "pro"
    assert plan["subscription"] == {
        "store": "google",
        "status": expected_status,
        "renewalTier": expected_renewal_tier,
    }


# Google reports a refund that revokes access as EXPIRED.
@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED"])
def test_inactive_subscription_returns_the_account_to_free(google_play, account, submit_purchase, state):
    google_play.set_subscription("token", account)
    submit_purchase("google", "token")
    google_play.set_subscription("token", account, state=state)

    assert submit_purchase("google", "token")["tier"] == "free"


def test_purchase_is_acknowledged_once(google_play, account, submit_purchase):
    google_play.set_subscription("token", account)

    submit_purchase("google", "token")
    submit_purchase("google", "token")

    assert google_play.acknowledgements == [("hk.leklek.pro.monthly", "token")]


def test_pending_purchase_is_neither_granted_nor_acknowledged(google_play, account, submit_purchase):
    line_items = [{"productId": get_product_id("pro")}]
    google_play.set_subscription("token", account, state="PENDING", lineItems=line_items)

    assert submit_purchase("google", "token")["tier"] == "free"
    assert google_play.acknowledgements == []


@pytest.mark.parametrize("tokens", [["old", "new"], ["new", "old"], ["old", "new", "old"]])
def test_linked_token_grants_nothing(google_play, account, submit_purchase, get_tier, tokens):
    google_play.set_subscription("old", account, "ultra")
    google_play.set_subscription("new", account, "basic", linkedPurchaseToken="old")

    for token in tokens:
        submit_purchase("google", token)

    assert get_tier() == "basic"


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED"])
def test_unpaid_tier_change_keeps_the_earlier_tier(google_play, account, submit_purchase, state):
    google_play.set_subscription("old", account, "basic")
    submit_purchase("google", "old")
    google_play.set_subscription("new", account, "ultra", state, linkedPurchaseToken="old")

    assert submit_purchase("google", "new")["tier"] == "basic"


def test_deferred_downgrade_keeps_the_tier_until_renewal(google_play, account, submit_purchase):
    next_item = {"productId": get_product_id("basic")}
    current_item = create_line_item("pro", will_renew=False) | {"deferredItemReplacement": next_item}
    google_play.set_subscription("token", account, lineItems=[next_item, current_item])

    plan = submit_purchase("google", "token")

    assert (plan["tier"], plan["subscription"]["renewalTier"]) == ("pro", "basic")


def test_deferred_downgrade_applies_after_renewal(google_play, account, submit_purchase):
    line_items = [create_line_item("pro", expires_in_days=-1), create_line_item("basic")]
    google_play.set_subscription("token", account, lineItems=line_items)

    assert submit_purchase("google", "token")["tier"] == "basic"


def test_access_token_is_reused(google_play, account, submit_purchase):
    google_play.set_subscription("token", account)

    submit_purchase("google", "token")
    submit_purchase("google", "token")

    assert google_play.access_token_count == 1


@pytest.mark.parametrize("status", [401, 403, 429, 503])
def test_store_failure_leaves_the_tier_unchanged(google_play, account, submit_purchase, get_tier, status):
    google_play.set_subscription("token", account)
    submit_purchase("google", "token")
    google_play.error_status = status

    assert submit_purchase("google", "token")["code"] == "store_unavailable"
    assert get_tier() == "pro"
