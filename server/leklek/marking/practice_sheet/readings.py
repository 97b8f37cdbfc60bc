from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from leklek.marking.ocr.geometry import Pixels


@dataclass(frozen=True)
class Reading:
    text: str
    # The mean confidence in `text` over the views that were read, from 0 to 1.
    support: float


def add_margins(pixels: Pixels, horizontal: int, vertical: int) -> Pixels:
    return np.pad(pixels, [(vertical, vertical), (horizontal, horizontal)], constant_values=255)


def fold_spelling(text: str) -> str:
    """Handwriting has no reliable spacing or letter case."""
    return text.replace(" ", "").casefold()


def elect_reading(readings: Sequence[Reading]) -> Reading:
    support_by_spelling: defaultdict[str, float] = defaultdict(float)
    for reading in readings:
        support_by_spelling[fold_spelling(reading.text)] += reading.support / len(readings)
    candidates = (
        Reading(reading.text, support_by_spelling[fold_spelling(reading.text)]) for reading in readings
    )
    return max(candidates, key=lambda reading: reading.support)
