"""Generators for secondary numbers: directed numbers, powers, surds, logarithms and sequences."""

from random import Random

from leklek.core.school import Grade


def generate_directed_numbers(grade: Grade, random: Random) -> str:
    first, second = random.sample(range(2, 13), 2)
    questions = [
        f"−{first} + {second}",
        f"−{first} − {second}",
        f"{first} − (−{second})",
        f"−{first} + (−{second})",
        f"−{first} × {second}",
        f"−{first} × (−{second})",
        f"{first * second} ÷ (−{second})",
    ]
    return f"{random.choice(questions)} = _"


def generate_power_or_root(grade: Grade, random: Random) -> str:
    base, small_base = random.randint(4, 15), random.randint(2, 5)
    questions = [
        f"{base}^2",
        f"{small_base}^{random.randint(3, 4)}",
        f"(−{small_base})^{random.randint(2, 3)}",
        f"√{base**2}",
        f"√{base**2} + {small_base}^2",
    ]
    return f"{random.choice(questions)} = _"


def generate_surds(grade: Grade, random: Random) -> str:
    prime = random.choice([2, 3, 5, 7])
    first, second = random.sample(range(2, 7), 2)
    questions = [f"√{first**2 * prime}", f"√{first**2 * prime} {random.choice('+−')} √{second**2 * prime}"]
    if grade >= Grade.S3:
        questions += [f"{first * prime}/√{prime}", f"({first} + √{prime})({second} − √{prime})"]
    return f"Simplify {random.choice(questions)}"


def generate_logarithms(grade: Grade, random: Random) -> str:
    exponent, factor = random.randint(2, 4), random.choice([2, 4, 5, 20, 25, 50])
    divisor, base = random.randint(2, 9), random.choice([2, 5])
    questions = [
        f"log {factor} + log {10**exponent // factor}",
        f"log {divisor * 10 ** (exponent - 1)} − log {divisor}",
        f"2 log {base} + log {10**exponent // base**2}",
    ]
    return f"{random.choice(questions)} = _"


def generate_sequence(grade: Grade, random: Random) -> str:
    first, difference, ratio = random.randint(2, 12), random.randint(2, 9), random.randint(2, 3)
    is_geometric = grade >= Grade.S1 and random.choice([True, False])
    terms = [first * ratio**index if is_geometric else first + difference * index for index in range(4)]
    written = ", ".join(map(str, terms))
    if grade < Grade.S4:
        return f"{written}, _"
    position = random.randint(6, 8) if is_geometric else random.randint(10, 30)
    return f"{written}, …, {random.choice('TS')}({position}) = _"
