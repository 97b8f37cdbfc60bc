from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from leklek.core.schemas import ApiModel
from leklek.core.school import Subject
from leklek.curriculum.schemas import TopicResponse
from leklek.marking.types import Verdict
from leklek.scans.schemas import TypedAnswer


class MistakeResponse(ApiModel):
    """An open mistake, without its correct answer or steps."""

    id: UUID
    scan_id: UUID
    scanned_at: datetime
    subject: Subject
    topic: TopicResponse | None
    position: int
    number_label: str | None
    crop_path: str
    instruction: str | None
    question_text: str
    student_answer: str
    verdict: Verdict


class MistakeListResponse(ApiModel):
    """`nextOffset` is null on the last page."""

    mistakes: list[MistakeResponse]
    next_offset: int | None


class MistakeGroup(ApiModel):
    subject: Subject
    topic_code: str | None
    open_count: int


class CorrectionCounts(ApiModel):
    open_count: int
    corrected_count: int


class MistakeSummaryResponse(CorrectionCounts):
    groups: list[MistakeGroup]


class CorrectionRoundResponse(ApiModel):
    """`openCount` covers the whole scan or mistake book that the round was taken from."""

    mistakes: list[MistakeResponse]
    open_count: int


class CorrectionInput(ApiModel):
    """`isSelfChecked` clears a mistake only where the outcome would otherwise be `needs_self_check`."""

    answer: Annotated[TypedAnswer, Field(min_length=1)]
    is_self_checked: bool = False


class CorrectionOutcome(StrEnum):
    CORRECTED = "corrected"
    INCORRECT = "incorrect"
    NEEDS_SELF_CHECK = "needs_self_check"


class CorrectionResponse(ApiModel):
    """`hint` may accompany `incorrect`, and `sampleAnswer` may accompany `needs_self_check`."""

    outcome: CorrectionOutcome
    hint: str | None = None
    sample_answer: str | None = None
