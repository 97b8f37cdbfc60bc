"""Long polling for the end of marking. A waiting request holds no thread or database connection."""

from uuid import UUID

import anyio
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from leklek.accounts.models import Account
from leklek.children.models import Child
from leklek.context import AppContext
from leklek.scans.models import Scan, ScanStatus
from leklek.scans.repository import get_scan
from leklek.scans.responses import create_scan_response
from leklek.scans.schemas import ScanResponse

# Adds 50 ms to the average result, for one primary key look-up per interval.
STATUS_INTERVAL_SECONDS = 0.1


async def wait_for_scan(
    context: AppContext, account: Account, scan_id: UUID, timeout_seconds: float
) -> ScanResponse:
    """Return the scan as soon as it is not `processing`, or after `timeout_seconds`."""
    with anyio.move_on_after(timeout_seconds):
        while await run_in_threadpool(is_processing, context, account, scan_id):
            await anyio.sleep(STATUS_INTERVAL_SECONDS)
    return await run_in_threadpool(load_scan_response, context, account, scan_id)


def is_processing(context: AppContext, account: Account, scan_id: UUID) -> bool:
    query = select(Scan.status).join(Scan.child).where(Scan.id == scan_id, Child.account_id == account.id)
    with context.create_session() as session:
        return session.scalar(query) is ScanStatus.PROCESSING


def load_scan_response(context: AppContext, account: Account, scan_id: UUID) -> ScanResponse:
    with context.create_session() as session:
        return create_scan_response(session, get_scan(session, account, scan_id))
