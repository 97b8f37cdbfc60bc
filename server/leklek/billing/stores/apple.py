"""The App Store Server API's "Get All Subscription Statuses"."""

from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

import httpx2
import jwt
from pydantic import Field

from leklek.billing.products import TIER_BY_PRODUCT_ID, get_product_tier
from leklek.billing.stores.transport import STORE_TIMEOUT_SECONDS, translate_store_errors
from leklek.billing.verifier import Store, StoreSubscription, SubscriptionStatus
from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.schemas import ApiModel
from leklek.settings import StoreSettings

API_TOKEN_LIFETIME = timedelta(minutes=5)
# App Review and TestFlight buy in Sandbox. Xcode and LocalTesting purchases never pass through Apple.
ACCEPTED_ENVIRONMENTS = {"Production", "Sandbox"}
# The others are 2 (expired), 3 (billing retry) and 5 (revoked).
STATUS_BY_APPLE_STATUS = {1: SubscriptionStatus.ACTIVE, 4: SubscriptionStatus.GRACE_PERIOD}


class LastTransaction(ApiModel):
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(ApiModel):
    last_transactions: list[LastTransaction]


class StatusResponse(ApiModel):
    groups: list[SubscriptionGroup] = Field(alias="data")


class TransactionInfo(ApiModel):
    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    expires_date: datetime
    app_account_token: UUID | None = None
    revocation_date: datetime | None = None
    is_upgraded: bool = False


class RenewalInfo(ApiModel):
    auto_renew_status: bool
    auto_renew_product_id: str
    grace_period_expires_date: datetime | None = None


def decode_payload(signed_payload: str) -> object:
    """Skip the signature: the payload comes from Apple over TLS, never from a phone."""
    return jwt.decode(signed_payload, options={"verify_signature": False})


class AppleVerifier:
    def __init__(self, settings: StoreSettings, private_key: str) -> None:
        self._settings = settings
        self._signing_key = jwt.Key.load(private_key, "ES256")
        self._client = httpx2.Client(timeout=STORE_TIMEOUT_SECONDS)

    def fetch_subscription(self, purchase_token: str) -> StoreSubscription:
        """`purchase_token` is the id of any transaction of the subscription."""
        with translate_store_errors(Store.APPLE):
            subscriptions = [
                self._parse_subscription(last_transaction)
                for group in self._fetch_groups(purchase_token)
                for last_transaction in group.last_transactions
            ]
        if not subscriptions:
            raise ApiError(ErrorCode.PURCHASE_INVALID, "App Store has no subscription for purchaseToken")
        active_subscriptions = (
            item for item in subscriptions if item.status is not SubscriptionStatus.INACTIVE
        )
        return next(active_subscriptions, subscriptions[0])

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        """Do nothing: the phone finishes an App Store transaction."""

    def _fetch_groups(self, transaction_id: str) -> list[SubscriptionGroup]:
        path = f"/inApps/v1/subscriptions/{transaction_id}"
        headers = {"Authorization": f"Bearer {self._create_api_token()}"}
        response = self._client.get(self._settings.apple_api_url + path, headers=headers)
        # Production answers 401, not 404, until the app's first release, and so during its first review.
        if response.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.UNAUTHORIZED):
            sandbox_response = self._client.get(self._settings.apple_sandbox_api_url + path, headers=headers)
            if sandbox_response.status_code != HTTPStatus.NOT_FOUND:
                response = sandbox_response
        if response.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.BAD_REQUEST):
            return []
        return StatusResponse.model_validate_json(response.raise_for_status().content).groups

    def _create_api_token(self) -> str:
        now = get_utc_now()
        claims = {
            "iss": self._settings.apple_issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.apple_bundle_id,
        }
        return jwt.encode(claims, self._signing_key, headers={"kid": self._settings.apple_key_id})

    def _parse_subscription(self, last_transaction: LastTransaction) -> StoreSubscription:
        transaction = TransactionInfo.model_validate(decode_payload(last_transaction.signed_transaction_info))
        renewal = RenewalInfo.model_validate(decode_payload(last_transaction.signed_renewal_info))
        if transaction.bundle_id != self._settings.apple_bundle_id:
            raise ApiError(ErrorCode.PURCHASE_INVALID, f"bundleId {transaction.bundle_id!r} is another app")
        if transaction.environment not in ACCEPTED_ENVIRONMENTS:
            raise ApiError(ErrorCode.PURCHASE_INVALID, f"environment {transaction.environment!r} is local")

        status = STATUS_BY_APPLE_STATUS.get(last_transaction.status, SubscriptionStatus.INACTIVE)
        if transaction.revocation_date or transaction.is_upgraded:
            status = SubscriptionStatus.INACTIVE
        is_in_grace_period = status is SubscriptionStatus.GRACE_PERIOD
        renewal_tier = TIER_BY_PRODUCT_ID.get(renewal.auto_renew_product_id)
        return StoreSubscription(
            subscription_id=transaction.original_transaction_id,
            purchaser_id=transaction.app_account_token,
            tier=get_product_tier(transaction.product_id),
            status=status,
            expires_at=renewal.grace_period_expires_date if is_in_grace_period else transaction.expires_date,
            renewal_tier=renewal_tier if renewal.auto_renew_status else None,
        )
