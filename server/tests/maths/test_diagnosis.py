import pytest

from leklek.core.locale import Locale
from leklek.core.school import Grade
from leklek.maths import MistakeCause, diagnose_mistake

SLIPS = [
    ("36 + 47", "73", MistakeCause.CARRY_DROPPED),
    ("368 + 457", "725", MistakeCause.CARRY_DROPPED),
    ("47 × 3", "121", MistakeCause.CARRY_DROPPED),
    ("52 − 18", "46", MistakeCause.SMALLER_FROM_LARGER),
    ("52 − 18", "44", MistakeCause.BORROW_NOT_DEDUCTED),
    ("300 − 45", "265", MistakeCause.BORROW_NOT_DEDUCTED),
    ("1/2 + 1/3", "2/5", MistakeCause.DENOMINATORS_ADDED),
    ("1/8 + 3/8", "4/8", MistakeCause.NOT_SIMPLIFIED),
    ("2/3 ÷ 4/5", "8/15", MistakeCause.DIVISOR_NOT_INVERTED),
    ("3 + 2 × 4", "20", MistakeCause.LEFT_TO_RIGHT),
    ("2 + 3 × 4 ÷ 2", "10", MistakeCause.LEFT_TO_RIGHT),
    ("20 − (8 − 3)", "9", MistakeCause.BRACKETS),
    ("1.2 × 0.3", "3.6", MistakeCause.DECIMAL_POINT),
    ("3.5 + 1.25", "1.6", MistakeCause.DECIMAL_POINT),
    ("5 − (−3)", "2", MistakeCause.SIGN),
    ("12 × 4", "16", MistakeCause.WRONG_OPERATION),
    ("_ + 7 = 15", "22", MistakeCause.WRONG_OPERATION),
    ("7 × 8", "49", MistakeCause.TIMES_TABLE),
    ("36 × 24", "216", MistakeCause.PLACE_VALUE),
    ("812 ÷ 4", "23", MistakeCause.PLACE_VALUE),
    ("29 ÷ 4", "6…5", MistakeCause.REMAINDER),
    ("3 m = _ cm", "30", MistakeCause.UNIT_CONVERSION),
    ("2x + 3 = 11", "x = 7", MistakeCause.SIGN),
    ("Solve −2x < 6", "x < −3", MistakeCause.SIGN),
    ("Solve x^2 − 5x + 6 = 0", "−2, −3", MistakeCause.SIGN),
    ("Expand 3(x + 2)", "3x + 2", MistakeCause.BRACKETS),
    ("Expand (x + 3)^2", "x^2 + 9", MistakeCause.BRACKETS),
]


@pytest.mark.parametrize(("question", "answer", "cause"), SLIPS)
def test_slip_that_reproduces_the_answer_is_named(question, answer, cause):
    assert diagnose_mistake(question, answer, Grade.P6, Locale.EN).cause is cause


@pytest.mark.parametrize("cause", MistakeCause)
@pytest.mark.parametrize("locale", Locale)
def test_explanation_contains_no_digit(cause, locale):
    question, answer, _ = next(slip for slip in SLIPS if slip[2] is cause)

    explanation = diagnose_mistake(question, answer, Grade.P6, locale).explanation

    assert not any(map(str.isdigit, explanation))


@pytest.mark.parametrize("answer", ["83", "82", "", "idk"])
def test_nothing_is_said_without_a_known_slip(answer):
    assert diagnose_mistake("36 + 47", answer, Grade.P2, Locale.EN) is None


@pytest.mark.parametrize(
    ("question", "lines", "answer", "line_index"),
    [
        ("20 − 3 × 4 + 5", ["= 20 − 12 + 5", "= 9 + 5", "= 14"], "14", 1),
        ("20 − 3 × 4 + 5", ["3 × 4 = 12", "20 − 12 = 8", "8 + 5 = 14"], "14", 2),
        ("1/2 + 1/3", ["smudge", "= 3/6 + 1/6", "= 2/3"], "2/3", 1),
        ("3(x − 2) = 9", ["3x − 6 = 9", "3x = 18", "x = 6"], "6", 1),
        ("Solve 3 − x > 5", ["−x > 2", "x > −2"], "x > −2", 1),
        ("Expand (x + 1)(x + 2)", ["= x^2 + 2x + x + 2", "= x^2 + 2x + 2"], "x^2 + 2x + 2", 1),
    ],
)
def test_first_line_that_does_not_follow_is_found(question, lines, answer, line_index):
    assert diagnose_mistake(question, answer, Grade.S1, Locale.EN, lines).line_index == line_index


def test_partial_products_are_not_wrong_lines():
    assert diagnose_mistake("36 × 24", "865", Grade.P4, Locale.EN, ["720", "144"]) is None
