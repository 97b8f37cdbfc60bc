"""Turns a script into timed shots. A caption appears first, then the stage moves, then both rest."""

import math
import re
from dataclasses import dataclass, replace

from PIL import Image

from leklek.curriculum.catalog import get_topic
from leklek.lessons.manifest import Caption
from lesson_renderer.drawing.actor import Actor
from lesson_renderer.drawing.transition import Transition
from lesson_renderer.frame_layout import build_caption, build_heading, build_narrator, draw_background
from lesson_renderer.mascot import Mood
from lesson_renderer.script import Beat, Script
from lesson_renderer.stage import build_stage

FRAMES_PER_SECOND = 24
# Paced for a lower-primary reader: 120 words or 180 Chinese characters a minute.
SECONDS_PER_WORD = 0.5
SECONDS_PER_CHINESE_CHARACTER = 1 / 3
# The share of a caption's reading time that passes before the stage moves.
READING_LEAD_SHARE = 0.55
# Lets each motion register before the next one starts.
REST_SECONDS = 0.7
# The video opens on its poster, so that playback starts without a jump.
POSTER_SECONDS = 1.5
CHINESE_CHARACTER_PATTERN = re.compile(r"[\u4e00-\u9fff]")
WORD_PATTERN = re.compile(r"[A-Za-z0-9’]+|[+−×÷=]")


@dataclass(frozen=True)
class Keyframe:
    heading: list[Actor]
    stage: list[Actor]
    caption: list[Actor]
    mood: Mood

    def list_actors(self, is_blinking: bool = False) -> list[Actor]:
        return self.heading + self.stage + self.caption + build_narrator(self.mood, is_blinking)


@dataclass(frozen=True)
class Shot:
    """A transition to `keyframe`, which then holds still."""

    keyframe: Keyframe
    transition: Transition
    motion_frame_count: int
    hold_frame_count: int


def compute_reading_seconds(text: str) -> float:
    return (
        len(WORD_PATTERN.findall(text)) * SECONDS_PER_WORD
        + len(CHINESE_CHARACTER_PATTERN.findall(text)) * SECONDS_PER_CHINESE_CHARACTER
    )


class Storyboard:
    def __init__(self, script: Script) -> None:
        self.background: Image.Image = draw_background(get_topic(script.topic_codes[0]).subject)
        [poster_beat] = [beat for beat in script.beats if beat.is_poster]
        self.poster = Keyframe([], build_stage(poster_beat.state), build_caption(script.title), "cheer")
        self.shots: list[Shot] = []
        self.captions: list[Caption] = []
        self._locale = script.locale
        self._keyframe = self.poster
        self._unread_seconds = POSTER_SECONDS
        for beat in script.beats:
            self._add_beat(beat)
        self._add_shot(self._keyframe, self._unread_seconds + REST_SECONDS)

    @property
    def duration_seconds(self) -> float:
        frame_count = sum(shot.motion_frame_count + shot.hold_frame_count for shot in self.shots)
        return round(frame_count / FRAMES_PER_SECOND, 2)

    def _add_beat(self, beat: Beat) -> None:
        stage_hold_seconds = REST_SECONDS
        if beat.caption:
            self._add_caption(beat, beat.caption)
            reading_seconds = compute_reading_seconds(beat.caption)
            lead_seconds = READING_LEAD_SHARE * reading_seconds
            self._unread_seconds = reading_seconds - lead_seconds
            if beat.starts_scene:
                # A new scene enters before the pause, so that the stage is never left empty.
                stage_hold_seconds += lead_seconds
            else:
                self._add_shot(self._keyframe, lead_seconds)
        self._add_shot(
            replace(self._keyframe, stage=build_stage(beat.state), mood=beat.mood), stage_hold_seconds
        )

    def _add_caption(self, beat: Beat, text: str) -> None:
        self._add_shot(self._keyframe, self._unread_seconds)
        self.captions.append(Caption(section=beat.section, start_seconds=self.duration_seconds, text=text))
        keyframe = replace(
            self._keyframe,
            heading=build_heading(beat.section, self._locale),
            stage=[] if beat.starts_scene else self._keyframe.stage,
            caption=build_caption(text),
            # The mascot's face matches its words at once, but a cheer waits for the result on the stage.
            mood=self._keyframe.mood if beat.mood == "cheer" and not beat.starts_scene else beat.mood,
        )
        self._add_shot(keyframe, hold_seconds=0)

    def _add_shot(self, keyframe: Keyframe, hold_seconds: float) -> None:
        transition = Transition(self._keyframe.list_actors(), keyframe.list_actors())
        motion_frame_count = math.ceil(transition.duration_seconds * FRAMES_PER_SECOND)
        self.shots.append(
            Shot(keyframe, transition, motion_frame_count, round(hold_seconds * FRAMES_PER_SECOND))
        )
        self._keyframe = keyframe
