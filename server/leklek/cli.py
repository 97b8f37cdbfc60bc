"""The `leklek` command. Each subcommand imports only what it needs, to start quickly."""

import json
from pathlib import Path
from typing import Annotated

import typer

from leklek.core.locale import Locale
from leklek.core.school import Grade, Subject

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    from leklek.core.migrations import upgrade_database
    from leklek.settings import StorageSettings

    upgrade_database(StorageSettings().database_url)


@cli.command("import-database")
def import_database(source_url: str) -> None:
    """Copy every row from SOURCE_URL into the empty, migrated database at DATABASE_URL."""
    from leklek.database_copy import copy_rows
    from leklek.settings import StorageSettings

    typer.echo(f"Copied {copy_rows(source_url, StorageSettings().database_url)} rows.")


@cli.command("openapi")
def write_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document."""
    from leklek.app import create_api

    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")


@cli.command("mark")
def mark_images(
    image_paths: Annotated[list[Path], typer.Argument(metavar="IMAGE...", exists=True, dir_okay=False)],
    subject: Annotated[Subject, typer.Option(case_sensitive=False)],
    grade: Annotated[Grade, typer.Option(case_sensitive=False)],
) -> None:
    """Mark each image and print one JSON line for it. Uses a model if MODEL_BASE_URL is set."""
    from pydantic import ValidationError

    from leklek.llm.client import ModelError, load_optional_model_client
    from leklek.marking.command import InvalidImageError, mark_image_file
    from leklek.marking.page import load_models
    from leklek.marking.types import MarkingOptions

    options = MarkingOptions(subject, grade, Locale.EN)
    try:
        model_client = load_optional_model_client()
    except ValidationError:
        raise typer.BadParameter("MODEL_BASE_URL also requires MODEL_NAME and MODEL_API_KEY.") from None
    load_models()
    has_failure = False
    for image_path in image_paths:
        try:
            typer.echo(mark_image_file(image_path, options, model_client).model_dump_json())
        except (InvalidImageError, ModelError) as error:
            typer.echo(f"Cannot mark {image_path}: {error}", err=True)
            has_failure = True
    if has_failure:
        raise typer.Exit(1)
