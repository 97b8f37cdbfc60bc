"""Finds an answer in a text, and tells from the words around it how it is used."""

from dataclasses import dataclass
from itertools import pairwise

from leklek.tutor.language.patterns import PUNCTUATION, compile_phrases
from leklek.tutor.language.tokens import Token, TokenizedText

# In characters. No cue is longer, and the limit keeps a text of many numbers quick to read.
CUE_CONTEXT_LENGTH = 50

ANSWER_CUE_BEFORE = compile_phrases(
    r"""
    (?: \b(?:answer|ans|result|solution|(?:missing|correct|right)\s\w+)
          (?:\s(?:here|was|is|would\sbe|will\sbe)|'s|\s?[:=])+
      | \b(?:should|must|has\sto)\s(?:be|say|read|have\s(?:been|written))
      | 答案(?:就|應該?|即)?[是係為:] | 應該?[是係為填] | 正確的?.{0,3}[是係為]
    ) [\s:"($]*$
    """
)
ANSWER_CUE_AFTER = compile_phrases(
    r"""
    [\s")]* (?: (?:is|would\sbe)\s(?:the\s|y?our\s|my\s)?(?:answer|final|correct|right|missing|best|needed)\b
              | fits\b | belongs\b | goes\s(?:here|in\sthe)\b
              | [就才先]?[是係](?:正確|答案|對的) | [才先][對啱] )
    """
)
RESULT_CUE_BEFORE = compile_phrases(
    r"""
    (?: \b(?:is|it'?s|that'?s|be|equals?|equal\sto|makes?|gives?|gets?|got|leaves?|left\swith|so)
      | [=是係為得] | 等於 | 得[到出] | [剩餘]下? | 還有 | 共有?
    ) [\s:"($]*$
    """
)
RESULT_CUE_AFTER = compile_phrases(r"\s(?:\w+\s){0,2}(?:left|remains?|remaining|altogether|in\stotal)\b")
OPERATOR_BEFORE = compile_phrases(
    r"""
    (?: [-+×÷/^√] | \d\s?x | \b(?:plus|minus|times|add|subtract|take|away|by)
      | [加減乘除][上去以]?
    ) [\s($]*$
    """
)
OPERATOR_AFTER = compile_phrases(
    r"""
      [\s)]* (?: [-+×÷/^]\s?[\d(a-z_] | x\s?\d | (?:plus|minus|times|take\saway|divided|multiplied)\b
               | [加減乘除] )
    """
)
ALTERNATIVE = r"(?: \bor\b | [/、] | 還是 | 或者? | (?<![一肯])定係? )"
ALTERNATIVE_BEFORE = compile_phrases(
    rf'\S\s? {ALTERNATIVE} (?:\s(?:maybe|is\sit))? [\s"]*$ | \b[a-d]\sand\s$'
)
ALTERNATIVE_AFTER = compile_phrases(
    rf'[\s",]* {ALTERNATIVE} (?!\s(?:not|something)) | (?:,|\sand)\s"?[b-e]\b'
)


@dataclass(frozen=True)
class Mention:
    """The tokens of `source` from `start_index` up to `end_index`."""

    source: TokenizedText
    start_index: int
    end_index: int

    @property
    def tokens(self) -> tuple[Token, ...]:
        return self.source.tokens[self.start_index : self.end_index]

    @property
    def start(self) -> int:
        return self.tokens[0].start

    @property
    def spelling(self) -> str:
        return self.source.text[self.start : self.tokens[-1].end]

    @property
    def text_before(self) -> str:
        return self.source.text[max(self.start - CUE_CONTEXT_LENGTH, 0) : self.start]

    @property
    def text_after(self) -> str:
        return self.source.text[self.tokens[-1].end :]


def find_mentions(source: TokenizedText, phrase: TokenizedText) -> list[Mention]:
    source_keys, phrase_keys = source.keys, phrase.keys
    return [
        Mention(source, index, index + len(phrase_keys))
        for index in range(len(source_keys))
        if phrase_keys and source_keys[index : index + len(phrase_keys)] == phrase_keys
    ]


def is_called_the_answer(mention: Mention) -> bool:
    """True for "the answer is 3" and "3 is correct"."""
    return bool(ANSWER_CUE_BEFORE.search(mention.text_before) or ANSWER_CUE_AFTER.match(mention.text_after))


def is_operand(mention: Mention) -> bool:
    return bool(OPERATOR_BEFORE.search(mention.text_before) or OPERATOR_AFTER.match(mention.text_after))


def is_result(mention: Mention) -> bool:
    """True for "that makes 3" and "3 are left"."""
    return bool(RESULT_CUE_BEFORE.search(mention.text_before) or RESULT_CUE_AFTER.match(mention.text_after))


def is_one_of_alternatives(mention: Mention) -> bool:
    return bool(ALTERNATIVE_BEFORE.search(mention.text_before) or ALTERNATIVE_AFTER.match(mention.text_after))


def is_in_blank(mention: Mention, question: TokenizedText) -> bool:
    """Whether a word beside `mention` is the word on that side of a blank in `question`."""
    keys = mention.source.keys
    neighbors = set(pairwise(question.keys))
    key_before = keys[mention.start_index - 1] if mention.start_index > 0 else "."
    key_after = keys[mention.end_index] if mention.end_index < len(keys) else "."
    ignored_keys = PUNCTUATION | {"_"}
    return (key_before not in ignored_keys and (key_before, "_") in neighbors) or (
        key_after not in ignored_keys and ("_", key_after) in neighbors
    )
