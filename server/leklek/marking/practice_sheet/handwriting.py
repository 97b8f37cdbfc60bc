"""Read an answer box from several views, which vote. Nothing here is given the key."""

import re
import string
from dataclasses import dataclass

from leklek.marking.ocr.geometry import Pixels
from leklek.marking.ocr.recognizer import DIGITS, recognize_text
from leklek.marking.practice_sheet.boxes import BoxContent
from leklek.marking.practice_sheet.formula_reader import read_segments
from leklek.marking.practice_sheet.formula_text import format_formula
from leklek.marking.practice_sheet.formulas import split_formula
from leklek.marking.practice_sheet.readings import Reading, add_margins, elect_reading
from leklek.marking.practice_sheet.signs import find_relation
from leklek.marking.practice_sheet.types import AnswerKind

# Chinese is read with every character that the recognizer knows.
ALPHABETS = {
    AnswerKind.NUMBER: f"{DIGITS}.-/%",
    AnswerKind.RELATION: "<>=≤≥",
    AnswerKind.EXPRESSION: f"{DIGITS}+-×/()√²³⁴⁵⁶⁷⁸⁹",
    AnswerKind.OPTION: "abcd",
    AnswerKind.ENGLISH: f"{string.ascii_lowercase}'- ",
}
VARIABLE = re.compile(r"(?<![A-Za-z])[a-z](?![A-Za-z])")


@dataclass(frozen=True)
class View:
    # The paper around the handwriting, in heights of the handwriting.
    margin: float
    stretch: float


VIEWS = (View(0.15, stretch=1), View(0.3, stretch=1.3), View(0.45, stretch=1.1), View(0.2, stretch=1.6))


def read_box(content: BoxContent, kind: AnswerKind, question_text: str) -> Reading:
    if not content.strokes:
        return Reading("", support=1 if content.is_blank else 0)
    if kind is AnswerKind.RELATION and (relation := find_relation(content.strokes)):
        return Reading(relation, support=1)
    if kind is AnswerKind.NUMBER:
        return _read_formula(content, ALPHABETS[kind], is_algebra=False)
    if kind is AnswerKind.EXPRESSION:
        variables = "".join(sorted(set(VARIABLE.findall(question_text))))
        return _read_formula(content, ALPHABETS[kind] + variables, is_algebra=True)
    return _read_line(content.draw_strokes(content.strokes), ALPHABETS.get(kind))


def _read_formula(content: BoxContent, alphabet: str, is_algebra: bool) -> Reading:
    reading = read_segments(content, split_formula(content.strokes, is_algebra), alphabet)
    return Reading(format_formula(reading.text, alphabet), reading.support)


def _read_line(line: Pixels, alphabet: str | None) -> Reading:
    readings = []
    for view in VIEWS:
        margin = round(view.margin * line.shape[0])
        recognition = recognize_text(add_margins(line, 2 * margin, margin), alphabet, view.stretch)
        readings.append(Reading(recognition.text.strip(), recognition.confidence))
    return elect_reading(readings)
