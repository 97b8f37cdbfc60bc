"""Read an answer box from several views, which vote. Nothing here is given the key."""

import re
import string
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

import cv2

from leklek.marking.ocr.geometry import Pixels
from leklek.marking.ocr.recogniser import DIGITS, recognise_text
from leklek.marking.practice_sheet.boxes import BoxContent
from leklek.marking.practice_sheet.formulas import split_formula
from leklek.marking.practice_sheet.types import AnswerKind

# None allows every character that the recogniser knows.
ALPHABETS = {
    AnswerKind.NUMBER: f"{DIGITS}.-/%",
    AnswerKind.RELATION: "<>=≤≥",
    AnswerKind.EXPRESSION: f"{DIGITS}+-/()√",
    AnswerKind.OPTION: "ABCDabcd",
    AnswerKind.ENGLISH: f"{string.ascii_letters}' ",
    AnswerKind.CHINESE: None,
}
VARIABLE = re.compile(r"(?<![A-Za-z])[a-z](?![A-Za-z])")


@dataclass(frozen=True)
class View:
    # The paper around the handwriting, in heights of the handwriting.
    margin: float
    stretch: float


VIEWS = (View(0.15, stretch=1), View(0.3, stretch=1.3), View(0.45, stretch=1.1), View(0.2, stretch=0.8))


@dataclass(frozen=True)
class Reading:
    text: str
    # The mean confidence in `text` over the views, from 0 to 1.
    support: float


def join_readings(readings: Sequence[Reading]) -> Reading:
    return Reading(
        "".join(reading.text for reading in readings), min(reading.support for reading in readings)
    )


def read_box(content: BoxContent, kind: AnswerKind, question_text: str) -> Reading:
    if not content.strokes:
        return Reading("", support=1 if content.is_blank else 0)
    alphabet = ALPHABETS[kind]
    if kind is AnswerKind.EXPRESSION:
        alphabet = f"{alphabet}{''.join(sorted(set(VARIABLE.findall(question_text))))}"
    if kind not in (AnswerKind.NUMBER, AnswerKind.EXPRESSION):
        return _read_line(content.draw_strokes(content.strokes), alphabet)
    return join_readings(
        [
            Reading(segment, support=1)
            if isinstance(segment, str)
            else _read_line(content.draw_strokes(segment), alphabet)
            for segment in split_formula(content.strokes, has_exponents=kind is AnswerKind.EXPRESSION)
        ]
    )


def _read_line(line: Pixels, alphabet: str | None) -> Reading:
    support_by_text: defaultdict[str, float] = defaultdict(float)
    for view in VIEWS:
        margin = round(view.margin * line.shape[0])
        crop = cv2.copyMakeBorder(
            line, margin, margin, 2 * margin, 2 * margin, cv2.BORDER_CONSTANT, value=(255,)
        )
        recognition = recognise_text(crop, alphabet, view.stretch)
        support_by_text[recognition.text.strip()] += recognition.confidence / len(VIEWS)
    text = max(support_by_text, key=support_by_text.__getitem__)
    # Letter case and spacing vary between views of the same word.
    spellings = [other for other in support_by_text if fold_spelling(other) == fold_spelling(text)]
    return Reading(text, sum(support_by_text[spelling] for spelling in spellings))


def fold_spelling(text: str) -> str:
    return text.replace(" ", "").casefold()
