"""Renders scripts into a directory of videos, posters and their manifest."""

from collections.abc import Iterator
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path

import cv2

from leklek.core.locale import Locale
from leklek.lessons.manifest import MANIFEST_ADAPTER, MANIFEST_FILE_NAME, Lesson, LessonVideo, read_manifest
from lesson_renderer.drawing.canvas import draw_still
from lesson_renderer.script import Script, compute_script_hash, load_script
from lesson_renderer.storyboard import Storyboard
from lesson_renderer.video import write_video

VIDEO_SUFFIX = ".mp4"
POSTER_SUFFIX = ".png"


def _render_video(script: Script, output_directory: Path) -> LessonVideo:
    storyboard = Storyboard(script)
    video = LessonVideo(
        title=script.title,
        video_key=f"{script.name}.{script.locale}{VIDEO_SUFFIX}",
        poster_key=f"{script.name}.{script.locale}{POSTER_SUFFIX}",
        duration_seconds=storyboard.duration_seconds,
        captions=storyboard.captions,
    )
    write_video(storyboard, output_directory / video.video_key)
    poster = draw_still(storyboard.background, storyboard.poster.list_actors())
    poster.quantize().save(output_directory / video.poster_key)
    return video


def render_lesson(script_path: Path, output_directory: Path) -> Lesson:
    scripts = [load_script(script_path, locale) for locale in Locale]
    return Lesson(
        name=script_path.stem,
        topic_codes=scripts[0].topic_codes,
        script_hash=compute_script_hash(script_path),
        videos={script.locale: _render_video(script, output_directory) for script in scripts},
    )


def render_lessons(script_paths: list[Path], output_directory: Path, process_count: int) -> Iterator[Lesson]:
    with ProcessPoolExecutor(process_count, initializer=cv2.setNumThreads, initargs=(1,)) as executor:
        yield from executor.map(partial(render_lesson, output_directory=output_directory), script_paths)


def _list_asset_keys(lesson: Lesson) -> list[str]:
    return [key for video in lesson.videos.values() for key in (video.video_key, video.poster_key)]


def list_current_lessons(script_paths: list[Path], directory: Path) -> list[Lesson]:
    """Return the lessons in `directory` whose files all exist and whose script has not changed."""
    if not (directory / MANIFEST_FILE_NAME).exists():
        return []
    hashes = {path.stem: compute_script_hash(path) for path in script_paths}
    return [
        lesson
        for lesson in read_manifest(directory)
        if lesson.script_hash == hashes.get(lesson.name)
        and all((directory / key).exists() for key in _list_asset_keys(lesson))
    ]


def write_manifest(lessons: list[Lesson], directory: Path) -> None:
    content = MANIFEST_ADAPTER.dump_json(sorted(lessons, key=lambda lesson: lesson.name), indent=2)
    (directory / MANIFEST_FILE_NAME).write_bytes(content + b"\n")


def delete_unlisted_assets(lessons: list[Lesson], directory: Path) -> None:
    listed_keys = {key for lesson in lessons for key in _list_asset_keys(lesson)}
    for path in directory.iterdir():
        if path.suffix in (VIDEO_SUFFIX, POSTER_SUFFIX) and path.name not in listed_keys:
            path.unlink()
