"""Two linear equations in two unknowns, by elimination (加減消元法)."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import sympy
from sympy import Expr, Symbol

from leklek.core.locale import LocalizedText
from leklek.core.school import Grade
from leklek.maths.algebra.balancing import Balance
from leklek.maths.algebra.printing import format_expression
from leklek.maths.algebra.roots import is_finished_value, matches_root, read_roots
from leklek.maths.algebra.symbolic import list_terms, subtract_sides
from leklek.maths.answers import judge_answer
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.numbers import NumberForm
from leklek.maths.notation.relations import Relation, parse_relations
from leklek.maths.questions.base import Question
from leklek.maths.steps import Step, Working, build_step
from leklek.maths.types import AnswerCheck


@dataclass(frozen=True)
class SimultaneousEquations(Question):
    text: str
    # Each equation as an expanded expression that equals 0.
    equations: list[Expr]
    # In alphabetical order of the unknowns.
    solution: dict[Symbol, Expr]

    def build_working(self, grade: Grade, student_answer: str) -> Working:
        answer = ", ".join(
            f"{unknown} = {format_expression(value)}" for unknown, value in self.solution.items()
        )
        steps = [*self._explain_elimination(), build_step("simultaneous.write_solution", answer, answer)]
        return Working(
            LocalizedText(f"Solve {self.text}", f"解聯立方程 {self.text}"),
            answer,
            steps,
            "maths.simultaneous_equations",
        )

    def check_answer(self, answer: str, grade: Grade) -> AnswerCheck:
        nodes = read_roots(answer.removeprefix("(").removesuffix(")"), len(self.solution))
        names = re.findall("([a-z]) ?=", answer) or [unknown.name for unknown in self.solution]
        written = dict(zip(names, nodes, strict=False))
        has_right_values = len(nodes) == len(self.solution) and all(
            unknown.name in written and matches_root(written[unknown.name], value)
            for unknown, value in self.solution.items()
        )
        return judge_answer(has_right_values, all(map(is_finished_value, nodes)))

    def is_line_wrong(self, line: str) -> bool:
        return any(
            subtract_sides(relation).subs(self.solution).is_nonzero for relation in parse_relations(line)
        )

    def _explain_elimination(self) -> Iterator[Step]:
        kept, eliminated = self.solution
        first, second = sorted(self.equations, key=lambda equation: not equation.has(eliminated))
        if second.has(eliminated):
            ratio = second.coeff(eliminated) / first.coeff(eliminated)
            scaled = [sympy.expand(first * abs(ratio.p)), sympy.expand(second * ratio.q)]
            for equation, result, factor in zip(
                (first, second), scaled, (abs(ratio.p), ratio.q), strict=True
            ):
                if factor != 1:
                    original = str(_arrange_equation(equation, kept))
                    yield build_step(
                        "simultaneous.scale",
                        str(_arrange_equation(result, kept)),
                        factor,
                        equation=original,
                        unknown=eliminated,
                    )
            combined = scaled[0] - scaled[1] if ratio > 0 else scaled[0] + scaled[1]
            second = combined if ratio < 0 or combined.coeff(kept) > 0 else -combined
            template_key, sign = ("simultaneous.subtract", "−") if ratio > 0 else ("simultaneous.add", "+")
            yield build_step(template_key, str(_arrange_equation(second, kept)), sign, unknown=eliminated)
        yield from _arrange_equation(second, kept).explain_isolating()
        known, value = (format_expression(self.solution[unknown]) for unknown in (kept, eliminated))
        yield build_step(
            "simultaneous.substitute",
            f"{eliminated} = {value}",
            value,
            known=f"{kept} = {known}",
            equation=str(_arrange_equation(first, kept)),
            unknown=eliminated,
        )


def build_simultaneous_equations(relations: Sequence[Relation]) -> Question:
    if len(relations) != 2 or any(relation.sign != "=" for relation in relations):
        raise NotComputableError("system is not a pair of equations")
    equations = [sympy.expand(subtract_sides(relation)) for relation in relations]
    unknowns = sorted(equations[0].free_symbols | equations[1].free_symbols, key=str)
    if len(unknowns) != 2 or not all(
        equation.is_polynomial() and sympy.total_degree(equation) == 1 for equation in equations
    ):
        raise NotComputableError("system is not linear in two unknowns")
    values = next(iter(sympy.linsolve(equations, unknowns)), None)
    if values is None or values.free_symbols:
        raise NotComputableError("system has no unique solution")
    return SimultaneousEquations(
        ", ".join(map(str, relations)), equations, dict(zip(unknowns, values, strict=True))
    )


def _arrange_equation(equation: Expr, unknown: Symbol) -> Balance:
    """Return `equation` = 0 with its letters on the left and its constant on the right."""
    constant, letters = equation.as_coeff_Add()
    return Balance([list_terms(letters), [-constant]], "=", unknown, NumberForm.FRACTION)
