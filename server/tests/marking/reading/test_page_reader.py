import numpy as np
import pytest
from PIL import Image, ImageFilter, ImageOps

from leklek.marking.ocr.detector import TextRegion
from leklek.marking.ocr.orientation import find_rotation_degrees
from leklek.marking.ocr.recognizer import DIGITS, recognize_text
from leklek.marking.page import read_page
from tests.marking.reading.drawing import RED, Sheet, mark_image

ANSWERS = {"24 + 35 =": "59", "80 − 26 =": "54", "12 × 4 =": "48", "300 − 45 =": "255"}


@pytest.fixture(scope="module")
def image():
    sheet = Sheet()
    for number, (question, answer) in enumerate(ANSWERS.items(), start=1):
        sheet.answer_question(f"{number}.  {question}", answer, 200, 200 * number)
    return sheet.image


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_turned_photo_is_set_upright(image, degrees):
    page = read_page(image.rotate(degrees, expand=True))

    assert (page.rotation_degrees, page.image.tobytes()) == (degrees, image.tobytes())


def test_page_of_stacked_fractions_is_not_taken_for_vertical_writing():
    sheet = Sheet()
    regions = []
    for index, fraction in enumerate(["2/3", "3/5", "4/7", "5/8", "2/5", "3/4", "5/6", "3/8"], start=1):
        right = sheet.print_text(fraction, 100 * index, 200)
        regions.append(TextRegion((100 * index + right) / 2, 188, width=40, height=76, angle_degrees=0))
        right = sheet.print_text(f"{index + 22}.", 100 * index, 400)
        regions.append(TextRegion((100 * index + right) / 2, 388, width=64, height=44, angle_degrees=0))

    assert find_rotation_degrees(np.array(sheet.image.convert("L")), regions) == 0


def test_boxes_of_a_tilted_photo_cover_its_writing(image):
    tilted = image.rotate(14, Image.Resampling.BICUBIC, fillcolor="white")
    is_uncovered_ink = np.array(tilted.convert("L")) < 128

    for bbox in [item.bbox for item in mark_image(tilted)]:
        rows = slice(round(bbox.y * tilted.height), round((bbox.y + bbox.h) * tilted.height))
        is_uncovered_ink[rows, round(bbox.x * tilted.width) : round((bbox.x + bbox.w) * tilted.width)] = False

    assert not is_uncovered_ink.any()


def test_shadow_across_the_page_changes_no_answer(image):
    lighting = np.interp(np.arange(image.width), [300, 380], [1, 0.5])
    pixels = (np.array(image) * lighting[:, np.newaxis]).astype(np.uint8)

    assert [item.student_answer for item in mark_image(Image.fromarray(pixels))] == list(ANSWERS.values())


def test_page_that_is_entirely_red_is_read(image):
    red_image = ImageOps.colorize(image.convert("L"), black=RED, white="white")

    assert [item.student_answer for item in mark_image(red_image)] == list(ANSWERS.values())


def test_blurred_page_is_unreadable(image):
    assert read_page(image.filter(ImageFilter.GaussianBlur(14))) is None


@pytest.mark.parametrize("size", [(1, 1), (40_000, 2)])
def test_image_of_an_extreme_size_is_unreadable(size):
    assert read_page(Image.new("RGB", size, "white")) is None


def test_alphabet_turns_letters_into_the_digits_that_they_resemble():
    sheet = Sheet()
    right = sheet.print_text("SOS", 10, 40)

    assert recognize_text(np.array(sheet.image.crop((0, 0, right + 10, 54))), DIGITS).text == "505"
