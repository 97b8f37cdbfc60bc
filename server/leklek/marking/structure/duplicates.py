"""Merge level blocks that share a number: a question in both languages, or one and its answer column."""

from leklek.marking.layouts.fields import format_first_reading
from leklek.marking.structure.blocks import Block


def merge_duplicates(blocks: list[Block]) -> list[Block]:
    merged: list[Block] = []
    for block in sorted(blocks, key=lambda block: block.anchor.left):
        original = next((other for other in merged if _are_duplicates(other, block)), None)
        if original is None:
            merged.append(block)
        elif not block.calculations:
            original.lines.extend(block.lines)
        elif _is_answered(block) and _is_answered(original):
            # Two exercises side by side, each numbered from 1.
            merged.append(block)
        elif _is_answered(block):
            merged[merged.index(original)] = block
    return merged


def _are_duplicates(first: Block, second: Block) -> bool:
    return (
        first.label is not None
        and second.label is not None
        and (first.label.rank, first.label.number) == (second.label.rank, second.label.number)
        and first.anchor.measure_y_overlap(second.anchor) > -first.anchor.height
    )


def _is_answered(block: Block) -> bool:
    return any(format_first_reading(calculation.answer) for calculation in block.calculations)
