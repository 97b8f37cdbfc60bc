"""Comparisons of text that hold in any subject. Grammar and spelling are the model's to judge."""

import re

from leklek.core.answer_text import ASCII_BY_FULL_WIDTH, CHINESE_VARIANTS, PUNCTUATION_VARIANTS

CHARACTER_VARIANTS = ASCII_BY_FULL_WIDTH | PUNCTUATION_VARIANTS | CHINESE_VARIANTS
OPTION_LABEL_PATTERN = re.compile(r"\(?(?P<letter>[A-Za-z])(?:[.)](?: .*)?)?")


def normalize_characters(text: str) -> str:
    """Unlike `normalize_answer_text`, keep letter case and punctuation, which a question may test."""
    return " ".join(text.translate(CHARACTER_VARIANTS).split())


def find_option_label(answer: str) -> str | None:
    """Return "B" for "b", "(B)" or "B. Tides"."""
    match = OPTION_LABEL_PATTERN.fullmatch(normalize_characters(answer))
    return match["letter"].upper() if match else None


def contains_phrase(text: str, phrase: str) -> bool:
    """Return whether `phrase` occurs other than inside a longer Latin word or number."""
    pattern = rf"(?<![A-Za-z0-9]){re.escape(normalize_characters(phrase))}(?![A-Za-z0-9])"
    return re.search(pattern, normalize_characters(text)) is not None
