from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from leklek.core.database import Base


class PinLockout(Base):
    """An account's consecutive wrong PINs. A correct PIN or a reset deletes the row."""

    __tablename__ = "pin_lockouts"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    failure_count: Mapped[int]
    locked_until: Mapped[datetime | None]
