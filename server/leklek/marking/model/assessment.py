"""Combine the model's ratings of an answer with what code can decide exactly."""

from fractions import Fraction

from leklek import maths
from leklek.marking.model.answer_key import AnswerKey
from leklek.marking.model.arithmetic import (
    find_false_equation,
    find_single_quantity,
    has_operation_with_value,
    is_rounding_of,
)
from leklek.marking.model.marks import Assessment
from leklek.marking.model.replies import Judgment
from leklek.marking.model.text import find_option_label, normalize_characters
from leklek.marking.model.types import Question, QuestionKind


def assess_answer(question: Question, judgment: Judgment, key: AnswerKey) -> Assessment | None:
    """Return None if neither code nor the model gives a rating that can be trusted."""
    quantity = find_single_quantity(question.student_answer)
    # The child and the model reached the same number, so the model's expression may be what is wrong.
    if quantity and quantity.value == key.rejected_value:
        return None
    is_correct = _decide_exactly(question, key)
    is_each_part_correct = judgment.is_each_part_correct if is_correct is None else [is_correct]
    if not is_each_part_correct:
        return None
    has_exact_method = (
        key.exact_value is not None
        and is_correct is True
        and has_operation_with_value(question.working, key.exact_value)
    )
    # A slip that led to a wrong answer has already cost the answer mark.
    has_false_working = all(is_each_part_correct) and find_false_equation(question.working) is not None
    return Assessment(
        answer_ratio=Fraction(sum(is_each_part_correct), len(is_each_part_correct)),
        is_method_correct=judgment.is_method_correct or has_exact_method,
        is_presentation_correct=judgment.is_presentation_correct and not has_false_working,
    )


def _decide_exactly(question: Question, key: AnswerKey) -> bool | None:
    """Return whether the answer is right, or None if that takes the model's judgement."""
    key_answers = [key.answer, *key.accepted_answers]
    if question.kind is QuestionKind.CHOICE:
        chosen_label = find_option_label(question.student_answer)
        if chosen_label and find_option_label(key.answer):
            return chosen_label in map(find_option_label, key_answers)
    if (is_equal := _compare_with_exact_value(question.student_answer, key)) is not None:
        return is_equal
    if normalize_characters(question.student_answer) in map(normalize_characters, key_answers):
        return True
    return None


def _compare_with_exact_value(student_answer: str, key: AnswerKey) -> bool | None:
    """Return None if the answer is not one number, is rounded, or has another unit or form."""
    actual, expected = find_single_quantity(student_answer), find_single_quantity(key.answer)
    if key.exact_value is None or actual is None or expected is None:
        return None
    if actual.unit not in ("", expected.unit) or is_rounding_of(actual.number_text, key.exact_value):
        return None
    if actual.value != key.exact_value:
        # Before a printed % sign, the answer 25 means 25%.
        may_be_percentage = expected.number_text.endswith("%") and actual.value == 100 * key.exact_value
        return None if may_be_percentage else False
    # Whether 2/4 or 0.5 will do for 1/2 depends on the question's wording.
    has_same_form = maths.normalize_text(actual.number_text) == maths.normalize_text(expected.number_text)
    return True if has_same_form else None
