"""The model's solution, after code has checked its arithmetic."""

from dataclasses import dataclass, replace
from fractions import Fraction

from leklek import maths
from leklek.marking.model.arithmetic import find_false_equation, find_single_quantity, is_rounding_of
from leklek.marking.model.replies import JudgedStep, Judgment
from leklek.marking.model.text import contains_phrase
from leklek.marking.types import MarkingOptions
from leklek.maths.types import SolutionStep


@dataclass(frozen=True)
class AnswerKey:
    answer: str
    accepted_answers: tuple[str, ...]
    steps: tuple[SolutionStep, ...]
    # The value of `answer`, if code derived it from the model's expression.
    exact_value: Fraction | None = None
    # The model's own result, if it differs from the value of its expression.
    rejected_value: Fraction | None = None


def build_answer_key(judgment: Judgment, options: MarkingOptions) -> AnswerKey | None:
    """Return None if the model gave no answer, or false arithmetic that code cannot redo."""
    if not judgment.correct_answer:
        return None
    key = AnswerKey(
        answer=judgment.correct_answer,
        accepted_answers=tuple(answer for answer in judgment.accepted_answers if answer),
        steps=tuple(_convert_step(step) for step in judgment.steps if step.explanation),
    )
    stated = find_single_quantity(key.answer)
    exact_value = maths.evaluate_expression(judgment.expression)
    # "29 ÷ 4" with the answer "8 boxes" is the problem's own rounding, not a slip.
    if stated is None or exact_value is None or is_rounding_of(stated.number_text, exact_value):
        return None if _has_false_arithmetic(key) else key
    if stated.value == exact_value and not _has_false_arithmetic(key):
        return replace(key, exact_value=exact_value)
    solution = maths.solve_question(f"{judgment.expression} = _", options.grade, options.locale)
    if solution is None:
        return None
    if stated.value == exact_value:
        return replace(key, steps=solution.steps, exact_value=exact_value)
    corrected_answer = key.answer.replace(stated.number_text, solution.answer, 1)
    return AnswerKey(corrected_answer, (), solution.steps, exact_value, rejected_value=stated.value)


def _convert_step(step: JudgedStep) -> SolutionStep:
    accepted_answers = tuple(answer for answer in step.accepted_answers if answer)
    reveals_answer = any(contains_phrase(step.hint, answer) for answer in accepted_answers)
    return SolutionStep(
        explanation=step.explanation,
        guiding_question=step.guiding_question,
        accepted_answers=accepted_answers,
        calculation=step.calculation or None,
        hint=step.hint if step.hint and not reveals_answer else None,
    )


def _has_false_arithmetic(key: AnswerKey) -> bool:
    step_texts = [text for step in key.steps for text in (step.explanation, step.calculation) if text]
    return any(find_false_equation(text) for text in [key.answer, *step_texts])
