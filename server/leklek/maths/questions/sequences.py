"""Arithmetic and geometric sequences: `2, 4, _, 8`, `3, 7, 11, …, T(20) = _`, `3, 7, 11, …, S(20) = _`."""

import re
from dataclasses import dataclass
from fractions import Fraction
from itertools import pairwise

from leklek.core.school import Grade
from leklek.maths.answers import check_number, judge_answer, read_numbers
from leklek.maths.arithmetic.methods import choose_working_form
from leklek.maths.evaluation import apply_operator, evaluate_node
from leklek.maths.notation.nodes import Operator
from leklek.maths.notation.numbers import Number, NumberForm, build_number
from leklek.maths.notation.parser import parse_expression, parse_literal
from leklek.maths.notation.printer import format_node, format_operation
from leklek.maths.questions.base import Question
from leklek.maths.steps import Step, Working, build_step
from leklek.maths.types import AnswerCheck

# Two terms fit any rule, so a third has to confirm it, unless the numbers simply count up or down.
MIN_KNOWN_TERM_COUNT = 3

_FORMULA_QUESTION = re.compile(
    r"(?P<terms>[^…]+?),?…,? ?(?P<function>[ts])\((?P<position>[0-9]{1,3})\) ?= ?_?"
)
_FORMULAS = {
    ("T", Operator.ADD): ("sequences.arithmetic_term", "({a}) + ({n} − 1) × ({change})"),
    ("S", Operator.ADD): ("sequences.arithmetic_sum", "{n}/2 × (2 × ({a}) + ({n} − 1) × ({change}))"),
    ("T", Operator.MULTIPLY): ("sequences.geometric_term", "({a}) × ({change})^({n} − 1)"),
    ("S", Operator.MULTIPLY): ("sequences.geometric_sum", "({a}) × (({change})^{n} − 1) ÷ (({change}) − 1)"),
}


@dataclass(frozen=True)
class Rule:
    """Each term is the one before with `change` added (ADD) or multiplied in (MULTIPLY)."""

    operator: Operator
    change: Number
    # The first term that is known together with its successor.
    anchor_index: int
    anchor: Number
    form: NumberForm

    def compute_term(self, index: int) -> Number:
        repetition = Operator.MULTIPLY if self.operator is Operator.ADD else Operator.POWER
        total_change = apply_operator(repetition, self.change.value, Fraction(index - self.anchor_index))
        return build_number(apply_operator(self.operator, self.anchor.value, total_change), self.form)

    def format_move(self, term: Number, is_forward: bool) -> str:
        """Return the calculation that leads from `term` to the next term, or to the previous one."""
        if self.operator is Operator.MULTIPLY:
            return format_operation(Operator.MULTIPLY if is_forward else Operator.DIVIDE, term, self.change)
        is_addition = is_forward == (self.change.value > 0)
        return format_operation(Operator.ADD if is_addition else Operator.SUBTRACT, term, abs(self.change))

    def build_rule_step(self) -> Step:
        successor = self.compute_term(self.anchor_index + 1)
        calculation = f"{self.format_move(self.anchor, is_forward=True)} = {successor}"
        if self.operator is Operator.MULTIPLY:
            return build_step(
                "sequences.ratio", calculation, self.change, first=self.anchor, second=successor
            )
        template_key = "sequences.increase" if self.change.value > 0 else "sequences.decrease"
        return build_step(template_key, calculation, abs(self.change), first=self.anchor, second=successor)


@dataclass(frozen=True)
class MissingTerms(Question):
    # None stands for a blank.
    terms: list[Number | None]
    rule: Rule

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        steps = [self.rule.build_rule_step()]
        indexes = self._list_blank_indexes()
        for index in sorted(indexes, key=lambda index: abs(index - self.rule.anchor_index)):
            is_forward = index > self.rule.anchor_index
            neighbor = self.rule.compute_term(index - 1 if is_forward else index + 1)
            term = self.rule.compute_term(index)
            calculation = f"{self.rule.format_move(neighbor, is_forward)} = {term}"
            steps.append(
                build_step(
                    "sequences.next" if is_forward else "sequences.previous",
                    calculation,
                    term,
                    neighbor=neighbor,
                )
            )
        answer = ", ".join(self.rule.compute_term(index).text for index in indexes)
        if len(indexes) > 1:
            steps.append(build_step("sequences.list_terms", None, answer))
        is_counting = self.rule.operator is Operator.ADD and abs(self.rule.change.value) == 1
        question = ", ".join(term.text if term else "_" for term in self.terms)
        return Working(
            question,
            answer,
            steps,
            "maths.number_order" if is_counting or grade <= Grade.P2 else "maths.sequences",
        )

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        expected = [self.rule.compute_term(index).value for index in self._list_blank_indexes()]
        return judge_answer(read_numbers(answer, len(expected)) == expected)

    def _list_blank_indexes(self) -> list[int]:
        return [index for index, term in enumerate(self.terms) if term is None]


@dataclass(frozen=True)
class SequenceFormula(Question):
    text: str
    rule: Rule
    formula_step: Step
    answer: Number

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        return Working(
            self.text, self.answer.text, [self.rule.build_rule_step(), self.formula_step], "maths.sequences"
        )

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        return check_number(answer, self.answer.value, grade)


def parse_missing_terms(text: str) -> Question | None:
    terms = _parse_terms(text) if "_" in text and re.search("[,→]", text) else []
    rule = _find_rule(terms)
    return MissingTerms(terms, rule) if rule else None


def parse_sequence_formula(text: str) -> Question | None:
    match = _FORMULA_QUESTION.fullmatch(text)
    if not match or "_" in match["terms"] or int(match["position"]) == 0:
        return None
    terms = _parse_terms(match["terms"])
    if not (rule := _find_rule(terms)):
        return None
    function, position = match["function"].upper(), match["position"]
    template_key, formula = _FORMULAS[function, rule.operator]
    expression = parse_expression(formula.format(a=terms[0], n=position, change=rule.change))
    written, answer = format_node(expression), build_number(evaluate_node(expression), rule.form)
    step = build_step(template_key, f"{written} = {answer}", answer, expression=written, position=position)
    return SequenceFormula(f"{', '.join(map(str, terms))}, …, {function}({position}) = _", rule, step, answer)


def _parse_terms(text: str) -> list[Number | None]:
    """Return the terms of `text`, or no terms if one of them is neither a number nor a blank."""
    parts = [part.strip() for part in re.split("[,→]", text)]
    terms = [parse_literal(part) for part in parts]
    return terms if terms.count(None) == parts.count("_") else []


def _find_rule(terms: list[Number | None]) -> Rule | None:
    known = {index: term for index, term in enumerate(terms) if term}
    index = next((index for index, successor in pairwise(known) if successor == index + 1), None)
    if index is None or known[index].value == known[index + 1].value:
        return None
    first, second, form = known[index], known[index + 1], choose_working_form(*known.values())
    if len(known) < MIN_KNOWN_TERM_COUNT and abs(second.value - first.value) != 1:
        return None
    rules = [Rule(Operator.ADD, build_number(second.value - first.value, form), index, first, form)]
    if first.value and second.value:
        rules.append(
            Rule(
                Operator.MULTIPLY,
                build_number(second.value / first.value, NumberForm.FRACTION),
                index,
                first,
                form,
            )
        )
    for rule in rules:
        if all(rule.compute_term(position).value == term.value for position, term in known.items()):
            return rule
    return None
