import pytest

from leklek.core.school import Grade
from leklek.maths import AnswerCheck, check_answer


@pytest.mark.parametrize(
    ("grade", "question", "answer"),
    [
        ("P2", "36 + 47 =", " ８３ "),
        ("P2", "36 + 47 =", "答：83個"),
        ("P2", "36 + 47 =", "八十三"),
        ("K2", "●●● = _", "三個"),
        ("P1", "15 + 6 =", "廿一"),
        ("P1", "15 + 6 =", "Twenty-one"),
        ("P1", "6 + 7 =", "答案是13"),
        ("P1", "_ + 7 = 15", "8+7=15"),
        ("P1", "5 _ 8", "5 < 8"),
        ("P1", "5 _ 8", "〈"),
        ("P1", "5 _ 2 + 3", "一樣"),
        ("P2", "3元5角 + 2元 =", "5.5"),
        ("P2", "3元5角 + 2元 =", "五元五角"),
        ("P2", "2 _ 2 = 4", "x"),
        ("P2", "42 × 12 _ 42 × 4 × 3", "="),
        ("P2", "800, _, 600, 500, _", "700,400"),
        ("P3", "29 ÷ 4 =", "7餘1"),
        ("P3", "29 ÷ 4 = _…_", "7, 1"),
        ("P3", "28 ÷ 4 =", "7...0"),
        ("P3", "29 ÷ 4 =", "7。。。1"),
        ("P3", "29 ÷ 4 =", "商7，餘1"),
        ("P3", "29 ÷ 4 =", "七餘一"),
        ("P3", "2/4 + 2/4 =", "4/4"),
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
        ("P6", "1/3 = _%", "33.3"),
        ("P6", "3 ÷ 7 × 100% =", "42.9%"),
        ("P6", "0.3 + 0.4 =", "0。7"),
        ("P6", "2x + 3 = 11", "4"),
        ("P6", "2x + 3 = 11", "4 = x"),
        ("P6", "2x + 3 = 11", "2x = 8\nx = 8 ÷ 2\n∴ x = 4"),
        ("S1", "3 - 5 =", "負2"),
        ("S1", "2^3 × 2^4 =", "2⁷"),
        ("S3", "3000 × 2000 =", "6 x 10^6"),
        ("S2", "Solve x + y = 150, y - x = 50", "(50,100)"),
        ("S1", "Simplify x + x/2", "1.5x"),
        ("S1", "Simplify x^9 + x^9 + 1", "2x^9 + 1"),
        ("S2", "Expand (x + 1)(x + 2)", "2 + 3X + x²"),
        ("S2", "Solve x + y = 5, x - y = 1", "y = 2, x = 3"),
        ("S3", "Factorise x^2 - 2x + 1", "(1 - x)(1 - x)"),
        ("S3", "Factorise 16 - 4x^2", "4(2 - x)(2 + x)"),
        ("S3", "Solve 2x < 6", "3 > x"),
        ("S4", "Solve x^2 = 9", "x = ±3"),
        ("S4", "Solve x^2 - 5x + 6 = 0", "x=2 x=3"),
        ("S4", "Solve x^2 - 5x + 6 = 0", "x=2orx=3"),
        ("S4", "Simplify √12", "2sqrt3"),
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
        ("P1", "_ + 7 = 15", "9 + 7 = 15"),
        ("P1", "5 _ 8", "5 > 8"),
        ("P3", "29 ÷ 4 =", "7"),
        ("P3", "29 ÷ 4 =", "6…5"),
        ("P3", "29 ÷ 4 =", "7.1"),
        ("P3", "3 m = _ cm", "300 g"),
        ("P5", "3/4 _ 2/3", "<"),
        ("P6", "10 ÷ 3 =", "3.34"),
        ("P6", "1/3 + 1/3 =", "0.7"),
        ("P6", "1/4 = _%", "0.25"),
        ("P6", "1/3 = _%", "33.4"),
        ("P6", "1 ÷ 30 =", "0.0"),
        ("S1", "2^3 × 2^4 =", "2^12"),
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
        ("P3", "12 ÷ 4 =", "12/4"),
        ("P4", "2/8 + 4/8 =", "6/8"),
        ("P4", "Write 7/3 as a mixed number", "1 4/3"),
        ("P6", "29 ÷ 4 = _…_", "7.25"),
        ("P6", "Write 3/4 as a decimal", "75%"),
        ("S1", "2^5 =", "2^5"),
        ("S1", "3 × 10^4 =", "3 × 10^4"),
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


@pytest.mark.parametrize("answer", ["13個半", "13萬", "13 thousand"])
def test_word_that_changes_the_value_is_not_a_unit(answer):
    assert check_answer("6 + 7 =", answer, Grade.P1) is AnswerCheck.UNPARSEABLE


@pytest.mark.parametrize("answer", ["2x = 4", "-x = 4", "x + 1 = 4"])
def test_unsolved_equation_that_ends_in_the_root_is_no_answer(answer):
    assert check_answer("2x = 8", answer, Grade.S1) is AnswerCheck.UNPARSEABLE


def test_answer_to_a_word_problem_is_not_judged():
    assert check_answer("How many legs do 3 cats have?", "12", Grade.P2) is AnswerCheck.NOT_COMPUTABLE
