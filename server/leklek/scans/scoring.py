"""Keeps a scan's score and the child's mastery consistent with the scan's items.

Every function here requires the account lock, taken before the items were read.
"""

from collections.abc import Collection, Sequence

from sqlalchemy.orm import Session

from leklek.core.media import MediaStore
from leklek.core.school import Subject
from leklek.marking.types import MarkedItem, PageResult
from leklek.mastery.service import refresh_mastery
from leklek.scans.models import SCORED_VERDICTS, QuestionItem, Scan
from leklek.scans.storage import get_scan_prefix


def get_topic_codes(scan: Scan) -> set[str]:
    return {item.topic_code for item in scan.items if item.topic_code}


def refresh_score_and_mastery(
    session: Session, scan: Scan, topic_codes: Collection[str] | None = None
) -> None:
    """Call after any change to an item's verdict or marks. `topic_codes` defaults to all of the scan's."""
    scored_items = [item for item in scan.items if item.verdict in SCORED_VERDICTS]
    scan.score_earned = sum(item.marks_earned for item in scored_items)
    scan.score_available = sum(item.marks_available for item in scored_items)
    refresh_mastery(session, scan.child_id, topic_codes or get_topic_codes(scan))


def add_items(session: Session, scan: Scan, results: Sequence[PageResult]) -> None:
    for page_index, result in enumerate(results):
        for item in result.items:
            scan.items.append(QuestionItem(position=len(scan.items), page_index=page_index, **vars(item)))
    scan.subject = detect_subject(scan)
    refresh_score_and_mastery(session, scan)


def detect_subject(scan: Scan) -> Subject:
    """Return the subject that all items share, if any: the child may have left the last one selected."""
    subjects = {item.subject for item in scan.items}
    return subjects.pop() if len(subjects) == 1 else scan.subject


def update_item(session: Session, question: QuestionItem, item: MarkedItem) -> None:
    for field_name, value in vars(item).items():
        setattr(question, field_name, value)
    refresh_score_and_mastery(session, question.scan)


def delete_scan(session: Session, media: MediaStore, scan: Scan) -> None:
    """Delete the scan with its images and its effect on mastery, and commit. The quota stays used."""
    topic_codes = get_topic_codes(scan)
    media_prefix = get_scan_prefix(scan)
    session.delete(scan)
    refresh_mastery(session, scan.child_id, topic_codes)
    session.commit()
    media.delete_prefix(media_prefix)
