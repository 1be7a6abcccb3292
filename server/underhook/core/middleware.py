import time

import structlog
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from underhook.core.error_handlers import build_error_response

JSON_HEADER = (b"content-type", b"application/json")

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Log each request by operation name, since URLs hold search text and signatures."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            if status_code is not None:
                raise
            logger.exception("request_failed")
            await build_error_response(error)(scope, receive, send_and_record_status)
        logger.info(
            "request",
            operation=getattr(scope.get("route"), "name", None),
            status_code=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


class PayloadTooLargeMiddleware:
    """Replace the plain-text 413 of Starlette's body limit with the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == 413 and JSON_HEADER not in message["headers"]:
                is_replaced = True
                error = HTTPException(413, "Request body exceeds the size limit of this route")
                await build_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
