"""Numbers in English words: eighty-three, two and a half, three quarters, nought point five."""

import re

from num2words import num2words

VALUE_BY_WORD = {num2words(value): value for value in (*range(20), *range(20, 100, 10))} | {"nought": 0}
SCALE_BY_WORD = {"thousand": 1_000, "million": 1_000_000}
DENOMINATOR_BY_WORD = {"half": 2, "halve": 2, "quarter": 4, "hundredth": 100, "thousandth": 1_000} | {
    num2words(value, to="ordinal"): value for value in range(3, 100)
}


def join_words(values: range) -> str:
    return "(?:" + "|".join(word for word, value in VALUE_BY_WORD.items() if value in values) + r")(?![a-z])"


DIGIT = join_words(range(10))
BELOW_HUNDRED = (
    rf"(?:{join_words(range(20, 100))}(?:[ -]{join_words(range(1, 10))})?|{join_words(range(20))})"
)
BELOW_THOUSAND = rf"(?:(?:{BELOW_HUNDRED}|a)[ -]hundred(?:(?:[ ]and)?[ -]{BELOW_HUNDRED})?|{BELOW_HUNDRED})"
SCALED_GROUP = rf"(?:{BELOW_THOUSAND}|a)[ ](?:million|thousand)"
INTEGER = rf"(?:{SCALED_GROUP}(?:,?[ ]{SCALED_GROUP})?(?:(?:,|[ ]and)?[ ]{BELOW_THOUSAND})?|{BELOW_THOUSAND})"

ENGLISH_NUMBER = re.compile(
    rf"""
    (?: (?: (?P<whole>{INTEGER}) [ ]and[ ] )?
        (?P<numerator>{INTEGER}|an?) [ -] (?P<ordinal>{"|".join(DENOMINATOR_BY_WORD)}) s?
      | (?P<integer>{INTEGER})
        (?: [ ]point (?P<decimals>(?:[ ]{DIGIT})+) | [ ]over[ ] (?P<divisor>{INTEGER}) )?
      | half
    ) (?![a-z])
    """,
    re.VERBOSE,
)


def parse_integer(words: str) -> int:
    total = group = 0
    for word in re.findall("[a-z]+", words):
        if word in SCALE_BY_WORD:
            total, group = total + group * SCALE_BY_WORD[word], 0
        elif word == "hundred":
            group *= 100
        elif word in ("a", "an"):
            group = 1
        elif word != "and":
            group += VALUE_BY_WORD[word]
    return total + group


def convert_english_number(match: re.Match[str]) -> str:
    """Return a match of ENGLISH_NUMBER in digits."""
    if match["ordinal"]:
        fraction = f"{parse_integer(match['numerator'])}/{DENOMINATOR_BY_WORD[match['ordinal']]}"
        return f"{parse_integer(match['whole'])} {fraction}" if match["whole"] else fraction
    if not match["integer"]:
        return "1/2"
    integer = parse_integer(match["integer"])
    if match["decimals"]:
        return f"{integer}." + "".join(str(VALUE_BY_WORD[word]) for word in match["decimals"].split())
    return f"{integer}/{parse_integer(match['divisor'])}" if match["divisor"] else str(integer)
