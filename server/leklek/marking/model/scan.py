"""Complete a scan's marking with the model."""

from collections.abc import Sequence
from functools import partial

from leklek.llm.client import ModelClient
from leklek.marking.model.batches import map_page_batches
from leklek.marking.model.items import mark_without_model
from leklek.marking.model.judge import QUESTIONS_PER_REQUEST, Judge
from leklek.marking.model.merging import merge_items, select_questions
from leklek.marking.model.transcription import LINES_PER_REQUEST, transcribe_lines
from leklek.marking.model.types import Question, QuestionKind, ScanPage
from leklek.marking.types import MarkedItem, MarkingOptions


def mark_with_model(
    pages: Sequence[ScanPage], options: MarkingOptions, model_client: ModelClient
) -> list[list[MarkedItem]]:
    """Return all the items of each page. A page that code marked completely causes no request."""
    questions_by_page = _transcribe_pages(pages, options, model_client)
    judge = Judge(model_client, options, ["\n".join(line.text for line in page.lines) for page in pages])
    markable_questions_by_page = [
        [question for question in questions if question.kind is not QuestionKind.NOT_A_QUESTION]
        for questions in questions_by_page
    ]
    items_by_page = map_page_batches(
        partial(_mark_questions, judge), pages, markable_questions_by_page, QUESTIONS_PER_REQUEST
    )
    return list(map(merge_items, pages, questions_by_page, items_by_page))


def _transcribe_pages(
    pages: Sequence[ScanPage], options: MarkingOptions, model_client: ModelClient
) -> list[list[Question]]:
    line_indexes_by_page = [page.list_unmarked_line_indexes() for page in pages]
    questions_by_page = map_page_batches(
        partial(transcribe_lines, model_client), pages, line_indexes_by_page, LINES_PER_REQUEST
    )
    return list(map(partial(select_questions, options), pages, questions_by_page))


def _mark_questions(judge: Judge, page: ScanPage, questions: Sequence[Question]) -> list[MarkedItem]:
    code_items = [mark_without_model(question, judge.options) for question in questions]
    remaining = [question for question, item in zip(questions, code_items, strict=True) if item is None]
    judged_items = iter(judge.judge_questions(page.image, remaining) if remaining else [])
    return [item or next(judged_items) for item in code_items]
