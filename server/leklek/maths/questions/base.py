from abc import ABC, abstractmethod

from leklek.core.school import Grade
from leklek.maths.notation.numbers import NumberForm
from leklek.maths.steps import Working
from leklek.maths.types import AnswerCheck, MistakeCause


class Question(ABC):
    """A recognised question. Text arguments are normalised; any method may raise NotComputableError."""

    @abstractmethod
    def build_working(self, grade: Grade, student_answer: str) -> Working:
        """Solve the question. Where several forms are right, `student_answer` may choose one."""

    @abstractmethod
    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck: ...

    def find_cause(self, answer: str) -> MistakeCause | None:
        """Return the known slip that reproduces the incorrect `answer`, if there is one."""
        return None

    def is_line_wrong(self, line: str) -> bool:
        """Tell whether a line of working is certainly wrong."""
        return False


def get_fraction_form(grade: Grade) -> NumberForm:
    """Primary schools write answers as mixed numbers, secondary schools as improper fractions."""
    return NumberForm.MIXED if grade < Grade.S1 else NumberForm.FRACTION
