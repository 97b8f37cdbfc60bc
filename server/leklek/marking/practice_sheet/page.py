"""Mark the photo of one worksheet page."""

from collections.abc import Sequence
from dataclasses import replace

from PIL.Image import Image

from leklek.marking.ocr.recognizer import map_concurrently
from leklek.marking.practice_sheet.alignment import AlignedPage, align_page
from leklek.marking.practice_sheet.boxes import BoxContent, extract_box_content
from leklek.marking.practice_sheet.handwriting import read_box
from leklek.marking.practice_sheet.readings import Reading
from leklek.marking.practice_sheet.types import BLANK, PageLayout, QuestionLayout, SheetQuestion
from leklek.marking.practice_sheet.verdicts import mark_reading
from leklek.marking.types import MarkedItem, MarkingOptions, PageResult, Verdict, convert_to_unsure


def mark_sheet_page(
    image: Image, layout: PageLayout, questions: Sequence[SheetQuestion], options: MarkingOptions
) -> PageResult:
    """Mark the page that `layout` describes. `questions` are those of the whole worksheet."""
    page = align_page(image, layout)
    if page is None:
        return PageResult(is_readable=False)
    items = map_concurrently(
        lambda question_layout: _mark_question(
            page, question_layout, questions[question_layout.question_index], options
        ),
        layout.questions,
    )
    return PageResult(is_readable=True, rotation_degrees=page.rotation_degrees, items=tuple(items))


def _mark_question(
    page: AlignedPage, layout: QuestionLayout, question: SheetQuestion, options: MarkingOptions
) -> MarkedItem:
    contents = [extract_box_content(page, box.area) for box in layout.boxes]
    reading = _read_answer(contents, layout, question.text)
    item = mark_reading(question, reading, page.locate_area(layout.area), options)
    # Writing that reaches the outline may go on beyond it, where it is not read.
    is_cut_off = any(content and content.strokes and content.touches_outline for content in contents)
    if is_cut_off and item.verdict is Verdict.INCORRECT:
        item = convert_to_unsure(item)
    return replace(item, number_label=str(layout.question_index + 1))


def _read_answer(contents: list[BoxContent | None], layout: QuestionLayout, question_text: str) -> Reading:
    readings = [
        read_box(content, box.kind, question_text) if content else Reading("", support=0)
        for content, box in zip(contents, layout.boxes, strict=True)
    ]
    texts = [reading.text for reading in readings]
    answer = layout.answer_template.replace(BLANK, "{}").format(*texts) if any(texts) else ""
    return Reading(answer, min(reading.support for reading in readings))
