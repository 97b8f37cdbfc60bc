"""What a worksheet stores so that it can be scanned back. The API process uses this, so it imports no OCR.

Printed sheets outlive releases: a new field needs a default, and no field may change its meaning.
"""

from dataclasses import dataclass
from enum import StrEnum

from leklek.maths.types import SolutionStep

BLANK = "_"


@dataclass(frozen=True, kw_only=True)
class SheetQuestion:
    topic_code: str
    instruction: str
    text: str
    answer: str
    accepted_answers: tuple[str, ...] = ()
    marks: int = 1
    # Empty for a question that leklek.maths solves, whose steps are worked out when it is marked.
    steps: tuple[SolutionStep, ...] = ()
    is_model_written: bool = False


@dataclass(frozen=True)
class Rectangle:
    """In millimetres from the top left corner of the page."""

    left: float
    top: float
    width: float
    height: float

    def with_margin(self, margin: float) -> "Rectangle":
        return Rectangle(
            self.left - margin, self.top - margin, self.width + 2 * margin, self.height + 2 * margin
        )


class AnswerKind(StrEnum):
    """What a box asks for, which the printed question makes plain to the child as well."""

    NUMBER = "number"
    RELATION = "relation"
    EXPRESSION = "expression"
    OPTION = "option"
    ENGLISH = "english"
    CHINESE = "chinese"


@dataclass(frozen=True)
class AnswerBox:
    area: Rectangle
    kind: AnswerKind


@dataclass(frozen=True)
class QuestionLayout:
    question_index: int
    area: Rectangle
    boxes: tuple[AnswerBox, ...]
    # The whole answer with one blank for each box, such as "x = _, y = _".
    answer_template: str


@dataclass(frozen=True)
class CornerMarker:
    # The id in OpenCV's ArUco dictionary DICT_4X4_50.
    marker_id: int
    area: Rectangle


@dataclass(frozen=True)
class PageLayout:
    markers: tuple[CornerMarker, ...]
    questions: tuple[QuestionLayout, ...]
