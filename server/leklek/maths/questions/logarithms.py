"""A sum of logarithms to one base with a rational value: `log 4 + 2 log 5`, `log₂ 32`."""

from collections.abc import Iterator
from dataclasses import dataclass
from fractions import Fraction

from leklek.core.school import Grade
from leklek.maths.answers import check_number
from leklek.maths.evaluation import apply_operator, compute_logarithm, evaluate_node
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import Logarithm, Negation, Node, Operation, Operator, list_summands
from leklek.maths.notation.numbers import Number, NumberForm, build_number
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.printer import format_node, format_operation
from leklek.maths.questions.base import Question
from leklek.maths.steps import Step, Working, build_step
from leklek.maths.types import AnswerCheck


@dataclass(frozen=True)
class _Term:
    written: Node
    base: int
    # The number under the logarithm once the coefficient has become its exponent.
    argument: Number
    is_subtracted: bool


@dataclass(frozen=True)
class LogarithmSum(Question):
    expression: Node
    terms: list[_Term]
    # The arguments multiplied and divided together.
    combination: Node
    value: Fraction

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        answer = build_number(self.value, NumberForm.FRACTION)
        return Working(
            f"{format_node(self.expression)} = _",
            answer.text,
            list(self._explain_laws(answer)),
            "maths.logarithms",
        )

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        return check_number(answer, self.value, grade)

    def _explain_laws(self, answer: Number) -> Iterator[Step]:
        base = self.terms[0].base
        for term in self.terms:
            if not isinstance(term.written, Logarithm):
                written = format_node(term.written)
                calculation = f"{written} = {format_node(Logarithm(term.argument, base))}"
                yield build_step("logarithms.power_law", calculation, term.argument, expression=written)
        argument = build_number(evaluate_node(self.combination))
        logarithm = format_node(Logarithm(argument, base))
        if len(self.terms) > 1:
            calculation = f"{format_node(Logarithm(self.combination, base))} = {logarithm}"
            yield build_step(
                "logarithms.combine", calculation, argument, expression=format_node(self.combination)
            )
        power = format_operation(Operator.POWER, build_number(base), answer)
        yield build_step(
            "logarithms.evaluate",
            f"{logarithm} = {answer}",
            answer,
            base=base,
            argument=argument,
            power=power,
        )


def parse_logarithm_sum(text: str) -> Question | None:
    if "log" not in text:
        return None
    expression = parse_expression(text.rstrip(" =_"))
    first, *others = terms = [_parse_term(summand) for summand in list_summands(expression)]
    if first.is_subtracted or any(term.base != first.base for term in others):
        return None
    combination: Node = first.argument
    for term in others:
        combination = Operation(
            Operator.DIVIDE if term.is_subtracted else Operator.MULTIPLY, combination, term.argument
        )
    return LogarithmSum(
        expression, terms, combination, compute_logarithm(evaluate_node(combination), first.base)
    )


def _parse_term(summand: Node) -> _Term:
    written = summand.operand if isinstance(summand, Negation) else summand
    match written:
        case Logarithm(operand, base):
            coefficient = Fraction(1)
        case Operation(Operator.JUXTAPOSE | Operator.MULTIPLY, Number(coefficient), Logarithm(operand, base)):
            pass
        case _:
            raise NotComputableError("summand is not a multiple of a logarithm")
    if (value := evaluate_node(operand)) <= 0:
        raise NotComputableError(f"logarithm of {value} is undefined")
    argument = build_number(apply_operator(Operator.POWER, value, coefficient))
    return _Term(written, base, argument, is_subtracted=written is not summand)
