"""Compares an answer with its key, ignoring the differences that a teacher would ignore."""

import re
from collections.abc import Iterable

# NFKC is not used, because it would also turn 3² into 32 and 2½ into 21⁄2.
ASCII_BY_FULL_WIDTH = {code_point + 0xFEE0: code_point for code_point in range(0x21, 0x7F)}
PUNCTUATION_VARIANTS = str.maketrans("‘’ʼ`´“”–−", "'''''\"\"--")
# Traditional forms of one character. A Simplified character is a different answer.
CHINESE_VARIANTS = str.maketrans(
    "裡群峰衛麵床線說溫戶閱悅脫稅鉤啓爲衆", "裏羣峯衞麪牀綫説温户閲悦脱税鈎啟為眾"
)

VARIANT_OF_ZHE = re.compile(
    r"""
    (?<![顯名]) 著 (?![名作])  # 著 stands for 着, except in 顯著, 名著, 著名 and 著作
    """,
    re.VERBOSE,
)
INSIGNIFICANT_SPACE = re.compile(
    r"""
    (?<![A-Za-z0-9]) [ ] | [ ] (?![A-Za-z0-9])  # any space that does not separate two words or numbers
    """,
    re.VERBOSE,
)
FINAL_PUNCTUATION = ".。!?,;"
# Topics that test what is otherwise ignored.
LETTER_CASE_TOPICS = ("english.letter_case", "english.punctuation")
PUNCTUATION_TOPICS = ("english.punctuation", "chinese.punctuation")


def normalize_answer_text(text: str, topic_code: str | None = None) -> str:
    text = text.translate(ASCII_BY_FULL_WIDTH).translate(PUNCTUATION_VARIANTS | CHINESE_VARIANTS)
    if topic_code not in LETTER_CASE_TOPICS:
        text = text.casefold()
    text = INSIGNIFICANT_SPACE.sub("", " ".join(text.split()))
    text = VARIANT_OF_ZHE.sub("着", text)
    # Without words, the punctuation marks are the whole answer.
    has_words = any(character.isalnum() for character in text)
    return text.rstrip(FINAL_PUNCTUATION) if has_words and topic_code not in PUNCTUATION_TOPICS else text


def is_accepted_answer(answer: str, accepted_answers: Iterable[str], topic_code: str | None = None) -> bool:
    """A blank `answer` is never accepted."""
    normalized_answer = normalize_answer_text(answer, topic_code)
    normalized_keys = (normalize_answer_text(key, topic_code) for key in accepted_answers)
    return normalized_answer != "" and normalized_answer in normalized_keys
