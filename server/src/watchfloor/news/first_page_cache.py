"""Serves cached first pages of /news before routing and validation, which dominate their cost."""

from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from watchfloor.api.response_cache import ResponseCache
from watchfloor.live.schemas import Resource


class FirstPageCacheMiddleware:
    """Only the route stores entries, so a query string that has one has passed validation."""

    def __init__(self, app: ASGIApp, *, cache: ResponseCache) -> None:
        self._app = app
        self._cache = cache

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        response = None
        if scope.get("method") == "GET" and scope["path"] == "/news":
            response = await self._cache.find_response(
                Request(scope), resource=Resource.NEWS, key=scope["query_string"]
            )
        await (response or self._app)(scope, receive, send)
