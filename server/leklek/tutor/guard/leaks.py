"""Decides whether a text gives away an exercise's answer."""

import re
from collections import Counter
from fractions import Fraction

from leklek.tutor.language.answer_forms import find_quantity, is_number_to_convert, list_answer_forms
from leklek.tutor.language.common_words import is_incidental
from leklek.tutor.language.mentions import (
    Mention,
    find_mentions,
    is_called_the_answer,
    is_in_blank,
    is_one_of_alternatives,
    is_operand,
    is_result,
)
from leklek.tutor.language.patterns import PUNCTUATION, compile_phrases
from leklek.tutor.language.tokens import TokenizedText, tokenize_text
from leklek.tutor.types import Exercise

# Tokens around a mention that must match the question for it to be a quotation: "6 −" in "6 − 3".
QUOTATION_CONTEXT_TOKENS = 2

# Separates the blanks of one answer, or the roots of an equation.
ANSWER_PART_SEPARATOR = re.compile(r"[;；]|(?<=\d)\s*(?:or|或|,(?= ?[a-z] ?=))\s*")
PERCENTAGE = re.compile("[%％]|per ?cent|百分")
GIVEN_NUMBER_CUE_BEFORE = compile_phrases(
    r"""
    (?: \b(?:back|on|of|from|into|between|among|many|out|up|draw|remove|move|the)
      | \b(?:start\s(?:at|with)|(?:add|subtract|tak|remov|us)ing)
      | [拿取]走 | [吃去劃拿]掉 | 分[成給] | [從數每把個畫] | 伸出 | 收起 | \d(?:[,、和]|\sand)
    ) \s?$
    """
)
SELECTION_CUE_BEFORE = compile_phrases(
    r"(?: \b(?:choose|pick|select|circle|tick|go\swith) | [選揀]擇? ) [\s\"(]*$"
)
GIVEN_NUMBER_CUE_AFTER = compile_phrases(r"[a-z(] | \s(?:more|less|fewer)\b | \s?的乘")


def list_secrets(exercise: Exercise) -> list[TokenizedText]:
    """Return every phrase that gives away the answer, or one blank or root of it."""
    secrets: list[str] = []
    for form in list_answer_forms(exercise.answers, exercise.text):
        for part in filter(None, ANSWER_PART_SEPARATOR.split(form)):
            quantity = find_quantity(part.replace("±", ""))
            secrets.append(quantity.text if quantity else part)
            if quantity and PERCENTAGE.search(exercise.printed_text + part):
                secrets += [quantity.text.rstrip("%"), quantity.text.rstrip("%") + "%"]
    return [tokenize_text(secret) for secret in dict.fromkeys(secrets)]


def count_terms(keys: tuple[Fraction | str, ...]) -> Counter[Fraction | str]:
    return Counter(key for key in keys if key not in ("+", "×"))


def find_reorderings(source: TokenizedText, secret: TokenizedText) -> list[Mention]:
    """Find an expression with its terms or factors in any order: 3 + 2x for 2x + 3."""
    keys, length, terms = source.keys, len(secret.keys), count_terms(secret.keys)
    return [
        Mention(source, index, index + length)
        for index in range(len(keys) - length + 1)
        if count_terms(keys[index : index + length]) == terms
    ]


def is_quotation(mention: Mention, question: TokenizedText) -> bool:
    source = mention.source
    length = len(mention.tokens) + QUOTATION_CONTEXT_TOKENS
    start_indexes = range(max(mention.start_index - QUOTATION_CONTEXT_TOKENS, 0), mention.start_index + 1)
    windows = (source.tokens[index : index + length] for index in start_indexes)
    return any(
        find_mentions(question, TokenizedText(source.text, window))
        for window in windows
        if len(window) == length
        and any(token.text not in PUNCTUATION for token in window if token not in mention.tokens)
    )


def is_given_number(mention: Mention) -> bool:
    """True for the 3 of 6 − 3 in "count back 3", but not in "that leaves 3" or "3 + 3 = 6"."""
    value = mention.tokens[0].value
    is_repeated = value in mention.source.keys[mention.end_index : mention.end_index + 3]
    if value is None or is_repeated:
        return False
    has_cue = GIVEN_NUMBER_CUE_BEFORE.search(mention.text_before) or GIVEN_NUMBER_CUE_AFTER.match(
        mention.text_after
    )
    return is_operand(mention) or (bool(has_cue) and not is_result(mention))


def is_student_answer(mention: Mention, exercise: Exercise) -> bool:
    """True for "you wrote 2/4", where the child had the value but not the form or the unit."""
    student_answer = tokenize_text(exercise.student_answer)
    return not is_called_the_answer(mention) and any(
        quotation.spelling == student_answer.text
        and quotation.start_index <= mention.start_index
        and mention.end_index <= quotation.end_index
        for quotation in find_mentions(mention.source, student_answer)
    )


def is_leak(mention: Mention, secret: TokenizedText, exercise: Exercise) -> bool:
    question = tokenize_text(exercise.printed_text)
    if is_student_answer(mention, exercise):
        return False
    if is_incidental(mention):
        return is_in_blank(mention, question) and not is_quotation(mention, question)
    if is_called_the_answer(mention) or not find_mentions(question, secret):
        return True
    # The question itself contains the answer, so a mention is harmless where it only refers to the question.
    is_unconverted = is_number_to_convert(mention.tokens[0].text, exercise.text, exercise.answers)
    if is_unconverted or is_one_of_alternatives(mention):
        return False
    if is_quotation(mention, question):
        return SELECTION_CUE_BEFORE.search(mention.text_before) is not None
    return is_in_blank(mention, question) or not is_given_number(mention)


def reveals_answer(text: str, exercise: Exercise) -> bool:
    source = tokenize_text(text)
    for secret in list_secrets(exercise):
        is_expression = any(key in ("+", "×", "(") for key in secret.keys)
        mentions = find_reorderings(source, secret) if is_expression else find_mentions(source, secret)
        if any(is_leak(mention, secret, exercise) for mention in mentions):
            return True
    return False
