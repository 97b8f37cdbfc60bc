from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from leklek.core.database import Base


class UsageMonth(Base):
    __tablename__ = "usage_months"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    # YYYY-MM in Hong Kong time.
    year_month: Mapped[str] = mapped_column(primary_key=True)
    scans_used: Mapped[int] = mapped_column(default=0)
    tutor_turns_used: Mapped[int] = mapped_column(default=0)
    worksheets_used: Mapped[int] = mapped_column(default=0)
