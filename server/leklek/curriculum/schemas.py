from pydantic import computed_field

from leklek.core.schemas import ApiModel
from leklek.core.school import Subject
from leklek.lessons.manifest import find_lesson


class TopicResponse(ApiModel):
    code: str
    subject: Subject
    name_en: str
    name_zh: str

    @computed_field
    def has_lesson(self) -> bool:
        return find_lesson(self.code) is not None
