from datetime import datetime
from typing import Self
from uuid import UUID

from leklek.accounts.models import Account
from leklek.core.locale import Locale
from leklek.core.schemas import ApiModel


class AccountResponse(ApiModel):
    id: UUID
    auth_uid: str
    locale: Locale
    has_pin: bool
    deletion_requested_at: datetime | None

    @classmethod
    def from_account(cls, account: Account) -> Self:
        return cls(
            id=account.id,
            auth_uid=account.auth_uid,
            locale=account.locale,
            has_pin=account.parent_pin_hash is not None,
            deletion_requested_at=account.deletion_requested_at,
        )


class AccountUpdate(ApiModel):
    locale: Locale
