"""Separate a reply from what servers leave around it."""

import re

# A server without a reasoning parser leaves the model's reasoning in the content, between these tags.
REASONING_START_TAG = "<think>"
REASONING_END_TAG = "</think>"
# PostgreSQL refuses NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_PATTERN = re.compile("[\x00\ud800-\udfff]")
# The first alternative consumes an escaped backslash, so that it does not start an escape of its own.
ESCAPED_NUL_PATTERN = re.compile(r"(?P<backslash>\\\\)|\\u0000")


def remove_unstorable_characters(text: str) -> str:
    return UNSTORABLE_PATTERN.sub("", text)


def extract_json(content: str) -> str:
    """Remove reasoning, a Markdown code fence and escaped NUL characters from `content`."""
    reply = content.rpartition(REASONING_END_TAG)[2].strip()
    reply = reply.removeprefix("```json").removeprefix("```").removesuffix("```")
    return ESCAPED_NUL_PATTERN.sub(r"\g<backslash>", reply)


class ReasoningFilter:
    """Removes a reasoning block from the start of a stream. Its tags may span deltas."""

    def __init__(self) -> None:
        self._held_text = ""
        self._has_reply_started = False

    def filter_delta(self, delta: str) -> str:
        """Return the text that can be shown now."""
        if self._has_reply_started:
            return delta
        text = self._held_text = (self._held_text + delta).lstrip()
        if REASONING_START_TAG.startswith(text):
            return ""
        if text.startswith(REASONING_START_TAG):
            text = text.partition(REASONING_END_TAG)[2].lstrip()
        self._has_reply_started = text != ""
        return text
