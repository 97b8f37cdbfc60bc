"""Tells whether a child's message, in any wording, gives one of an exercise's answers."""

import re

from leklek.core.answer_text import (
    LETTER_CASE_TOPICS,
    PUNCTUATION_TOPICS,
    is_accepted_answer,
    normalize_answer_text,
)
from leklek.maths.units import UNIT_PATTERN, UNITS_BY_SPELLING, Unit
from leklek.tutor.language.answer_forms import find_quantity, list_answer_forms, list_answer_names
from leklek.tutor.language.claims import find_conclusion, is_negated, list_claimed_numbers, strip_filler
from leklek.tutor.language.common_words import PHRASE_END, is_incidental
from leklek.tutor.language.mentions import (
    ANSWER_CUE_AFTER,
    Mention,
    find_mentions,
    is_in_blank,
    is_one_of_alternatives,
)
from leklek.tutor.language.patterns import compile_phrases
from leklek.tutor.language.tokens import Token, tokenize_text
from leklek.tutor.types import Exercise

UNIT = re.compile(f" ?(?P<spelling>{UNIT_PATTERN})(?![a-z])")
NOT_INSIDE_WORD = "(?:(?<![A-Za-z])|(?![A-Za-z]))"
# The 4 of "2x = 4" is not the value of x.
UNSOLVED_EQUATION_BEFORE = compile_phrases(
    r"(?: (?:[\d/-]|[-+]\s)[xy] | (?<!\d)(?<!\d\s)\b[xy]\s?[-+×÷/^][^=,]* | \d[xy]\s?[-+][^=,]* ) \s?=\s?$"
)
# These extend an answer into a different one: "has went", "more bigger", "3 + 2x", "2x + 3".
EXTENSION_BEFORE = compile_phrases(
    r"""
      (?: \b(?:has|have|had|did|does|will|were|are|more|most|(?<!it\s)(?<!answer\s)was)\s
        | (?:\d|[-+×÷/^√)])\s? | \b[xy]\s? | [\dxy)]\( )$
    """
)
EXTENSION_AFTER = compile_phrases(r"\s?(?:[-+×÷/^(]\s?[\dxy]|\d|[xy]\b) | \.\d")


def find_unit(text_after_number: str) -> Unit | None:
    match = UNIT.match(text_after_number)
    return UNITS_BY_SPELLING[match["spelling"]] if match else None


def find_stated_number(message: str, answer: str, expected: Token, exercise: Exercise) -> str | None:
    given_text = f"{exercise.printed_text} ; {exercise.student_answer}"
    conclusion = find_conclusion(list_claimed_numbers(message), given_text)
    if conclusion is None:
        return None
    if "=" in exercise.answers[0] and UNSOLVED_EQUATION_BEFORE.search(conclusion.text_before):
        return None
    unit, expected_unit = (
        find_unit(conclusion.text_after),
        find_unit(tokenize_text(answer).text[expected.end :]),
    )
    if unit and expected_unit and unit != expected_unit:
        return None
    [number] = conclusion.tokens
    if f"{number.text}%" == expected.text:
        return expected.text
    return number.text if number.value == expected.value else None


def is_proposed_as_answer(mention: Mention, exercise: Exercise) -> bool:
    before, after = mention.text_before, mention.text_after
    if is_negated(mention) or is_one_of_alternatives(mention) or EXTENSION_AFTER.match(after):
        return False
    question = tokenize_text(exercise.text)
    if EXTENSION_BEFORE.search(before):
        # In "She has _ (go)", the auxiliary is the question's own.
        word_before = mention.source.tokens[mention.start_index - 1].text
        return bool(find_mentions(question, tokenize_text(f"{word_before} _")))
    if is_in_blank(mention, question):
        return True
    # One Chinese character or sign before further text is part of another word: 多 in 多少.
    is_fragment = len(mention.spelling) == 1 and not (
        PHRASE_END.match(after) or ANSWER_CUE_AFTER.match(after)
    )
    return not is_incidental(mention) and not is_fragment


def states_phrase(message: str, phrase: str, exercise: Exercise) -> bool:
    source = tokenize_text(message)
    mentions = find_mentions(source, tokenize_text(phrase))
    if not mentions or not is_proposed_as_answer(mentions[-1], exercise):
        return False
    # "Went? No, goed" ends on the written answer again.
    repeats = find_mentions(tokenize_text(mentions[-1].text_after), tokenize_text(exercise.student_answer))
    return all(is_negated(repeat) or is_incidental(repeat) for repeat in repeats)


def find_stated_answer(message: str, exercise: Exercise) -> str | None:
    """Return the answer that `message` gives, if it is right. A number keeps the child's form."""
    core = strip_filler(message)
    for form in list_answer_forms(exercise.answers, exercise.text):
        if is_accepted_answer(message, [form]) or is_accepted_answer(core, [form]):
            return form
        if quantity := find_quantity(form):
            if number := find_stated_number(message, form, quantity, exercise):
                return number
        elif states_phrase(message, form, exercise):
            return form
    return None


def has_tested_spelling(message: str, exercise: Exercise, topic_code: str | None) -> bool:
    """False if the topic tests letter case or punctuation, and `message` differs from the answer in those."""
    if topic_code not in LETTER_CASE_TOPICS + PUNCTUATION_TOPICS:
        return True
    text = normalize_answer_text(message, topic_code)
    forms = (
        form for answer in exercise.answers for form in (answer, *list_answer_names(answer, exercise.text))
    )
    patterns = (re.escape(normalize_answer_text(form, topic_code)) for form in forms)
    return any(re.search(f"{NOT_INSIDE_WORD}{pattern}{NOT_INSIDE_WORD}", text) for pattern in patterns)


def is_other_numeral(message: str, exercise: Exercise) -> bool:
    """True if every answer is a number in words, such as 二 or "two", and `message` spells none of them."""
    answers = [tokenize_text(answer).text for answer in exercise.answers]
    are_number_words = all(find_quantity(answer) and not re.search("[0-9]", answer) for answer in answers)
    return are_number_words and not any(answer in tokenize_text(message).text for answer in answers)
