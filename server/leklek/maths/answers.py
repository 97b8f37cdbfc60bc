"""Reads a child's written answer and judges a numeric one."""

import re
from dataclasses import dataclass
from fractions import Fraction

from leklek.core.school import Grade
from leklek.maths.evaluation import evaluate_node
from leklek.maths.limits import MAX_TEXT_LENGTH, NotComputableError
from leklek.maths.notation.chinese_numbers import CHINESE_NUMBER, convert_chinese_number
from leklek.maths.notation.english_numbers import ENGLISH_NUMBER, convert_english_number
from leklek.maths.notation.normalizer import normalize_text
from leklek.maths.notation.numbers import Number, NumberForm
from leklek.maths.notation.parser import parse_expression, parse_literal
from leklek.maths.steps import SIGN_NAMES
from leklek.maths.types import AnswerCheck

# Reducing fractions is taught in P4 (unit 4N6).
FIRST_GRADE_TO_SIMPLIFY = Grade.P4

_ANSWER_LABEL = re.compile(r"^(?:answer|ans|答案|答|商)(?: is|[是係])?[:. ]*|^[=≈∴] ?(?=.)")
_CHINESE_MINUS = re.compile(r"^負 ?(?=[^數號])")
_NUMBER_WITH_UNIT = re.compile(
    r"""\$?\ ?(?P<number>[−+]?[\d./% ]*[\d%])
    (?: \ ?(?:[ck]?m|mm|k?g|m?l)(?:\^[23])?          # a metric symbol
      | \ (?!hundred|thousand|million)[a-z]{3,}      # an English noun
      | \ ?(?:(?![十百千萬億點半多])[一-鿿]){1,4}    # a Chinese measure word that keeps the value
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
    """Like `normalize_input`, and also drop a label such as 答： and convert a number in words to digits."""
    answer = _CHINESE_MINUS.sub("−", _ANSWER_LABEL.sub("", normalize_input(text)))
    if english_number := ENGLISH_NUMBER.fullmatch(answer.replace("−", "-")):
        return convert_english_number(english_number)
    # The sign name 一樣 also starts with a numeral.
    if answer in SIGN_NAMES["="] or not CHINESE_NUMBER.match(answer.removeprefix("−")):
        return answer
    try:
        return normalize_text(CHINESE_NUMBER.sub(convert_chinese_number, answer))
    except ValueError as error:
        raise NotComputableError("answer is not a valid Chinese numeral") from error


def extract_blank_content(question: str, answer: str) -> str:
    """Return 8 where `answer` rewrites the whole of `_ + 7 = 15` as `8 + 7 = 15`; otherwise `answer`."""
    before, _, after = (" ?".join(map(re.escape, part)) for part in question.replace(" ", "").partition("_"))
    match = re.fullmatch(f"{before}(?P<content>.+){after}", answer) if after else None
    return match["content"].strip() if match else answer


def restore_list_commas(answer: str, count: int) -> str:
    """Undo the normalizer's reading of the list "700,400" as one number, where `count` numbers are due."""
    match = re.fullmatch("(?P<sign>−?)(?P<digits>[0-9]+)", answer)
    return f"{match['sign']}{int(match['digits']):,}" if match and count > 1 else answer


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
    answer = restore_list_commas(answer, count)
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
    # At any grade, 12/4 for 12 ÷ 4 leaves the division undone.
    is_unfinished_division = number.value.denominator == 1 and number.value > 1
    is_reducing_optional = grade < FIRST_GRADE_TO_SIMPLIFY and not is_unfinished_division
    return judge_answer(number.value == expected, number.is_simplified or is_reducing_optional)


def is_rounded_from(number: Number, exact: Fraction) -> bool:
    """Tell whether `exact` rounds to `number`, a non-zero decimal or percentage with decimal places."""
    tolerance = Fraction(1, 2 * 10**number.decimal_places)
    if number.form is NumberForm.PERCENTAGE:
        tolerance /= 100
    return number.decimal_places > 0 and number.value != 0 and abs(number.value - exact) < tolerance
