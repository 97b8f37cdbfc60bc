"""Column form (直式): operands one above the other, then any partial products, then the answer."""

from dataclasses import dataclass, replace
from itertools import takewhile

from leklek.marking.layouts.fields import NUMBER, Calculation, Field, Layout, Part
from leklek.marking.layouts.number_rows import NumberRow, find_row_above, list_number_rows, list_rows_below
from leklek.marking.ocr.geometry import Box, enclose_boxes
from leklek.marking.ocr.lines import Line, PlacedCharacter, Strip, read_strip
from leklek.marking.ocr.shapes import MIN_DASH_ELONGATION, enclose_writing, find_shapes

# Lengths are in text heights. How far left of the widest operand its operator may stand:
MAX_OPERATOR_DISTANCE = 4
MAX_OPERATOR_SIZE = 0.9
MAX_OPERAND_GAP = 0.6
MAX_OPERAND_WIDTH = 2.5
# Units digits line up within this; a carry is at least one digit further left.
MAX_MISALIGNMENT = 0.35
# The height of the space under the rule in which an answer that the detector missed is sought.
ANSWER_SPACE_HEIGHT = 2.2
MAX_OPERAND_HEIGHT_RATIO = 1.05
MIN_OPERATOR_CONFIDENCE = 0.8


@dataclass
class _Operands:
    rows: list[NumberRow]
    # `operators[index]` precedes `rows[index + 1]`.
    operators: list[str]
    left: float


def find_column_calculations(lines: list[Line]) -> list[Calculation]:
    rows = list_number_rows(lines)
    stacks = _find_operands(rows)
    claimed_rows = {row for stack in stacks for row in stack.rows}
    calculations = []
    for stack in stacks:
        results = list(
            takewhile(lambda row: row not in claimed_rows, list_rows_below(stack.rows[-1].box, rows))
        )
        claimed_rows.update(results)
        _add_earlier_addends(stack, [row for row in rows if row not in claimed_rows])
        calculations.append(_create_calculation(stack, results))
    return calculations


def _find_operands(rows: list[NumberRow]) -> list[_Operands]:
    stacks: list[_Operands] = []
    for row in rows:
        above = find_row_above(row.box, rows)
        if row.operator.text and (
            not above or row.box.top - above.box.bottom > MAX_OPERAND_GAP * row.box.height
        ):
            above = _read_row_above(row, row.box.top + row.box.height / 8) or above
        operator = row.operator if row.operator.text or not above else _find_distant_operator(row, above)
        if not above or not operator.text:
            continue
        stack = next((stack for stack in stacks if stack.rows[-1] is above), None)
        if stack is None:
            stacks.append(stack := _Operands([above], [], operator.box.left))
        stack.rows.append(row)
        stack.operators.append(operator.text)
    return stacks


def _read_row_above(row: NumberRow, bottom: float) -> NumberRow | None:
    """Read the first operand at the size of the second. The detector merges it with the carries over it."""
    box = row.box
    area = Box(
        box.right - MAX_OPERAND_WIDTH * box.height, bottom - box.height, box.right + box.height / 8, bottom
    )
    line = read_strip(Strip(row.number.pixels, area), NUMBER.alphabet)
    number = line.slice_text(line.text.rfind(" ") + 1)
    return NumberRow(number, Line(())) if number.confidence >= MIN_OPERATOR_CONFIDENCE else None


def _find_distant_operator(row: NumberRow, above: NumberRow) -> Line:
    """Find an operator that stands apart from its operand, over the left end of the rule."""
    pixels, height = row.number.pixels, row.box.height
    if above.operator.text == "×" or abs(row.box.right - above.box.right) > 2 * MAX_MISALIGNMENT * height:
        return Line(())
    left = min(row.box.left, above.box.left)
    area = Box(
        left - MAX_OPERATOR_DISTANCE * height, above.box.centre_y, row.box.right, row.box.bottom + height
    )
    shapes = find_shapes(pixels, area, height)
    rules = [rule for rule in shapes.rules if rule.measure_x_overlap(row.box) > 0]
    if any(rule.centre_y < row.box.centre_y for rule in rules):
        return Line(())
    for glyph in reversed(shapes.glyphs):
        is_in_position = (
            glyph.centre_x < left
            and abs(glyph.centre_y - row.box.centre_y) <= height / 4
            and any(glyph.measure_x_overlap(rule) > -height / 2 for rule in rules)
        )
        if not is_in_position or not height / 4 <= glyph.width <= MAX_OPERATOR_SIZE * height:
            continue
        strip = Strip(pixels, row.box.with_span(glyph.left, glyph.right).with_margin(height / 4, 0))
        if glyph.width >= MIN_DASH_ELONGATION * glyph.height:
            # Alone in a crop, a dash gives the recogniser nothing to go by.
            return Line((PlacedCharacter("-", 1, glyph.centre_x, glyph.left, glyph.right, strip),))
        operator = read_strip(strip, "+×")
        if len(operator.text) == 1 and operator.confidence >= MIN_OPERATOR_CONFIDENCE:
            return operator
    return Line(())


