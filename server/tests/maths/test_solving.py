import subprocess
import sys

import pytest

from leklek.core.locale import Locale
from leklek.core.school import Grade
from leklek.maths import solve_question
from tests.maths.solution_checks import assert_solution_is_sound

SOLVED_QUESTIONS = [
    ("K2", "●●●●● ●● = _", "7", "counting"),
    ("K3", "7, _, 9, 10", "8", "number_order"),
    ("P1", "8 + 5 =", "13", "making_ten"),
    ("P1", "24 + 35", "59", "addition"),
    ("P2", "３６＋４７＝？", "83", "addition_carrying"),
    ("P2", "300 - 45 = _", "255", "subtraction_borrowing"),
    ("P2", "_ + 7 = 15", "8", "missing_numbers"),
    ("P2", "79 - 18 - _ = 10", "51", "missing_numbers"),
    ("P2", "6 _ 3 = 18", "×", "missing_numbers"),
    ("P2", "20 → _ → _ → 80 → 100", "40, 60", "number_order"),
    ("P3", "_ ÷ 4 = 7…1", "29", "missing_numbers"),
    ("P3", "29 ÷ _ = 7…1", "4", "missing_numbers"),
    ("P3", "812 ÷ 4 =", "203", "long_division"),
    ("P3", "3 + 2 × 2 =", "7", "order_of_operations"),
    ("P3", "45 × 20 _ 20 × 50", "<", "comparing_numbers"),
    ("P3", "3 m = _ cm", "300", "length"),
    ("P3", "235 cm = _ m _ cm", "2 m 35 cm", "length"),
    ("P3", "2公斤50克 = _克", "2050", "weight"),
    ("P3", "1 h 15 min = _ min", "75", "time"),
    ("P3", "2/8 + 4/8 =", "6/8", "like_fractions"),
    ("P4", "2/8 + 4/8 =", "3/4", "like_fractions"),
    ("P4", "$2.50 + $1.20 =", "$3.70", "money"),
    ("P4", "2/10 = _", "1/5", "equivalent_fractions"),
    ("P4", "2/3 = _/12", "8", "equivalent_fractions"),
    ("P4", "7/3 = _", "2 1/3", "mixed_numbers"),
    ("P4", "求12和18的最大公因數", "6", "common_multiples_factors"),
    ("P4", "Find the L.C.M. of 4, 6 and 9.", "36", "common_multiples_factors"),
    ("P5", "3/4 _ 2/3", ">", "comparing_fractions"),
    ("P5", "3 1/4 - 1 5/6 =", "1 5/12", "unlike_fractions"),
    ("P5", "1.2 × 0.03 =", "0.036", "decimal_multiplication"),
    ("P6", "0.25 = _%", "25%", "number_conversion"),
    ("P6", "把3/8化為小數", "0.375", "number_conversion"),
    ("P6", "6 ÷ 3 = _%", "200%", "percentages"),
    ("P6", "25% of 80 =", "20", "percentages"),
    ("P6", "(3/4)x - 40%x = 1.4, x = _", "x = 4", "simple_equations"),
    ("S1", "5 - (-3) =", "8", "directed_numbers"),
    ("S1", "3(x - 2) = 5x + 4", "x = −5", "linear_equations"),
    ("S1", "5m - 2m =", "3m", "algebraic_expressions"),
    ("S2", "展開 (2x-3)(x+4)", "2x^2 + 5x − 12", "expanding"),
    ("S2", "Solve 2x + 3y = 12, x - y = 1", "x = 3, y = 2", "simultaneous_equations"),
    ("S3", "Solve the inequality 2 - 3x < 11", "x > −3", "inequalities"),
    ("S3", "因式分解：4x² - 10x - 6", "2(2x + 1)(x − 3)", "factorising"),
    ("S3", "Factorise ax + ay + bx + by", "(a + b)(x + y)", "factorising"),
    ("S3", "Simplify (2x^3y)^2 ÷ 8x^7", "y^2/(2x)", "indices"),
    ("S4", "Simplify 1/(√3 - 1)", "1/2 + √3/2", "surds"),
    ("S4", "Simplify (x^2 - 1)/(x^2 + x)", "(x − 1)/x", "algebraic_fractions"),
    ("S4", "解方程 x² - 5x + 6 = 0", "x = 2 or x = 3", "quadratic_equations"),
    ("S4", "Solve x^2 = 4x - 1", "x = 2 − √3 or x = 2 + √3", "quadratic_equations"),
    ("S4", "Solve x^2 + x + 1 = 0", "No real roots", "quadratic_equations"),
    ("P5", "x/4 = 5", "x = 20", "simple_equations"),
    ("S1", "2x - x = 3", "x = 3", "linear_equations"),
    ("P2", "3元5角 = _角", "35", "money"),
    ("S4", "2 log 5 + log 4 =", "2", "logarithms"),
    ("S6", "3, 7, 11, …, S(20) = _", "820", "sequences"),
    ("S3", "8^(-2/3) =", "1/4", "indices"),
    ("S3", "7^0 =", "1", "indices"),
    ("P4", "(2) (3 + 4) × 5 =", "35", "order_of_operations"),
]


