"""Verifies purchases. No database session is open while a store is called."""

from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.accounts.service import lock_account
from leklek.billing.entitlements import update_account_tier
from leklek.billing.models import Subscription
from leklek.billing.schedule import get_next_check_time
from leklek.billing.schemas import Purchase
from leklek.billing.verifier import Store, StoreSubscription
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError, ErrorCode


def list_holder_ids(session: Session, store: Store, subscription: StoreSubscription) -> list[UUID]:
    """Return the accounts that hold `subscription` and the one that it replaces, in that order."""
    subscription_ids = filter(None, [subscription.subscription_id, subscription.replaced_subscription_id])
    rows = [session.get(Subscription, (store, subscription_id)) for subscription_id in subscription_ids]
    return [row.account_id for row in rows if row is not None]


def require_ownership(
    session: Session, account_id: UUID, purchaser_id: UUID | None, holder_ids: list[UUID]
) -> None:
    """The owner is the purchaser; if there is none or it was deleted, the first account to submit."""
    has_purchaser = purchaser_id is not None and session.get(Account, purchaser_id) is not None
    owner_id = purchaser_id if has_purchaser else next(iter(holder_ids), account_id)
    if owner_id != account_id:
        raise ApiError(ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT, "purchase belongs to another account")


def save_subscription(
    session: Session,
    account_id: UUID,
    purchase: Purchase,
    subscription: StoreSubscription,
    checked_at: datetime,
) -> None:
    lock_account(session, account_id)
    holder_ids = list_holder_ids(session, purchase.store, subscription)
    require_ownership(session, account_id, subscription.purchaser_id, holder_ids)
    stored_row = session.get(Subscription, (purchase.store, subscription.subscription_id))
    # A slow response must not overwrite the result of a later check.
    if stored_row is not None and stored_row.checked_at > checked_at:
        return
    session.merge(
        Subscription(
            store=purchase.store,
            subscription_id=subscription.subscription_id,
            account_id=account_id,
            purchase_token=purchase.purchase_token,
            tier=subscription.tier,
            status=subscription.status,
            expires_at=subscription.expires_at,
            renewal_tier=subscription.renewal_tier,
            replaced_subscription_id=subscription.replaced_subscription_id,
            checked_at=checked_at,
            next_check_at=get_next_check_time(subscription, checked_at),
        )
    )
    for affected_id in {account_id, *holder_ids}:
        lock_account(session, affected_id)
        update_account_tier(session, affected_id)


def sync_purchase(context: AppContext, account_id: UUID, purchase: Purchase) -> None:
    """Fetch the state of `purchase` from its store and apply it to the account. Idempotent."""
    verifier = context.services.store_verifiers.get(purchase.store)
    if verifier is None:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, f"store {purchase.store} is not configured")
    checked_at = get_utc_now()
    subscription = verifier.fetch_subscription(purchase.purchase_token)
    try:
        with context.create_session.begin() as session:
            save_subscription(session, account_id, purchase, subscription, checked_at)
    except IntegrityError:
        raise ApiError(ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT, "another account submitted first") from None
    if subscription.needs_acknowledgement:
        # The tier is granted either way, and the next check repeats a failed acknowledgement.
        with suppress(ApiError):
            verifier.acknowledge_purchase(subscription)
