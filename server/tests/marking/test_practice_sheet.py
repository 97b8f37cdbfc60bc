from random import Random

import cv2
import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ImageDraw

from dev.handwriting.practice_sheets import PIXELS_PER_MM
from dev.handwriting.writers import HandWriter
from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.marking.practice_sheet.boxes import BoxContent, find_strokes
from leklek.marking.practice_sheet.codes import CODE_ALPHABET, PageCode, format_page_code, parse_page_code
from leklek.marking.practice_sheet.handwriting import read_box
from leklek.marking.practice_sheet.page import mark_sheet_page
from leklek.marking.practice_sheet.readings import Reading
from leklek.marking.practice_sheet.types import AnswerKind
from leklek.marking.practice_sheet.verdicts import mark_reading
from leklek.marking.types import MarkingOptions, Verdict
from tests.fixtures.worksheets import create_sheet_question, render_questions, write_answers

SUM = create_sheet_question("36 + 47 = _", "83")
POINTS = st.tuples(st.integers(0, 59), st.integers(0, 59))


def mark_image(worksheet, image):
    options = MarkingOptions(worksheet.content.subject, Grade.P5, Locale.EN)
    return mark_sheet_page(image, worksheet.pages[0], worksheet.content.questions, options)


def mark_answer(question, written_answer, subject=Subject.MATHS):
    worksheet = render_questions([question], subject)
    [image] = write_answers(worksheet, [written_answer])
    return mark_image(worksheet, image).items[0]


def convert_to_pixels(area):
    edges = (area.left, area.top, area.left + area.width, area.top + area.height)
    return [round(edge * PIXELS_PER_MM) for edge in edges]


@pytest.fixture
def worksheet():
    return render_questions([SUM])


@pytest.fixture
def blank_page(worksheet):
    return write_answers(worksheet, [""])[0]


@pytest.fixture
def box_area(worksheet):
    return worksheet.pages[0].questions[0].boxes[0].area


@pytest.mark.parametrize(
    ("text", "answer"),
    [
        ("3 _ 5", "<"),
        ("29 ÷ 4 = _…_", "7…1"),
        ("1.5 × 1.5 = _", "2.25"),
        ("1/4 = _/12", "3"),
        ("3/4 + 2/3 = _", "1 5/12"),
        ("3 − 15 = _", "−12"),
        ("Write 0.75 as a percentage", "75%"),
        ("Expand (x − 3)^2", "x^2 − 6x + 9"),
        ("Simplify √108", "6√3"),
        ("Simplify (x^2 − 9)/(2x − 6)", "(x + 3)/2"),
        ("Solve 2x ≥ −8", "x ≥ −4"),
        ("Solve 2x^2 + 5x − 7 = 0", "x = −7/2 or x = 1"),
    ],
)
def test_maths_notation_is_read(text, answer):
    item = mark_answer(create_sheet_question(text, answer), answer)

    assert (item.student_answer, item.verdict) == (answer, Verdict.CORRECT)


def test_wrong_sum_gets_a_cause_and_steps():
    item = mark_answer(SUM, "73")

    assert (item.verdict, item.mistake_cause) == (Verdict.INCORRECT, "carry_dropped")
    assert "83" in item.steps[-1].accepted_answers


@pytest.mark.parametrize(
    ("written_answer", "expected"),
    [("learnt", "correct"), ("Learned", "correct"), ("learns", "incorrect"), ("", "unanswered")],
)
def test_english_is_marked_against_the_accepted_answers(written_answer, expected):
    question = create_sheet_question("I _ it. (learn)", "learnt", accepted_answers=("learned",))

    assert mark_answer(question, written_answer, Subject.ENGLISH).verdict == expected


@pytest.mark.parametrize(
    ("topic_code", "key", "written_answer"),
    [("english.letter_case", "C", "c"), ("english.general", "3 cats", "3 cats")],
)
def test_english_that_turns_on_what_is_not_read_is_unsure(topic_code, key, written_answer):
    question = create_sheet_question("Write _", key, topic_code=topic_code)

    assert mark_answer(question, written_answer, Subject.ENGLISH).verdict is Verdict.UNSURE


