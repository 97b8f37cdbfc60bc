"""Draw a small worksheet piece by piece, and mark it with the real OCR."""

from PIL import Image, ImageDraw

from dev.handwriting.writers import HandWriter, TextWriter
from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.marking.page import mark_page, read_page
from leklek.marking.types import MarkingOptions

OPTIONS = MarkingOptions(Subject.MATHS, Grade.P6, Locale.EN)
FONT_SIZE_PX = 36
DIGIT_CELL_PX = 30
RED = "#d8323c"
FAINT_PENCIL = "#b4b4b4"


class Sheet:
    """Each `y` is a baseline. The methods that draw a line of text return the x at which it ends."""

    def __init__(self):
        self.image = Image.new("RGB", (1000, 1400), "white")
        self.draw = ImageDraw.Draw(self.image)

    def print_text(self, text, x, y):
        return TextWriter().write_text(self.image, text, x, y, FONT_SIZE_PX)

    def write_text(self, text, x, y, color="#40444c", size_px=FONT_SIZE_PX + 8):
        writer = HandWriter(seed=0)
        writer.color = color
        return writer.write_text(self.image, text, x, y, size_px)

    def answer_question(self, question, answer, x, y, **style):
        return self.write_text(answer, self.print_text(question, x, y) + 15, y, **style)

    def draw_rule(self, left, right, y):
        self.draw.line([(left, y), (right, y)], "black", width=2)

    def draw_digits(self, digits, right, y, is_printed=False):
        draw_text = self.print_text if is_printed else self.write_text
        for cell_number, digit in enumerate(reversed(digits), start=1):
            draw_text(digit, right - cell_number * DIGIT_CELL_PX, y)


def mark_image(image):
    return mark_page(read_page(image), OPTIONS)


def describe_items(items):
    """Map each number label to "question [answer] verdict"."""
    return {
        item.number_label: f"{item.question_text} [{item.student_answer}] {item.verdict}" for item in items
    }
