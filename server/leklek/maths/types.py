"""Values that leklek.maths shares with marking, the tutor and practice.

Maths is plain text in one notation, which the app typesets: `+ − × ÷ =`, `_` for the blank,
`3/4` for a stacked fraction, `2 1/3` for a mixed number, `x^2`, `√9`, and `7…1` for a remainder.
"""

from dataclasses import dataclass
from enum import StrEnum


@dataclass(frozen=True)
class SolutionStep:
    """One worked step. The app sees `explanation` and `calculation`; the rest is for the tutor."""

    explanation: str
    guiding_question: str
    accepted_answers: tuple[str, ...]
    # The line of maths shown under the explanation, such as "6 + 7 = 13".
    calculation: str | None = None
    # A smaller prompt for a child who missed `guiding_question`; it states no accepted answer.
    hint: str | None = None


class MistakeCause(StrEnum):
    CARRY_DROPPED = "carry_dropped"
    BORROW_NOT_DEDUCTED = "borrow_not_deducted"
    SMALLER_FROM_LARGER = "smaller_from_larger"
    DENOMINATORS_ADDED = "denominators_added"
    NOT_SIMPLIFIED = "not_simplified"
    LEFT_TO_RIGHT = "left_to_right"
    DECIMAL_POINT = "decimal_point"
    SIGN = "sign"
    WRONG_OPERATION = "wrong_operation"
    TIMES_TABLE = "times_table"
    PLACE_VALUE = "place_value"
    REMAINDER = "remainder"
    DIVISOR_NOT_INVERTED = "divisor_not_inverted"
    UNIT_CONVERSION = "unit_conversion"
    BRACKETS = "brackets"


@dataclass(frozen=True)
class Solution:
    # The question in our notation, with its instruction and units in the requested locale.
    question: str
    answer: str
    # Never empty. The last step accepts `answer`.
    steps: tuple[SolutionStep, ...]
    topic_code: str


class AnswerCheck(StrEnum):
    CORRECT = "correct"
    INCORRECT = "incorrect"
    # The right value in a form that is no answer: unsimplified, or the question copied back.
    WRONG_FORM = "wrong_form"
    # The answer is empty or is not maths.
    UNPARSEABLE = "unparseable"
    # The question is outside what `solve_question` solves.
    NOT_COMPUTABLE = "not_computable"


@dataclass(frozen=True)
class Diagnosis:
    # None when a line of working is wrong but no known slip reproduces the answer.
    cause: MistakeCause | None
    # For the child; it never states the answer.
    explanation: str
    # The index in `working_lines` of the first line that does not follow.
    line_index: int | None = None


@dataclass(frozen=True)
class ObjectGroups:
    """A kindergarten question as groups of objects to draw."""

    counts: tuple[int, ...]
    # Between two groups: "+", "−", or "_" for a comparison. None for one group to count.
    sign: str | None = None
