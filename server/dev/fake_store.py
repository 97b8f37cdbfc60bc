"""Stand-in for both stores' servers: it accepts the tokens of the development app's fake store."""

import re
from datetime import UTC, datetime
from uuid import UUID

from leklek.billing.verifier import StoreSubscription, SubscriptionStatus
from leklek.core.errors import ApiError, ErrorCode
from leklek.quotas.tiers import Tier

# A token states the whole subscription, so the API and the worker need no shared state.
FAKE_TOKEN = re.compile(
    r"""
    fake
    \.(?P<account_id>[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})
    \.(?P<tier>basic|pro|ultra)
    \.(?P<renewal_tier>basic|pro|ultra)?
    \.(?P<status>active|grace_period|inactive)
    \.(?P<expiry_ms>[0-9]{1,13})
    """,
    re.VERBOSE,
)


class FakeStoreVerifier:
    def fetch_subscription(self, purchase_token: str) -> StoreSubscription:
        match = FAKE_TOKEN.fullmatch(purchase_token)
        if match is None:
            raise ApiError(ErrorCode.PURCHASE_INVALID, "purchaseToken is not from the fake store")
        return StoreSubscription(
            subscription_id=match["account_id"],
            purchaser_id=UUID(match["account_id"]),
            tier=Tier(match["tier"]),
            status=SubscriptionStatus(match["status"]),
            expires_at=datetime.fromtimestamp(int(match["expiry_ms"]) / 1000, UTC),
            renewal_tier=Tier(match["renewal_tier"]) if match["renewal_tier"] else None,
        )

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None:
        """Do nothing: a fake purchase is never refunded."""
