from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from leklek.core.schemas import ApiModel
from leklek.core.school import Grade, Subject
from leklek.curriculum.schemas import TopicResponse
from leklek.worksheets.pictures import Picture
from leklek.worksheets.topics import TopicReason
from leklek.worksheets.types import MAX_TOPIC_COUNT


class WorksheetInput(ApiModel):
    id: UUID
    child_id: UUID
    subject: Subject
    topic_count: Annotated[int, Field(ge=1, le=MAX_TOPIC_COUNT)]


class PracticeTopicResponse(ApiModel):
    topic: TopicResponse
    reason: TopicReason


class WorksheetStatus(StrEnum):
    UNANSWERED = "unanswered"
    PARTLY_MARKED = "partly_marked"
    MARKED = "marked"


class WorksheetResult(ApiModel):
    """Totals over the latest photo of each page. `scanId` is the latest of their scans."""

    scan_id: UUID
    marked_page_count: int
    score_earned: float
    score_available: float
    unsure_count: int


class WorksheetSummary(ApiModel):
    id: UUID
    child_id: UUID
    subject: Subject
    grade: Grade
    topic_codes: list[str]
    topics: list[TopicResponse]
    question_count: int
    page_count: int
    created_at: datetime
    status: WorksheetStatus
    result: WorksheetResult | None


class WorksheetQuestionResponse(ApiModel):
    """It has no answer: the key reaches the app only in the scan of an answered sheet."""

    topic_code: str
    instruction: str
    text: str
    marks: int
    picture: Picture | None


class WorksheetResponse(WorksheetSummary):
    questions: list[WorksheetQuestionResponse]


class WorksheetListResponse(ApiModel):
    """`nextOffset` is null on the last page."""

    worksheets: list[WorksheetSummary]
    next_offset: int | None
