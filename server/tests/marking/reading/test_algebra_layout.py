import pytest

from tests.marking.reading.drawing import Sheet, mark_image


@pytest.fixture(scope="module")
def verdicts():
    sheet = Sheet()
    sheet.answer_question("1.  Simplify 3a + 5a − 2 =", "8a − 2", 80, 100)
    sheet.print_text("2.  Factorise x^2 − 9", 80, 220)
    sheet.write_text("= (x + 3)(x − 3)", 300, 290)
    sheet.print_text("Expand the following.", 80, 420)
    sheet.answer_question("3.  (x + 1)(x + 2) =", "x^2 + 3x + 2", 80, 540)
    sheet.answer_question("4.  3(y + 4) =", "3y + 4", 80, 660)
    sheet.answer_question("5.  2(a + 5) =", "2(a + 5)", 80, 780)
    return {item.number_label: item.verdict for item in mark_image(sheet.image)}


@pytest.mark.parametrize(
    ("number", "expected"),
    [
        pytest.param("1", "correct", id="verb on the same line"),
        pytest.param("2", "correct", id="answer on the next line"),
        pytest.param("3", "correct", id="verb in the heading"),
        pytest.param("4", "not_marked", id="mismatch"),
        pytest.param("5", "not_marked", id="question copied back"),
    ],
)
def test_algebraic_answer_earns_a_tick_but_never_a_cross(verdicts, number, expected):
    assert verdicts[number] == expected
