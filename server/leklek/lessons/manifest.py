"""The index of rendered lessons, which the lesson renderer writes beside the videos and posters."""

from enum import StrEnum
from functools import cache
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from leklek.core.locale import Locale

ASSET_DIRECTORY = Path(__file__).parent / "assets"
MANIFEST_FILE_NAME = "manifest.json"


class LessonSection(StrEnum):
    IDEA = "idea"
    EXAMPLE = "example"
    MISTAKE = "mistake"
    RECAP = "recap"


class Caption(BaseModel):
    section: LessonSection
    start_seconds: float
    text: str


class LessonVideo(BaseModel):
    title: str
    # Both keys are file names in the asset directory.
    video_key: str
    poster_key: str
    duration_seconds: float
    captions: list[Caption]


class Lesson(BaseModel):
    name: str
    topic_codes: list[str]
    script_hash: str
    videos: dict[Locale, LessonVideo]


MANIFEST_ADAPTER = TypeAdapter(list[Lesson])


def read_manifest(directory: Path) -> list[Lesson]:
    return MANIFEST_ADAPTER.validate_json((directory / MANIFEST_FILE_NAME).read_bytes())


@cache
def _load_lessons_by_topic() -> dict[str, Lesson]:
    return {code: lesson for lesson in read_manifest(ASSET_DIRECTORY) for code in lesson.topic_codes}


def find_lesson(topic_code: str) -> Lesson | None:
    return _load_lessons_by_topic().get(topic_code)
