from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from leklek.core.clock import get_utc_now
from leklek.core.database import Base
from leklek.core.locale import Locale
from leklek.quotas.tiers import Tier


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The normalised contact: an E.164 phone number or a lower-case e-mail address.
    auth_uid: Mapped[str] = mapped_column(unique=True)
    locale: Mapped[Locale]
    parent_pin_hash: Mapped[str | None]
    # The purchased tier. Read it through get_effective_tier, which applies the expiry.
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    tier_expires_at: Mapped[datetime | None]
    ai_consent_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)
