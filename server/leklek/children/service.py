from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.accounts.service import get_effective_tier, lock_account
from leklek.children.models import Child
from leklek.children.schemas import ChildInput
from leklek.core.errors import ApiError, ErrorCode
from leklek.quotas.tiers import LIMITS_BY_TIER


def list_children(session: Session, account: Account) -> Sequence[Child]:
    return session.scalars(select(Child).filter_by(account_id=account.id).order_by(Child.created_at)).all()


def get_child(session: Session, account: Account, child_id: UUID) -> Child:
    """Return the account's child, archived or not, for reading."""
    child = session.scalar(select(Child).filter_by(id=child_id, account_id=account.id))
    if child is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"child {child_id} does not exist")
    return child


def get_active_child(session: Session, account: Account, child_id: UUID) -> Child:
    """Return the account's child for a write. An archived child is read-only."""
    child = get_child(session, account, child_id)
    if child.archived:
        raise ApiError(ErrorCode.CHILD_ARCHIVED, f"child {child_id} is archived")
    return child


def create_child(session: Session, account: Account, fields: ChildInput) -> Child:
    lock_account(session, account.id)
    child_limit = LIMITS_BY_TIER[get_effective_tier(account)].children
    if len(list_children(session, account)) >= child_limit:
        message = f"child limit of {child_limit} is reached"
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, message, {"quota": "children"})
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
