"""The request body limit. Starlette's own answers in plain text and does not name the limit."""

from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from watchfloor.api.errors import ApiError

MAX_BODY_BYTES = 64 * 1024
MAX_UPLOAD_BYTES = 20 * 1024 * 1024
UPLOAD_PATH_PREFIX = "/admin/"


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope.get("path", "").startswith(UPLOAD_PATH_PREFIX)
        max_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_BODY_BYTES
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > max_bytes:
                raise ApiError(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    code="body_too_large",
                    message=f"request body exceeds {max_bytes} bytes",
                )
            return message

        await self._app(scope, receive_within_limit, send)
