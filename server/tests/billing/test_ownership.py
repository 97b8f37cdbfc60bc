import pytest


@pytest.fixture(params=["apple", "google"])
def store(request):
    return request.param


@pytest.fixture
def fake_store(store, app_store, google_play):
    return app_store if store == "apple" else google_play


def test_other_accounts_purchase_is_refused(store, fake_store, other_account, submit_purchase, get_tier):
    fake_store.set_subscription("1001", other_account)

    assert submit_purchase(store, "1001")["code"] == "purchase_owned_by_other_account"
    assert get_tier() == "free"


def test_replay_does_not_extend_the_plan(store, fake_store, account, submit_purchase):
    fake_store.set_subscription("1001", account)
    first_plan = submit_purchase(store, "1001")

    assert submit_purchase(store, "1001")["tierExpiresAt"] == first_plan["tierExpiresAt"]


def test_purchase_made_outside_the_app_belongs_to_its_first_account(
    store, fake_store, other_headers, submit_purchase
):
    fake_store.set_subscription("1001", account=None)

    assert submit_purchase(store, "1001")["tier"] == "pro"
    assert submit_purchase(store, "1001", other_headers)["code"] == "purchase_owned_by_other_account"


def test_deleted_accounts_purchase_can_be_restored(
    store, fake_store, session, other_account, other_headers, submit_purchase
):
    fake_store.set_subscription("1001", other_account)
    submit_purchase(store, "1001", other_headers)
    session.delete(other_account)
    session.commit()

    assert submit_purchase(store, "1001")["tier"] == "pro"


def test_repurchase_by_another_account_moves_the_subscription(
    app_store, account, other_account, other_headers, submit_purchase, get_tier
):
    app_store.set_subscription("1001", account, "basic")
    submit_purchase("apple", "1001")
    app_store.set_subscription("1002", other_account, "pro")

    submit_purchase("apple", "1002", other_headers)

    assert (get_tier(), get_tier(other_headers)) == ("free", "pro")


def test_resubscription_outside_the_app_stays_with_the_linked_account(
    google_play, account, other_headers, submit_purchase
):
    google_play.set_subscription("old", account)
    submit_purchase("google", "old")
    google_play.set_subscription("new", account=None, linkedPurchaseToken="old")

    assert submit_purchase("google", "new", other_headers)["code"] == "purchase_owned_by_other_account"
