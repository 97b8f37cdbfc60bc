"""Generators for kindergarten and for whole-number arithmetic."""

from random import Random

from leklek.core.school import Grade
from leklek.maths.questions.counting import MAX_COUNTED_NUMBER, format_counting_question

# The largest number that a grade counts or compares. A worksheet needs at least 10 distinct counts.
_LARGEST_NUMBERS = {Grade.K1: 10, Grade.K2: 12, Grade.K3: 20, Grade.P1: 99, Grade.P2: 999}
_LARGEST_NUMBER_FROM_P3 = 9999


def _get_largest_number(grade: Grade) -> int:
    return _LARGEST_NUMBERS.get(grade, _LARGEST_NUMBER_FROM_P3)


def generate_counting(grade: Grade, random: Random) -> str:
    return format_counting_question(random.randint(1, min(_get_largest_number(grade), MAX_COUNTED_NUMBER)))


def generate_comparison(grade: Grade, random: Random) -> str:
    largest = _get_largest_number(grade)
    left, spread = random.randint(1, largest), max(4, largest // 20)
    return f"{left} _ {random.randint(max(1, left - spread), min(largest, left + spread))}"


def generate_number_order(grade: Grade, random: Random) -> str:
    step = 1 if not Grade.P1 <= grade <= Grade.P2 else random.choice([1, 2, 5, 10])
    start = random.randrange(step, _get_largest_number(grade) - 3 * step + 1, step)
    terms = [str(start + index * step) for index in range(4)]
    if grade >= Grade.K3 and random.choice([True, False]):
        terms.reverse()
    terms[random.randrange(4)] = "_"
    return ", ".join(terms)


def generate_addition_within_10(grade: Grade, random: Random) -> str:
    first, total = sorted(random.sample(range(1, 8 if grade <= Grade.K2 else 11), 2))
    return f"{first} + {total - first} = _"


def generate_subtraction_within_10(grade: Grade, random: Random) -> str:
    subtrahend, minuend = sorted(random.sample(range(1, 8 if grade <= Grade.K2 else 11), 2))
    return f"{minuend} − {subtrahend} = _"


def generate_making_ten(grade: Grade, random: Random) -> str:
    first = random.randint(3, 9)
    return f"{first} + {random.randint(11 - first, 9)} = _"


def generate_subtraction_within_20(grade: Grade, random: Random) -> str:
    ones, subtrahend = sorted(random.sample(range(1, 10), 2))
    return f"{10 + ones} − {subtrahend} = _"


def _choose_addends(grade: Grade, random: Random, has_carry: bool) -> tuple[int, int]:
    """Return two addends of the grade's length whose sum has no more digits than they do."""
    digit_count = max(2, len(str(_get_largest_number(grade))))
    carry_index = random.randrange(digit_count - 1)
    left = right = 0
    for index in range(digit_count):
        top = random.randint(1, 7 if index == digit_count - 1 else 9)
        if index == digit_count - 1:
            bottom = random.randint(1, 8 - top)
        elif has_carry:
            bottom = random.randint(10 - top if index == carry_index else 0, 9)
        else:
            bottom = random.randint(0, 9 - top)
        left, right = left + top * 10**index, right + bottom * 10**index
    return left, right


def generate_addition(grade: Grade, random: Random, has_carry: bool) -> str:
    left, right = _choose_addends(grade, random, has_carry)
    return f"{left} + {right} = _"


def generate_subtraction(grade: Grade, random: Random, has_borrow: bool) -> str:
    difference, subtrahend = _choose_addends(grade, random, has_borrow)
    return f"{difference + subtrahend} − {subtrahend} = _"


def generate_mixed_addition_subtraction(grade: Grade, random: Random) -> str:
    quarter = max(_get_largest_number(grade), MAX_COUNTED_NUMBER) // 4
    second, third = random.randint(1, quarter), random.randint(1, quarter)
    first = random.randint(second + third, 2 * quarter)
    return f"{first} {random.choice('+−')} {second} {random.choice('+−')} {third} = _"


def generate_missing_number(grade: Grade, random: Random) -> str:
    first, second = (random.randint(2, 9 if grade <= Grade.P1 else 49) for _ in range(2))
    factor, other = random.randint(2, 9), random.randint(2, 9)
    questions = [
        f"_ + {second} = {first + second}",
        f"{first} + _ = {first + second}",
        f"_ − {second} = {first}",
        f"{first + second} − _ = {first}",
    ]
    if grade >= Grade.P2:
        questions += [f"{factor} × _ = {factor * other}", f"_ ÷ {factor} = {other}"]
    return random.choice(questions)


def generate_times_table(grade: Grade, random: Random) -> str:
    return f"{random.randint(2, 9)} × {random.randint(2, 10)} = _"


def generate_table_division(grade: Grade, random: Random, has_remainder: bool) -> str:
    divisor = random.randint(2, 9)
    remainder = random.randrange(1, divisor) if has_remainder else 0
    return f"{divisor * random.randint(2, 9) + remainder} ÷ {divisor} = {'_…_' if remainder else '_'}"


def generate_multiplication(grade: Grade, random: Random) -> str:
    return f"{random.randint(12, random.choice([99, 499]))} × {random.randint(2, 9)} = _"


def generate_long_multiplication(grade: Grade, random: Random) -> str:
    return f"{random.randint(12, random.choice([99, 399]))} × {random.randint(12, 79)} = _"


def generate_long_division(grade: Grade, random: Random) -> str:
    divisor = random.randint(2, 9)
    return f"{divisor * random.randint(12, 999 // divisor)} ÷ {divisor} = _"


def generate_division_by_two_digits(grade: Grade, random: Random) -> str:
    divisor = random.randint(11, 48)
    return f"{divisor * random.randint(4, 999 // divisor)} ÷ {divisor} = _"


def generate_order_of_operations(grade: Grade, random: Random) -> str:
    first, second = random.randint(2, 9), random.randint(2, 9 if grade <= Grade.P3 else 25)
    term, product = random.randint(10, 60), first * second
    questions = [
        f"{term} + {second} × {first}",
        f"{product + term} − {second} × {first}",
        f"({term} + {second}) × {first}",
        f"{first} × ({term + second} − {term})",
    ]
    if grade >= Grade.P4:
        questions += [f"{term} + {product} ÷ {first}", f"({product + term} − {term}) ÷ {first}"]
    return f"{random.choice(questions)} = _"


def generate_common_factor_question(grade: Grade, random: Random) -> str:
    common = random.randint(2, 8)
    first, second = sorted(random.sample(range(2, 8), 2))
    return f"Find the {random.choice(['H.C.F.', 'L.C.M.'])} of {common * first} and {common * second}"
