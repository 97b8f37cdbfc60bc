from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import StringConstraints

from leklek.core.schemas import NO_CONTROL_CHARACTERS, ApiModel
from leklek.core.school import Subject
from leklek.curriculum.schemas import TopicResponse
from leklek.marking.types import BoundingBox, NotMarkedReason, Verdict, VerdictSource
from leklek.maths.types import MistakeCause
from leklek.scans.models import FailureReason, FlagReason, ScanStatus

MAX_TYPED_ANSWER_LENGTH = 300

TypedAnswer = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_TYPED_ANSWER_LENGTH, pattern=NO_CONTROL_CHARACTERS
    ),
]


class ScanUpload(ApiModel):
    id: UUID
    child_id: UUID
    subject: Subject
    pages: list[UploadFile]


class ReadingInput(ApiModel):
    """An empty `answer` means that the question was left blank."""

    answer: TypedAnswer


class FlagInput(ApiModel):
    reason: FlagReason


class StepResponse(ApiModel):
    explanation: str
    calculation: str | None


class QuestionResponse(ApiModel):
    """An `unsure` question has an empty `correctAnswer`, no steps and no mistake cause."""

    id: UUID
    scan_id: UUID
    position: int
    page_index: int
    bbox: BoundingBox
    crop_path: str
    number_label: str | None
    instruction: str | None
    question_text: str
    student_answer: str
    correct_answer: str
    verdict: Verdict
    verdict_source: VerdictSource | None
    is_correct: bool
    marks_earned: float
    marks_available: float
    topic_code: str | None
    topic: TopicResponse | None
    steps: list[StepResponse]
    mistake_cause: MistakeCause | None
    mistake_explanation: str | None
    not_marked_reason: NotMarkedReason | None
    flagged_wrong: bool
    flag_reason: FlagReason | None
    is_corrected: bool


class PageResponse(ApiModel):
    """The paths change when the image does, so they are safe as cache keys."""

    width: int
    height: int
    is_readable: bool
    image_path: str
    thumbnail_path: str


class VerdictCounts(ApiModel):
    correct: int = 0
    partial: int = 0
    incorrect: int = 0
    unanswered: int = 0
    unsure: int = 0
    not_marked: int = 0


class ScanSummary(ApiModel):
    id: UUID
    child_id: UUID
    subject: Subject
    status: ScanStatus
    failure_reason: FailureReason | None
    score_earned: float
    score_available: float
    created_at: datetime
    marked_at: datetime | None
    pages: list[PageResponse]
    verdict_counts: VerdictCounts
    open_mistake_count: int


class ScanResponse(ScanSummary):
    questions: list[QuestionResponse]


class ScanListResponse(ApiModel):
    """`nextCursor` is null on the last page."""

    scans: list[ScanSummary]
    next_cursor: str | None
