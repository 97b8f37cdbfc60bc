import pypdfium2
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.curriculum.catalog import get_topic
from leklek.marking.practice_sheet.alignment import read_page_code
from leklek.marking.practice_sheet.codes import PageCode
from leklek.maths import list_generator_topics
from leklek.worksheets.answer_format import find_answer_format
from leklek.worksheets.banks import list_bank_topics
from leklek.worksheets.pdf.page_frame import BODY
from leklek.worksheets.pdf.text import is_printable
from tests.fixtures.worksheets import (
    compose_topic_questions,
    create_sheet_question,
    render_questions,
    write_answers,
)

NOTATION = st.text("12xm ()/^√+=（，一", max_size=20)


def is_inside_body(area):
    return (
        BODY.left <= area.left <= BODY.left + BODY.width - area.width + 0.01
        and BODY.top <= area.top <= BODY.top + BODY.height - area.height + 0.01
    )


@pytest.mark.parametrize("topic_code", [*list_generator_topics(), *list_bank_topics()])
def test_every_built_in_topic_fills_a_printable_worksheet(topic_code):
    topic = get_topic(topic_code)
    questions = compose_topic_questions(topic_code, topic.grade_to, Locale.ZH_HANT)

    layouts = [
        layout
        for page in render_questions(questions, topic.subject, topic.grade_to).pages
        for layout in page.questions
    ]

    assert all(is_printable(question.instruction + question.text) for question in questions)
    assert all(is_inside_body(layout.area) for layout in layouts)
    assert [len(layout.boxes) for layout in layouts] == [
        layout.answer_template.count("_") for layout in layouts
    ]


@settings(max_examples=60)
@given(NOTATION, NOTATION, st.sampled_from(Subject))
def test_any_text_with_one_blank_gets_one_box(before, after, subject):
    [page] = render_questions([create_sheet_question(f"{before}_{after}", "5")], subject).pages

    assert len(page.questions[0].boxes) == 1


@pytest.mark.parametrize(
    ("answer", "expected"),
    [
        ("2 1/3", "_"),
        ("=", "_"),
        ("7…1", "_…_"),
        ("$15", "$_"),
        ("x = −5, y = 3", "x = _, y = _"),
        ("x = −7/2 或 x = 1", "x = _ 或 x = _"),
        ("x ≤ −2", "x _ _"),
        ("(x + 2)(x − 2)", "_"),
        ("6√3", "_"),
        ("7a", "_"),
    ],
)
def test_printed_template_gives_no_part_of_the_answer_away(answer, expected):
    assert find_answer_format(answer, Subject.MATHS).template == expected


@pytest.mark.parametrize(
    ("locale", "expected"), [(Locale.EN, "Maths worksheet"), (Locale.ZH_HANT, "數學工作紙")]
)
def test_title_follows_the_locale(locale, expected):
    [page] = pypdfium2.PdfDocument(
        render_questions([create_sheet_question("1 + 1 = _", "2")], locale=locale).pdf
    )

    assert expected in page.get_textpage().get_text_bounded()


def test_key_is_not_printed():
    [page] = pypdfium2.PdfDocument(render_questions([create_sheet_question("36 + 47 = _", "83")]).pdf)

    assert "83" not in page.get_textpage().get_text_bounded()


def test_each_page_has_its_own_code():
    worksheet = render_questions(compose_topic_questions("maths.counting", Grade.K3), grade=Grade.K3)

    codes = [read_page_code(page) for page in write_answers(worksheet, [""] * 10)]

    assert codes == [PageCode("TESTCODE", 0), PageCode("TESTCODE", 1)]
