"""Remove from a statement what is left of a question number that a teacher has circled or ticked."""

import re

from leklek.marking.ocr.lines import Line

# In strip heights, from the center of the whole part to the bar: room for a digit and a wide space.
MAX_WHOLE_PART_GAP = 0.75

_DAMAGED_LABEL = re.compile(
    r"""
      [^-+×÷=]{0,5} \) \s* (?=\d)               # up to a closing bracket
    | [^-+×÷\d(\[√$_□口=]{1,2} \s+ (?=\d)       # or a stray mark and a gap
    """,
    re.VERBOSE,
)
_MIXED_NUMBER = re.compile(r"(?P<whole>\d+) \d+(?P<bar>/)")


def remove_damaged_label(statement: Line) -> Line:
    match = _DAMAGED_LABEL.match(statement.text)
    return statement.slice_text(match.end()) if match else statement


def remove_stray_number(statement: Line) -> Line | None:
    """Return what follows a leading number that is too far from a fraction to be its whole part, or None."""
    match = _MIXED_NUMBER.match(statement.text)
    if not match:
        return None
    digit, bar = statement.characters[match.end("whole") - 1], statement.characters[match.start("bar")]
    is_stray = bar.left - digit.x > MAX_WHOLE_PART_GAP * digit.box.height
    return statement.slice_text(match.end("whole")) if is_stray else None
