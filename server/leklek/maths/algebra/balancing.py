"""The balance method: whatever is done to one side of an equation or inequality is done to the other."""

from collections.abc import Iterator
from dataclasses import dataclass

import sympy
from sympy import Expr, Symbol

from leklek.core.locale import LocalizedText
from leklek.maths.algebra.printing import build_node, format_expression, format_terms
from leklek.maths.algebra.symbolic import distribute_terms, list_terms
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import Group, Operator, contains_node
from leklek.maths.notation.numbers import NumberForm
from leklek.maths.notation.printer import format_node, format_operation
from leklek.maths.notation.relations import REVERSED_SIGNS, Relation
from leklek.maths.steps import Step, build_step

_SIDE_NAMES = (LocalizedText("left", "左"), LocalizedText("right", "右"))


@dataclass
class Balance:
    """A relation in one unknown. Each `explain_*` method transforms it as its steps are consumed."""

    # The uncollected terms of the left side and of the right side.
    sides: list[list[Expr]]
    sign: str
    unknown: Symbol
    form: NumberForm
    # Primary pupils first choose each operation and write it out on both sides.
    is_primary: bool = False

    def __str__(self) -> str:
        return f" {self.sign} ".join(format_terms(side, self.form) for side in self.sides)

    @property
    def difference(self) -> Expr:
        return sympy.expand(sympy.Add(*self.sides[0]) - sympy.Add(*self.sides[1]))

    def explain_tidying(self, written: Relation) -> Iterator[Step]:
        """Clear fractions, remove brackets and collect like terms."""
        if (multiplier := self._find_multiplier(written)) != 1:
            yield from self._explain_clearing(multiplier)
        else:
            for name, node, terms in zip(_SIDE_NAMES, (written.left, written.right), self.sides, strict=True):
                expression, result = format_node(node), format_terms(terms, self.form)
                if expression != result:
                    template_key = (
                        "equations.expand_side" if contains_node(node, Group) else "equations.simplify_side"
                    )
                    yield build_step(
                        template_key, f"{expression} = {result}", result, side=name, expression=expression
                    )
        for index, name in enumerate(_SIDE_NAMES):
            terms, collected = self.sides[index], list_terms(sympy.Add(*self.sides[index]))
            if len(collected) < len(terms):
                self.sides[index] = collected
                result = format_terms(collected, self.form)
                yield build_step(
                    "equations.simplify_side",
                    str(self),
                    result,
                    side=name,
                    expression=format_terms(terms, self.form),
                )

    def explain_isolating(self) -> Iterator[Step]:
        """Leave the unknown alone on the left of a tidy linear relation."""
        if sympy.degree(self.difference, self.unknown) != 1:
            raise NotComputableError("relation is not linear")
        if not sympy.Add(*self.sides[0]).has(self.unknown):
            self.sides, self.sign = self.sides[::-1], REVERSED_SIGNS[self.sign]
            yield build_step(
                "equations.swap_sides",
                str(self),
                format_terms(self.sides[0], self.form),
                unknown=self.unknown,
            )
        if (unknown_part := sympy.Add(*self.sides[1]).as_independent(self.unknown, as_Add=True)[1]) != 0:
            yield from self._explain_removal(unknown_part, asked_side_index=0)
        if (constant := sympy.Add(*self.sides[0]).as_independent(self.unknown, as_Add=True)[0]) != 0:
            yield from self._explain_removal(constant, asked_side_index=1)
        if (coefficient := self.difference.coeff(self.unknown)) != 1:
            yield from self._explain_operation(Operator.DIVIDE, coefficient, asked_side_index=1)

    def _find_multiplier(self, written: Relation) -> Expr:
        """Return the lowest common denominator, or 1 if no term in the unknown is written as a fraction."""
        terms = [term for side in self.sides for term in side]
        denominators = [sympy.denom(term) for term in terms if term.has(self.unknown)]
        if not {"/", "÷"} & set(str(written)) or set(denominators) <= {1}:
            return sympy.S.One
        if self.form is not NumberForm.DECIMAL:
            denominators = [sympy.denom(term) for term in terms]
        return sympy.lcm_list(denominators)

    def _explain_clearing(self, multiplier: Expr) -> Iterator[Step]:
        self.sides = [
            [part for term in side for part in list_terms(sympy.cancel(term * multiplier))]
            for side in self.sides
        ]
        multiplier_text = format_expression(multiplier)
        yield build_step("equations.choose_multiplier", None, multiplier_text)
        yield build_step(
            "equations.clear_fractions",
            str(self),
            format_terms(self.sides[1], self.form),
            multiplier=multiplier_text,
        )

    def _explain_removal(self, part: Expr, asked_side_index: int) -> Iterator[Step]:
        if part.could_extract_minus_sign():
            return self._explain_operation(Operator.ADD, -part, asked_side_index)
        return self._explain_operation(Operator.SUBTRACT, part, asked_side_index)

    def _explain_operation(self, operator: Operator, operand: Expr, asked_side_index: int) -> Iterator[Step]:
        totals, operand_node = [sympy.Add(*side) for side in self.sides], build_node(operand, self.form)
        written = [format_operation(operator, build_node(total, self.form), operand_node) for total in totals]
        template_name, operand_text = operator.name.lower(), format_node(operand_node)
        if self.is_primary:
            calculation = f" {self.sign} ".join(written) if self.sign == "=" else None
            yield build_step(
                f"equations.choose_{template_name}",
                calculation,
                operator,
                operand=operand_text,
                relation=str(self),
            )
            template_name = "work_out"
        if operator is Operator.DIVIDE:
            self.sides = [list_terms(total / operand) for total in totals]
            if operand < 0 and self.sign != "=":
                self.sign, template_name = REVERSED_SIGNS[self.sign], "divide_reversing"
        else:
            self.sides = [
                list_terms(total + operand if operator is Operator.ADD else total - operand)
                for total in totals
            ]
        yield build_step(
            f"equations.{template_name}",
            str(self),
            format_terms(self.sides[asked_side_index], self.form),
            operand=operand_text,
            expression=written[asked_side_index],
            side=_SIDE_NAMES[asked_side_index],
        )


def build_balance(relation: Relation, unknown: Symbol, form: NumberForm, is_primary: bool = False) -> Balance:
    return Balance(
        [distribute_terms(relation.left), distribute_terms(relation.right)],
        relation.sign,
        unknown,
        form,
        is_primary,
    )
