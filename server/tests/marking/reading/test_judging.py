import pytest

from leklek.marking.judging import is_surely_wrong
from leklek.marking.second_reading import Reading, Vote, count_votes


def test_most_confident_text_wins_and_the_other_is_a_rival():
    reading = count_votes([Vote("73", 0.9), Vote("73", 0.8), Vote("93", 1)])

    assert (reading.text, reading.rivals) == ("73", ("93",))


def test_dropped_digit_does_not_outvote_the_whole_number():
    assert count_votes([Vote("6", 1)] * 3 + [Vote("63", 0.8)] * 2).text == "63"


def test_reading_that_leaves_ink_unexplained_loses():
    assert count_votes([Vote("5", 1, covers_ink=False)] * 4 + [Vote("15", 0.6)]).text == "15"


def test_noise_is_no_reading():
    assert count_votes([Vote("64", 0.1), Vote("", 0)]) is None


def test_one_crop_alone_cannot_earn_a_cross():
    assert not is_surely_wrong(count_votes([Vote("25", 1), Vote("", 0), Vote("", 0)]), "83")


@pytest.mark.parametrize(
    ("text", "correct_answer"),
    [("3", "53"), ("531", "53"), ("5.3", "53"), ("2920", "7920"), ("184", "1…4"), ("7", "7…1")],
)
def test_systematic_misreading_is_never_crossed(text, correct_answer):
    assert not is_surely_wrong(Reading(text, support=1), correct_answer)


@pytest.mark.parametrize(
    ("text", "support", "expected"),
    [("73", 0.95, True), ("73", 0.6, False), ("25", 0.6, True), ("25", 0.4, False)],
)
def test_near_miss_needs_more_support_than_a_distant_answer(text, support, expected):
    assert is_surely_wrong(Reading(text, support), "83") is expected


@pytest.mark.parametrize(
    ("rivals", "expected"),
    [
        pytest.param(("30", "330", "780"), True, id="all far from the right answer"),
        pytest.param(("330", "1030"), False, id="one is a near miss"),
        pytest.param(("330", "120"), False, id="one only drops a digit"),
    ],
)
def test_answer_read_in_many_ways_is_crossed_only_if_none_is_close(rivals, expected):
    assert is_surely_wrong(Reading("730", 0.6, rivals), "1020") is expected
