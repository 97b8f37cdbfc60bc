"""Read one page image and mark what needs no model."""

from leklek.marking.judging import judge_calculation
from leklek.marking.ocr.ink import has_red_ink
from leklek.marking.ocr.page_reader import Page, TextLine, load_models, read_page
from leklek.marking.ocr.recognizer import map_concurrently
from leklek.marking.structure.order import sort_questions
from leklek.marking.structure.questions import Question, find_questions
from leklek.marking.types import MarkedItem, MarkingOptions, NotMarkedReason, Verdict, convert_to_unsure

__all__ = ["Page", "TextLine", "load_models", "mark_page", "read_page"]


def mark_page(page: Page, options: MarkingOptions) -> list[MarkedItem]:
    """Return the page's questions in order. Those that code cannot mark have the reason NO_MODEL."""

    def mark_question(question: Question) -> MarkedItem:
        unmarked_item = MarkedItem(
            bbox=page.leveling.restore_box(question.box),
            number_label=question.number_label,
            instruction=question.instruction or None,
            question_text=question.text,
            verdict=Verdict.NOT_MARKED,
            not_marked_reason=NotMarkedReason.NO_MODEL,
        )
        if question.calculation is None:
            return unmarked_item
        item = judge_calculation(question.calculation, question, unmarked_item, options)
        # Red ink is not read, so a child who answers in red must not be told that the blank is empty.
        if item.verdict is Verdict.UNANSWERED and has_red_ink(page.crop_image(item.bbox)):
            return convert_to_unsure(item)
        return item

    return map_concurrently(mark_question, sort_questions(find_questions(list(page.lines))))
