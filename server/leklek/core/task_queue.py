from typing import Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

# Without it, publishing to a frozen Redis blocks a request for over 40 s.
BROKER_TIMEOUT_SECONDS = 2

logger = structlog.get_logger()


class TaskQueue(Protocol):
    def enqueue_task(self, task_name: str, *arguments: str, delay_seconds: float = 0) -> None:
        """Publish a task. Delivery is not guaranteed, so a periodic task must recover from the database."""

    def is_reachable(self) -> bool: ...


class CeleryTaskQueue:
    def __init__(self, celery: Celery) -> None:
        self.celery = celery

    def enqueue_task(self, task_name: str, *arguments: str, delay_seconds: float = 0) -> None:
        try:
            self.celery.send_task(task_name, arguments, countdown=delay_seconds)
        except OperationalError:
            logger.warning("task_publish_failed", task_name=task_name)

    def is_reachable(self) -> bool:
        try:
            with self.celery.connection_for_write() as connection:
                connection.ensure_connection(max_retries=0)
        except OperationalError:
            return False
        return True


def create_celery(broker_url: str) -> Celery:
    celery = Celery("leklek", broker=broker_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
    )
    return celery


def create_redis_celery(redis_url: str) -> Celery:
    celery = create_celery(redis_url)
    celery.conf.broker_transport_options = {
        "socket_timeout": BROKER_TIMEOUT_SECONDS,
        "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        "max_retries": 0,
    }
    return celery
