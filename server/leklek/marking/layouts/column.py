"""Column form (直式): operands one above the other, then any partial products, then the answer."""

from dataclasses import replace
from itertools import takewhile

from leklek.marking.layouts.answer_area import MAX_DIGIT_GAP, STEM_REACH
from leklek.marking.layouts.column_operands import OperandStack, add_earlier_addends, find_operand_stacks
from leklek.marking.layouts.fields import NUMBER, Calculation, Field, Layout, Part, create_field
from leklek.marking.layouts.number_rows import NumberRow, list_number_rows, list_rows_below
from leklek.marking.ocr.geometry import Box, enclose_boxes
from leklek.marking.ocr.lines import Line, Strip
from leklek.marking.ocr.shapes import enclose_writing, find_shapes

# In text heights: the space under the rule in which an answer that the detector missed is sought.
ANSWER_SPACE_HEIGHT = 2.2


def find_column_calculations(lines: list[Line]) -> list[Calculation]:
    rows = list_number_rows(lines)
    stacks = find_operand_stacks(rows)
    claimed_rows = {row for stack in stacks for row in stack.rows}
    calculations = []
    for stack in stacks:
        rows_below = list_rows_below(stack.rows[-1].box, rows)
        results = list(takewhile(lambda row: row not in claimed_rows, rows_below))[
            : _count_result_rows(stack)
        ]
        claimed_rows.update(results)
        add_earlier_addends(stack, [row for row in rows if row not in claimed_rows])
        if operand := _find_operand_after_carries(stack):
            stack.rows[-1] = replace(stack.rows[-1], number=operand)
            calculations.append(replace(_create_calculation(stack, results), is_question_doubtful=True))
        else:
            calculations.append(_create_calculation(stack, results))
    return calculations


def _create_calculation(stack: OperandStack, results: list[NumberRow]) -> Calculation:
    question: list[Part] = [_create_first_operand(stack)]
    for operator, row in zip(stack.operators, stack.rows[1:], strict=True):
        question += [operator.text, create_field(row.number, NUMBER)]
    answer = _create_answer(results[-1], stack) if results else _create_undetected_answer(stack)
    lacks_rows = 0 < len(results) < _count_result_rows(stack)
    # A product of one row suggests that the multiplier has one digit, and the other is a carry.
    may_include_carry = lacks_rows and len(results) == 1 and not stack.rows[-1].number.text.endswith("0")
    return Calculation(
        layout=Layout.VERTICAL,
        box=enclose_boxes([stack.box, answer.strip.box]),
        question=(*question, "=_"),
        answer=(answer,),
        is_question_doubtful=may_include_carry or _has_unread_digit_before(stack.rows[0]),
        # The last row that was read may be a partial product.
        is_answer_doubtful=lacks_rows and (len(results) > 1 or _has_unread_row_below(results[0])),
    )


def _find_operand_after_carries(stack: OperandStack) -> Line | None:
    """Return the end of the last row, if an empty column separates it from carries written on the rule."""
    upper, lower = (row.number for row in stack.rows[-2:])
    column_width = upper.box.width / len(upper.text.replace(" ", ""))
    for index, character in enumerate(lower.characters):
        if character.text == " " and character.right - character.left > column_width:
            return lower.slice_text(index)
    return None


def _count_result_rows(stack: OperandStack) -> int:
    """Return the number of rows under the rule when all the working is shown."""
    return stack.partial_product_count + 1


def _create_first_operand(stack: OperandStack) -> Field:
    """Return the top row, cut to the height of the next so as to leave out the carries over it."""
    row = stack.rows[0]
    excess = max(row.box.height - stack.rows[1].box.height, 0)
    # The detector pads a taller box more, so a little of the excess is below the digits.
    box = replace(row.box, top=row.box.top + excess * 5 / 6, bottom=row.box.bottom - excess / 6)
    return Field(NUMBER, Strip(row.number.pixels, box), row.number)


def _create_answer(row: NumberRow, stack: OperandStack) -> Field:
    """Return the row, widened to any adjoining digits that the detector missed."""
    box, height = row.box, row.box.height
    columns = enclose_boxes([box, stack.box])
    area = box.with_span(columns.left - height, columns.right).with_margin(0, -height / 8)
    stems = find_shapes(row.number.pixels, area, height).stems
    for stem in sorted(stems, key=lambda stem: abs(stem.center_x - row.box.center_x)):
        if -stem.measure_x_overlap(box) <= MAX_DIGIT_GAP * height:
            extent = enclose_boxes([box, stem.with_margin(STEM_REACH * height, 0)])
            box = box.with_span(extent.left, extent.right)
    return Field(NUMBER, Strip(row.number.pixels, box), row.number)


def _create_undetected_answer(stack: OperandStack) -> Field:
    pixels, height, box = stack.rows[-1].number.pixels, stack.rows[-1].box.height, stack.box
    space = Box(box.left, box.bottom, box.right + height / 2, box.bottom + ANSWER_SPACE_HEIGHT * height)
    # The far half of the space may hold the next question.
    near_half = replace(space, bottom=space.center_y)
    writing = enclose_writing(pixels, near_half, height) or enclose_writing(pixels, space, height)
    return Field(NUMBER, Strip(pixels, writing or space), Line(()))


def _has_unread_digit_before(row: NumberRow) -> bool:
    """Return whether ink precedes the row. A digit that is crossed out for borrowing is often missed."""
    area = row.box.with_span(row.box.left - row.box.height / 2, row.box.left).middle_half
    return bool(find_shapes(row.number.pixels, area, row.box.height).stems)


def _has_unread_row_below(row: NumberRow) -> bool:
    area = replace(row.box, top=row.box.bottom, bottom=row.box.bottom + row.box.height / 2)
    return len(find_shapes(row.number.pixels, area, row.box.height).stems) > 1
