"""Divide a page into blocks: what is written under each question number or heading."""

from collections import Counter
from dataclasses import dataclass, field
from enum import Enum, auto

from leklek.marking.layouts.fields import Calculation
from leklek.marking.layouts.finder import list_free_lines
from leklek.marking.ocr.geometry import Box, enclose_boxes, sort_by_rows
from leklek.marking.ocr.lines import Line
from leklek.marking.structure import wording
from leklek.marking.structure.labels import MAX_COLUMN_DRIFT, Label

# A word problem's working or an example seldom has this many calculations in one layout.
MIN_DRILL_CALCULATION_COUNT = 6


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
        return list_free_lines(self.lines, self.calculations)

    @property
    def is_drill(self) -> bool:
        layout_counts = Counter(calculation.layout for calculation in self.calculations)
        return max(layout_counts.values(), default=0) >= MIN_DRILL_CALCULATION_COUNT

    def starts_with(self, box: Box) -> bool:
        """Return whether `box` directly follows the block's label."""
        is_level = self.anchor.top < box.get_y_at(box.left) < self.anchor.bottom
        return self.label is not None and is_level and abs(box.left - self.anchor.right) < self.anchor.height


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
    for block in blocks:
        if block.kind is BlockKind.EXAMPLE and block.is_drill:
            _convert_to_section(block, blocks)
    return blocks


def _convert_to_section(example: Block, blocks: list[Block]) -> None:
    """Keep, without the example itself, the unnumbered calculations that follow an example."""
    example.kind = BlockKind.SECTION
    example.heading = find_owner(example.anchor, [block for block in blocks if block is not example]).heading
    solved_calculation = example.calculations.pop(0)
    example.lines = list_free_lines(example.lines, [solved_calculation])


def find_owner(box: Box, blocks: list[Block]) -> Block:
    """Return the block of the nearest anchor above `box`, in the nearest column to its left."""
    if labeled := next((block for block in reversed(blocks) if block.starts_with(box)), None):
        return labeled
    x, y = box.left + min(box.width, box.height) / 2, box.get_y_at(box.left)
    owner = blocks[0]
    for block in sorted(blocks, key=lambda block: block.anchor.top):
        anchor = block.anchor
        is_above = anchor.with_span(x, x).top - anchor.height / 4 <= y
        is_to_the_left = anchor.left - anchor.height <= x or block.kind is BlockKind.SECTION
        if is_above and is_to_the_left and _follows_block(block, owner):
            owner = block
    return owner


def _follows_block(block: Block, earlier: Block) -> bool:
    """Return whether `block` ends `earlier`, which starts higher, and does not just stand to its left."""
    outdent = earlier.anchor.left - block.anchor.left
    if outdent > 0 and block.anchor.top < earlier.anchor.center_y:
        return False
    if outdent <= MAX_COLUMN_DRIFT * block.anchor.height:
        return True
    if block.label and earlier.label and block.label.rank >= earlier.label.rank:
        return block.label.rank is earlier.label.rank and block.label.number > earlier.label.number
    return True


def _start_block(line: Line, owner: Block, calculations: list[Calculation]) -> Block | None:
    """Return the block that an unnumbered line starts, if it starts one."""
    if wording.EXAMPLE.fullmatch(line.text):
        return Block(BlockKind.EXAMPLE, line.box)
    is_in_question = owner.kind is BlockKind.QUESTION
    is_indented = is_in_question and line.box.left > owner.anchor.left + owner.anchor.height / 3
    is_instruction = wording.INSTRUCTION.search(line.text) or wording.INEXACT_INSTRUCTION.search(line.text)
    if wording.SECTION_NUMBER.match(line.text) or (is_instruction and not is_indented):
        continues_heading = line.box.top - owner.anchor.bottom < line.box.height
        heading = f"{owner.heading} {line.text}".strip() if continues_heading else line.text
        return Block(BlockKind.SECTION, line.characters[0].box, heading=heading)
    follows_calculation = any(owner.starts_with(calculation.first_box) for calculation in calculations)
    if wording.WORD_PROBLEM.search(wording.remove_marks(line.text)) and (
        follows_calculation or not is_in_question
    ):
        return Block(BlockKind.QUESTION, line.characters[0].box)
    return None
