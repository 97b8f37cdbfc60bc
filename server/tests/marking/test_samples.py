"""The sample photographs, through the real pipeline."""

import pytest
from PIL import Image

from dev.samples import SAMPLE_DIRECTORY
from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.marking.pipeline import mark_pages
from leklek.marking.types import MarkingOptions, Verdict
from tests.fixtures.model_replies import (
    create_judgment,
    create_marking_handler,
    create_transcribed_question,
    create_transcription_reply,
    get_request_data,
)

VERDICT_SYMBOLS = {Verdict.CORRECT: "✓", Verdict.INCORRECT: "✗", Verdict.NOT_MARKED: "-"}


def mark_samples(names, model_client=None):
    """Mark the samples as one scan, with the subject and grade in the last one's name."""
    subject, grade, *_ = names[-1].split("-")
    images = [Image.open(SAMPLE_DIRECTORY / f"{name}.jpg") for name in names]
    return mark_pages(images, MarkingOptions(Subject(subject), Grade(grade.upper()), Locale.EN), model_client)


def format_verdicts(result):
    return "".join(VERDICT_SYMBOLS.get(item.verdict, "?") for item in result.items)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("maths-p3-ten-questions", "✓✓✗✓✓✓✗✓✓✓"),
        ("maths-p3-sideways", "✓✓✗✓✓✓✗✓✓✓"),
        ("maths-p2-times-tables", "✓✓✓✓✓✓✓✓✓✓✓✓✓✗✓✓✓✓✓✓" * 3),
        ("maths-p3-column-form", "✓✓✗✓✗✓✓✓✓"),
        ("maths-p5-fractions", "✓✗✓✓✓✓✓✓"),
        ("maths-p3-word-problems", "✓--"),
        ("english-p3-past-tense", "------"),
        ("chinese-p2-measure-words", "------"),
    ],
    ids=lambda value: value if value.isascii() else "",
)
def test_sample_is_marked_without_a_model(name, expected):
    [result] = mark_samples([name])

    assert format_verdicts(result) == expected


def test_blank_wall_is_unreadable_beside_a_readable_page():
    wall, worksheet = mark_samples(["blank-wall", "maths-p3-ten-questions"])

    assert (wall.is_readable, len(worksheet.items)) == (False, 10)


def test_wall_and_page_of_calculations_cause_no_model_request(fake_model):
    mark_samples(["blank-wall", "maths-p3-ten-questions"], fake_model.create_client())

    assert fake_model.requests == []


def test_models_verdict_replaces_the_question_whose_line_it_cites(fake_model):
    def transcribe_second_question(body):
        fake_model.handler = create_marking_handler([], create_judgment())
        line_indexes = [line["index"] for line in get_request_data(body)["lines"] if "MTR" in line["text"]]
        return create_transcription_reply([create_transcribed_question(line_indexes=line_indexes)])

    fake_model.handler = transcribe_second_question

    [result] = mark_samples(["english-p3-past-tense"], fake_model.create_client())

    assert format_verdicts(result) == "-✗----"
