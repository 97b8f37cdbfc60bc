"""Ends a scan's processing. Nothing is stored unless the worker still holds the lease."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from leklek.accounts.service import lock_account
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.media import MediaStore
from leklek.marking.types import PageResult
from leklek.quotas.service import add_usage
from leklek.quotas.tiers import Quota
from leklek.scans.images import Jpeg
from leklek.scans.leases import Lease, renew_lease
from leklek.scans.models import FailureReason, Scan, ScanPage, ScanStatus
from leklek.scans.scoring import add_items
from leklek.scans.storage import write_page
from leklek.worksheets.scan_back import WorksheetPage, link_worksheet_pages


@dataclass(frozen=True)
class MarkedPage:
    result: PageResult
    # None if the uploaded image is upright already.
    rotated_jpeg: Jpeg | None
    # None for ordinary homework.
    worksheet_page: WorksheetPage | None


def complete_scan(context: AppContext, lease: Lease, account_id: UUID, pages: Sequence[MarkedPage]) -> None:
    """Store the items, score, mastery and usage in one transaction."""
    with context.create_session.begin() as session:
        # Requests also lock the account before the scan, so the two cannot deadlock.
        lock_account(session, account_id)
        scan = renew_lease(session, lease)
        if scan is None:
            return
        uploaded_keys = set(scan.page_image_keys)
        scan.pages = tuple(store_page(context.media, scan, index, page) for index, page in enumerate(pages))
        if any(page.is_readable for page in scan.pages):
            scan.status = ScanStatus.MARKED
            scan.marked_at = get_utc_now()
            link_worksheet_pages(session, scan, [page.worksheet_page for page in pages])
            add_items(session, scan, [page.result for page in pages])
            add_usage(session, account_id, Quota.SCANS, scan.accepted_at)
        else:
            scan.status = ScanStatus.UNREADABLE
    for replaced_key in uploaded_keys.difference(scan.page_image_keys):
        context.media.get_path(replaced_key).unlink(missing_ok=True)


def store_page(media: MediaStore, scan: Scan, page_index: int, page: MarkedPage) -> ScanPage:
    stored_page = scan.pages[page_index]
    if page.rotated_jpeg:
        stored_page = write_page(media, scan, page_index, page.rotated_jpeg, page.result.rotation_degrees)
    return replace(stored_page, is_readable=page.result.is_readable)


def fail_scan(context: AppContext, lease: Lease, reason: FailureReason) -> None:
    with context.create_session.begin() as session:
        if scan := renew_lease(session, lease):
            scan.status = ScanStatus.FAILED
            scan.failure_reason = reason
