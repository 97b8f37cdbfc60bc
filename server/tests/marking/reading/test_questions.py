"""Dividing lines of text into questions, on lines that need no recognition."""

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from leklek.marking.ocr.geometry import Box
from leklek.marking.ocr.lines import Line, PlacedCharacter, Strip
from leklek.marking.structure.order import sort_questions
from leklek.marking.structure.questions import find_questions

BLANK_PAGE = np.full((1000, 2000), 255, np.uint8)
CHARACTER_WIDTH_PX = 16
LINE_HEIGHT_PX = 40
ROW_PITCH_PX = 60
COLUMN_PITCH_PX = 1000


def create_line(text, left, top):
    left += (len(text) - len(text.lstrip())) * CHARACTER_WIDTH_PX
    edges = [left + index * CHARACTER_WIDTH_PX for index in range(len(text.strip()) + 1)]
    strip = Strip(BLANK_PAGE, Box(left, top, edges[-1], top + LINE_HEIGHT_PX))
    return Line(
        tuple(
            PlacedCharacter(character, 1, x + CHARACTER_WIDTH_PX / 2, x, x + CHARACTER_WIDTH_PX, strip)
            for character, x in zip(text.strip(), edges, strict=False)
        )
    )


def list_questions(*rows):
    """Lay out `rows` from the top of a page. A `|` starts the second column."""
    lines = [
        create_line(text, 50 + column_index * COLUMN_PITCH_PX, 100 + row_index * ROW_PITCH_PX)
        for row_index, row in enumerate(rows)
        for column_index, text in enumerate(row.split("|"))
        if text.strip()
    ]
    return sort_questions(find_questions(lines))


def list_calculations(*rows):
    return [question.text for question in list_questions(*rows) if question.calculation]


@pytest.mark.parametrize(
    "labels",
    [("1.", "2."), ("1) ", "2) "), ("(1)", "(2)"), ("（１）", "（２）"), ("①", "②"), ("Q1. ", "Q2. ")],
)
def test_question_number_is_not_an_operand(labels):
    assert list_calculations(f"{labels[0]}25×4=100", f"{labels[1]}36÷9=4") == ["25 × 4 = _", "36 ÷ 9 = _"]


def test_decimals_on_an_unnumbered_page_keep_their_whole_part():
    assert list_calculations("3.5+1=4.5", "2.5+2=4.5", "4.5+3=7.5") == [
        "3.5 + 1 = _",
        "2.5 + 2 = _",
        "4.5 + 3 = _",
    ]


def test_misread_number_is_recovered_from_its_neighbors():
    assert list_calculations("14)91-12=79", "15152-13=39", "16)92-14=78")[1] == "52 − 13 = _"


@pytest.mark.parametrize("row", ["3+4=7 5+6=11", "(1)3+4=7 (2)5+6=11"])
def test_questions_run_together_on_one_line_are_separated(row):
    assert list_calculations(row) == ["3 + 4 = _", "5 + 6 = _"]


@pytest.mark.parametrize(
    "rows", [("1. 1+1=2|2. 2+2=4", "3. 3+3=6|4. 4+4=8"), ("1. 1+1=2|3. 3+3=6", "2. 2+2=4|4. 4+4=8")]
)
def test_questions_follow_their_numbers(rows):
    assert [question.number_label for question in list_questions(*rows)] == ["1", "2", "3", "4"]


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        (["1. 3+4=7"], 1),
        (["1. 3+4=7 （2分）"], 2),
        (["1. 3+4=7 (3 marks)"], 3),
        (["計算下列各題。(20% @2%)", "1. 3+4=7"], 2),
        (["一、計算（每題4分）", "1. 3+4=7"], 4),
    ],
)
def test_printed_marks_set_the_questions_worth(rows, expected):
    assert [(question.text, question.marks) for question in list_questions(*rows)] == [
        ("3 + 4 = _", expected)
    ]


@pytest.mark.parametrize("example", ["例：2+2=4", "e.g. 2+2=4", "Example 2+2=4"])
def test_printed_example_is_not_a_question(example):
    assert [question.text for question in list_questions(example, "1. 3+4=7")] == ["3 + 4 = _"]


@pytest.mark.parametrize("row", ["5. 31×8=248|5. 31×8=", "5. 31×8=|5. 31×8=248", "5. 31×8=248|5. 31×8= (2%)"])
def test_question_in_both_languages_counts_once_with_its_answer(row):
    [question] = list_questions(row)

    assert question.calculation.answer[0].first_reading.text == "248"


