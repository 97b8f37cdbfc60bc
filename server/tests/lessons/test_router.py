from datetime import timedelta

import pytest

from leklek.core.clock import get_utc_now
from leklek.curriculum.catalog import get_topic
from leklek.curriculum.schemas import TopicResponse
from leklek.lessons.manifest import ASSET_DIRECTORY
from leklek.lessons.signed_urls import URL_LIFETIME
from leklek.quotas.tiers import Tier
from tests.fixtures.factories import create_account, create_auth_headers

LESSON_PATH = "/topics/maths.addition_carrying/lesson"


@pytest.fixture
def account(session):
    return create_account(session, Tier.BASIC)


@pytest.fixture
def lesson(client):
    return client.get(LESSON_PATH, params={"locale": "en"}).json()


@pytest.mark.parametrize(
    ("locale", "expected_title"), [("en", "Ten ones make a ten"), ("zh-Hant", "進位加法")]
)
def test_a_lesson_comes_in_the_requested_language(client, locale, expected_title):
    lesson = client.get(LESSON_PATH, params={"locale": locale}).json()

    assert lesson["title"] == expected_title
    assert client.get(lesson["videoUrl"]).content == (ASSET_DIRECTORY / f"carrying.{locale}.mp4").read_bytes()


@pytest.mark.parametrize(("field", "expected_type"), [("videoUrl", "video/mp4"), ("posterUrl", "image/png")])
def test_a_signed_url_needs_no_session(anonymous_client, lesson, field, expected_type):
    response = anonymous_client.get(lesson[field])

    assert (response.status_code, response.headers["Content-Type"]) == (200, expected_type)


def test_a_video_is_served_in_ranges(anonymous_client, lesson):
    response = anonymous_client.get(lesson["videoUrl"], headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


def test_the_free_tier_is_refused(client, session, settings):
    headers = create_auth_headers(session, settings, create_account(session, Tier.FREE))

    body = client.get(LESSON_PATH, params={"locale": "en"}, headers=headers).json()

    assert (body["code"], body["details"]) == ("quota_exceeded", {"quota": "lessons"})


def test_a_lesson_needs_a_session(anonymous_client):
    assert anonymous_client.get(LESSON_PATH, params={"locale": "en"}).status_code == 401


@pytest.mark.parametrize("code", ["maths.loci", "no.such.topic"])
def test_a_topic_without_a_lesson_is_not_found(client, code):
    assert client.get(f"/topics/{code}/lesson", params={"locale": "en"}).status_code == 404


@pytest.mark.parametrize(("minutes_after_expiry", "expected_status"), [(-1, 200), (1, 403)])
def test_a_signed_url_expires(anonymous_client, lesson, time_machine, minutes_after_expiry, expected_status):
    time_machine.move_to(get_utc_now() + URL_LIFETIME + timedelta(minutes=minutes_after_expiry))

    assert anonymous_client.get(lesson["videoUrl"]).status_code == expected_status


@pytest.mark.parametrize(
    ("original", "replacement"),
    [("carrying.en.mp4", "borrowing.en.mp4"), ("carrying.en.mp4", "manifest.json"), ("token=", "token=a")],
)
def test_an_altered_url_is_refused(anonymous_client, lesson, original, replacement):
    response = anonymous_client.get(lesson["videoUrl"].replace(original, replacement))

    assert (response.status_code, response.json()["code"]) == (403, "link_expired")


def test_a_session_token_does_not_sign_a_url(anonymous_client, auth_headers):
    token = auth_headers["Authorization"].removeprefix("Bearer ")

    assert anonymous_client.get("/lessons/assets/carrying.en.mp4", params={"token": token}).status_code == 403


@pytest.mark.parametrize(("code", "expected"), [("maths.addition_carrying", True), ("maths.loci", False)])
def test_a_topic_says_whether_it_has_a_lesson(code, expected):
    assert TopicResponse.model_validate(get_topic(code)).model_dump()["hasLesson"] is expected
