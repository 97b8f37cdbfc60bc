import enum
from datetime import UTC, datetime
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import JSON, DateTime, Dialect, Engine, Enum, MetaData, TypeDecorator, create_engine, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.orm import DeclarativeBase

CONNECTION_POOL_SIZE = 15
# Headroom for streams and tasks, which open short sessions outside the request dependency.
CONNECTION_POOL_OVERFLOW = 10
SQLITE_BUSY_TIMEOUT_MS = 30_000


class UtcDateTime(TypeDecorator[datetime]):
    """Aware datetimes stored as naive UTC, because SQLite drops an offset without converting it."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class TypedJson(TypeDecorator[Any]):
    """A JSON column validated as `value_type`. Assign a new value; in-place changes are not tracked."""

    impl = JSON
    cache_ok = True

    def __init__(self, value_type: type[object]) -> None:
        super().__init__(none_as_null=True)
        self.value_type = value_type
        self._adapter: TypeAdapter[object] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self._adapter.dump_python(value, mode="json", by_alias=False)

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self._adapter.validate_python(value)


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        datetime: UtcDateTime,
        enum.StrEnum: Enum(enum.StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
    }


def configure_sqlite_connection(connection: DBAPIConnection, _connection_record: object) -> None:
    cursor = connection.cursor()
    cursor.execute(f"PRAGMA busy_timeout = {SQLITE_BUSY_TIMEOUT_MS}")
    cursor.execute("PRAGMA journal_mode = WAL")
    cursor.execute("PRAGMA foreign_keys = ON")
    # Otherwise a deleted row stays readable in the file's free pages.
    cursor.execute("PRAGMA secure_delete = ON")
    cursor.close()


def create_database_engine(database_url: str) -> Engine:
    # hide_parameters keeps names and messages out of exception text, and so out of the logs.
    engine = create_engine(
        database_url,
        pool_size=CONNECTION_POOL_SIZE,
        max_overflow=CONNECTION_POOL_OVERFLOW,
        pool_pre_ping=True,
        hide_parameters=True,
    )
    if engine.dialect.name == "sqlite":
        event.listen(engine, "connect", configure_sqlite_connection)
    return engine
