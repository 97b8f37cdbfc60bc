import pytest

from leklek.core.school import Grade
from leklek.maths import AnswerCheck, check_answer


@pytest.mark.parametrize(
    ("grade", "question", "answer"),
    [
        ("P2", "36 + 47 =", " ８３ "),
        ("P2", "36 + 47 =", "答：83個"),
        ("P2", "36 + 47 =", "八十三"),
        ("P2", "2 _ 2 = 4", "x"),
        ("P2", "42 × 12 _ 42 × 4 × 3", "="),
        ("P2", "800, _, 600, 500, _", "700,400"),
        ("P3", "29 ÷ 4 =", "7餘1"),
        ("P3", "29 ÷ 4 = _…_", "7, 1"),
        ("P3", "28 ÷ 4 =", "7...0"),
        ("P3", "2/8 + 4/8 =", "6/8"),
        ("P3", "3 m = _ cm", "300cm"),
        ("P3", "235 cm = _ m _ cm", "2, 35"),
        ("P3", "2350 g = _ kg _ g", "2 350"),
        ("P4", "$2.50 + $1.20 =", "3元7角"),
        ("P4", "3/4 = _", "6/8"),
        ("P5", "3/4 + 3/4 =", "3/2"),
        ("P5", "3/4 + 3/4 =", "6/4 = 1½"),
        ("P5", "1.5 × 0.8 =", "1.20"),
        ("P6", "10 ÷ 3 =", "3.33"),
        ("P6", "1/4 = _%", "25"),
        ("P6", "2x + 3 = 11", "4"),
        ("S1", "Simplify x + x/2", "1.5x"),
        ("S1", "Simplify x^9 + x^9 + 1", "2x^9 + 1"),
        ("S2", "Expand (x + 1)(x + 2)", "2 + 3X + x²"),
        ("S2", "Solve x + y = 5, x - y = 1", "y = 2, x = 3"),
        ("S3", "Factorise x^2 - 2x + 1", "(1 - x)(1 - x)"),
        ("S3", "Factorise 16 - 4x^2", "4(2 - x)(2 + x)"),
        ("S3", "Solve 2x < 6", "3 > x"),
        ("S4", "Solve x^2 = 9", "x = ±3"),
        ("S4", "Solve x^2 = 2", "1.41 or -1.41"),
        ("S4", "Solve x^2 + x - 1 = 0", "x = (-1 ± √5)/2"),
        ("S4", "Solve (x - 5)^2 = 0", "x = 5 (repeated)"),
        ("S4", "Solve x^2 + 1 = 0", "沒有實根"),
        ("S4", "Simplify 1/(√3 - 1)", "(√3 + 1)/2"),
    ],
)
def test_correct_answer(grade, question, answer):
    assert check_answer(question, answer, Grade(grade)) is AnswerCheck.CORRECT


@pytest.mark.parametrize(
    ("grade", "question", "answer"),
    [
        ("P2", "36 + 47 =", "73"),
        ("P3", "29 ÷ 4 =", "7"),
        ("P3", "29 ÷ 4 =", "6…5"),
        ("P3", "29 ÷ 4 =", "7.1"),
        ("P3", "3 m = _ cm", "300 g"),
        ("P5", "3/4 _ 2/3", "<"),
        ("P6", "10 ÷ 3 =", "3.34"),
        ("P6", "1/3 + 1/3 =", "0.7"),
        ("P6", "1/4 = _%", "0.25"),
        ("S2", "Solve x + y = 5, x - y = 1", "x = 2, y = 3"),
        ("S3", "Solve 2x < 6", "x ≤ 3"),
        ("S4", "Solve x^2 = 9", "x = 3"),
        ("S4", "Solve x^2 = 2", "±1.4"),
    ],
)
def test_incorrect_answer(grade, question, answer):
    assert check_answer(question, answer, Grade(grade)) is AnswerCheck.INCORRECT


@pytest.mark.parametrize(
    ("grade", "question", "answer"),
    [
        ("P2", "36 + 47 =", "36 + 47"),
        ("P3", "3 m = _ cm", "3 m"),
        ("P3", "235 cm = _ m _ cm", "1 m 135 cm"),
        ("P3", "2/10 = _", "2/10"),
        ("P4", "2/8 + 4/8 =", "6/8"),
        ("P4", "Write 7/3 as a mixed number", "1 4/3"),
        ("P6", "29 ÷ 4 = _…_", "7.25"),
        ("P6", "Write 3/4 as a decimal", "75%"),
        ("S1", "2x = 8", "x = 8/2"),
        ("S1", "Simplify 2x + 3x", "4x + x"),
        ("S2", "Expand 2(x + 3)", "2(3 + x)"),
        ("S3", "Factorise 2x^2 - 8", "2(x^2 - 4)"),
        ("S3", "Factorise 2x^2 - 8", "(2x - 4)(x + 2)"),
        ("S3", "Solve 2x < 6", "2x < 6"),
        ("S4", "Simplify √48", "2√12"),
    ],
)
def test_right_value_in_a_wrong_form(grade, question, answer):
    assert check_answer(question, answer, Grade(grade)) is AnswerCheck.WRONG_FORM


@pytest.mark.parametrize("question", ["36 + 47 =", "3 _ 4", "3 m = _ cm", "2x = 8", "Expand 2(x + 3)"])
@pytest.mark.parametrize("answer", ["", "idk", "ok", "唔識", "9^9^9", "1" * 300, "\x00\ud800"])
def test_unparseable_answer(question, answer):
    assert check_answer(question, answer, Grade.S1) is AnswerCheck.UNPARSEABLE


def test_answer_to_a_word_problem_is_not_judged():
    assert check_answer("How many legs do 3 cats have?", "12", Grade.P2) is AnswerCheck.NOT_COMPUTABLE
