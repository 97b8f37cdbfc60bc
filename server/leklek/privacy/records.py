"""An account's rows as JSON. Tables come from the metadata, so a new one is exported by default."""

from typing import IO
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Table, select
from sqlalchemy.orm import Session

from leklek.tables import metadata

# Credentials and the purge's own state, which say nothing about a family.
EXCLUDED_TABLE_NAMES = {"auth_sessions", "pending_media_purges", "pin_lockouts", "sign_in_codes"}
SECRET_COLUMN_NAMES = {
    "accounts.parent_pin_hash",
    "scans.lease_id",
    "subscriptions.purchase_token",
    # Google Play identifies a subscription by its purchase token.
    "subscriptions.replaced_subscription_id",
    "subscriptions.subscription_id",
}
# Those that a table has put its rows in reading order.
SORT_COLUMN_NAMES = ("child_id", "scan_id", "question_item_id", "position", "created_at")
BATCH_ROW_COUNT = 200
ROW_ADAPTER = TypeAdapter(dict[str, object])


def list_exported_tables() -> list[Table]:
    return [table for table in metadata.sorted_tables if table.name not in EXCLUDED_TABLE_NAMES]


def create_owner_filter(table: Table, account_id: UUID) -> ColumnElement[bool]:
    """Match the rows of `table` whose chain of required foreign keys ends at `account_id`."""
    if table.name == "accounts":
        return table.c.id == account_id
    for column in table.columns:
        if column.foreign_keys and not column.nullable:
            parent_key = next(iter(column.foreign_keys)).column
            return column.in_(select(parent_key).where(create_owner_filter(parent_key.table, account_id)))
    raise ValueError(f"table {table.name} has no required foreign key that leads to accounts")


def write_records(session: Session, table: Table, account_id: UUID, output_file: IO[bytes]) -> None:
    """Write the account's rows of `table` as a JSON array, holding one batch in memory at a time."""
    statement = (
        select(*(column for column in table.columns if str(column) not in SECRET_COLUMN_NAMES))
        .where(create_owner_filter(table, account_id))
        .order_by(*(table.c[name] for name in SORT_COLUMN_NAMES if name in table.c))
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    output_file.write(b"[")
    for index, row in enumerate(session.execute(statement).mappings()):
        output_file.write(b",\n" if index else b"\n")
        output_file.write(ROW_ADAPTER.dump_json(dict(row), indent=2, by_alias=False))
    output_file.write(b"\n]\n")
