"""Stand-in for mail and SMS: prints each code and returns it to the development app."""

import re
from contextvars import ContextVar

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# A list, because a route's thread gets a copy of the context and cannot rebind the variable.
codes_sent_in_request: ContextVar[list[str]] = ContextVar("codes_sent_in_request")


class Outbox:
    def __init__(self) -> None:
        self.body_by_recipient: dict[str, str] = {}

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.send_sms(recipient, body)

    def send_sms(self, recipient: str, body: str) -> None:
        self.body_by_recipient[recipient] = body
        code = self.get_code(recipient)
        codes_sent_in_request.get([]).append(code)
        print(f"Sign-in code for {recipient}: {code}", flush=True)

    def get_code(self, recipient: str) -> str:
        codes: list[str] = re.findall(r"\d{6}", self.body_by_recipient[recipient])
        return codes[0]


class CodeHeaderMiddleware:
    """Adds the code that a request sent to that request's response, as `X-Dev-Code`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        codes: list[str] = []
        codes_sent_in_request.set(codes)

        async def send_with_code(message: Message) -> None:
            if message["type"] == "http.response.start" and codes:
                MutableHeaders(scope=message)["X-Dev-Code"] = codes[0]
            await send(message)

        await self._app(scope, receive, send_with_code)
