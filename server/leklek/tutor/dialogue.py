"""Decides what each reply does. Both tutors follow this decision and differ only in their words."""

from dataclasses import replace

from leklek.tutor.attempts import check_attempt
from leklek.tutor.guard.leaks import reveals_answer
from leklek.tutor.language.intents import Intent, detect_intent
from leklek.tutor.language.safety import is_unsafe, shows_distress
from leklek.tutor.similar_exercises import create_similar_exercise
from leklek.tutor.step_attempts import skip_to_answered_step
from leklek.tutor.types import (
    AttemptResult,
    Exchange,
    Exercise,
    Homework,
    Move,
    Progress,
    Turn,
    can_reveal_answer,
)

# One miss earns a hint, and the second shows the step.
SHOW_STEP_MISS_COUNT = 2
# A child who also misses the next step twice is stuck, and gets the whole solution.
STUCK_MISS_COUNT = 4

MOVE_BY_RIGHT_ATTEMPT = {
    AttemptResult.FINAL_ANSWER: Move.CONFIRM_ANSWER,
    AttemptResult.STEP_ANSWER: Move.CONFIRM_STEP,
    AttemptResult.SUBQUESTION_ANSWER: Move.CONFIRM_SUBQUESTION,
}


def plan_turn(homework: Homework, progress: Progress, history: tuple[Exchange, ...], message: str) -> Turn:
    """Decide the reply to `message`. `progress` is the state after the last reply of `history`."""
    exercise = progress.similar_exercise or homework.exercise
    intent = detect_intent(message, exercise)
    progress = skip_to_answered_step(exercise, progress, message)
    attempt = check_attempt(homework, progress, history[-1].reply if history else "", message, intent)
    move = choose_move(homework, progress, message, intent, attempt)
    next_progress = apply_move(homework, progress, move)
    return Turn(
        homework=homework,
        history=history,
        message=message,
        attempt=attempt,
        move=move,
        previous_progress=progress,
        progress=replace(next_progress, last_move=move, reply_count=progress.reply_count + 1),
    )


def choose_move(
    homework: Homework, progress: Progress, message: str, intent: Intent | None, attempt: AttemptResult
) -> Move:
    if shows_distress(message, homework.exercise):
        return Move.OFFER_SUPPORT
    if is_unsafe(message, homework.exercise):
        return Move.REFUSE_UNSAFE
    if attempt.is_right:
        return MOVE_BY_RIGHT_ATTEMPT[attempt]
    # In "ok, is it 12?" the attempt is what counts.
    if attempt is not AttemptResult.NO_ATTEMPT:
        intent = None
    if intent is Intent.OFF_TOPIC:
        return Move.REDIRECT
    if intent is Intent.DEFINITION_REQUEST:
        return Move.DEFINE
    if not homework.exercise.answers:
        return Move.CLOSE if intent is Intent.SAYS_GOODBYE else Move.ADVISE
    if progress.is_solved and (move := choose_move_after_solution(progress, intent)):
        return move
    return choose_teaching_move(homework, progress, intent, attempt)


def choose_move_after_solution(progress: Progress, intent: Intent | None) -> Move | None:
    """Return None to go on with the similar exercise."""
    if intent is Intent.SAYS_GOODBYE:
        return Move.CLOSE
    if progress.similar_exercise is None:
        is_explanation_request = intent in (Intent.ANSWER_REQUEST, Intent.REASON_REQUEST, Intent.HELP_REQUEST)
        return Move.RECAP if is_explanation_request else Move.CLOSE
    is_about_homework = progress.step_index is None and progress.last_move is not Move.RECAP
    return Move.RECAP if intent is Intent.REASON_REQUEST and is_about_homework else None


def choose_teaching_move(
    homework: Homework, progress: Progress, intent: Intent | None, attempt: AttemptResult
) -> Move:
    if intent is Intent.ANSWER_REQUEST:
        return Move.REVEAL_ANSWER if can_reveal_answer(homework, progress) else Move.WITHHOLD_ANSWER
    if progress.step_index is None:
        return Move.OPEN
    is_unreadable = attempt in (AttemptResult.AMBIGUOUS, AttemptResult.UNCLEAR)
    is_social_message = intent in (Intent.ACKNOWLEDGES, Intent.SAYS_GOODBYE)
    # A second such message in a row counts as a miss, so that no question is repeated for ever.
    if (is_unreadable or is_social_message) and progress.last_move is not Move.PROMPT:
        return Move.PROMPT
    miss_count = progress.miss_count + 1
    if miss_count >= STUCK_MISS_COUNT:
        return Move.REVEAL_ANSWER
    if miss_count != SHOW_STEP_MISS_COUNT:
        return Move.HINT
    exercise = progress.similar_exercise or homework.exercise
    return Move.REVEAL_ANSWER if is_concluding_step(exercise, progress.step_index) else Move.SHOW_STEP


def is_concluding_step(exercise: Exercise, step_index: int) -> bool:
    """Whether showing the step would leave the child nothing to work out."""
    step = exercise.find_step(step_index)
    if step is None:
        return True
    is_last = step_index == len(exercise.steps) - 1
    texts = (step.explanation, step.calculation or "", *step.accepted_answers)
    return is_last and any(reveals_answer(text, exercise) for text in texts)


def apply_move(homework: Homework, progress: Progress, move: Move) -> Progress:
    step_index = progress.step_index or 0
    match move:
        case Move.CONFIRM_ANSWER | Move.REVEAL_ANSWER:
            return Progress(is_solved=True, similar_exercise=create_similar_exercise(homework, progress))
        case Move.CONFIRM_STEP:
            return replace(progress, step_index=step_index + 1, miss_count=0)
        case Move.SHOW_STEP:
            return replace(progress, step_index=step_index + 1, miss_count=progress.miss_count + 1)
        case Move.HINT:
            return replace(progress, miss_count=progress.miss_count + 1)
        case Move.OPEN | Move.WITHHOLD_ANSWER:
            return replace(progress, step_index=step_index)
        case Move.DEFINE | Move.REDIRECT | Move.REFUSE_UNSAFE if not progress.is_solved:
            return replace(progress, step_index=step_index)
        case _:
            return progress
