"""Homework for demo families, described as rows of questions."""

from dataclasses import KW_ONLY, dataclass

from leklek.core.locale import LocalizedText
from leklek.marking.types import NotMarkedReason


@dataclass(frozen=True)
class DemoStep:
    """A `SolutionStep` in both languages."""

    explanation: LocalizedText
    guiding_question: LocalizedText
    hint: LocalizedText
    accepted_answers: tuple[str, ...]
    calculation: str | None = None


@dataclass(frozen=True)
class DemoSolution:
    answer: str
    topic_code: str
    steps: tuple[DemoStep, ...] = ()
    mistake_explanation: LocalizedText | None = None


@dataclass(frozen=True)
class DemoQuestion:
    """Without a `solution` or a `not_marked_reason`, `text` is a calculation for leklek.maths."""

    text: str
    student_answer: str
    solution: DemoSolution | None = None
    _: KW_ONLY
    marks_available: float = 1
    # Earned by an answer that differs from `solution.answer`, which makes the verdict partial.
    method_marks: float = 0
    not_marked_reason: NotMarkedReason | None = None
    # What was read from the page, which makes the verdict unsure.
    doubtful_reading: str | None = None


@dataclass(frozen=True)
class DemoPage:
    title: str
    questions: tuple[DemoQuestion, ...]
    _: KW_ONLY
    instruction: str = ""
    column_count: int = 1
    font_size_px: int = 44
    is_readable: bool = True
