from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from leklek.core.clock import get_utc_now
from leklek.core.database import Base, TypedJson
from leklek.tutor.types import Progress


class TutorRole(StrEnum):
    CHILD = "child"
    TUTOR = "tutor"


class ReplyReportReason(StrEnum):
    INCORRECT = "incorrect"
    CONFUSING = "confusing"
    INAPPROPRIATE = "inappropriate"


class TutorMessage(Base):
    """A child's message or the reply to one. The pair is inserted together, the reply still empty."""

    __tablename__ = "tutor_messages"
    __table_args__ = (UniqueConstraint("question_item_id", "position"),)

    # The app generates the id of a child's message, so that a retry is recognised.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    question_item_id: Mapped[UUID] = mapped_column(ForeignKey("question_items.id", ondelete="CASCADE"))
    # Zero-based order in the thread.
    position: Mapped[int]
    role: Mapped[TutorRole]
    text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    # False for a reply that is streaming or was interrupted.
    is_complete: Mapped[bool] = mapped_column(default=True)

    # The remaining columns describe a reply.
    reply_to_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tutor_messages.id", ondelete="CASCADE"), unique=True
    )
    progress: Mapped[Progress | None] = mapped_column(TypedJson(Progress))
    # Streams started for this reply. Only the latest may store its text.
    stream_count: Mapped[int] = mapped_column(default=0)
    # When the turn was taken from the quota; None if it was free or refunded.
    charged_at: Mapped[datetime | None]
    report_reason: Mapped[ReplyReportReason | None]

    reply_to: Mapped["TutorMessage"] = relationship(remote_side=[id])

    @property
    def is_reported(self) -> bool:
        return self.report_reason is not None
