"""Finding a blank by working backwards."""

from collections.abc import Iterator

from leklek.maths.arithmetic.order_of_operations import explain_in_order
from leklek.maths.evaluation import evaluate_node
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import (
    PRODUCT_OPERATORS,
    Blank,
    Node,
    Operation,
    Operator,
    contains_node,
    strip_groups,
)
from leklek.maths.notation.numbers import Number, NumberForm, build_number
from leklek.maths.notation.printer import format_node
from leklek.maths.steps import Step, build_step


def explain_inverse_operations(blank_side: Node, known_side: Node, form: NumberForm) -> Iterator[Step]:
    """Undo the operations around the blank, outermost first. The last step's answer fills the blank."""
    result = build_number(evaluate_node(known_side), form)
    yield from explain_in_order(known_side, form, is_partial=not isinstance(blank_side, Blank))
    while not isinstance(node := strip_groups(blank_side), Blank):
        if not isinstance(node, Operation) or node.operator is Operator.POWER:
            raise NotComputableError("blank is not an operand of +, −, × or ÷")
        is_blank_first = contains_node(node.left, Blank)
        blank_side, other = (node.left, node.right) if is_blank_first else (node.right, node.left)
        known = other if isinstance(other, Number) else build_number(evaluate_node(other), form)
        yield from explain_in_order(other, form, is_partial=True)

        template_key, inverse = _invert_operation(node.operator, is_blank_first, known, result)
        yield build_step(template_key, None, inverse.operator, known=known, result=result)
        expression, result = format_node(inverse), build_number(evaluate_node(inverse), form)
        template_key = "blanks.fill" if isinstance(blank_side, Blank) else "blanks.find_part"
        yield build_step(
            template_key,
            f"{expression} = {result}",
            result,
            expression=expression,
            part=format_node(blank_side),
        )


def _invert_operation(
    operator: Operator, is_blank_first: bool, known: Number, result: Number
) -> tuple[str, Operation]:
    """Return the template key and the calculation that give the unknown operand."""
    if operator is Operator.ADD:
        return "blanks.addend", Operation(Operator.SUBTRACT, result, known)
    if operator in PRODUCT_OPERATORS:
        return "blanks.factor", Operation(Operator.DIVIDE, result, known)
    if operator is Operator.SUBTRACT:
        if is_blank_first:
            return "blanks.minuend", Operation(Operator.ADD, result, known)
        return "blanks.subtrahend", Operation(Operator.SUBTRACT, known, result)
    if is_blank_first:
        return "blanks.dividend", Operation(Operator.MULTIPLY, result, known)
    return "blanks.divisor", Operation(Operator.DIVIDE, known, result)


def explain_equivalent_fraction(fraction: Operation, known: Number) -> Iterator[Step]:
    """Scale `known` to match `fraction`, which has a blank. Yield nothing unless the factor is whole."""
    match fraction:
        case Operation(_, Blank(), Number(target)):
            source, other = known.denominator, known.numerator
        case Operation(_, Number(target), Blank()):
            source, other = known.numerator, known.denominator
        case _:
            return
    if source <= 0 or target <= 0:
        return
    operator, factor = (
        (Operator.MULTIPLY, target / source) if target >= source else (Operator.DIVIDE, source / target)
    )
    if factor.denominator > 1:
        return
    template_key = "fractions.find_multiplier" if operator is Operator.MULTIPLY else "fractions.find_divisor"
    scaled = build_number(target)
    yield build_step(
        template_key, f"{source} {operator} {factor} = {scaled}", factor, source=source, target=scaled
    )
    scaling = Operation(operator, build_number(other), build_number(factor))
    expression, result = format_node(scaling), build_number(evaluate_node(scaling))
    yield build_step("fractions.scale_other_part", f"{expression} = {result}", result, expression=expression)
