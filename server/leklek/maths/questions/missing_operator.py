"""A missing operation sign: `6 _ 3 = 18`."""

import re
from dataclasses import dataclass

from leklek.core.school import Grade
from leklek.maths.answers import judge_answer, read_sign
from leklek.maths.arithmetic.methods import choose_working_form
from leklek.maths.evaluation import evaluate_node, find_value
from leklek.maths.notation.nodes import BASIC_OPERATORS, Node, Operator
from leklek.maths.notation.numbers import build_number
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.printer import format_node
from leklek.maths.questions.base import Question
from leklek.maths.steps import Working, build_step
from leklek.maths.types import AnswerCheck

_MISSING_OPERATOR = re.compile(r"(?P<before>[^_=]*[\d)%]) ?_ ?(?P<after>[\d(][^_=]*?) ?=(?P<target>[^_=]+)")


@dataclass(frozen=True)
class MissingOperator(Question):
    left_side: str
    target: Node
    # Every sign that fits: both + and × for `2 _ 2 = 4`.
    operators: tuple[Operator, ...]

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        operator = Operator(student_answer) if student_answer in self.operators else self.operators[0]
        target = format_node(self.target)
        steps = []
        if Operator.ADD not in self.operators:
            trial = _fill_blank(self.left_side, Operator.ADD)
            expression, total = (
                format_node(trial),
                build_number(evaluate_node(trial), choose_working_form(trial)),
            )
            steps.append(
                build_step(
                    "blanks.try_sign", f"{expression} = {total}", total, expression=expression, target=target
                )
            )
        calculation = f"{format_node(_fill_blank(self.left_side, operator))} = {target}"
        steps.append(build_step("blanks.choose_sign", calculation, operator, target=target))
        return Working(f"{self.left_side} = {target}", operator, steps, "maths.missing_numbers")

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        return judge_answer(read_sign(answer) in self.operators)


def parse_missing_operator(text: str) -> Question | None:
    match = _MISSING_OPERATOR.fullmatch(text)
    if not match:
        return None
    left_side, target = f"{match['before']} _ {match['after']}", parse_expression(match["target"])
    value = evaluate_node(target)
    operators = tuple(sign for sign in BASIC_OPERATORS if find_value(_fill_blank(left_side, sign)) == value)
    return MissingOperator(left_side, target, operators) if operators else None


def _fill_blank(left_side: str, operator: Operator) -> Node:
    return parse_expression(left_side.replace("_", operator))
