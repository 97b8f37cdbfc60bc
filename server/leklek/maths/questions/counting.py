"""Objects to count, `●●●● = _`, and the other questions that kindergarten sees as pictures."""

import re
from dataclasses import dataclass
from fractions import Fraction

from leklek.core.school import Grade
from leklek.maths.answers import check_number
from leklek.maths.notation.normalizer import normalize_text
from leklek.maths.questions.base import Question
from leklek.maths.steps import Working, build_step
from leklek.maths.types import AnswerCheck, ObjectGroups

# Children count up to this in kindergarten and in unit 1N1.
MAX_COUNTED_NUMBER = 20
# Objects are set out in fives, like the fingers of a hand.
OBJECTS_PER_GROUP = 5

_COUNTING = re.compile(r"●[● ]*(?:= ?_?)?")
_TWO_GROUPS = re.compile(r"(?P<left>[0-9]{1,2}) ?(?P<sign>[+−_]) ?(?P<right>[0-9]{1,2})(?: ?= ?_?)?")


@dataclass(frozen=True)
class Counting(Question):
    count: int

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        grouped_count = (self.count - 1) // OBJECTS_PER_GROUP * OBJECTS_PER_GROUP
        counted = ", ".join(map(str, range(grouped_count + 1, self.count + 1)))
        if grouped_count:
            steps = [
                build_step("counting.full_groups", None, grouped_count),
                build_step("counting.count_on", None, self.count, start=grouped_count, counted=counted),
            ]
        else:
            steps = [
                build_step("counting.point", None, 1),
                build_step("counting.count_all", None, self.count, counted=counted),
            ]
        return Working(format_counting_question(self.count), str(self.count), steps, "maths.counting")

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        return check_number(answer, Fraction(self.count), grade)


def format_counting_question(count: int) -> str:
    groups = ["●" * min(OBJECTS_PER_GROUP, count - start) for start in range(0, count, OBJECTS_PER_GROUP)]
    return f"{' '.join(groups)} = _"


def parse_counting(text: str) -> Counting | None:
    count = text.count("●")
    return Counting(count) if count <= MAX_COUNTED_NUMBER and _COUNTING.fullmatch(text) else None


def find_object_groups(question_text: str) -> ObjectGroups | None:
    """Return the objects to draw for a count, or for a sum, difference or comparison of numbers to 20."""
    text = normalize_text(question_text)
    if counting := parse_counting(text):
        return ObjectGroups((counting.count,))
    if match := _TWO_GROUPS.fullmatch(text):
        counts = (int(match["left"]), int(match["right"]))
        if max(counts) <= MAX_COUNTED_NUMBER:
            return ObjectGroups(counts, match["sign"])
    return None
