"""Erases accounts past their cancel deadline: all rows in one transaction, then the files."""

import structlog
from sqlalchemy import delete, select

from leklek.accounts.models import Account
from leklek.auth.models import SignInCode
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.media import get_account_prefix
from leklek.privacy.deletion import get_cancel_deadline
from leklek.privacy.models import PendingMediaPurge

logger = structlog.get_logger()


def purge_due_accounts(context: AppContext) -> None:
    for account in list_due_accounts(context):
        purge_rows(context, account)
    with context.create_session() as session:
        media_prefixes = session.scalars(select(PendingMediaPurge.media_prefix)).all()
    for media_prefix in media_prefixes:
        try:
            purge_media(context, media_prefix)
        except OSError:
            logger.exception("media_purge_failed", media_prefix=media_prefix)


def list_due_accounts(context: AppContext) -> list[Account]:
    with context.create_session() as session:
        accounts = session.scalars(select(Account).where(Account.deletion_requested_at.is_not(None)))
        return [account for account in accounts if is_purge_due(account)]


def is_purge_due(account: Account) -> bool:
    requested_at = account.deletion_requested_at
    return requested_at is not None and get_cancel_deadline(requested_at) < get_utc_now()


def purge_rows(context: AppContext, account: Account) -> None:
    """Delete `account` and, by cascade, its rows, unless the deletion was cancelled after it was loaded."""
    statement = delete(Account).filter_by(id=account.id, deletion_requested_at=account.deletion_requested_at)
    with context.create_session.begin() as session:
        if session.scalar(statement.returning(Account.id)) is None:
            return
        session.execute(delete(SignInCode).filter_by(contact=account.auth_uid))
        session.add(PendingMediaPurge(media_prefix=get_account_prefix(account.id)))


def purge_media(context: AppContext, media_prefix: str) -> None:
    context.media.delete_prefix(media_prefix)
    with context.create_session.begin() as session:
        session.execute(delete(PendingMediaPurge).filter_by(media_prefix=media_prefix))
    logger.info("account_purged", media_prefix=media_prefix)
