from types import SimpleNamespace

import pytest
from fastapi import FastAPI, Request, Response
from pydantic import SecretStr

from leklek.auth.senders import HttpSmsSender, SmtpMailSender
from leklek.core.errors import ApiError
from leklek.settings import SmtpSettings
from tests.fixtures.live_server import serve_app
from tests.fixtures.smtp_server import serve_smtp


@pytest.fixture
def mailbox():
    with serve_smtp() as mailbox:
        yield mailbox


def create_mail_sender(mailbox, security="none"):
    return SmtpMailSender(
        SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=mailbox.port,
            smtp_security=security,
            smtp_sender="叻叻 <hello@example.com>",
        )
    )


@pytest.fixture
def gateway():
    gateway = SimpleNamespace(requests=[], status_code=200)
    app = FastAPI()

    @app.post("/")
    async def receive_message(request: Request):
        gateway.requests.append((request.headers["Authorization"], await request.json()))
        return Response(status_code=gateway.status_code)

    with serve_app(app) as url:
        gateway.sender = HttpSmsSender(url, SecretStr("gateway-token"))
        yield gateway


def test_chinese_mail_arrives_intact(mailbox):
    create_mail_sender(mailbox).send_mail("mum@example.com", "驗證碼", "你的驗證碼是 123456\n")

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == ("mum@example.com", "驗證碼")
    assert message.get_content() == "你的驗證碼是 123456\n"


def test_rejected_mail_is_reported_as_unavailable(mailbox):
    mailbox.reply = "451 Try later"

    with pytest.raises(ApiError) as raised:
        create_mail_sender(mailbox).send_mail("mum@example.com", "Code", "123456")

    assert raised.value.code == "mail_unavailable"


def test_starttls_never_falls_back_to_plain_text(mailbox):
    with pytest.raises(ApiError):
        create_mail_sender(mailbox, "starttls").send_mail("mum@example.com", "Code", "123456")

    assert mailbox.messages == []


def test_sms_is_posted_to_the_gateway(gateway):
    gateway.sender.send_sms("+85251234567", "驗證碼 123456")

    assert gateway.requests == [("Bearer gateway-token", {"to": "+85251234567", "text": "驗證碼 123456"})]


def test_gateway_error_is_reported_as_unavailable(gateway):
    gateway.status_code = 500

    with pytest.raises(ApiError) as raised:
        gateway.sender.send_sms("+85251234567", "123456")

    assert raised.value.code == "sms_unavailable"
