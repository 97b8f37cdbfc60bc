"""The Google Play Developer API's purchases.subscriptionsv2.get and purchases.subscriptions.acknowledge."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

import httpx2
from pydantic import AliasPath, Field

from leklek.billing.products import PRODUCT_ID_BY_TIER, TIER_BY_PRODUCT_ID, get_product_tier
from leklek.billing.stores.google_auth import AccessTokenProvider, ServiceAccount
from leklek.billing.stores.transport import STORE_TIMEOUT_SECONDS, translate_store_errors
from leklek.billing.verifier import Store, StoreSubscription, SubscriptionStatus
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.schemas import ApiModel
from leklek.quotas.tiers import Tier
from leklek.settings import StoreSettings

# Renewal is off, but the paid period has not ended.
CANCELED_STATE = "SUBSCRIPTION_STATE_CANCELED"
STATUS_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    CANCELED_STATE: SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.GRACE_PERIOD,
}
UNPAID_STATES = {"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}
INVALID_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


class LineItem(ApiModel):
    product_id: str
    expiry_time: datetime | None = None
    will_renew: bool = Field(False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled"))
    next_product_id: str | None = Field(
        None, validation_alias=AliasPath("deferredItemReplacement", "productId")
    )


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: list[LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    purchaser_id: UUID | None = Field(
        None, validation_alias=AliasPath("externalAccountIdentifiers", "obfuscatedExternalAccountId")
    )


def get_current_item(purchase: SubscriptionPurchase) -> LineItem:
    """A deferred downgrade lists both products; the new one has no expiry time until it starts."""
    return max(purchase.line_items, key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0)


def get_renewal_tier(purchase: SubscriptionPurchase) -> Tier | None:
    item = get_current_item(purchase)
    if purchase.subscription_state == CANCELED_STATE or not (item.will_renew or item.next_product_id):
        return None
    return TIER_BY_PRODUCT_ID.get(item.next_product_id or item.product_id)


def parse_subscription(purchase_token: str, purchase: SubscriptionPurchase) -> StoreSubscription:
    item = get_current_item(purchase)
    status = STATUS_BY_STATE.get(purchase.subscription_state, SubscriptionStatus.INACTIVE)
    is_unpaid = purchase.subscription_state in UNPAID_STATES
    is_unacknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    return StoreSubscription(
        subscription_id=purchase_token,
        purchaser_id=purchase.purchaser_id,
        tier=get_product_tier(item.product_id),
        status=status,
        expires_at=item.expiry_time,
        renewal_tier=get_renewal_tier(purchase),
        # The earlier subscription stays in force until a tier change is paid for.
        replaced_subscription_id=None if is_unpaid else purchase.linked_purchase_token,
        needs_acknowledgement=is_unacknowledged and status is not SubscriptionStatus.INACTIVE,
    )


class GoogleVerifier:
    def __init__(self, settings: StoreSettings, service_account: ServiceAccount) -> None:
        path = f"/androidpublisher/v3/applications/{settings.google_package_name}/purchases"
        self._client = httpx2.Client(base_url=settings.google_api_url + path, timeout=STORE_TIMEOUT_SECONDS)
        self._token_provider = AccessTokenProvider(self._client, service_account)

    def fetch_subscription(self, purchase_token: str) -> StoreSubscription:
        with translate_store_errors(Store.GOOGLE):
            headers = self._token_provider.get_auth_headers()
            response = self._client.get(f"/subscriptionsv2/tokens/{purchase_token}", headers=headers)
            if response.status_code in INVALID_TOKEN_STATUSES:
                raise ApiError(
                    ErrorCode.PURCHASE_INVALID, "Google Play has no subscription for purchaseToken"
                )
            purchase = SubscriptionPurchase.model_validate_json(response.raise_for_status().content)
        return parse_subscription(purchase_token, purchase)

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        product_id = PRODUCT_ID_BY_TIER[subscription.tier]
        path = f"/subscriptions/{product_id}/tokens/{subscription.subscription_id}:acknowledge"
        with translate_store_errors(Store.GOOGLE):
            self._client.post(
                path, json={}, headers=self._token_provider.get_auth_headers()
            ).raise_for_status()
