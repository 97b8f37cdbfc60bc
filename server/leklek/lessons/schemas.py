from leklek.core.schemas import ApiModel
from leklek.lessons.manifest import LessonSection


class CaptionResponse(ApiModel):
    section: LessonSection
    start_seconds: float
    text: str


class LessonResponse(ApiModel):
    """Both URLs are signed, expire, and are relative to the API's address."""

    title: str
    video_url: str
    poster_url: str
    duration_seconds: float
    captions: list[CaptionResponse]
