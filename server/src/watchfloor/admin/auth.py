"""Bearer authentication of the operator."""

import secrets
from collections.abc import Callable, Coroutine
from http import HTTPStatus

from fastapi import Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from watchfloor.api.errors import ApiError, NotFoundError
from watchfloor.api.injection import get_context

bearer_scheme = HTTPBearer(scheme_name="AdminToken", auto_error=False)


class AuthenticatedRoute(APIRoute):
    """Checks the token before the body is read. FastAPI runs dependencies only after reading it."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            await _check_token(request)
            return await handle_request(request)

        return handle_authenticated_request


async def _check_token(request: Request) -> None:
    admin_token = (await get_context(request)).settings.admin_token
    if admin_token is None:
        raise NotFoundError("the /admin routes are off because ADMIN_TOKEN is not set")
    authorization = await bearer_scheme(request)
    token = authorization.credentials if authorization else ""
    if not secrets.compare_digest(token.encode(), admin_token.get_secret_value().encode()):
        raise ApiError(
            HTTPStatus.UNAUTHORIZED,
            code="unauthorized",
            message="the Authorization header must hold ADMIN_TOKEN as a bearer token",
            headers={"WWW-Authenticate": "Bearer"},
        )
