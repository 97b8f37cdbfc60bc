"""Rewrites maths as people type or print it into the notation that the parser reads."""

import re
import unicodedata

SUBSCRIPT_DIGITS = str.maketrans("0123456789", "₀₁₂₃₄₅₆₇₈₉")

_SIGN_VARIANTS = {
    "−": "-‐‑‒–—ー",
    "×": "*✕✖⨯·⋅∗・",
    "/": "⁄∕",
    "(": "[{〔【",
    ")": "]}〕】",
    "_": "□☐▢◻○◯",
    "<": "〈‹",
    ">": "〉›",
    "≤": "⩽≦",
    "≥": "⩾≧",
    ",": "、",
}
_SIGNS = {ord(variant): sign for sign, variants in _SIGN_VARIANTS.items() for variant in variants}

# NFKC alone would turn 3² into 32 and 2½ into 21/2.
_REWRITES_BEFORE_NFKC = [
    (re.compile(r"[⁻⁰¹²³⁴⁵⁶⁷⁸⁹ⁿ]+"), r"^\g<0>"),
    (re.compile(r"[¼-¾⅐-⅞]"), r" \g<0>"),
    (re.compile(r"[₀-₉]+"), r"_\g<0> "),
    # A raised dot is a decimal point between digits, and a times sign elsewhere.
    (re.compile(r"(?<=\d)·(?=\d)"), "."),
    # A Chinese keyboard types 。 for a decimal point, and for each dot before a remainder.
    (re.compile(r"(?<=[\d。])。(?=。*\d)"), "."),
]
_REWRITES = [
    (re.compile(r"\s+"), " "),
    (re.compile(r" ?/ ?"), "/"),
    (re.compile(r" %"), "%"),
    (re.compile(r"<="), "≤"),
    (re.compile(r">="), "≥"),
    (re.compile(r"sqrt ?"), "√"),
    (re.compile(r"hk\$"), "$"),
    (re.compile(r"(?<=\d) ?又 ?(?=\d)"), " "),
    # Blanks: a run of underscores, empty brackets, or a question mark in an operand's position.
    (re.compile(r"\( ?_* ?\)|_+|(?:(?<=[=+−×÷/])|(?<=[=+−×÷] ))\?|^\?(?= ?[=+−×÷/])"), "_"),
    # Remainders and ellipses.
    (
        re.compile(
            r"""
              [ ]? (?: \.{2,} | ⋯+ | ×{3,} ) [ ]?
            | (?<=\d) ,?[ ]? (?: 餘數? | 余数? | remainder | rem | r ) [ ]? (?=\d)
            | (?<=_) [ ]? [餘余r] [ ]? (?=_)
            """,
            re.VERBOSE,
        ),
        "…",
    ),
    # A decimal without its leading zero.
    (re.compile(r"(?<![\w.)])\.(?=\d)"), "0."),
    # The letter x between two numbers.
    (re.compile(r"(?<=[\d)_%])( ?)x(?= ?[\d_$])"), r"\1×"),
]
_GROUPED_THOUSANDS = re.compile(r"(?<![\d./^_])(?<!\d,)[1-9]\d{0,2}(?:[ ,]\d{3})+(?![\d/]|,[\d_])")
_LETTER_X_BEFORE_BRACKET = re.compile(r"(?<=[\d)])( ?)x(?= ?\()")
_LOGARITHM_BASE = re.compile(r"(?<=log)_(\d+)")


def normalize_text(text: str) -> str:
    """Return `text` in lower case, with half-width characters and one spelling for each sign."""
    for pattern, replacement in _REWRITES_BEFORE_NFKC:
        text = pattern.sub(replacement, text)
    text = unicodedata.normalize("NFKC", text).lower().translate(_SIGNS)
    for pattern, replacement in _REWRITES:
        text = pattern.sub(replacement, text)
    text = _GROUPED_THOUSANDS.sub(lambda match: re.sub("[ ,]", "", match[0]), text)
    text = _LOGARITHM_BASE.sub(lambda match: match[1].translate(SUBSCRIPT_DIGITS), text)
    return _replace_times_before_brackets(text).strip()


def _replace_times_before_brackets(text: str) -> str:
    """Read the x of `2 x (3 + 4)` as a times sign, unless another letter shows that `text` is algebra."""
    arithmetic = _LETTER_X_BEFORE_BRACKET.sub(r"\1×", text)
    return text if re.search("[a-z]", arithmetic) else arithmetic
