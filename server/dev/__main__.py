"""`python -m dev`: the processes that `npm run dev` starts."""

import typer
import uvicorn

from dev.entry import app, celery, dev_settings, services, settings
from dev.seed.registry import DEMO_FAMILIES, seed_demo_families
from leklek.core.migrations import upgrade_database

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_database() -> None:
    upgrade_database(settings.database_url)


@cli.command("prepare")
def prepare_database() -> None:
    """Migrate, seed the demo families and print how to sign in."""
    migrate_database()
    seed_demo_families(app.state.context)
    print("\nTest logins. The code appears on screen and here; any new phone or e-mail works too.")
    for family in DEMO_FAMILIES:
        print(f"  {family.email:<24}{family.description}")
    if services.model_client:
        print("Model: configured\n")
    else:
        print("Model: not configured, so only calculations and practice sheets are marked\n")


@cli.command("api")
def run_api() -> None:
    uvicorn.run(app, host=dev_settings.api_host, port=dev_settings.api_port, log_config=None)


@cli.command("worker")
def run_worker() -> None:
    schedule_path = dev_settings.data_directory / "beat-schedule"
    celery.worker_main(["--quiet", "worker", "--beat", f"--schedule={schedule_path}"])


if __name__ == "__main__":
    cli()
