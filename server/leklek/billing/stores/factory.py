from leklek.billing.stores.apple import AppleVerifier
from leklek.billing.stores.google import GoogleVerifier
from leklek.billing.stores.google_auth import ServiceAccount
from leklek.billing.verifier import Store, StoreVerifier
from leklek.settings import StoreSettings


def create_store_verifiers(settings: StoreSettings) -> dict[Store, StoreVerifier]:
    """Return a verifier for each store that has a key file."""
    verifiers: dict[Store, StoreVerifier] = {}
    if settings.apple_private_key_file:
        verifiers[Store.APPLE] = AppleVerifier(settings, settings.apple_private_key_file.read_text())
    if settings.google_service_account_file:
        service_account = ServiceAccount.model_validate_json(
            settings.google_service_account_file.read_bytes()
        )
        verifiers[Store.GOOGLE] = GoogleVerifier(settings, service_account)
    return verifiers
