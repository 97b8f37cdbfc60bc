"""Rechecks subscriptions, which picks up renewals, cancellations and refunds without webhooks."""

from datetime import timedelta

import structlog
from celery import Celery
from sqlalchemy import select, update

from leklek.billing.models import Subscription
from leklek.billing.schedule import RETRY_INTERVAL
from leklek.billing.schemas import Purchase
from leklek.billing.service import sync_purchase
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError, ErrorCode

RUN_INTERVAL_SECONDS = 60
# A run ends before the next starts, so a slow store occupies one of the threads that also mark scans.
MAX_RUN_DURATION = timedelta(seconds=45)

logger = structlog.get_logger()


def claim_due_subscription(context: AppContext) -> Subscription | None:
    """Return the most overdue subscription, postponed so that a failed or interrupted check is retried."""
    now = get_utc_now()
    query = select(Subscription).where(Subscription.next_check_at <= now).order_by(Subscription.next_check_at)
    with context.create_session.begin() as session:
        subscription = session.scalar(query.limit(1))
        if subscription is not None:
            subscription.next_check_at = now + RETRY_INTERVAL
        return subscription


def schedule_final_check(context: AppContext, subscription: Subscription) -> None:
    """Check a rejected subscription once more at its expiry, and never after it."""
    expires_at = subscription.expires_at
    next_check_at = expires_at if expires_at is not None and expires_at > get_utc_now() else None
    with context.create_session.begin() as session:
        session.execute(
            update(Subscription)
            .filter_by(store=subscription.store, subscription_id=subscription.subscription_id)
            .values(next_check_at=next_check_at)
        )


def recheck_subscription(context: AppContext, subscription: Subscription) -> None:
    purchase = Purchase(store=subscription.store, purchase_token=subscription.purchase_token)
    try:
        sync_purchase(context, subscription.account_id, purchase)
    except ApiError as error:
        logger.warning("subscription_check_failed", account_id=str(subscription.account_id), code=error.code)
        if error.code is not ErrorCode.STORE_UNAVAILABLE:
            schedule_final_check(context, subscription)


def register_tasks(celery: Celery, context: AppContext) -> None:
    @celery.task(name="billing.recheck_subscriptions", shared=False)
    def recheck_subscriptions() -> None:
        deadline = get_utc_now() + MAX_RUN_DURATION
        while get_utc_now() < deadline and (subscription := claim_due_subscription(context)):
            recheck_subscription(context, subscription)

    celery.add_periodic_task(RUN_INTERVAL_SECONDS, recheck_subscriptions.s(), expires=RUN_INTERVAL_SECONDS)
