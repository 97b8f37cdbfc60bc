import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import httpx2
from pydantic import SecretStr

from leklek.core.errors import ApiError, ErrorCode
from leklek.settings import SmtpSettings

# Shorter than the app's request timeout, so that the parent sees the cause.
SEND_TIMEOUT_SECONDS = 10


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmsSender(Protocol):
    def send_sms(self, recipient: str, body: str) -> None: ...


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body, cte="base64")
        try:
            with self._open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if settings.smtp_username:
                    connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                connection.send_message(message)
        except OSError as error:
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, f"SMTP failed with {type(error).__name__}") from None

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SEND_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
        return smtplib.SMTP(host, port, timeout=SEND_TIMEOUT_SECONDS)


class HttpSmsSender:
    """Posts `{"to", "text"}` to the operator's gateway."""

    def __init__(self, gateway_url: str, token: SecretStr | None) -> None:
        self._gateway_url = gateway_url
        headers = {"Authorization": f"Bearer {token.get_secret_value()}"} if token else {}
        self._client = httpx2.Client(headers=headers, timeout=SEND_TIMEOUT_SECONDS)

    def send_sms(self, recipient: str, body: str) -> None:
        try:
            self._client.post(self._gateway_url, json={"to": recipient, "text": body}).raise_for_status()
        except httpx2.HTTPError as error:
            message = f"SMS gateway failed with {type(error).__name__}"
            raise ApiError(ErrorCode.SMS_UNAVAILABLE, message) from None
