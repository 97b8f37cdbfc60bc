"""The objects that a young child counts. The PDF and the app each draw them."""

from dataclasses import dataclass
from enum import StrEnum

from leklek.core.school import Grade
from leklek.maths import find_object_groups

# Stands for one object in the text of a counting question, which its picture replaces.
COUNTER = "●"


class PictureShape(StrEnum):
    APPLE = "apple"
    STAR = "star"
    FISH = "fish"
    HEART = "heart"


@dataclass(frozen=True)
class ObjectGroup:
    count: int
    # How many of the objects are taken away.
    crossed_count: int


@dataclass(frozen=True)
class Picture:
    shape: PictureShape
    groups: tuple[ObjectGroup, ...]


def find_picture(question_text: str, question_index: int, grade: Grade) -> Picture | None:
    objects = find_object_groups(question_text)
    if objects is None or (grade > Grade.K3 and COUNTER not in question_text):
        return None
    shape = list(PictureShape)[question_index % len(PictureShape)]
    if objects.sign == "−":
        return Picture(shape, (ObjectGroup(*objects.counts),))
    return Picture(shape, tuple(ObjectGroup(count, crossed_count=0) for count in objects.counts))


def remove_counters(question_text: str) -> str:
    """Return the text to show beside the question's picture."""
    return question_text.lstrip(f"{COUNTER} =")
