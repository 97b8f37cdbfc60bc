"""Tell the calculations that are questions from those that are a child's working."""

import re

from leklek.marking.layouts.fields import Calculation, Layout, Part, format_first_reading
from leklek.marking.structure import wording
from leklek.marking.structure.blocks import Block, BlockKind


def select_questions(block: Block) -> list[Calculation]:
    """Return the block's calculations that are questions in their own right."""
    if not block.calculations or (block.kind is BlockKind.QUESTION and _is_word_problem(block)):
        return []
    if block.label is None:
        # Column working may stand above the question that it solves.
        ordered = sorted(block.calculations, key=lambda calculation: calculation.layout is Layout.VERTICAL)
    else:
        ordered = sorted(block.calculations, key=lambda calculation: _measure_distance(block, calculation))
        ordered = [calculation for calculation in ordered if calculation.layout is ordered[0].layout]
    questions: list[Calculation] = []
    for calculation in ordered:
        if not any(_is_working_for(calculation, question, block) for question in questions):
            questions.append(calculation)
    return questions


def _is_word_problem(block: Block) -> bool:
    """Return whether words other than "Calculate" stand between the label and the first calculation."""
    first_box = min((calculation.box for calculation in block.calculations), key=lambda box: box.bottom)
    if (
        block.label
        and first_box.measure_y_overlap(block.anchor) > 0
        and first_box.left - block.anchor.right < block.anchor.height
    ):
        return False
    lines = [
        line
        for line in block.free_lines
        if line.box.centre_y < first_box.bottom
        and line.box.left < first_box.right
        and line.is_legible
        and wording.WORD.search(line.text)
    ]
    text = wording.remove_marks(" ".join(line.text for line in lines))
    return bool(wording.PROSE.search(text)) and not wording.CALCULATION_PROMPT.fullmatch(text)


def _measure_distance(block: Block, calculation: Calculation) -> float:
    return abs(calculation.box.left - block.anchor.right) - min(
        calculation.box.measure_y_overlap(block.anchor), 0
    )


def _is_working_for(calculation: Calculation, question: Calculation, block: Block) -> bool:
    operands = _list_numbers(calculation.question)
    if calculation.layout is not question.layout:
        return bool(operands & _list_numbers(question.question))
    is_below = calculation.box.top > question.box.centre_y
    return block.label is not None and is_below and operands <= _list_numbers(question.question)


def _list_numbers(parts: tuple[Part, ...]) -> set[str]:
    return set(re.findall(r"[\d.]+", format_first_reading(parts)))
