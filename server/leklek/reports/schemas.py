from datetime import datetime

from leklek.core.schemas import ApiModel
from leklek.curriculum.schemas import TopicResponse
from leklek.maths.types import MistakeCause
from leklek.mistakes.schemas import CorrectionCounts


class WeekScores(ApiModel):
    """Marks earned as a percentage of marks available. Null means no scored work."""

    starts_at: datetime
    overall: int | None
    maths: int | None
    english: int | None
    chinese: int | None


class TopicMasteryResponse(ApiModel):
    topic: TopicResponse
    attempts: int
    correct: int
    mastery: float
    is_weak: bool


class CauseCount(ApiModel):
    cause: MistakeCause
    mistake_count: int


class Growth(ApiModel):
    """`weeks` is oldest first and `topics` weakest first. `causes` covers the same period as `weeks`."""

    weeks: list[WeekScores]
    topics: list[TopicMasteryResponse]
    weakest_topics: list[TopicMasteryResponse]
    causes: list[CauseCount]
    corrections: CorrectionCounts


class ReportResponse(ApiModel):
    """`growth` is null until `markedScanCount` reaches `requiredScanCount`."""

    marked_scan_count: int
    required_scan_count: int
    review_count: int
    growth: Growth | None
