import pytest

from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.marking.types import Verdict, VerdictSource
from leklek.scans.models import FlagReason
from leklek.tutor.homework import create_homework
from leklek.worksheets.banks import load_bank
from tests.fixtures.factories import create_question, create_scan
from tests.fixtures.tutor import ADDITION_STEPS


@pytest.fixture
def scan(session, child):
    return create_scan(session, child)


@pytest.mark.parametrize(
    ("flag_reason", "expected_answers"),
    [
        (FlagReason.ANSWER_MISREAD, ("83",)),
        (FlagReason.ANSWER_IS_RIGHT, ("83", "73")),
        (FlagReason.QUESTION_MISREAD, ()),
    ],
)
def test_answers_after_a_parents_tick_follow_the_report(session, scan, flag_reason, expected_answers):
    question = create_question(
        session, scan, verdict=Verdict.CORRECT, verdict_source=VerdictSource.PARENT, flag_reason=flag_reason
    )

    assert create_homework(question).exercise.answers == expected_answers


def test_report_made_after_a_parents_verdict_keeps_the_key(session, scan):
    question = create_question(
        session,
        scan,
        verdict_source=VerdictSource.PARENT,
        flagged_wrong=True,
        flag_reason=FlagReason.QUESTION_MISREAD,
    )

    assert create_homework(question).exercise.answers == ("83",)


def test_overruled_mistake_has_no_diagnosis(session, scan):
    question = create_question(session, scan, verdict=Verdict.CORRECT, mistake_explanation="A carry is lost.")

    assert create_homework(question).diagnosis is None


def test_calculation_in_an_english_scan_is_maths(session, child):
    question = create_question(session, create_scan(session, child, subject=Subject.ENGLISH))

    assert create_homework(question).subject is Subject.MATHS


@pytest.mark.parametrize("verdict_source", [VerdictSource.ANSWER_KEY, VerdictSource.PARENT])
def test_calculation_steps_follow_a_language_switch(session, account, scan, verdict_source):
    question = create_question(session, scan, verdict_source=verdict_source, steps=ADDITION_STEPS)
    account.locale = Locale.ZH_HANT

    assert create_homework(question).exercise.steps[0].explanation == "把個位相加，寫3，進1。"


def test_practice_question_steps_follow_a_language_switch(session, account, scan):
    bank_question = load_bank("english.articles", Grade.P1, Locale.EN)[0]
    question = create_question(
        session,
        scan,
        topic_code="english.articles",
        question_text=bank_question.text,
        correct_answer=bank_question.answer,
        steps=bank_question.steps,
    )
    account.locale = Locale.ZH_HANT

    assert create_homework(question).exercise.steps[0].explanation == "「orange」以元音開頭。"
