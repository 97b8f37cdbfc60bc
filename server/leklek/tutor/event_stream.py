"""The body of the tutor's streamed response."""

from collections.abc import AsyncGenerator
from contextlib import aclosing

import anyio

from leklek.context import AppContext
from leklek.llm.client import ModelClient, ModelError
from leklek.tutor.model_tutor import ModelTutor
from leklek.tutor.replies import stream_guarded_reply
from leklek.tutor.schemas import (
    TutorDoneEvent,
    TutorErrorEvent,
    TutorMessageResponse,
    TutorStartEvent,
    TutorTextEvent,
)
from leklek.tutor.service import AcceptedMessage, save_reply
from leklek.tutor.step_tutor import StepTutor
from leklek.tutor.suggestions import list_suggestions
from leklek.tutor.types import Move, Progress, Tutor

# Retries are free, so one turn buys this many model calls. StepTutor answers any further retry.
MAX_MODEL_STREAM_COUNT = 3
FIXED_REPLY_MOVES = (Move.OFFER_SUPPORT, Move.REFUSE_UNSAFE)


def choose_tutor(model_client: ModelClient | None, accepted: AcceptedMessage) -> Tutor:
    is_fixed_reply = accepted.turn.move in FIXED_REPLY_MOVES
    if model_client is None or is_fixed_reply or accepted.reply.stream_count > MAX_MODEL_STREAM_COUNT:
        return StepTutor()
    return ModelTutor(model_client)


class TutorEventStream:
    """Yields each event as JSON.

    It is a class because a generator that is closed before its first item skips its `finally` block,
    and a turn that was charged must be settled even then.
    """

    def __init__(self, context: AppContext, accepted: AcceptedMessage) -> None:
        self._context = context
        self._accepted = accepted
        self._text = ""
        self._is_saved = accepted.reply.is_complete
        self._events = self._generate_events()

    def __aiter__(self) -> AsyncGenerator[str, None]:
        return self._events

    async def aclose(self) -> None:
        """Called by the response, shielded from cancellation, however the stream ends."""
        try:
            await self._events.aclose()
        finally:
            await self._save_reply(is_complete=False)

    async def _generate_events(self) -> AsyncGenerator[str, None]:
        turn, reply = self._accepted.turn, self._accepted.reply
        yield TutorStartEvent(
            message=TutorMessageResponse.model_validate(reply.reply_to),
            reply=TutorMessageResponse.model_validate(reply),
        ).model_dump_json()
        if reply.is_complete:
            yield TutorTextEvent(text=reply.text, is_first=True).model_dump_json()
            yield self._create_done_event(turn.previous_progress).model_dump_json()
            return

        tutor = choose_tutor(self._context.services.model_client, self._accepted)
        try:
            async with aclosing(stream_guarded_reply(tutor, turn)) as parts:
                async for part in parts:
                    self._text = part.text if part.is_first else self._text + part.text
                    yield TutorTextEvent(text=part.text, is_first=part.is_first).model_dump_json()
        except ModelError:
            await self._save_reply(is_complete=False)
            yield TutorErrorEvent().model_dump_json()
        else:
            await self._save_reply(is_complete=True)
            yield self._create_done_event(turn.progress).model_dump_json()

    def _create_done_event(self, progress: Progress) -> TutorDoneEvent:
        homework = self._accepted.turn.homework
        return TutorDoneEvent(suggestions=list_suggestions(homework.verdict, progress, homework.locale))

    async def _save_reply(self, *, is_complete: bool) -> None:
        if self._is_saved:
            return
        self._is_saved = True
        with anyio.CancelScope(shield=True):
            await anyio.to_thread.run_sync(save_reply, self._context, self._accepted, self._text, is_complete)
