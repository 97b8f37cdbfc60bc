"""Long polling for the end of marking. A waiting request holds no thread or database connection."""

from datetime import datetime, timedelta
from uuid import UUID

import anyio
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from leklek.accounts.models import Account
from leklek.children.models import Child
from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.scans.models import Scan, ScanStatus
from leklek.scans.repository import get_scan
from leklek.scans.responses import create_scan_response
from leklek.scans.schemas import ScanResponse

# Adds 25 ms to the average result, for one primary key look-up per interval.
MIN_INTERVAL_SECONDS = 0.05
MAX_INTERVAL_SECONDS = 2.0
# The interval as a share of the scan's wait so far. In a backlog, look-ups would take the CPU from OCR.
INTERVAL_RATIO = 0.05


async def wait_for_scan(
    context: AppContext, account: Account, scan_id: UUID, timeout_seconds: float
) -> ScanResponse:
    """Return the scan as soon as it is not `processing`, or after `timeout_seconds`."""
    with anyio.move_on_after(timeout_seconds):
        while accepted_at := await run_in_threadpool(find_processing_start, context, account, scan_id):
            await anyio.sleep(compute_interval_seconds(get_utc_now() - accepted_at))
    return await run_in_threadpool(load_scan_response, context, account, scan_id)


def compute_interval_seconds(elapsed: timedelta) -> float:
    return min(max(elapsed.total_seconds() * INTERVAL_RATIO, MIN_INTERVAL_SECONDS), MAX_INTERVAL_SECONDS)


def find_processing_start(context: AppContext, account: Account, scan_id: UUID) -> datetime | None:
    """Return `None` unless the scan is `processing`."""
    query = (
        select(Scan.accepted_at).join(Scan.child).where(Scan.id == scan_id, Child.account_id == account.id)
    )
    with context.create_session() as session:
        return session.scalar(query.where(Scan.status == ScanStatus.PROCESSING))


def load_scan_response(context: AppContext, account: Account, scan_id: UUID) -> ScanResponse:
    with context.create_session() as session:
        return create_scan_response(session, get_scan(session, account, scan_id))
