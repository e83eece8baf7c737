"""The local stand-in for every outside server, with the scenario controls under /scenario."""

from fastapi import FastAPI

from dev.config import DevConfig, create_dev_context
from dev.upstream import news, pushes, quakes, reports, streams
from watchfloor.api.errors import register_error_handlers


def create_upstream_app(config: DevConfig) -> FastAPI:
    context = create_dev_context(config)
    app = FastAPI(title="Watchfloor development upstream")
    register_error_handlers(app)
    app.include_router(news.create_router(config, context))
    app.include_router(pushes.create_router(context))
    app.include_router(quakes.create_router(config))
    app.include_router(reports.create_router())
    app.include_router(streams.create_router(context.get_time))
    return app
