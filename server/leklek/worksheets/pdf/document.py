from dataclasses import dataclass
from io import BytesIO
from threading import Lock

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from leklek.marking.practice_sheet.types import PageLayout, QuestionLayout, Rectangle
from leklek.worksheets.answer_format import find_answer_format
from leklek.worksheets.pdf.colors import SUBJECT_TINTS
from leklek.worksheets.pdf.elements import STROKE_WIDTH, Column, Surface
from leklek.worksheets.pdf.page_frame import BODY, MARKERS, TITLES, draw_page_frame
from leklek.worksheets.pdf.pagination import MIN_ROW_GAP, NUMBER_WIDTH, QuestionRow, paginate_questions
from leklek.worksheets.pdf.text import Text
from leklek.worksheets.types import WorksheetContent

# Spare height becomes room for working under each row, up to this much.
MAX_WORKING_HEIGHT = 30
MAX_HEADING_GAP = 3
NUMBER_RADIUS = 3.3
ROUND_LINE_STYLE = 1

# ReportLab subsets a font through one shared file position, so two documents cannot be saved at once.
_font_lock = Lock()


@dataclass(frozen=True)
class RenderedWorksheet:
    content: WorksheetContent
    pdf: bytes
    pages: tuple[PageLayout, ...]


def render_worksheet(content: WorksheetContent) -> RenderedWorksheet:
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, bottomup=False, lang=content.locale.value)
    canvas.setTitle(TITLES[content.subject].get_text(content.locale))
    canvas.setAuthor("Leklek")
    layouts = []
    with _font_lock:
        pages = paginate_questions(content)
        for page_index, rows in enumerate(pages):
            canvas.scale(mm, mm)
            canvas.setLineWidth(STROKE_WIDTH)
            canvas.setLineCap(ROUND_LINE_STYLE)
            canvas.setLineJoin(ROUND_LINE_STYLE)
            draw_page_frame(canvas, content, page_index, len(pages))
            layouts.append(PageLayout(MARKERS, tuple(_draw_rows(canvas, content, rows))))
            canvas.showPage()
        canvas.save()
    return RenderedWorksheet(content, output.getvalue(), tuple(layouts))


def _draw_rows(canvas: Canvas, content: WorksheetContent, rows: list[QuestionRow]) -> list[QuestionLayout]:
    working_height = min((BODY.height - sum(row.height for row in rows)) / len(rows), MAX_WORKING_HEIGHT)
    heading_gap = min(MIN_ROW_GAP + working_height / 3, MAX_HEADING_GAP)
    layouts = []
    top = BODY.top
    for row in rows:
        row.heading.draw(Surface(canvas), BODY.left, top + row.heading.height / 2)
        axis_y = top + row.heading.height + heading_gap + row.question_height / 2
        for column_index, (index, question) in enumerate(row.questions_by_index.items()):
            left = BODY.left + column_index * row.column_width
            layouts.append(_draw_question(canvas, content, index, question, left, axis_y))
        top += row.height + working_height
    return layouts


def _draw_question(
    canvas: Canvas, content: WorksheetContent, index: int, question: Column, left: float, axis_y: float
) -> QuestionLayout:
    surface = Surface(canvas)
    area = Rectangle(left, axis_y - question.height / 2, NUMBER_WIDTH + question.width, question.height)
    # The disc keeps the question's number from being read as part of a sum.
    number_y = area.top + question.lines[0].height / 2
    canvas.setFillColor(SUBJECT_TINTS[content.subject])
    canvas.circle(left + NUMBER_RADIUS, number_y, NUMBER_RADIUS, stroke=0, fill=1)
    number = Text(str(index + 1), 3.5, is_bold=True)
    number.draw(surface, left + NUMBER_RADIUS - number.width / 2, number_y)
    question.draw(surface, left + NUMBER_WIDTH, axis_y)
    template = find_answer_format(content.questions[index].answer, content.subject).template
    return QuestionLayout(index, area, tuple(surface.boxes), template)
