from fractions import Fraction

import pytest

from leklek.maths import are_equivalent, evaluate_expression, normalize_text, parse_number
from leklek.maths.notation.parser import parse_expression
from leklek.maths.notation.printer import format_node


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("３６＋４７＝", "36+47="),
        ("7 x 8", "7 × 8"),
        ("2 X (3 + 4)", "2 × (3 + 4)"),
        ("2x(x + 1)", "2x(x + 1)"),
        ("3² - 2½", "3^2 − 2 1/2"),
        ("9 000 + 1,200", "9000 + 1200"),
        ("2 100/101", "2 100/101"),
        ("100,200,_,400", "100,200,_,400"),
        ("7 R 1", "7…1"),
        ("7……1", "7…1"),
        ("7餘1", "7…1"),
        ("（ ）+ 7 = □", "_+ 7 = _"),
        ("5 + ? = 9", "5 + _ = 9"),
        ("[2 * (1 + .5)]", "(2 × (1 + 0.5))"),
        ("log₂8", "log₂ 8"),
        ("3·5 · 2", "3.5 × 2"),
    ],
)
def test_normalize_text(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2 + 3 × 4", 14),
        ("120 ÷ 6/5", 100),
        ("2 ÷ 1 1/2", Fraction(4, 3)),
        ("0.1 + 0.2", Fraction(3, 10)),
        ("-3^2", -9),
        ("(-3)^2", 9),
        ("2^3^2", 512),
        ("2/3^2", Fraction(2, 9)),
        ("8^(2/3)", 4),
        ("√(16/25) + ∛(-8)", Fraction(-6, 5)),
        ("80 × 25%", 20),
    ],
)
def test_evaluate_expression_is_exact(text, expected):
    assert evaluate_expression(text) == expected


@pytest.mark.parametrize("text", ["", "1 ÷ 0", "1/0", "0^0", "√2", "√(-4)", "x + 1", "2 3", "1 +", "abs(1)"])
def test_evaluate_expression_returns_none_without_a_rational_value(text):
    assert evaluate_expression(text) is None


@pytest.mark.parametrize(
    "text", ["5 − (−3)", "(−2)^3", "x^(−2)", "(3/4)x", "x/(2y)", "(x + 1)/3", "2(3)", "√(1/5)", "−(x + 1)^2"]
)
def test_printer_keeps_needed_brackets(text):
    assert format_node(parse_expression(text)) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("８３", 83),
        ("2½", Fraction(5, 2)),
        ("75%", Fraction(3, 4)),
        ("-0.5", Fraction(-1, 2)),
        ("$3.50", Fraction(7, 2)),
        ("12 cm", 12),
        ("12個", 12),
        ("八十三", 83),
        ("兩萬", 20000),
        ("二又三分之一", Fraction(7, 3)),
        ("百分之二十", Fraction(1, 5)),
        ("3萬", None),
        ("6 + 7", None),
        ("7…1", None),
        ("idk", None),
    ],
)
def test_parse_number(text, expected):
    assert parse_number(text) == expected


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("1/2", "0.5"),
        ("1 1/2", "3/2"),
        ("7…1", "7 R 1"),
        ("x = 3", "3"),
        ("x = 1 or x = −2", "x=-2 或 x=1"),
        ("2x + 2", "2(1+X)"),
        ("√12", "2√3"),
        ("$3.70", "3.7"),
        ("=", "＝"),
    ],
)
def test_equivalent_answers(first, second):
    assert are_equivalent(first, second)


@pytest.mark.parametrize(
    ("first", "second"),
    [("13", "6 + 7"), ("1 1/2", "11/2"), ("7…1", "7.1"), ("x = 1 or x = 2", "1"), ("2x", "x^2"), ("", "")],
)
def test_different_answers(first, second):
    assert not are_equivalent(first, second)
