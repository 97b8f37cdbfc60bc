"""Typeset one question with its picture and answer boxes."""

from leklek.core.school import Grade, Subject
from leklek.marking.practice_sheet.types import BLANK, AnswerKind, SheetQuestion
from leklek.worksheets.answer_format import find_answer_format
from leklek.worksheets.pdf.artwork import ObjectFrame
from leklek.worksheets.pdf.elements import Box, Column, Element, Gap, Leader, Row, wrap_lines
from leklek.worksheets.pdf.typesetting import typeset_maths, typeset_prose
from leklek.worksheets.pictures import Picture, find_picture, remove_counters
from leklek.worksheets.types import WorksheetContent

# The room for one handwritten character, and the least number of them that a box has room for.
CHARACTER_WIDTHS = {
    AnswerKind.NUMBER: 4.5,
    AnswerKind.EXPRESSION: 3.6,
    AnswerKind.ENGLISH: 3.6,
    AnswerKind.CHINESE: 10,
}
MIN_CHARACTER_COUNTS = {AnswerKind.NUMBER: 3, AnswerKind.EXPRESSION: 10, AnswerKind.ENGLISH: 3}
BOX_PADDING = 7
BOX_HEIGHT = 11
LARGE_BOX_HEIGHT = 13
FRACTION_BOX_HEIGHT = 18
PICTURE_GAP = 3
MIN_ANSWER_GAP = 3
# The least room for working under a question such as "Solve …".
WORKING_HEIGHT = 12


def get_font_size(grade: Grade) -> float:
    if grade <= Grade.K3:
        return 6.2
    return 5 if grade <= Grade.P3 else 4.4


def typeset_question(content: WorksheetContent, index: int, max_width: float) -> Column:
    question = content.questions[index]
    size = get_font_size(content.grade)
    typeset_text = typeset_maths if content.subject is Subject.MATHS else typeset_prose
    answer_format = find_answer_format(question.answer, content.subject)
    boxes = [_create_box(kind, question, content) for kind in answer_format.kinds]
    answer = Row(typeset_text(answer_format.template, size, boxes))
    picture = find_picture(question.text, index, content.grade)
    text = remove_counters(question.text) if picture else question.text

    # A text such as "15 ÷ 4 = _…_" spells the template out itself.
    lines = wrap_lines(typeset_text(text.replace(answer_format.template, BLANK), size, [answer]), max_width)
    if BLANK not in text:
        return Column([*_append_at_right(lines, answer, max_width), Gap(height=WORKING_HEIGHT)])
    if picture:
        return Column(_append_at_right([_typeset_picture(picture)], Column(lines), max_width))
    return Column(lines)


def _create_box(kind: AnswerKind, question: SheetQuestion, content: WorksheetContent) -> Box:
    """Size the box for the longest answer of its topic, so that its size is no hint."""
    is_large = content.grade <= Grade.K3 or kind is AnswerKind.CHINESE
    height = LARGE_BOX_HEIGHT if is_large else BOX_HEIGHT
    if kind not in CHARACTER_WIDTHS:
        return Box(kind, LARGE_BOX_HEIGHT, height)
    parts = [
        part
        for other in content.questions
        if other.topic_code == question.topic_code
        for part in find_answer_format(other.answer, content.subject).parts
    ]
    character_count = max(MIN_CHARACTER_COUNTS.get(kind, 1), *map(len, parts))
    has_fraction = any("/" in part for part in parts)
    width = character_count * CHARACTER_WIDTHS[kind] + BOX_PADDING
    return Box(kind, width, FRACTION_BOX_HEIGHT if has_fraction else height)


def _append_at_right(lines: list[Row], answer: Element, max_width: float) -> list[Row]:
    spare_width = max_width - lines[-1].width - answer.width
    if spare_width >= MIN_ANSWER_GAP:
        return [*lines[:-1], Row([lines[-1], Leader(spare_width), answer])]
    return [*lines, Row([Gap(max(max_width - answer.width, 0)), answer])]


def _typeset_picture(picture: Picture) -> Row:
    frames = [ObjectFrame(picture.shape, group) for group in picture.groups]
    return Row(Row([frame, Gap(PICTURE_GAP, frame.height + PICTURE_GAP)]) for frame in frames)
