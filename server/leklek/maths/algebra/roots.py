"""Reading and judging the roots that a student gives."""

import re
from collections.abc import Sequence
from fractions import Fraction

from sympy import Expr

from leklek.maths.algebra.symbolic import are_equal, convert_to_sympy
from leklek.maths.answers import get_final_stage, is_rounded_from, judge_answer, restore_list_commas
from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import Node, Variable, contains_node
from leklek.maths.notation.numbers import Number
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.relations import LIST_SEPARATOR
from leklek.maths.types import AnswerCheck

# The public examination (HKDSE) accepts an answer that is exact or correct to three significant figures.
MIN_SIGNIFICANT_FIGURE_COUNT = 3

_NO_ROOTS = re.compile(r"no (?:real )?(?:roots?|solutions?)|none|(?:沒有|没有|無|无)(?:實數?|实数?)?[根解]")
_REPEATED_ROOT_NOTE = re.compile(r"\((?:(?:repeated|double)(?: roots?)?|二?重根)\)")
_IMPLICIT_SEPARATOR = re.compile(
    r"""
    (?<=[0-9]) (?: [ ∴→⇒]+ (?=[a-z][ ]?=)    # "x=2 x=3"
                 | [ ]? (?:or|and) [ ]? )    # "x=2orx=3"
    """,
    re.VERBOSE,
)
_TRAILING_UNKNOWN = re.compile(r" ?= ?[a-z]$")
_STATED_ROOT = re.compile(
    r"""
      [^=≈]*                             # "4"
    | [^a-z]*                            # "8/2 = 4"
    | [a-z] (?:_?[12])? [ ]? [=≈] .*     # "x = 4" or "x₁ = 4", but not the working "2x = 4"
    """,
    re.VERBOSE,
)


def read_roots(answer: str, expected_count: int) -> list[Node]:
    """Return the values in `x = 1 or x = −2`, `1, −2` or `x = ±3`; none for "no real roots"."""
    if _NO_ROOTS.fullmatch(answer):
        return []
    answer = _IMPLICIT_SEPARATOR.sub(",", _REPEATED_ROOT_NOTE.sub("", answer))
    items = LIST_SEPARATOR.split(restore_list_commas(answer, expected_count))
    statements = [_TRAILING_UNKNOWN.sub("", item) for item in items]
    values = [get_final_stage(statement) for statement in statements if _STATED_ROOT.fullmatch(statement)]
    if not values:
        raise NotComputableError("answer is working that states no root")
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
    nodes = read_roots(answer, len(roots))
    has_only_roots = all(any(matches_root(node, root) for root in roots) for node in nodes)
    finished_nodes = list(filter(is_finished_value, nodes))
    return judge_answer(
        _has_every_root(nodes, roots) and has_only_roots, _has_every_root(finished_nodes, roots)
    )


def _has_every_root(nodes: Sequence[Node], roots: Sequence[Expr]) -> bool:
    return all(any(matches_root(node, root) for node in nodes) for root in roots)
