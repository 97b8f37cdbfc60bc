from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from leklek.core.clock import get_utc_now
from leklek.core.database import Base


class TopicMastery(Base):
    __tablename__ = "topic_masteries"

    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"), primary_key=True)
    topic_code: Mapped[str] = mapped_column(primary_key=True)
    attempts: Mapped[int]
    correct: Mapped[int]
    mastery: Mapped[float]
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)
