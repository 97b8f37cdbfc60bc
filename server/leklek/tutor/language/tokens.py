"""Splits text into numbers, words, Chinese characters and symbols, whatever their spelling."""

import re
import unicodedata
from dataclasses import dataclass
from fractions import Fraction
from functools import cached_property, lru_cache

from leklek.core.answer_text import CHINESE_VARIANTS, PUNCTUATION_VARIANTS
from leklek.maths.notation.chinese_numbers import CHINESE_NUMBER, convert_chinese_number
from leklek.maths.notation.english_numbers import ENGLISH_NUMBER, convert_english_number

# A turn reads the question and its steps many times.
TOKEN_CACHE_SIZE = 1024

SYMBOL_VARIANTS = str.maketrans("「」『』⁄*·。", '""""/××.')
SUPERSCRIPT = re.compile("[⁻⁰¹²³⁴-⁹]+")
VULGAR_FRACTION = re.compile("[¼-¾⅐-⅞]")
DIGIT_NUMBER = re.compile(
    r"""
      (?: (?P<whole>[0-9]{1,15}) (?:[ ]|又|[ ]and[ ]) )?
      (?P<numerator>[0-9]{1,15}) (?:[ ]?/[ ]?|[ ]over[ ]) (?P<denominator>[0-9]{1,15}) (?!\.?[0-9])
    | (?P<decimal>
        (?: [1-9][0-9]{0,2} (?:[, ][0-9]{3}){1,5} (?![0-9]) | [0-9]{1,30} ) (?:\.[0-9]{1,30})?
        | (?<![\w.)"]) \.[0-9]{1,30}
      )
    """,
    re.VERBOSE,
)
NEGATIVE_SIGN = re.compile("-|negative |minus |[負负] ?")
PERCENT_SIGN = re.compile(" ?(?:%|per ?cent(?![a-z]))")
REMAINDER_SIGN = re.compile(
    r"(?:, ?)?(?:\.{2,}|(?:with (?:a )?)?remainder(?: of| is)?|r|[餘余][數下]?[是係]?) ?"
)
WORD_OR_SYMBOL = re.compile(r"[a-z]+(?:'[a-z]+)?|\S")
OPERAND_END = re.compile(r"[b-z)_]")


@dataclass(frozen=True)
class Token:
    # A number is in digits, such as "-2 1/3" or "25%", however it was written.
    text: str
    start: int
    end: int
    value: Fraction | None = None

    @property
    def key(self) -> Fraction | str:
        """Equal for two tokens that mean the same."""
        return self.text if self.value is None else self.value


@dataclass(frozen=True)
class TokenizedText:
    # The normalised text, which the tokens' offsets index.
    text: str
    tokens: tuple[Token, ...]

    @cached_property
    def keys(self) -> tuple[Fraction | str, ...]:
        return tuple(token.key for token in self.tokens)

    @property
    def numbers(self) -> tuple[Token, ...]:
        return tuple(token for token in self.tokens if token.value is not None)


def normalize_text(text: str) -> str:
    """Return `text` in lower case, with half-width forms, single spaces and no invisible characters."""
    # NFKC alone would turn 3² into 32 and 2½ into 21/2, and a comma between digits into a separator.
    text = VULGAR_FRACTION.sub(r" \g<0>", SUPERSCRIPT.sub(r"^\g<0>", text))
    text = unicodedata.normalize("NFKC", re.sub("[，。]", r"\g<0> ", text).translate(PUNCTUATION_VARIANTS))
    text = text.translate(PUNCTUATION_VARIANTS | CHINESE_VARIANTS | SYMBOL_VARIANTS).casefold()
    return " ".join("".join(char for char in text if unicodedata.category(char) != "Cf").split())


def convert_digit_number(match: re.Match[str]) -> str:
    if match["decimal"]:
        return re.sub("[, ]", "", match["decimal"])
    return f"{match['whole'] or ''} {match['numerator']}/{match['denominator']}".lstrip()


NUMBER_SPELLINGS = (
    (CHINESE_NUMBER, convert_chinese_number),
    (DIGIT_NUMBER, convert_digit_number),
    (ENGLISH_NUMBER, convert_english_number),
)


def read_unsigned_number(text: str, start: int) -> Token | None:
    for pattern, convert_to_digits in NUMBER_SPELLINGS:
        if match := pattern.match(text, start):
            percent_sign = PERCENT_SIGN.match(text, match.end())
            try:
                digits = convert_to_digits(match) + ("%" if percent_sign else "")
                value = sum(map(Fraction, digits.rstrip("%").split()), Fraction())
            except (ValueError, ZeroDivisionError):
                return None
            return Token(
                digits, start, (percent_sign or match).end(), value / 100 if "%" in digits else value
            )
    return None


def read_token(text: str, word: re.Match[str], previous: Token | None) -> Token:
    """Return the token that starts at `word`, which it may outrun."""
    start = word.start()
    follows_number = previous is not None and previous.value is not None
    follows_operand = follows_number or (previous is not None and OPERAND_END.fullmatch(previous.text))
    sign = (REMAINDER_SIGN if follows_operand else NEGATIVE_SIGN).match(text, start)
    number = read_unsigned_number(text, sign.end()) if sign else None
    if sign and number and follows_number:
        return Token("…", start, sign.end())
    if number and number.value is not None and not follows_operand:
        return Token(f"-{number.text}", start, number.end, -number.value)
    return read_unsigned_number(text, start) or Token(word[0], start, word.end())


@lru_cache(TOKEN_CACHE_SIZE)
def tokenize_text(raw_text: str) -> TokenizedText:
    text = normalize_text(raw_text)
    tokens: list[Token] = []
    while word := WORD_OR_SYMBOL.search(text, tokens[-1].end if tokens else 0):
        tokens.append(read_token(text, word, tokens[-1] if tokens else None))
    return TokenizedText(text, tuple(tokens))
