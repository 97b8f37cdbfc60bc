from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints

from leklek.core.schemas import ApiModel
from leklek.tutor.models import ReplyReportReason, TutorRole

MAX_MESSAGE_LENGTH = 500
NO_CONTROL_CHARACTERS_EXCEPT_WHITESPACE = r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$"


class TutorMessageInput(ApiModel):
    """Sending the same `id` again retries the message at no cost."""

    id: UUID
    text: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True,
            min_length=1,
            max_length=MAX_MESSAGE_LENGTH,
            pattern=NO_CONTROL_CHARACTERS_EXCEPT_WHITESPACE,
        ),
    ]


class ReplyReportInput(ApiModel):
    reason: ReplyReportReason


class TutorMessageResponse(ApiModel):
    id: UUID
    role: TutorRole
    text: str
    created_at: datetime
    is_complete: bool
    is_reported: bool


class TutorThreadResponse(ApiModel):
    """`messages` alternate between child and tutor. `suggestions` are messages to send next."""

    messages: list[TutorMessageResponse]
    suggestions: list[str]


class TutorStartEvent(ApiModel):
    """The message is stored. On a retry, `reply` holds the text so far."""

    type: Literal["start"] = "start"
    message: TutorMessageResponse
    reply: TutorMessageResponse


class TutorTextEvent(ApiModel):
    """`text` is appended to the reply, or replaces it if `isFirst` is true."""

    type: Literal["text"] = "text"
    text: str
    is_first: bool


class TutorDoneEvent(ApiModel):
    """The reply is complete and stored."""

    type: Literal["done"] = "done"
    suggestions: list[str]


class TutorErrorEvent(ApiModel):
    """The model failed after some text. That text is kept, and the message can be retried."""

    type: Literal["error"] = "error"


class TutorEvent(RootModel[TutorStartEvent | TutorTextEvent | TutorDoneEvent | TutorErrorEvent]):
    root: TutorStartEvent | TutorTextEvent | TutorDoneEvent | TutorErrorEvent = Field(discriminator="type")
