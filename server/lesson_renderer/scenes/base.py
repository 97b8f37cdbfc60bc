from abc import ABC, abstractmethod

from pydantic import BaseModel, ConfigDict

from lesson_renderer.drawing.actor import Actor
from lesson_renderer.drawing.geometry import FRAME_SIZE_PX, Bounds

# The white card that scenes draw on.
STAGE_BOUNDS = Bounds(20, 84, 700, 532)
CENTER_X = FRAME_SIZE_PX / 2
STAGE_CENTER_Y = (STAGE_BOUNDS.top + STAGE_BOUNDS.bottom) / 2
HEADLINE_Y = 150
# The centre of the space under the headline.
BODY_Y = 360


class ScriptModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid", coerce_numbers_to_str=True)


class SceneState(ScriptModel, ABC):
    """What the stage shows at one beat. A scene type is a subclass that lays its fields out as actors."""

    # A row of text markup at the top of the stage.
    headline: str = ""

    @abstractmethod
    def build_actors(self) -> list[Actor]: ...
