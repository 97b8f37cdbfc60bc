import os
from typing import Literal

from alembic import context
from sqlalchemy import NullPool, TypeDecorator, create_engine

from leklek.tables import metadata


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render a TypeDecorator as its storage type, so that a revision imports no application code."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{type(item.impl).__name__}()"
    return False


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
    # Not create_database_engine: with foreign_keys on, a SQLite batch rebuild cascade-deletes child rows.
    engine = create_engine(database_url, poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(
            connection=connection, target_metadata=metadata, render_as_batch=True, render_item=render_item
        )
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
