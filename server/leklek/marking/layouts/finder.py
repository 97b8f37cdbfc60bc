"""Apply every layout to a page's lines."""

from leklek.marking.layouts.answer_area import list_obstacles
from leklek.marking.layouts.column import find_column_calculations
from leklek.marking.layouts.comparison import parse_comparison
from leklek.marking.layouts.equation import parse_equation
from leklek.marking.layouts.fields import Calculation
from leklek.marking.layouts.horizontal import parse_horizontal
from leklek.marking.layouts.long_division import find_long_divisions
from leklek.marking.layouts.statements import find_statements
from leklek.marking.ocr.geometry import Box
from leklek.marking.ocr.lines import Line


def find_calculations(lines: list[Line], label_boxes: list[Box]) -> list[Calculation]:
    """Return the calculations in `lines`, from which the question numbers have been removed."""
    statements = find_statements(lines)
    obstacles = label_boxes + list_obstacles(statements)
    calculations: list[Calculation] = []
    for statement in statements:
        is_working = any(
            other.working_lines and other.box.contains_centre(statement.box) for other in calculations
        )
        if is_working:
            continue
        if calculation := (
            parse_equation(statement, statements)
            or parse_comparison(statement)
            or parse_horizontal(statement, statements, obstacles)
        ):
            calculations.append(calculation)
    free_lines = [
        line for line in lines if not any(other.box.contains_centre(line.box) for other in calculations)
    ]
    return calculations + find_long_divisions(free_lines) + find_column_calculations(free_lines)
