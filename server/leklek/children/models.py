from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from leklek.accounts.models import Account
from leklek.core.clock import get_utc_now
from leklek.core.database import Base
from leklek.core.school import Grade


class AvatarColor(StrEnum):
    BLUE = "blue"
    GREEN = "green"
    YELLOW = "yellow"
    CORAL = "coral"
    PURPLE = "purple"
    PINK = "pink"


class Child(Base):
    """A profile. Whether it is archived follows from the plan: see `list_active_child_ids`."""

    __tablename__ = "children"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    grade: Mapped[Grade]
    avatar_color: Mapped[AvatarColor]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    # The parent chose this child to stay active when the plan covers fewer children than the account has.
    has_priority: Mapped[bool] = mapped_column(default=False)

    account: Mapped[Account] = relationship()
