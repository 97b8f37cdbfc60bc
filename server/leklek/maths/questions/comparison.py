"""Two values to compare: `3/4 _ 2/3`."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import zip_longest

from leklek.core.school import Grade
from leklek.maths.answers import judge_answer, read_sign
from leklek.maths.arithmetic.columns import build_layout
from leklek.maths.arithmetic.conversion import explain_conversion
from leklek.maths.arithmetic.fraction_operations import explain_common_denominator
from leklek.maths.arithmetic.methods import choose_working_form
from leklek.maths.arithmetic.order_of_operations import explain_in_order
from leklek.maths.evaluation import evaluate_node
from leklek.maths.notation.nodes import Node
from leklek.maths.notation.numbers import Number, NumberForm, build_fraction, build_number, is_terminating
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.printer import format_node
from leklek.maths.questions.base import Question
from leklek.maths.questions.counting import MAX_COUNTED_NUMBER
from leklek.maths.steps import Step, Working, build_step
from leklek.maths.types import AnswerCheck


@dataclass(frozen=True)
class Comparison(Question):
    left: Node
    right: Node
    sign: str

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        sides = (self.left, self.right)
        is_decimal = all(is_terminating(evaluate_node(side)) for side in sides)
        form = choose_working_form(*sides) if is_decimal else NumberForm.FRACTION
        steps: list[Step] = []
        numbers = []
        for side in sides:
            number = build_number(evaluate_node(side), form)
            if not isinstance(side, Number):
                steps += explain_in_order(side, form, is_partial=True)
            elif side.is_fractional:
                number = side
            else:
                steps += explain_conversion(side, number)
            numbers.append(number)
        steps += self._explain_comparison(*numbers)
        return Working(
            f"{format_node(self.left)} _ {format_node(self.right)}",
            self.sign,
            steps,
            _classify_numbers(numbers),
        )

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        return judge_answer(read_sign(answer) == self.sign)

    def _explain_comparison(self, left: Number, right: Number) -> Iterator[Step]:
        if min(left.value, right.value) < 0:
            template_key = "comparison.number_line"
        elif left.form is right.form is NumberForm.FRACTION and left.numerator == right.numerator != 0:
            template_key = "comparison.same_numerator"
        elif left.is_fractional or right.is_fractional:
            yield from explain_common_denominator([left, right])
            denominator = math.lcm(left.denominator, right.denominator)
            left, right = (
                build_fraction(int(side.value * denominator), denominator) for side in (left, right)
            )
            template_key = "comparison.same_denominator"
        elif left.value == right.value:
            template_key = "comparison.equal"
        elif (
            left.form is right.form is NumberForm.INTEGER
            and max(left.value, right.value) <= MAX_COUNTED_NUMBER
        ):
            yield build_step("comparison.count_up", None, min(left.value, right.value))
            template_key = "comparison.conclude"
        else:
            yield _build_column_step(left, right)
            template_key = "comparison.conclude"
        calculation = f"{format_node(self.left)} {self.sign} {format_node(self.right)}"
        yield build_step(template_key, calculation, self.sign, left=left, right=right)


def parse_comparison(text: str) -> Question | None:
    if text.count("_") != 1 or "=" in text:
        return None
    left, right = map(parse_expression, text.split("_"))
    difference = evaluate_node(left) - evaluate_node(right)
    if difference == 0:
        return Comparison(left, right, "=")
    return Comparison(left, right, ">" if difference > 0 else "<")


def _build_column_step(left: Number, right: Number) -> Step:
    layout = build_layout([left, right])
    columns = list(zip_longest(*layout.rows, fillvalue=0))
    index = max(index for index, (top, bottom) in enumerate(columns) if top != bottom)
    smaller, larger = sorted(columns[index])
    return build_step(
        "comparison.first_difference", f"{larger} > {smaller}", larger, column=layout.get_name(index)
    )


def _classify_numbers(numbers: list[Number]) -> str:
    if any(number.value < 0 for number in numbers):
        return "maths.directed_numbers"
    if any(number.is_fractional for number in numbers):
        return "maths.comparing_fractions"
    has_decimal = any(number.form is NumberForm.DECIMAL for number in numbers)
    return "maths.decimal_basics" if has_decimal else "maths.comparing_numbers"
