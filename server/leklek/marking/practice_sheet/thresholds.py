"""How well supported a reading must be for its verdict to stand. Below that, the item is unsure."""

import math
import re

from leklek.core.answer_text import LETTER_CASE_TOPICS
from leklek.core.school import Subject
from leklek.marking.practice_sheet.handwriting import ALPHABETS
from leklek.marking.practice_sheet.readings import fold_spelling
from leklek.marking.practice_sheet.types import AnswerKind
from leklek.marking.second_reading import list_deletions
from leklek.marking.types import MarkedItem, Verdict

# A misreading seldom produces the right answer, so a tick needs little. Chinese needs more for both,
# because it has thousands of characters, many of them one stroke apart.
MIN_TICK_SUPPORTS = {Subject.MATHS: 0.1, Subject.ENGLISH: 0.1, Subject.CHINESE: 0.5}
MIN_CROSS_SUPPORTS = {Subject.MATHS: 0.5, Subject.ENGLISH: 0.7, Subject.CHINESE: 0.95}
# For a wrong answer that a common misreading of the right one would explain.
MIN_NEAR_MISS_SUPPORT = 0.995
# What some people's handwriting is taken for, such as a crossed 7 or a closed 4.
SIMILAR_SHAPES = {
    "0": "6",
    "1": "47",
    "4": "19",
    "5": "9",
    "6": "04",
    "7": "124",
    "9": "4",
    "b": "6",
    "q": "9g",
    "y": "49",
    "l": "i",
    "cl": "d",
    "rn": "m",
}


def get_min_support(item: MarkedItem, subject: Subject) -> float:
    if subject is Subject.ENGLISH and item.student_answer and _depends_on_unread_details(item):
        return math.inf
    if item.verdict is Verdict.CORRECT:
        return MIN_TICK_SUPPORTS[subject]
    keys = map(fold_spelling, (item.correct_answer, *item.accepted_answers))
    is_near_miss = any(fold_spelling(item.student_answer) in _list_misreadings(key) for key in keys)
    return MIN_NEAR_MISS_SUPPORT if is_near_miss else MIN_CROSS_SUPPORTS[subject]


def _depends_on_unread_details(item: MarkedItem) -> bool:
    """English is read without capitals, digits or most punctuation."""
    has_unread_character = not set(item.correct_answer.lower()) <= set(ALPHABETS[AnswerKind.ENGLISH])
    return has_unread_character or item.topic_code in LETTER_CASE_TOPICS


def _list_misreadings(key: str) -> list[str]:
    substitutions = [
        key[: match.start()] + lookalike + key[match.end() :]
        for shape, lookalikes in SIMILAR_SHAPES.items()
        for match in re.finditer(shape, key)
        for lookalike in lookalikes
    ]
    without_exponents = re.sub(r"\^\d+", "", key)
    return [*substitutions, *list_deletions(key), without_exponents]
