"""One power or root of a number, where the result is rational."""

from collections.abc import Iterator

from leklek.maths.evaluation import apply_operator
from leklek.maths.notation.nodes import Operator, Root
from leklek.maths.notation.numbers import Number, NumberForm, build_number
from leklek.maths.notation.printer import format_node, format_operation
from leklek.maths.steps import Step, build_step

# A longer product does not fit on a phone's line.
MAX_WRITTEN_FACTOR_COUNT = 6


def explain_power(base: Number, exponent: Number, result: Number) -> Iterator[Step]:
    power = format_operation(Operator.POWER, base, exponent)
    calculation = f"{power} = {result}"
    if exponent.value == 0:
        yield build_step("powers.zero_index", calculation, result)
    elif exponent.value < 0:
        reciprocal = build_number(1 / result.value, NumberForm.FRACTION)
        positive_power = format_operation(Operator.POWER, base, -exponent)
        yield build_step("powers.negative_index", f"{power} = 1/{positive_power}", -exponent)
        yield from explain_power(base, -exponent, reciprocal)
        yield build_step("powers.reciprocal", calculation, result, value=reciprocal)
    elif exponent.value.denominator > 1:
        degree = build_number(exponent.value.denominator)
        root = build_number(apply_operator(Operator.POWER, base.value, 1 / degree.value), NumberForm.FRACTION)
        root_power = format_operation(Operator.POWER, root, degree)
        yield build_step("powers.fractional_index", f"{root_power} = {base}", root, base=base, degree=degree)
        if exponent.value.numerator > 1:
            rest = format_operation(Operator.POWER, root, build_number(exponent.value.numerator))
            yield build_step("powers.raise_root", f"{power} = {rest} = {result}", result, expression=rest)
    else:
        factor_count = int(exponent.value)
        product = " × ".join([f"({base})" if base.value < 0 else base.text] * factor_count)
        expansion = f"{power} = {product}" if factor_count <= MAX_WRITTEN_FACTOR_COUNT else None
        yield build_step("powers.count_factors", expansion, factor_count, base=base)
        yield build_step("powers.multiply_out", calculation, result)


def explain_root(radicand: Number, degree: int, result: Number) -> Iterator[Step]:
    root = format_node(Root(radicand, degree))
    yield build_step(
        "powers.read_root", f"{' × '.join('_' * degree)} = {radicand}", degree, root=root, radicand=radicand
    )
    power = format_operation(Operator.POWER, result, build_number(degree))
    yield build_step("powers.find_root", f"{root} = {result}", result, power=power, radicand=radicand)
