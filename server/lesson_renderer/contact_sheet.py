"""Writes contact sheets for reviewing scripts without encoding a video.

Usage: python -m lesson_renderer.contact_sheet OUTPUT_DIRECTORY [SCRIPT_PATH...]
"""

import math
from pathlib import Path
from typing import Annotated

import typer
from PIL import Image

from leklek.core.locale import Locale
from lesson_renderer.drawing.canvas import draw_still
from lesson_renderer.script import list_script_paths, load_script
from lesson_renderer.storyboard import Storyboard

COLUMN_COUNT = 8
THUMBNAIL_SIZE_PX = 240
MOTION_PROGRESS = 0.65


def draw_contact_sheet(storyboard: Storyboard) -> Image.Image:
    """Show every change of the stage twice: in mid-motion, and at rest."""
    frames = []
    previous_stage = storyboard.poster.stage
    for shot in storyboard.shots:
        if shot.keyframe.stage and shot.keyframe.stage is not previous_stage:
            frames.append(shot.transition.sample_actors(MOTION_PROGRESS * shot.transition.duration_seconds))
            frames.append(shot.keyframe.list_actors())
        previous_stage = shot.keyframe.stage
    row_count = math.ceil(len(frames) / COLUMN_COUNT)
    sheet = Image.new("RGB", (COLUMN_COUNT * THUMBNAIL_SIZE_PX, row_count * THUMBNAIL_SIZE_PX))
    for index, actors in enumerate(frames):
        row, column = divmod(index, COLUMN_COUNT)
        thumbnail = draw_still(storyboard.background, actors)
        thumbnail.thumbnail((THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX), Image.Resampling.BOX)
        sheet.paste(thumbnail, (column * THUMBNAIL_SIZE_PX, row * THUMBNAIL_SIZE_PX))
    return sheet


def write_contact_sheets(
    output_directory: Path, script_paths: Annotated[list[Path] | None, typer.Argument()] = None
) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for path in script_paths or list_script_paths():
        for locale in Locale:
            sheet = draw_contact_sheet(Storyboard(load_script(path, locale)))
            sheet.save(output_directory / f"{path.stem}.{locale}.jpg", quality=90)


if __name__ == "__main__":
    typer.run(write_contact_sheets)
