from celery import Celery

from leklek.context import AppContext


def register_tasks(celery: Celery, context: AppContext) -> None:
    """Register this domain's tasks and their schedules."""
