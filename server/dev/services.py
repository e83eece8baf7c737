"""The long-running processes of a development run."""

import time

from celery import Celery
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import select
from starlette.types import ASGIApp

from dev.config import DevConfig, build_dependencies, build_settings
from dev.upstream.app import create_upstream_app
from watchfloor.app import create_app
from watchfloor.classification.geography import classify_geography
from watchfloor.classification.threat import classify_threat
from watchfloor.context import Context
from watchfloor.main import run_server
from watchfloor.sources.models import SourceRecord
from watchfloor.worker import create_celery_app, run_scheduler, run_worker


def serve_api(config: DevConfig) -> None:
    settings = build_settings(config)
    app = create_app(settings, build_dependencies(config, settings))
    if not config.is_live:
        _wait_for_first_polls(app.state.context, config)
    run_server(allow_any_origin(app), host=config.host, port=config.port)


def serve_upstream(config: DevConfig) -> None:
    app = create_upstream_app(config)
    run_server(allow_any_origin(app), host=config.host, port=config.upstream_port)


def start_worker(config: DevConfig) -> None:
    # The classifiers load their data on first use, which would delay the first published item.
    classify_geography(title="Kyiv", summary="")
    classify_threat(title="Kyiv", summary="")
    run_worker(_create_celery_app(config))


def start_scheduler(config: DevConfig) -> None:
    run_scheduler(_create_celery_app(config))


def allow_any_origin(app: ASGIApp) -> ASGIApp:
    """Add the CORS headers that the browser preview needs and a phone does not."""
    return CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )


def _wait_for_first_polls(context: Context, config: DevConfig) -> None:
    """Delay the API, so that a 200 from /health also means that the worker and upstream run."""
    unpolled_source = select(SourceRecord.id).where(SourceRecord.next_poll_at == config.started_at)
    while True:
        with context.database.begin_read() as session:
            if session.scalar(unpolled_source) is None:
                return
        time.sleep(0.1)


def _create_celery_app(config: DevConfig) -> Celery:
    settings = build_settings(config)
    return create_celery_app(settings, build_dependencies(config, settings))
