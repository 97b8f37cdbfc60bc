"""Loads a lesson script for one locale. docs/lessons.md describes the format."""

import hashlib
import json
from dataclasses import dataclass
from pathlib import Path

import yaml
from pydantic import ConfigDict, JsonValue

from leklek.core.locale import Locale
from leklek.lessons.manifest import LessonSection
from lesson_renderer.mascot import Mood
from lesson_renderer.scenes.balance import Balance
from lesson_renderer.scenes.bars import Bars
from lesson_renderer.scenes.base import SceneState, ScriptModel
from lesson_renderer.scenes.blocks import Blocks
from lesson_renderer.scenes.column import Column
from lesson_renderer.scenes.counters import Counters
from lesson_renderer.scenes.grid import Grid
from lesson_renderer.scenes.number_line import NumberLine
from lesson_renderer.scenes.tiles import Tiles

SCRIPT_DIRECTORY = Path(__file__).parent / "scripts"
SCENE_TYPES: dict[str, type[SceneState]] = {
    "balance": Balance,
    "bars": Bars,
    "blocks": Blocks,
    "column": Column,
    "counters": Counters,
    "grid": Grid,
    "number_line": NumberLine,
    "tiles": Tiles,
}
TRANSLATION_KEYS = {Locale.EN: "en", Locale.ZH_HANT: "zh"}
DEFAULT_MOODS: dict[LessonSection, Mood] = {
    LessonSection.IDEA: "smile",
    LessonSection.EXAMPLE: "think",
    LessonSection.MISTAKE: "worried",
    LessonSection.RECAP: "cheer",
}


class BeatSource(ScriptModel):
    """Every other key updates the state of the current scene."""

    model_config = ConfigDict(extra="allow")

    # Starts a new scene of this type.
    scene: str | None = None
    # Without one, the beat plays under the previous caption.
    caption: str | None = None
    mood: Mood | None = None
    is_poster: bool = False


class ScriptSource(ScriptModel):
    title: str
    topics: list[str]
    sections: dict[LessonSection, list[BeatSource]]


@dataclass(frozen=True)
class Beat:
    section: LessonSection
    caption: str | None
    mood: Mood
    is_poster: bool
    starts_scene: bool
    state: SceneState


@dataclass(frozen=True)
class Script:
    name: str
    locale: Locale
    title: str
    topic_codes: list[str]
    beats: list[Beat]


def list_script_paths() -> list[Path]:
    return sorted(SCRIPT_DIRECTORY.glob("*.yaml"))


def compute_script_hash(path: Path) -> str:
    """Hash the parsed content, so that comments, layout and line endings do not count."""
    return hashlib.sha256(json.dumps(yaml.safe_load(path.read_bytes())).encode()).hexdigest()


def _select_translations(node: JsonValue, locale: Locale) -> JsonValue:
    """Replace every `{en, zh}` mapping under `node` with its value for `locale`."""
    if isinstance(node, list):
        return [_select_translations(child, locale) for child in node]
    if not isinstance(node, dict):
        return node
    if set(node) == set(TRANSLATION_KEYS.values()):
        return node[TRANSLATION_KEYS[locale]]
    return {key: _select_translations(child, locale) for key, child in node.items()}


def _resolve_state(source: BeatSource, previous_beats: list[Beat]) -> SceneState:
    changes = source.model_extra or {}
    if source.scene:
        return SCENE_TYPES[source.scene].model_validate(changes)
    previous_state = previous_beats[-1].state
    return previous_state.model_validate(previous_state.model_dump() | changes)


def load_script(path: Path, locale: Locale) -> Script:
    script = ScriptSource.model_validate(_select_translations(yaml.safe_load(path.read_bytes()), locale))
    beats: list[Beat] = []
    for section, sources in script.sections.items():
        mood = DEFAULT_MOODS[section]
        for source in sources:
            mood = source.mood or mood
            state = _resolve_state(source, beats)
            beats.append(Beat(section, source.caption, mood, source.is_poster, bool(source.scene), state))
    return Script(path.stem, locale, script.title, script.topics, beats)
