"""The production entry of the API."""

import gc

import uvicorn
from fastapi import FastAPI
from starlette.types import ASGIApp

from watchfloor.app import create_app
from watchfloor.dependencies import create_dependencies
from watchfloor.settings import Settings

# Clients send nothing on /live.
MAX_WEBSOCKET_MESSAGE_BYTES = 1024
SHUTDOWN_TIMEOUT_SECONDS = 10


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(settings, create_dependencies(settings))


def run_server(app: ASGIApp, *, host: str, port: int) -> None:
    # Each full collection would otherwise stall all requests to scan the imported modules.
    gc.freeze()
    uvicorn.run(
        app,
        host=host,
        port=port,
        # Query strings hold searches and watchlists, which are private.
        access_log=False,
        log_config=None,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # A compression context for each client costs more memory than the messages save.
        ws_per_message_deflate=False,
    )
