"""Checks a child's message against the final answer and the open step."""

from leklek import maths
from leklek.core.answer_text import is_accepted_answer
from leklek.core.school import Subject
from leklek.tutor.language.answer_forms import find_quantity
from leklek.tutor.language.answer_matching import find_stated_answer, has_tested_spelling, is_other_numeral
from leklek.tutor.language.claims import find_conclusion, find_expression, list_claimed_numbers, strip_filler
from leklek.tutor.language.intents import ACKNOWLEDGEMENT, Intent
from leklek.tutor.language.tokens import tokenize_text
from leklek.tutor.step_attempts import answers_step, answers_subquestion
from leklek.tutor.types import AttemptResult, Exercise, Homework, Progress

# A message with this many more tokens than the expected answer is a sentence, which code does not call wrong.
MAX_EXTRA_TOKEN_COUNT = 2


def check_attempt(
    homework: Homework, progress: Progress, last_reply: str, message: str, intent: Intent | None
) -> AttemptResult:
    exercise = progress.similar_exercise or homework.exercise
    step = exercise.find_step(progress.step_index)
    expected_answers = step.accepted_answers if step and step.accepted_answers else exercise.answers
    is_finished = progress.is_solved and progress.similar_exercise is None
    # "Why is it 83?" asks about an answer without giving one, but "why" alone can fill a blank.
    fills_blank = bool(last_reply) and is_accepted_answer(
        strip_filler(message), expected_answers + exercise.answers
    )
    if is_finished or (intent is Intent.REASON_REQUEST and not fills_blank):
        return AttemptResult.NO_ATTEMPT

    final_result = check_final_answer(homework, exercise, message)
    # An earlier step may ask for the very form, such as 2/4, that the final answer must not have.
    is_final_step = not set(expected_answers).isdisjoint(exercise.answers)
    if final_result and (final_result.is_right or is_final_step):
        return final_result
    if step and answers_step(exercise, step, message):
        return AttemptResult.STEP_ANSWER
    if answers_subquestion(homework, exercise, last_reply, message) and not final_result:
        return AttemptResult.SUBQUESTION_ANSWER
    return final_result or classify_miss(message, intent, expected_answers)


def check_final_answer(homework: Homework, exercise: Exercise, message: str) -> AttemptResult | None:
    """Return FINAL_ANSWER, WRONG_FORM, or None if `message` does not have the answer's value."""
    stated_answer = find_stated_answer(message, exercise)
    if stated_answer and not has_tested_spelling(message, exercise, homework.topic_code):
        return AttemptResult.WRONG_FORM
    if stated_answer and homework.subject is not Subject.MATHS and is_other_numeral(message, exercise):
        return AttemptResult.WRONG_FORM
    if homework.subject is not Subject.MATHS or not exercise.answers:
        return AttemptResult.FINAL_ANSWER if stated_answer else None

    is_number = find_quantity(exercise.answers[0]) is not None
    candidate = stated_answer or (None if is_number else find_expression(message))
    check = maths.check_answer(exercise.text, candidate, homework.grade) if candidate else None
    if check is maths.AnswerCheck.WRONG_FORM:
        return AttemptResult.WRONG_FORM
    return AttemptResult.FINAL_ANSWER if stated_answer or check is maths.AnswerCheck.CORRECT else None


def classify_miss(message: str, intent: Intent | None, expected_answers: tuple[str, ...]) -> AttemptResult:
    claims = list_claimed_numbers(message)
    has_maths = bool(claims or find_expression(message))
    core = strip_filler(message)
    # Without its filler, "ok, is it goed?" acknowledges nothing.
    if intent is Intent.ACKNOWLEDGES and core.isascii() and core and not ACKNOWLEDGEMENT.search(core):
        intent = None
    if intent in (Intent.OFF_TOPIC, Intent.DEFINITION_REQUEST) or (intent and not has_maths):
        return AttemptResult.NO_ATTEMPT
    if claims and any(map(find_quantity, expected_answers)) and find_conclusion(claims) is None:
        return AttemptResult.AMBIGUOUS
    expected = [tokenize_text(answer) for answer in expected_answers]
    expects_maths = all(answer.numbers for answer in expected)
    token_count = len(tokenize_text(core).tokens)
    is_short = any(0 < token_count <= len(answer.tokens) + MAX_EXTRA_TOKEN_COUNT for answer in expected)
    is_answer = bool(expected) and (has_maths or (is_short and not expects_maths))
    return AttemptResult.WRONG if is_answer else AttemptResult.UNCLEAR
