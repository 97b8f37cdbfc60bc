"""Checks the maths that lessons show against `leklek.maths`. A line marked with a cross must be wrong."""

import re
from fractions import Fraction
from itertools import pairwise

import pytest

from leklek.core.locale import Locale
from leklek.core.school import Grade
from leklek.maths import AnswerCheck, check_answer, evaluate_expression, parse_number
from lesson_renderer.scenes.balance import Balance
from lesson_renderer.scenes.bars import Bars
from lesson_renderer.scenes.blocks import Blocks
from lesson_renderer.scenes.column import ColumnForm
from lesson_renderer.scenes.number_line import NumberLine
from lesson_renderer.scenes.tiles import Tiles
from lesson_renderer.script import list_script_paths, load_script

MARKUP_PATTERN = re.compile(r"\|\w+|[][✓✗]")
CALCULATION_PATTERN = re.compile(r"[\dx(−][\dx .%/()+−×÷=…?]*[\d%)?]")
SCRIPTS = [load_script(path, locale) for path in list_script_paths() for locale in Locale]


def list_states(scene_type, scripts=SCRIPTS):
    return [beat.state for script in scripts for beat in script.beats if isinstance(beat.state, scene_type)]


def list_lines(script):
    captions = [beat.caption or "" for beat in script.beats]
    headlines = [beat.state.headline for beat in script.beats]
    return captions + headlines + [row for tiles in list_states(Tiles, [script]) for row in tiles.rows]


def list_equalities(line):
    calculations = CALCULATION_PATTERN.findall(MARKUP_PATTERN.sub("", line))
    return [calculation for calculation in calculations if "=" in calculation]


def is_equality_true(equality, script):
    for balance in list_states(Balance, [script]):
        equality = equality.replace("x", f"({balance.x})")
    sides = equality.split("=")
    if "…" in equality:
        return check_answer(*sides, Grade.P3) is AnswerCheck.CORRECT
    values = {evaluate_expression(side) for side in sides}
    assert None not in values, equality
    return len(values) == 1


@pytest.mark.parametrize("script", SCRIPTS, ids=lambda script: f"{script.name}.{script.locale}")
def test_an_equality_holds_unless_it_is_crossed(script):
    for line in list_lines(script):
        equalities = list_equalities(line)

        assert "".join(equalities).count("=") == line.count("="), line
        for equality in equalities:
            assert equality.endswith("?") or is_equality_true(equality, script) == ("✗" not in line), line


def test_rewriting_an_expression_keeps_its_value():
    rewrites = [
        [MARKUP_PATTERN.sub("", beat.state.rows[0]).split("=")[0] for beat in pair]
        for script in SCRIPTS
        for pair in pairwise(script.beats)
        if isinstance(pair[1].state, Tiles) and not pair[1].starts_scene
    ]
    numeric_rewrites = [pair for pair in rewrites if evaluate_expression(pair[0]) is not None]

    assert numeric_rewrites
    for before, after in numeric_rewrites:
        assert evaluate_expression(before) == evaluate_expression(after), (before, after)


def test_a_column_form_shows_the_last_digits_of_its_result_unless_it_is_crossed():
    for column in list_states(ColumnForm):
        result = evaluate_expression(f"{column.top} {column.operator} {column.bottom}".replace("_", ""))

        assert f"{float(result):g}".endswith(column.answer) != column.is_wrong, column


def test_regrouping_blocks_keeps_their_total():
    for blocks in list_states(Blocks):
        expected = f"{blocks.top} + {blocks.bottom}" if blocks.operator == "+" else blocks.top
        cube_count = sum(10 * (row.tens + row.has_rod_in_ones) + row.ones for row in blocks.rows)

        assert cube_count == evaluate_expression(expected), blocks


def test_a_bar_is_labeled_with_its_shaded_fraction():
    for bar in (bar for state in list_states(Bars) for bar in state.bars if bar.label):
        assert parse_number(bar.label) == Fraction(sum(bar.shaded.values()), bar.parts), bar


def test_a_balance_is_level_unless_its_equation_is_crossed():
    for balance in list_states(Balance):
        is_level = balance.left.compute_weight(balance.x) == balance.right.compute_weight(balance.x)

        assert is_level == ("✗" not in balance.headline), balance


def test_the_mascot_lands_on_the_result_in_the_headline():
    for line in list_states(NumberLine):
        for equality in list_equalities(line.headline):
            assert equality.split("= ")[-1] in ("?", line.stops[-1]), line
