"""The tutor that has a model word each move."""

import asyncio
from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import asdict

from openai.types.chat import ChatCompletionMessageParam

from leklek.llm.client import ModelClient, ModelError
from leklek.llm.content import create_data_part, load_prompt
from leklek.tutor.step_tutor import StepReplyWriter
from leklek.tutor.types import Turn

# How long a child watches the typing indicator before a silent model counts as failed.
TOKEN_TIMEOUT_SECONDS = 12.0
# Ends a model that loops inside its reasoning text, or without ending a clause.
MAX_OUTPUT_LENGTH = 6_000


def create_messages(turn: Turn) -> list[ChatCompletionMessageParam]:
    homework, similar_exercise = turn.homework, turn.previous_progress.similar_exercise
    messages: list[ChatCompletionMessageParam] = [
        {"role": "system", "content": load_prompt(__package__, "tutor")}
    ]
    for exchange in turn.history:
        messages.append({"role": "user", "content": [create_data_part({"child_message": exchange.message})]})
        messages.append({"role": "assistant", "content": exchange.reply})
    turn_data = {
        "child_message": turn.message,
        "grade": homework.grade,
        "language": homework.locale,
        "homework": asdict(homework.exercise)
        | {"subject": homework.subject, "verdict": homework.verdict, "likely_cause": homework.diagnosis},
        "similar_exercise": asdict(similar_exercise) if similar_exercise else None,
        "attempt_check": turn.attempt,
        "is_answer_withheld": turn.is_answer_withheld,
        "move": turn.move,
        "draft_reply": StepReplyWriter(turn).write_reply(),
    }
    return [*messages, {"role": "user", "content": [create_data_part(turn_data)]}]


class ModelTutor:
    def __init__(
        self, model_client: ModelClient, token_timeout_seconds: float = TOKEN_TIMEOUT_SECONDS
    ) -> None:
        self._model_client = model_client
        self._token_timeout_seconds = token_timeout_seconds

    async def stream_reply(self, turn: Turn) -> AsyncGenerator[str, None]:
        """Raises ModelError if the model fails, stalls or does not stop."""
        output_length = 0
        async with aclosing(self._model_client.stream_text(create_messages(turn))) as chunks:
            while chunk := await self._read_chunk(chunks):
                output_length += len(chunk)
                if output_length > MAX_OUTPUT_LENGTH:
                    raise ModelError(f"output exceeds {MAX_OUTPUT_LENGTH} characters")
                yield chunk

    async def _read_chunk(self, chunks: AsyncGenerator[str, None]) -> str | None:
        try:
            async with asyncio.timeout(self._token_timeout_seconds):
                return await anext(chunks, None)
        except TimeoutError:
            raise ModelError(f"no token within {self._token_timeout_seconds} s") from None
