"""Multiplication of non-negative whole numbers and decimals."""

from collections.abc import Iterator

from leklek.maths.arithmetic.columns import (
    build_result_step,
    get_column_name,
    get_column_template,
    split_by_place_value,
)
from leklek.maths.notation.numbers import Number, build_number, count_decimal_places
from leklek.maths.steps import Step, build_step


def explain_multiplication(left: Number, right: Number) -> Iterator[Step]:
    product = build_number(left.value * right.value)
    calculation = f"{left} × {right} = {product}"
    smaller, larger = sorted((left.numerator, right.numerator))
    if product.value == 0:
        yield build_step("multiplication.zero", calculation, product)
    elif 1 in (left.value, right.value):
        yield build_step("multiplication.one", calculation, product)
    elif left.value.denominator > 1 or right.value.denominator > 1:
        yield from _explain_decimals(left, right)
    elif larger < 10:
        # Doubling and counting in fives are easier with the factors swapped.
        size, count = (right, left) if left.value == 2 or right.value == 5 else (left, right)
        yield from _explain_table_fact(size.numerator, count.numerator)
    elif _strip_zeros(smaller) == 1 or _strip_zeros(larger) == 1:
        yield from _explain_power_of_ten(left.numerator, right.numerator)
    elif _strip_zeros(smaller) < 10 and (smaller >= 10 or _strip_zeros(larger) < 10):
        yield from _explain_trailing_zeros(left.numerator, right.numerator)
    elif smaller < 10:
        yield from _explain_columns(larger, smaller)
    elif len(right.text) <= len(left.text):
        yield from _explain_partial_products(left.numerator, right.numerator)
    else:
        yield from _explain_partial_products(larger, smaller)


def _strip_zeros(value: int) -> int:
    return int(str(value).rstrip("0"))


def _explain_table_fact(size: int, count: int) -> Iterator[Step]:
    """Build `count` groups of `size` up from two or five groups, the tables that children learn first."""
    product = size * count
    if count == 2:
        yield build_step("multiplication.repeat", f"{size} × 2 = {size} + {size}", size, size=size)
        yield build_step("multiplication.double", f"{size} + {size} = {product}", product, size=size)
        return
    known_count = 5 if count > 5 else 2
    rest_count = count - known_count
    known, rest = size * known_count, size * rest_count
    yield build_step(
        "multiplication.known_fact",
        f"{size} × {known_count} = {known}",
        known,
        size=size,
        count=count,
        known_count=known_count,
    )
    if rest_count == 1:
        yield build_step(
            "multiplication.one_more", f"{known} + {size} = {product}", product, known=known, size=size
        )
        return
    yield build_step(
        "multiplication.other_groups", f"{size} × {rest_count} = {rest}", rest, size=size, count=rest_count
    )
    yield _build_sum_step([known, rest])


def _explain_power_of_ten(left: int, right: int) -> Iterator[Step]:
    power, other = (right, left) if _strip_zeros(right) == 1 else (left, right)
    yield build_step("multiplication.count_shift", None, len(str(power)) - 1, power=power)
    yield build_step("multiplication.shift", f"{left} × {right} = {left * right}", left * right, other=other)


def _explain_trailing_zeros(left: int, right: int) -> Iterator[Step]:
    expression = f"{_strip_zeros(left)} × {_strip_zeros(right)}"
    partial, product = _strip_zeros(left) * _strip_zeros(right), left * right
    yield build_step(
        "multiplication.ignore_zeros", f"{expression} = {partial}", partial, expression=expression
    )
    scaling = f"{partial} × {product // partial}"
    yield build_step("multiplication.restore_zeros", f"{scaling} = {product}", product, expression=scaling)


def _explain_columns(multiplicand: int, multiplier: int) -> Iterator[Step]:
    digits = [int(digit) for digit in reversed(str(multiplicand))]
    carry = 0
    for index, digit in enumerate(digits):
        total = digit * multiplier + carry
        next_carry = total // 10 if index < len(digits) - 1 else 0
        expression = f"{digit} × {multiplier}" + (f" + {carry}" if carry else "")
        yield build_step(
            f"multiplication.{get_column_template(carry, next_carry)}",
            f"{expression} = {total}",
            total,
            column=get_column_name(index),
            expression=expression,
            multiplier=multiplier,
            carry=carry,
            digit=total % 10,
            next_carry=next_carry,
        )
        carry = next_carry
    yield build_result_step(f"{multiplicand} × {multiplier}", build_number(multiplicand * multiplier))


def _explain_partial_products(multiplicand: int, multiplier: int) -> Iterator[Step]:
    parts = split_by_place_value(multiplier)
    if len(parts) == 1:
        yield from _explain_trailing_zeros(multiplicand, multiplier)
        return
    for part in parts:
        yield build_step(
            "multiplication.first_partial" if part == parts[0] else "multiplication.next_partial",
            f"{multiplicand} × {part} = {multiplicand * part}",
            multiplicand * part,
            multiplicand=multiplicand,
            multiplier=multiplier,
            part=part,
            parts=" + ".join(map(str, parts)),
        )
    yield _build_sum_step([multiplicand * part for part in parts])


def _build_sum_step(products: list[int]) -> Step:
    expression, total = " + ".join(map(str, products)), sum(products)
    return build_step("multiplication.add_products", f"{expression} = {total}", total, expression=expression)


def _explain_decimals(left: Number, right: Number) -> Iterator[Step]:
    left_places, right_places = count_decimal_places(left.value), count_decimal_places(right.value)
    left_digits, right_digits = left.value * 10**left_places, right.value * 10**right_places
    expression, digits = f"{left_digits} × {right_digits}", left_digits * right_digits
    decimal_places = left_places + right_places
    product = build_number(left.value * right.value)
    yield build_step("decimals.ignore_points", f"{expression} = {digits}", digits, expression=expression)
    yield build_step(
        "decimals.count_places", f"{left_places} + {right_places} = {decimal_places}", decimal_places
    )
    yield build_step(
        "decimals.restore_point",
        f"{left} × {right} = {product}",
        product,
        digits=digits,
        decimal_places=decimal_places,
    )
