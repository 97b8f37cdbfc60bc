import shutil

import av
import pytest
from PIL import Image, ImageChops, ImageStat

from leklek.core.locale import Locale
from leklek.lessons.manifest import ASSET_DIRECTORY, MANIFEST_FILE_NAME, read_manifest
from lesson_renderer.rendering import (
    delete_unlisted_assets,
    list_current_lessons,
    render_lesson,
    write_manifest,
)
from lesson_renderer.script import list_script_paths

SCRIPT = """
title: {en: Ten, zh: 十}
topics: [maths.making_ten]
sections:
  idea:
    - {scene: tiles, rows: ["9 + 1 = 10"], is_poster: true}
"""


@pytest.fixture(scope="module")
def rendered_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("lessons")
    (directory / "ten.yaml").write_text(SCRIPT, encoding="utf-8")
    write_manifest([render_lesson(directory / "ten.yaml", directory)], directory)
    return directory


@pytest.fixture
def directory(rendered_directory, tmp_path):
    return shutil.copytree(rendered_directory, tmp_path / "lessons")


def list_current_names(directory):
    return [lesson.name for lesson in list_current_lessons([directory / "ten.yaml"], directory)]


def test_every_script_is_unchanged_since_its_videos_were_rendered():
    script_paths = list_script_paths()

    current_names = {lesson.name for lesson in list_current_lessons(script_paths, ASSET_DIRECTORY)}

    assert current_names == {path.stem for path in script_paths}, "run `npm run render:lessons`"


def test_a_video_opens_on_its_poster(directory):
    video = read_manifest(directory)[0].videos[Locale.ZH_HANT]

    with (
        av.open(directory / video.video_key) as container,
        Image.open(directory / video.poster_key) as poster,
    ):
        difference = ImageChops.difference(next(container.decode(video=0)).to_image(), poster.convert("RGB"))

    assert max(ImageStat.Stat(difference).mean) < 3


@pytest.mark.parametrize(
    ("script", "expected_names"),
    [(SCRIPT.replace("9 + 1", "8 + 2"), []), (f"# A comment\n{SCRIPT}", ["ten"])],
    ids=["content", "comment"],
)
def test_only_a_change_of_content_makes_a_lesson_stale(directory, script, expected_names):
    (directory / "ten.yaml").write_text(script, encoding="utf-8")

    assert list_current_names(directory) == expected_names


@pytest.mark.parametrize("file_name", ["ten.en.mp4", "ten.zh-Hant.png", MANIFEST_FILE_NAME])
def test_a_missing_file_makes_a_lesson_stale(directory, file_name):
    (directory / file_name).unlink()

    assert list_current_names(directory) == []


def test_the_assets_of_a_removed_lesson_are_deleted(directory):
    expected_paths = set(directory.iterdir())
    (directory / "removed.en.mp4").touch()

    delete_unlisted_assets(read_manifest(directory), directory)

    assert set(directory.iterdir()) == expected_paths
