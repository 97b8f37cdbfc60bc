"""Input and output of the marking pipeline."""

from dataclasses import dataclass, replace
from enum import StrEnum

from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.maths.types import MistakeCause, SolutionStep


@dataclass(frozen=True)
class MarkingOptions:
    subject: Subject
    grade: Grade
    locale: Locale


@dataclass(frozen=True)
class BoundingBox:
    """A rectangle in fractions (0 to 1) of the page image's width and height."""

    x: float
    y: float
    w: float
    h: float


class Verdict(StrEnum):
    CORRECT = "correct"
    PARTIAL = "partial"
    INCORRECT = "incorrect"
    UNANSWERED = "unanswered"
    UNSURE = "unsure"
    NOT_MARKED = "not_marked"


class NotMarkedReason(StrEnum):
    NO_MODEL = "no_model"
    OPEN_ENDED = "open_ended"
    MISSING_CONTEXT = "missing_context"
    OUT_OF_RANGE = "out_of_range"
    ILLEGIBLE = "illegible"


class VerdictSource(StrEnum):
    MATHS = "maths"
    ANSWER_KEY = "answer_key"
    MODEL = "model"
    PARENT = "parent"


@dataclass(frozen=True, kw_only=True)
class MarkedItem:
    # Covers the question and its answer on the upright page.
    bbox: BoundingBox
    # The printed question number, such as "3" or "1(a)".
    number_label: str | None = None
    # The instruction of the question's section, such as "Fill in the past tense."
    instruction: str | None = None
    question_text: str
    student_answer: str = ""
    correct_answer: str = ""
    # Other spellings that are as right as `correct_answer`.
    accepted_answers: tuple[str, ...] = ()
    verdict: Verdict
    verdict_source: VerdictSource | None = None
    marks_earned: float = 0
    # What the question is worth: 0 when not marked. An unsure item keeps it, outside the score.
    marks_available: float = 0
    topic_code: str | None = None
    steps: tuple[SolutionStep, ...] = ()
    mistake_cause: MistakeCause | None = None
    # One sentence for the child on the likely cause; it does not state the correct answer.
    mistake_explanation: str | None = None
    not_marked_reason: NotMarkedReason | None = None


def convert_to_unsure(item: MarkedItem) -> MarkedItem:
    return replace(item, verdict=Verdict.UNSURE, marks_earned=0, mistake_cause=None, mistake_explanation=None)


@dataclass(frozen=True)
class PageResult:
    is_readable: bool
    # The clockwise rotation (0, 90, 180 or 270) that makes the submitted image upright.
    rotation_degrees: int = 0
    items: tuple[MarkedItem, ...] = ()
