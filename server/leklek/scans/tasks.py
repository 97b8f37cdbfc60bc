from uuid import UUID

from celery import Celery
from celery.bootsteps import StartStopStep

from leklek.context import AppContext
from leklek.marking.slots import WORKER_THREAD_COUNT
from leklek.scans.leases import MARK_SCAN_TASK, requeue_overdue_scans
from leklek.scans.processing import process_scan

RECOVERY_INTERVAL_SECONDS = 10


def register_tasks(celery: Celery, context: AppContext) -> None:
    @celery.task(name=MARK_SCAN_TASK, shared=False)
    def mark_scan(scan_id: str) -> None:
        process_scan(context, UUID(scan_id))

    @celery.task(name="scans.recover_scans", shared=False)
    def recover_scans() -> None:
        requeue_overdue_scans(context)

    # A boot step runs in a worker only, although the API process registers the same tasks.
    class LoadModelsStep(StartStopStep):
        def start(self, parent: object) -> None:
            context.services.page_marker.load_models()

    # Threads share one copy of the OCR models.
    celery.conf.update(worker_pool="threads", worker_concurrency=WORKER_THREAD_COUNT)
    celery.steps["worker"].add(LoadModelsStep)
    celery.add_periodic_task(RECOVERY_INTERVAL_SECONDS, recover_scans.s())
