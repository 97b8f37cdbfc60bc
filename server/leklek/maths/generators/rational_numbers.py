"""Generators for fractions, decimals and percentages."""

import math
from fractions import Fraction
from random import Random

from leklek.core.school import Grade
from leklek.maths.notation.numbers import Number, NumberForm, build_number

# These have small common multiples.
_DENOMINATORS = (2, 3, 4, 5, 6, 8, 9, 10, 12)


def _choose_fraction(random: Random, denominator: int | None = None, whole: int = 0) -> Number:
    """Return `whole` plus a proper fraction in lowest terms."""
    denominator = denominator or random.choice(_DENOMINATORS)
    numerators = [numerator for numerator in range(1, denominator) if math.gcd(numerator, denominator) == 1]
    return build_number(whole + Fraction(random.choice(numerators), denominator), NumberForm.MIXED)


def _choose_decimal(random: Random, digit_count: int) -> Number:
    digits = random.randrange(1, 10 ** (digit_count - 1)) * 10 + random.randint(1, 9)
    return build_number(Fraction(digits, random.choice([10, 100])))


def _format_sum_or_difference(first: Number, second: Number, random: Random) -> str:
    smaller, larger = sorted((first, second), key=lambda number: number.value)
    return random.choice([f"{first} + {second} = _", f"{larger} − {smaller} = _"])


def generate_fraction_comparison(grade: Grade, random: Random) -> str:
    first, second = random.sample(_DENOMINATORS[1:], 2)
    if grade >= Grade.P5:
        return f"{_choose_fraction(random, first)} _ {_choose_fraction(random, second)}"
    left, right = random.sample(range(1, first), 2)
    numerator = random.randrange(1, min(first, second))
    return random.choice([f"{left}/{first} _ {right}/{first}", f"{numerator}/{first} _ {numerator}/{second}"])


def generate_equivalent_fraction(grade: Grade, random: Random) -> str:
    fraction, factor = _choose_fraction(random), random.randint(2, 3 if grade <= Grade.P3 else 6)
    numerator, denominator = fraction.numerator * factor, fraction.denominator * factor
    return random.choice(
        [
            f"{fraction} = _/{denominator}",
            f"{fraction} = {numerator}/_",
            f"{numerator}/{denominator} = _/{fraction.denominator}",
        ]
    )


def generate_like_fractions(grade: Grade, random: Random) -> str:
    denominator = random.randint(5, 12)
    if grade >= Grade.P4:
        first, second = (_choose_fraction(random, denominator, whole) for whole in random.sample(range(5), 2))
        return _format_sum_or_difference(first, second, random)
    part, total = sorted(random.sample(range(1, denominator), 2))
    return random.choice(
        [
            f"{part}/{denominator} + {total - part}/{denominator} = _",
            f"{total}/{denominator} − {part}/{denominator} = _",
        ]
    )


def generate_mixed_number(grade: Grade, random: Random) -> str:
    mixed = _choose_fraction(random, whole=random.randint(1, 6))
    return random.choice([f"Write {mixed} as an improper fraction", f"Write {mixed.value} as a mixed number"])


def generate_unlike_fractions(grade: Grade, random: Random) -> str:
    first, second = (_choose_fraction(random, denominator) for denominator in random.sample(_DENOMINATORS, 2))
    return _format_sum_or_difference(first, second, random)


def generate_fraction_operation(grade: Grade, random: Random, sign: str) -> str:
    return f"{_choose_fraction(random, whole=random.choice([0, 0, 1]))} {sign} {_choose_fraction(random)} = _"


def generate_decimal_comparison(grade: Grade, random: Random) -> str:
    whole = random.randint(0, 9)
    sides = [f"{whole}.{random.randint(1, 9)}", f"{whole}.{random.randint(0, 9)}{random.randint(1, 9)}"]
    return " _ ".join(random.sample(sides, 2))


def generate_decimal_sum(grade: Grade, random: Random) -> str:
    return _format_sum_or_difference(_choose_decimal(random, 3), _choose_decimal(random, 3), random)


def generate_decimal_multiplication(grade: Grade, random: Random) -> str:
    multiplier = random.choice([_choose_decimal(random, 2), build_number(random.randint(2, 9))])
    return f"{_choose_decimal(random, 2)} × {multiplier} = _"


def generate_decimal_division(grade: Grade, random: Random) -> str:
    divisor = Fraction(random.choice([3, 4, 6, 7, 8, 9, 12]), random.choice([1, 10]))
    return f"{build_number(_choose_decimal(random, 2).value * divisor)} ÷ {build_number(divisor)} = _"


def generate_number_conversion(grade: Grade, random: Random) -> str:
    fraction = _choose_fraction(random, random.choice([4, 5, 8, 10, 20, 25, 50]))
    decimal, percentage = build_number(fraction.value), build_number(fraction.value, NumberForm.PERCENTAGE)
    forms = [(fraction, "fraction"), (decimal, "decimal"), (percentage, "percentage")]
    (source, _), (_, target_name) = random.sample(forms, 2)
    return f"Write {source} as a {target_name}"


def generate_percentage(grade: Grade, random: Random) -> str:
    amount, percent = 20 * random.randint(2, 30), 5 * random.randint(1, 18)
    return random.choice(
        [f"{amount} × {percent}% = _", f"{amount} × (1 {random.choice('+−')} {percent}%) = _"]
    )
