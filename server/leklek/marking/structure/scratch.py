"""Tell the calculations that are questions from those that are a child's working."""

import re

from leklek.marking.layouts.fields import Calculation, Layout, format_first_reading
from leklek.marking.structure import wording
from leklek.marking.structure.blocks import Block, BlockKind


def select_questions(block: Block) -> list[Calculation]:
    """Return the block's calculations that are questions in their own right."""
    is_titled_drill = block.is_drill and "?" not in block.text
    if not block.calculations or (_is_word_problem(block) and not is_titled_drill):
        return []
    if block.label:
        ordered = sorted(block.calculations, key=lambda other: block.anchor.measure_distance(other.first_box))
        candidates = [calculation for calculation in ordered if calculation.layout is ordered[0].layout]
    else:
        # Column working may stand above the question that it solves.
        candidates = sorted(block.calculations, key=lambda other: other.layout is Layout.VERTICAL)
    questions: list[Calculation] = []
    for calculation in candidates:
        if not any(_is_working_for(calculation, question, block) for question in questions):
            questions.append(calculation)
    return questions


def _is_word_problem(block: Block) -> bool:
    """Return whether words other than "Calculate" stand between the label and the first calculation."""
    if block.kind is not BlockKind.QUESTION or any(
        block.starts_with(other.first_box) for other in block.calculations
    ):
        return False
    first_box = min((calculation.box for calculation in block.calculations), key=lambda box: box.bottom)
    earlier_lines = [
        line
        for line in block.free_lines
        if line.box.center_y < first_box.bottom and line.box.left < first_box.right
    ]
    words = " ".join(
        line.text for line in earlier_lines if line.is_legible and wording.WORD.search(line.text)
    )
    text = wording.remove_marks(words)
    return bool(wording.PROSE.search(text)) and not wording.CALCULATION_PROMPT.fullmatch(text)


def _is_working_for(calculation: Calculation, question: Calculation, block: Block) -> bool:
    operands = _list_operands(calculation)
    if calculation.layout is not question.layout:
        return bool(operands & _list_operands(question))
    is_below = calculation.box.top > question.box.center_y
    return (
        block.label is not None and not block.is_drill and is_below and operands <= _list_operands(question)
    )


def _list_operands(calculation: Calculation) -> set[str]:
    return set(re.findall(r"[\d.]+", format_first_reading(calculation.question)))
