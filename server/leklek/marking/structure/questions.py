"""List a page's questions in order, each with its number, instruction and marks."""

import re
from dataclasses import dataclass, replace

from leklek.marking.layouts.fields import (
    QUOTIENT,
    Calculation,
    Field,
    Layout,
    create_field,
    format_first_reading,
)
from leklek.marking.layouts.finder import find_calculations
from leklek.marking.ocr.geometry import Box, enclose_boxes
from leklek.marking.ocr.lines import Line
from leklek.marking.structure import wording
from leklek.marking.structure.blocks import Block, BlockKind, divide_page, find_owner
from leklek.marking.structure.labels import are_in_one_column, separate_labels
from leklek.marking.structure.scratch import select_questions

_UNPARSED_CALCULATION = re.compile(r"\d *[-+×÷].*=|\d *[+×÷] *\d")


@dataclass(frozen=True, kw_only=True)
class Question:
    box: Box
    text: str
    number_label: str | None
    # The numbers of the question and of its part, for sorting; empty when it has no label.
    numbers: tuple[int, ...]
    instruction: str
    # The y of the heading of the question's section.
    section_top: float
    marks: float
    # Set when code can mark the question.
    calculation: Calculation | None = None


def find_questions(page_lines: list[Line]) -> list[Question]:
    content = separate_labels(page_lines)
    calculations = find_calculations(content.lines, [label.box for label in content.labels])
    blocks = divide_page(content.labels, content.lines, calculations)
    parents = {block: parent for block in blocks if (parent := _find_parent(block, blocks))}
    questions = []
    for block in _merge_twins(blocks):
        is_stem = block in parents.values() and not select_questions(block)
        if not is_stem and not _is_example(block, blocks) and not _is_stray_label(block, blocks):
            questions += _split_block(
                block, _describe_block(block, parents.get(block), blocks), parents.get(block)
            )
    return questions


def _find_parent(block: Block, blocks: list[Block]) -> Block | None:
    if not (label := block.label):
        return None
    outer_blocks = [other for other in blocks if not other.label or other.label.rank < label.rank]
    parent = find_owner(label.box, outer_blocks)
    return parent if parent.label else None


def _merge_twins(blocks: list[Block]) -> list[Block]:
    """Merge level blocks with one number: a question in both languages, or one and its answer column."""
    merged: list[Block] = []
    for block in sorted(blocks, key=lambda block: block.anchor.left):
        twin = next((other for other in merged if _are_twins(other, block)), None)
        if twin is None:
            merged.append(block)
        elif block.calculations and twin.calculations:
            if _count_answers(block) > _count_answers(twin):
                merged[merged.index(twin)] = block
        else:
            twin.lines.extend(block.lines)
    return merged


def _are_twins(first: Block, second: Block) -> bool:
    return (
        first.label is not None
        and second.label is not None
        and (first.label.rank, first.label.number) == (second.label.rank, second.label.number)
        and first.anchor.measure_y_overlap(second.anchor) > -first.anchor.height
    )


def _count_answers(block: Block) -> int:
    return sum(bool(format_first_reading(calculation.answer)) for calculation in block.calculations)


def _is_example(block: Block, blocks: list[Block]) -> bool:
    """Return whether the block is an example, or has its number just after the word "Example"."""
    return any(
        other.kind is BlockKind.EXAMPLE
        and other.anchor.with_margin(2 * other.anchor.height, 0).contains_centre(block.anchor)
        for other in blocks
    )


def _is_stray_label(block: Block, blocks: list[Block]) -> bool:
    """Return whether nothing is written in the label's whole column, as at the edge of a facing page."""
    return not any(
        other.kind is block.kind and other.lines and are_in_one_column(other.anchor, block.anchor)
        for other in blocks
    )


def _describe_block(block: Block, parent: Block | None, blocks: list[Block]) -> Question:
    sections = [other for other in blocks if other.kind is BlockKind.SECTION]
    section = block if block in sections else find_owner(block.anchor, sections)
    instruction = " ".join(text for text in (section.heading, parent.text if parent else "") if text)
    labels = [owner.label for owner in (parent, block) if owner and owner.label]
    return Question(
        box=block.box,
        text=wording.remove_marks(block.text),
        number_label="".join(f"({label.text})" if index else label.text for index, label in enumerate(labels))
        or None,
        numbers=tuple(label.number for label in labels),
        instruction=instruction,
        section_top=section.anchor.top,
        marks=wording.find_marks(block.text if block.label else "", instruction),
    )


def _split_block(block: Block, whole: Question, parent: Block | None) -> list[Question]:
    """Return one question for each of the block's calculations, or else the block as a whole."""
    calculations = select_questions(block)
    if block.label and len(calculations) == 1:
        calculation = _attach_distant_answer(calculations[0], block)
        calculations = [replace(calculation, box=enclose_boxes([block.anchor, calculation.box]))]
    is_exact = not wording.INEXACT_INSTRUCTION.search(f"{whole.instruction} {whole.text}")
    questions = [
        replace(
            whole,
            box=calculation.box,
            number_label=whole.number_label if calculation is calculations[0] else None,
            text=format_first_reading(calculation.question),
            calculation=calculation if is_exact else None,
        )
        for calculation in calculations
    ]
    if block.kind is BlockKind.QUESTION:
        return questions or [whole]
    unparsed_lines = [line for line in block.free_lines if _UNPARSED_CALCULATION.search(line.text)]
    return questions + [replace(whole, box=line.box, text=line.text) for line in unparsed_lines]


def _attach_distant_answer(calculation: Calculation, block: Block) -> Calculation:
    """Give a calculation with an empty blank the nearest number that is written elsewhere in its block."""
    box = calculation.box
    numbers = [
        line for line in block.free_lines if re.search(r"\d", line.text) and QUOTIENT.extract_value(line).text
    ]
    if calculation.layout is Layout.VERTICAL or not numbers:
        return calculation
    if not all(isinstance(part, Field) and part.is_blank for part in calculation.answer):
        return calculation
    number = max(
        numbers, key=lambda line: min(box.measure_x_overlap(line.box), box.measure_y_overlap(line.box))
    )
    return replace(
        calculation,
        box=enclose_boxes([box, number.box]),
        answer=(create_field(number, QUOTIENT),),
        is_answer_doubtful=len(numbers) > 1 or box.measure_y_overlap(number.box) <= 0,
    )
