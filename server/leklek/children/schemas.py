from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints

from leklek.children.models import AvatarColor, Child
from leklek.core.schemas import NO_CONTROL_CHARACTERS, ApiModel
from leklek.core.school import Grade

ChildName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=30, pattern=NO_CONTROL_CHARACTERS)
]


class ChildInput(ApiModel):
    name: ChildName
    grade: Grade
    avatar_color: AvatarColor


class ChildResponse(ApiModel):
    id: UUID
    name: str
    grade: Grade
    avatar_color: AvatarColor
    archived: bool

    @classmethod
    def from_child(cls, child: Child, *, archived: bool) -> Self:
        return cls(
            id=child.id,
            name=child.name,
            grade=child.grade,
            avatar_color=child.avatar_color,
            archived=archived,
        )


class ActiveChildrenRequest(ApiModel):
    child_ids: list[UUID] = Field(min_length=1)
