"""Queue state, kept in the scan's row because a broker can lose or repeat a task.

A `processing` scan either waits (`lease_id` is null) or is leased to one worker, whose heartbeat
keeps postponing `requeue_at`. Once `requeue_at` passes, the scan's task is published again.
Only a lease counts as an attempt, so waiting in a backlog uses none.
"""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Update, update
from sqlalchemy.orm import Session

from leklek.context import AppContext
from leklek.core.clock import get_utc_now
from leklek.scans.models import Scan, ScanStatus

MARK_SCAN_TASK = "scans.mark_scan"
HEARTBEAT_INTERVAL_SECONDS = 5
# Four missed heartbeats. A task published again too early is harmless: it finds no lease to take.
REQUEUE_TIMEOUT = timedelta(seconds=20)
# The heartbeat stops after this, because a thread that hangs cannot be killed.
MAX_ATTEMPT_DURATION = timedelta(minutes=5)


@dataclass(frozen=True)
class Lease:
    id: UUID
    scan_id: UUID
    attempt_number: int
    # Whether an earlier attempt was postponed because the model was busy.
    needs_model_slot: bool


def update_processing_scans() -> Update:
    return update(Scan).filter_by(status=ScanStatus.PROCESSING).execution_options(synchronize_session=False)


def enqueue_marking(context: AppContext, scan_id: UUID, delay_seconds: float = 0) -> None:
    """Publish the scan's task. Commit its row first, or the worker may not see it."""
    context.services.task_queue.enqueue_task(MARK_SCAN_TASK, str(scan_id), delay_seconds=delay_seconds)


def acquire_lease(context: AppContext, scan_id: UUID) -> Lease | None:
    """Return `None` if the scan is finished, deleted or leased to another worker."""
    lease_id = uuid4()
    with context.create_session.begin() as session:
        scan = session.scalar(
            update_processing_scans()
            .filter_by(id=scan_id, lease_id=None)
            .values(
                lease_id=lease_id,
                attempt_count=Scan.attempt_count + 1,
                requeue_at=get_utc_now() + REQUEUE_TIMEOUT,
            )
            .returning(Scan)
        )
    return None if scan is None else Lease(lease_id, scan_id, scan.attempt_count, scan.needs_model_slot)


def renew_lease(session: Session, lease: Lease) -> Scan | None:
    """Return the scan, locked until the transaction ends, or `None` if the lease is lost."""
    return session.scalar(
        update_processing_scans()
        .filter_by(id=lease.scan_id, lease_id=lease.id)
        .values(requeue_at=get_utc_now() + REQUEUE_TIMEOUT)
        .returning(Scan)
    )


def release_lease(
    context: AppContext, lease: Lease, delay_seconds: float, *, is_model_busy: bool = False
) -> None:
    """Return the scan to the queue for `delay_seconds`. With `is_model_busy`, the attempt does not count."""
    with context.create_session.begin() as session:
        scan = renew_lease(session, lease)
        if scan is None:
            return
        if is_model_busy:
            scan.needs_model_slot = True
            scan.attempt_count -= 1
        scan.lease_id = None
        scan.requeue_at = get_utc_now() + timedelta(seconds=delay_seconds) + REQUEUE_TIMEOUT
    enqueue_marking(context, lease.scan_id, delay_seconds)


@contextmanager
def run_heartbeat(
    context: AppContext, lease: Lease, interval_seconds: float = HEARTBEAT_INTERVAL_SECONDS
) -> Iterator[None]:
    """Renew `lease` from a background thread while the block runs."""
    stop_event = threading.Event()
    deadline = get_utc_now() + MAX_ATTEMPT_DURATION

    def renew_until_stopped() -> None:
        while not stop_event.wait(interval_seconds) and get_utc_now() < deadline:
            with context.create_session.begin() as session:
                renew_lease(session, lease)

    thread = threading.Thread(target=renew_until_stopped, daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()


def requeue_overdue_scans(context: AppContext) -> None:
    """Publish the task of each scan whose worker died or whose task may be lost."""
    now = get_utc_now()
    with context.create_session.begin() as session:
        scan_ids = session.scalars(
            update_processing_scans()
            .where(Scan.requeue_at <= now)
            .values(lease_id=None, requeue_at=now + REQUEUE_TIMEOUT)
            .returning(Scan.id)
        ).all()
    for scan_id in scan_ids:
        enqueue_marking(context, scan_id)
