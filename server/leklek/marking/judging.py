"""Decide how far a calculation's reading can be trusted, and mark it accordingly.

A misreading almost never produces the right answer, so a tick needs only the best reading.
A cross needs a well-supported reading of both the question and the answer.
"""

import re
from dataclasses import replace

from leklek.marking.calculation import judge_answer, mark_calculation
from leklek.marking.layouts.fields import Calculation, Layout, format_first_reading
from leklek.marking.second_reading import Reading, list_deletions, read_parts_again
from leklek.marking.structure.questions import Question
from leklek.marking.types import MarkedItem, MarkingOptions, Verdict

# The support that a reading needs for a cross.
MIN_QUESTION_SUPPORT = 0.7
MIN_ANSWER_SUPPORT = 0.5
# One misread digit would explain an answer that is one digit from the right one, so it needs more.
MIN_NEAR_MISS_SUPPORT = 0.85
# What a character is taken for in some handwriting: a crossed 7, a closed 4, an R for the remainder.
SIMILAR_CHARACTERS = {
    "0": "6",
    "1": "7",
    "3": "5",
    "4": "9",
    "5": "3",
    "6": "0",
    "7": "12",
    "9": "47",
    "…": ".128",
}


def judge_calculation(
    calculation: Calculation, question: Question, unmarked_item: MarkedItem, options: MarkingOptions
) -> MarkedItem:
    """Return the marked item, or `unmarked_item` when the question cannot be read or solved."""

    def is_correct(question_text: str, answer_text: str) -> bool:
        return judge_answer(question_text, answer_text, options) is Verdict.CORRECT

    expression = Reading(format_first_reading(calculation.question), support=0)
    answer = Reading(format_first_reading(calculation.answer), support=0)
    if not is_correct(expression.text, answer.text):
        answer = read_parts_again(calculation.answer)
    if not is_correct(expression.text, answer.text):
        expression = read_parts_again(calculation.question)
    item = mark_calculation(
        expression.text,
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
    other_questions = [
        *expression.rivals,
        *_list_layout_confusions(expression.text, question, calculation.layout),
    ]
    if (
        calculation.is_question_doubtful
        or (calculation.layout is Layout.VERTICAL and item.correct_answer.startswith("−"))
        or expression.support < MIN_QUESTION_SUPPORT
        or any(is_correct(other, answer.text) for other in other_questions)
    ):
        return unmarked_item
    if (
        calculation.is_answer_doubtful
        or not is_surely_wrong(answer, item.correct_answer)
        or any(is_correct(expression.text, rival) for rival in answer.rivals)
    ):
        return replace(item, verdict=Verdict.UNSURE, mistake_cause=None, mistake_explanation=None)
    return item


def is_surely_wrong(answer: Reading, correct_answer: str) -> bool:
    """Return whether `answer` is too well supported to be a misreading of `correct_answer`."""
    if answer.text and answer.text in _list_systematic_misreadings(correct_answer):
        return False
    is_near_miss = not set(list_deletions(answer.text)).isdisjoint(list_deletions(correct_answer))
    return answer.support >= (MIN_NEAR_MISS_SUPPORT if is_near_miss else MIN_ANSWER_SUPPORT)


def _list_systematic_misreadings(text: str) -> list[str]:
    """Return the misreadings that can recur in every crop alike, so that no vote rules them out."""
    with_frame_edge = [f"1{text}", f"{text}1"]
    with_similar_character = [
        text[:index] + other + text[index + 1 :]
        for index, character in enumerate(text)
        for other in SIMILAR_CHARACTERS.get(character, "")
    ]
    return list_deletions(text) + with_frame_edge + with_similar_character


def _list_layout_confusions(text: str, question: Question, layout: Layout) -> list[str]:
    """Return what the question really is if a question number, a carry or a power was mistaken."""
    confusions = [text.replace("^", ""), re.sub(r"^\d{1,2}[. ](?=\d)", "", text)]
    if question.number_label:
        confusions.append(f"{question.number_label}.{text}")
    elif question.numbers:
        confusions += [text[1:], text[2:]]
    if layout is Layout.VERTICAL:
        confusions.append(re.sub(r"(?<= )\d(?=\d+ =)", "", text))
    return confusions
