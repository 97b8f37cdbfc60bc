"""Client for a chat-completions endpoint with vision."""

import json
import os
from collections.abc import AsyncGenerator, Sequence
from typing import TypeVar

import httpx2
from openai import APIStatusError, AsyncOpenAI, OpenAI, OpenAIError
from openai.types.chat import ChatCompletion, ChatCompletionContentPartParam, ChatCompletionMessageParam
from pydantic import BaseModel, ValidationError

from leklek.llm.reply_text import ReasoningFilter, extract_json, remove_unstorable_characters
from leklek.llm.schema import create_flat_schema
from leklek.settings import ModelSettings

MODEL_TIMEOUT_SECONDS = 60.0

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class ModelError(Exception):
    """The model gave no usable reply. The message never quotes the request or the reply."""


class ModelClient:
    def __init__(self, settings: ModelSettings, timeout_seconds: float = MODEL_TIMEOUT_SECONDS) -> None:
        self._model_name = settings.model_name
        base_url, api_key = settings.model_base_url, settings.model_api_key.get_secret_value()
        # Callers decide whether to retry: the marking queue does, the tutor falls back.
        self._client = OpenAI(base_url=base_url, api_key=api_key, timeout=timeout_seconds, max_retries=0)
        self._async_client = AsyncOpenAI(
            base_url=base_url, api_key=api_key, timeout=timeout_seconds, max_retries=0
        )

    def request_json(
        self, system_prompt: str, content: Sequence[ChatCompletionContentPartParam], reply_type: type[ReplyT]
    ) -> ReplyT:
        """Return the reply to the user message `content`, validated as `reply_type`. Thread-safe."""
        schema = create_flat_schema(reply_type)
        try:
            completion = self._client.chat.completions.create(
                model=self._model_name,
                temperature=0,
                messages=[
                    # Some servers ignore parts of response_format, so the prompt repeats the schema.
                    {"role": "system", "content": f"{system_prompt}\n\nJSON schema:\n{json.dumps(schema)}"},
                    {"role": "user", "content": content},
                ],
                response_format={
                    "type": "json_schema",
                    "json_schema": {"name": reply_type.__name__, "schema": schema},
                },
            )
        except (OpenAIError, json.JSONDecodeError) as error:
            raise ModelError(f"model request failed with {_describe_error(error)}") from None
        # The library returns a body that is not JSON, such as a proxy's page, as a string.
        if not isinstance(completion, ChatCompletion) or not completion.choices:
            raise ModelError("model reply is not a chat completion")
        choice = completion.choices[0]
        if choice.finish_reason != "stop":
            raise ModelError(f"model reply ended with finish_reason {choice.finish_reason!r}")
        try:
            return reply_type.model_validate_json(extract_json(choice.message.content or ""))
        except ValidationError:
            raise ModelError(f"model reply is not a valid {reply_type.__name__}") from None

    async def stream_text(self, messages: Sequence[ChatCompletionMessageParam]) -> AsyncGenerator[str, None]:
        """Yield content deltas without the model's reasoning. Closing the generator cancels the request."""
        finish_reason = None
        reasoning_filter = ReasoningFilter()
        try:
            async with await self._async_client.chat.completions.create(
                model=self._model_name, messages=messages, stream=True
            ) as stream:
                async for chunk in stream:
                    for choice in chunk.choices:
                        finish_reason = choice.finish_reason or finish_reason
                        delta = remove_unstorable_characters(choice.delta.content or "")
                        if text := reasoning_filter.filter_delta(delta):
                            yield text
        except (OpenAIError, httpx2.HTTPError, json.JSONDecodeError) as error:
            raise ModelError(f"model stream failed with {_describe_error(error)}") from None
        if finish_reason != "stop":
            raise ModelError(f"model stream ended with finish_reason {finish_reason!r}")


def load_optional_model_client() -> ModelClient | None:
    """Return a client if MODEL_BASE_URL is set, for the entry points that also run without a model."""
    return ModelClient(ModelSettings()) if os.environ.get("MODEL_BASE_URL") else None


def _describe_error(error: Exception) -> str:
    return f"HTTP {error.status_code}" if isinstance(error, APIStatusError) else type(error).__name__
