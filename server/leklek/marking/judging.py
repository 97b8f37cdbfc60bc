"""Decide how far a calculation's reading can be trusted, and mark it accordingly.

A misreading almost never produces the right answer, so a tick needs only the best reading.
A cross needs a well-supported reading of both the question and the answer.
"""

import re
from operator import ne

from leklek import maths
from leklek.marking.calculation import mark_calculation
from leklek.marking.layouts.fields import Calculation, Layout, format_first_reading
from leklek.marking.misreadings import list_answer_misreadings, list_intended_questions
from leklek.marking.second_reading import Reading, read_parts_again
from leklek.marking.structure.questions import Question
from leklek.marking.types import MarkedItem, MarkingOptions, Verdict, convert_to_unsure

# The support that a reading needs for a cross.
MIN_QUESTION_SUPPORT = 0.7
MIN_ANSWER_SUPPORT = 0.45
# Where no crop reads anything else, low confidence reflects only the style of the writing.
MIN_UNANIMOUS_QUESTION_SUPPORT = 0.65
# One misread digit would explain an answer that is one digit from the right one, so it needs more.
MIN_NEAR_MISS_SUPPORT = 0.78
# Writing that is read in more ways than this, beside the best, is crossed only if all are far off.
MAX_RIVAL_COUNT = 1


def judge_calculation(
    calculation: Calculation, question: Question, unmarked_item: MarkedItem, options: MarkingOptions
) -> MarkedItem:
    """Return the marked item, or `unmarked_item` when the question cannot be read or solved."""

    def is_correct(question_text: str, answer_text: str) -> bool:
        return maths.check_answer(question_text, answer_text, options.grade) is maths.AnswerCheck.CORRECT

    printed = Reading(format_first_reading(calculation.question), support=0)
    answer = Reading(format_first_reading(calculation.answer), support=0)
    if not is_correct(printed.text, answer.text):
        answer = read_parts_again(calculation.answer)
    if not is_correct(printed.text, answer.text):
        printed = read_parts_again(calculation.question)
    item = mark_calculation(
        printed.text,
        answer.text,
        unmarked_item.bbox,
        options,
        number_label=unmarked_item.number_label,
        instruction=unmarked_item.instruction,
        marks_available=question.marks,
        working_lines=calculation.working_lines,
    )
    if item is None or item.verdict is Verdict.CORRECT:
        return item or unmarked_item

    # The child can confirm only the answer, so a doubtful question must not become an unsure item.
    other_questions = [*printed.rivals, *list_intended_questions(printed.text, question, calculation.layout)]
    if (
        calculation.is_question_doubtful
        or printed.support < (MIN_QUESTION_SUPPORT if printed.rivals else MIN_UNANIMOUS_QUESTION_SUPPORT)
        or _is_question_misunderstood(item, calculation.layout)
        or _may_start_with_label(question)
        or any(is_correct(other, answer.text) for other in other_questions)
    ):
        return unmarked_item
    if (
        calculation.is_answer_doubtful
        or not is_surely_wrong(answer, item.correct_answer)
        or any(is_correct(printed.text, rival) for rival in answer.rivals)
    ):
        return convert_to_unsure(item)
    return item


def is_surely_wrong(answer: Reading, correct_answer: str) -> bool:
    """Return whether `answer` is too well supported to be a misreading of `correct_answer`."""
    misreadings = list_answer_misreadings(correct_answer)
    if answer.text and answer.text in misreadings:
        return False
    if _is_near_miss(answer.text, correct_answer):
        return answer.support >= MIN_NEAR_MISS_SUPPORT
    has_close_rival = any(
        rival in misreadings or _is_near_miss(rival, correct_answer) for rival in answer.rivals
    )
    if has_close_rival and len(answer.rivals) > MAX_RIVAL_COUNT:
        return False
    return answer.support >= MIN_ANSWER_SUPPORT


def _is_near_miss(text: str, correct_answer: str) -> bool:
    """Return whether the texts differ in one character."""
    return len(text) == len(correct_answer) and sum(map(ne, text, correct_answer)) <= 1


def _may_start_with_label(question: Question) -> bool:
    """Return whether an unlabeled question such as "10.399 × 9" stands under question 9 or 10."""
    if question.number_label or not question.numbers:
        return False
    number = question.numbers[-1]
    return question.text.startswith((f"{number}.", f"{number + 1}."))


def _is_question_misunderstood(item: MarkedItem, layout: Layout) -> bool:
    if layout is Layout.VERTICAL:
        # Column form is never used for a negative difference.
        return item.correct_answer.startswith("−")
    # "2/3 = 4/6" is wrong only if the instruction is to simplify, and the denominator may be printed.
    is_conversion = not re.search(r" [+−×÷] ", item.question_text)
    return is_conversion and maths.are_equivalent(item.student_answer, item.correct_answer)
