"""Find the questions in words that have no number, or whose number was not read."""

from leklek.marking.ocr.lines import Line, join_lines
from leklek.marking.structure import wording
from leklek.marking.structure.blocks import Block, BlockKind, find_owner
from leklek.marking.structure.scratch import select_questions

# In text heights: the lines of one paragraph are no further apart, even when double-spaced.
MAX_LINE_GAP = 1.5
# After a finished sentence, a gap wider than ordinary line spacing starts the next paragraph.
MAX_SENTENCE_GAP = 0.35


def find_unnumbered_questions(block: Block, blocks: list[Block]) -> list[Line]:
    """Return the paragraphs of `block` that would otherwise be part of no listed question."""
    paragraphs = _list_paragraphs([line for line in block.free_lines if not _is_in_heading(line, block)])
    if not paragraphs or (block.kind is BlockKind.QUESTION and not select_questions(block)):
        return []
    if any(select_questions(other) for other in blocks):
        return [
            paragraph for paragraph in paragraphs if _is_question_among_calculations(paragraph, block, blocks)
        ]
    # What precedes a section's first question is its passage or its word bank.
    labels = [member.label for member in _list_members(block, blocks) if member.label]
    has_first_question = any(label.number == 1 for label in labels)
    is_page_header = not block.heading and len(blocks) > 1
    return [] if has_first_question or is_page_header else paragraphs


def _is_in_heading(line: Line, block: Block) -> bool:
    return bool(block.heading) and line.box.get_y_at(line.box.left) < block.anchor.bottom


def _is_question_among_calculations(paragraph: Line, block: Block, blocks: list[Block]) -> bool:
    """Return False for an instruction, which precedes the questions of its block or section."""
    if not wording.QUESTION_CUE.search(paragraph.text):
        return False
    if block.calculations:
        return paragraph.box.top > block.calculations[0].box.top
    return bool(block.heading) and not _list_members(block, blocks)


def _list_members(section: Block, blocks: list[Block]) -> list[Block]:
    sections = [block for block in blocks if block.kind is BlockKind.SECTION]
    questions = [block for block in blocks if block.kind is BlockKind.QUESTION]
    return [question for question in questions if find_owner(question.anchor, sections) is section]


def _list_paragraphs(lines: list[Line]) -> list[Line]:
    """Join `lines`, which are in reading order. Each paragraph starts with a sentence."""
    paragraphs: list[Line] = []
    for line in lines:
        if not line.is_legible or wording.HEADER_OR_FOOTER.search(line.text):
            continue
        if paragraphs and _continues_paragraph(paragraphs[-1], line):
            paragraphs[-1] = join_lines([paragraphs[-1], line])
        elif _is_sentence(line):
            paragraphs.append(line)
    return paragraphs


def _is_sentence(line: Line) -> bool:
    return bool(wording.SENTENCE.match(line.text)) and not wording.OPTION.match(line.text)


def _continues_paragraph(paragraph: Line, line: Line) -> bool:
    is_new_sentence = _is_sentence(line) and wording.SENTENCE_END.search(paragraph.text)
    max_gap = MAX_SENTENCE_GAP if is_new_sentence else MAX_LINE_GAP
    return line.box.top - paragraph.box.bottom <= max_gap * line.text_height
