import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

REQUEST_ID_HEADER = "X-Request-Id"

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id, and logs its route's template in place of the URL that the client sent."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        # Left bound, so that Uvicorn's entry for an unhandled exception has it too.
        bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request_finished",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000),
            )
