from pydantic import Field

from lesson_renderer.drawing.actor import Actor, Motion
from lesson_renderer.drawing.colors import GREEN, INK, LAVENDER, PURPLE, RED
from lesson_renderer.drawing.geometry import Point
from lesson_renderer.drawing.shapes import Box, Label, Picture
from lesson_renderer.scenes.base import BODY_Y, CENTER_X, SceneState, ScriptModel

COLUMN_PITCH_EM = 0.84
# The vertical offset of each line from the centre of the calculation.
NOTE_OFFSET_EM = -1.55
OPERAND_OFFSETS_EM = (-0.7, 0.35)
RULE_OFFSET_EM = 0.98
ANSWER_OFFSET_EM = 1.62


class ColumnForm(ScriptModel):
    """A calculation in column form. Columns count from 0 on the right, and `_` is an empty cell."""

    top: str
    operator: str
    bottom: str
    answer: str = ""
    # Small numbers above the columns: a carry, or the value after borrowing.
    notes: dict[int, str] = Field(default_factory=dict)
    crossed_columns: list[int] = Field(default_factory=list)
    active_column: int | None = None
    is_wrong: bool = False

    def build_column_actors(self, center: Point, size: int) -> list[Actor]:
        column_count = max(len(self.top), len(self.bottom)) + 1
        pitch = COLUMN_PITCH_EM * size
        xs = [center.x + ((column_count - 1) / 2 - column) * pitch for column in range(column_count)]
        top_y, bottom_y = (center.y + offset * size for offset in OPERAND_OFFSETS_EM)
        answer_y = center.y + ANSWER_OFFSET_EM * size
        rule = Box(column_count * pitch, 5, INK, 2)
        actors = [
            *_build_digits("top", self.top, xs, top_y, size, INK),
            *_build_digits("bottom", self.bottom, xs, bottom_y, size, INK),
            *_build_digits("answer", self.answer, xs, answer_y, size, RED if self.is_wrong else GREEN),
            Actor("operator", Label(self.operator, size), xs[-1], bottom_y, z_index=2),
            Actor("rule", rule, center.x, center.y + RULE_OFFSET_EM * size, z_index=2),
        ]
        for column, note in self.notes.items():
            note_y = center.y + NOTE_OFFSET_EM * size
            actors.append(Actor(f"note:{column}", Label(note, 38, PURPLE), xs[column], note_y, z_index=2))
        for column in self.crossed_columns:
            stroke = Box(0.9 * size, 5, RED, 2)
            actors.append(
                Actor(f"crossed:{column}", stroke, xs[column], top_y, z_index=3, rotation_degrees=-50)
            )
        if self.active_column is not None:
            band = Box(pitch, 4.2 * size, LAVENDER, 16)
            actors.append(Actor("band", band, xs[self.active_column], center.y + 0.12 * size))
        if self.is_wrong:
            actors.append(
                Actor(
                    "cross",
                    Picture(("cross",), round(pitch)),
                    xs[-1],
                    answer_y,
                    motion=Motion(delay_seconds=0.9),
                )
            )
        return actors


def _build_digits(key: str, text: str, xs: list[float], y: float, size: int, color: str) -> list[Actor]:
    characters = text[::-1]
    return [
        Actor(
            f"{key}:{character}:{characters[:column].count(character)}",
            Label(character, size, color),
            xs[column],
            y,
            z_index=2,
            motion=Motion(duration_seconds=1.1),
        )
        for column, character in enumerate(characters)
        if character != "_"
    ]


class Column(ColumnForm, SceneState):
    """Column form alone, whose digits slide into line."""

    def build_actors(self) -> list[Actor]:
        return self.build_column_actors(Point(CENTER_X, BODY_Y - 14), size=74)
