from pydantic import Field

from leklek.billing.verifier import Store, SubscriptionStatus
from leklek.core.schemas import ApiModel
from leklek.quotas.tiers import Tier

# The token becomes one segment of a store URL, so it holds no separator and is not "..".
URL_PATH_SEGMENT = r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$"


class Purchase(ApiModel):
    store: Store
    purchase_token: str = Field(
        max_length=2000,
        pattern=URL_PATH_SEGMENT,
        description="Apple's transaction id or Google's purchase token.",
    )


class SubscriptionResponse(ApiModel):
    """`renewalTier` is the tier of the next period, or null when renewal is off."""

    store: Store
    status: SubscriptionStatus
    renewal_tier: Tier | None
