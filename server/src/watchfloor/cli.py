"""The watchfloor command."""

from typing import Annotated

import orjson
import typer

from watchfloor.broker import prepare_broker
from watchfloor.dependencies import create_dependencies
from watchfloor.logs import configure_logging
from watchfloor.main import create_production_app, run_server
from watchfloor.migrations.runner import upgrade_database
from watchfloor.settings import Settings
from watchfloor.worker import DEFAULT_THREAD_COUNT, create_celery_app, run_scheduler, run_worker

app = typer.Typer(
    help="The Watchfloor server.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run the HTTP API and the /live WebSocket."""
    configure_logging()
    run_server(create_production_app(), host=host, port=port)


@app.command("worker")
def start_worker(thread_count: Annotated[int, typer.Option(min=1)] = DEFAULT_THREAD_COUNT) -> None:
    """Run background tasks. Several workers may run at once."""
    configure_logging()
    settings = Settings()
    celery = create_celery_app(settings, create_dependencies(settings))
    run_worker(celery, thread_count=thread_count)


@app.command("scheduler")
def start_scheduler() -> None:
    """Send the periodic tasks to the workers. Run one scheduler."""
    configure_logging()
    settings = Settings()
    run_scheduler(create_celery_app(settings, create_dependencies(settings)))


@app.command("migrate")
def migrate_storage() -> None:
    """Create or upgrade the database and the broker. Run it before the other processes."""
    settings = Settings()
    upgrade_database(settings.database_url)
    prepare_broker(settings.broker_url)


@app.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(orjson.dumps(create_production_app().openapi(), option=orjson.OPT_INDENT_2))
