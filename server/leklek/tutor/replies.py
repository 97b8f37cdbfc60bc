"""Runs a tutor inside the rules that apply to both."""

from collections.abc import AsyncGenerator
from contextlib import aclosing
from functools import partial

import structlog

from leklek.llm.client import ModelError
from leklek.marking.types import Verdict
from leklek.tutor.guard.leaks import reveals_answer
from leklek.tutor.guard.praise import (
    confirms_answer,
    expresses_approval,
    expresses_reservation,
    rejects_answer,
)
from leklek.tutor.guard.reply_guard import ReplyGuard, ReplyPart, ReplyRules
from leklek.tutor.language.answer_forms import find_quantity
from leklek.tutor.language.claims import list_claimed_numbers
from leklek.tutor.language.intents import VERDICT_REQUEST
from leklek.tutor.language.mentions import find_mentions
from leklek.tutor.language.safety import is_unsafe
from leklek.tutor.language.tokens import tokenize_text
from leklek.tutor.step_tutor import StepReplyWriter
from leklek.tutor.types import AttemptResult, Move, Turn, Tutor

# A model that writes more than this is rambling or looping.
MAX_MODEL_REPLY_LENGTH = 1_200

logger = structlog.get_logger()


def has_verified_answer(turn: Turn) -> bool:
    """Whether the child's latest answer, typed or written, was right."""
    progress = turn.previous_progress
    is_confirmed = progress.last_move in (Move.CONFIRM_STEP, Move.CONFIRM_SUBQUESTION)
    return is_confirmed or turn.progress.is_solved or turn.homework.verdict is Verdict.CORRECT


def is_about_method(turn: Turn) -> bool:
    """True for "do I start with the tens?". The answer is a number, so "Yes" cannot confirm a wrong one."""
    message = tokenize_text(turn.message)
    has_number_answer = any(map(find_quantity, turn.exercise.answers))
    is_about_answer = bool(message.numbers) or VERDICT_REQUEST.search(message.text) is not None
    return turn.attempt is AttemptResult.UNCLEAR and has_number_answer and not is_about_answer


def may_name_answer(turn: Turn) -> bool:
    """Also true for "why isn't it 73?", which is no attempt, but which praise would still confirm."""
    repeats = find_mentions(tokenize_text(turn.message), tokenize_text(turn.exercise.student_answer))
    return turn.attempt is not AttemptResult.NO_ATTEMPT or bool(repeats or list_claimed_numbers(turn.message))


def contradicts_check(turn: Turn, text: str) -> bool:
    """Whether `text` judges the child's answer differently from code. Only code may find an answer right."""
    if turn.attempt.is_right:
        return rejects_answer(text)
    if is_about_method(turn) or (turn.attempt is AttemptResult.NO_ATTEMPT and has_verified_answer(turn)):
        return False
    if turn.exercise.answers and may_name_answer(turn) and not expresses_reservation(text):
        return True
    return confirms_answer(text) or expresses_approval(text)


def is_text_allowed(turn: Turn, step_reply: str, text: str) -> bool:
    exercise = turn.homework.exercise
    # The emergency number must reach the child even if it is the answer.
    if turn.move is Move.OFFER_SUPPORT:
        return True
    if turn.is_answer_withheld and reveals_answer(text, exercise):
        return False
    # StepTutor's verdicts come from the check itself, even where a diagnosis says "your method is right".
    if step_reply.startswith(text):
        return True
    return not (
        len(text) > MAX_MODEL_REPLY_LENGTH or contradicts_check(turn, text) or is_unsafe(text, exercise)
    )


def create_reply_rules(turn: Turn) -> ReplyRules:
    writer = StepReplyWriter(turn)
    step_reply = writer.write_reply()
    # After an attempt, or once the answer is due, the question alone would leave the child without a verdict.
    needs_feedback = turn.attempt is not AttemptResult.NO_ATTEMPT or not turn.is_answer_withheld
    return ReplyRules(
        is_allowed=partial(is_text_allowed, turn, step_reply),
        replacement=step_reply,
        continuation=step_reply if needs_feedback else writer.write_question(),
    )


async def stream_guarded_reply(tutor: Tutor, turn: Turn) -> AsyncGenerator[ReplyPart, None]:
    """Yield the reply that the child may see. Raises ModelError only after some text."""
    rules = create_reply_rules(turn)
    guard = ReplyGuard(rules)
    try:
        async with aclosing(tutor.stream_reply(turn)) as chunks:
            async for chunk in chunks:
                for part in guard.add_chunk(chunk):
                    yield part
                if guard.is_stopped:
                    return
    except ModelError as error:
        logger.warning("tutor_model_failed", reason=str(error), has_text=guard.has_text)
        if guard.has_text:
            raise
        yield ReplyPart(rules.replacement, is_first=True)
        return
    for part in guard.finish_reply():
        yield part
