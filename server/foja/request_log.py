import re
import time
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id, and logs its route template, since a URL can hold a secret."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = choose_request_id(Headers(scope=scope))
        # Left bound, so that the server's log of an unhandled exception has it too.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status = 500
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            log = logger.error if status >= 500 else logger.info
            log(
                "request",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


def choose_request_id(headers: Headers) -> str:
    """Return the proxy's or the caller's id if it is well formed, and otherwise a new one."""
    request_id = headers.get(REQUEST_ID_HEADER, "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid4().hex
