"""The other ways to say a stored answer: without its unit, as an option's words, as a symbol's name."""

import re

from leklek.tutor.language.patterns import compile_phrases
from leklek.tutor.language.tokens import Token, normalize_text, tokenize_text

NAMES_BY_SYMBOL = {
    ",": ("comma", "逗號"),
    ".": ("full stop", "句號"),
    "?": ("question mark", "問號"),
    "!": ("exclamation mark", "感歎號", "感嘆號"),
    ":": ("colon", "冒號"),
    ";": ("semicolon", "分號"),
    "、": ("頓號",),
    ">": ("greater than", "大於"),
    "<": ("less than", "小於"),
}
OPTION_LABEL = re.compile(r"(?<![A-Za-z])[(（]?([A-E])[.)）．、:：]")
QUANTITY_PREFIX = compile_phrases(r"(?:[a-z]\s?=\s?)? (?:(?:hk)?\$\s?)?")
# A single letter is a variable, unless it is metres, grams or litres after a space.
UNIT = compile_phrases(
    r"(?: (?:\s[a-z]{2,}\b | [ckm][mgl]\b | \s[mgl] | \s?[\u4e00-\u9fff] | °c? | /[hs])+ (?:\^[23])? )? \.?"
)


def find_quantity(answer: str) -> Token | None:
    """Return the number of an answer such as "83", "x = −2", "$4.50" or "12 cm"."""
    source = tokenize_text(answer)
    if not source.numbers:
        return None
    number = source.numbers[0]
    prefix, suffix = source.text[: number.start], source.text[number.end :]
    # In words, a number followed by more text is a phrase: 一枝, "one day".
    if suffix and not re.search("[0-9]", source.text):
        return None
    return number if QUANTITY_PREFIX.fullmatch(prefix) and UNIT.fullmatch(suffix) else None


def list_option_forms(answer: str, question_text: str) -> list[str]:
    """Return the letter and the words of the option that `answer` names, if the question lists options."""
    _stem, *parts = OPTION_LABEL.split(question_text)
    for letter, raw_words in zip(parts[::2], parts[1::2], strict=True):
        words = raw_words.strip(" \n\u3000,;.，；。")
        spellings = (letter, words, f"{letter}. {words}")
        if words and len(parts) > 2 and normalize_text(answer) in map(normalize_text, spellings):
            return [letter, words]
    return []


def list_answer_names(answer: str, question_text: str) -> list[str]:
    return [*NAMES_BY_SYMBOL.get(normalize_text(answer), ()), *list_option_forms(answer, question_text)]


def list_answer_forms(answers: tuple[str, ...], question_text: str) -> list[str]:
    forms: list[str] = []
    for answer in answers:
        forms.append(answer.rstrip(".。!！?？") or answer)
        forms += list_answer_names(answer, question_text)
    return list(dict.fromkeys(forms))


def is_number_to_convert(digits: str, question_text: str, answers: tuple[str, ...]) -> bool:
    """True for the 0.5 of "Write 0.5 as a fraction", which has the answer's value but not its form."""
    question_numbers = {token.text for token in tokenize_text(question_text).numbers}
    answer_numbers = {token.text for answer in answers for token in tokenize_text(answer).numbers}
    return bool(answer_numbers) and digits in question_numbers - answer_numbers
