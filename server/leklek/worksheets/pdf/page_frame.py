"""What every page has around its questions: corner markers, QR code, title, name line and footer."""

from reportlab.graphics.barcode.qrencoder import QRCode, QRErrorCorrectLevel
from reportlab.pdfgen.canvas import Canvas

from leklek.core.locale import Locale, LocalizedText
from leklek.core.school import Grade, Subject
from leklek.marking.practice_sheet.codes import PageCode, format_page_code
from leklek.marking.practice_sheet.types import CornerMarker, Rectangle
from leklek.worksheets.pdf.artwork import MASCOT, draw_paths
from leklek.worksheets.pdf.colors import BLACK, SECONDARY_INK
from leklek.worksheets.pdf.elements import Surface
from leklek.worksheets.pdf.text import Text
from leklek.worksheets.types import WorksheetContent

PAGE_WIDTH = 210
BODY = Rectangle(left=18, top=47, width=174, height=228)
QR_CODE = Rectangle(left=159, top=15, width=25, height=25)
MARKERS = (
    CornerMarker(0, Rectangle(9, 9, 9, 9)),
    CornerMarker(1, Rectangle(192, 9, 9, 9)),
    CornerMarker(2, Rectangle(192, 279, 9, 9)),
    CornerMarker(3, Rectangle(9, 279, 9, 9)),
)
# The rows of markers 0 to 3, with 1 for black. They are copied here to keep OpenCV out of the API process.
MARKER_ROWS = (
    "111111 101001 110101 111001 111011 111111",
    "111111 111111 100001 101101 101011 111111",
    "111111 111001 111001 111011 100101 111111",
    "111111 101101 101101 110111 110011 111111",
)
TITLE_LEFT = 43

TITLES = {
    Subject.MATHS: LocalizedText("Maths worksheet", "數學工作紙"),
    Subject.ENGLISH: LocalizedText("English worksheet", "英文工作紙"),
    Subject.CHINESE: LocalizedText("Chinese worksheet", "中文工作紙"),
}
SUBTITLE = LocalizedText("{grade}  ·  Practice with Leklek", "{grade}  ·  叻叻練習")
NAME = LocalizedText("Name:", "姓名：")
DATE = LocalizedText("Date:", "日期：")
SCORE = LocalizedText("Score:", "得分：")
FOOTER = LocalizedText(
    "Write inside the boxes. Then snap the whole page, with all four corner squares, in Leklek.",
    "請把答案寫在方格內。完成後用叻叻拍下整頁，四角的方塊都要拍到。",
)
PAGE_NUMBER = LocalizedText("Page {number} of {count}", "第 {number} 頁，共 {count} 頁")


def draw_page_frame(canvas: Canvas, content: WorksheetContent, page_index: int, page_count: int) -> None:
    for marker in MARKERS:
        _draw_modules(canvas, MARKER_ROWS[marker.marker_id].split(), marker.area)
    _draw_modules(canvas, _encode_qr_code(format_page_code(PageCode(content.code, page_index))), QR_CODE)
    surface = Surface(canvas)
    _draw_header(surface, content)
    page_number = PAGE_NUMBER.format_text(content.locale, number=page_index + 1, count=page_count)
    for line, axis_y in [(FOOTER.get_text(content.locale), 281), (page_number, 286)]:
        text = Text(line, 3.1, color=SECONDARY_INK)
        text.draw(surface, (PAGE_WIDTH - text.width) / 2, axis_y)


def _draw_header(surface: Surface, content: WorksheetContent) -> None:
    locale = content.locale
    draw_paths(surface.canvas, MASCOT, left=23, top=12, size=19)
    Text(TITLES[content.subject].get_text(locale), 7.6, is_bold=True).draw(surface, TITLE_LEFT, 19.5)
    subtitle = SUBTITLE.format_text(locale, grade=_get_grade_name(content.grade, locale))
    Text(subtitle, 3.8, color=SECONDARY_INK).draw(surface, TITLE_LEFT, 27.5)
    _draw_field(surface, NAME.get_text(locale), left=BODY.left, right=72)
    _draw_field(surface, DATE.get_text(locale), left=76, right=114)
    _draw_field(surface, SCORE.get_text(locale), left=118, right=143)
    Text(f"/ {sum(question.marks for question in content.questions)}", 3.8).draw(surface, 144, 38.5)


def _draw_field(surface: Surface, label: str, left: float, right: float) -> None:
    text = Text(label, 3.8)
    text.draw(surface, left, 38.5)
    surface.canvas.setStrokeColor(SECONDARY_INK)
    surface.canvas.line(left + text.width + 1, 40.2, right, 40.2)


def _get_grade_name(grade: Grade, locale: Locale) -> str:
    year = int(grade[1])
    numeral = "一二三四五六"[year - 1]
    if grade <= Grade.K3:
        return grade
    if grade <= Grade.P6:
        return LocalizedText(f"Primary {year}", f"小{numeral}").get_text(locale)
    return LocalizedText(f"Secondary {year}", f"中{numeral}").get_text(locale)


def _encode_qr_code(text: str) -> list[str]:
    code = QRCode(version=None, errorCorrectLevel=QRErrorCorrectLevel.Q)
    code.addData(text)
    code.make()
    return ["".join("1" if is_black else "0" for is_black in row) for row in code.modules]


def _draw_modules(canvas: Canvas, rows: list[str], area: Rectangle) -> None:
    """Fill the modules as one path, so that no hairline shows between them."""
    size = area.width / len(rows)
    path = canvas.beginPath()
    for row_index, row in enumerate(rows):
        for column_index, module in enumerate(row):
            if module == "1":
                path.rect(area.left + column_index * size, area.top + row_index * size, size, size)
    canvas.setFillColor(BLACK)
    canvas.drawPath(path, stroke=False, fill=True)
