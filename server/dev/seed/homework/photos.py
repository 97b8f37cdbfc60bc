"""Page images for demo scans: close-ups under one shared lighting, which render quickly."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np
from PIL import Image, ImageChops, ImageFilter

from dev.handwriting.photograph import PAPER_TINT_RGB, expose_scene
from dev.handwriting.questions import Question
from dev.handwriting.worksheet import PAGE_HEIGHT_PX, PAGE_WIDTH_PX, Worksheet, render_worksheet
from dev.seed.homework.types import DemoPage
from leklek.marking.types import BoundingBox
from leklek.scans.images import Jpeg, encode_jpeg

UNREADABLE_BLUR_RADIUS_PX = 12
LIT_PAPER_COLOR = "#fbf8f0"
# A well-lit photo: only part of the renderer's shadow remains.
SHADOW_OPACITY = 0.45


@dataclass(frozen=True)
class PagePhoto:
    jpeg: Jpeg
    bboxes: Sequence[BoundingBox]


@cache
def photograph_blank_paper() -> Image.Image:
    paper = 255 * np.array(PAPER_TINT_RGB, dtype=np.float32)
    photo = expose_scene(paper, np.random.default_rng(0)).resize((PAGE_WIDTH_PX, PAGE_HEIGHT_PX))
    return Image.blend(Image.new("RGB", photo.size, LIT_PAPER_COLOR), photo, SHADOW_OPACITY)


def format_for_paper(notation: str) -> str:
    return notation.replace("^2", "²").replace("^3", "³").replace("= _", "=")


def format_handwriting(notation: str) -> str:
    # Not every handwriting typeface draws U+2212.
    return format_for_paper(notation).replace("−", "-")


@cache
def photograph_demo_page(page: DemoPage, handwriting_seed: int) -> PagePhoto:
    questions = [
        Question(format_for_paper(question.text), format_handwriting(question.student_answer))
        for question in page.questions
    ]
    worksheet = Worksheet(page.title, questions, page.instruction, page.column_count, page.font_size_px)
    rendered_page = render_worksheet(worksheet, handwriting_seed)
    image = ImageChops.multiply(rendered_page.image, photograph_blank_paper())
    if not page.is_readable:
        image = image.filter(ImageFilter.GaussianBlur(UNREADABLE_BLUR_RADIUS_PX))
    return PagePhoto(encode_jpeg(image), rendered_page.bboxes)
