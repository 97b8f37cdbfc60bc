"""Reads a child's written answer and judges a numeric one."""

import re
from dataclasses import dataclass
from fractions import Fraction

from leklek.core.school import Grade
from leklek.maths.evaluation import evaluate_node
from leklek.maths.limits import MAX_TEXT_LENGTH, NotComputableError
from leklek.maths.notation.normalizer import normalize_text
from leklek.maths.notation.numbers import Number, NumberForm
from leklek.maths.notation.parser import parse_expression, parse_literal
from leklek.maths.steps import SIGN_NAMES
from leklek.maths.types import AnswerCheck

# Reducing fractions is taught in P4 (unit 4N6).
FIRST_GRADE_TO_SIMPLIFY = Grade.P4

_ANSWER_LABEL = re.compile(r"^(?:answer|ans|答案|答)[:. ]*|^[=≈∴] ?(?=.)")
_CHINESE_DIGITS = "零〇一二兩三四五六七八九十百千萬億點"
_CHINESE_NUMBER = re.compile(
    rf"""(?P<minus>負)?
    (?:(?P<whole>[{_CHINESE_DIGITS}]+)又)?
    (?:(?P<denominator>[{_CHINESE_DIGITS}]+)分之)?
    (?P<numerator>[{_CHINESE_DIGITS}]+)""",
    re.VERBOSE,
)
_NUMBER_WITH_UNIT = re.compile(
    rf"""\$?\ ?(?P<number>[−+]?[\d./% ]*[\d%])
    (?: \ ?(?:[ck]?m|mm|k?g|m?l)(?:\^[23])?         # a metric symbol
      | \ [a-z]{{3,}}                               # an English noun
      | \ ?(?![{_CHINESE_DIGITS}半])[一-鿿]{{1,4}}  # a Chinese measure word or unit
    )?""",
    re.VERBOSE,
)
_REMAINDER = re.compile(r"(?P<quotient>[0-9]+)…(?P<remainder>[0-9]+)")


@dataclass(frozen=True)
class WholeQuotient:
    quotient: int
    remainder: int


def normalize_input(text: str) -> str:
    """Normalise a question, answer or line, without its closing punctuation; refuse one that is too long."""
    if len(text) > MAX_TEXT_LENGTH:
        raise NotComputableError(f"text is longer than {MAX_TEXT_LENGTH} characters")
    return normalize_text(text).rstrip(" .。?")


def normalize_answer(text: str) -> str:
    """Like `normalize_input`, and also drop a label such as 答： and convert Chinese numerals."""
    answer = _ANSWER_LABEL.sub("", normalize_input(text))
    match = _CHINESE_NUMBER.fullmatch(answer)
    return _convert_chinese_number(match) if match else answer


def get_final_stage(answer: str) -> str:
    """Return what follows the last equals sign: 3/4 for `6/8 = 3/4`."""
    return re.split("[=≈]", answer)[-1].strip()


def read_number(answer: str) -> Number | None:
    """Return the number that the normalised `answer` ends in, ignoring its unit."""
    stage = get_final_stage(answer)
    match = _NUMBER_WITH_UNIT.fullmatch(stage)
    return parse_literal(match["number"] if match else stage) if stage else None


def read_numbers(answer: str, count: int) -> list[Fraction]:
    """Return the values written in `count` blanks; raise NotComputableError if there are more or fewer."""
    if count > 1 and answer.isascii() and answer.isdigit():
        # The normaliser took "700,400" for one number with a thousands separator.
        answer = f"{int(answer):,}"
    parts = [answer] if count == 1 else re.split(" ?[,;→] ?| (?![0-9]+/)", answer)
    values = [number.value for part in parts if (number := read_number(part))]
    if not len(values) == len(parts) == count:
        raise NotComputableError(f"answer is not a list of {count} numbers")
    return values


def read_whole_quotient(answer: str) -> WholeQuotient | None:
    match = _REMAINDER.fullmatch(get_final_stage(answer))
    return WholeQuotient(int(match["quotient"]), int(match["remainder"])) if match else None


def read_sign(answer: str) -> str:
    """Return the sign that `answer` is or names; raise NotComputableError if there is none."""
    for sign, names in SIGN_NAMES.items():
        if answer == sign or answer in names:
            return sign
    raise NotComputableError("answer is not a sign")


def judge_answer(has_right_value: bool, has_accepted_form: bool = True) -> AnswerCheck:
    if not has_right_value:
        return AnswerCheck.INCORRECT
    return AnswerCheck.CORRECT if has_accepted_form else AnswerCheck.WRONG_FORM


def check_number(answer: str, expected: Fraction, grade: Grade) -> AnswerCheck:
    """Accept `expected` as any single number, in lowest terms where `grade` has learnt to reduce."""
    number = read_number(answer)
    if number is None:
        value = evaluate_node(parse_expression(get_final_stage(answer)))
        return judge_answer(value == expected, has_accepted_form=False)
    return judge_answer(number.value == expected, number.is_simplified or grade < FIRST_GRADE_TO_SIMPLIFY)


def is_rounded_from(number: Number, exact: Fraction) -> bool:
    """Tell whether `number` is the decimal that `exact` rounds to at its written precision."""
    tolerance = Fraction(1, 2 * 10**number.decimal_places)
    return number.form is NumberForm.DECIMAL and abs(number.value - exact) < tolerance


def _convert_chinese_number(match: re.Match[str]) -> str:
    # Imported here because it takes longer to load than the rest of the arithmetic path.
    import cn2an

    def convert_numeral(group_name: str) -> str:
        simplified = match[group_name].translate(str.maketrans("兩萬億點", "两万亿点"))
        try:
            return str(cn2an.cn2an(simplified, "normal"))
        except (ValueError, LookupError) as error:
            raise NotComputableError("answer is not a valid Chinese numeral") from error

    text = convert_numeral("numerator")
    if match["denominator"]:
        text += "%" if match["denominator"] == "百" else f"/{convert_numeral('denominator')}"
    if match["whole"]:
        text = f"{convert_numeral('whole')} {text}"
    return f"−{text}" if match["minus"] else text
