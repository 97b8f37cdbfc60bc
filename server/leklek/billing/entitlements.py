"""Derives an account's tier from its stored subscriptions."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session, aliased

from leklek.accounts.models import Account
from leklek.billing.models import Subscription
from leklek.billing.verifier import SubscriptionStatus
from leklek.core.clock import get_utc_now
from leklek.quotas.tiers import Tier


def find_entitling_subscription(session: Session, account_id: UUID) -> Subscription | None:
    """Return the subscription in force with the highest tier, and among equals the last to expire."""
    successor = aliased(Subscription)
    is_replaced = exists().where(
        successor.store == Subscription.store,
        successor.replaced_subscription_id == Subscription.subscription_id,
    )
    subscriptions = session.scalars(
        select(Subscription)
        .where(
            Subscription.account_id == account_id,
            Subscription.status != SubscriptionStatus.INACTIVE,
            Subscription.expires_at > get_utc_now(),
            ~is_replaced,
        )
        .order_by(Subscription.expires_at.desc())
    )
    return max(subscriptions, key=lambda subscription: list(Tier).index(subscription.tier), default=None)


def update_account_tier(session: Session, account_id: UUID) -> None:
    """The caller holds the account's lock."""
    account = session.get_one(Account, account_id, populate_existing=True)
    subscription = find_entitling_subscription(session, account_id)
    if subscription is not None:
        account.tier = subscription.tier
        account.tier_expires_at = subscription.expires_at
    elif account.tier_expires_at is not None:
        account.tier_expires_at = min(account.tier_expires_at, get_utc_now())
