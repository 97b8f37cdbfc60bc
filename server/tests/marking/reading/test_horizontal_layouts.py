import pytest

from tests.marking.reading.drawing import FAINT_PENCIL, RED, Sheet, describe_items, mark_image

ANSWERS_AFTER_THE_QUESTION = [
    ("36 + 47 =", "83", "36 + 47 = _ [83] correct"),
    ("52 − 18 =", "46", "52 − 18 = _ [46] incorrect"),
    ("7 × 8 =", "", "7 × 8 = _ [] unanswered"),
    ("29 ÷ 4 =", "7…1", "29 ÷ 4 = _ [7…1] correct"),
    ("38 ÷ 6 =", "6 R 2", "38 ÷ 6 = _ [6…2] correct"),
    ("2.5 + 1.3 =", "3.8", "2.5 + 1.3 = _ [3.8] correct"),
    ("4^2 + 9 =", "25", "4^2 + 9 = _ [25] correct"),
    ("1,200 + 350 =", "1550", "1200 + 350 = _ [1550] correct"),
    ("1 1/4 + 2 1/2 =", "3 3/4", "1 1/4 + 2 1/2 = _ [3 3/4] correct"),
    ("1/2 + 1/3 =", "2/5", "1/2 + 1/3 = _ [2/5] incorrect"),
    ("28 + 35 =", "58 + 5 = 63", "28 + 35 = _ [63] correct"),
    ("2/3 =", "4/6", "2/3 = _ [] not_marked"),
]


@pytest.fixture(scope="module")
def answers_after_the_question():
    sheet = Sheet()
    for number, (question, answer, _) in enumerate(ANSWERS_AFTER_THE_QUESTION, start=1):
        sheet.answer_question(f"{number}.  {question}", answer, 80, 110 * number)
    return describe_items(mark_image(sheet.image))


@pytest.mark.parametrize(("number", "case"), list(enumerate(ANSWERS_AFTER_THE_QUESTION, start=1)))
def test_answer_after_the_question_is_marked(answers_after_the_question, number, case):
    assert answers_after_the_question[str(number)] == case[-1]


@pytest.fixture(scope="module")
def other_forms():
    sheet = Sheet()
    x = sheet.print_text("1.  79 − 18 − ", 80, 100)
    sheet.draw.rectangle((x, 55, x + 90, 118), outline="black", width=2)
    sheet.write_text("52", x + 20, 100)
    sheet.print_text(" = 9", x + 90, 100)

    x = sheet.answer_question("2.  42 = ", "6", 80, 210)
    sheet.draw_rule(x - 45, x + 30, 222)
    sheet.print_text(" × 7", x + 35, 210)

    x = sheet.print_text("3.  6 × 9 ", 80, 320)
    sheet.draw.ellipse((x, 278, x + 58, 336), outline="black", width=2)
    sheet.draw.line([(x + 18, 295), (x + 42, 307), (x + 18, 319)], "black", width=3)
    sheet.print_text(" 50", x + 58, 320)

    x = sheet.answer_question("4.  3 m =", "300", 80, 430)
    sheet.print_text("cm", x + 50, 430)

    sheet.print_text("5.  12 + 8 × 3", 80, 540)
    sheet.write_text("= 20 × 3", 110, 600)
    sheet.write_text("= 60", 110, 660)

    sheet.print_text("6.  3x + 5 = 29", 80, 770)
    sheet.write_text("3x = 24", 180, 830)
    sheet.write_text("x = 8", 200, 890)

    x = sheet.answer_question("7.  45 + 38 =", "73", 80, 1000)
    sheet.write_text("83", x + 15, 1000, RED)
    sheet.answer_question("8.  64 − 29 =", "35", 80, 1110, color=FAINT_PENCIL)
    sheet.answer_question("9.  25 + 25 =", "50", 80, 1220, color=RED)
    sheet.answer_question("10.  $2.50 + $1.30 =", "$3.80", 80, 1330)
    return describe_items(mark_image(sheet.image))


@pytest.mark.parametrize(
    ("number", "expected"),
    [
        pytest.param("1", "79 − 18 − _ = 9 [52] correct", id="boxed operand"),
        pytest.param("2", "42 = _ × 7 [6] correct", id="underlined operand"),
        pytest.param("3", "6 × 9 _ 50 [>] correct", id="comparison"),
        pytest.param("4", "3 m = _ cm [300] correct", id="unit conversion"),
        pytest.param("5", "12 + 8 × 3 = _ [60] incorrect", id="working over several lines"),
        pytest.param("6", "3x + 5 = 29 [8] correct", id="equation"),
        pytest.param("7", "45 + 38 = _ [73] incorrect", id="correction in red"),
        pytest.param("8", "64 − 29 = _ [35] correct", id="faint pencil"),
        pytest.param("9", "25 + 25 = _ [] unsure", id="answer in red"),
        pytest.param("10", "$2.50 + $1.30 = _ [3.80] correct", id="money"),
    ],
)
def test_other_form_is_marked(other_forms, number, expected):
    assert other_forms[number] == expected
