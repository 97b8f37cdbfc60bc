"""Values that the tutor's modules share."""

from collections.abc import AsyncGenerator
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.marking.types import Verdict
from leklek.maths.types import SolutionStep

# Replies at the start of a thread that never state the answer, so that the child thinks first.
WITHHELD_REPLY_COUNT = 2


@dataclass(frozen=True)
class Exercise:
    """A question with its solution: the homework question, or a similar one that the tutor set."""

    text: str
    # The correct answer, then its accepted alternatives. Empty if the question was not marked.
    answers: tuple[str, ...]
    steps: tuple[SolutionStep, ...]
    instruction: str = ""
    student_answer: str = ""

    @property
    def printed_text(self) -> str:
        return f"{self.instruction}\n{self.text}".strip()

    def find_step(self, index: int | None) -> SolutionStep | None:
        return self.steps[index] if index is not None and index < len(self.steps) else None


@dataclass(frozen=True, kw_only=True)
class Homework:
    """The marked question that a thread is about. It holds no name or id, so the model may see all of it."""

    exercise: Exercise
    verdict: Verdict
    diagnosis: str | None
    topic_code: str | None
    subject: Subject
    grade: Grade
    locale: Locale


class Move(StrEnum):
    """What a reply does."""

    OFFER_SUPPORT = "offer_support"
    REFUSE_UNSAFE = "refuse_unsafe"
    REDIRECT = "redirect"
    ADVISE = "advise"
    OPEN = "open"
    DEFINE = "define"
    PROMPT = "prompt"
    HINT = "hint"
    CONFIRM_SUBQUESTION = "confirm_subquestion"
    CONFIRM_STEP = "confirm_step"
    SHOW_STEP = "show_step"
    WITHHOLD_ANSWER = "withhold_answer"
    CONFIRM_ANSWER = "confirm_answer"
    REVEAL_ANSWER = "reveal_answer"
    RECAP = "recap"
    CLOSE = "close"


class AttemptResult(StrEnum):
    """What code found when it checked a child's message as an answer."""

    FINAL_ANSWER = "final_answer"
    STEP_ANSWER = "step_answer"
    # The result of a smaller calculation that the last reply asked for.
    SUBQUESTION_ANSWER = "subquestion_answer"
    # The final answer's value in a form that the question does not accept, such as 2/4 for 1/2.
    WRONG_FORM = "wrong_form"
    WRONG = "wrong"
    # Several numbers, none of them singled out.
    AMBIGUOUS = "ambiguous"
    UNCLEAR = "unclear"
    NO_ATTEMPT = "no_attempt"

    @property
    def is_right(self) -> bool:
        return self in (self.FINAL_ANSWER, self.STEP_ANSWER, self.SUBQUESTION_ANSWER)


@dataclass(frozen=True)
class Progress:
    """The state of a dialogue after a reply. It is stored with that reply."""

    last_move: Move | None = None
    reply_count: int = 0
    # The step whose guiding question is open. None before the first one;
    # past the last one, the whole question is open.
    step_index: int | None = None
    # Messages since the last right answer that were wrong or asked for help.
    miss_count: int = 0
    # Whether the homework's answer has been reached or given.
    is_solved: bool = False
    # Once this is set, `step_index` and `miss_count` refer to it.
    similar_exercise: Exercise | None = None


def can_reveal_answer(homework: Homework, progress: Progress) -> bool:
    """Whether the reply that follows `progress` may state the homework's answer."""
    is_known = progress.is_solved or homework.verdict is Verdict.CORRECT
    return is_known or progress.reply_count >= WITHHELD_REPLY_COUNT


@dataclass(frozen=True)
class Exchange:
    message: str
    reply: str


@dataclass(frozen=True, kw_only=True)
class Turn:
    """A child's message and what code decided to do about it."""

    homework: Homework
    history: tuple[Exchange, ...]
    message: str
    attempt: AttemptResult
    move: Move
    previous_progress: Progress
    progress: Progress

    @property
    def exercise(self) -> Exercise:
        """The exercise that the message is about."""
        return self.previous_progress.similar_exercise or self.homework.exercise

    @property
    def is_answer_withheld(self) -> bool:
        return not self.progress.is_solved and not can_reveal_answer(self.homework, self.previous_progress)


class Tutor(Protocol):
    def stream_reply(self, turn: Turn) -> AsyncGenerator[str, None]:
        """Yield the unguarded reply in chunks of any size."""
