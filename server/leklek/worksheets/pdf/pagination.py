"""Arrange the questions in rows under their headings, and share the rows between pages."""

from dataclasses import dataclass
from itertools import groupby

from reportlab.lib.colors import Color

from leklek.core.locale import LocalizedText
from leklek.curriculum.catalog import get_topic
from leklek.worksheets.pdf.colors import SECONDARY_INK, SUBJECT_TINTS
from leklek.worksheets.pdf.elements import Column, Element, Gap, Surface, wrap_lines
from leklek.worksheets.pdf.page_frame import BODY
from leklek.worksheets.pdf.questions import typeset_question
from leklek.worksheets.pdf.text import Text
from leklek.worksheets.pdf.typesetting import typeset_prose
from leklek.worksheets.types import WorksheetContent

NUMBER_WIDTH = 11
MIN_ROW_GAP = 1
INSTRUCTION_SIZE = 3.8
SECTION_LABELS = LocalizedText("ABCDEFGHIJ", "一二三四五六七八九十")
SECTION_TITLE = LocalizedText("{label}.  {topic}", "{label}、{topic}")
MARKS_EACH = LocalizedText("1 mark each", "每題 1 分")


@dataclass(frozen=True)
class SectionBanner:
    title: str
    note: str
    tint: Color
    width: float = BODY.width
    height: float = 8

    def draw(self, surface: Surface, left: float, axis_y: float) -> None:
        surface.canvas.setFillColor(self.tint)
        surface.canvas.roundRect(left, axis_y - self.height / 2, self.width, self.height, 2, stroke=0, fill=1)
        Text(self.title, 4.3, is_bold=True).draw(surface, left + 3, axis_y)
        note = Text(self.note, 3.3, color=SECONDARY_INK)
        note.draw(surface, left + self.width - note.width - 3, axis_y)


@dataclass(frozen=True)
class QuestionRow:
    # The banner and instruction above the row, which a page break must not separate from it.
    heading: Element
    questions_by_index: dict[int, Column]
    column_width: float

    @property
    def question_height(self) -> float:
        return max(question.height for question in self.questions_by_index.values())

    @property
    def height(self) -> float:
        return self.heading.height + self.question_height + MIN_ROW_GAP


def paginate_questions(content: WorksheetContent) -> list[list[QuestionRow]]:
    """Return each page's rows. The pages are as few as possible, and about equally full."""
    rows = _arrange_rows(content)
    pages = _fill_pages(rows, BODY.height)
    for max_height in range(round(BODY.height), 0, -5):
        shorter_pages = _fill_pages(rows, max_height)
        if len(shorter_pages) > len(pages):
            break
        pages = shorter_pages
    return pages


def _fill_pages(rows: list[QuestionRow], max_height: float) -> list[list[QuestionRow]]:
    pages = [rows[:1]]
    for row in rows[1:]:
        if sum(other.height for other in pages[-1]) + row.height > max_height:
            pages.append([])
        pages[-1].append(row)
    return pages


def _arrange_rows(content: WorksheetContent) -> list[QuestionRow]:
    headings = [(question.topic_code, question.instruction) for question in content.questions]
    rows = []
    for _, group in groupby(range(len(headings)), headings.__getitem__):
        indexes = list(group)
        column_count = 2 if all(_fits_half_width(content, index) for index in indexes) else 1
        column_width = BODY.width / column_count
        for start in range(0, len(indexes), column_count):
            questions = {
                index: typeset_question(content, index, column_width - NUMBER_WIDTH)
                for index in indexes[start : start + column_count]
            }
            heading = _typeset_heading(content, indexes[0]) if start == 0 else Gap()
            rows.append(QuestionRow(heading, questions, column_width))
    return rows


def _fits_half_width(content: WorksheetContent, index: int) -> bool:
    half_width = BODY.width / 2 - NUMBER_WIDTH
    return typeset_question(content, index, BODY.width - NUMBER_WIDTH).width <= half_width


def _typeset_heading(content: WorksheetContent, index: int) -> Column:
    question, locale = content.questions[index], content.locale
    instruction = wrap_lines(typeset_prose(question.instruction, INSTRUCTION_SIZE), BODY.width)
    if index > 0 and content.questions[index - 1].topic_code == question.topic_code:
        return Column(instruction)
    label = SECTION_LABELS.get_text(locale)[content.topic_codes.index(question.topic_code)]
    title = SECTION_TITLE.format_text(
        locale, label=label, topic=get_topic(question.topic_code).get_name(locale)
    )
    return Column(
        [SectionBanner(title, MARKS_EACH.get_text(locale), SUBJECT_TINTS[content.subject]), *instruction]
    )
