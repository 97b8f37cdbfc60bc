"""Draw one printed question with its handwritten answer."""

import re
from dataclasses import dataclass

from PIL import Image

from dev.handwriting.writers import HandWriter, TextWriter

# A blank, a Latin word or any other single character; a line may break between two of them.
TOKEN_PATTERN = re.compile(r"_|[!-^`-~]+ ?|.")
# Lengths below are multiples of the printed font size.
HANDWRITING_SCALE = 1.3
LINE_HEIGHT = 1.9
COLUMN_FORM_LINE_HEIGHT = 1.35
DIGIT_CELL_WIDTH = 0.85
MIN_BLANK_WIDTH = 2.5
ANSWER_PADDING = 0.4


@dataclass(frozen=True)
class Question:
    """The answer goes in the `_` of `text`, else after its final `=`, else on the lines below."""

    text: str
    answer: str
    # Draws `text`, of the form "345 + 278", with one operand above the other.
    is_column_form: bool = False


class QuestionRenderer:
    """Draws from the top left of a transparent layer, whose width is the available width."""

    def __init__(self, layer: Image.Image, hand_writer: HandWriter, size_px: int) -> None:
        self._layer = layer
        self._print_writer = TextWriter()
        self._hand_writer = hand_writer
        self._size_px = size_px
        self._hand_size_px = round(size_px * HANDWRITING_SCALE)
        self._indent = 0.0
        self._x = 0.0
        self._baseline_y = size_px * LINE_HEIGHT

    def draw_question(self, number: int, question: Question) -> None:
        self._print_text(f"{number}.  ")
        self._indent = self._x
        if question.is_column_form:
            self._draw_column_form(question)
        else:
            self._draw_running_text(question)

    def _draw_running_text(self, question: Question) -> None:
        for token in TOKEN_PATTERN.findall(question.text):
            if token == "_":
                self._draw_blank(question.answer)
            else:
                self._reserve_width(self._print_writer.measure_text(token, self._size_px))
                self._print_text(token)
        if "_" in question.text:
            return
        if question.text.endswith("="):
            self._write_answer(question.answer)
            return
        for line in question.answer.splitlines():
            self._start_line(LINE_HEIGHT)
            self._write_answer(line)

    def _draw_blank(self, answer: str) -> None:
        answer_width = self._hand_writer.measure_text(answer, self._hand_size_px)
        width = max(answer_width + 2 * ANSWER_PADDING * self._size_px, MIN_BLANK_WIDTH * self._size_px)
        self._reserve_width(width)
        self._draw_underline(self._x, self._x + width)
        self._write_answer(answer)
        self._x += width

    def _draw_column_form(self, question: Question) -> None:
        first_operand, operator, second_operand = question.text.split()
        cell_count = 2 + max(len(first_operand), len(second_operand), len(question.answer))
        right = self._indent + cell_count * DIGIT_CELL_WIDTH * self._size_px
        self._start_line(COLUMN_FORM_LINE_HEIGHT)
        self._draw_digit_row(self._print_writer, first_operand, right, self._size_px)
        self._start_line(COLUMN_FORM_LINE_HEIGHT)
        self._print_text(operator)
        self._draw_digit_row(self._print_writer, second_operand, right, self._size_px)
        self._draw_underline(self._indent, right)
        self._start_line(COLUMN_FORM_LINE_HEIGHT * 1.15)
        self._draw_digit_row(self._hand_writer, question.answer, right, self._hand_size_px)

    def _draw_digit_row(self, writer: TextWriter, digits: str, right: float, size_px: int) -> None:
        for cell_number, digit in enumerate(reversed(digits), start=1):
            x = right - cell_number * DIGIT_CELL_WIDTH * self._size_px
            writer.write_text(self._layer, digit, x, self._baseline_y, size_px)

    def _draw_underline(self, left: float, right: float) -> None:
        self._print_writer.draw_rule(self._layer, left, right, self._baseline_y + self._size_px / 3)

    def _print_text(self, text: str) -> None:
        self._x = self._print_writer.write_text(self._layer, text, self._x, self._baseline_y, self._size_px)

    def _write_answer(self, answer: str) -> None:
        x = self._x + ANSWER_PADDING * self._size_px
        self._hand_writer.write_text(self._layer, answer, x, self._baseline_y, self._hand_size_px)

    def _reserve_width(self, width: float) -> None:
        if self._x + width > self._layer.width:
            self._start_line(LINE_HEIGHT)

    def _start_line(self, line_height: float) -> None:
        self._x = self._indent
        self._baseline_y += line_height * self._size_px