@pytest.mark.parametrize(("grade", "question"), [case[:2] for case in SOLVED_QUESTIONS])
@pytest.mark.parametrize("locale", Locale)
def test_solution_is_sound(grade, question, locale):
    assert_solution_is_sound(solve_question(question, Grade(grade), locale), Grade(grade))


@pytest.mark.parametrize(("grade", "question", "answer", "topic"), SOLVED_QUESTIONS)
def test_question_gets_its_answer_and_topic(grade, question, answer, topic):
    solution = solve_question(question, Grade(grade), Locale.EN)

    assert (solution.answer, solution.topic_code) == (answer, f"maths.{topic}")


@pytest.mark.parametrize(
    ("question", "grade", "student_answer", "expected"),
    [
        ("29 ÷ 4 =", "P3", "", "7…1"),
        ("29 ÷ 4 =", "P5", "", "7 1/4"),
        ("29 ÷ 4 =", "P6", "", "7.25"),
        ("29 ÷ 4 =", "P3", "7.5", "7.25"),
        ("29 ÷ 4 =", "P6", "6 R 5", "7…1"),
        ("29 ÷ 4 =", "P6", "7 3/4", "7 1/4"),
        ("29 ÷ 4 = _…_", "P6", "7.25", "7…1"),
    ],
)
def test_form_of_a_quotient_follows_the_blank_then_the_child_then_the_grade(
    question, grade, student_answer, expected
):
    assert solve_question(question, Grade(grade), Locale.EN, student_answer).answer == expected


def test_root_that_makes_a_denominator_zero_is_rejected():
    assert solve_question("Solve x^2/(x - 1) = 1/(x - 1)", Grade.S4, Locale.EN).answer == "x = −1"


def test_long_chain_of_fraction_bars_is_solved():
    assert solve_question("Simplify " + "/".join("x" * 60), Grade.S4, Locale.EN).answer == "1/x^58"


def test_instruction_and_answer_follow_the_locale():
    solution = solve_question("solve x^2=4", Grade.S4, Locale.ZH_HANT)

    assert (solution.question, solution.answer) == ("解方程 x^2 = 4", "x = −2 或 x = 2")


@pytest.mark.parametrize(
    "question",
    [
        "",
        "12 =",
        "3 + 4 = 7",
        "5 ÷ 0 =",
        "_ × 0 = 0",
        "_ + _ = 10",
        "29 ÷ 4 = 6…_",
        "3 m = _ kg",
        "3 cm × 4 cm =",
        "2, 4, _",
        "1, 4, 9, _",
        "Estimate 398 + 203",
        "Amy has 3 apples and buys 4 more.",
        "four twenty-fives are _",
        "Solve x + 1 = x + 1",
        "Solve x + y = 3",
        "Solve x^3 = 2",
        "Solve 1/x > 2",
        "Factorise x^2 + 1",
        "__import__('os')",
    ],
)
def test_question_that_is_not_computable_has_no_solution(question):
    assert solve_question(question, Grade.S3, Locale.EN) is None


@pytest.mark.parametrize(
    "question",
    [
        "9^9^9 =",
        "((9^60)^60)^60 =",
        "9" * 16 + " + 1 =",
        "(" * 9 + "1 + 1" + ")" * 9,
        "1 + " * 100 + "1",
        "Expand (x + 1)^50",
        "Expand (a + b + c + d)^4",
        "Simplify ((x^60)^60)^60",
        "Simplify x + 9^9^9",
        "Simplify √999999999999989",
        "Factorise x^60 - y^60",
        "Simplify 1/(a^60 + b^59) + 1/(b^60 + c^59) + 1/(c^60 + a^59)",
        "Solve (999999999x)^30 = x^29",
        "Find the H.C.F. of 999999999999989 and 999999999999989",
    ],
)
def test_question_over_a_size_limit_is_refused(question):
    assert solve_question(question, Grade.S6, Locale.EN) is None


@pytest.mark.parametrize(("question", "grade"), [("3b + 5 + 2 =", Grade.P2), ("3O + 5 + 2 =", Grade.S1)])
def test_misread_digit_is_not_solved_as_algebra(question, grade):
    assert solve_question(question, grade, Locale.EN) is None


def test_arithmetic_and_prose_do_not_import_sympy():
    script = """
import sys
from leklek.core.locale import Locale
from leklek.core.school import Grade
from leklek.maths import diagnose_mistake, solve_question
solve_question("Amy has 3 apples.", Grade.P2, Locale.EN)
diagnose_mistake("36 + 47 =", "73", Grade.P2, Locale.EN)
print("sympy" in sys.modules)
"""

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "False"
