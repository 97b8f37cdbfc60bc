import re
from typing import Annotated

from pydantic import AfterValidator, Field

from leklek.auth.schemas import CodeText
from leklek.core.digits import normalize_digits
from leklek.core.schemas import ApiModel


def normalize_pin(text: str) -> str:
    """Return the four ASCII digits of `text`, which may hold spaces and full-width digits."""
    digits = normalize_digits(text)
    if not re.fullmatch("[0-9]{4}", digits):
        raise ValueError("pin must be 4 digits")
    return digits


class PinRequest(ApiModel):
    pin: Annotated[str, Field(max_length=20), AfterValidator(normalize_pin)]


class ResetTokenRequest(ApiModel):
    code: CodeText


class ResetTokenResponse(ApiModel):
    reset_token: str


class PinResetRequest(PinRequest):
    reset_token: str = Field(max_length=1000)
