"""Equations and linear inequalities in one unknown."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import sympy
from sympy import Expr, Symbol

from leklek.core.locale import LocalizedText
from leklek.core.school import Grade
from leklek.maths.algebra.balancing import build_balance
from leklek.maths.algebra.polynomial_equations import (
    explain_polynomial_equation,
    explain_zero_product,
    is_zero_product,
    list_real_roots,
)
from leklek.maths.algebra.printing import choose_number_form, format_expression, format_terms
from leklek.maths.algebra.roots import check_roots, is_finished_value, matches_root, read_roots
from leklek.maths.algebra.simultaneous import build_simultaneous_equations
from leklek.maths.algebra.slips import list_slips
from leklek.maths.algebra.symbolic import are_equal, convert_to_sympy, list_divisors, subtract_sides
from leklek.maths.answers import judge_answer
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import Root, Variable, contains_node
from leklek.maths.notation.numbers import NumberForm
from leklek.maths.notation.relations import REVERSED_SIGNS, Relation, parse_relations
from leklek.maths.questions.base import Question, get_fraction_form
from leklek.maths.steps import Step, Working, build_step
from leklek.maths.types import AnswerCheck, MistakeCause

_NO_REAL_ROOTS = LocalizedText("No real roots", "沒有實根")


@dataclass(frozen=True)
class Equation(Question):
    relation: Relation
    unknown: Symbol
    roots: list[Expr]

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        form = choose_number_form(self.relation.left, self.relation.right)
        form = form if form is NumberForm.DECIMAL else get_fraction_form(grade)
        question = LocalizedText(f"Solve {self.relation}", f"解方程 {self.relation}")
        values = [f"{self.unknown} = {format_expression(root, form)}" for root in self.roots]
        answer = LocalizedText(" or ".join(values), " 或 ".join(values)) if values else _NO_REAL_ROOTS
        balance = build_balance(self.relation, self.unknown, form, is_primary=grade < Grade.S1)
        steps = list(balance.explain_tidying(self.relation))
        polynomial = balance.difference
        if not polynomial.is_polynomial() or not polynomial.has(self.unknown):
            raise NotComputableError("equation does not reduce to a polynomial in its unknown")

        if sympy.degree(polynomial, self.unknown) == 1:
            steps += balance.explain_isolating()
            root = format_terms(balance.sides[1], form)
            if steps and steps[-1].answer != root:
                steps.append(build_step("equations.read_root", str(balance), root, unknown=self.unknown))
            topic_code = "maths.simple_equations" if grade < Grade.S1 else "maths.linear_equations"
        else:
            topic_code = "maths.quadratic_equations"
            if is_zero_product(self.relation):
                steps = list(explain_zero_product(polynomial, self.unknown))
            else:
                steps += explain_polynomial_equation(polynomial, self.unknown, str(balance))
        return Working(question, answer, [*steps, *self._explain_conclusion(polynomial, answer)], topic_code)

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        return check_roots(answer, self.roots)

    def find_cause(self, answer: str) -> MistakeCause | None:
        values = [convert_to_sympy(node) for node in read_roots(answer, len(self.roots))]
        if not values or any(value in self.roots for value in values):
            return None
        for side, other in (
            (self.relation.left, self.relation.right),
            (self.relation.right, self.relation.left),
        ):
            for slip in list_slips(side):
                if all(self._is_root(value, slip.result - convert_to_sympy(other)) for value in values):
                    return slip.cause
        return None

    def is_line_wrong(self, line: str) -> bool:
        """A line may follow one root only, so it is wrong if no root satisfies it."""
        differences = [subtract_sides(relation) for relation in parse_relations(line) if relation.sign == "="]
        return bool(self.roots) and any(
            difference.free_symbols <= {self.unknown}
            and not any(self._is_root(root, difference) for root in self.roots)
            for difference in differences
        )

    def _is_root(self, value: Expr, expression: Expr) -> bool:
        return are_equal(expression.subs(self.unknown, value), sympy.S.Zero)

    def _explain_conclusion(self, polynomial: Expr, answer: LocalizedText) -> Iterator[Step]:
        if len(list_real_roots(polynomial, self.unknown)) > len(self.roots):
            yield build_step("quadratics.reject_root", None, answer)
        elif not self.roots:
            yield build_step("quadratics.no_roots", None, 0)
        elif len(self.roots) > 1 or sympy.degree(polynomial, self.unknown) > 2:
            yield build_step("quadratics.list_roots", None, answer)


@dataclass(frozen=True)
class Inequality(Question):
    relation: Relation
    unknown: Symbol
    # The solution is `unknown sign boundary`.
    sign: str
    boundary: Expr

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        balance = build_balance(
            self.relation, self.unknown, choose_number_form(self.relation.left, self.relation.right)
        )
        steps = [*balance.explain_tidying(self.relation), *balance.explain_isolating()]
        if steps:
            steps.append(
                build_step("equations.write_inequality", str(balance), str(balance), unknown=self.unknown)
            )
        return Working(
            LocalizedText(f"Solve {self.relation}", f"解不等式 {self.relation}"),
            str(balance),
            steps,
            "maths.inequalities",
        )

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        written = self._read_solution(answer)
        if written.left != Variable(self.unknown.name):
            return judge_answer(not self.is_line_wrong(answer), has_accepted_form=False)
        return judge_answer(
            written.sign == self.sign and matches_root(written.right, self.boundary),
            is_finished_value(written.right),
        )

    def find_cause(self, answer: str) -> MistakeCause | None:
        boundary = convert_to_sympy(self._read_solution(answer).right)
        return MistakeCause.SIGN if boundary in (self.boundary, -self.boundary) else None

    def is_line_wrong(self, line: str) -> bool:
        other = _build_inequality(self._read_solution(line), self.unknown)
        return (other.sign, other.boundary) != (self.sign, self.boundary)

    def _read_solution(self, text: str) -> Relation:
        """Return the one relation in `text`, with the unknown on its left."""
        match parse_relations(text):
            case [Relation(left, sign, right) as relation]:
                return (
                    relation if contains_node(left, Variable) else Relation(right, REVERSED_SIGNS[sign], left)
                )
        raise NotComputableError("text has more than one relation")


def build_equation_question(relations: Sequence[Relation]) -> Question:
    if any(contains_node(side, Root) for relation in relations for side in (relation.left, relation.right)):
        raise NotComputableError("equation contains a root")
    if len(relations) > 1:
        return build_simultaneous_equations(relations)
    relation = relations[0]
    difference = subtract_sides(relation)
    if len(difference.free_symbols) != 1 or len(set(filter(str.isalpha, str(relation)))) != 1:
        raise NotComputableError("relation does not have exactly one unknown")
    (unknown,) = difference.free_symbols
    if relation.sign != "=":
        return _build_inequality(relation, unknown)
    divisors = list_divisors(relation.left) + list_divisors(relation.right)
    candidates = list_real_roots(difference.as_numer_denom()[0], unknown)
    roots = [
        root
        for root in candidates
        if not any(are_equal(divisor.subs(unknown, root), sympy.S.Zero) for divisor in divisors)
    ]
    return Equation(relation, unknown, roots)


def _build_inequality(relation: Relation, unknown: Symbol) -> Inequality:
    difference = sympy.expand(subtract_sides(relation))
    slope = difference.coeff(unknown)
    if not slope.is_Rational or slope == 0 or not (constant := difference - slope * unknown).is_Rational:
        raise NotComputableError("inequality is not linear")
    if any(divisor.free_symbols for divisor in list_divisors(relation.left) + list_divisors(relation.right)):
        raise NotComputableError("inequality has its unknown in a denominator")
    return Inequality(
        relation, unknown, relation.sign if slope > 0 else REVERSED_SIGNS[relation.sign], -constant / slope
    )