def test_word_problem_accepts_an_equal_number():
    assert (
        mark_answer(create_sheet_question("Half of a metre is _ m.", "1/2"), "0.5").verdict is Verdict.CORRECT
    )


def test_key_does_not_steer_the_reading():
    questions = [create_sheet_question("She _. (study)", key) for key in ("studied", "studyed", "smiling")]

    assert {mark_answer(question, "studyed", Subject.ENGLISH).student_answer for question in questions} == {
        "studyed"
    }


@pytest.mark.parametrize(
    ("subject", "key"), [(Subject.MATHS, "83"), (Subject.ENGLISH, "went"), (Subject.CHINESE, "隻")]
)
@pytest.mark.parametrize("seed", range(3))
def test_right_answer_under_a_scribble_is_never_crossed(subject, key, seed):
    worksheet = render_questions([create_sheet_question("Write _", key)], subject)
    [image] = write_answers(worksheet, [key])
    left, top, right, bottom = convert_to_pixels(
        worksheet.pages[0].questions[0].boxes[0].area.with_margin(-2)
    )
    random = Random(seed)
    points = [(random.randint(left, right), random.randint(top, bottom)) for _ in range(20)]
    ImageDraw.Draw(image).line(points, "black", width=3)

    assert mark_image(worksheet, image).items[0].verdict in (Verdict.UNSURE, Verdict.CORRECT)


def test_answer_that_runs_out_of_its_box_is_unsure(worksheet, blank_page, box_area):
    _, _, right, bottom = convert_to_pixels(box_area)
    HandWriter(seed=2).write_text(blank_page, "83", right - 40, bottom - 20, size_px=56)

    assert mark_image(worksheet, blank_page).items[0].verdict is Verdict.UNSURE


@pytest.mark.parametrize(
    ("text", "key", "read_text"), [("3/4 + 3/4 = _", "1 1/2", "11/2"), ("2 kg = _ g", "2000", "2.000")]
)
def test_separator_that_reading_loses_is_never_crossed(text, key, read_text):
    options = MarkingOptions(Subject.MATHS, Grade.P5, Locale.EN)

    item = mark_reading(create_sheet_question(text, key), Reading(read_text, support=1), None, options)

    assert item.verdict is Verdict.UNSURE


@settings(max_examples=25)
@given(st.lists(st.tuples(POINTS, POINTS), min_size=1, max_size=6), st.sampled_from(AnswerKind))
def test_any_strokes_give_a_reading(lines, kind):
    ink = np.zeros((60, 60), np.uint8)
    for start, end in lines:
        cv2.line(ink, start, end, 1, thickness=2)

    reading = read_box(BoxContent(ink * 200, find_strokes(ink)), kind, "Simplify x + y")

    assert 0 <= round(reading.support, 3) <= 1


def test_covered_box_is_unsure_rather_than_unanswered(worksheet, blank_page, box_area):
    blank_page.paste("white", convert_to_pixels(box_area.with_margin(1)))

    assert mark_image(worksheet, blank_page).items[0].verdict is Verdict.UNSURE


@pytest.mark.parametrize(("covered_count", "expected"), [(1, True), (2, False), (4, False)])
def test_page_needs_three_corner_markers(worksheet, blank_page, covered_count, expected):
    for marker in worksheet.pages[0].markers[:covered_count]:
        blank_page.paste("white", convert_to_pixels(marker.area.with_margin(1)))

    assert mark_image(worksheet, blank_page).is_readable is expected


@given(st.builds(PageCode, st.text(CODE_ALPHABET, min_size=1, max_size=12), st.integers(0, 9)))
def test_page_code_survives_formatting(code):
    assert parse_page_code(format_page_code(code)) == code


@pytest.mark.parametrize("text", ["", "https://example.com", "LEKLEK:ABC:-1", "LEKLEK:A\0:0", "LEKLEK:ABC:٣"])
def test_other_qr_text_is_no_page_code(text):
    assert parse_page_code(text) is None
