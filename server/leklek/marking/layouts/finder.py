"""Apply every layout to a page's lines."""

from leklek.marking.layouts.algebra import parse_algebra
from leklek.marking.layouts.answer_area import list_obstacles
from leklek.marking.layouts.column import find_column_calculations
from leklek.marking.layouts.comparison import parse_comparison
from leklek.marking.layouts.equation import parse_equation
from leklek.marking.layouts.fields import Calculation
from leklek.marking.layouts.horizontal import parse_horizontal
from leklek.marking.layouts.long_division import parse_long_division, repair_long_division
from leklek.marking.layouts.statements import find_statements
from leklek.marking.ocr.geometry import Box
from leklek.marking.ocr.lines import Line
from leklek.marking.ocr.recognizer import map_concurrently


def find_calculations(lines: list[Line], obstacles: list[Box]) -> list[Calculation]:
    """Return the calculations in `lines`. No answer extends into any of `obstacles`.

    Each layout sees only the lines that the more certain layouts before it have left.
    """
    calculations = _find_horizontal_calculations(lines, obstacles)
    lines = list_free_lines(lines, calculations)
    calculations += filter(None, (parse_long_division(line, lines) for line in lines))
    lines = list_free_lines(lines, calculations)
    calculations += find_column_calculations(lines)
    lines = list_free_lines(lines, calculations)
    calculations += filter(None, (repair_long_division(line, lines) for line in lines))
    return calculations


def list_free_lines(lines: list[Line], calculations: list[Calculation]) -> list[Line]:
    """Return the lines that are part of no calculation."""
    return [line for line in lines if not any(other.box.contains_center(line.box) for other in calculations)]


def _find_horizontal_calculations(lines: list[Line], obstacles: list[Box]) -> list[Calculation]:
    statements = find_statements(lines)
    obstacles = obstacles + list_obstacles(statements)

    def parse_statement(statement: Line) -> Calculation | None:
        return (
            parse_equation(statement, statements)
            or parse_comparison(statement)
            or parse_horizontal(statement, statements, obstacles)
            or parse_algebra(statement, statements)
        )

    calculations: list[Calculation] = []
    for statement, calculation in zip(statements, map_concurrently(parse_statement, statements), strict=True):
        is_working = any(
            other.working_lines and other.box.contains_center(statement.box) for other in calculations
        )
        if calculation and not is_working:
            calculations.append(calculation)
    return calculations
