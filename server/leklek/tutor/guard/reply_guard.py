"""Turns a tutor's raw chunks into the text that the child may see."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from leklek.llm.reply_text import remove_unstorable_characters
from leklek.tutor.guard.clauses import ClauseSplitter
from leklek.tutor.guard.notation import convert_to_plain_notation

REASONING_TAG = re.compile(r"(</?think(?:ing)?>)")


@dataclass(frozen=True)
class ReplyRules:
    # Receives the reply so far, including the clause to be released.
    is_allowed: Callable[[str], bool]
    # Replaces a reply whose first clause is refused.
    replacement: str
    # Ends a reply after a later clause is refused.
    continuation: str


@dataclass(frozen=True)
class ReplyPart:
    text: str
    # True if `text` starts the reply, discarding any earlier parts.
    is_first: bool


class ReplyGuard:
    """Releases whole clauses. The first refused clause ends the reply."""

    def __init__(self, rules: ReplyRules) -> None:
        self.is_stopped = False
        self._rules = rules
        self._splitter = ClauseSplitter()
        self._released_text = ""
        self._is_in_reasoning = False

    @property
    def has_text(self) -> bool:
        return self._released_text != ""

    def add_chunk(self, chunk: str) -> list[ReplyPart]:
        parts = map(self._check_clause, self._splitter.add_chunk(remove_unstorable_characters(chunk)))
        return [part for part in parts if part]

    def finish_reply(self) -> list[ReplyPart]:
        """Release the last clause, or the replacement if the reply has no visible text."""
        if part := self._check_clause(self._splitter.remainder.rstrip()):
            return [part]
        return [] if self.has_text else [self._release_text(self._rules.replacement)]

    def _check_clause(self, raw_clause: str) -> ReplyPart | None:
        if self.is_stopped:
            return None
        clause = convert_to_plain_notation(self._drop_reasoning(raw_clause))
        if not clause.strip():
            return None
        if self._rules.is_allowed(self._released_text + clause):
            return self._release_text(clause)
        self.is_stopped = True
        if not self.has_text:
            return self._release_text(self._rules.replacement)
        return self._release_text(f"\n\n{self._rules.continuation}")

    def _drop_reasoning(self, clause: str) -> str:
        """A tag contains no clause boundary, so it always arrives whole."""
        visible_text = ""
        for piece in REASONING_TAG.split(clause):
            if not REASONING_TAG.fullmatch(piece):
                visible_text += "" if self._is_in_reasoning else piece
                continue
            is_closing_tag = piece.startswith("</")
            # Some chat templates hold the opening tag, so everything so far was reasoning.
            if is_closing_tag and not self._is_in_reasoning:
                visible_text = self._released_text = ""
            self._is_in_reasoning = not is_closing_tag
        return visible_text

    def _release_text(self, text: str) -> ReplyPart:
        is_first = not self.has_text
        part = ReplyPart(text.lstrip() if is_first else text, is_first)
        self._released_text += part.text
        return part
