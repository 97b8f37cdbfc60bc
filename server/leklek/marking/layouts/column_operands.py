"""Find the operands of column form: numbers one above the other, with an operator to their left."""

from dataclasses import dataclass

from leklek.marking.layouts.fields import NUMBER
from leklek.marking.layouts.number_rows import NumberRow, Operator, find_row_above
from leklek.marking.ocr.geometry import Box, enclose_boxes
from leklek.marking.ocr.lines import Strip, read_strip
from leklek.marking.ocr.shapes import find_shapes, is_dash

# Lengths are in text heights. An operator stands at the rule's left end, up to this far from the digits.
MAX_OPERATOR_DISTANCE = 4
# A narrower mark is a speck, and a wider one is a piece of a rule.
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


def find_operand_stacks(rows: list[NumberRow]) -> list[OperandStack]:
    stacks: list[OperandStack] = []
    for row in rows:
        above = _find_operand_above(row, rows)
        operator = above and (row.operator or _find_distant_operator(row, above))
        if not above or not operator:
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
    operator_space = Box(area.left, box.top, left, box.bottom).middle_half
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
