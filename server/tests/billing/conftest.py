import json

import pytest
from fastapi import FastAPI

from leklek.billing.stores.factory import create_store_verifiers
from leklek.settings import StoreSettings
from tests.fixtures import fake_stores
from tests.fixtures.factories import create_account, create_auth_headers
from tests.fixtures.live_server import serve_app


@pytest.fixture
def app_store():
    return fake_stores.FakeAppStore()


@pytest.fixture
def google_play():
    return fake_stores.FakeGooglePlay()


@pytest.fixture
def stores_url(app_store, google_play):
    stores_app = FastAPI()
    stores_app.mount("/apple", app_store.app)
    stores_app.mount("/google", google_play.app)
    with serve_app(stores_app) as url:
        yield url


@pytest.fixture
def store_verifiers(stores_url, tmp_path):
    """The production verifiers, addressed to the fake stores."""
    service_account = {
        "client_email": fake_stores.GOOGLE_CLIENT_EMAIL,
        "private_key": fake_stores.encode_pem(fake_stores.GOOGLE_KEY),
        "token_uri": f"{stores_url}/google/token",
    }
    (tmp_path / "google.json").write_text(json.dumps(service_account))
    (tmp_path / "apple.p8").write_text(fake_stores.encode_pem(fake_stores.APPLE_KEY))
    settings = StoreSettings(
        apple_private_key_file=tmp_path / "apple.p8",
        apple_key_id=fake_stores.APPLE_KEY_ID,
        apple_issuer_id=fake_stores.APPLE_ISSUER_ID,
        apple_api_url=f"{stores_url}/apple/Production",
        apple_sandbox_api_url=f"{stores_url}/apple/Sandbox",
        google_service_account_file=tmp_path / "google.json",
        google_api_url=f"{stores_url}/google",
    )
    return create_store_verifiers(settings)


@pytest.fixture
def submit_purchase(client):
    def post_purchase(store, token, headers=None):
        body = {"store": store, "purchaseToken": token}
        return client.post("/billing/purchases", json=body, headers=headers).json()

    return post_purchase


@pytest.fixture
def get_tier(client):
    return lambda headers=None: client.get("/plan", headers=headers).json()["tier"]


@pytest.fixture
def other_account(session):
    return create_account(session)


@pytest.fixture
def other_headers(session, settings, other_account):
    return create_auth_headers(session, settings, other_account)
