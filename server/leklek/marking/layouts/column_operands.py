"""Find the operands of column form: numbers one above the other, with an operator to their left."""

from dataclasses import dataclass

from leklek.marking.layouts.fields import NUMBER
from leklek.marking.layouts.number_rows import (
    MAX_OPERATOR_DISTANCE,
    NumberRow,
    Operator,
    find_row_above,
    list_rows_below,
)
from leklek.marking.ocr.geometry import Box, enclose_boxes
from leklek.marking.ocr.lines import Strip, read_strip
from leklek.marking.ocr.shapes import find_shapes, is_dash

# Lengths are in text heights. A narrower mark is a speck, and a wider one is a piece of a rule.
MIN_OPERATOR_WIDTH = 0.25
MAX_OPERATOR_WIDTH = 0.9
# A number further above an operator's row than this belongs to the previous question.
MAX_OPERAND_GAP = 0.6
# Room for the five digits of an operand that the detector missed.
MAX_OPERAND_WIDTH = 2.5
# Units digits line up within this; a carry is at least one digit further left.
MAX_MISALIGNMENT = 0.35
# Where the detector found no text, only a confident reading shows that there is some.
MIN_UNDETECTED_CONFIDENCE = 0.8


@dataclass
class OperandStack:
    rows: list[NumberRow]
    # `operators[index]` precedes `rows[index + 1]`.
    operators: list[Operator]

    @property
    def box(self) -> Box:
        return enclose_boxes([row.box for row in self.rows] + [operator.box for operator in self.operators])

    @property
    def partial_product_count(self) -> int:
        digit_count = sum(character.isalnum() for character in self.rows[-1].number.text)
        return digit_count if self.operators[-1].text == "×" and digit_count > 1 else 0


def find_operand_stacks(rows: list[NumberRow]) -> list[OperandStack]:
    stacks: list[OperandStack] = []
    for row in rows:
        above = _find_operand_above(row, rows)
        operator = above and (row.operator or _find_distant_operator(row, above))
        if not above or not operator or any(_is_result(row, stack, rows) for stack in stacks):
            continue
        stack = next((stack for stack in stacks if stack.rows[-1] is above), None)
        if stack is None:
            stack = OperandStack([above], [])
            stacks.append(stack)
        stack.rows.append(row)
        stack.operators.append(operator)
    return stacks


def add_earlier_addends(stack: OperandStack, free_rows: list[NumberRow]) -> None:
    """Extend a sum upwards, since several addends may have a plus sign beside the last one only."""
    while stack.operators[0].text == "+" and (above := find_row_above(stack.rows[0].box, free_rows)):
        if abs(above.box.right - stack.rows[0].box.right) > MAX_MISALIGNMENT * above.box.height:
            return
        stack.rows.insert(0, above)
        stack.operators.insert(0, stack.operators[0])


def _is_result(row: NumberRow, stack: OperandStack, rows: list[NumberRow]) -> bool:
    """Return whether a row with an operator is a partial product, or an answer whose 4 or 7 reads as one."""
    last_box = stack.rows[-1].box
    rows_below = list_rows_below(last_box, rows)
    if row in rows_below[: stack.partial_product_count]:
        return True
    gap = Box(stack.box.left - last_box.height, last_box.center_y, last_box.right, row.box.center_y)
    return row in rows_below[:1] and bool(find_shapes(row.number.pixels, gap, last_box.height).rules)


def _find_operand_above(row: NumberRow, rows: list[NumberRow]) -> NumberRow | None:
    box = row.box
    above = find_row_above(box, rows)
    if not row.operator or (above and box.top - above.box.bottom <= MAX_OPERAND_GAP * box.height):
        return above
    # The detector has merged the operand with the carries over it, so read the place where it must be.
    bottom = box.top + box.height / 8
    area = Box(box.right - MAX_OPERAND_WIDTH * box.height, bottom - box.height, box.right, bottom)
    line = read_strip(Strip(row.number.pixels, area.with_margin(box.height / 8, 0)), NUMBER.alphabet)
    number = line.slice_text(line.text.rfind(" ") + 1)
    return NumberRow(number) if number.confidence >= MIN_UNDETECTED_CONFIDENCE else above


def _find_distant_operator(row: NumberRow, above: NumberRow) -> Operator | None:
    """Find an operator that stands apart from its operand, over the left end of the rule."""
    box, height = row.box, row.box.height
    is_partial_product = above.operator and above.operator.text == "×"
    if is_partial_product or abs(box.right - above.box.right) > 2 * MAX_MISALIGNMENT * height:
        return None
    left = min(box.left, above.box.left)
    area = Box(left - MAX_OPERATOR_DISTANCE * height, above.box.center_y, box.right, box.bottom + height)
    shapes = find_shapes(row.number.pixels, area, height)
    rules = [rule for rule in shapes.rules if rule.measure_x_overlap(box) > 0]
    if any(rule.center_y < box.center_y for rule in rules):
        return None
    # The operator is level with its operand, or halfway between the two operands.
    operator_space = Box(area.left, above.box.middle_half.bottom, left, box.middle_half.bottom)
    for glyph in filter(operator_space.contains_center, reversed(shapes.glyphs)):
        is_over_rule = any(glyph.measure_x_overlap(rule) > -height / 2 for rule in rules)
        if is_over_rule and (text := _read_operator(glyph, row)):
            return Operator(text, glyph)
    return None


def _read_operator(glyph: Box, row: NumberRow) -> str | None:
    if not MIN_OPERATOR_WIDTH <= glyph.width / row.box.height <= MAX_OPERATOR_WIDTH:
        return None
    # Alone in a crop, a dash gives the recognizer nothing to go by.
    if is_dash(glyph):
        return "-"
    box = row.box.with_span(glyph.left, glyph.right).with_margin(row.box.height / 4, 0)
    line = read_strip(Strip(row.number.pixels, box), "+×")
    return line.text if len(line.text) == 1 and line.confidence >= MIN_UNDETECTED_CONFIDENCE else None
