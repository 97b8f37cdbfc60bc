from celery import Celery

import leklek.tables  # noqa: F401  Foreign keys resolve only once every model is imported.
from leklek.auth import tasks as auth_tasks
from leklek.billing import tasks as billing_tasks
from leklek.context import AppContext
from leklek.privacy import tasks as privacy_tasks
from leklek.scans import tasks as scans_tasks


def register_all_tasks(celery: Celery, context: AppContext) -> None:
    auth_tasks.register_tasks(celery, context)
    billing_tasks.register_tasks(celery, context)
    privacy_tasks.register_tasks(celery, context)
    scans_tasks.register_tasks(celery, context)
