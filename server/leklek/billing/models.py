from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from leklek.billing.verifier import Store, SubscriptionStatus
from leklek.core.database import Base
from leklek.quotas.tiers import Tier


class Subscription(Base):
    """The last `StoreSubscription` that a store reported, which documents the shared fields."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    subscription_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    # What a recheck sends to the store.
    purchase_token: Mapped[str]
    tier: Mapped[Tier]
    status: Mapped[SubscriptionStatus]
    expires_at: Mapped[datetime | None]
    renewal_tier: Mapped[Tier | None]
    replaced_subscription_id: Mapped[str | None] = mapped_column(index=True)
    # When the request that returned this state was sent.
    checked_at: Mapped[datetime]
    # None once the subscription can no longer change.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
