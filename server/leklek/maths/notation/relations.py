"""Equations and inequalities as written."""

import re
from dataclasses import dataclass

from leklek.maths.limits import NotComputableError
from leklek.maths.notation.nodes import Node, strip_groups
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.printer import format_node

RELATION_SIGN = re.compile("([=<>≤≥])")
# What separates simultaneous equations, or the roots in an answer.
LIST_SEPARATOR = re.compile(r" ?(?:,? ?\b(?:or|and)\b|[,;或及和]) ?")
REVERSED_SIGNS = {"=": "=", "<": ">", ">": "<", "≤": "≥", "≥": "≤"}


@dataclass(frozen=True)
class Relation:
    left: Node
    sign: str
    right: Node

    def __str__(self) -> str:
        return f"{format_node(self.left)} {self.sign} {format_node(self.right)}"


def parse_relations(text: str) -> list[Relation]:
    """Parse a list of equations or inequalities; raise NotComputableError if an item is neither."""
    relations = []
    for item in LIST_SEPARATOR.split(text):
        match RELATION_SIGN.split(item):
            case [left, sign, right]:
                relations.append(
                    Relation(
                        strip_groups(parse_expression(left)), sign, strip_groups(parse_expression(right))
                    )
                )
            case _:
                raise NotComputableError("item does not have exactly one relation sign")
    return relations
