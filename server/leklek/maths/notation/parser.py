"""Parses normalised text into a syntax tree. Input is never evaluated as code."""

import re
import unicodedata
from fractions import Fraction
from functools import cache, lru_cache
from itertools import accumulate

from lark import Lark, LarkError, Token, Transformer, v_args

from leklek.maths.limits import MAX_BRACKET_DEPTH, MAX_DIGIT_COUNT, MAX_TEXT_LENGTH, NotComputableError
from leklek.maths.notation.nodes import (
    Blank,
    Group,
    Logarithm,
    Negation,
    Node,
    Operation,
    Operator,
    Root,
    Variable,
)
from leklek.maths.notation.numbers import Number, NumberForm, build_fraction


@v_args(inline=True)
class _TreeBuilder(Transformer[Token, Node]):
    """Lark calls each method for the grammar rule that names it."""

    def build_number(self, token: Token) -> Node:
        text = str(token)
        if sum(map(str.isdigit, text)) > MAX_DIGIT_COUNT:
            raise NotComputableError(f"number has more than {MAX_DIGIT_COUNT} digits")
        if text.isdigit():
            return Number(Fraction(int(text)), NumberForm.INTEGER, str(int(text)))
        value = sum(map(Fraction, text.removesuffix("%").split()), Fraction())
        if text.endswith("%"):
            return Number(value / 100, NumberForm.PERCENTAGE, text)
        if "/" in text:
            return Number(value, NumberForm.MIXED, text, denominator=int(text.partition("/")[2]))
        return Number(value, NumberForm.DECIMAL, text)

    def build_blank(self) -> Node:
        return Blank()

    def build_variable(self, token: Token) -> Node:
        return Variable(str(token))

    def build_group(self, operand: Node) -> Node:
        return operand if isinstance(operand, Number | Variable | Group) else Group(operand)

    def build_negation(self, operand: Node) -> Node:
        return -operand if isinstance(operand, Number) and operand.value >= 0 else Negation(operand)

    def build_operation(self, left: Node, sign: Token, right: Node) -> Node:
        return Operation(Operator(sign), left, right)

    def build_fraction(self, left: Node, right: Node) -> Node:
        if isinstance(left, Number) and isinstance(right, Number) and (left.text + right.text).isdigit():
            return build_fraction(left.numerator, right.numerator)
        return Operation(Operator.FRACTION_BAR, left, right)

    def build_juxtaposition(self, left: Node, right: Node) -> Node:
        # 6x/2y means 6x/(2y). A numeric fraction is a Number, so 1/2 x stays (1/2)x.
        if isinstance(left, Operation) and left.operator is Operator.FRACTION_BAR:
            return Operation(left.operator, left.left, Operation(Operator.JUXTAPOSE, left.right, right))
        return Operation(Operator.JUXTAPOSE, left, right)

    def build_root(self, radical: Token, operand: Node) -> Node:
        return Root(operand, degree=2 if radical == "√" else 3)

    def build_logarithm(self, name: Token, operand: Node) -> Node:
        base = unicodedata.normalize("NFKC", name).removeprefix("log")
        return Logarithm(operand, int(base)) if base else Logarithm(operand)


@cache
def _load_parser() -> Lark:
    return Lark.open("grammar.lark", rel_to=__file__, parser="lalr", transformer=_TreeBuilder())


# Marking parses one question three times: to solve, to check and to diagnose.
@lru_cache(maxsize=1024)
def parse_expression(text: str) -> Node:
    """Return the tree of the normalised `text`; raise NotComputableError if it is no expression."""
    if len(text) > MAX_TEXT_LENGTH:
        raise NotComputableError(f"text is longer than {MAX_TEXT_LENGTH} characters")
    if max(accumulate((sign == "(") - (sign == ")") for sign in text), default=0) > MAX_BRACKET_DEPTH:
        raise NotComputableError(f"brackets are nested more than {MAX_BRACKET_DEPTH} deep")
    if _contains_word(text):
        raise NotComputableError("text contains a word")
    try:
        node = _load_parser().parse(text)
    except (LarkError, ZeroDivisionError) as error:
        raise NotComputableError("text is not a valid expression") from error
    assert isinstance(node, Node)
    return node


def parse_literal(text: str) -> Number | None:
    """Return the number that the normalised `text` consists of, or None if it is anything else."""
    try:
        node = parse_expression(text)
    except NotComputableError:
        return None
    return node if isinstance(node, Number) else None


def _contains_word(text: str) -> bool:
    """Tell a word from a product of three or more variables, which is written in alphabetical order."""
    letter_runs = re.findall("[a-z]{3,}", text.replace(" ", "").replace("log", " "))
    return any(list(letters) != sorted(set(letters)) for letters in letter_runs)
