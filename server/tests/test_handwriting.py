import numpy as np
import pytest

from dev.handwriting.photograph import photograph_page
from dev.handwriting.questions import Question
from dev.handwriting.worksheet import Worksheet, render_worksheet


def photograph_answer(text, answer):
    worksheet = Worksheet("Title", [Question("1 + 1 =", "2"), Question(text, answer)], column_count=2)
    return photograph_page(render_worksheet(worksheet, seed=1), seed=1)


@pytest.mark.parametrize(("text", "answer"), [("1/2 + 1/3 =", "5/6"), ("一_鉛筆", "枝")])
def test_box_on_the_photograph_covers_the_handwriting(text, answer):
    answered, blank = photograph_answer(text, answer), photograph_answer(text, "")

    difference = np.asarray(blank.image.convert("L"), dtype=int) - np.asarray(answered.image.convert("L"))
    ink_points = np.argwhere(difference.T > 30) / answered.image.size
    bbox = answered.bboxes[1]
    assert (ink_points.min(axis=0) >= (bbox.x, bbox.y)).all()
    assert (ink_points.max(axis=0) <= (bbox.x + bbox.w, bbox.y + bbox.h)).all()
