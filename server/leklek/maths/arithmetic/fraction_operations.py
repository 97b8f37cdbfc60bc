"""The four operations on non-negative fractions. Results are left for the caller to simplify."""

import math
from collections.abc import Iterator, Sequence

from leklek.maths.notation.nodes import ADDITIVE_OPERATORS, Operator
from leklek.maths.notation.numbers import Number, NumberForm, build_fraction, build_mixed_number, build_number
from leklek.maths.steps import Step, build_step


def explain_fraction_operation(operator: Operator, left: Number, right: Number) -> Iterator[Step]:
    """`left` and `right` are fractions, mixed numbers or whole numbers."""
    if operator in ADDITIVE_OPERATORS:
        return _explain_sum(operator, left, right)
    return _explain_product(operator, left, right)


def _expand_fraction(number: Number, denominator: int) -> Number:
    """Return `number` over `denominator`, a multiple of its own. A mixed number stays mixed."""
    numerator = int(number.value * denominator)
    if number.form is NumberForm.MIXED:
        return build_mixed_number(*divmod(numerator, denominator), denominator)
    return build_fraction(numerator, denominator)


def explain_common_denominator(numbers: Sequence[Number]) -> Iterator[Step]:
    fractions = [number for number in numbers if number.is_fractional]
    denominators = sorted({number.denominator for number in fractions})
    if len(denominators) < 2:
        return
    common = math.lcm(*denominators)
    yield build_step(
        "fractions.common_denominator", None, common, smaller=denominators[0], larger=denominators[-1]
    )
    for number in fractions:
        if number.denominator != common:
            expanded = _expand_fraction(number, common)
            yield build_step(
                "fractions.expand",
                f"{number} = {expanded}",
                expanded.numerator % common if number.form is NumberForm.MIXED else expanded.numerator,
                source=number,
                denominator=common,
                factor=common // number.denominator,
            )


def _explain_sum(operator: Operator, left: Number, right: Number) -> Iterator[Step]:
    yield from explain_common_denominator([left, right])
    denominator = math.lcm(left.denominator, right.denominator)
    if any(number.form is not NumberForm.FRACTION and number.value > 1 for number in (left, right)):
        yield from _explain_mixed_sum(operator, left, right, denominator)
        return
    for number in (left, right):
        if not number.is_fractional:
            fraction = _expand_fraction(number, denominator)
            yield build_step(
                "fractions.whole_as_fraction",
                f"{number} = {fraction}",
                fraction.numerator,
                source=number,
                denominator=denominator,
            )
    yield _build_numerator_step(
        operator, int(left.value * denominator), int(right.value * denominator), denominator
    )


def _explain_mixed_sum(operator: Operator, left: Number, right: Number, denominator: int) -> Iterator[Step]:
    """Work on the fractional parts and the whole parts separately."""
    sign = 1 if operator is Operator.ADD else -1
    left_whole, left_numerator = divmod(int(left.value * denominator), denominator)
    right_whole, right_numerator = divmod(int(right.value * denominator), denominator)
    if left_numerator + sign * right_numerator < 0:
        before = build_mixed_number(left_whole, left_numerator, denominator)
        left_whole, left_numerator = left_whole - 1, left_numerator + denominator
        after = build_mixed_number(left_whole, left_numerator, denominator)
        yield build_step(
            "fractions.borrow_whole", f"{before} = {after}", left_numerator, denominator=denominator
        )
    if left_numerator and right_numerator:
        yield _build_numerator_step(operator, left_numerator, right_numerator, denominator)
    whole, numerator = left_whole + sign * right_whole, left_numerator + sign * right_numerator
    if left_whole and right_whole:
        expression = f"{left_whole} {operator} {right_whole}"
        yield build_step("fractions.whole_parts", f"{expression} = {whole}", whole, expression=expression)
    result = build_mixed_number(whole + numerator // denominator, numerator % denominator, denominator)
    if numerator >= denominator:
        yield build_step("fractions.carry_whole", f"{whole} + {numerator}/{denominator} = {result}", result)
    else:
        yield build_step("fractions.join_parts", f"{left} {operator} {right} = {result}", result)


def _build_numerator_step(operator: Operator, left: int, right: int, denominator: int) -> Step:
    is_addition = operator is Operator.ADD
    result = build_fraction(left + right if is_addition else left - right, denominator)
    expression = f"{left}/{denominator} {operator} {right}/{denominator}"
    template_key = "fractions.add_numerators" if is_addition else "fractions.subtract_numerators"
    return build_step(template_key, f"{expression} = {result}", result, expression=expression)


def _explain_product(operator: Operator, left: Number, right: Number) -> Iterator[Step]:
    first, second = (build_fraction(number.numerator, number.denominator) for number in (left, right))
    for number, fraction in ((left, first), (right, second)):
        if number.form is NumberForm.MIXED:
            yield build_step(
                "fractions.to_improper", f"{number} = {fraction}", fraction.numerator, source=number
            )
        elif number.form is NumberForm.INTEGER:
            yield build_step("fractions.over_one", f"{number} = {fraction}", 1, source=number)
    if operator is Operator.DIVIDE:
        divisor, second = second, build_fraction(second.denominator, second.numerator)
        yield build_step(
            "fractions.invert", f"{first} ÷ {divisor} = {first} × {second}", second, divisor=divisor
        )
    yield from _explain_multiplication([first, second])


def _explain_multiplication(fractions: list[Number]) -> Iterator[Step]:
    """Cancel across the two `fractions` (先約簡), then multiply."""
    for top_index, bottom_index in ((0, 1), (1, 0)):
        top, bottom = fractions[top_index], fractions[bottom_index]
        if (factor := math.gcd(top.numerator, bottom.denominator)) > 1:
            before = " × ".join(map(str, fractions))
            fractions[top_index] = build_fraction(top.numerator // factor, top.denominator)
            fractions[bottom_index] = build_fraction(bottom.numerator, bottom.denominator // factor)
            calculation = f"{before} = {' × '.join(map(str, fractions))}"
            yield build_step(
                "fractions.cancel",
                calculation,
                factor,
                numerator=top.numerator,
                denominator=bottom.denominator,
            )
    first, second = fractions
    numerators = f"{first.numerator} × {second.numerator}"
    product = build_fraction(first.numerator * second.numerator, first.denominator * second.denominator)
    yield build_step(
        "fractions.multiply_numerators",
        f"{numerators} = {product.numerator}",
        build_number(product.numerator),
        expression=numerators,
    )
    if product.denominator == 1:
        return
    yield build_step(
        "fractions.multiply_denominators",
        f"{first} × {second} = {product}",
        product,
        expression=f"{first.denominator} × {second.denominator}",
    )
