"""The four operations where an operand or the result is negative."""

from collections.abc import Iterator

from leklek.core.locale import LocalizedText
from leklek.maths.notation.nodes import ADDITIVE_OPERATORS, Operator
from leklek.maths.notation.numbers import Number
from leklek.maths.notation.printer import format_operation
from leklek.maths.steps import Step, build_step

# The number line is vertical, like a thermometer, because a typed "right" would be ambiguous.
_UP = LocalizedText("up", "上")
_DOWN = LocalizedText("down", "下")


def explain_directed_operation(
    operator: Operator, left: Number, right: Number, result: Number
) -> Iterator[Step]:
    if operator in ADDITIVE_OPERATORS:
        return _explain_number_line(operator, left, right, result)
    return _explain_sign_rule(operator, left, right, result)


def _explain_number_line(operator: Operator, left: Number, right: Number, result: Number) -> Iterator[Step]:
    if right.value < 0:
        written = format_operation(operator, left, right)
        template_key = "directed.add_negative" if operator is Operator.ADD else "directed.subtract_negative"
        operator, right = Operator.SUBTRACT if operator is Operator.ADD else Operator.ADD, -right
        yield build_step(template_key, f"{written} = {left} {operator} {right}", operator)
    direction = _UP if operator is Operator.ADD else _DOWN
    yield build_step("directed.direction", None, direction, start=left, change=f"{operator} {right}")
    yield build_step(
        "directed.move",
        f"{left} {operator} {right} = {result}",
        result,
        start=left,
        distance=right,
        direction=direction,
    )


def _explain_sign_rule(operator: Operator, left: Number, right: Number, result: Number) -> Iterator[Step]:
    unsigned = format_operation(operator, abs(left), abs(right))
    yield build_step("directed.ignore_signs", f"{unsigned} = {abs(result)}", abs(result), expression=unsigned)
    if result.value == 0:
        return
    if result.value > 0:
        yield build_step("directed.same_signs", None, Operator.ADD)
    else:
        yield build_step("directed.different_signs", None, Operator.SUBTRACT)
    yield build_step("directed.attach_sign", f"{format_operation(operator, left, right)} = {result}", result)
