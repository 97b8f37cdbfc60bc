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
