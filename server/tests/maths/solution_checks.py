"""What must hold for every solution."""

import operator
import re

from leklek.maths import AnswerCheck, check_answer, evaluate_expression
from leklek.maths.algebra.symbolic import are_equal, convert_to_sympy
from leklek.maths.notation.parser import parse_expression

NO_REAL_ROOTS = ("No real roots", "沒有實根")
COMPARISONS = {"<": operator.lt, ">": operator.gt}
NUMBER = re.compile(r"(?<![\d./^√])\d+(?:[./]\d+)?(?![\d/^a-z]|\.\d)")


def assert_solution_is_sound(solution, grade):
    assert check_answer(solution.question, solution.answer, grade) is AnswerCheck.CORRECT, solution.question
    assert solution.answer in solution.steps[-1].accepted_answers
    if solution.answer not in NO_REAL_ROOTS:
        last_reply = solution.steps[-1].accepted_answers[0]
        assert check_answer(solution.question, last_reply, grade) is AnswerCheck.CORRECT, solution.question
    for step in solution.steps:
        assert step.calculation is None or is_calculation_true(step.calculation, solution), step.calculation
        assert not reveals_answer(f"{step.guiding_question} {step.hint}", solution), (solution.question, step)


def reveals_answer(text, solution):
    value = solution.answer.split("= ")[-1]
    return value in NUMBER.findall(text) and value not in solution.question


def is_calculation_true(calculation, solution):
    """An equation's lines are checked by substituting its roots, or an inequality's boundary."""
    if re.search("[_±]|log", calculation) or solution.answer in NO_REAL_ROOTS:
        return True
    if "," in calculation:
        return all(is_calculation_true(part, solution) for part in calculation.split(", "))
    if match := re.fullmatch(r"(\d+) ÷ (\d+) = (\d+)…(\d+)", calculation):
        dividend, divisor, quotient, remainder = map(int, match.groups())
        return divmod(dividend, divisor) == (quotient, remainder)
    if match := re.fullmatch("([^a-z]+) ([<>]) ([^a-z]+)", calculation):
        return COMPARISONS[match[2]](evaluate_expression(match[1]), evaluate_expression(match[3]))
    first, *others = (convert_to_sympy(parse_expression(stage)) for stage in re.split("[=<>≤≥]", calculation))
    return any(
        all(are_equal(first.subs(values), other.subs(values)) for other in others)
        for values in map(parse_assignments, re.split(" or | 或 ", solution.answer))
    )


def parse_assignments(answer):
    return {
        name: convert_to_sympy(parse_expression(value))
        for name, value in re.findall("([a-z]) [=<>≤≥] ([^,]+)", answer)
    }
