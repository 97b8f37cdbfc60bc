"""Checks a child's message against the steps on the way to the answer."""

from dataclasses import replace

from leklek import maths
from leklek.maths.types import SolutionStep
from leklek.tutor.language.answer_forms import find_quantity, is_number_to_convert
from leklek.tutor.language.answer_matching import find_stated_answer
from leklek.tutor.language.claims import find_expression, list_claimed_numbers
from leklek.tutor.language.mentions import find_mentions, is_one_of_alternatives
from leklek.tutor.language.patterns import compile_phrases
from leklek.tutor.language.tokens import normalize_text, tokenize_text
from leklek.tutor.types import Exercise, Homework, Progress

YES = compile_phrases(r"(?: yes | yeah | yep | [是係要對啱有會夠] | 需要 | 可以 ) (?: [的呀啊]?$ | [,.!] )")
NO = compile_phrases(
    r"(?: no | nope | [否冇] | 沒有 | [不唔](?:[是係要對啱會用使夠]|需要|可以)? ) (?: [的呀啊]?$ | [,.!] )"
)
SOLVED_EQUATION = compile_phrases(r"[a-z] \s?=\s? -?[\d./]+")
ASKED_CALCULATION = compile_phrases(
    r"""
    (?<![-+×÷/^\w.(]) (?<![-+×÷=]\s)
    (?P<calculation> \d[\d./]* (?: \s?[-+×÷]\s? \d[\d./]* )+ )
    \s? (?: = | (?:是|等於)(?:多少|幾)呢? )? \s? \?
    """
)


def answers_step(exercise: Exercise, step: SolutionStep, message: str) -> bool:
    step_text = f"{step.guiding_question}\n{exercise.text}"
    expression = find_expression(message)
    if expression and SOLVED_EQUATION.fullmatch(expression):
        # "x = 2" claims a root, even where the step's own answer is 2.
        return tokenize_text(expression).keys == tokenize_text(step.calculation or "").keys
    if stated_answer := find_stated_answer(message, Exercise(step_text, step.accepted_answers, steps=())):
        return not is_number_to_convert(stated_answer, step.guiding_question, step.accepted_answers)
    if expression and expression not in normalize_text(step_text):
        return any(maths.are_equivalent(expression, answer) for answer in step.accepted_answers)
    return has_same_polarity(step, message) or narrates_step(step, message)


def has_same_polarity(step: SolutionStep, message: str) -> bool:
    """Whether `message` and the step's answer both say yes, or both say no."""
    answers = [normalize_text(answer) for answer in step.accepted_answers]
    return any(
        pattern.match(normalize_text(message)) and any(map(pattern.fullmatch, answers))
        for pattern in (YES, NO)
    )


def skip_to_answered_step(exercise: Exercise, progress: Progress, message: str) -> Progress:
    """Catch up with a child who typed a later line of algebra. A bare number could match by chance."""
    if progress.step_index is None or find_expression(message) is None:
        return progress
    for index in range(progress.step_index, len(exercise.steps)):
        if answers_step(exercise, exercise.steps[index], message):
            has_number_answer = any(map(find_quantity, exercise.steps[index].accepted_answers))
            return progress if has_number_answer else replace(progress, step_index=index)
    return progress


def narrates_step(step: SolutionStep, message: str) -> bool:
    """True for "13, so write 3 and carry 1": the step's answer first, then only the step's own numbers."""
    claims = list_claimed_numbers(message)
    if not claims or any(map(is_one_of_alternatives, claims)):
        return False
    values = [claim.tokens[0].value for claim in claims]
    quantities = filter(None, map(find_quantity, step.accepted_answers))
    explained_keys = set(tokenize_text(step.explanation).keys) - set(
        tokenize_text(step.guiding_question).keys
    )
    return any(quantity.value == values[0] for quantity in quantities) and set(values[1:]) <= explained_keys


def answers_subquestion(homework: Homework, exercise: Exercise, last_reply: str, message: str) -> bool:
    """Whether `message` answers a calculation that a hint or the model asked for."""
    for calculation in ASKED_CALCULATION.findall(normalize_text(last_reply)):
        # An instruction such as "Estimate" gives the question's own calculation another answer.
        if find_mentions(tokenize_text(exercise.text), tokenize_text(calculation)):
            continue
        solution = maths.solve_question(f"{calculation} =", homework.grade, homework.locale)
        if solution and find_stated_answer(message, Exercise(calculation, (solution.answer,), steps=())):
            return True
    return False
