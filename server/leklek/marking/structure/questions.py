"""List a page's questions, each with its number, instruction and marks."""

import re
from dataclasses import dataclass, replace

from leklek.marking.layouts.fields import Calculation, Layout, format_first_reading
from leklek.marking.layouts.finder import find_calculations
from leklek.marking.layouts.notation import normalize_line
from leklek.marking.ocr.geometry import Box, enclose_boxes
from leklek.marking.ocr.lines import Line
from leklek.marking.structure import wording
from leklek.marking.structure.blocks import Block, BlockKind, divide_page, find_owner
from leklek.marking.structure.duplicates import merge_duplicates
from leklek.marking.structure.labels import are_in_one_column
from leklek.marking.structure.numbering import separate_labels
from leklek.marking.structure.paragraphs import find_unnumbered_questions
from leklek.marking.structure.scratch import select_questions
from leklek.marking.structure.surroundings import attach_column_working, attach_distant_answer

_UNPARSED_CALCULATION = re.compile(r"(?!=).*?(?:\d *[-+×÷].*=|\d *[+×÷] *\d)")


@dataclass(frozen=True, kw_only=True)
class Question:
    box: Box
    text: str
    # None for a calculation that only stands under another question's number.
    number_label: str | None
    # The numbers of the question and of its part, for sorting; empty outside any numbered block.
    numbers: tuple[int, ...]
    instruction: str
    # The y of the heading of the question's section.
    section_top: float
    marks: float
    # Set when code can mark the question.
    calculation: Calculation | None = None


def find_questions(page_lines: list[Line]) -> list[Question]:
    if wording.is_receipt_or_menu([normalize_line(line).text for line in page_lines]):
        return []
    content = separate_labels(page_lines)
    printed_marks = [line for line in content.lines if wording.PRINTED_MARKS.fullmatch(line.text)]
    calculations = find_calculations(
        [line for line in content.lines if line not in printed_marks],
        obstacles=[label.box for label in content.labels] + [line.box for line in printed_marks],
    )
    blocks = divide_page(content.labels, content.lines, calculations)
    parents = {block: parent for block in blocks if (parent := _find_parent(block, blocks))}
    questions = []
    for block in merge_duplicates(blocks):
        only_introduces_parts = list(parents.values()).count(block) > 1 and not select_questions(block)
        if not (only_introduces_parts or _is_example(block, blocks) or _is_stray_label(block, blocks)):
            whole = _describe_block(block, parents.get(block), blocks)
            questions += _split_block(block, whole)
            questions += [
                replace(whole, number_label=None, box=paragraph.box, text=paragraph.text)
                for paragraph in find_unnumbered_questions(block, blocks)
            ]
    return questions


def _find_parent(block: Block, blocks: list[Block]) -> Block | None:
    if not (label := block.label):
        return None
    outer_blocks = [other for other in blocks if not other.label or other.label.rank < label.rank]
    parent = find_owner(label.box, outer_blocks)
    return parent if parent.label else None


def _is_example(block: Block, blocks: list[Block]) -> bool:
    """Return whether the block is an example, or has its number just after the word "Example"."""
    words = [other.anchor for other in blocks if other.kind is BlockKind.EXAMPLE]
    return any(word.with_margin(2 * word.height, 0).contains_center(block.anchor) for word in words)


def _is_stray_label(block: Block, blocks: list[Block]) -> bool:
    """Return whether nothing is written in the label's whole column, as at the edge of a facing page."""
    column = [
        other
        for other in blocks
        if other.kind is block.kind and are_in_one_column(other.anchor, block.anchor)
    ]
    return not any(other.lines or other.calculations for other in column)


def _describe_block(block: Block, parent: Block | None, blocks: list[Block]) -> Question:
    sections = [other for other in blocks if other.kind is BlockKind.SECTION]
    section = block if block in sections else find_owner(block.anchor, sections)
    instruction = f"{section.heading} {parent.text if parent else ''}".strip()
    labels = [owner.label for owner in (parent, block) if owner and owner.label]
    number_label = "".join(f"({label.text})" if index else label.text for index, label in enumerate(labels))
    return Question(
        box=block.box,
        text=wording.remove_marks(block.text),
        number_label=number_label or None,
        numbers=tuple(label.number for label in labels),
        instruction=instruction,
        section_top=section.anchor.top,
        marks=wording.find_marks(block.text if block.label else "", instruction),
    )


def _split_block(block: Block, whole: Question) -> list[Question]:
    """Return one question for each of the block's calculations, or else the block as a whole."""
    calculations = select_questions(block)
    if not calculations and block.kind is BlockKind.QUESTION:
        return [whole]
    free_lines = [line for line in block.free_lines if wording.remove_marks(line.text)]
    if block.label and len(calculations) == 1:
        calculation = attach_distant_answer(calculations[0], free_lines)
        return [
            _with_calculation(whole, replace(calculation, box=enclose_boxes([block.anchor, calculation.box])))
        ]

    # Printed marks are for the block as a whole, and its number is for the first calculation.
    part = replace(whole, number_label=None, marks=wording.find_marks("", whole.instruction))
    questions = [_with_calculation(part, attach_column_working(other, free_lines)) for other in calculations]
    if questions:
        questions[0] = replace(questions[0], number_label=whole.number_label)
    # Listing these keeps a page from counting as fully checked.
    unparsed_lines = [line for line in free_lines if _UNPARSED_CALCULATION.match(line.text)]
    return questions + [replace(part, box=line.box, text=line.text) for line in unparsed_lines]


def _with_calculation(question: Question, calculation: Calculation) -> Question:
    words = f"{question.text} {question.instruction}"
    is_markable = not wording.INEXACT_INSTRUCTION.search(words)
    if calculation.layout is Layout.ALGEBRA:
        if verb := wording.ALGEBRA_VERB.search(words):
            calculation = replace(calculation, question=(f"{verb[0]}:", *calculation.question))
        else:
            # With no such verb, it may be an equation or a formula.
            calculation = replace(calculation, question=(*calculation.question, "=", *calculation.answer))
            is_markable = False
    text = format_first_reading(calculation.question)
    return replace(question, box=calculation.box, text=text, calculation=calculation if is_markable else None)
