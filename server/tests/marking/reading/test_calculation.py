import subprocess
import sys

import pytest

from leklek.marking.calculation import mark_calculation
from leklek.marking.types import BoundingBox, Verdict
from leklek.maths import MistakeCause
from tests.marking.reading.drawing import OPTIONS

BBOX = BoundingBox(0, 0, 1, 1)


@pytest.mark.parametrize(
    ("answer", "verdict", "marks_earned"),
    [
        ("83", Verdict.CORRECT, 2),
        ("73", Verdict.INCORRECT, 0),
        (" ", Verdict.UNANSWERED, 0),
        ("?!", Verdict.UNSURE, 0),
    ],
)
def test_only_a_correct_answer_earns_the_marks(answer, verdict, marks_earned):
    item = mark_calculation("36 + 47 = _", answer, BBOX, OPTIONS, marks_available=2)

    assert (item.verdict, item.marks_earned) == (verdict, marks_earned)


def test_wrong_answer_carries_its_likely_cause():
    assert mark_calculation("36 + 47 = _", "73", BBOX, OPTIONS).mistake_cause is MistakeCause.CARRY_DROPPED


def test_question_that_cannot_be_computed_gives_no_item():
    assert mark_calculation("Name this shape.", "cube", BBOX, OPTIONS) is None


def test_importing_it_loads_no_ocr():
    program = "import sys, leklek.marking.calculation; print({'cv2', 'onnxruntime'} & set(sys.modules))"

    assert subprocess.check_output([sys.executable, "-c", program], text=True) == "set()\n"
