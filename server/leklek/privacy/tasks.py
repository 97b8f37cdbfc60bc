from celery import Celery
from celery.schedules import crontab

from leklek.context import AppContext
from leklek.privacy import purge

# Unlike an interval, a crontab does not start again each time that the scheduler does.
PURGE_SCHEDULE = crontab(minute="5")


def register_tasks(celery: Celery, context: AppContext) -> None:
    @celery.task(name="privacy.purge_due_accounts", shared=False)
    def purge_due_accounts() -> None:
        purge.purge_due_accounts(context)

    celery.add_periodic_task(PURGE_SCHEDULE, purge_due_accounts.s())
