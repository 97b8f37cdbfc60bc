from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.accounts.service import get_limits, lock_account
from leklek.children.models import Child
from leklek.children.schemas import ChildInput
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.media import MediaStore, get_child_prefix


def list_children(session: Session, account: Account) -> Sequence[Child]:
    return session.scalars(select(Child).filter_by(account_id=account.id).order_by(Child.created_at)).all()


def list_active_child_ids(session: Session, account: Account) -> Sequence[UUID]:
    """Return the children that the plan covers now: the parent's choice first, then the earliest added.

    The others are archived. Deriving this on each read makes it follow an expiry or an upgrade at once.
    """
    return session.scalars(
        select(Child.id)
        .filter_by(account_id=account.id)
        .order_by(Child.has_priority.desc(), Child.created_at, Child.id)
        .limit(get_limits(account).children)
    ).all()


def get_child(session: Session, account: Account, child_id: UUID) -> Child:
    """Return the account's child, archived or not, for reading."""
    child = session.scalar(select(Child).filter_by(id=child_id, account_id=account.id))
    if child is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"child {child_id} does not exist")
    return child


def get_active_child(session: Session, account: Account, child_id: UUID) -> Child:
    """Return the account's child for a write. An archived child is read-only."""
    child = get_child(session, account, child_id)
    if child.id not in list_active_child_ids(session, account):
        raise ApiError(ErrorCode.CHILD_ARCHIVED, f"child {child_id} is archived")
    return child


def require_child_capacity(account: Account, child_count: int) -> None:
    child_limit = get_limits(account).children
    if child_count > child_limit:
        message = f"{child_count} children exceed the limit of {child_limit}"
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, message, {"quota": "children"})


def create_child(session: Session, account: Account, fields: ChildInput) -> Child:
    lock_account(session, account.id)
    require_child_capacity(account, len(list_children(session, account)) + 1)
    child = Child(
        account_id=account.id, name=fields.name, grade=fields.grade, avatar_color=fields.avatar_color
    )
    session.add(child)
    session.flush()
    return child


def update_child(session: Session, account: Account, child_id: UUID, fields: ChildInput) -> Child:
    child = get_active_child(session, account, child_id)
    child.name = fields.name
    child.grade = fields.grade
    child.avatar_color = fields.avatar_color
    return child


def choose_active_children(session: Session, account: Account, child_ids: set[UUID]) -> None:
    lock_account(session, account.id)
    children = list_children(session, account)
    if not child_ids <= {child.id for child in children}:
        raise ApiError(ErrorCode.NOT_FOUND, "childIds names a child that does not exist")
    require_child_capacity(account, len(child_ids))
    for child in children:
        child.has_priority = child.id in child_ids


def delete_child(session: Session, media: MediaStore, account: Account, child_id: UUID) -> None:
    """Delete the child's rows, which cascade, and then their files."""
    lock_account(session, account.id)
    session.delete(get_child(session, account, child_id))
    session.commit()
    media.delete_prefix(get_child_prefix(account.id, child_id))
