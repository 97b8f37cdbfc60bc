"""A calculation whose blank is an operand: "79 − □ = 10" or "12 = ( ) × 3"."""

import re

from leklek.marking.layouts.fields import NUMBER, Calculation, Field, Layout, create_field, create_parts
from leklek.marking.ocr.geometry import Box, enclose_boxes
from leklek.marking.ocr.lines import Line, Strip
from leklek.marking.ocr.shapes import find_shapes

# In text heights: how far beyond the end of a statement its blank is sought.
OUTER_BLANK_WIDTH = 2

_SIDE = r"[-+×÷\d\s.()\[\]/_□口]"
_STATEMENT = re.compile(rf"(?=.*[-+×÷])(?=.*\d.*=.*\d){_SIDE}+={_SIDE}+")
_READ_BLANK = re.compile(
    r"""
      [(\[_]+ \s* (?P<number>\d[\d .]*?)? \s* [)\]_]+ (?=\s*(?:[-+×÷=]|$))
    | (?<!\d) [□口_]++ (?!\s*\d)
    | (?<=[-+×÷=]) \s* (?=[+×÷=]|$)     # nothing between two signs
    | ^ (?=[+×÷])
    """,
    re.VERBOSE,
)
_NUMBER = re.compile(r"[_\[]*(?P<number>\d(?:[\d .]*\d)?)[_\]]*")


def parse_inner_blank(statement: Line, obstacles: list[Box]) -> Calculation | None:
    text = statement.text
    if not _STATEMENT.fullmatch(text):
        return None
    match = _READ_BLANK.search(text) or _find_marked_number(statement)
    if not match or not _is_operand(match):
        return None
    before, after = statement.slice_text(0, match.start()), statement.slice_text(match.end())
    if match["number"]:
        answer = create_field(statement.slice_text(*match.span("number")), NUMBER)
    else:
        outer_box = statement.box.with_margin(OUTER_BLANK_WIDTH * statement.text_height, 0)
        left = before.box.right if before.text else _find_free_left_edge(outer_box, statement.box, obstacles)
        right = after.box.left if after.text else outer_box.right
        answer = Field(NUMBER, Strip(statement.pixels, statement.box.with_span(left, right)), Line(()))
    return Calculation(
        layout=Layout.HORIZONTAL,
        box=enclose_boxes([statement.box, answer.strip.box]),
        question=(*create_parts(before), "_", *create_parts(after)),
        answer=(answer,),
        is_answer_doubtful=not match["number"] and answer.strip.box.width < statement.text_height / 2,
    )


def _find_free_left_edge(row: Box, statement_box: Box, obstacles: list[Box]) -> float:
    """Return the left edge of `row`, or the end of the question number if that is in it."""
    level_boxes = [box for box in obstacles if box.measure_y_overlap(row) > 0]
    return max([row.left, *(box.right for box in level_boxes if box.right <= statement_box.left)])


def _is_operand(match: re.Match[str]) -> bool:
    """Return whether an operator adjoins the match on its side of the equals sign."""
    before, after = match.string[: match.start()], match.string[match.end() :]
    return bool(re.search(r"[\d)] *[-+×÷] *$", before) or re.match(r" *[-+×÷]", after))


def _find_marked_number(statement: Line) -> re.Match[str] | None:
    """Return the number that stands in the statement's only frame, or on its only underline."""
    height = statement.text_height
    shapes = find_shapes(
        statement.pixels, statement.box.with_margin(OUTER_BLANK_WIDTH * height, height / 4), height
    )
    markers = shapes.frames or [rule for rule in shapes.rules if rule.center_y > statement.box.center_y]
    signs = [character.box for character in statement.characters if character.text in "+-×÷="]
    # A table's border or a notebook's ruling also runs under the signs.
    if len(markers) != 1 or any(_spans_box(markers[0], sign) for sign in signs):
        return None
    matches = [
        match
        for match in _NUMBER.finditer(statement.text)
        if _spans_box(markers[0], statement.slice_text(*match.span("number")).box)
    ]
    return matches[0] if len(matches) == 1 else None


def _spans_box(marker: Box, box: Box) -> bool:
    return marker.left <= box.center_x <= marker.right
