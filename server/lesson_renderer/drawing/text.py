"""Measures, wraps and draws text in the app's typefaces."""

import re
from functools import cache
from itertools import groupby
from pathlib import Path

from PIL import ImageDraw, ImageFont

from lesson_renderer.drawing.geometry import LayoutError, Point

FONT_DIRECTORY = Path(__file__).parents[3] / "node_modules" / "@expo-google-fonts"
# In order of preference: a character takes the first font that has its glyph.
FONT_PATHS = ("nunito/800ExtraBold/Nunito_800ExtraBold.ttf", "noto-sans-hk/700Bold/NotoSansHK_700Bold.ttf")
# No font maps this code point, so it draws as the font's missing-glyph box.
NONCHARACTER = "\uffff"
# Centres digits and Chinese characters vertically.
BASELINE_OFFSET_EM = 0.36

UNBREAKABLE_PATTERN = re.compile(
    r"""
    (?: 「[^」]{1,5}」                          # a short quotation
      | [「（]? (?: [!-~£’“”−…]+               # a Latin word or a number,
                   (?:\ [+−×÷=]\ [!-~−…]+)*    # with the rest of its calculation
                 | \S )                        # or one Chinese character
    ) [，。！？：；、」）]* \ *                  # closing punctuation never starts a line
    """,
    re.VERBOSE,
)


@cache
def _load_font(path: str, size_px: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / path, size_px, layout_engine=ImageFont.Layout.BASIC)


@cache
def _select_font_path(character: str) -> str:
    for path in FONT_PATHS:
        font = _load_font(path, 32)
        if bytes(font.getmask(character)) != bytes(font.getmask(NONCHARACTER)):
            return path
    raise LayoutError(f"no font has a glyph for {character!r}")


@cache
def measure_text(text: str, size_px: int) -> float:
    runs = groupby(text, _select_font_path)
    return sum(_load_font(path, size_px).getlength("".join(characters)) for path, characters in runs)


def draw_text(draw: ImageDraw.ImageDraw, center: Point, text: str, size_px: int, color: str) -> None:
    x = center.x - measure_text(text, size_px) / 2
    for path, characters in groupby(text, _select_font_path):
        run, font = "".join(characters), _load_font(path, size_px)
        draw.text((x, center.y + BASELINE_OFFSET_EM * size_px), run, color, font, anchor="ls")
        x += font.getlength(run)


def _fill_lines(words: list[str], size_px: int, width_px: float) -> list[str]:
    lines: list[str] = []
    for word in words:
        if lines and measure_text(lines[-1] + word.rstrip(), size_px) <= width_px:
            lines[-1] += word
        else:
            lines.append(word)
    return [line.rstrip() for line in lines]


def wrap_text(text: str, size_px: int, width_px: float) -> list[str]:
    """Break `text` into the fewest lines within `width_px`, as equal in length as possible."""
    words = UNBREAKABLE_PATTERN.findall(text)
    widest_word_px = max(measure_text(word.rstrip(), size_px) for word in words)
    if widest_word_px > width_px:
        raise LayoutError(f"a word of {text!r} is wider than {width_px} px")
    line_count = len(_fill_lines(words, size_px, width_px))
    while width_px > widest_word_px and len(_fill_lines(words, size_px, width_px - size_px)) == line_count:
        width_px -= size_px
    return _fill_lines(words, size_px, width_px)
