"""The `leklek` command. Each subcommand imports only what it needs, to start quickly."""

import json
from pathlib import Path

import typer

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    from leklek.core.migrations import upgrade_database
    from leklek.settings import StorageSettings

    upgrade_database(StorageSettings().database_url)


@cli.command("openapi")
def write_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document."""
    from leklek.app import create_api

    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
