from importlib.resources import files
from string import Formatter

import pytest

from leklek.core.locale import Locale
from leklek.core.school import Grade
from leklek.maths import solve_question
from leklek.maths.steps import load_templates

WORDING_FILE_STEMS = sorted(
    path.name.removesuffix(".yaml") for path in (files("leklek.maths") / "wording").iterdir()
)


@pytest.mark.parametrize(
    ("grade", "question", "expected"),
    [
        ("P1", "8 + 5", "8 + 2 = 10; 5 − 2 = 3; 10 + 3 = 13"),
        ("P1", "13 − 5", "13 = 10 + 3; 10 − 5 = 5; 5 + 3 = 8"),
        ("P2", "36 + 47", "6 + 7 = 13; 3 + 4 + 1 = 8; 80 + 3 = 83"),
        ("P2", "52 − 18", "10 + 2 = 12; 12 − 8 = 4; 4 − 1 = 3; 30 + 4 = 34"),
        ("P2", "7 × 8", "7 × 5 = 35; 7 × 3 = 21; 35 + 21 = 56"),
        ("P2", "29 ÷ 4", "4 × 7 = 28; 29 − 28 = 1; 29 ÷ 4 = 7…1"),
        ("P3", "_ + 7 = 15", "15 − 7 = 8"),
        ("P3", "47 × 3", "7 × 3 = 21; 4 × 3 + 2 = 14; 100 + 40 + 1 = 141"),
        ("P3", "812 ÷ 4", "8 ÷ 4 = 2; 1 ÷ 4 = 0…1; 12 ÷ 4 = 3; 812 ÷ 4 = 203"),
        ("P4", "36 × 24", "36 × 20 = 720; 36 × 4 = 144; 720 + 144 = 864"),
        ("P4", "20 − (2 + 3) × 3", "2 + 3 = 5; 5 × 3 = 15; 20 − 15 = 5"),
        ("P5", "1/2 + 1/6", "1/2 = 3/6; 3/6 + 1/6 = 4/6; 4/6 = 2/3"),
        ("P5", "2/3 × 5/8", "2/3 × 5/8 = 1/3 × 5/4; 1 × 5 = 5; 1/3 × 5/4 = 5/12"),
        ("P5", "x + 3 = 11", "x + 3 − 3 = 11 − 3; x = 8"),
        ("S1", "5x − 2 = 3x + 8", "2x − 2 = 8; 2x = 10; x = 5"),
        ("S1", "Expand 3(x − 2)", "3 × x = 3x; 3 × (−2) = −6; 3(x − 2) = 3x − 6"),
    ],
)
def test_steps_follow_the_method_of_the_grade(grade, question, expected):
    steps = solve_question(question, Grade(grade), Locale.EN).steps

    assert "; ".join(step.calculation for step in steps if step.calculation) == expected


@pytest.mark.parametrize("question", ["3 + 2", "6 − 3", "7 × 2", "63 ÷ 9", "5 _ 8", "√49", "3 m = _ cm"])
def test_single_fact_has_more_than_one_step(question):
    assert len(solve_question(question, Grade.P2, Locale.EN).steps) > 1


@pytest.mark.parametrize(
    ("locale", "expected"),
    [(Locale.EN, "Add the ones. Write 3, carry 1."), (Locale.ZH_HANT, "把個位相加，寫3，進1。")],
)
def test_explanation_follows_the_locale(locale, expected):
    assert solve_question("36 + 47", Grade.P2, locale).steps[0].explanation == expected


def test_guiding_question_omits_an_intermediate_result_that_equals_the_answer():
    last_step = solve_question("12 − 2 × 3", Grade.P3, Locale.EN).steps[-1]

    assert last_step.guiding_question == "This is the last operation. What do you get?"


def test_step_that_asks_for_a_sign_accepts_its_names():
    first_step = solve_question("_ + 7 = 15", Grade.P1, Locale.EN).steps[0]

    assert {"−", "minus", "減"} <= set(first_step.accepted_answers)


@pytest.mark.parametrize("file_stem", WORDING_FILE_STEMS)
def test_both_languages_of_a_template_use_the_same_fields(file_stem):
    english, chinese = (
        {
            name: {
                field
                for text in vars(template).values()
                for _, field, _, _ in Formatter().parse(text)
                if field
            }
            for name, template in load_templates(file_stem, locale).items()
        }
        for locale in Locale
    )

    assert english == chinese
