"""A numeric expression to evaluate: `36 + 47 =`, `29 ÷ 4 = _…_`, `3 ÷ 4 = _%`."""

import re
from dataclasses import dataclass
from fractions import Fraction

from leklek.core.school import Grade
from leklek.maths.answers import (
    FIRST_GRADE_TO_SIMPLIFY,
    WholeQuotient,
    check_number,
    get_final_stage,
    is_rounded_from,
    judge_answer,
    read_number,
    read_whole_quotient,
)
from leklek.maths.arithmetic.conversion import explain_conversion
from leklek.maths.arithmetic.division import explain_whole_division, format_remainder
from leklek.maths.arithmetic.methods import choose_working_form, explain_expression
from leklek.maths.arithmetic.order_of_operations import explain_in_order
from leklek.maths.arithmetic.slips import find_division_slip, find_slip
from leklek.maths.arithmetic.topics import classify_expression
from leklek.maths.evaluation import evaluate_node, find_value
from leklek.maths.notation.nodes import (
    ADDITIVE_OPERATORS,
    Node,
    Operation,
    Operator,
    collect_operators,
    list_numbers,
    strip_groups,
)
from leklek.maths.notation.numbers import Number, NumberForm, build_number, is_terminating
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.printer import format_node
from leklek.maths.questions.base import Question, get_fraction_form
from leklek.maths.questions.index_forms import is_index_form_result
from leklek.maths.steps import Working
from leklek.maths.types import AnswerCheck, MistakeCause

# A whole-number division ends in a remainder up to P4, a fraction in P5 (5N5) and a decimal from P6 (6N1).
FIRST_GRADE_WITH_FRACTION_QUOTIENTS = Grade.P5
FIRST_GRADE_WITH_DECIMAL_QUOTIENTS = Grade.P6
# A secondary exercise may ask for these in its heading, which is not part of the question's text.
FIRST_GRADE_WITH_INDEX_FORMS = Grade.S1

_CALCULATION = re.compile(r"(?:_ ?=)?(?P<expression>[^=_]+)(?:= ?(?P<blank>_|_…_|_%|(?:_ )?_/_)?)?")


@dataclass(frozen=True)
class Calculation(Question):
    expression: Node
    value: Fraction
    # The printed answer space, such as "_" or "_%".
    blank: str = "_"

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        form = self._choose_form(grade, read_number(student_answer))
        answer = build_number(self.value, form)
        steps = list(explain_expression(self.expression, form))
        result = last if isinstance(last := steps[-1].answer, Number) else build_number(self.value)
        is_reducing_optional = grade < FIRST_GRADE_TO_SIMPLIFY and answer.form is NumberForm.FRACTION
        if is_reducing_optional and result.form is NumberForm.FRACTION and student_answer != answer.text:
            answer = result
        steps += explain_conversion(result, answer)
        question = f"{format_node(self.expression)} = {self.blank}"
        return Working(question, answer.text, steps, classify_expression(self.expression, answer))

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        if self.blank == "_%" and not answer.endswith("%"):
            answer += "%"
        number = read_number(answer)
        if number and self._allows_rounding(grade) and is_rounded_from(number, self.value):
            return AnswerCheck.CORRECT
        if number is None and grade >= FIRST_GRADE_WITH_INDEX_FORMS:
            result = parse_expression(get_final_stage(answer))
            if is_index_form_result(result, self.expression):
                return judge_answer(evaluate_node(result) == self.value)
        return check_number(answer, self.value, grade)

    def find_cause(self, answer: str) -> MistakeCause | None:
        number = read_number(answer)
        return find_slip(self.expression, number.value) if number else None

    def is_line_wrong(self, line: str) -> bool:
        """A line that starts with = continues the question; any other must only be true in itself."""
        values = {evaluate_node(parse_expression(stage)) for stage in line.split("=") if stage.strip()}
        return len(values | {self.value} if line.startswith("=") else values) > 1

    def _allows_rounding(self, grade: Grade) -> bool:
        is_decimal_work = choose_working_form(self.expression) is NumberForm.DECIMAL
        return (
            is_decimal_work and grade >= FIRST_GRADE_WITH_DECIMAL_QUOTIENTS and not is_terminating(self.value)
        )

    def _choose_form(self, grade: Grade, student_number: Number | None) -> NumberForm:
        if self.blank == "_%":
            return NumberForm.PERCENTAGE
        if student_number and student_number.form is not NumberForm.INTEGER:
            is_proper_fraction = student_number.is_fractional and abs(student_number.value) < 1
            return get_fraction_form(grade) if is_proper_fraction else student_number.form
        if self._is_percentage():
            return NumberForm.PERCENTAGE
        forms = {number.form for number in list_numbers(self.expression)}
        if forms == {NumberForm.INTEGER}:
            is_decimal = grade >= FIRST_GRADE_WITH_DECIMAL_QUOTIENTS and not (
                collect_operators(self.expression) & {Operator.POWER, Operator.FRACTION_BAR}
            )
        else:
            is_decimal = choose_working_form(self.expression) is NumberForm.DECIMAL
        if is_decimal and is_terminating(self.value) and "/" not in self.blank:
            return NumberForm.DECIMAL
        return get_fraction_form(grade)

    def _is_percentage(self) -> bool:
        """Tell whether the result is naturally a percentage, as in `1 − 25%` and `3 ÷ 4 × 100%`."""
        match self.expression:
            case Operation(Operator.MULTIPLY, _, Number(text="100%")):
                return True
        forms = {number.form for number in list_numbers(self.expression) if number.text != "1"}
        return forms == {NumberForm.PERCENTAGE} and collect_operators(self.expression) <= ADDITIVE_OPERATORS


