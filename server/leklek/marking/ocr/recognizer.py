"""Read one line of text from a crop, with PP-OCR's recognizer. Every function is thread-safe."""

from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import cache
from itertools import groupby
from typing import TypeVar

import cv2
import numpy as np
from numpy.typing import NDArray

from leklek.marking.ocr.geometry import Pixels
from leklek.marking.ocr.sessions import THREAD_COUNT, InferenceSession, load_session

DIGITS = "0123456789"
# Sharp, upright characters are read with more confidence than this; noise seldom is.
LEGIBLE_CONFIDENCE = 0.9
# Pixels: the network's fixed input height and stride, and the bounds that keep one run short.
INPUT_HEIGHT = 48
FRAME_WIDTH = 8
MIN_INPUT_WIDTH = 24
MAX_INPUT_WIDTH = 1920

# Characters that count as the key when an alphabet has the key but not them. So does a capital letter.
LOOKALIKES = {
    "0": "OoD〇○",
    "1": "lI|/\\丨",
    "2": "Zz∂",
    "4": "uy",
    "5": "Ss",
    "6": "bG",
    "8": "B&",
    "9": "qg",
    "+": "十t＋",
    "-": "−–—一－",
    "×": "xX*✕",
    "=": "二＝",
    "<": "＜く",
    ">": "＞",
    "(": "（",
    ")": "）",
    ".": "·．",
    "≤": "⩽≦",
    "≥": "⩾≧",
    "'": "’",
}

Input = TypeVar("Input")
Output = TypeVar("Output")


@dataclass(frozen=True)
class Character:
    text: str
    # Pixels from the crop's left edge to roughly the character's center.
    x: float
    confidence: float


@dataclass(frozen=True)
class Recognition:
    characters: tuple[Character, ...]

    @property
    def text(self) -> str:
        return "".join(character.text for character in self.characters)

    @property
    def confidence(self) -> float:
        """The probability of the least certain character; 0 when nothing was read."""
        return min(
            (character.confidence for character in self.characters if character.text != " "), default=0
        )


@cache
def load_recognizer() -> InferenceSession:
    # Crops are small, so several one-thread runs at once use the cores better than one shared run.
    return load_session("PP-OCRv6_rec_small.onnx", thread_count=1)


@cache
def _load_classes() -> list[str]:
    """Return the text of each output class. Class 0 is CTC's blank."""
    return ["", *load_recognizer().get_modelmeta().custom_metadata_map["character"].splitlines(), " "]


@cache
def _find_class_indexes(alphabet: str) -> list[list[int]]:
    """Return the output classes that count as the blank, then as each character of `alphabet`."""
    class_indexes = {text: index for index, text in enumerate(_load_classes())}
    groups = [
        [
            character,
            *(other for other in LOOKALIKES.get(character, character.upper()) if other not in alphabet),
        ]
        for character in alphabet
    ]
    return [[0], *([class_indexes[text] for text in group if text in class_indexes] for group in groups)]


def recognize_text(crop: Pixels, alphabet: str | None = None, stretch: float = 1) -> Recognition:
    """Read a gray or RGB crop of one line, using only the characters of `alphabet` when it is given.

    `stretch` widens the crop before it is read, which separates cramped characters.
    """
    probabilities = _compute_class_probabilities(crop, stretch)
    if alphabet is None:
        return _decode_frames(probabilities, _load_classes(), crop.shape[1])
    allowed = np.stack(
        [probabilities[:, group].sum(axis=1) for group in _find_class_indexes(alphabet)], axis=1
    )
    return _decode_frames(allowed, ["", *alphabet], crop.shape[1])


def replace_lookalikes(text: str, alphabet: str) -> str:
    """Replace each character outside `alphabet` with the one in it that it resembles, if there is one."""
    replacements = {other: character for character in alphabet for other in LOOKALIKES.get(character, "")}
    return "".join(
        character if character in alphabet else replacements.get(character, character) for character in text
    )


def map_concurrently(function: Callable[[Input], Output], inputs: Iterable[Input]) -> list[Output]:
    """Apply a function that recognizes text to each input, on as many threads as a worker has cores."""
    _load_classes()
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return list(executor.map(function, inputs))


def _compute_class_probabilities(crop: Pixels, stretch: float) -> NDArray[np.float32]:
    """Return one row of class probabilities for each frame, from left to right."""
    height, width = crop.shape[:2]
    frame_count = round(stretch * width * INPUT_HEIGHT / height / FRAME_WIDTH)
    input_width = min(max(frame_count * FRAME_WIDTH, MIN_INPUT_WIDTH), MAX_INPUT_WIDTH)
    interpolation = cv2.INTER_AREA if height > INPUT_HEIGHT else cv2.INTER_CUBIC
    resized = cv2.resize(crop, (input_width, INPUT_HEIGHT), interpolation=interpolation)
    bgr = cv2.cvtColor(resized, cv2.COLOR_GRAY2BGR if resized.ndim == 2 else cv2.COLOR_RGB2BGR)
    tensor = cv2.dnn.blobFromImage(bgr, 1 / 127.5, mean=(127.5, 127.5, 127.5))
    probabilities: NDArray[np.float32] = load_recognizer().run(None, {"x": tensor})[0][0]
    return probabilities


def _decode_frames(probabilities: NDArray[np.float32], classes: list[str], crop_width: int) -> Recognition:
    """Decode CTC greedily: each run of frames with the same best class is one character."""
    best_classes = probabilities.argmax(axis=1).tolist()
    frame_width = crop_width / len(best_classes)
    characters = []
    for class_index, run in groupby(range(len(best_classes)), key=best_classes.__getitem__):
        if class_index != 0:
            frames = list(run)
            x = (frames[0] + frames[-1]) / 2 * frame_width
            characters.append(
                Character(classes[class_index], x, float(probabilities[frames, class_index].max()))
            )
    return Recognition(tuple(characters))
