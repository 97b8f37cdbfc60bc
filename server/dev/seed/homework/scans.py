from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from uuid import uuid4
from zlib import crc32

from sqlalchemy.orm import Session

from dev.seed.homework.items import mark_demo_question
from dev.seed.homework.photos import PagePhoto, photograph_demo_page
from dev.seed.homework.types import DemoPage
from leklek.children.models import Child
from leklek.context import AppContext
from leklek.core.school import Subject
from leklek.marking.types import MarkingOptions, PageResult
from leklek.quotas.service import add_usage
from leklek.quotas.tiers import Quota
from leklek.scans.models import Scan, ScanStatus
from leklek.scans.scoring import add_items
from leklek.scans.storage import write_page


def mark_demo_page(page: DemoPage, photo: PagePhoto, options: MarkingOptions) -> PageResult:
    if not page.is_readable:
        return PageResult(is_readable=False)
    items = tuple(
        replace(
            mark_demo_question(question, bbox, options),
            number_label=str(number),
            instruction=page.instruction or None,
        )
        for number, (question, bbox) in enumerate(zip(page.questions, photo.bboxes, strict=True), start=1)
    )
    return PageResult(is_readable=True, items=items)


def add_marked_scan(
    context: AppContext,
    session: Session,
    child: Child,
    subject: Subject,
    pages: Sequence[DemoPage],
    created_at: datetime,
) -> Scan:
    """Store `pages` as a marked scan, with its images, score, mastery and quota usage."""
    scan = Scan(
        id=uuid4(),
        child=child,
        subject=subject,
        pages=(),
        status=ScanStatus.MARKED,
        created_at=created_at,
        accepted_at=created_at,
        marked_at=created_at,
    )
    session.add(scan)
    # Sets `child_id`, which mastery is counted by.
    session.flush()
    results = []
    for page_index, page in enumerate(pages):
        photo = photograph_demo_page(page, handwriting_seed=crc32(child.name.encode()))
        stored_page = write_page(context.media, scan, page_index, photo.jpeg)
        scan.pages += (replace(stored_page, is_readable=page.is_readable),)
        results.append(mark_demo_page(page, photo, scan.marking_options))
    add_items(session, scan, results)
    add_usage(session, child.account_id, Quota.SCANS, created_at)
    return scan
