"""The long-running processes of a development run."""

from celery import Celery
from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.config import DevConfig, build_dependencies, build_settings
from dev.upstream.app import create_upstream_app
from watchfloor.app import create_app
from watchfloor.main import run_server
from watchfloor.worker import create_celery_app, run_scheduler, run_worker


def serve_api(config: DevConfig) -> None:
    settings = build_settings(config)
    app = create_app(settings, build_dependencies(config, settings))
    run_server(allow_any_origin(app), host=config.host, port=config.port)


def serve_upstream(config: DevConfig) -> None:
    app = create_upstream_app(config)
    run_server(allow_any_origin(app), host=config.host, port=config.upstream_port)


def start_worker(config: DevConfig) -> None:
    run_worker(_create_celery_app(config))


def start_scheduler(config: DevConfig) -> None:
    run_scheduler(_create_celery_app(config))


def allow_any_origin(app: ASGIApp) -> ASGIApp:
    """Add the CORS headers that the browser preview needs and a phone does not."""
    return CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )


def _create_celery_app(config: DevConfig) -> Celery:
    settings = build_settings(config)
    return create_celery_app(settings, build_dependencies(config, settings))
