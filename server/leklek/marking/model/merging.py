"""Reconcile the model's questions with each other and with the items that code found on the page."""

from collections.abc import Sequence
from dataclasses import replace

from leklek import maths
from leklek.core.answer_text import normalize_answer_text
from leklek.marking.model.boxes import are_overlapping, measure_distance_to_center
from leklek.marking.model.text import normalize_characters
from leklek.marking.model.types import Question, ScanPage
from leklek.marking.types import MarkedItem, MarkingOptions, NotMarkedReason


def select_questions(
    options: MarkingOptions, page: ScanPage, questions: Sequence[Question]
) -> list[Question]:
    """Drop the questions that code has marked, and merge those that were transcribed twice."""
    selected: list[Question] = []
    for question in questions:
        if _is_marked_by_code(question, page, options):
            continue
        index = next((i for i, other in enumerate(selected) if _is_same_question(question, other)), None)
        if index is None:
            selected.append(question)
        elif not _have_same_answer(question, selected[index]):
            selected[index] = replace(selected[index], is_reading_doubtful=True)
    return selected


def merge_items(
    page: ScanPage, questions: Sequence[Question], model_items: Sequence[MarkedItem]
) -> list[MarkedItem]:
    """Return `model_items` and the page's items that `questions` do not replace, in the page's order."""
    kept_items = [
        # The model did not read this question, so it stays listed, and the result is never "All correct".
        replace(item, not_marked_reason=NotMarkedReason.ILLEGIBLE)
        if item.not_marked_reason is NotMarkedReason.NO_MODEL
        else item
        for item in page.items
        if not any(_is_replaced_by(item, question, page) for question in questions)
    ]
    return sorted([*kept_items, *model_items], key=lambda item: _find_position(item, page))


def _is_marked_by_code(question: Question, page: ScanPage, options: MarkingOptions) -> bool:
    if question.line_indexes.isdisjoint(page.list_unmarked_line_indexes()):
        return True
    return (
        any(are_overlapping(question.bbox, item.bbox) for item in page.list_marked_items())
        and maths.solve_question(question.text, options.grade, options.locale) is not None
    )


def _is_same_question(first: Question, second: Question) -> bool:
    if first.line_indexes.isdisjoint(second.line_indexes) or first.number_label != second.number_label:
        return False
    return bool(first.number_label) or normalize_answer_text(first.text) == normalize_answer_text(second.text)


def _have_same_answer(first: Question, second: Question) -> bool:
    return normalize_characters(first.student_answer) == normalize_characters(second.student_answer)


def _is_replaced_by(item: MarkedItem, question: Question, page: ScanPage) -> bool:
    """A calculation on a question's lines is its working, an option or an example, and earns no tick."""
    return any(are_overlapping(page.lines[index].bbox, item.bbox) for index in question.line_indexes)


def _find_position(item: MarkedItem, page: ScanPage) -> float:
    """Return the index of the nearest of the page's items, less a half if `item` is above that one."""
    if not page.items:
        return 0
    distances = [measure_distance_to_center(other.bbox, item.bbox) for other in page.items]
    index = distances.index(min(distances))
    return index - 0.5 if item.bbox.y + item.bbox.h / 2 < page.items[index].bbox.y else index
