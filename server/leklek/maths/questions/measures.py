"""Measures and money: `3 m = _ cm`, `235 cm = _ m _ cm`, `$2.50 + $1.20 =`."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from fractions import Fraction

from leklek.core.locale import Locale, LocalizedText
from leklek.core.school import Grade
from leklek.maths.answers import get_final_stage, judge_answer, read_numbers
from leklek.maths.arithmetic.methods import explain_expression
from leklek.maths.arithmetic.slips import find_slip
from leklek.maths.arithmetic.unit_conversion import explain_unit_conversion, explain_unit_split
from leklek.maths.evaluation import evaluate_node
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import Node
from leklek.maths.notation.numbers import Number, NumberForm, build_decimal, build_number
from leklek.maths.notation.parser import parse_expression
from leklek.maths.questions.base import Question
from leklek.maths.steps import Step, Working
from leklek.maths.types import AnswerCheck, MistakeCause
from leklek.maths.units import (
    DOLLAR,
    UNIT_PATTERN,
    UNITS_BY_SPELLING,
    Amount,
    Unit,
    convert_amounts,
    format_amounts,
)

_NUMBER_PATTERN = r"[0-9]+(?:\.[0-9]+|(?: [0-9]+)?/[0-9]+)?"
_AMOUNT = re.compile(rf"(?P<number>{_NUMBER_PATTERN}|_) ?(?P<unit>{UNIT_PATTERN})(?![a-z^])")
# One or more amounts that are read together, such as "2 m 35 cm".
_QUANTITY = re.compile(rf"(?:{_AMOUNT.pattern}(?: (?=[0-9_]))?)+")
_DOLLAR_PREFIX = re.compile(rf"\$ ?({_NUMBER_PATTERN}|_)")


@dataclass(frozen=True)
class MeasureQuestion(Question):
    left_side: str
    # The units printed after the blanks, largest first; empty if the child writes the unit.
    blank_units: Sequence[Unit]
    # The unit that the calculation is done in.
    unit: Unit
    # `left_side` with each quantity as a plain number of `unit`.
    expression: Node

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        result = build_number(evaluate_node(self.expression))
        steps = list(self._explain_calculation())
        answer: str | LocalizedText = result.text
        if len(self.blank_units) == 2:
            larger = self.blank_units[0]
            count, rest = divmod(result.value, larger.size // self.unit.size)
            amounts = [Amount(build_number(count), larger), Amount(build_number(rest), self.unit)]
            steps += explain_unit_split(result, *amounts)
            answer = format_amounts(amounts)
        elif not self.blank_units:
            has_cents = (
                self.unit is DOLLAR and result.value.denominator > 1 and 100 % result.value.denominator == 0
            )
            answer = format_amounts(
                [Amount(build_decimal(result.value, 2) if has_cents else result, self.unit)]
            )
        question = LocalizedText(*(self._format_question(locale) for locale in Locale))
        return Working(question, answer, steps, self.unit.topic_code)

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        amounts = self._read_amounts(answer)
        if any(amount.unit.topic_code != self.unit.topic_code for amount in amounts):
            return AnswerCheck.INCORRECT
        has_printed_units = not self.blank_units or {amount.unit for amount in amounts} <= set(
            self.blank_units
        )
        is_regrouped = len(self.blank_units) < 2 or all(
            convert_amounts([amount], self.blank_units[0]) < 1
            for amount in amounts
            if amount.unit is self.unit
        )
        has_right_value = convert_amounts(amounts, self.unit) == evaluate_node(self.expression)
        return judge_answer(has_right_value, has_printed_units and is_regrouped)

    def find_cause(self, answer: str) -> MistakeCause | None:
        value = convert_amounts(self._read_amounts(answer), self.unit)
        if not isinstance(self.expression, Number):
            return find_slip(self.expression, value)
        first, *others = _parse_amounts(self.left_side)
        # The first amount was scaled by a wrong power of ten, or by the right factor in the wrong direction.
        factors = [
            Fraction(self.unit.size, first.unit.size),
            *(Fraction(10) ** power for power in range(-6, 7)),
        ]
        is_reproduced = any(
            first.number.value * factor + convert_amounts(others, self.unit) == value for factor in factors
        )
        return MistakeCause.UNIT_CONVERSION if is_reproduced else None

    def _explain_calculation(self) -> Iterator[Step]:
        for match in _QUANTITY.finditer(self.left_side):
            yield from explain_unit_conversion(_parse_amounts(match[0]), self.unit)
        if not isinstance(self.expression, Number):
            yield from explain_expression(self.expression, NumberForm.DECIMAL)

    def _read_amounts(self, answer: str) -> list[Amount]:
        text = _move_dollar_signs(get_final_stage(answer))
        if _QUANTITY.fullmatch(text):
            return _parse_amounts(text)
        units = self.blank_units or [self.unit]
        return [
            Amount(build_number(value), unit)
            for value, unit in zip(read_numbers(text, len(units)), units, strict=True)
        ]

    def _format_question(self, locale: Locale) -> str:
        left_side = _QUANTITY.sub(
            lambda match: format_amounts(_parse_amounts(match[0])).get_text(locale), self.left_side
        )
        blanks = " ".join(unit.format_amount("_").get_text(locale) for unit in self.blank_units)
        return re.sub(" ?([+−×÷]) ?", r" \1 ", left_side) + f" = {blanks or '_'}"


def parse_measure_question(text: str) -> Question | None:
    left_side, equals_sign, right_side = (part.strip() for part in _move_dollar_signs(text).partition("="))
    if not equals_sign or "_" in left_side or not _AMOUNT.search(left_side):
        return None
    blanks = list(_AMOUNT.finditer(right_side))
    if blanks:
        if not _QUANTITY.fullmatch(right_side) or any(blank["number"] != "_" for blank in blanks):
            return None
    # Without a unit after the blank, "5m − 2m" is algebra and "5 m − 2 m" is length.
    elif right_side not in ("", "_") or re.search(r"[0-9][a-z]\b", left_side):
        return None

    blank_units = [UNITS_BY_SPELLING[blank["unit"]] for blank in blanks]
    units = [amount.unit for amount in _parse_amounts(left_side)]
    if len({unit.topic_code for unit in units + blank_units}) > 1 or not _keeps_dimension(left_side):
        return None
    if len(blank_units) > 2 or (len(blank_units) == 2 and blank_units[0].size <= blank_units[1].size):
        return None
    smallest_unit = min(blank_units or units, key=lambda unit: unit.size)
    # Unless the blank asks for it, nobody writes $5.50 as 55 ten-cents.
    unit = DOLLAR if DOLLAR in units and not blank_units else smallest_unit
    expression = parse_expression(
        _QUANTITY.sub(lambda match: f"({_convert_quantity(match[0], unit)})", left_side)
    )
    return (
        MeasureQuestion(left_side, blank_units, unit, expression) if evaluate_node(expression) >= 0 else None
    )


def _convert_quantity(text: str, unit: Unit) -> Number:
    """Return the quantity as a number of `unit`, spelt as written if it is in that unit already."""
    first, *others = amounts = _parse_amounts(text)
    return first.number if first.unit is unit and not others else build_number(convert_amounts(amounts, unit))


def _keeps_dimension(left_side: str) -> bool:
    """Tell whether `left_side` only adds and subtracts quantities, each scaled by plain numbers."""
    summands = re.split("[+−]", re.sub("[ ()]", "", _QUANTITY.sub("Q", left_side)))
    has_quantity_product = re.search(r"[×÷] ?\(|\) ?[×÷] ?Q", _QUANTITY.sub("Q", left_side))
    return not has_quantity_product and all(
        re.fullmatch(r"([0-9./%]+×)*Q([×÷][0-9./%]+)*", summand) for summand in summands
    )


def _move_dollar_signs(text: str) -> str:
    """Put each dollar sign after its number, like every other unit."""
    return _DOLLAR_PREFIX.sub(r"\1$", text)


def _parse_amounts(text: str) -> list[Amount]:
    amounts = []
    for match in _AMOUNT.finditer(text):
        number = parse_expression(match["number"])
        if not isinstance(number, Number):
            raise NotComputableError("amount is a blank")
        amounts.append(Amount(number, UNITS_BY_SPELLING[match["unit"]]))
    return amounts
