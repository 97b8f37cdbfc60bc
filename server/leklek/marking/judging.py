"""Decide how far a calculation's reading can be trusted, and mark it accordingly.

A misreading almost never produces the right answer, so a tick needs only the best reading.
A cross needs a certain reading of both the question and the answer.
"""

import re
from dataclasses import replace

from leklek.marking.calculation import judge_answer, mark_calculation
from leklek.marking.layouts.fields import Calculation, format_first_reading
from leklek.marking.second_reading import Reading, read_parts_again
from leklek.marking.types import MarkedItem, MarkingOptions, Verdict


def judge_calculation(
    calculation: Calculation, unmarked_item: MarkedItem, marks_available: float, options: MarkingOptions
) -> MarkedItem:
    """Return the marked item, or `unmarked_item` when the question cannot be read or solved."""
    question = Reading(format_first_reading(calculation.question), is_certain=False)
    answer = Reading(format_first_reading(calculation.answer), is_certain=False)
    if judge_answer(question.text, answer.text, options) is not Verdict.CORRECT:
        answer = read_parts_again(calculation.answer)
    if judge_answer(question.text, answer.text, options) is not Verdict.CORRECT:
        question = read_parts_again(calculation.question)
    item = mark_calculation(
        question.text,
        answer.text,
        unmarked_item.bbox,
        options,
        number_label=unmarked_item.number_label,
        instruction=unmarked_item.instruction,
        marks_available=marks_available,
        working_lines=calculation.working_lines,
    )
    if item and item.verdict is Verdict.CORRECT:
        return item
    # The child can confirm only the answer, so a doubtful question must not become an unsure item.
    if item is None or not question.is_certain or _is_correct_with_other_label(item, options):
        return unmarked_item
    if answer.is_certain and not calculation.is_doubtful and not _resembles_misreading(item):
        return item
    return replace(item, verdict=Verdict.UNSURE, mistake_cause=None, mistake_explanation=None)


def _is_correct_with_other_label(item: MarkedItem, options: MarkingOptions) -> bool:
    """Return whether a question number may have been taken for part of the first operand, or the reverse."""
    text = item.question_text
    if item.number_label:
        alternatives = [f"{item.number_label}.{text}"]
    else:
        alternatives = [re.sub(rf"^\d{{{digit_count}}}[. ]?(?=\d)", "", text) for digit_count in (1, 2)]
    return any(judge_answer(other, item.student_answer, options) is Verdict.CORRECT for other in alternatives)


def _resembles_misreading(item: MarkedItem) -> bool:
    """Return whether the answer is the right one less a character, or with a frame's edge read as 1.

    The recogniser can make those two errors in every crop alike, so agreement does not rule them out.
    """
    written, correct = item.student_answer, item.correct_answer
    shortened = {correct[:index] + correct[index + 1 :] for index in range(len(correct))}
    return written != "" and written in {*shortened, f"1{correct}", f"{correct}1"}
