"""Turn a flat page into a phone's photograph of it on a desk."""

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image

from dev.handwriting.worksheet import RenderedPage
from leklek.marking.types import BoundingBox

PHOTO_WIDTH_PX = 1200
PHOTO_HEIGHT_PX = 1600
PHOTO_SIZE = (PHOTO_WIDTH_PX, PHOTO_HEIGHT_PX)
# The page's share of the frame; the rest leaves room for tilt and perspective.
PAGE_FILL_RATIO = 0.88
MAX_TILT_DEGREES = 3
MAX_CORNER_SHIFT_PX = 22
DESK_RGB = (150, 112, 78)
PAPER_TINT_RGB = (0.99, 0.98, 0.95)
WALL_RGB = (226, 221, 210)
# The share of the light that the darkest shadow removes.
MAX_SHADOW_DEPTH = 0.2
LENS_BLUR_SIGMA_PX = 0.6
SENSOR_NOISE_SIGMA = 2


def create_smooth_noise(random: np.random.Generator, row_count: int, column_count: int) -> MatLike:
    """Return a random grid of values near 0 to 1, interpolated to the size of the photograph."""
    grid = random.random((row_count, column_count), dtype=np.float32)
    return cv2.resize(grid, PHOTO_SIZE, interpolation=cv2.INTER_CUBIC)[..., np.newaxis]


def get_corners(x: float, y: float, width: float, height: float) -> MatLike:
    return np.array([[[x, y], [x + width, y], [x + width, y + height], [x, y + height]]], dtype=np.float32)


def create_homography(image: Image.Image, random: np.random.Generator) -> MatLike:
    """Return the transform from the page's pixels to the photograph's."""
    scale = PAGE_FILL_RATIO * min(PHOTO_WIDTH_PX / image.width, PHOTO_HEIGHT_PX / image.height)
    rotation = cv2.getRotationMatrix2D((0, 0), random.uniform(-MAX_TILT_DEGREES, MAX_TILT_DEGREES), scale)
    tilted_corners = cv2.transform(get_corners(-image.width / 2, -image.height / 2, *image.size), rotation)
    corner_shifts = random.uniform(-MAX_CORNER_SHIFT_PX, MAX_CORNER_SHIFT_PX, tilted_corners.shape)
    photo_corners = tilted_corners + corner_shifts + np.array(PHOTO_SIZE) / 2
    return cv2.getPerspectiveTransform(get_corners(0, 0, *image.size), photo_corners.astype(np.float32))


def transform_bbox(bbox: BoundingBox, image: Image.Image, homography: MatLike) -> BoundingBox:
    page_corners = get_corners(bbox.x, bbox.y, bbox.w, bbox.h) * np.array(image.size)
    corners = cv2.perspectiveTransform(page_corners, homography)[0] / np.array(PHOTO_SIZE)
    return BoundingBox(*corners.min(axis=0).tolist(), *np.ptp(corners, axis=0).tolist())


def expose_scene(scene: MatLike, random: np.random.Generator) -> Image.Image:
    """Apply uneven light, lens blur and sensor noise to the RGB pixels of `scene`."""
    lighting = 1 - MAX_SHADOW_DEPTH * create_smooth_noise(random, 3, 2)
    pixels = cv2.GaussianBlur(scene * lighting, (0, 0), LENS_BLUR_SIGMA_PX)
    noise = random.normal(0, SENSOR_NOISE_SIGMA, lighting.shape)
    return Image.fromarray(np.clip(pixels + noise, 0, 255).astype(np.uint8))


def photograph_page(page: RenderedPage, seed: int) -> RenderedPage:
    """Return the photograph of the RGB `page`, with its boxes moved to match."""
    random = np.random.default_rng(seed)
    homography = create_homography(page.image, random)
    wood_grain = 0.85 + 0.15 * create_smooth_noise(random, 160, 4)
    desk = wood_grain * np.array(DESK_RGB, dtype=np.float32)
    paper = np.asarray(page.image, dtype=np.float32) * np.array(PAPER_TINT_RGB, dtype=np.float32)
    coverage = cv2.warpPerspective(np.ones_like(paper), homography, PHOTO_SIZE)
    scene = cv2.warpPerspective(paper, homography, PHOTO_SIZE) + desk * (1 - coverage)
    bboxes = [transform_bbox(bbox, page.image, homography) for bbox in page.bboxes]
    return RenderedPage(expose_scene(scene, random), bboxes)


def photograph_wall(seed: int) -> Image.Image:
    wall = np.full((PHOTO_HEIGHT_PX, PHOTO_WIDTH_PX, 3), WALL_RGB, dtype=np.float32)
    return expose_scene(wall, np.random.default_rng(seed))
