"""The FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from watchfloor.admin.router import router as admin_router
from watchfloor.alerts.router import router as alerts_router
from watchfloor.api.body_limit import BodyLimitMiddleware
from watchfloor.api.errors import ErrorResponse, register_error_handlers
from watchfloor.api.rate_limit import RateLimitMiddleware
from watchfloor.api.response_cache import ResponseCache
from watchfloor.billing.router import router as billing_router
from watchfloor.context import Context
from watchfloor.credits.router import router as credits_router
from watchfloor.dependencies import Dependencies
from watchfloor.features.builtin import load_builtin_features
from watchfloor.features.router import router as features_router
from watchfloor.health.router import router as health_router
from watchfloor.live.broadcaster import Broadcaster
from watchfloor.live.router import router as live_router
from watchfloor.live.router import webhooks as live_webhooks
from watchfloor.live.service import VersionReader
from watchfloor.news.first_page_cache import FirstPageCacheMiddleware
from watchfloor.news.router import router as news_router
from watchfloor.quakes.router import router as quakes_router
from watchfloor.reports.router import router as reports_router
from watchfloor.settings import Settings
from watchfloor.sources.router import router as sources_router
from watchfloor.streams.router import router as streams_router
from watchfloor.tension.router import router as tension_router

ROUTERS = [
    news_router,
    features_router,
    quakes_router,
    streams_router,
    sources_router,
    credits_router,
    billing_router,
    tension_router,
    reports_router,
    alerts_router,
    live_router,
    health_router,
    admin_router,
]


def create_app(settings: Settings, dependencies: Dependencies) -> FastAPI:
    app = FastAPI(
        title="Watchfloor API",
        version=version("watchfloor"),
        generate_unique_id_function=lambda route: route.name,
        lifespan=_manage_lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        webhooks=live_webhooks,
    )
    context = Context(settings, dependencies)
    version_reader = VersionReader(context.database)
    app.state.context = context
    app.state.broadcaster = Broadcaster(version_reader)
    app.state.response_cache = ResponseCache(context.database, version_reader)

    app.add_middleware(FirstPageCacheMiddleware, cache=app.state.response_cache)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RateLimitMiddleware, context=context)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # Reading the catalog takes about a second, for which the first request would otherwise wait.
    load_builtin_features()
    poller = asyncio.create_task(app.state.broadcaster.poll_versions())
    yield
    poller.cancel()
    app.state.context.database.close()
