"""FastAPI dependencies that all routers share. They are async so that they need no thread."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from fastapi.requests import HTTPConnection

from watchfloor.api.response_cache import ResponseCache
from watchfloor.context import Context

INSTALL_ID_HEADER = "X-Install-Id"


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


async def get_response_cache(connection: HTTPConnection) -> ResponseCache:
    response_cache: ResponseCache = connection.app.state.response_cache
    return response_cache


async def get_install_id(install_id: Annotated[UUID, Header(alias=INSTALL_ID_HEADER)]) -> str:
    return str(install_id)


ContextDependency = Annotated[Context, Depends(get_context)]
ResponseCacheDependency = Annotated[ResponseCache, Depends(get_response_cache)]
InstallId = Annotated[str, Depends(get_install_id)]
