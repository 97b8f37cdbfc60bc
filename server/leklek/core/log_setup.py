"""One JSON line per entry on standard error, for Leklek's loggers and every library's."""

import logging
from typing import Any

import structlog
from celery import Task, signals
from structlog.contextvars import bind_contextvars, clear_contextvars, get_contextvars, merge_contextvars
from structlog.stdlib import ProcessorFormatter
from structlog.typing import Processor

from leklek.core.log_redaction import redact_exception, redact_library_entry

SHARED_PROCESSORS: list[Processor] = [
    merge_contextvars,
    structlog.stdlib.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    redact_exception,
]


def configure_logging(level: int = logging.INFO) -> None:
    """Call it once, from an entry point."""
    structlog.configure(
        processors=[*SHARED_PROCESSORS, ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        ProcessorFormatter(
            use_get_message=False,
            foreign_pre_chain=[*SHARED_PROCESSORS, redact_library_entry],
            processors=[ProcessorFormatter.remove_processors_meta, structlog.processors.JSONRenderer()],
        )
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    redirect_uvicorn_loggers()
    connect_celery_signals()


def redirect_uvicorn_loggers() -> None:
    server_logger = logging.getLogger("uvicorn")
    server_logger.handlers.clear()
    server_logger.propagate = True
    # The access log holds client addresses and query strings. RequestLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").disabled = True


def connect_celery_signals() -> None:
    signals.setup_logging.connect(keep_root_handler)
    signals.before_task_publish.connect(forward_request_id)
    signals.task_prerun.connect(bind_task_context)


def keep_root_handler(**_arguments: object) -> None:
    """Celery installs its own handlers unless `setup_logging` has a receiver."""


def forward_request_id(headers: dict[str, object], **_arguments: object) -> None:
    headers["request_id"] = get_contextvars().get("request_id")


def bind_task_context(task_id: str, task: "Task[Any, Any]", **_arguments: object) -> None:
    """Log a task under the request that queued it, and a scheduled task under its own id."""
    clear_contextvars()
    bind_contextvars(request_id=task.request.get("request_id") or task_id, task_name=task.name)