def _add_earlier_addends(stack: _Operands, free_rows: list[NumberRow]) -> None:
    """A sum of several numbers may have a plus sign beside the last one only."""
    while stack.operators[0] == "+" and (above := find_row_above(stack.rows[0].box, free_rows)):
        if abs(above.box.right - stack.rows[0].box.right) > MAX_MISALIGNMENT * above.box.height:
            return
        stack.rows.insert(0, above)
        stack.operators.insert(0, "+")


def _create_calculation(stack: _Operands, results: list[NumberRow]) -> Calculation:
    question: list[Part] = []
    for row, operator in zip(stack.rows, [*stack.operators, "=_"], strict=True):
        question += [_create_operand(row, stack), operator]
    operands = enclose_boxes(row.box for row in stack.rows)
    operands = operands.with_span(min(stack.left, operands.left), operands.right)
    full_row_count = _count_result_rows(stack)
    results = results[:full_row_count]
    lacks_partial_products = full_row_count > len(results) == 1 and not stack.rows[-1].number.text.endswith(
        "0"
    )
    answer = _create_answer(results[-1], stack) if results else _create_unread_answer(stack, operands)
    return Calculation(
        layout=Layout.VERTICAL,
        box=enclose_boxes([operands, answer.strip.box]),
        question=tuple(question),
        answer=(answer,),
        # A digit that is crossed out for borrowing may be missed, and a carry may be read as a digit.
        is_question_doubtful=_has_ink_before(stack.rows[0].number) or lacks_partial_products,
        # The last row that was read may be a partial product.
        is_answer_doubtful=0 < len(results) < full_row_count
        and (len(results) > 1 or _has_ink_below(answer.strip)),
    )


def _create_operand(row: NumberRow, stack: _Operands) -> Field:
    """Return the row's field, cut to the height of the other operands so as to leave out any carries."""
    height = min(row.box.height, MAX_OPERAND_HEIGHT_RATIO * min(other.box.height for other in stack.rows))
    margin = (row.box.height - height) / 6
    box = replace(row.box, top=row.box.bottom - height - margin, bottom=row.box.bottom - margin)
    return Field(NUMBER, Strip(row.number.pixels, box if row is stack.rows[0] else row.box), row.number)


def _count_result_rows(stack: _Operands) -> int:
    """Return the number of rows under the rule when all the working is shown."""
    digit_count = sum(character.isalnum() for character in stack.rows[-1].number.text)
    return digit_count + 1 if stack.operators[-1] == "×" and digit_count > 1 else 1


def _create_answer(row: NumberRow, stack: _Operands) -> Field:
    """Return the row's field, widened to any digits under the operands that the detector missed."""
    box = row.box
    columns = enclose_boxes([box, *(operand.box for operand in stack.rows)])
    area = box.with_span(min(columns.left, box.left - box.height * 0.6), columns.right).with_margin(
        0, -box.height / 4
    )
    stems = [
        stem.with_margin(box.height / 4, 0) for stem in find_shapes(row.number.pixels, area, box.height).stems
    ]
    extent = enclose_boxes([box, *stems])
    return Field(NUMBER, Strip(row.number.pixels, box.with_span(extent.left, extent.right)), row.number)


def _create_unread_answer(stack: _Operands, operands: Box) -> Field:
    pixels, height = stack.rows[-1].number.pixels, stack.rows[-1].box.height
    space = Box(
        operands.left,
        operands.bottom,
        operands.right + height / 2,
        operands.bottom + ANSWER_SPACE_HEIGHT * height,
    )
    return Field(NUMBER, Strip(pixels, enclose_writing(pixels, space, height) or space), Line(()))


def _has_ink_before(number: Line) -> bool:
    box = number.box
    area = box.with_span(box.left - box.height / 2, box.left).with_margin(0, -box.height / 4)
    return bool(find_shapes(number.pixels, area, box.height).stems)


def _has_ink_below(strip: Strip) -> bool:
    box = strip.box
    area = Box(box.left, box.bottom, box.right, box.bottom + box.height / 2)
    return (
        sum(glyph.height > box.height / 3 for glyph in find_shapes(strip.pixels, area, box.height).glyphs) > 1
    )
