from sqlalchemy.orm import Mapped, mapped_column

from leklek.core.database import Base


class PendingMediaPurge(Base):
    """The files of an account whose rows are gone. The row lets an interrupted purge resume."""

    __tablename__ = "pending_media_purges"

    media_prefix: Mapped[str] = mapped_column(primary_key=True)
