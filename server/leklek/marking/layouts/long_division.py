"""Long division: "divisor ) dividend", with the quotient above and the remainder at the foot."""

import re

from leklek.marking.layouts.fields import NUMBER, QUOTIENT, Calculation, Field, Layout, Part, create_field
from leklek.marking.layouts.number_rows import NumberRow, list_number_rows, list_rows_below
from leklek.marking.ocr.geometry import Box, enclose_boxes
from leklek.marking.ocr.lines import Line, Strip
from leklek.marking.ocr.shapes import enclose_writing, find_shapes

# In text heights: the space over the bar in which the quotient is sought.
QUOTIENT_SPACE_HEIGHT = 1.2
# The bar over a one-digit dividend is as short as a rule in text of this relative size.
BAR_SCALE = 0.55

_DIVISION = re.compile(r"(?P<divisor>\d[\d.]*) *[)⟌√厂丿| ] *(?P<dividend>\d[\d .]*)")


def find_long_divisions(lines: list[Line]) -> list[Calculation]:
    rows = list_number_rows(lines)
    return [calculation for line in lines if (calculation := _parse_division(line, lines, rows))]


def _parse_division(line: Line, lines: list[Line], rows: list[NumberRow]) -> Calculation | None:
    match = _DIVISION.fullmatch(line.text)
    if not match:
        return None
    divisor, dividend = line.slice_text(*match.span("divisor")), line.slice_text(*match.span("dividend"))
    bar = _find_bar(dividend)
    if bar is None or bar.left < divisor.box.centre_x:
        return None
    quotient = _find_quotient(dividend, bar, lines)
    # Each digit of the quotient takes a product and a difference.
    working = list_rows_below(dividend.box, rows)[: 2 * max(len(quotient.first_reading.text), 1)]
    answer: tuple[Part, ...] = (quotient,)
    takes_remainder = _has_remainder(dividend, divisor) and not re.search(
        r"\d *[.…Rr餘余]", quotient.first_reading.text
    )
    if takes_remainder and working:
        answer = (quotient, "…", create_field(working[-1].number, NUMBER))
    return Calculation(
        layout=Layout.VERTICAL,
        box=enclose_boxes([line.box, quotient.strip.box, *(row.box for row in working)]),
        question=(create_field(dividend, NUMBER), "÷", create_field(divisor, NUMBER), "=_"),
        answer=answer,
        # The last row that was read need not be the last that was written.
        is_answer_doubtful=takes_remainder and (not working or len(working) % 2 == 1),
    )


def _find_bar(dividend: Line) -> Box | None:
    box = dividend.box
    area = Box(box.left - box.height, box.top - box.height / 2, box.right + box.height, box.centre_y)
    rules = find_shapes(dividend.pixels, area, BAR_SCALE * box.height).rules
    bars = [rule for rule in rules if rule.measure_x_overlap(box) >= box.width / 2]
    return max(bars, key=lambda bar: bar.width, default=None)


def _find_quotient(dividend: Line, bar: Box, lines: list[Line]) -> Field:
    height = dividend.text_height
    space = Box(bar.left, bar.top - QUOTIENT_SPACE_HEIGHT * height, bar.right + height / 2, bar.top)
    written = [line for line in lines if space.contains_centre(line.characters[0].box)]
    first_reading = max(written, key=lambda line: line.box.bottom, default=Line(()))
    boxes = [first_reading.box] if first_reading.text else []
    if ink_box := enclose_writing(dividend.pixels, space, BAR_SCALE * height):
        boxes.append(ink_box)
    return Field(QUOTIENT, Strip(dividend.pixels, enclose_boxes(boxes or [space])), first_reading)


def _has_remainder(dividend: Line, divisor: Line) -> bool:
    dividend_text = dividend.text.replace(" ", "")
    if not (dividend_text + divisor.text).isdecimal() or int(divisor.text) == 0:
        return False
    return int(dividend_text) % int(divisor.text) != 0
