import asyncio
from dataclasses import replace
from threading import Event

import httpx2
import pytest

# More than the 40 threads that serve synchronous routes.
STALLED_REQUEST_COUNT = 50


class StalledSmsSender:
    def __init__(self):
        self.recovery = Event()

    def send_sms(self, recipient, body):
        self.recovery.wait()


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"code_limit_per_client": "1000/hour"})


@pytest.fixture
def services(services):
    return replace(services, sms_sender=StalledSmsSender())


def test_stalled_sms_gateway_leaves_sign_in_by_email_working(server_url, services):
    async def request_codes():
        async with httpx2.AsyncClient(base_url=server_url, timeout=30, trust_env=False) as client:

            def request_code(path, **contact):
                return client.post(path, json={**contact, "locale": "en", "hasAiConsent": True})

            phones = [str(51234500 + index) for index in range(STALLED_REQUEST_COUNT)]
            stalled_requests = asyncio.gather(
                *(request_code("/auth/phone-code", phone=phone) for phone in phones)
            )
            try:
                # A task, so that it is sent after the others.
                return await asyncio.create_task(request_code("/auth/email-link", email="parent@example.com"))
            finally:
                services.sms_sender.recovery.set()
                await stalled_requests

    assert asyncio.run(request_codes()).status_code == 200
