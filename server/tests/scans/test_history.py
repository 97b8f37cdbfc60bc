import pytest
from sqlalchemy import event

from leklek.core.clock import get_utc_now
from leklek.marking.types import Verdict
from tests.fixtures.factories import create_child, create_question, create_scan


def fetch_history(client, child, **parameters):
    return client.get(f"/children/{child.id}/scans", params=parameters).json()


def get_ids(history):
    return [scan["id"] for scan in history["scans"]]


def test_history_lists_only_the_childs_scans_newest_first(client, session, account, child):
    older_scan, newer_scan = create_scan(session, child), create_scan(session, child)
    create_scan(session, create_child(session, account))

    history = fetch_history(client, child)

    assert get_ids(history) == [str(newer_scan.id), str(older_scan.id)]


def test_paging_returns_each_scan_once_when_times_are_equal(client, session, child):
    created_at = get_utc_now()
    scan_ids = [str(create_scan(session, child, created_at=created_at).id) for _ in range(4)]

    first_page = fetch_history(client, child, limit=2)
    last_page = fetch_history(client, child, limit=2, cursor=first_page["nextCursor"])

    assert sorted(get_ids(first_page) + get_ids(last_page)) == sorted(scan_ids)
    assert last_page["nextCursor"] is None


def test_cursor_survives_the_deletion_of_its_scan(client, session, child):
    older_scan, newer_scan = create_scan(session, child), create_scan(session, child)
    cursor = fetch_history(client, child, limit=1)["nextCursor"]
    session.delete(newer_scan)
    session.commit()

    assert get_ids(fetch_history(client, child, cursor=cursor)) == [str(older_scan.id)]


@pytest.mark.parametrize("cursor", ["x", "e30=", "功課", "\x00"])
def test_invalid_cursor_is_refused(client, child, cursor):
    assert fetch_history(client, child, cursor=cursor)["code"] == "invalid_request"


def test_summary_counts_each_verdict(client, session, child):
    scan = create_scan(session, child)
    for verdict in (Verdict.CORRECT, Verdict.CORRECT, Verdict.UNSURE, Verdict.NOT_MARKED):
        create_question(session, scan, verdict=verdict)

    counts = fetch_history(client, child)["scans"][0]["verdictCounts"]

    assert counts == {
        "correct": 2,
        "partial": 0,
        "incorrect": 0,
        "unanswered": 0,
        "unsure": 1,
        "notMarked": 1,
    }


def test_summary_counts_the_mistakes_that_are_not_corrected(client, session, child):
    scan = create_scan(session, child)
    for verdict in Verdict:
        create_question(session, scan, verdict=verdict)
    create_question(session, scan, verdict=Verdict.INCORRECT, corrected_at=get_utc_now())

    assert fetch_history(client, child)["scans"][0]["openMistakeCount"] == 3


@pytest.mark.parametrize("path", ["/children/{scan.child_id}/scans", "/scans/{scan.id}"])
def test_query_count_does_not_grow_with_history(client, session, context, child, path):
    scan = create_scan(session, child)
    statements = []
    event.listen(context.engine, "before_cursor_execute", lambda *arguments: statements.append(arguments))

    def count_queries():
        statements.clear()
        client.get(path.format(scan=scan)).raise_for_status()
        return len(statements)

    initial_count = count_queries()
    for _ in range(5):
        create_question(session, scan)
        create_question(session, create_scan(session, child))

    assert count_queries() == initial_count
