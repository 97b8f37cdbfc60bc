"""Turn the symbols that were read into the notation of leklek.maths."""

import re

from leklek.marking.practice_sheet.formulas import DESCENDER_MARK

# Where two factors meet, their brackets often touch and are read as one.
MERGED_BRACKETS = re.compile(r"(?<=[-+]\d)[()](?=\d*[a-z])")
FORMULA_REWRITES = [
    # Each digit of an exponent is marked as raised.
    (re.compile(r" \^"), ""),
    # A slash that lacks an operand, or follows a decimal point, is a slanted 1.
    (re.compile(r"(?<![\w)])/|/(?![\w(√])"), "1"),
    (re.compile(r"(\.\d*)/"), r"\g<1>1"),
    # So is a bracket that stands where a term belongs.
    (re.compile(r"(?<=[-+]) ?[()](?=\)|$)"), "1"),
    # The terms of a stacked fraction are bracketed, which a single term does not need.
    (re.compile(r"\((\d+|[a-z])\)"), r"\1"),
    # Anything looks raised beside a descender, and an exponent that touches its letter does not.
    (re.compile(r"\^(?!\d)"), ""),
    (re.compile(r"(?<=[a-z])(?=\d)"), "^"),
    # Operators are spaced, and the hyphen is a minus sign.
    (re.compile(r"(?<=[\w)]) *([-+]) *"), r" \1 "),
    (re.compile(r"^- "), "-"),
    (re.compile("-"), "−"),
]


def format_formula(symbols: str, alphabet: str) -> str:
    tailed_letter = next((letter for letter in "yq" if letter in alphabet), r"\1")
    text = re.sub(f"{DESCENDER_MARK}([49])", tailed_letter, symbols).replace(DESCENDER_MARK, "")
    if text.count("(") != text.count(")"):
        text = MERGED_BRACKETS.sub(")(", text, count=1)
    for pattern, replacement in FORMULA_REWRITES:
        text = pattern.sub(replacement, text)
    return text.strip()
