"""What surrounds every scene: the background, the section heading, the mascot and its speech bubble."""

import re

from PIL import Image

from leklek.core.locale import Locale, LocalizedText
from leklek.core.school import Subject
from leklek.lessons.manifest import LessonSection
from lesson_renderer.drawing.actor import Actor, Motion
from lesson_renderer.drawing.canvas import create_blank_frame, draw_still
from lesson_renderer.drawing.colors import INK, WHITE
from lesson_renderer.drawing.geometry import LayoutError, Point, distribute_centers
from lesson_renderer.drawing.shapes import Box, Label, Picture
from lesson_renderer.drawing.text import measure_text, wrap_text
from lesson_renderer.mascot import Mood, create_mascot
from lesson_renderer.scenes.base import CENTER_X, STAGE_BOUNDS, STAGE_CENTER_Y

BACKGROUND_COLORS = {Subject.MATHS: "#BFE2FF", Subject.ENGLISH: "#C5F1DD", Subject.CHINESE: "#FFD9D3"}
SECTION_NAMES = {
    LessonSection.IDEA: LocalizedText("The big idea", "學一學"),
    LessonSection.EXAMPLE: LocalizedText("Let’s try one", "試一試"),
    LessonSection.MISTAKE: LocalizedText("Watch out!", "要小心"),
    LessonSection.RECAP: LocalizedText("Remember", "記一記"),
}
HEADING_Y = 44
MASCOT_CENTER = Point(80, 622)
BUBBLE_CENTER = Point(430, 624)
CAPTION_SIZE_PX = 36
CAPTION_LINE_HEIGHT_PX = 44
CAPTION_WIDTH_PX = 504
MAX_CAPTION_LINE_COUNT = 3
SPARKLE_SIZES = {Point(22, 590): 26, Point(72, 556): 22, Point(144, 572): 30}
CLAUSE_END_PATTERN = re.compile(r"(?<=[,.!?:]) |(?<=[，。！？：；])(?!」|$)")
SENTENCE_END_PATTERN = re.compile(r"(?<=[.!?]) |(?<=[。！？])(?!」|$)")


def draw_background(subject: Subject) -> Image.Image:
    stage = Box(STAGE_BOUNDS.right - STAGE_BOUNDS.left, STAGE_BOUNDS.bottom - STAGE_BOUNDS.top, WHITE, 36)
    actors = [
        Actor("stage", stage, CENTER_X, STAGE_CENTER_Y),
        Actor("bubble", Box(540, 156, WHITE, 36), BUBBLE_CENTER.x, BUBBLE_CENTER.y),
        Actor("tail", Picture(("bubble_tail",), 28), 150, 640),
    ]
    return draw_still(create_blank_frame(BACKGROUND_COLORS[subject]), actors)


def build_heading(section: LessonSection, locale: Locale) -> list[Actor]:
    name = SECTION_NAMES[section].get_text(locale)
    pill = Label(name, 32, WHITE, Box(Label(name, 32).width + 44, 52, INK, 26))
    actors = [
        Actor(f"section:{section}", pill, 32 + pill.width / 2, HEADING_Y, motion=Motion(is_fading=True))
    ]
    widths = [48.0 if other is section else 18.0 for other in LessonSection]
    for other, width, x in zip(LessonSection, widths, distribute_centers(widths, 616, 10), strict=True):
        actors.append(
            Actor(f"dot:{other}", Box(width, 18, INK if other is section else WHITE, 9), x, HEADING_Y)
        )
    return actors


def _split_long_sentence(sentence: str) -> list[str]:
    is_long = measure_text(sentence, CAPTION_SIZE_PX) > CAPTION_WIDTH_PX
    return CLAUSE_END_PATTERN.split(sentence) if is_long else [sentence]


def _wrap_caption(text: str) -> list[str]:
    """Break between clauses or sentences if that fits, because a child reads whole phrases more easily."""
    sentences = SENTENCE_END_PATTERN.split(text)
    clauses = [clause for sentence in sentences for clause in _split_long_sentence(sentence)]
    for parts in (clauses, sentences, [text]):
        lines = [line for part in parts for line in wrap_text(part, CAPTION_SIZE_PX, CAPTION_WIDTH_PX)]
        if len(lines) <= MAX_CAPTION_LINE_COUNT:
            return lines
    raise LayoutError(f"caption {text!r} needs more than {MAX_CAPTION_LINE_COUNT} lines")


def build_caption(text: str) -> list[Actor]:
    lines = _wrap_caption(text)
    centers = distribute_centers([CAPTION_LINE_HEIGHT_PX] * len(lines), BUBBLE_CENTER.y, 0)
    return [
        Actor(
            f"caption:{text}:{y}",
            Label(line, CAPTION_SIZE_PX),
            BUBBLE_CENTER.x,
            y,
            motion=Motion(is_fading=True),
        )
        for line, y in zip(lines, centers, strict=True)
    ]


def build_narrator(mood: Mood, is_blinking: bool = False) -> list[Actor]:
    """The mascot hops when its mood changes: twice, among sparkles, when it cheers."""
    is_cheering = mood == "cheer"
    motion = Motion(duration_seconds=0.7, hop_height=20, hop_count=2 if is_cheering else 1)
    mascot = create_mascot(mood, 164, is_blinking)
    actors = [Actor("narrator", mascot, MASCOT_CENTER.x, MASCOT_CENTER.y, z_index=9, motion=motion)]
    if is_cheering:
        actors += [
            Actor(
                f"sparkle:{index}",
                Picture(("sparkle",), size),
                x,
                y,
                motion=Motion(delay_seconds=0.15 * index),
            )
            for index, ((x, y), size) in enumerate(SPARKLE_SIZES.items())
        ]
    return actors
