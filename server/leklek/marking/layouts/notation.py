"""Convert what the recognizer outputs into the notation of leklek.maths."""

import re
import unicodedata

from leklek.marking.ocr.lines import Line

SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹"
_THOUSANDS_COMMA = re.compile(r"(?<=\d),(?=\d{3}(?!\d))")
# A dot of the sign that is read a second time.
_DIVISION_SIGN_DOT = re.compile(r"(?<=÷)[.·]|[.·](?=÷)")
UNIT = r"(?:[kcm]?m|k?g|m?[Ll]|公里|厘米|毫米|米|公斤|千克|克|毫升|升|元|角)"

# Both tables map one character to one, so that indexes into a line's text stay valid.
_VARIANTS = str.maketrans(
    "０１２３４５６７８９±＋－−–—＝≠（）［］＜＞％．：？✕*", "0123456789++----==()[]<>%.:?××"
)
_HANDWRITTEN_SIGNS = str.maketrans("十t一二xX:", "++-=××=")
# A slash that lacks a term on one side.
_SLANTED_ONE = re.compile(r"(?<![\w)])(?<![\w)] )/|(?<=\d)/(?= *[-+×÷=)])")
_HANDWRITTEN_SIGN = re.compile(
    r"""
      (?: ^ | (?<=[\d)%]) ) \s* [十t一二] (?= \s* (?:[\d(]|$) )
    | (?: ^ | (?<=[\d)%]) ) \s* [xX] (?= \s* [\d(] )   # anywhere else, x is the unknown
    | ^ [xX] $
    | ^ : (?= \s* [\d(] )
    """,
    re.VERBOSE,
)


def normalize_line(line: Line) -> Line:
    text = line.text.translate(_VARIANTS)
    if "=" in text:
        text = _SLANTED_ONE.sub("1", _THOUSANDS_COMMA.sub(" ", _DIVISION_SIGN_DOT.sub(" ", text)))
    return line.with_text(_HANDWRITTEN_SIGN.sub(lambda match: match[0].translate(_HANDWRITTEN_SIGNS), text))


def format_maths(text: str) -> str:
    """Space an expression evenly. Only a mixed number keeps a space between its digits."""
    text = re.sub(r"(?<!\d) | (?!\d+/)", "", " ".join(text.split()))
    text = re.sub(r"(?<=\d)(?:[.…·]{2,}|…|[Rr餘余])(?=\d)", "…", text)
    text = re.sub(r"(?<=[\w)\]%])[-+×÷=<>]|(?<=[\d%])_(?=\d)", r" \g<0> ", text)
    text = re.sub(rf"[{SUPERSCRIPTS}]+", lambda match: "^" + unicodedata.normalize("NFKC", match[0]), text)
    text = re.sub(rf"(?<=[\d_])(?=[a-zL]){UNIT}\b", r" \g<0>", text)
    return re.sub(r"(?<=[^\W\d]):", ": ", text).replace("-", "−").strip()
