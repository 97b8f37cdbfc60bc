"""Moves an installation to another database, such as from SQLite to PostgreSQL."""

from sqlalchemy import insert, select

from leklek.core.database import create_database_engine
from leklek.tables import metadata

ROWS_PER_BATCH = 1000


def copy_rows(source_url: str, target_url: str) -> int:
    """Copy every row in one transaction and return the count. Both databases must be migrated."""
    row_count = 0
    with (
        create_database_engine(source_url).connect() as source,
        create_database_engine(target_url).begin() as target,
    ):
        for table in metadata.sorted_tables:
            # A tutor reply must follow the message that it refers to, which is in the same table.
            order = [key.parent.nulls_first() for key in table.foreign_keys if key.references(table)]
            query = select(table).order_by(*order).execution_options(yield_per=ROWS_PER_BATCH)
            for rows in source.execute(query).mappings().partitions():
                target.execute(insert(table), [dict(row) for row in rows])
                row_count += len(rows)
    return row_count
