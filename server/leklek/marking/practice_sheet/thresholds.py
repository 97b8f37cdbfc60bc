"""How well supported a reading must be for its verdict to stand. Below that, the item is unsure."""

import math
import re

from leklek.core.answer_text import LETTER_CASE_TOPICS
from leklek.core.school import Subject
from leklek.marking.practice_sheet.handwriting import ALPHABETS
from leklek.marking.practice_sheet.readings import fold_spelling
from leklek.marking.practice_sheet.types import AnswerKind, SheetQuestion
from leklek.marking.second_reading import list_deletions
from leklek.marking.types import MarkedItem, Verdict

# A misreading seldom produces the right answer, so a tick needs little. Chinese needs more for both,
# because it has thousands of characters, many of them one stroke apart.
MIN_TICK_SUPPORTS = {Subject.MATHS: 0.03, Subject.ENGLISH: 0.03, Subject.CHINESE: 0.5}
MIN_CROSS_SUPPORTS = {Subject.MATHS: 0.4, Subject.ENGLISH: 0.55, Subject.CHINESE: 0.95}
# For a wrong answer that a common misreading of the right one would explain.
MIN_NEAR_MISS_SUPPORT = 0.99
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
    "f": "t",
    "l": "i",
    "n": "z",
    "v": "u",
    "cl": "d",
    "rn": "m",
}
THOUSANDS_SEPARATOR = re.compile(r"\.(?=\d{3}\b)")


def get_min_support(item: MarkedItem, question: SheetQuestion, subject: Subject) -> float:
    if item.student_answer and _depends_on_unread_details(item, question, subject):
        return math.inf
    if item.verdict is Verdict.CORRECT:
        return MIN_TICK_SUPPORTS[subject]
    return MIN_NEAR_MISS_SUPPORT if _is_near_miss(item, question, subject) else MIN_CROSS_SUPPORTS[subject]


def _depends_on_unread_details(item: MarkedItem, question: SheetQuestion, subject: Subject) -> bool:
    if subject is Subject.ENGLISH:
        # English is read without capitals, digits or most punctuation.
        has_unread_character = not set(question.answer.lower()) <= set(ALPHABETS[AnswerKind.ENGLISH])
        return has_unread_character or question.topic_code in LETTER_CASE_TOPICS
    # On one line, 1 1/2 is read as 11/2, and 1,000 as 1.000.
    answer = THOUSANDS_SEPARATOR.sub("", fold_spelling(item.student_answer))
    return item.verdict is Verdict.INCORRECT and answer == fold_spelling(question.answer)


def _is_near_miss(item: MarkedItem, question: SheetQuestion, subject: Subject) -> bool:
    answer = fold_spelling(item.student_answer)
    if subject is Subject.CHINESE and not answer.isascii():
        # A misreading seldom lands on a printed option, unless the options are meant to look alike.
        return answer not in question.text or question.topic_code == "chinese.confusable_characters"
    keys = (question.answer, *question.accepted_answers)
    return any(answer in _list_misreadings(fold_spelling(key)) for key in keys)


def _list_misreadings(key: str) -> list[str]:
    substitutions = [
        key[: match.start()] + lookalike + key[match.end() :]
        for shape, lookalikes in SIMILAR_SHAPES.items()
        for match in re.finditer(shape, key)
        for lookalike in lookalikes
    ]
    without_exponents = re.sub(r"\^\d+", "", key)
    return [*substitutions, *list_deletions(key), without_exponents]
