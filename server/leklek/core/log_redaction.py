"""structlog processors that keep text from requests and exceptions out of a log entry."""

from logging import LogRecord

from structlog.processors import ExceptionRenderer
from structlog.tracebacks import extract
from structlog.typing import EventDict, ExcInfo, WrappedLogger

# These log a constant template with separate arguments. Any other library may interpolate first.
TEMPLATE_LIBRARIES = {"alembic", "celery", "kombu", "uvicorn"}


def get_message_template(record: LogRecord) -> str:
    if record.name.partition(".")[0] in TEMPLATE_LIBRARIES and isinstance(record.msg, str):
        return record.msg.strip()
    return "library_message"


def redact_library_entry(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> EventDict:
    """Drop the arguments of a `logging` record, and add the source line that logged it."""
    record: LogRecord = entry["_record"]
    entry["event"] = get_message_template(record)
    entry["logger"] = record.name
    entry["source"] = f"{record.filename}:{record.lineno}"
    return entry


def describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Return each exception's type and frames, without its message or local variables."""
    return [
        {
            "type": stack.exc_type,
            "frames": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in stack.frames],
        }
        for stack in extract(*exc_info).stacks
    ]


redact_exception = ExceptionRenderer(describe_exception_chain)
