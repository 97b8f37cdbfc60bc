from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from leklek.marking.model.arithmetic import find_false_equation, find_single_quantity


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("36 + 47 = 73", "36 + 47 = 73"),
        ("So 6 × 14 = 74 egg tarts.", "6 × 14 = 74"),
        ("所以6×14＝74（個）。", "6×14 = 74"),
        ("500 − 175 − 151\n= 335 − 151\n= 184", "500 − 175 − 151 = 335 − 151"),
        ("2 + 3 = 5, then 5 × 4 = 25", "5 × 4 = 25"),
        ("1/2 + 1/3 = 2/5", "1/2 + 1/3 = 2/5"),
        ("$2.50 + $1.20 = $3.80", "2.50 + 1.20 = 3.80"),
    ],
)
def test_false_equation_is_found(text, expected):
    assert find_false_equation(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "36 + 47 = 83\n83 − 3 = 80",
        "2x + 3 = 7",
        "x − 2 + 3 = 7",
        "3 + 4 = 2x",
        "10 ÷ 3 = 3.33",
        "29 ÷ 4 = 7…1",
        "29 ÷ 4 = 7餘1",
        "398 + 205 ≈ 600",
        "100 cm = 1 m",
        "sin 30 + 1 = 1.5",
        "20% of 50 + 10 = 20",
        "600 + 600 = 1,200",
        "8:30 + 15 = 8:45",
    ],
)
def test_true_or_uncheckable_equation_is_not_reported(text):
    assert find_false_equation(text) is None


@pytest.mark.parametrize(
    ("text", "value", "unit"),
    [
        ("There are 84 egg tarts.", 84, "egg"),
        ("答：共有８４個。", 84, "個"),
        ("$1,200.50", Fraction("1200.5"), ""),
        ("9 000 m", 9000, "m"),
        ("2 1/3 kg", Fraction(7, 3), "kg"),
        ("24 cm^2", 24, "cm"),
        ("25%", Fraction(1, 4), ""),
        ("x = −3", -3, ""),
        ("Ans-83", 83, ""),
    ],
)
def test_single_quantity_is_parsed(text, value, unit):
    quantity = find_single_quantity(text)

    assert (quantity.value, quantity.unit) == (value, unit)


@pytest.mark.parametrize("text", ["", "Tom", "2元5角", "8:45", "1/0", "√2", "x^2"])
def test_text_without_exactly_one_number_has_no_quantity(text):
    assert find_single_quantity(text) is None


@given(st.integers(0, 9999), st.integers(0, 9999), st.integers(0, 50))
def test_sum_is_reported_exactly_when_it_is_wrong(left, right, error):
    equation = f"{left} + {right} = {left + right + error}"

    assert find_false_equation(f"Add them: {equation}.") == (equation if error else None)


@given(st.text("0123456789 +−×÷=/.,()%^…x個\n", max_size=30))
def test_reported_equation_has_two_sides_for_any_text(text):
    equation = find_false_equation(text)

    assert equation is None or len(equation.split(" = ")) == 2
