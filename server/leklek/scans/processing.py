"""One attempt at marking a scan."""

from time import perf_counter
from traceback import format_tb
from uuid import UUID

import structlog
from PIL.Image import Image

from leklek.context import AppContext
from leklek.llm.client import ModelError
from leklek.llm.slots import ModelBusyError
from leklek.marking.slots import SCAN_MODEL_SLOTS
from leklek.marking.types import PageResult
from leklek.scans.completion import MarkedPage, complete_scan, fail_scan
from leklek.scans.images import decode_image, encode_jpeg
from leklek.scans.leases import Lease, acquire_lease, release_lease, run_heartbeat
from leklek.scans.models import FailureReason, Scan
from leklek.scans.storage import read_page
from leklek.worksheets.scan_back import WorksheetPage, mark_scan_pages, recognize_worksheet_page

# Long enough for a busy model to recover, and short enough for a child who is waiting.
RETRY_DELAYS_SECONDS = (2, 5, 15)
MAX_ATTEMPT_COUNT = len(RETRY_DELAYS_SECONDS) + 1
# How often a postponed scan looks for a free model slot. Each look costs two row updates.
MODEL_BUSY_DELAY_SECONDS = 3

logger = structlog.get_logger()


def process_scan(context: AppContext, scan_id: UUID) -> None:
    lease = acquire_lease(context, scan_id)
    if lease is None:
        return
    if lease.attempt_number > MAX_ATTEMPT_COUNT:
        # The last attempt's worker died, perhaps because of this scan.
        fail_scan(context, lease, FailureReason.SERVER_ERROR)
        return
    if lease.needs_model_slot and SCAN_MODEL_SLOTS.free_count == 0:
        # Checked before OCR, whose result would be discarded again.
        postpone_scan(context, lease)
        return
    try:
        with run_heartbeat(context, lease):
            mark_leased_scan(context, lease)
    except ModelBusyError:
        postpone_scan(context, lease)
    except ModelError as error:
        logger.warning("scan_model_failed", scan_id=str(scan_id), error=str(error))
        retry_or_fail_scan(context, lease, FailureReason.MODEL_UNAVAILABLE)
    except Exception as error:
        # The exception's message may quote the child's work, so the log has only its type and stack.
        stack = "".join(format_tb(error.__traceback__))
        logger.error("scan_marking_failed", scan_id=str(scan_id), error=type(error).__name__, stack=stack)
        retry_or_fail_scan(context, lease, FailureReason.SERVER_ERROR)


def mark_leased_scan(context: AppContext, lease: Lease) -> None:
    with context.create_session() as session:
        scan = session.get_one(Scan, lease.scan_id)
        options = scan.marking_options
    start_time = perf_counter()
    images = [decode_image(read_page(context.media, scan, index)) for index in range(len(scan.pages))]
    worksheet_pages = [recognize_worksheet_page(context, scan, image) for image in images]
    results = mark_scan_pages(context.services.page_marker, images, worksheet_pages, options)
    pages = list(map(create_marked_page, images, results, worksheet_pages))
    duration_ms = round((perf_counter() - start_time) * 1000)
    logger.info("scan_pages_marked", scan_id=str(scan.id), page_count=len(pages), duration_ms=duration_ms)
    complete_scan(context, lease, scan.child.account_id, pages)


def create_marked_page(image: Image, result: PageResult, worksheet_page: WorksheetPage | None) -> MarkedPage:
    if result.rotation_degrees == 0:
        return MarkedPage(result, rotated_jpeg=None, worksheet_page=worksheet_page)
    # Pillow measures angles anticlockwise.
    return MarkedPage(
        result, encode_jpeg(image.rotate(-result.rotation_degrees, expand=True)), worksheet_page
    )


def postpone_scan(context: AppContext, lease: Lease) -> None:
    release_lease(context, lease, MODEL_BUSY_DELAY_SECONDS, is_model_busy=True)


def retry_or_fail_scan(context: AppContext, lease: Lease, reason: FailureReason) -> None:
    if lease.attempt_number < MAX_ATTEMPT_COUNT:
        release_lease(context, lease, RETRY_DELAYS_SECONDS[lease.attempt_number - 1])
    else:
        fail_scan(context, lease, reason)
