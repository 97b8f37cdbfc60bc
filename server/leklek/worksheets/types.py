from dataclasses import dataclass

from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.marking.practice_sheet.types import SheetQuestion

QUESTION_COUNT = 10
MAX_TOPIC_COUNT = 3


@dataclass(frozen=True)
class WorksheetContent:
    """Everything that is printed on a worksheet, and its key."""

    code: str
    subject: Subject
    grade: Grade
    locale: Locale
    questions: tuple[SheetQuestion, ...]

    @property
    def topic_codes(self) -> tuple[str, ...]:
        return tuple(dict.fromkeys(question.topic_code for question in self.questions))
