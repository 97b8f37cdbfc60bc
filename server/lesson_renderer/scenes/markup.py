"""Lays out rows of text markup. A token keeps its key from beat to beat, so it slides to its new position."""

import re
from collections import Counter
from dataclasses import dataclass

from lesson_renderer.drawing.actor import Actor, Motion
from lesson_renderer.drawing.colors import FILL_COLORS
from lesson_renderer.drawing.geometry import LayoutError, Point, distribute_centers
from lesson_renderer.drawing.shapes import Box, Label, Picture, Shape

# 12 points in the player on a 320-point screen.
MIN_TEXT_SIZE_PX = 32
MAX_ROW_WIDTH = 620
SPACE_WIDTH_EM = 0.24
TILE_PADDING_EM = 0.17
ROW_GAP_EM = 0.42
PICTURE_SIZE_EM = 1.7
PICTURES_BY_SIGN = {"✓": "tick", "✗": "cross", "→": "arrow"}
TOKEN_MOTION = Motion(delay_seconds=0.15, duration_seconds=0.55, entrance_delay_seconds=0.4)

TOKEN_PATTERN = re.compile(
    r"""
    (?P<space>\ *)
    (?: \[ (?P<tile>[^]|]+) (?:\|(?P<color>\w+))? ]    # [went] or [went|green]
      | (?P<word>[^ []+)                               # went, 3/4 or @fish
    )
    """,
    re.VERBOSE,
)


@dataclass(frozen=True)
class Token:
    name: str
    shape: Shape
    # The distance from the start of the row.
    left: float

    @property
    def right(self) -> float:
        return self.left + self.shape.width


def _create_shape(word: str, size: int) -> Shape:
    if word.startswith("@"):
        return Picture((word[1:],), round(PICTURE_SIZE_EM * size))
    return Picture((PICTURES_BY_SIGN[word],), size) if word in PICTURES_BY_SIGN else Label(word, size)


def _create_tile(text: str, color_name: str, size: int, left: float) -> list[Token]:
    """A tile is a box behind its words, so words stay visible while a tile grows or shrinks around them."""
    padding = TILE_PADDING_EM * size
    words = _parse_row(text, size, left + padding)
    width, height = words[-1].right + padding - left, _measure_height(words) + padding
    return [*words, Token(f"[{text}]", Box(width, height, FILL_COLORS[color_name], 1.5 * padding), left)]


def _parse_row(row: str, size: int, start: float = 0) -> list[Token]:
    tokens: list[Token] = []
    for match in TOKEN_PATTERN.finditer(row):
        left = (tokens[-1].right if tokens else start) + len(match["space"]) * SPACE_WIDTH_EM * size
        if match["tile"]:
            tokens += _create_tile(match["tile"], match["color"] or "yellow", size, left)
        else:
            tokens.append(Token(match["word"], _create_shape(match["word"], size), left))
    return tokens


def _measure_height(tokens: list[Token]) -> float:
    return max(token.shape.height for token in tokens)


def _fit_text_size(rows: list[str], max_size: int, max_height: float) -> int:
    for size in range(max_size, MIN_TEXT_SIZE_PX - 1, -2):
        token_rows = [_parse_row(row, size) for row in rows]
        height = sum(map(_measure_height, token_rows)) + ROW_GAP_EM * size * (len(rows) - 1)
        if height <= max_height and all(tokens[-1].right <= MAX_ROW_WIDTH for tokens in token_rows):
            return size
    raise LayoutError(f"{rows} do not fit at {MIN_TEXT_SIZE_PX} px")


def build_rows(key: str, rows: list[str], center: Point, max_size: int, max_height: float) -> list[Actor]:
    """Centre `rows` on `center`, at the largest text size up to `max_size` that fits."""
    size = _fit_text_size(rows, max_size, max_height)
    token_rows = [_parse_row(row, size) for row in rows]
    row_centers = distribute_centers(list(map(_measure_height, token_rows)), center.y, ROW_GAP_EM * size)
    occurrences: Counter[str] = Counter()
    actors = []
    for row_index, (tokens, y) in enumerate(zip(token_rows, row_centers, strict=True)):
        for token in tokens:
            occurrences[token.name] += 1
            is_tile = isinstance(token.shape, Box)
            actors.append(
                Actor(
                    f"{key}:{token.name}:{occurrences[token.name]}",
                    token.shape,
                    center.x + (token.left + token.right - tokens[-1].right) / 2,
                    y,
                    z_index=4 if is_tile else 5,
                    motion=TOKEN_MOTION,
                    merge_group=f"{key}:{row_index}:{'tiles' if is_tile else 'words'}",
                )
            )
    return actors
