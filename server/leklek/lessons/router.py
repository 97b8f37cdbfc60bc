from fastapi import APIRouter
from fastapi.responses import FileResponse

from leklek.accounts.service import get_limits
from leklek.auth.dependencies import CurrentAccount
from leklek.core.errors import ApiError, ErrorCode
from leklek.core.locale import Locale
from leklek.dependencies import Context
from leklek.lessons.manifest import ASSET_DIRECTORY, find_lesson
from leklek.lessons.schemas import CaptionResponse, LessonResponse
from leklek.lessons.signed_urls import ASSET_ROUTE, create_signed_url, require_valid_signature

router = APIRouter(tags=["lessons"])


@router.get("/topics/{code}/lesson")
def get_lesson(code: str, locale: Locale, account: CurrentAccount, context: Context) -> LessonResponse:
    lesson = find_lesson(code)
    if lesson is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"topic {code!r} has no lesson")
    if not get_limits(account).has_lessons:
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, "the account's tier has no lessons", {"quota": "lessons"})
    video = lesson.videos[locale]
    return LessonResponse(
        title=video.title,
        video_url=create_signed_url(context.settings.secret_key, video.video_key),
        poster_url=create_signed_url(context.settings.secret_key, video.poster_key),
        duration_seconds=video.duration_seconds,
        captions=[CaptionResponse.model_validate(caption) for caption in video.captions],
    )


@router.get(ASSET_ROUTE, response_class=FileResponse)
def get_lesson_asset(asset_key: str, token: str, context: Context) -> FileResponse:
    """Serve a video or poster, with Range support. The signed `token` replaces the session."""
    require_valid_signature(context.settings.secret_key, asset_key, token)
    return FileResponse(ASSET_DIRECTORY / asset_key, headers={"Cache-Control": "private"})
