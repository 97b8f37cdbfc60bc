"""A blank inside a number sentence: `_ + 7 = 15`, `2/3 = _/12`, `_ ÷ 4 = 7…1`. Solved without algebra."""

import re
from dataclasses import dataclass, replace

from leklek.core.school import Grade
from leklek.maths.answers import check_number, read_number
from leklek.maths.arithmetic.inverse_operations import explain_equivalent_fraction, explain_inverse_operations
from leklek.maths.arithmetic.methods import choose_working_form
from leklek.maths.evaluation import evaluate_node, find_value
from leklek.maths.notation.nodes import (
    BASIC_OPERATORS,
    Blank,
    Node,
    Operation,
    Operator,
    contains_node,
    list_numbers,
    replace_node,
    walk_nodes,
)
from leklek.maths.notation.numbers import Number, NumberForm
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.printer import format_node
from leklek.maths.questions.base import Question
from leklek.maths.steps import Step, Working, build_step
from leklek.maths.types import AnswerCheck, MistakeCause

_WITH_REMAINDER = re.compile(
    r"(?P<dividend>[0-9]+|_) ?÷ ?(?P<divisor>[0-9]+|_) ?= ?(?P<quotient>[0-9]+|_)…(?P<remainder>[0-9]+|_)"
)


@dataclass(frozen=True)
class MissingNumber(Question):
    text: str
    known_numbers: list[Number]
    answer: Number
    steps: list[Step]
    topic_code: str

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        return Working(self.text, self.answer.text, self.steps, self.topic_code)

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        return check_number(answer, self.answer.value, grade)

    def find_cause(self, answer: str) -> MistakeCause | None:
        number = read_number(answer)
        if number is None or len(self.known_numbers) != 2:
            return None
        results = [find_value(Operation(operator, *self.known_numbers)) for operator in BASIC_OPERATORS]
        is_reproduced = any(result is not None and abs(result) == number.value for result in results)
        return MistakeCause.WRONG_OPERATION if is_reproduced else None


def parse_missing_number(text: str) -> Question | None:
    if text.count("_") != 1 or text.count("=") != 1:
        return None
    if match := _WITH_REMAINDER.fullmatch(text):
        return _parse_division(match)
    left, right = map(parse_expression, text.split("="))
    written = f"{format_node(left)} = {format_node(right)}"
    return (
        _solve_sentence(written, left, right)
        if contains_node(left, Blank)
        else _solve_sentence(written, right, left)
    )


def _parse_division(match: re.Match[str]) -> Question | None:
    """Solve `dividend ÷ divisor = quotient…remainder` as divisor × quotient + remainder = dividend."""
    dividend, divisor, quotient, remainder = match.groups()
    sides = [parse_expression(dividend), parse_expression(f"{divisor} × {quotient} + {remainder}")]
    blank_side, known_side = sides if dividend == "_" else reversed(sides)
    question = _solve_sentence(f"{dividend} ÷ {divisor} = {quotient}…{remainder}", blank_side, known_side)
    if question is None or not question.answer.text.isdigit():
        return None
    filled_remainder, filled_divisor = (
        int(part.replace("_", question.answer.text)) for part in (remainder, divisor)
    )
    if filled_remainder >= filled_divisor:
        return None
    rewriting = build_step(
        "blanks.check_division", f"{divisor} × {quotient} + {remainder} = {dividend}", Operator.ADD
    )
    return replace(question, steps=[rewriting, *question.steps])


def _solve_sentence(text: str, blank_side: Node, known_side: Node) -> MissingNumber | None:
    steps: list[Step] = []
    topic_code = "maths.missing_numbers"
    match blank_side, known_side:
        case Operation(Operator.FRACTION_BAR) as fraction, Number(form=NumberForm.FRACTION) as known:
            steps, topic_code = (
                list(explain_equivalent_fraction(fraction, known)),
                "maths.equivalent_fractions",
            )
    steps = steps or list(
        explain_inverse_operations(blank_side, known_side, choose_working_form(blank_side, known_side))
    )
    if not steps or not isinstance(answer := steps[-1].answer, Number):
        return None
    blank = next(node for node in walk_nodes(blank_side) if isinstance(node, Blank))
    if evaluate_node(replace_node(blank_side, blank, answer)) != evaluate_node(known_side):
        return None
    return MissingNumber(text, list_numbers(known_side) + list_numbers(blank_side), answer, steps, topic_code)
