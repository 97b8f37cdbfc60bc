"""Checks a child's message against the final answer and the open step."""

from dataclasses import replace

from leklek import maths
from leklek.core.school import Subject
from leklek.maths.types import SolutionStep
from leklek.tutor.language.answer_forms import find_quantity
from leklek.tutor.language.answer_matching import find_stated_answer
from leklek.tutor.language.claims import find_conclusion, find_expression, list_claimed_numbers, strip_filler
from leklek.tutor.language.intents import ACKNOWLEDGEMENT, Intent
from leklek.tutor.language.mentions import find_mentions, is_one_of_alternatives
from leklek.tutor.language.patterns import compile_phrases
from leklek.tutor.language.tokens import normalize_text, tokenize_text
from leklek.tutor.types import AttemptResult, Exercise, Homework, Progress

# A message with this many more tokens than the expected answer is a sentence, which code does not call wrong.
MAX_EXTRA_TOKEN_COUNT = 2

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


def check_attempt(
    homework: Homework, progress: Progress, last_reply: str, message: str, intent: Intent | None
) -> AttemptResult:
    exercise = progress.similar_exercise or homework.exercise
    step = exercise.find_step(progress.step_index)
    expected_answers = step.accepted_answers if step and step.accepted_answers else exercise.answers
    is_finished = progress.is_solved and progress.similar_exercise is None
    # "Why is it 83?" asks about an answer without giving one, but "why" alone can fill a blank.
    is_question = intent is Intent.WANTS_REASON and strip_filler(message) not in map(
        normalize_text, expected_answers
    )
    if is_finished or is_question or (intent is Intent.WANTS_REASON and not last_reply):
        return AttemptResult.NO_ATTEMPT

    final_result = check_final_answer(homework, exercise, message)
    if final_result is AttemptResult.FINAL_ANSWER:
        return final_result
    if step and answers_step(exercise, step, message):
        return AttemptResult.STEP_ANSWER
    if answers_subquestion(homework, exercise, last_reply, message) and not final_result:
        return AttemptResult.SUBQUESTION_ANSWER
    return final_result or classify_miss(message, intent, expected_answers)


def check_final_answer(homework: Homework, exercise: Exercise, message: str) -> AttemptResult | None:
    """Return FINAL_ANSWER, WRONG_FORM, or None if `message` does not have the answer's value."""
    stated_answer = find_stated_answer(message, exercise)
    if homework.subject is not Subject.MATHS or not exercise.answers:
        return AttemptResult.FINAL_ANSWER if stated_answer else None

    is_number = find_quantity(exercise.answers[0]) is not None
    candidate = stated_answer or (None if is_number else find_expression(message))
    check = maths.check_answer(exercise.text, candidate, homework.grade) if candidate else None
    if check is maths.AnswerCheck.WRONG_FORM:
        return AttemptResult.WRONG_FORM
    return AttemptResult.FINAL_ANSWER if stated_answer or check is maths.AnswerCheck.CORRECT else None


def answers_step(exercise: Exercise, step: SolutionStep, message: str) -> bool:
    step_text = f"{step.guiding_question}\n{exercise.text}"
    expression = find_expression(message)
    if expression and SOLVED_EQUATION.fullmatch(expression):
        # "x = 2" claims a root, even where the step's own answer is 2.
        return tokenize_text(expression).keys == tokenize_text(step.calculation or "").keys
    if find_stated_answer(message, Exercise(step_text, step.accepted_answers, steps=())):
        return True
    for polarity in (YES, NO):
        if polarity.match(normalize_text(message)) and any(
            polarity.fullmatch(normalize_text(answer)) for answer in step.accepted_answers
        ):
            return True
    if expression and expression not in normalize_text(step_text):
        return any(maths.are_equivalent(expression, answer) for answer in step.accepted_answers)
    return narrates_step(step, message)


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


def classify_miss(message: str, intent: Intent | None, expected_answers: tuple[str, ...]) -> AttemptResult:
    claims = list_claimed_numbers(message)
    has_maths = bool(claims or find_expression(message))
    core = strip_filler(message)
    # Without its filler, "ok, is it goed?" acknowledges nothing.
    if intent is Intent.ACKNOWLEDGES and core.isascii() and core and not ACKNOWLEDGEMENT.search(core):
        intent = None
    if intent in (Intent.OFF_TOPIC, Intent.WANTS_DEFINITION) or (intent and not has_maths):
        return AttemptResult.NO_ATTEMPT
    if claims and any(map(find_quantity, expected_answers)) and find_conclusion(claims) is None:
        return AttemptResult.AMBIGUOUS
    expected = [tokenize_text(answer) for answer in expected_answers]
    expects_maths = all(answer.numbers for answer in expected)
    token_count = len(tokenize_text(core).tokens)
    is_short = any(0 < token_count <= len(answer.tokens) + MAX_EXTRA_TOKEN_COUNT for answer in expected)
    is_answer = bool(expected) and (has_maths or (is_short and not expects_maths))
    return AttemptResult.WRONG if is_answer else AttemptResult.UNCLEAR
