from collections.abc import Callable
from functools import partial
from random import Random

from leklek.core.school import Grade
from leklek.maths.generators import algebra, measures, rational_numbers, secondary, whole_numbers

_GENERATORS: dict[str, Callable[[Grade, Random], str]] = {
    "maths.counting": whole_numbers.generate_counting,
    "maths.comparing_numbers": whole_numbers.generate_comparison,
    "maths.number_order": whole_numbers.generate_number_order,
    "maths.addition_within_10": whole_numbers.generate_addition_within_10,
    "maths.subtraction_within_10": whole_numbers.generate_subtraction_within_10,
    "maths.making_ten": whole_numbers.generate_making_ten,
    "maths.subtraction_within_20": whole_numbers.generate_subtraction_within_20,
    "maths.addition": partial(whole_numbers.generate_addition, has_carry=False),
    "maths.addition_carrying": partial(whole_numbers.generate_addition, has_carry=True),
    "maths.subtraction": partial(whole_numbers.generate_subtraction, has_borrow=False),
    "maths.subtraction_borrowing": partial(whole_numbers.generate_subtraction, has_borrow=True),
    "maths.mixed_addition_subtraction": whole_numbers.generate_mixed_addition_subtraction,
    "maths.missing_numbers": whole_numbers.generate_missing_number,
    "maths.times_tables": whole_numbers.generate_times_table,
    "maths.division_facts": partial(whole_numbers.generate_table_division, has_remainder=False),
    "maths.division_remainders": partial(whole_numbers.generate_table_division, has_remainder=True),
    "maths.multiplication": whole_numbers.generate_multiplication,
    "maths.long_division": whole_numbers.generate_long_division,
    "maths.order_of_operations": whole_numbers.generate_order_of_operations,
    "maths.long_multiplication": whole_numbers.generate_long_multiplication,
    "maths.division_two_digits": whole_numbers.generate_division_by_two_digits,
    "maths.common_multiples_factors": whole_numbers.generate_common_factor_question,
    "maths.comparing_fractions": rational_numbers.generate_fraction_comparison,
    "maths.equivalent_fractions": rational_numbers.generate_equivalent_fraction,
    "maths.like_fractions": rational_numbers.generate_like_fractions,
    "maths.mixed_numbers": rational_numbers.generate_mixed_number,
    "maths.unlike_fractions": rational_numbers.generate_unlike_fractions,
    "maths.fraction_multiplication": partial(rational_numbers.generate_fraction_operation, sign="×"),
    "maths.fraction_division": partial(rational_numbers.generate_fraction_operation, sign="÷"),
    "maths.decimal_basics": rational_numbers.generate_decimal_comparison,
    "maths.decimal_addition_subtraction": rational_numbers.generate_decimal_sum,
    "maths.decimal_multiplication": rational_numbers.generate_decimal_multiplication,
    "maths.decimal_division": rational_numbers.generate_decimal_division,
    "maths.number_conversion": rational_numbers.generate_number_conversion,
    "maths.percentages": rational_numbers.generate_percentage,
    "maths.length": measures.generate_length,
    "maths.money": measures.generate_money,
    "maths.time": partial(measures.generate_unit_conversion, spellings=("h", "min", "s")),
    "maths.capacity": partial(measures.generate_unit_conversion, spellings=("l", "ml")),
    "maths.weight": partial(measures.generate_unit_conversion, spellings=("kg", "g")),
    "maths.area": partial(measures.generate_unit_conversion, spellings=("m^2", "cm^2")),
    "maths.volume": partial(measures.generate_unit_conversion, spellings=("m^3", "cm^3")),
    "maths.directed_numbers": secondary.generate_directed_numbers,
    "maths.powers_roots": secondary.generate_power_or_root,
    "maths.surds": secondary.generate_surds,
    "maths.logarithms": secondary.generate_logarithms,
    "maths.sequences": secondary.generate_sequence,
    "maths.elementary_algebra": algebra.generate_like_terms,
    "maths.simple_equations": algebra.generate_simple_equation,
    "maths.algebraic_expressions": algebra.generate_like_terms,
    "maths.linear_equations": partial(algebra.generate_linear_relation, signs="="),
    "maths.inequalities": partial(algebra.generate_linear_relation, signs="<>≤≥"),
    "maths.simultaneous_equations": algebra.generate_simultaneous_equations,
    "maths.expanding": algebra.generate_expansion,
    "maths.factorising": algebra.generate_factorization,
    "maths.indices": algebra.generate_indices,
    "maths.algebraic_fractions": algebra.generate_algebraic_fraction,
    "maths.quadratic_equations": algebra.generate_quadratic_equation,
}


def list_generator_topics() -> list[str]:
    """Return the codes that `generate_question` takes: every topic that `solve_question` can assign."""
    return list(_GENERATORS)


def generate_question(topic_code: str, grade: Grade, random: Random) -> str:
    """Return a question for `solve_question`, whose `Solution.question` is the text to show a child."""
    return _GENERATORS[topic_code](grade, random)
