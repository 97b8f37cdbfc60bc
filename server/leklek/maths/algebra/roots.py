"""Reading and judging the roots that a student gives."""

import re
from collections.abc import Sequence
from fractions import Fraction

from sympy import Expr

from leklek.maths.algebra.symbolic import are_equal, convert_to_sympy
from leklek.maths.answers import get_final_stage, is_rounded_from, judge_answer
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import Node, Variable, contains_node
from leklek.maths.notation.numbers import Number
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.relations import LIST_SEPARATOR
from leklek.maths.types import AnswerCheck

# The public examination (HKDSE) accepts an answer that is exact or correct to three significant figures.
MIN_SIGNIFICANT_FIGURE_COUNT = 3

_NO_ROOTS = re.compile(r"no (?:real )?(?:roots?|solutions?)|none|(?:沒有|没有|無|无)(?:實數?|实数?)?[根解]")
_REPEATED_ROOT_NOTE = re.compile(r"\((?:repeated|double root|二?重根)\)")


def read_roots(answer: str) -> list[Node]:
    """Return the values in `x = 1 or x = −2`, `1, −2` or `x = ±3`; none for "no real roots"."""
    if _NO_ROOTS.fullmatch(answer):
        return []
    values = [get_final_stage(item) for item in LIST_SEPARATOR.split(_REPEATED_ROOT_NOTE.sub("", answer))]
    texts = [value.replace("±", sign) for value in values for sign in ("+−" if "±" in value else "+")]
    nodes = [parse_expression(text) for text in texts]
    if any(contains_node(node, Variable) for node in nodes):
        raise NotComputableError("root contains a variable")
    return nodes


def matches_root(node: Node, root: Expr) -> bool:
    if are_equal(convert_to_sympy(node), root):
        return True
    if not isinstance(node, Number):
        return False
    figure_count = len(re.sub("[^0-9]", "", node.text).lstrip("0"))
    return figure_count >= MIN_SIGNIFICANT_FIGURE_COUNT and is_rounded_from(node, Fraction(float(root)))


def is_finished_value(node: Node) -> bool:
    """A rational value must be one number in lowest terms; a surd may take any form."""
    return node.is_simplified if isinstance(node, Number) else not convert_to_sympy(node).is_Rational


def check_roots(answer: str, roots: Sequence[Expr]) -> AnswerCheck:
    nodes = read_roots(answer)
    has_every_root = all(any(matches_root(node, root) for node in nodes) for root in roots)
    has_only_roots = all(any(matches_root(node, root) for root in roots) for node in nodes)
    return judge_answer(has_every_root and has_only_roots, all(map(is_finished_value, nodes)))
