from datetime import datetime
from typing import Literal

from leklek.core.schemas import ApiModel
from leklek.core.school import Subject
from leklek.marking.types import Verdict
from leklek.scans.schemas import QuestionResponse


class ReviewQuestion(QuestionResponse):
    subject: Subject
    scanned_at: datetime


class ReviewListResponse(ApiModel):
    """`nextOffset` is null on the last page."""

    questions: list[ReviewQuestion]
    next_offset: int | None


class VerdictInput(ApiModel):
    """`partial` keeps the marks of a question that is already partly right."""

    verdict: Literal[Verdict.CORRECT, Verdict.PARTIAL, Verdict.INCORRECT]
