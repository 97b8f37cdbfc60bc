"""The H.C.F. or L.C.M. of whole numbers, by short division (短除法)."""

import math
import re
from collections.abc import Iterator
from dataclasses import dataclass
from fractions import Fraction
from itertools import combinations

from leklek.core.locale import LocalizedText
from leklek.core.school import Grade
from leklek.maths.answers import check_number
from leklek.maths.limits import MAX_FACTORIZED_INTEGER
from leklek.maths.questions.base import Question
from leklek.maths.steps import Step, Working, build_step
from leklek.maths.types import AnswerCheck

_NUMBER_LIST = r"(?P<numbers>[0-9]+(?:(?:,\ ?|,?\ and\ |\ ?[和與及]\ ?)[0-9]+){1,3})"
_ENGLISH_QUESTION = re.compile(
    rf"""(?:the\ )?
    (?: (?P<hcf>h\.?c\.?f\.?|highest\ common\ factor) | l\.?c\.?m\.? | (?:least|lowest)\ common\ multiple )
    (?:\ of\ |\ ?\() {_NUMBER_LIST} \)? (?:\ is)? [\ .=_]*""",
    re.VERBOSE,
)
_CHINESE_QUESTION = re.compile(
    rf"{_NUMBER_LIST} \ ?的 (?: (?P<hcf>最大公因[數数]) | 最小公倍[數数] ) [是為\ 。=_]*", re.VERBOSE
)


@dataclass(frozen=True)
class CommonFactorQuestion(Question):
    numbers: tuple[int, ...]
    # False for the L.C.M.
    is_hcf: bool

    @property
    def value(self) -> int:
        return math.gcd(*self.numbers) if self.is_hcf else math.lcm(*self.numbers)

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        *others, last = map(str, self.numbers)
        name = LocalizedText("H.C.F.", "最大公因數") if self.is_hcf else LocalizedText("L.C.M.", "最小公倍數")
        question = LocalizedText(
            f"Find the {name.en} of {', '.join(others)} and {last}",
            f"求 {'、'.join(others)} 和 {last} 的{name.zh}",
        )
        return Working(
            question, str(self.value), list(self._explain_short_division()), "maths.common_multiples_factors"
        )

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        return check_number(answer, Fraction(self.value), grade)

    def _explain_short_division(self) -> Iterator[Step]:
        row, divisors = list(self.numbers), []
        while divisor := self._find_divisor(row):
            divisible = [number for number in row if number % divisor == 0]
            yield build_step(
                "factors.divide_all" if divisible == row else "factors.divide_some",
                ", ".join(f"{number} ÷ {divisor} = {number // divisor}" for number in divisible),
                divisor,
                numbers=", ".join(map(str, row)),
            )
            row = [number // divisor if number in divisible else number for number in row]
            divisors.append(divisor)
        factors = divisors if self.is_hcf else divisors + row
        if len(factors) < 2:
            yield build_step("factors.single_divisor" if factors else "factors.coprime", None, self.value)
        else:
            product = " × ".join(map(str, factors))
            template_key = (
                "factors.hcf" if self.is_hcf else "factors.lcm" if divisors else "factors.coprime_lcm"
            )
            yield build_step(template_key, f"{product} = {self.value}", self.value, expression=product)

    def _find_divisor(self, row: list[int]) -> int | None:
        """Return the smallest prime that divides all of `row` or, for the L.C.M., at least two of it."""
        common = math.gcd(*row)
        if common == 1 and not self.is_hcf:
            common = math.lcm(*(math.gcd(*pair) for pair in combinations(row, 2)))
        if common == 1:
            return None
        return next(
            (divisor for divisor in range(2, math.isqrt(common) + 1) if common % divisor == 0), common
        )


def parse_common_factor_question(text: str) -> Question | None:
    match = _ENGLISH_QUESTION.fullmatch(text) or _CHINESE_QUESTION.fullmatch(text)
    if not match:
        return None
    numbers = tuple(map(int, re.findall("[0-9]+", match["numbers"])))
    if min(numbers) == 0 or max(numbers) > MAX_FACTORIZED_INTEGER:
        return None
    return CommonFactorQuestion(numbers, is_hcf=match["hcf"] is not None)
