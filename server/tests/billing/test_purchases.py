import pytest
from pydantic import ValidationError

from dev.fake_store import FakeStoreVerifier
from leklek.billing.verifier import Store
from leklek.settings import StoreSettings
from tests.fixtures.fake_stores import get_timestamp_ms


def create_fake_token(account, tier="ultra"):
    return f"fake.{account.id}.{tier}.{tier}.active.{get_timestamp_ms(30)}"


class ObservedVerifier(FakeStoreVerifier):
    def __init__(self, on_fetch):
        self.on_fetch = on_fetch

    def fetch_subscription(self, purchase_token):
        self.on_fetch()
        return super().fetch_subscription(purchase_token)


@pytest.mark.parametrize("store", Store)
def test_production_verifiers_refuse_a_fake_purchase(account, submit_purchase, store):
    assert submit_purchase(store, create_fake_token(account))["code"] == "purchase_invalid"


def test_development_verifier_accepts_a_fake_purchase(store_verifiers, account, submit_purchase):
    store_verifiers[Store.APPLE] = FakeStoreVerifier()

    assert submit_purchase("apple", create_fake_token(account))["tier"] == "ultra"


def test_unconfigured_store_is_unavailable(store_verifiers, submit_purchase):
    store_verifiers.clear()

    assert submit_purchase("apple", "1001")["code"] == "store_unavailable"


def test_tier_in_the_request_is_ignored(client, app_store, account):
    app_store.set_subscription("1001", account, "basic")

    response = client.post(
        "/billing/purchases", json={"store": "apple", "purchaseToken": "1001", "tier": "ultra"}
    )

    assert response.json()["tier"] == "basic"


@pytest.mark.parametrize(
    "token", ["", "..", "a/b", "a?b", "a\x00", "a\n", pytest.param("a" * 2001, id="too long")]
)
def test_malformed_token_is_refused(submit_purchase, token):
    assert submit_purchase("google", token)["code"] == "invalid_request"


@pytest.mark.parametrize("state", ["ACTIVE", "EXPIRED"])
def test_second_phones_subscription_does_not_lower_the_tier(
    app_store, google_play, account, submit_purchase, state
):
    app_store.set_subscription("1001", account, "pro")
    submit_purchase("apple", "1001")
    google_play.set_subscription("token", account, "basic", state)

    assert submit_purchase("google", "token")["tier"] == "pro"


def test_no_connection_is_held_during_the_store_call(store_verifiers, context, account, submit_purchase):
    connection_counts = []
    store_verifiers[Store.APPLE] = ObservedVerifier(
        lambda: connection_counts.append(context.engine.pool.checkedout())
    )

    submit_purchase("apple", create_fake_token(account))

    assert connection_counts == [0]


def test_slow_response_does_not_overwrite_a_later_one(store_verifiers, account, submit_purchase):
    def submit_upgrade():
        store_verifiers[Store.APPLE] = FakeStoreVerifier()
        submit_purchase("apple", create_fake_token(account, "ultra"))

    store_verifiers[Store.APPLE] = ObservedVerifier(submit_upgrade)

    assert submit_purchase("apple", create_fake_token(account, "basic"))["tier"] == "ultra"


def test_partial_apple_settings_name_the_missing_variable(tmp_path):
    key_path = tmp_path / "key.p8"
    key_path.touch()

    with pytest.raises(ValidationError, match="apple_issuer_id"):
        StoreSettings(apple_private_key_file=key_path, apple_key_id="KEY123")
