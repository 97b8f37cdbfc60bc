from typing import Annotated

import typer
from rich.progress import track

from leklek.lessons.manifest import ASSET_DIRECTORY
from lesson_renderer.rendering import (
    delete_unlisted_assets,
    list_current_lessons,
    render_lessons,
    write_manifest,
)
from lesson_renderer.script import list_script_paths


def update_lessons(
    is_forced: Annotated[bool, typer.Option("--all", help="Render unchanged scripts too.")] = False,
    process_count: Annotated[int, typer.Option("--processes", min=1)] = 2,
) -> None:
    """Render the lessons that are missing or whose script has changed."""
    script_paths = list_script_paths()
    lessons = [] if is_forced else list_current_lessons(script_paths, ASSET_DIRECTORY)
    current_names = {lesson.name for lesson in lessons}
    stale_paths = [path for path in script_paths if path.stem not in current_names]
    rendered_lessons = render_lessons(stale_paths, ASSET_DIRECTORY, process_count)
    try:
        for lesson in track(rendered_lessons, "Rendering lessons", total=len(stale_paths)):
            lessons.append(lesson)
    finally:
        # An interrupted run keeps the lessons that it finished.
        write_manifest(lessons, ASSET_DIRECTORY)
    delete_unlisted_assets(lessons, ASSET_DIRECTORY)
    typer.echo(f"{len(stale_paths)} rendered, {len(current_names)} already up to date.")


if __name__ == "__main__":
    typer.run(update_lessons)
