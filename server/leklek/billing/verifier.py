from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from leklek.quotas.tiers import Tier


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    # The renewal payment failed, and the store grants access while it retries.
    GRACE_PERIOD = "grace_period"
    # Expired, refunded, paused, on hold or awaiting its first payment.
    INACTIVE = "inactive"


@dataclass(frozen=True)
class StoreSubscription:
    """A subscription as its store reports it."""

    # Constant across renewals: Apple's original transaction id or Google's purchase token.
    subscription_id: str
    # The account id that the app attached. None for a purchase made outside the app, such as an offer code.
    purchaser_id: UUID | None
    tier: Tier
    status: SubscriptionStatus
    # Includes any grace period. None until the first payment.
    expires_at: datetime | None
    # The tier of the next period. None when renewal is off.
    renewal_tier: Tier | None
    # The subscription that this one supersedes after a tier change on Google Play.
    replaced_subscription_id: str | None = None
    needs_acknowledgement: bool = False


class StoreVerifier(Protocol):
    """One store's server API. Both methods raise `purchase_invalid` or `store_unavailable`."""

    def fetch_subscription(self, purchase_token: str) -> StoreSubscription: ...

    def acknowledge_purchase(self, subscription: StoreSubscription) -> None: ...
