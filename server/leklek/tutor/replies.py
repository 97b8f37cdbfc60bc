"""Runs a tutor inside the rules that apply to both."""

from collections.abc import AsyncGenerator
from contextlib import aclosing
from functools import partial

import structlog

from leklek.llm.client import ModelError
from leklek.marking.types import Verdict
from leklek.tutor.guard.leaks import reveals_answer
from leklek.tutor.guard.praise import confirms_answer, expresses_approval, rejects_answer
from leklek.tutor.guard.reply_guard import ReplyGuard, ReplyPart, ReplyRules
from leklek.tutor.language.safety import is_unsafe
from leklek.tutor.step_tutor import StepReplyWriter
from leklek.tutor.types import AttemptResult, Turn, Tutor

logger = structlog.get_logger()


def contradicts_check(turn: Turn, text: str) -> bool:
    """Whether `text` judges the child's answer differently from code. Only code may find an answer right."""
    if turn.attempt.is_right:
        return rejects_answer(text)
    if turn.attempt is not AttemptResult.NO_ATTEMPT:
        return confirms_answer(text) or expresses_approval(text)
    # With no attempt in the first message, a confirmation refers to the written answer.
    is_about_mistake = not turn.history and turn.homework.verdict is not Verdict.CORRECT
    return is_about_mistake and confirms_answer(text)


def is_text_allowed(turn: Turn, step_reply: str, text: str) -> bool:
    exercise = turn.homework.exercise
    if turn.is_answer_withheld and reveals_answer(text, exercise):
        return False
    # StepTutor's verdicts come from the check itself, even where a diagnosis says "your method is right".
    return step_reply.startswith(text) or not (contradicts_check(turn, text) or is_unsafe(text, exercise))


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
