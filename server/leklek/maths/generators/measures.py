"""Generators for units of measure and money."""

from collections.abc import Sequence
from random import Random

from leklek.core.school import Grade
from leklek.maths.units import UNITS_BY_SPELLING


def generate_unit_conversion(grade: Grade, random: Random, spellings: Sequence[str]) -> str:
    """Convert between neighbouring units of `spellings`, which go from the largest to the smallest."""
    index = random.randrange(len(spellings) - 1)
    larger, smaller = (UNITS_BY_SPELLING[spelling] for spelling in spellings[index : index + 2])
    count, rate = random.randint(2, 12), larger.size // smaller.size
    questions = [
        f"{count} {larger.name.en} = _ {smaller.name.en}",
        f"{count * rate} {smaller.name.en} = _ {larger.name.en}",
    ]
    # Areas and volumes are never written in two units.
    if "^" not in larger.name.en:
        questions.append(
            f"{count} {larger.name.en} {random.randrange(1, rate)} {smaller.name.en} = _ {smaller.name.en}"
        )
    return random.choice(questions)


def generate_length(grade: Grade, random: Random) -> str:
    # Kilometres and millimetres are taught in P3 (unit 3M1).
    pairs = [("m", "cm")] if grade < Grade.P3 else [("m", "cm"), ("km", "m"), ("cm", "mm")]
    return generate_unit_conversion(grade, random, random.choice(pairs))


def generate_money(grade: Grade, random: Random) -> str:
    smaller, larger = sorted(random.sample(range(1, 10 if grade <= Grade.P1 else 50), 2))
    first, second = (
        f"${dollars}.{random.randint(1, 9)}0" if grade >= Grade.P4 else f"${dollars}"
        for dollars in (larger, smaller)
    )
    return f"{first} {random.choice('+−')} {second} = _"
