"""Divide a page into blocks: what is written under each question number or heading."""

from dataclasses import dataclass, field
from enum import Enum, auto

from leklek.marking.layouts.fields import Calculation
from leklek.marking.ocr.geometry import Box, enclose_boxes, sort_by_rows
from leklek.marking.ocr.lines import Line
from leklek.marking.structure import wording
from leklek.marking.structure.labels import MAX_COLUMN_DRIFT, Label


class BlockKind(Enum):
    # A heading, or the top of the page, with any unnumbered calculations under it.
    SECTION = auto()
    QUESTION = auto()
    EXAMPLE = auto()


@dataclass(eq=False)
class Block:
    kind: BlockKind
    # The label or the line with which the block starts.
    anchor: Box
    label: Label | None = None
    heading: str = ""
    lines: list[Line] = field(default_factory=list)
    calculations: list[Calculation] = field(default_factory=list)

    @property
    def box(self) -> Box:
        boxes = [line.box for line in self.lines] + [calculation.box for calculation in self.calculations]
        return enclose_boxes([self.anchor, *boxes])

    @property
    def text(self) -> str:
        return " ".join(line.text for line in self.lines)

    @property
    def free_lines(self) -> list[Line]:
        """The lines that are part of no calculation."""
        return [
            line
            for line in self.lines
            if not any(calculation.box.contains_centre(line.box) for calculation in self.calculations)
        ]


def divide_page(labels: list[Label], lines: list[Line], calculations: list[Calculation]) -> list[Block]:
    blocks = [Block(BlockKind.SECTION, Box(0, 0, 0, 0))]
    blocks += [Block(BlockKind.QUESTION, label.box, label) for label in labels]
    lines = sort_by_rows(lines)
    for line in lines:
        if block := _start_block(line, find_owner(line.box, blocks), calculations):
            blocks.append(block)
    for line in lines:
        find_owner(line.box, blocks).lines.append(line)
    for calculation in sort_by_rows(calculations):
        find_owner(calculation.first_box, blocks).calculations.append(calculation)
    return blocks


def find_owner(box: Box, blocks: list[Block]) -> Block:
    """Return the block of the nearest anchor above `box`, in the nearest column to its left."""
    x, y = box.left + min(box.width, box.height) / 2, box.get_y_at(box.left)
    for block in reversed(blocks):
        if _starts_at(box, block):
            return block
    owner = blocks[0]
    for block in sorted(blocks, key=lambda block: block.anchor.top):
        anchor = block.anchor
        if anchor.get_y_at(x) - anchor.height * 0.75 > y:
            continue
        if anchor.left - anchor.height > x and block.kind is not BlockKind.SECTION:
            continue
        is_in_earlier_column = anchor.left < owner.anchor.left - MAX_COLUMN_DRIFT * anchor.height
        is_level = anchor.top < owner.anchor.centre_y
        if is_level and anchor.left < owner.anchor.left:
            continue
        if not is_in_earlier_column or _ends_column(block, owner):
            owner = block
    return owner


def _starts_at(box: Box, block: Block) -> bool:
    """Return whether `box` directly follows the block's label."""
    anchor = block.anchor
    is_level = anchor.top < box.get_y_at(box.left) < anchor.bottom
    return block.label is not None and is_level and abs(box.left - anchor.right) < anchor.height


def _ends_column(block: Block, owner: Block) -> bool:
    """Return whether `block`, which is further left, comes after `owner` and not beside it."""
    if block.anchor.top < owner.anchor.bottom:
        return False
    if block.label and owner.label and block.label.rank >= owner.label.rank:
        return block.label.rank is owner.label.rank and block.label.number > owner.label.number
    return True


def _start_block(line: Line, owner: Block, calculations: list[Calculation]) -> Block | None:
    """Return the block that an unnumbered line starts, if it starts one."""
    if wording.EXAMPLE.fullmatch(line.text):
        return Block(BlockKind.EXAMPLE, line.box)
    is_in_question = owner.kind is BlockKind.QUESTION
    is_indented = is_in_question and line.box.left > owner.anchor.left + owner.anchor.height / 3
    is_instruction = wording.INSTRUCTION.search(line.text) or wording.INEXACT_INSTRUCTION.search(line.text)
    if wording.SECTION_NUMBER.match(line.text) or (is_instruction and not is_indented):
        return Block(BlockKind.SECTION, line.characters[0].box, heading=line.text)
    follows_calculation = any(_starts_at(calculation.first_box, owner) for calculation in calculations)
    if wording.WORD_PROBLEM.search(wording.remove_marks(line.text)) and (
        follows_calculation or not is_in_question
    ):
        return Block(BlockKind.QUESTION, line.characters[0].box)
    return None