@dataclass(frozen=True, kw_only=True)
class WholeDivision(Calculation):
    """A calculation that ends in a division of whole numbers, so its answer may have a remainder."""

    dividend_expression: Node
    dividend: int
    divisor: int

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        if not self._uses_remainder(grade, student_answer):
            return super().build_working(grade, student_answer)
        steps = [
            *explain_in_order(self.dividend_expression, NumberForm.DECIMAL, is_partial=True),
            *explain_whole_division(self.dividend, self.divisor),
        ]
        return Working(
            f"{format_node(self.expression)} = {self.blank}",
            format_remainder(self.dividend, self.divisor),
            steps,
            classify_expression(self.expression, build_number(self.dividend // self.divisor)),
        )

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        has_two_blanks = self.blank == "_…_"
        written = read_whole_quotient(
            re.sub(r"^(\d+)[, ]+(\d+)$", r"\1…\2", answer) if has_two_blanks else answer
        )
        if written:
            return judge_answer(written == WholeQuotient(*divmod(self.dividend, self.divisor)))
        result = super().check_answer(answer, grade)
        if result is AnswerCheck.CORRECT and has_two_blanks and self.dividend % self.divisor:
            return AnswerCheck.WRONG_FORM
        return result

    def find_cause(self, answer: str) -> MistakeCause | None:
        written = read_whole_quotient(f"{answer}…0" if answer.isdigit() else answer)
        cause = find_division_slip(self.dividend, self.divisor, written) if written else None
        return cause or super().find_cause(answer)

    def _uses_remainder(self, grade: Grade, student_answer: str) -> bool:
        if self.dividend % self.divisor == 0:
            return False
        if self.blank != "_":
            return self.blank == "_…_"
        student_number = read_number(student_answer)
        if student_number and student_number.form is not NumberForm.INTEGER:
            return False
        return read_whole_quotient(student_answer) is not None or grade < FIRST_GRADE_WITH_FRACTION_QUOTIENTS


def parse_calculation(text: str) -> Question | None:
    match = _CALCULATION.fullmatch(text)
    if not match:
        return None
    expression = strip_groups(parse_expression(match["expression"]))
    value, blank = find_value(expression), match["blank"] or "_"
    if value is None or isinstance(expression, Number):
        return None
    match expression:
        case Operation(Operator.DIVIDE, left, Number() as divisor) if _is_whole(left) and _is_whole(divisor):
            dividend = int(evaluate_node(left))
            return WholeDivision(
                expression,
                value,
                blank,
                dividend_expression=left,
                dividend=dividend,
                divisor=divisor.numerator,
            )
    return None if blank == "_…_" else Calculation(expression, value, blank)


def _is_whole(node: Node) -> bool:
    """Tell whether `node` is written in whole numbers and its value is one."""
    value = evaluate_node(node)
    return (
        value >= 0 and value.denominator == 1 and all(number.text.isdigit() for number in list_numbers(node))
    )
