"""Expand, simplify and factorise questions."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass

import sympy
from sympy import Expr

from leklek.core.locale import LocalizedText
from leklek.core.school import Grade
from leklek.maths.algebra.algebraic_fractions import (
    combine_fractions,
    explain_algebraic_fraction,
    list_lowest_forms,
)
from leklek.maths.algebra.expanding import explain_expansion
from leklek.maths.algebra.factorizing import explain_factorization, is_fully_factorized
from leklek.maths.algebra.printing import build_node, choose_number_form, format_expression
from leklek.maths.algebra.slips import list_slips
from leklek.maths.algebra.surds import explain_surds, simplify_surds
from leklek.maths.algebra.symbolic import are_equal, convert_to_sympy, factorize_polynomial
from leklek.maths.answers import get_final_stage
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import (
    ADDITIVE_OPERATORS,
    Group,
    Node,
    Operator,
    Root,
    Variable,
    collect_operators,
    contains_node,
    strip_groups,
    walk_nodes,
)
from leklek.maths.notation.numbers import Number
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.printer import format_node
from leklek.maths.questions.base import Question
from leklek.maths.questions.instructions import Instruction
from leklek.maths.steps import Step, Working, build_step
from leklek.maths.types import AnswerCheck, MistakeCause


@dataclass(frozen=True)
class _ExpressionQuestion(Question):
    node: Node
    value: Expr
    verb: LocalizedText

    def find_cause(self, answer: str) -> MistakeCause | None:
        student_value = convert_to_sympy(self.parse_answer(answer))
        return next(
            (slip.cause for slip in list_slips(self.node) if are_equal(slip.result, student_value)), None
        )

    def is_line_wrong(self, line: str) -> bool:
        """A line that starts with = continues the question; any other must only be true in itself."""
        values = [convert_to_sympy(parse_expression(stage)) for stage in line.split("=") if stage.strip()]
        return any(
            not are_equal(value, self.value if line.startswith("=") else values[0]) for value in values
        )

    def parse_answer(self, answer: str) -> Node:
        stage = get_final_stage(answer)
        if not set(filter(str.isalpha, stage)) <= set(format_node(self.node)):
            raise NotComputableError("answer has a letter that the question lacks")
        return strip_groups(parse_expression(stage))

    def format_question(self) -> LocalizedText:
        written = format_node(self.node)
        return LocalizedText(f"{self.verb.en} {written}", f"{self.verb.zh} {written}")


class Factorization(_ExpressionQuestion):
    def build_working(self, grade: Grade, student_answer: str) -> Working:
        answer = format_expression(factorize_polynomial(self.value))
        return Working(
            self.format_question(),
            answer,
            list(explain_factorization(sympy.expand(self.value))),
            "maths.factorising",
        )

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        node = self.parse_answer(answer)
        if not are_equal(convert_to_sympy(node), self.value):
            return AnswerCheck.INCORRECT
        return AnswerCheck.CORRECT if is_fully_factorized(node) else AnswerCheck.WRONG_FORM


@dataclass(frozen=True)
class Simplification(_ExpressionQuestion):
    must_expand: bool

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        written, answer = format_node(self.node), format_node(self._build_answer())
        steps = list(self._explain_method())
        if written != answer and (not steps or str(steps[-1].answer) != answer):
            steps.append(
                build_step(
                    "expressions.write_result" if steps else "expressions.tidy",
                    f"{written} = {answer}",
                    answer,
                )
            )
        return Working(
            self.format_question(),
            answer,
            steps if written != answer else [],
            self._classify_expression(grade),
        )

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        node, expected = self.parse_answer(answer), self._build_answer()
        value = convert_to_sympy(expected)
        if not are_equal(convert_to_sympy(node), value):
            return AnswerCheck.INCORRECT
        is_copy = format_node(node) == format_node(self.node)
        is_simplest = _count_symbols(node) in map(_count_symbols, self._list_accepted_forms(expected, value))
        return AnswerCheck.CORRECT if is_simplest and not is_copy else AnswerCheck.WRONG_FORM

    def _list_accepted_forms(self, expected: Node, value: Expr) -> Iterator[Node]:
        yield expected
        yield build_node(sympy.expand(value))
        if not self.must_expand:
            yield build_node(sympy.factor_terms(value))
            yield from list_lowest_forms(value)

    def _build_answer(self) -> Node:
        if not contains_node(self.node, Variable):
            return build_node(simplify_surds(self.value))
        if self._is_algebraic_fraction():
            return list_lowest_forms(self.value)[
                0 if sympy.denom(sympy.cancel(self.value)).free_symbols else -1
            ]
        return build_node(sympy.expand(self.value), choose_number_form(self.node))

    def _explain_method(self) -> Iterator[Step]:
        if not contains_node(self.node, Variable):
            return explain_surds(self.node)
        return (
            explain_algebraic_fraction(self.node)
            if self._is_algebraic_fraction()
            else explain_expansion(self.node)
        )

    def _is_algebraic_fraction(self) -> bool:
        has_sum = bool(collect_operators(self.node) & ADDITIVE_OPERATORS)
        return has_sum and bool(combine_fractions(self.node).denominator.free_symbols)

    def _classify_expression(self, grade: Grade) -> str:
        operators = collect_operators(self.node)
        if not contains_node(self.node, Variable):
            return "maths.surds"
        if self._is_algebraic_fraction():
            return "maths.algebraic_fractions"
        if not operators & ADDITIVE_OPERATORS and Operator.POWER in operators:
            return "maths.indices"
        if operators & ADDITIVE_OPERATORS and contains_node(self.node, Group):
            return "maths.expanding"
        return "maths.elementary_algebra" if grade < Grade.S1 else "maths.algebraic_expressions"


def build_expression_question(expression: Node, instruction: Instruction | None) -> Question:
    node, value = strip_groups(expression), convert_to_sympy(expression)
    if contains_node(node, Variable) and contains_node(node, Root):
        raise NotComputableError("expression has both variables and roots")
    if instruction is Instruction.FACTORIZE:
        if not value.free_symbols or not value.is_polynomial():
            raise NotComputableError("only a polynomial can be factorised")
        return Factorization(node, value, LocalizedText("Factorise", "因式分解"))
    if instruction is Instruction.EXPAND:
        return Simplification(node, value, LocalizedText("Expand", "展開"), must_expand=True)
    return Simplification(node, value, LocalizedText("Simplify", "化簡"), must_expand=False)


def _count_symbols(node: Node) -> Counter[object]:
    """Count letters and numbers. Equal expressions with equal counts differ only in order and layout."""
    symbols: Counter[object] = Counter()
    for descendant in walk_nodes(node):
        if isinstance(descendant, Variable):
            symbols[descendant] += 1
        elif isinstance(descendant, Number):
            parts = descendant if descendant.is_fractional else descendant.value
            symbols.update(part for part in (abs(parts.numerator), parts.denominator) if part != 1)
    return symbols
