"""The results of column work with a carry or a borrow mishandled, in one column or in all of them."""

from collections.abc import Iterable, Iterator
from fractions import Fraction
from itertools import zip_longest

from leklek.maths.arithmetic.columns import ColumnLayout, build_layout
from leklek.maths.evaluation import evaluate_node
from leklek.maths.notation.nodes import Node, Operation, Operator, list_numbers, walk_nodes
from leklek.maths.notation.numbers import Number, NumberForm


def drop_addition_carries(expression: Node) -> Iterator[Fraction]:
    if layout := _find_layout(expression, Operator.ADD):
        totals = map(sum, zip_longest(*layout.rows, fillvalue=0))
        yield from _drop_transfers(expression, totals, layout.decimal_places)


def drop_multiplication_carries(expression: Node) -> Iterator[Fraction]:
    if layout := _find_layout(expression, Operator.MULTIPLY):
        match sorted(layout.rows, key=len):
            case [[multiplier], digits]:
                yield from _drop_transfers(
                    expression, [digit * multiplier for digit in digits], decimal_places=0
                )


def skip_borrow_deductions(expression: Node) -> Iterator[Fraction]:
    if layout := _find_layout(expression, Operator.SUBTRACT):
        yield from _drop_transfers(expression, _subtract_columns(layout), layout.decimal_places)


def subtract_smaller_digits(expression: Node) -> Iterator[Fraction]:
    if layout := _find_layout(expression, Operator.SUBTRACT):
        digits = sum(
            abs(difference) * 10**index for index, difference in enumerate(_subtract_columns(layout))
        )
        yield Fraction(digits, 10**layout.decimal_places)


def _find_layout(expression: Node, operator: Operator) -> ColumnLayout | None:
    """Return the columns of `expression` if it only applies `operator` to unsigned integers or decimals."""
    for node in walk_nodes(expression):
        match node:
            case Operation() if node.operator is operator:
                continue
            case Number(value, NumberForm.INTEGER | NumberForm.DECIMAL) if value >= 0:
                continue
        return None
    return build_layout(list_numbers(expression))


def _subtract_columns(layout: ColumnLayout) -> list[int]:
    return [top - sum(others) for top, *others in zip_longest(*layout.rows, fillvalue=0)]


def _drop_transfers(
    expression: Node, column_totals: Iterable[int], decimal_places: int
) -> Iterator[Fraction]:
    """A transfer is the value that a column passes to the next: a carry if positive, a borrow if negative."""
    value, totals = evaluate_node(expression), list(column_totals)[:-1]
    units = [Fraction(10) ** (index + 1 - decimal_places) for index in range(len(totals))]
    yield value - sum(total // 10 * unit for total, unit in zip(totals, units, strict=True))
    transfer = 0
    for total, unit in zip(totals, units, strict=True):
        transfer = (total + transfer) // 10
        yield value - transfer * unit
