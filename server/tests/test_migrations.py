import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from leklek.core.migrations import create_alembic_config, upgrade_database
from leklek.tables import metadata


@pytest.fixture
def migrated_engine(context):
    metadata.drop_all(context.engine)
    with context.engine.begin() as connection:
        connection.execute(text("DROP TABLE IF EXISTS alembic_version"))
    upgrade_database(context.settings.database_url)
    return context.engine


def test_migrated_schema_matches_the_models(migrated_engine):
    with migrated_engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []


def test_downgrade_removes_every_table(migrated_engine, settings):
    command.downgrade(create_alembic_config(settings.database_url), "base")

    assert inspect(migrated_engine).get_table_names() == ["alembic_version"]
