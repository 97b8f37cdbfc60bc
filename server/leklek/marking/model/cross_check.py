"""Vision models tend to repair a wrong answer, or fill in a blank, while they transcribe. OCR does not."""

import re
from collections.abc import Sequence

from leklek.core.answer_text import normalize_answer_text
from leklek.marking.model.types import OcrLine

# Below this probability for any character of a line, OCR is too unreliable to dispute the model.
MIN_DISPUTING_CONFIDENCE = 0.9
# Characters of printed text on each side of the blank that locate it in an OCR line.
CONTEXT_LENGTH = 4


def is_disputed_by_ocr(question_text: str, student_answer: str, lines: Sequence[OcrLine]) -> bool:
    """Return whether OCR is sure that the question's first blank holds something else, or nothing."""
    before, _, after = question_text.partition("_")
    prefix = _keep_alphanumerics(before)[-CONTEXT_LENGTH:]
    suffix = _keep_alphanumerics(after.lstrip("_").partition("_")[0])[:CONTEXT_LENGTH]
    if not prefix or not suffix:
        return False
    readings = [
        reading
        for line in lines
        if line.confidence >= MIN_DISPUTING_CONFIDENCE
        for reading in re.findall(f"(?={prefix}(.*?){suffix})", _keep_alphanumerics(line.text))
    ]
    answer = _keep_alphanumerics(student_answer)
    return bool(readings) and not any(_is_consistent(reading, answer) for reading in readings)


def _is_consistent(ocr_reading: str, answer: str) -> bool:
    if not ocr_reading:
        return not answer
    # OCR often drops a faint character, but seldom invents one with confidence.
    return set(ocr_reading) <= set(answer)


def _keep_alphanumerics(text: str) -> str:
    return "".join(filter(str.isalnum, normalize_answer_text(text)))
