"""Accepting a scan for marking, by upload or by retry."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from leklek.accounts.models import Account
from leklek.accounts.service import lock_account
from leklek.children.service import get_active_child
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.media import MediaStore
from leklek.core.rate_limits import enforce_rate_limit
from leklek.quotas.service import require_quota
from leklek.quotas.tiers import Quota
from leklek.scans.images import Jpeg, normalize_page
from leklek.scans.leases import REQUEUE_TIMEOUT, enqueue_marking
from leklek.scans.models import Scan, ScanStatus
from leklek.scans.repository import find_scan, get_scan
from leklek.scans.schemas import ScanUpload
from leklek.scans.storage import get_scan_prefix, write_page

MAX_PAGE_COUNT = 4


def submit_scan(session: Session, context: AppContext, account: Account, upload: ScanUpload) -> Scan:
    """Store the upload and queue it. A repeat of an accepted upload returns the existing scan."""
    if len(upload.pages) > MAX_PAGE_COUNT:
        message = f"pages has {len(upload.pages)} files; the limit is {MAX_PAGE_COUNT}"
        raise ApiError(ErrorCode.TOO_MANY_PAGES, message)
    if existing_scan := find_scan(session, account, upload.id):
        return existing_scan
    enforce_scan_limit(context, account)
    jpegs = [normalize_page(page.file, page_index) for page_index, page in enumerate(upload.pages)]

    lock_account(session, account.id)
    # A parallel repeat may have been stored while the pages were decoded.
    if existing_scan := find_scan(session, account, upload.id):
        return existing_scan
    scan = insert_scan(session, account, upload)
    store_pages(context.media, scan, jpegs)
    session.commit()
    enqueue_marking(context, scan.id)
    return scan


def retry_scan(session: Session, context: AppContext, account: Account, scan_id: UUID) -> Scan:
    """Queue a failed scan again. Any other scan is returned unchanged, so a repeat is harmless."""
    enforce_scan_limit(context, account)
    lock_account(session, account.id)
    scan = get_scan(session, account, scan_id)
    if scan.status is not ScanStatus.FAILED:
        return scan
    get_active_child(session, account, scan.child_id)
    require_quota(session, account, Quota.SCANS)
    start_processing(scan)
    session.commit()
    enqueue_marking(context, scan.id)
    return scan


def enforce_scan_limit(context: AppContext, account: Account) -> None:
    """Call it before `lock_account`, because it can wait for Redis."""
    rate = context.settings.scan_limit_per_account
    try:
        enforce_rate_limit(context.services.rate_limiter, rate, "scans", str(account.id))
    except ApiError as error:
        # Scans are accepted while Redis is down, and queued once it is back.
        if error.code is not ErrorCode.SERVICE_UNAVAILABLE:
            raise


def insert_scan(session: Session, account: Account, upload: ScanUpload) -> Scan:
    child = get_active_child(session, account, upload.child_id)
    require_quota(session, account, Quota.SCANS)
    scan = Scan(id=upload.id, child=child, subject=upload.subject, pages=(), items=[])
    start_processing(scan)
    session.add(scan)
    try:
        session.flush()
    except IntegrityError:
        raise ApiError(ErrorCode.NOT_FOUND, f"scan id {upload.id} is not available") from None
    return scan


def store_pages(media: MediaStore, scan: Scan, jpegs: list[Jpeg]) -> None:
    try:
        scan.pages = tuple(write_page(media, scan, page_index, jpeg) for page_index, jpeg in enumerate(jpegs))
    except OSError:
        media.delete_prefix(get_scan_prefix(scan))
        raise


def start_processing(scan: Scan) -> None:
    scan.status = ScanStatus.PROCESSING
    scan.failure_reason = None
    scan.accepted_at = get_utc_now()
    scan.attempt_count = 0
    scan.lease_id = None
    scan.requeue_at = scan.accepted_at + REQUEUE_TIMEOUT
