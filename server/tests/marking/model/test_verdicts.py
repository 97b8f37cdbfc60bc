import pytest

from leklek.marking.types import NotMarkedReason, Verdict, VerdictSource
from leklek.maths.types import SolutionStep
from tests.fixtures.model_replies import create_judgment, create_step, create_transcribed_question
from tests.fixtures.scan_pages import CHINESE


def test_wrong_answer_gets_the_correct_answer_and_the_likely_cause(mark_question):
    item = mark_question(create_transcribed_question(), create_judgment())

    assert (item.verdict, item.verdict_source) == (Verdict.INCORRECT, VerdictSource.MODEL)
    assert (item.student_answer, item.correct_answer) == ("goed", "went")
    assert item.mistake_explanation == "This verb does not take -ed."


def test_steps_carry_what_the_tutor_needs(mark_question):
    item = mark_question(create_transcribed_question(), create_judgment())

    assert item.steps == (
        SolutionStep(
            "Go is an irregular verb.",
            "Is go regular or irregular?",
            ("irregular",),
            hint="Does it take -ed?",
        ),
    )


def test_model_may_accept_an_answer_that_its_key_does_not_list(mark_question):
    item = mark_question(
        create_transcribed_question(student_answer="travelled"), create_judgment(is_each_part_correct=[True])
    )

    assert (item.verdict, item.marks_earned, item.mistake_explanation) == (Verdict.CORRECT, 1, None)


@pytest.mark.parametrize("student_answer", ["did not go", "didn’t  go", "ｄｉｄ ｎｏｔ ｇｏ"])
def test_answer_that_equals_the_key_is_never_crossed(mark_question, student_answer):
    judgment = create_judgment(correct_answer="did not go", accepted_answers=["didn't go"])

    item = mark_question(create_transcribed_question(student_answer=student_answer), judgment)

    assert item.verdict is Verdict.CORRECT


def test_variant_of_a_chinese_character_equals_the_key(mark_question):
    transcribed = create_transcribed_question(student_answer="裡面")

    assert (
        mark_question(transcribed, create_judgment(correct_answer="裏面"), CHINESE).verdict is Verdict.CORRECT
    )


def test_model_may_cross_a_missing_capital_letter(mark_question):
    transcribed = create_transcribed_question(student_answer="monday")

    assert mark_question(transcribed, create_judgment(correct_answer="Monday")).verdict is Verdict.INCORRECT


@pytest.mark.parametrize(
    ("student_answer", "model_rating", "expected"),
    [
        ("b", False, Verdict.CORRECT),
        ("（Ｂ）", False, Verdict.CORRECT),
        ("B. Tides", False, Verdict.CORRECT),
        ("C", True, Verdict.INCORRECT),
        ("Tides", True, Verdict.CORRECT),
    ],
)
def test_code_compares_the_letters_of_a_choice(mark_question, student_answer, model_rating, expected):
    item = mark_question(
        create_transcribed_question(kind="choice", student_answer=student_answer),
        create_judgment(correct_answer="B", is_each_part_correct=[model_rating]),
    )

    assert item.verdict is expected


def test_some_correct_parts_earn_their_share_of_the_marks(mark_question):
    item = mark_question(
        create_transcribed_question(printed_marks=4),
        create_judgment(is_each_part_correct=[True, True, False, True]),
    )

    assert (item.verdict, item.marks_earned, item.marks_available) == (Verdict.PARTIAL, 3, 4)


@pytest.mark.parametrize("printed_marks", [0, -2, 100])
def test_impossible_printed_marks_are_replaced_by_one_mark(mark_question, printed_marks):
    item = mark_question(create_transcribed_question(printed_marks=printed_marks), create_judgment())

    assert item.marks_available == 1


def test_blank_is_unanswered_even_if_the_model_rates_it_correct(mark_question):
    item = mark_question(
        create_transcribed_question(student_answer=" "), create_judgment(is_each_part_correct=[True])
    )

    assert (item.verdict, item.student_answer, item.marks_earned) == (Verdict.UNANSWERED, "", 0)


def test_doubtful_handwriting_is_unsure_and_keeps_its_key(mark_question):
    item = mark_question(create_transcribed_question(is_legible=False), create_judgment())

    assert (item.verdict, item.correct_answer, item.marks_available) == (Verdict.UNSURE, "went", 1)


@pytest.mark.parametrize("reason", ["open_ended", "missing_context", "out_of_range"])
def test_question_that_the_model_declines_is_not_marked(mark_question, reason):
    item = mark_question(create_transcribed_question(), create_judgment(not_marked_reason=reason))

    assert (item.verdict, item.not_marked_reason, item.marks_available) == (Verdict.NOT_MARKED, reason, 0)


def test_composition_is_not_sent_for_judgment(mark_question, fake_model):
    item = mark_question(create_transcribed_question(kind="open_ended"), create_judgment())

    assert item.not_marked_reason is NotMarkedReason.OPEN_ENDED
    assert len(fake_model.requests) == 1


@pytest.mark.parametrize("overrides", [{"correct_answer": ""}, {"is_each_part_correct": []}])
def test_incomplete_judgment_is_not_marked(mark_question, overrides):
    item = mark_question(create_transcribed_question(), create_judgment(**overrides))

    assert item.verdict is Verdict.NOT_MARKED


@pytest.mark.parametrize(
    ("topic_code", "expected"),
    [
        ("english.simple_past", "english.simple_past"),
        ("english.invented", "english.general"),
        ("maths.addition", "english.general"),
    ],
)
def test_topic_is_from_the_catalog_of_the_subject(mark_question, topic_code, expected):
    item = mark_question(create_transcribed_question(), create_judgment(topic_code=topic_code))

    assert item.topic_code == expected


def test_explanation_that_states_the_answer_is_dropped(mark_question):
    item = mark_question(create_transcribed_question(), create_judgment(mistake_explanation="Write went."))

    assert item.mistake_explanation is None


def test_hint_that_states_an_accepted_answer_is_dropped(mark_question):
    judgment = create_judgment(steps=[create_step(hint="It is irregular.")])

    assert mark_question(create_transcribed_question(), judgment).steps[0].hint is None