@pytest.mark.parametrize(
    "problem", ["1. Mei has 62 stickers. How many are left?", "1. 小明有62張貼紙，還餘多少張？"]
)
def test_working_of_a_word_problem_is_not_marked_alone(problem):
    [question] = list_questions(problem, "    62+25=87")

    assert question.calculation is None


def test_column_working_under_a_question_is_not_another_question():
    assert list_calculations("1. 77+68=145", "         77", "        +68", "        145") == ["77 + 68 = _"]


@pytest.mark.parametrize(
    "instruction", ["Estimate the answers.", "Round to the nearest ten.", "估算下列各題。"]
)
def test_calculation_under_an_inexact_instruction_is_left_unmarked(instruction):
    [question] = list_questions(instruction, "1. 398+205=600")

    assert (question.instruction, question.calculation) == (instruction, None)


def test_instruction_ends_at_the_next_section():
    rows = ["Estimate the answers.", "1. 398+205=600", "Calculate.", "1. 12+5=17"]

    assert list_calculations(*rows) == ["12 + 5 = _"]


def test_parts_take_their_questions_number():
    questions = list_questions("3. Work out the following.", "   (a) 6×7=42", "   (b) 8×9=72")

    assert [question.number_label for question in questions] == ["3(a)", "3(b)"]


def test_sentences_are_split_by_bare_numbers():
    questions = list_questions(
        "1 Flora is hungry.", "  She ate", "  5 apples today.", "2 David likes noodles."
    )

    assert [question.text for question in questions] == [
        "Flora is hungry. She ate 5 apples today.",
        "David likes noodles.",
    ]


DRILL_ROWS = [f"{number}+{number}={2 * number}" for number in range(11, 18)]


@pytest.mark.parametrize(
    "heading", ["1. 看誰算得又對又快", "20以內的加法和減法練習，每天做10分鐘", "例：2+2=4"]
)
def test_drill_is_not_taken_for_the_working_of_its_heading(heading):
    assert list_calculations(heading, *DRILL_ROWS) == [f"{number} + {number} = _" for number in range(11, 18)]


def test_long_working_of_a_word_problem_is_not_a_drill():
    assert list_calculations("1. How many eggs are there in all?", *DRILL_ROWS) == []


@pytest.mark.parametrize("row", ["1. Calculate 25×4=100", "1. 計算：25×4=100"])
def test_verb_before_a_calculation_is_not_part_of_it(row):
    assert list_calculations(row) == ["25 × 4 = _"]


def test_unnumbered_questions_are_listed_by_paragraph():
    rows = ["We must always ___ calm.", "A. grow B. stay", "", "", "Please introduce your home town."]

    assert [question.text for question in list_questions(*rows)] == [
        "We must always ___ calm. A. grow B. stay",
        "Please introduce your home town.",
    ]


@pytest.mark.parametrize("sentence", ["列出34的所有因數。", "Is the last answer odd or even?"])
def test_unnumbered_word_question_after_calculations_is_listed(sentence):
    assert list_questions("1. 3+4=7", "2. 5+6=11", "", sentence)[-1].text == sentence


@pytest.mark.parametrize(
    "rows",
    [
        ("You have 10 minutes for this page.", "1. 3+4=7"),
        ("Calculate.", "You have 10 minutes for this page.", "1. 3+4=7"),
        ("1. 3+4=7", "", "© 2026 Lion Rock Educational Press."),
        ("1. 3+4=7", "", "This is the end of the paper."),
    ],
)
def test_notice_beside_calculations_is_not_a_question(rows):
    assert [question.text for question in list_questions(*rows)] == ["3 + 4 = _"]


@pytest.mark.parametrize(
    "rows", [("Milk", "2 x 15.00 = 28.00", "Subtotal 28.00", "Cash 50.00"), ("收據", "2×15=30", "合計 $30")]
)
def test_receipt_has_no_questions(rows):
    assert list_questions(*rows) == []


@pytest.mark.parametrize("heading", ["Find the total and the change from $50.", "Tel: 2345 6789   Total: 10"])
def test_worksheet_with_a_shops_terms_is_not_a_receipt(heading):
    assert list_calculations(heading, "1. 50-28=22") == ["50 − 28 = _"]


TOKENS = [
    "1",
    "2.",
    "(3)",
    "45",
    "0",
    " ",
    "+",
    "-",
    "×",
    "÷",
    "=",
    "(",
    ")",
    "/",
    "_",
    "x",
    "<",
    "cm",
    "例",
    "²",
    "①",
]


@settings(max_examples=150, deadline=None, derandomize=True)
@given(st.lists(st.lists(st.sampled_from(TOKENS), max_size=8).map("".join), max_size=4))
def test_any_text_gives_questions_with_a_box(rows):
    assert all(question.box.width > 0 for question in list_questions(*rows))
