from datetime import datetime

import pytest
from sqlalchemy import select

from leklek.core.clock import HONG_KONG_TIMEZONE
from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject
from leklek.marking.types import MarkingOptions, PageResult, Verdict
from leklek.maths.types import MistakeCause, SolutionStep
from leklek.quotas.models import UsageMonth
from tests.fixtures.scans import (
    UNREADABLE_PAGE,
    create_item,
    create_page_result,
    fetch_image,
    fetch_scan,
    fetch_scan_usage,
    is_top_right_black,
    list_media_files,
    upload_scan,
)

STEP = SolutionStep("Add the ones.", "What is 6 + 7?", ("13",), calculation="6 + 7 = 13", hint="Make ten.")


def test_score_leaves_out_unsure_and_not_marked_questions(mark_scan):
    scan = mark_scan(create_page_result(*Verdict))

    assert (scan["status"], scan["scoreEarned"], scan["scoreAvailable"]) == ("marked", 1.5, 4)


def test_questions_are_numbered_across_pages(mark_scan):
    scan = mark_scan(
        create_page_result(Verdict.CORRECT, Verdict.CORRECT), create_page_result(Verdict.CORRECT)
    )

    assert [(item["position"], item["pageIndex"]) for item in scan["questions"]] == [(0, 0), (1, 0), (2, 1)]


def test_marking_uses_the_subject_grade_and_language(
    client, session, account, child, page_marker, task_queue
):
    account.locale = Locale.ZH_HANT
    session.commit()
    upload_scan(client, child, subject="english")

    task_queue.run_pending_tasks()

    assert page_marker.received_options == [MarkingOptions(Subject.ENGLISH, Grade.P3, Locale.ZH_HANT)]


def test_question_names_its_topic_in_both_languages(mark_scan):
    scan = mark_scan(PageResult(True, items=(create_item(Verdict.CORRECT, topic_code="maths.counting"),)))

    topic = scan["questions"][0]["topic"]
    assert (topic["nameEn"], topic["nameZh"]) == ("Counting", "數數")


def test_steps_omit_what_is_for_the_tutor(mark_scan):
    scan = mark_scan(PageResult(True, items=(create_item(Verdict.INCORRECT, steps=(STEP,)),)))

    assert scan["questions"][0]["steps"] == [{"explanation": "Add the ones.", "calculation": "6 + 7 = 13"}]


def test_unsure_question_hides_its_solution(mark_scan):
    item = create_item(
        Verdict.UNSURE, steps=(STEP,), mistake_cause=MistakeCause.SIGN, mistake_explanation="Check the sign."
    )

    [question] = mark_scan(PageResult(True, items=(item,)))["questions"]

    assert (question["correctAnswer"], question["steps"]) == ("", [])
    assert (question["mistakeCause"], question["mistakeExplanation"]) == (None, None)


def test_scan_with_no_readable_page_is_unreadable(mark_scan):
    assert mark_scan(UNREADABLE_PAGE, UNREADABLE_PAGE)["status"] == "unreadable"


def test_scan_with_one_readable_page_is_marked(mark_scan):
    scan = mark_scan(UNREADABLE_PAGE, create_page_result(Verdict.CORRECT))

    assert scan["status"] == "marked"
    assert [page["isReadable"] for page in scan["pages"]] == [False, True]


@pytest.mark.parametrize(
    ("result", "expected_used_count"),
    [
        pytest.param(create_page_result(Verdict.INCORRECT, Verdict.NOT_MARKED), 1, id="one marked"),
        pytest.param(create_page_result(Verdict.UNANSWERED), 1, id="unanswered"),
        pytest.param(create_page_result(Verdict.UNSURE), 1, id="unsure"),
        pytest.param(create_page_result(Verdict.NOT_MARKED), 1, id="none marked"),
        pytest.param(create_page_result(), 1, id="no question"),
        pytest.param(UNREADABLE_PAGE, 0, id="unreadable"),
    ],
)
def test_scan_counts_once_it_is_marked(client, mark_scan, result, expected_used_count):
    mark_scan(result)

    assert fetch_scan_usage(client)["used"] == expected_used_count


def test_scan_counts_in_the_month_that_accepted_it(client, session, child, task_queue, time_machine):
    time_machine.move_to(datetime(2025, 3, 31, 23, 59, 59, tzinfo=HONG_KONG_TIMEZONE), tick=False)
    upload_scan(client, child)
    time_machine.shift(2)

    task_queue.run_pending_tasks()

    assert session.execute(select(UsageMonth.year_month, UsageMonth.scans_used)).all() == [("2025-03", 1)]


def test_sideways_page_is_replaced_by_an_upright_one(client, context, mark_scan):
    [page] = mark_scan(create_page_result(Verdict.CORRECT, rotation_degrees=90))["pages"]

    image = fetch_image(client, page["imagePath"])
    assert image.size == (page["width"], page["height"]) == (400, 300)
    assert is_top_right_black(image)
    assert len(list_media_files(context)) == 1


@pytest.mark.parametrize("path_field", ["imagePath", "thumbnailPath"])
def test_rotated_page_gets_a_new_path(client, scan_id, page_marker, task_queue, path_field):
    page_marker.results = [create_page_result(Verdict.CORRECT, rotation_degrees=180)]
    uploaded_path = fetch_scan(client, scan_id)["pages"][0][path_field]

    task_queue.run_pending_tasks()

    assert fetch_scan(client, scan_id)["pages"][0][path_field] != uploaded_path


def test_marking_holds_no_database_connection(context, scan_id, page_marker, task_queue):
    connection_counts = []
    page_marker.side_effects = [lambda: connection_counts.append(context.engine.pool.checkedout())]

    task_queue.run_pending_tasks()

    assert connection_counts == [0]
