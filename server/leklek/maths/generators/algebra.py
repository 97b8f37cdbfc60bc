"""Generators for algebra. Equations are built backwards from whole-number roots."""

from random import Random

from leklek.core.school import Grade


def _choose_signed(random: Random, largest: int = 9) -> int:
    return random.choice([-1, 1]) * random.randint(1, largest)


def _format_sum(*terms: tuple[int, str]) -> str:
    """Print (coefficient, letters) pairs: (1, "x"), (−3, "") gives `x − 3`."""
    text = ""
    for coefficient, letters in terms:
        if coefficient:
            sign = (" + " if text else "") if coefficient > 0 else (" − " if text else "−")
            text += sign + (letters if abs(coefficient) == 1 and letters else f"{abs(coefficient)}{letters}")
    return text or "0"


def _format_linear(coefficient: int, constant: int) -> str:
    return _format_sum((coefficient, "x"), (constant, ""))


def _format_trinomial(leading: int, first: int, second: int) -> str:
    """Print the expansion of (leading·x + first)(x + second)."""
    return _format_sum((leading, "x^2"), (first + leading * second, "x"), (first * second, ""))


def generate_simple_equation(grade: Grade, random: Random) -> str:
    root, factor, term = random.randint(2, 15), random.randint(2, 9), random.randint(2, 30)
    equations = [
        f"x + {term} = {root + term}",
        f"x − {term} = {root}",
        f"{factor}x = {factor * root}",
        f"x/{factor} = {root}",
    ]
    if grade >= Grade.P6:
        equations = [f"{factor}x + {term} = {factor * root + term}", f"x/{factor} − {term} = {root}"]
    return f"Solve {random.choice(equations)}"


def generate_like_terms(grade: Grade, random: Random) -> str:
    letter, other = random.choice([("a", "b"), ("p", "q"), ("x", "y")])
    smaller, larger = sorted(random.sample(range(2, 10), 2))
    if grade < Grade.S1:
        return f"Simplify {larger}{letter} {random.choice('+−')} {smaller}{letter}"
    other = random.choice([other, ""])
    terms = [(larger, letter), *((_choose_signed(random), letters) for letters in (other, letter, other))]
    return f"Simplify {_format_sum(*terms)}"


def generate_linear_relation(grade: Grade, random: Random, signs: str) -> str:
    root, constant = _choose_signed(random), _choose_signed(random)
    first, second = random.sample(range(2, 9), 2)
    bracket, gap = _format_linear(1, constant), (first - second) * root
    sides = [
        (_format_linear(first, constant), _format_linear(0, first * root + constant)),
        (_format_linear(first, constant), _format_linear(second, gap + constant)),
        (f"{first}({bracket})", _format_linear(second, gap + first * constant)),
        (f"({_format_linear(first, second * constant - gap)})/{second}", bracket),
    ]
    left, right = random.choice(sides[:3] if grade <= Grade.S1 else sides[1:])
    return f"Solve {left} {random.choice(signs)} {right}"


def generate_simultaneous_equations(grade: Grade, random: Random) -> str:
    x, y = _choose_signed(random, 6), _choose_signed(random, 6)
    # Opposite signs on y keep the two lines from being parallel.
    rows = [(random.randint(1, 4), sign * random.randint(1, 3)) for sign in (1, -1)]
    return "Solve " + ", ".join(
        f"{_format_sum((a, 'x'), (b, 'y'))} = {_format_linear(0, a * x + b * y)}" for a, b in rows
    )


def generate_expansion(grade: Grade, random: Random) -> str:
    first, second = (_format_linear(random.randint(1, 3), _choose_signed(random, 7)) for _ in range(2))
    factor = random.randint(2, 9)
    if grade <= Grade.S1:
        return f"Expand {random.choice([f'{factor}', f'−{factor}', f'{factor}x'])}({first})"
    return f"Expand {random.choice([f'({first})({second})', f'({first})^2'])}"


def generate_factorization(grade: Grade, random: Random) -> str:
    first, second, factor = _choose_signed(random), _choose_signed(random, 6), random.randint(2, 6)
    expressions = [_format_sum((factor, "x^2"), (factor * first, "x")), _format_trinomial(1, first, -first)]
    if grade >= Grade.S3:
        expressions += [_format_trinomial(leading, first, second) for leading in (1, 2, 3)]
    return f"Factorise {random.choice(expressions)}"


def generate_quadratic_equation(grade: Grade, random: Random) -> str:
    leading = random.randint(1, 2 if grade <= Grade.S4 else 3)
    return f"Solve {_format_trinomial(leading, _choose_signed(random), _choose_signed(random, 6))} = 0"


def generate_indices(grade: Grade, random: Random) -> str:
    first, second, third = (random.randint(2, 6) for _ in range(3))
    expressions = [
        f"{third}x^{first} × {first}x^{second}",
        f"{second * third}x^{first + second} ÷ {third}x^{second}",
        f"(x^{first})^{second} × x^{third}",
    ]
    if grade >= Grade.S3:
        expressions += [f"(x^{first}y^{second})^2/x^{third}", f"x^{first + second} × x^(−{second})"]
    return f"Simplify {random.choice(expressions)}"


def generate_algebraic_fraction(grade: Grade, random: Random) -> str:
    first, second, third = random.sample([-5, -4, -3, -2, -1, 1, 2, 3, 4, 5], 3)
    factor, denominator = random.randint(2, 6), _format_linear(1, first)
    expressions = [
        f"({_format_linear(factor, factor * first)})/({_format_trinomial(1, first, 0)})",
        f"({_format_trinomial(1, first, -first)})/({_format_linear(factor, factor * first)})",
    ]
    if grade >= Grade.S4:
        expressions += [
            f"({_format_trinomial(1, first, second)})/({_format_trinomial(1, first, third)})",
            f"{factor}/({denominator}) + 1/({_format_linear(1, second)})",
        ]
    return f"Simplify {random.choice(expressions)}"
