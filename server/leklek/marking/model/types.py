from dataclasses import dataclass
from enum import StrEnum

from PIL import Image

from leklek.marking.model.boxes import contains_center
from leklek.marking.types import BoundingBox, MarkedItem, NotMarkedReason


@dataclass(frozen=True)
class OcrLine:
    text: str
    bbox: BoundingBox
    # The probability (0 to 1) of the line's least certain letter or digit.
    confidence: float


@dataclass(frozen=True)
class ScanPage:
    """An upright page, with what OCR and code made of it."""

    image: Image.Image
    lines: tuple[OcrLine, ...]
    items: tuple[MarkedItem, ...]

    def list_marked_items(self) -> list[MarkedItem]:
        return [item for item in self.items if item.not_marked_reason is not NotMarkedReason.NO_MODEL]

    def list_unmarked_line_indexes(self) -> list[int]:
        """Return the lines outside the marked items; none if code marked every question on the page."""
        marked_items = self.list_marked_items()
        if self.items and len(marked_items) == len(self.items):
            return []
        return [
            index
            for index, line in enumerate(self.lines)
            if not any(contains_center(item.bbox, line.bbox) for item in marked_items)
        ]


class QuestionKind(StrEnum):
    # prompts/transcribe.md defines each kind.
    CALCULATION = "calculation"
    CONDITIONAL_CALCULATION = "conditional_calculation"
    WORKED_PROBLEM = "worked_problem"
    SHORT_ANSWER = "short_answer"
    SENTENCE = "sentence"
    CHOICE = "choice"
    OPEN_ENDED = "open_ended"
    NOT_A_QUESTION = "not_a_question"


@dataclass(frozen=True, kw_only=True)
class Question:
    """A transcribed question that has no verdict yet."""

    kind: QuestionKind
    bbox: BoundingBox
    number_label: str | None
    instruction: str | None
    text: str
    student_answer: str
    marks_available: float
    # Indexes into `ScanPage.lines`.
    line_indexes: frozenset[int] = frozenset()
    working_lines: tuple[str, ...] = ()
    is_reading_doubtful: bool = False
    # The answer from an earlier judgement, which had the text of all the scan's pages.
    known_answer: str | None = None

    @property
    def working(self) -> str:
        return "\n".join(self.working_lines)
