import pytest

from leklek.marking.model.scan import mark_with_model
from leklek.marking.types import NotMarkedReason, Verdict, VerdictSource
from tests.fixtures.model_replies import (
    create_judgment,
    create_marking_handler,
    create_transcribed_question,
    create_transcription_reply,
)
from tests.fixtures.scan_pages import (
    MATHS,
    create_calculation_item,
    create_listed_item,
    create_scan_page,
    get_line_bbox,
)


@pytest.fixture
def merge_page(fake_model, model_client):
    """Mark a page of four lines on which code found `items` and the model finds `questions`."""

    def merge_page(items, questions):
        fake_model.queue_replies(create_transcription_reply(questions))
        fake_model.handler = create_marking_handler([], create_judgment())
        [merged_items] = mark_with_model([create_scan_page(["text"] * 4, items)], MATHS, model_client)
        return merged_items

    return merge_page


def test_box_encloses_the_cited_lines(merge_page):
    [item] = merge_page([], [create_transcribed_question(line_indexes=[3, 1])])

    assert item.bbox == get_line_bbox(1, line_count=3)


def test_unknown_line_indexes_are_ignored(merge_page):
    [item] = merge_page([], [create_transcribed_question(line_indexes=[-1, 1, 4])])

    assert item.bbox == get_line_bbox(1)


@pytest.mark.parametrize("questions", [[], [create_transcribed_question(line_indexes=[99])]])
def test_question_that_the_model_did_not_locate_stays_listed(merge_page, questions):
    [item] = merge_page([create_listed_item(0)], questions)

    assert (item.verdict, item.not_marked_reason) == (Verdict.NOT_MARKED, NotMarkedReason.ILLEGIBLE)


def test_items_keep_the_order_of_the_page(merge_page):
    items = merge_page(
        [create_listed_item(0), create_calculation_item(1), create_listed_item(2)],
        [create_transcribed_question(line_indexes=[2]), create_transcribed_question(line_indexes=[0])],
    )

    assert [item.bbox for item in items] == [get_line_bbox(index) for index in range(3)]


def test_question_that_code_did_not_find_is_ordered_by_its_position(merge_page):
    items = merge_page(
        [create_calculation_item(1), create_listed_item(3)],
        [create_transcribed_question(line_indexes=[0])],
    )

    assert [item.bbox for item in items] == [get_line_bbox(index) for index in (0, 1, 3)]


def test_question_transcribed_twice_counts_once(merge_page):
    [item] = merge_page([], [create_transcribed_question(), create_transcribed_question()])

    assert item.verdict is Verdict.INCORRECT


def test_two_different_readings_of_an_answer_are_unsure(merge_page):
    [item] = merge_page(
        [], [create_transcribed_question(), create_transcribed_question(student_answer="went")]
    )

    assert item.verdict is Verdict.UNSURE


def test_two_questions_on_one_line_are_both_marked(merge_page):
    items = merge_page([], [create_transcribed_question(number_label=label) for label in ("1(a)", "1(b)")])

    assert [item.number_label for item in items] == ["1(a)", "1(b)"]


@pytest.mark.parametrize(
    ("kind", "line_indexes"), [("worked_problem", [1]), ("calculation", [0, 1]), ("short_answer", [0, 1])]
)
def test_model_cannot_repair_a_calculation_that_code_marked(merge_page, kind, line_indexes):
    calculation = create_calculation_item(1, student_answer="73")
    repaired = create_transcribed_question(
        kind=kind, line_indexes=line_indexes, question_text="36 + 47 = _", student_answer="83"
    )

    items = merge_page([calculation, create_listed_item(3)], [repaired])

    assert items[:-1] == [calculation]


def test_calculation_under_a_word_problem_earns_no_tick_alone(merge_page):
    working = create_calculation_item(1, "62 + 25 = _", "87")

    items = merge_page(
        [create_listed_item(0), working],
        [create_transcribed_question(kind="worked_problem", line_indexes=[0, 1])],
    )

    assert [item.verdict_source for item in items] == [VerdictSource.MODEL]


def test_calculation_between_the_cited_lines_is_kept(merge_page):
    calculation = create_calculation_item(1)

    items = merge_page(
        [calculation, create_listed_item(2)], [create_transcribed_question(line_indexes=[0, 2])]
    )

    assert calculation in items


def test_printed_example_is_not_listed(merge_page):
    assert merge_page([create_listed_item(0)], [create_transcribed_question(kind="not_a_question")]) == []
