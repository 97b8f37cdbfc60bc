"""The production API and worker as real processes, on the Redis at TEST_REDIS_URL."""

import asyncio
import os
from uuid import uuid4

import pytest

from benchmarks.production.family import create_family
from dev.samples import SAMPLE_DIRECTORY

pytestmark = [
    pytest.mark.database,
    pytest.mark.skipif("TEST_REDIS_URL" not in os.environ, reason="TEST_REDIS_URL is not set"),
]


@pytest.fixture(scope="module")
def redis_url():
    return os.environ["TEST_REDIS_URL"]


def request_code(client, email):
    return client.post("/auth/email-link", json={"email": email, "locale": "en", "hasAiConsent": True})


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"contact": email, "code": code, "locale": "en"})


def test_health_succeeds(production_client):
    assert production_client.get("/health").status_code == 204


def test_mailed_code_signs_in(production_client, mailbox):
    email = f"{uuid4().hex}@example.com"
    request_code(production_client, email)

    assert (
        verify_code(production_client, email, mailbox.get_code(email)).json()["account"]["authUid"] == email
    )


def test_response_does_not_reveal_the_code(production_client, mailbox):
    email = f"{uuid4().hex}@example.com"

    response = request_code(production_client, email)

    assert response.json() == {"contact": email}
    assert mailbox.get_code(email) not in response.headers.values()


def test_demo_address_is_an_ordinary_new_account(production_client, mailbox):
    email = "pro@example.com"
    request_code(production_client, email)
    token = verify_code(production_client, email, mailbox.get_code(email)).json()["token"]

    assert production_client.get("/children", headers={"Authorization": f"Bearer {token}"}).json() == []


@pytest.mark.usefixtures("production_client")
def test_worker_marks_a_photo(deployment, mailbox):
    async def mark_photo():
        family = await create_family(deployment.server, mailbox)
        return await family.mark_pages([(SAMPLE_DIRECTORY / "maths-p3-ten-questions.jpg").read_bytes()])

    with deployment.worker:
        scan = asyncio.run(mark_photo())

    assert (scan.score_earned, scan.score_available) == (8, 10)
