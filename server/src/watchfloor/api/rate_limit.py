"""A fixed-window request limit for each install, counted in each API process."""

from collections import Counter
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from watchfloor.api.errors import ApiError
from watchfloor.api.injection import INSTALL_ID_HEADER
from watchfloor.context import Context

WINDOW_SECONDS = 60
UUID_LENGTH = 36


class RateLimitMiddleware:
    def __init__(self, app: ASGIApp, *, context: Context) -> None:
        self._app = app
        self._context = context
        self._window_index = 0
        self._request_counts: Counter[str] = Counter()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        install_id = scope["type"] == "http" and Headers(scope=scope).get(INSTALL_ID_HEADER)
        error = self._count_request(install_id) if install_id else None
        handler = error.build_response() if error else self._app
        await handler(scope, receive, send)

    def _count_request(self, install_id: str) -> ApiError | None:
        """Count one request, and return the error to send if it exceeds the limit."""
        timestamp = int(self._context.get_time().timestamp())
        window_index, elapsed_seconds = divmod(timestamp, WINDOW_SECONDS)
        if window_index != self._window_index:
            self._window_index = window_index
            self._request_counts.clear()

        # The header is not validated yet, so truncation bounds the memory that it takes.
        key = install_id[:UUID_LENGTH].lower()
        self._request_counts[key] += 1
        limit = self._context.settings.rate_limit_per_minute
        if self._request_counts[key] <= limit:
            return None
        return ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            code="rate_limited",
            message=f"the limit is {limit} requests a minute for each install",
            headers={"Retry-After": str(WINDOW_SECONDS - elapsed_seconds)},
        )
