"""Split an answer into what is printed and the boxes that the child fills in."""

import re
from dataclasses import dataclass

from leklek.core.school import Subject
from leklek.marking.practice_sheet.types import BLANK, AnswerKind

NUMBER = r"−?\d+(?:\.\d+|(?: \d+)?/\d+)?%?"
RELATION = r"[<>≤≥]|^=$"
BOXED_PART = re.compile(f"{NUMBER}|{RELATION}")
# Numbers with nothing between them but wording that gives no part of the answer away.
LABELED_NUMBERS = re.compile(
    r"""
    \$? _ 元?                                                   # a number, a relation or a price
    | _…_                                                      # a quotient and its remainder
    | [a-z]\ _\ _                                              # the solution of an inequality
    | [a-z]\ =\ _ (?: (?: , | \ or | \ 或 ) \ [a-z]\ =\ _ )?    # the solutions of equations
    """,
    re.VERBOSE,
)
OPTION_LETTER = re.compile("[A-D]")


@dataclass(frozen=True)
class AnswerFormat:
    # The whole answer with one blank for each box, such as "x = _, y = _".
    template: str
    kinds: tuple[AnswerKind, ...]
    # What belongs in each box.
    parts: tuple[str, ...]


def find_answer_format(answer: str, subject: Subject) -> AnswerFormat:
    template = BOXED_PART.sub(BLANK, answer)
    if template == BLANK or (subject is Subject.MATHS and LABELED_NUMBERS.fullmatch(template)):
        parts = tuple(BOXED_PART.findall(answer))
        kinds = tuple(
            AnswerKind.RELATION if re.match(RELATION, part) else AnswerKind.NUMBER for part in parts
        )
        return AnswerFormat(template, kinds, parts)
    return AnswerFormat(BLANK, (_find_kind(answer, subject),), (answer,))


def _find_kind(answer: str, subject: Subject) -> AnswerKind:
    if subject is Subject.MATHS:
        return AnswerKind.EXPRESSION
    if subject is Subject.ENGLISH:
        return AnswerKind.ENGLISH
    return AnswerKind.OPTION if OPTION_LETTER.fullmatch(answer) else AnswerKind.CHINESE
