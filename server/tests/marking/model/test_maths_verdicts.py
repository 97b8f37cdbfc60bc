import pytest

from leklek.marking.types import Verdict, VerdictSource
from leklek.maths.types import MistakeCause
from tests.fixtures.model_replies import create_judgment, create_step, create_transcribed_question
from tests.fixtures.scan_pages import ENGLISH, MATHS


def create_problem(working_lines, student_answer, **overrides):
    return create_transcribed_question(
        kind="worked_problem",
        question_text="Mei has 36 stickers and gets 47 more. How many does she have?",
        working_lines=working_lines,
        student_answer=student_answer,
        **overrides,
    )


def create_solution(**overrides):
    fields = {
        "steps": [create_step(calculation="36 + 47 = 83")],
        "expression": "36 + 47",
        "correct_answer": "83 stickers",
        "is_each_part_correct": [True],
    }
    return create_judgment(**(fields | overrides))


@pytest.mark.parametrize(
    ("working_lines", "student_answer", "ratings", "expected_marks"),
    [
        pytest.param(["36 + 47 = 83"], "She has 83 stickers.", {}, 4, id="complete"),
        pytest.param(["36 + 47 = 83"], "83", {"is_presentation_correct": False}, 3, id="no unit"),
        pytest.param(["36 + 47", "= 83"], "", {"is_presentation_correct": False}, 3, id="no sentence"),
        pytest.param(["36 + 47 = 73"], "She has 73 stickers.", {}, 3, id="slip that the model missed"),
        pytest.param(["36 + 40 = 76 + 7 = 83"], "She has 83 stickers.", {}, 3, id="false working"),
        pytest.param([], "She has 83 stickers.", {}, 1, id="no working"),
        pytest.param(["47 − 36 = 11"], "11 stickers", {"is_method_correct": False}, 0, id="wrong operation"),
        pytest.param(["47 + 36 = 83"], "83 stickers", {"is_method_correct": False}, 4, id="equal method"),
    ],
)
def test_method_answer_and_presentation_marks(
    mark_question, working_lines, student_answer, ratings, expected_marks
):
    problem = create_problem(working_lines, student_answer, printed_marks=4)

    assert mark_question(problem, create_solution(**ratings), MATHS).marks_earned == expected_marks


def test_problem_with_no_printed_marks_is_worth_three(mark_question):
    assert mark_question(create_problem([], "83"), create_solution(), MATHS).marks_available == 3


def test_one_mark_problem_is_marked_on_its_answer(mark_question):
    item = mark_question(create_problem([], "83", printed_marks=1), create_solution(), MATHS)

    assert item.verdict is Verdict.CORRECT


def test_slip_in_the_working_is_diagnosed_by_code(mark_question):
    item = mark_question(create_problem(["36 + 47 = 73"], "73 stickers"), create_solution(), MATHS)

    assert item.mistake_cause is MistakeCause.CARRY_DROPPED


def test_code_derives_the_result_of_the_models_expression(mark_question):
    miscalculation = create_solution(correct_answer="93 stickers", is_each_part_correct=[False])

    item = mark_question(create_problem(["36 + 47 = 83"], "83 stickers"), miscalculation, MATHS)

    assert (item.verdict, item.correct_answer) == (Verdict.CORRECT, "83 stickers")


def test_answer_that_matches_the_models_miscalculation_is_not_marked(mark_question):
    item = mark_question(create_problem([], "73"), create_solution(correct_answer="73 stickers"), MATHS)

    assert item.verdict is Verdict.NOT_MARKED


def test_steps_with_false_arithmetic_are_replaced_by_exact_ones(mark_question):
    judgment = create_solution(steps=[create_step(calculation="6 + 7 = 12")])

    item = mark_question(create_problem([], "83"), judgment, MATHS)

    assert item.steps[0].calculation == "6 + 7 = 13"


def test_false_arithmetic_that_code_cannot_redo_is_not_marked(mark_question):
    judgment = create_solution(expression="", steps=[create_step(explanation="So 6 + 7 = 12.")])

    assert mark_question(create_problem([], "83"), judgment, MATHS).verdict is Verdict.NOT_MARKED


@pytest.mark.parametrize(
    ("expression", "correct_answer", "student_answer"),
    [
        ("29 ÷ 4", "8 boxes", "8 boxes"),
        ("150 + 250", "400 cm", "4 m"),
        ("5 − 2.5", "$2.50", "2元5角"),
        ("15 ÷ 60 × 100%", "25%", "25"),
        ("10 ÷ 3", "3 1/3", "3.33"),
        ("36 + 47", "83個", "八十三個"),
    ],
)
def test_rounded_and_converted_answers_are_left_to_the_model(
    mark_question, expression, correct_answer, student_answer
):
    item = mark_question(
        create_transcribed_question(student_answer=student_answer),
        create_solution(expression=expression, correct_answer=correct_answer),
        MATHS,
    )

    assert (item.verdict, item.correct_answer) == (Verdict.CORRECT, correct_answer)


def test_model_may_cross_the_right_value_in_the_wrong_form(mark_question):
    judgment = create_solution(expression="1/4 + 1/4", correct_answer="1/2", is_each_part_correct=[False])

    item = mark_question(create_transcribed_question(student_answer="2/4"), judgment, MATHS)

    assert item.verdict is Verdict.INCORRECT


@pytest.mark.parametrize("kind", ["calculation", "short_answer", "worked_problem"])
def test_model_never_judges_a_calculation_that_code_can_solve(mark_question, kind):
    transcribed = create_transcribed_question(kind=kind, question_text="36 + 47 = _", student_answer="73")

    item = mark_question(transcribed, create_solution(), MATHS)

    assert (item.verdict, item.verdict_source) == (Verdict.INCORRECT, VerdictSource.MATHS)


def test_calculation_is_marked_by_code_under_another_subject(mark_question):
    transcribed = create_transcribed_question(
        kind="calculation", question_text="36 + 47 = _", student_answer="73"
    )

    assert mark_question(transcribed, create_solution(), ENGLISH).verdict_source is VerdictSource.MATHS


def test_doubtful_reading_of_a_calculation_is_unsure(mark_question):
    transcribed = create_transcribed_question(
        kind="calculation", question_text="36 + 47 = _", student_answer="73", is_legible=False
    )

    item = mark_question(transcribed, create_solution(), MATHS)

    assert (item.verdict, item.mistake_explanation) == (Verdict.UNSURE, None)


def test_estimate_is_judged_by_the_model(mark_question):
    transcribed = create_transcribed_question(
        kind="conditional_calculation", question_text="398 + 205 = _", student_answer="600"
    )

    item = mark_question(transcribed, create_solution(expression="400 + 200", correct_answer="600"), MATHS)

    assert (item.verdict, item.verdict_source) == (Verdict.CORRECT, VerdictSource.MODEL)
