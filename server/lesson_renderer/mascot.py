from typing import Literal

from lesson_renderer.drawing.shapes import Picture

Mood = Literal["smile", "think", "worried", "cheer"]


def create_mascot(mood: Mood, size: int, is_blinking: bool = False) -> Picture:
    if mood == "cheer":
        return Picture(("mascot", "happy_eyes", mood), size)
    return Picture(("mascot", "closed_eyes" if is_blinking else "open_eyes", mood), size)
