from hypothesis import given, settings
from hypothesis import strategies as st

from leklek.core.locale import Locale
from leklek.core.school import Grade
from leklek.maths import (
    AnswerCheck,
    are_equivalent,
    check_answer,
    diagnose_mistake,
    evaluate_expression,
    list_generator_topics,
    solve_question,
)
from tests.maths.solution_checks import assert_solution_is_sound

seeded = settings(derandomize=True, deadline=None, database=None, max_examples=150)


def build_expressions(leaves, templates, max_leaves):
    return st.recursive(
        leaves,
        lambda parts: st.builds(str.format, st.sampled_from(templates), parts, parts),
        max_leaves=max_leaves,
    )


small = st.integers(1, 12)
numbers = st.one_of(
    st.integers(0, 20).map(str),
    st.integers(0, 9999).map(str),
    st.builds("{}.{}".format, st.integers(0, 99), st.integers(0, 99)),
    st.builds("{}/{}".format, small, small),
    st.builds("{} {}/{}".format, small, small, small),
    st.builds("{}%".format, small),
    st.builds("(−{})".format, small),
)
arithmetic = build_expressions(
    numbers, ["{} + {}", "{} − {}", "{} × {}", "{} ÷ {}", "({} − {})"], max_leaves=2
)
arithmetic_questions = st.builds(
    str.format,
    st.sampled_from(["{} + {} =", "{} − {} =", "{} × {} =", "{} ÷ {} =", "{} _ {}", "{} − _ = {}", "{} = _"]),
    arithmetic,
    numbers,
)
polynomials = build_expressions(
    st.sampled_from(["x", "2x", "x^2", "1", "3", "1/2"]),
    ["{} + {}", "{} − ({})", "({})({})", "({})/3"],
    max_leaves=3,
)
algebra_questions = st.builds(
    str.format,
    st.sampled_from(["Expand ({})({})", "Simplify ({})/({})", "Factorise ({})({})", "{} = {}", "{} < {}"]),
    polynomials,
    polynomials,
)
fragments = st.sampled_from(
    [
        *"0123789+-×÷/^√()=_<,.%… xy$●",
        " 1/2",
        "12",
        "cm",
        " m",
        "log",
        "Solve ",
        "Simplify ",
        "Factorise ",
        "十",
    ]
)
noise = st.lists(fragments, max_size=10).map("".join) | st.text(max_size=20)
grades, locales = st.sampled_from(Grade), st.sampled_from(Locale)


@seeded
@given(arithmetic_questions | algebra_questions, grades, locales)
def test_solution_is_sound(question, grade, locale):
    if solution := solve_question(question, grade, locale):
        assert_solution_is_sound(solution, grade)


@seeded
@given(arithmetic_questions | algebra_questions, grades)
def test_assigned_topic_has_a_generator(question, grade):
    if solution := solve_question(question, grade, Locale.EN):
        assert solution.topic_code in list_generator_topics()


@seeded
@given(arithmetic, st.sampled_from("+−×÷"), numbers, grades, numbers)
def test_answer_has_the_value_of_the_calculation(left, sign, right, grade, student_answer):
    calculation = f"{left} {sign} {right}"

    solution = solve_question(f"0 + {calculation} =", grade, Locale.EN, student_answer)

    assert evaluate_expression(solution.answer if solution else "") == evaluate_expression(calculation)


@seeded
@given(noise | arithmetic_questions | algebra_questions, noise | numbers, grades)
def test_solving_and_checking_agree_on_any_text(question, answer, grade):
    is_computable = solve_question(question, grade, Locale.EN, answer) is not None

    assert (check_answer(question, answer, grade) is not AnswerCheck.NOT_COMPUTABLE) == is_computable


@seeded
@given(arithmetic_questions | algebra_questions, noise | numbers, st.lists(noise, max_size=2), grades)
def test_only_a_wrong_answer_is_diagnosed(question, answer, lines, grade):
    if diagnose_mistake(question, answer, grade, Locale.EN, lines):
        assert check_answer(question, answer, grade) in (AnswerCheck.INCORRECT, AnswerCheck.WRONG_FORM)


@seeded
@given(noise, noise)
def test_equivalence_is_symmetric_on_any_text(first, second):
    assert are_equivalent(first, second) == are_equivalent(second, first)
