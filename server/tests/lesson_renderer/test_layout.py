import pytest

from lesson_renderer.drawing.actor import Actor
from lesson_renderer.drawing.geometry import LayoutError
from lesson_renderer.drawing.shapes import Label
from lesson_renderer.drawing.text import wrap_text
from lesson_renderer.frame_layout import build_caption
from lesson_renderer.scenes.tiles import Tiles
from lesson_renderer.stage import build_stage, check_layout

LABEL = Label("12", 40)


@pytest.mark.parametrize(
    ("actors", "expected_message"),
    [
        ([Actor("edge", LABEL, 695, 300)], "overflows the stage"),
        ([Actor("small", Label("12", 31), 300, 300)], "smaller than 32 px"),
        ([Actor("first", LABEL, 300, 300), Actor("second", LABEL, 310, 300)], "'first' overlaps 'second'"),
        ([Actor("same", LABEL, 200, 300), Actor("same", LABEL, 400, 300)], "have the key 'same'"),
    ],
)
def test_an_illegible_layout_is_refused(actors, expected_message):
    with pytest.raises(LayoutError, match=expected_message):
        check_layout(actors)


def test_a_character_without_a_glyph_is_refused():
    with pytest.raises(LayoutError, match="no font has a glyph for '🐰'"):
        build_stage(Tiles(rows=["兔 🐰"]))


def test_a_row_too_long_for_the_smallest_text_is_refused():
    with pytest.raises(LayoutError, match="do not fit at 32 px"):
        build_stage(Tiles(rows=["word " * 12]))


def test_a_caption_too_long_for_the_bubble_is_refused():
    with pytest.raises(LayoutError, match="more than 3 lines"):
        build_caption("字" * 43)


@pytest.mark.parametrize(
    ("text", "expected_lines"),
    [
        ("So we get 6 + 7 = 13", ["So we get", "6 + 7 = 13"]),
        ("一二三四五六。七八", ["一二三四五", "六。七八"]),
        ("所以要用「但是」", ["所以要用", "「但是」"]),
    ],
)
def test_wrapping_keeps_calculations_punctuation_and_quotations_together(text, expected_lines):
    assert wrap_text(text, size_px=40, width_px=240) == expected_lines
