"""The misreadings that can recur in every crop alike, so that no vote rules them out."""

import re

from leklek.marking.layouts.fields import Layout
from leklek.marking.second_reading import list_deletions
from leklek.marking.structure.questions import Question

# What a character is taken for in some handwriting: a crossed 7, a closed 4, an R for the remainder.
SIMILAR_CHARACTERS = {
    "0": "6",
    "1": "7",
    "3": "5",
    "4": "9",
    "5": "3",
    "6": "04",
    "7": "12",
    "9": "47",
    "…": ".128",
}
_POSSIBLE_EXPONENT = re.compile(r"(?<=[\d)])[23](?![\d./])")


def list_answer_misreadings(text: str) -> list[str]:
    """Return what a correctly written `text` may be read as."""
    clipped = [part for index in range(1, len(text)) for part in (text[:index], text[index:])]
    with_frame_edge = [f"{text[:index]}1{text[index:]}" for index in range(len(text) + 1)]
    with_speck = [f"{text[:index]}.{text[index:]}" for index in range(1, len(text))]
    with_similar_character = [
        text[:index] + other + text[index + 1 :]
        for index, character in enumerate(text)
        for other in SIMILAR_CHARACTERS.get(character, "")
    ]
    return list_deletions(text) + clipped + with_frame_edge + with_speck + with_similar_character


def list_intended_questions(text: str, question: Question, layout: Layout) -> list[str]:
    """Return what the question read as `text` is if a power, its number or a carry was mistaken."""
    texts = [text.replace("^", ""), re.sub(r"^\d{1,2}[. ](?=\d)|^\(\d+\)", "", text)]
    texts += [
        f"{text[: match.start()]}^{text[match.start() :]}" for match in _POSSIBLE_EXPONENT.finditer(text)
    ]
    if question.number_label:
        texts.append(f"{question.number_label}.{text}")
    elif question.numbers:
        texts += [text[1:], text[2:]]
    if layout is Layout.VERTICAL:
        texts += [re.sub(r"(?<= )\d(?=\d+ =)", "", text), text.replace(".", "")]
    return texts
