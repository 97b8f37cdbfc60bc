import pytest

from tests.marking.reading.drawing import Sheet, describe_items, mark_image

ROW_HEIGHT_PX = 52


def draw_column(sheet, label, x, y, expression, written_rows):
    *operands, operator = expression.split()
    sheet.print_text(label, x, y)
    right = x + 260
    for operand in operands:
        y += ROW_HEIGHT_PX
        sheet.draw_digits(operand, right, y, is_printed=True)
    sheet.print_text(operator, right - 170, y)
    sheet.draw_rule(right - 175, right, y + 12)
    for index, row in enumerate(written_rows, start=1):
        sheet.draw_digits(row, right, y + 8 + index * ROW_HEIGHT_PX)


def draw_long_division(sheet, label, x, y, expression, quotient, written_rows):
    dividend, divisor = expression.split(" ÷ ")
    bracket_x = sheet.print_text(f"{label}    {divisor} )", x, y)
    right = bracket_x + 20 + 30 * len(dividend)
    sheet.draw_rule(bracket_x - 8, right, y - 34)
    sheet.draw_digits(dividend, right, y, is_printed=True)
    sheet.draw_digits(quotient, right, y - 46)
    for index, row in enumerate(written_rows, start=1):
        sheet.draw_digits(row, right, y + index * (ROW_HEIGHT_PX + 4))
    sheet.draw_rule(bracket_x, right, y + ROW_HEIGHT_PX + 16)


@pytest.fixture(scope="module")
def items():
    sheet = Sheet()
    draw_column(sheet, "1.", 60, 70, "468 257 +", ["725"])
    sheet.write_text("1", 238, 86, size_px=22)
    sheet.write_text("1", 268, 86, size_px=22)
    draw_column(sheet, "2.", 540, 70, "803 456 −", ["453"])
    draw_column(sheet, "3.", 60, 370, "235 26 ×", ["1410", "4700", "6110"])
    draw_column(sheet, "4.", 540, 370, "216 312 66 +", ["594"])
    draw_column(sheet, "5.", 60, 760, "634 2 ×", [])
    draw_long_division(sheet, "6.", 540, 820, "56 ÷ 7", "8", ["56", "0"])
    draw_long_division(sheet, "7.", 60, 1180, "38 ÷ 6", "6", ["36", "2"])
    return mark_image(sheet.image)


@pytest.mark.parametrize(
    ("number", "expected"),
    [
        pytest.param("1", "468 + 257 = _ [725] correct", id="carries"),
        pytest.param("2", "803 − 456 = _ [453] incorrect", id="distant minus sign"),
        pytest.param("3", "235 × 26 = _ [6110] correct", id="partial products"),
        pytest.param("4", "216 + 312 + 66 = _ [594] correct", id="three addends"),
        pytest.param("5", "634 × 2 = _ [] unanswered", id="no answer"),
        pytest.param("6", "56 ÷ 7 = _ [8] correct", id="long division"),
        pytest.param("7", "38 ÷ 6 = _ [6…2] correct", id="remainder at the foot"),
    ],
)
def test_vertical_calculation_is_marked(items, number, expected):
    assert describe_items(items)[number] == expected


def test_working_rows_are_not_questions(items):
    assert [item.number_label for item in items] == list("1234567")


@pytest.fixture(scope="module")
def variants():
    sheet = Sheet()
    draw_column(sheet, "1.", 60, 70, "235 26 ×", ["1410", "+4700", "6110"])
    sheet.print_text("2.", 540, 70)
    sheet.draw_digits("318", 800, 122, is_printed=True)
    sheet.draw_digits("4", 800, 174, is_printed=True)
    sheet.print_text("×", 660, 154)
    sheet.draw_rule(650, 800, 186)
    sheet.draw_digits("1272", 800, 234)
    return describe_items(mark_image(sheet.image))


def test_plus_sign_between_partial_products_starts_no_new_question(variants):
    assert (list(variants), variants["1"]) == (["1", "2"], "235 × 26 = _ [6110] correct")


def test_operator_may_stand_between_its_operands_rows(variants):
    assert variants["2"] == "318 × 4 = _ [1272] correct"
