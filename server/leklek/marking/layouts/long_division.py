"""Long division: "divisor ) dividend", with the quotient above and the remainder at the foot."""

import re
from dataclasses import replace

from leklek.marking.layouts.fields import NUMBER, QUOTIENT, Calculation, Field, Layout, Part, create_field
from leklek.marking.layouts.number_rows import list_number_rows, list_rows_below
from leklek.marking.ocr.geometry import Box, enclose_boxes
from leklek.marking.ocr.lines import Line, Strip, read_strip
from leklek.marking.ocr.recognizer import DIGITS
from leklek.marking.ocr.shapes import enclose_writing, find_shapes

# In text heights: the space over the bar in which the quotient is sought.
QUOTIENT_SPACE_HEIGHT = 1.2
# The bar over a one-digit dividend is as short as a rule in text of this relative size.
BAR_SCALE = 0.55
# Widening separates the bracket from the digits on either side.
REPAIR_STRETCH = 1.5

_DIVISION = re.compile(r"(?P<divisor>\d[\d.]*) *[)⟌√厂丿|] *(?P<dividend>\d[\d .]*)")
_COMPLETE_QUOTIENT = re.compile(r"\d *[.…Rr餘余]")


def parse_long_division(line: Line, lines: list[Line]) -> Calculation | None:
    match = _DIVISION.fullmatch(line.text)
    if not match or not (bar := _find_bar(line)):
        return None
    divisor, dividend = line.slice_text(*match.span("divisor")), line.slice_text(*match.span("dividend"))
    quotient = _find_quotient(line, bar, lines)
    # Each digit of the quotient takes two rows: a product and a difference.
    row_count = 2 * max(len(quotient.first_reading.text), 1)
    working = list_rows_below(dividend.box, list_number_rows(lines))[:row_count]
    answer: tuple[Part, ...] = (quotient,)
    needs_remainder = _has_remainder(dividend, divisor) and not _COMPLETE_QUOTIENT.search(
        quotient.first_reading.text
    )
    if needs_remainder and working:
        answer = (quotient, "…", create_field(working[-1].number, NUMBER))
    return Calculation(
        layout=Layout.VERTICAL,
        box=enclose_boxes([line.box, quotient.strip.box, *(row.box for row in working)]),
        question=(create_field(dividend, NUMBER), "÷", create_field(divisor, NUMBER), "=_"),
        answer=answer,
        # The last row that was read need not be the last that was written.
        is_answer_doubtful=needs_remainder and (not working or len(working) % 2 == 1),
    )


def repair_long_division(line: Line, lines: list[Line]) -> Calculation | None:
    """Read again, up to the end of its bar, a division whose bracket or dividend was lost."""
    if not line.text.replace(" ", "").isdecimal() or not (bar := _find_bar(line)):
        return None
    strip = Strip(line.pixels, line.box.with_span(line.box.left, max(bar.right, line.box.right)))
    calculation = parse_long_division(read_strip(strip, DIGITS + ")", REPAIR_STRETCH), lines)
    return calculation and replace(calculation, is_question_doubtful=True)


def _find_bar(line: Line) -> Box | None:
    """Return the rule along the top of the line that starts after its first digit."""
    box = line.box
    area = Box(box.left, box.top - box.height / 2, box.right + 2 * box.height, box.center_y)
    rules = find_shapes(line.pixels, area, BAR_SCALE * box.height).rules
    bars = [rule for rule in rules if line.characters[0].x < rule.left < box.right + box.height / 2]
    return max(bars, key=lambda bar: bar.width, default=None)


def _find_quotient(division: Line, bar: Box, lines: list[Line]) -> Field:
    height = division.text_height
    space = Box(bar.left, bar.top - QUOTIENT_SPACE_HEIGHT * height, bar.right + height / 2, bar.top)
    written = [line for line in lines if space.contains_center(line.characters[0].box)]
    first_reading = max(written, key=lambda line: line.box.bottom, default=Line(()))
    boxes = [first_reading.box] if first_reading.text else []
    if ink_box := enclose_writing(division.pixels, space, BAR_SCALE * height):
        boxes.append(ink_box)
    return Field(QUOTIENT, Strip(division.pixels, enclose_boxes(boxes or [space])), first_reading)


def _has_remainder(dividend: Line, divisor: Line) -> bool:
    dividend_text = dividend.text.replace(" ", "")
    if not (dividend_text + divisor.text).isdecimal() or int(divisor.text) == 0:
        return False
    return int(dividend_text) % int(divisor.text) != 0
