"""structlog processors that keep text from requests and exceptions out of a log entry."""

from collections.abc import Mapping
from logging import LogRecord

from structlog.processors import ExceptionRenderer
from structlog.tracebacks import extract
from structlog.typing import EventDict, ExcInfo, WrappedLogger

# These log a constant template with separate arguments. Any other library may interpolate first.
TEMPLATE_LIBRARIES = {"alembic", "celery", "kombu", "uvicorn"}
REDACTED_ARGUMENT = "*"


def redact_argument(argument: object) -> object:
    return argument if isinstance(argument, int | float) else REDACTED_ARGUMENT


def format_redacted_message(record: LogRecord) -> str:
    if record.name.partition(".")[0] not in TEMPLATE_LIBRARIES or not isinstance(record.msg, str):
        return "library_message"
    if not record.args:
        return record.msg
    if isinstance(record.args, Mapping):
        return record.msg % {name: redact_argument(value) for name, value in record.args.items()}
    return record.msg % tuple(redact_argument(value) for value in record.args)


def redact_library_entry(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> EventDict:
    """Replace the message of a `logging` record, and add the source line at which to look it up."""
    record: LogRecord = entry["_record"]
    entry["event"] = format_redacted_message(record).strip()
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
