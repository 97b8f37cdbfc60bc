import json
from dataclasses import astuple

import pytest
from PIL import ExifTags, Image
from typer.testing import CliRunner

from dev.samples import SAMPLE_DIRECTORY
from leklek.cli import cli
from leklek.marking.command import load_image, undo_rotation
from leklek.marking.types import BoundingBox
from tests.fixtures.fake_model import HttpError

WALL_PATH = SAMPLE_DIRECTORY / "blank-wall.jpg"


def run_mark(*image_paths, subject="maths", grade="P3", **environment):
    arguments = ["mark", *map(str, image_paths), "--subject", subject, "--grade", grade]
    return CliRunner().invoke(cli, arguments, env={"MODEL_BASE_URL": None, "MODEL_NAME": None, **environment})


def measure_content_bbox(image):
    left, top, right, bottom = image.getbbox()
    width, height = image.size
    return BoundingBox(left / width, top / height, (right - left) / width, (bottom - top) / height)


def test_prints_one_json_line_per_image():
    result = run_mark(SAMPLE_DIRECTORY / "maths-p3-ten-questions.jpg", WALL_PATH)

    worksheet, wall = map(json.loads, result.stdout.splitlines())
    assert (worksheet["file"], worksheet["status"]) == ("maths-p3-ten-questions.jpg", "marked")
    assert {"studentAnswer": "73", "correctAnswer": "83"}.items() <= worksheet["items"][2].items()
    assert (wall["status"], wall["items"]) == ("unreadable", [])


def test_subject_and_grade_ignore_letter_case():
    assert run_mark(WALL_PATH, subject="Maths", grade="p3").exit_code == 0


def test_missing_file_is_named():
    result = run_mark("missing.jpg")

    assert "'missing.jpg' does not exist" in result.stderr


@pytest.mark.parametrize("content", [b"", b"plain text", WALL_PATH.read_bytes()[:2000]], ids=len)
def test_invalid_image_is_reported_and_the_others_are_still_marked(tmp_path, content):
    invalid_path = tmp_path / "invalid.jpg"
    invalid_path.write_bytes(content)

    result = run_mark(invalid_path, WALL_PATH)

    assert result.exit_code == 1
    assert "invalid.jpg: not an image file, or truncated" in result.stderr
    assert json.loads(result.stdout)["file"] == "blank-wall.jpg"


def test_failure_of_the_configured_model_is_reported(fake_model):
    fake_model.queue_replies(HttpError(401))

    result = run_mark(
        SAMPLE_DIRECTORY / "english-p3-past-tense.jpg",
        subject="english",
        MODEL_BASE_URL=fake_model.url,
        MODEL_NAME="fake-model",
        MODEL_API_KEY="fake-key",
    )

    assert "model request failed with HTTP 401" in result.stderr


def test_incomplete_model_settings_are_named(fake_model):
    assert "MODEL_NAME" in run_mark(WALL_PATH, MODEL_BASE_URL=fake_model.url).stderr


def test_exif_orientation_is_applied(tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (40, 30)).save(tmp_path / "photo.jpg", exif=exif)

    assert load_image(tmp_path / "photo.jpg").size == (30, 40)


@pytest.mark.parametrize("rotation_degrees", [0, 90, 180, 270])
def test_box_is_mapped_back_to_the_submitted_image(rotation_degrees):
    submitted = Image.new("L", (80, 40))
    submitted.paste(255, (10, 4, 30, 12))
    upright = submitted.rotate(-rotation_degrees, expand=True)

    bbox = undo_rotation(measure_content_bbox(upright), rotation_degrees)

    assert astuple(bbox) == pytest.approx(astuple(measure_content_bbox(submitted)))
