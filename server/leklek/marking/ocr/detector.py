"""Find where the text is, with PP-OCR's detector."""

import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import cache

import cv2
import numpy as np
from numpy.typing import NDArray

from leklek.marking.ocr.geometry import Pixels
from leklek.marking.ocr.sessions import THREAD_COUNT, InferenceSession, load_session

# The image is scaled to the area of a square of this many pixels a side, which is 960 × 700 for A4.
# Text is still found at that size, four times as fast as on a 2,000 px page.
DETECTION_SIZE = 820
# The network's strides require sides that are multiples of this many pixels.
SIZE_STEP = 32
# Pixels: bounds the work for an extremely narrow image.
MAX_DETECTION_SIDE = 1600
# PP-OCR's published post-processing values.
PIXEL_THRESHOLD = 0.3
REGION_THRESHOLD = 0.5
UNCLIP_RATIO = 1.6
MIN_CORE_PIXELS = 3

# Flushing denormal numbers halves the detector's time on x86. onnxruntime leaves that mode set on the
# thread that loads the session, so the detector loads and runs on a thread that runs no other code.
_detector_executor = ThreadPoolExecutor(max_workers=1)


@dataclass(frozen=True)
class TextRegion:
    """A rotated rectangle in pixels. `width` runs along `angle_degrees`, which is within ±45°."""

    center_x: float
    center_y: float
    width: float
    height: float
    angle_degrees: float


@cache
def load_detector() -> InferenceSession:
    file_name = "PP-OCRv6_det_small.onnx"
    return _detector_executor.submit(load_session, file_name, THREAD_COUNT, flush_denormals=True).result()


def detect_regions(pixels: Pixels) -> list[TextRegion]:
    """Return the text regions of a gray image."""
    probabilities = _compute_text_probabilities(pixels)
    scale = np.array(pixels.shape[1::-1]) / probabilities.shape[::-1]
    mask = cv2.dilate((probabilities > PIXEL_THRESHOLD).astype(np.uint8), np.ones((2, 2), np.uint8))
    contours, _ = cv2.findContours(mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    return [
        _expand_core((contour * scale).astype(np.float32))
        for contour in contours
        if min(cv2.minAreaRect(contour)[1]) >= MIN_CORE_PIXELS
        and _score_contour(probabilities, contour) >= REGION_THRESHOLD
    ]


def _compute_text_probabilities(pixels: Pixels) -> NDArray[np.float32]:
    scale = DETECTION_SIZE / math.sqrt(pixels.size)
    sides = np.clip(np.array(pixels.shape[::-1]) * scale, SIZE_STEP, MAX_DETECTION_SIDE)
    size = [round(side / SIZE_STEP) * SIZE_STEP for side in sides]
    resized = cv2.cvtColor(cv2.resize(pixels, size), cv2.COLOR_GRAY2BGR)
    tensor = cv2.dnn.blobFromImage(resized, 1 / 127.5, mean=(127.5, 127.5, 127.5))
    outputs = _detector_executor.submit(load_detector().run, None, {"x": tensor}).result()
    probabilities: NDArray[np.float32] = outputs[0][0, 0]
    return probabilities


def _score_contour(probabilities: NDArray[np.float32], contour: Pixels) -> float:
    x, y, width, height = cv2.boundingRect(contour)
    mask = np.zeros((height, width), np.uint8)
    cv2.drawContours(mask, [contour], 0, (1,), cv2.FILLED, offset=(-x, -y))
    return float(probabilities[y : y + height, x : x + width][mask > 0].mean())


def _expand_core(contour: NDArray[np.float32]) -> TextRegion:
    """Grow a contour to the full text; the detector is trained to mark only a shrunken core."""
    (center_x, center_y), (width, height), angle = cv2.minAreaRect(contour)
    quarter_turns = round(angle / 90)
    if quarter_turns % 2:
        width, height = height, width
    growth = UNCLIP_RATIO * width * height / (width + height)
    return TextRegion(center_x, center_y, width + growth, height + growth, angle - 90 * quarter_turns)
