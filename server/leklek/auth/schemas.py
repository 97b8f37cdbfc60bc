from typing import Annotated, Literal

from pydantic import Field

from leklek.accounts.schemas import AccountResponse
from leklek.core.locale import Locale
from leklek.core.schemas import ApiModel

ContactText = Annotated[str, Field(max_length=254)]
CodeText = Annotated[str, Field(max_length=20)]


class CodeRequest(ApiModel):
    locale: Locale
    has_ai_consent: Literal[True] = Field(
        description="The parent agreed that AI processes photos and tutor messages."
    )


class PhoneCodeRequest(CodeRequest):
    phone: ContactText


class EmailLinkRequest(CodeRequest):
    email: ContactText


class CodeSentResponse(ApiModel):
    contact: str


class VerifyRequest(ApiModel):
    contact: ContactText
    code: CodeText
    locale: Locale


class VerifyResponse(ApiModel):
    token: str
    account: AccountResponse
