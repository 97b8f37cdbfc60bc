from leklek.core.schemas import ApiModel
from leklek.core.school import Subject


class TopicResponse(ApiModel):
    code: str
    subject: Subject
    name_en: str
    name_zh: str
