"""The watchfloor command.

Each command imports its own modules, because importing FastAPI, SQLAlchemy and Celery would
dominate the run time of the commands that need none of them.
"""

import gc
import sys
from typing import Annotated

import orjson
import typer

app = typer.Typer(
    help="The Watchfloor server.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


@app.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run the HTTP API and the /live WebSocket."""
    from watchfloor.logs import configure_logging
    from watchfloor.main import create_production_app, run_server

    configure_logging()
    run_server(create_production_app(), host=host, port=port)


@app.command("worker")
def start_worker(thread_count: Annotated[int | None, typer.Option(min=1)] = None) -> None:
    """Run background tasks. Several workers may run at once."""
    from watchfloor.dependencies import create_dependencies
    from watchfloor.logs import configure_logging
    from watchfloor.settings import Settings
    from watchfloor.worker import DEFAULT_THREAD_COUNT, create_celery_app, run_worker

    configure_logging()
    settings = Settings()
    celery = create_celery_app(settings, create_dependencies(settings))
    run_worker(celery, thread_count=thread_count or DEFAULT_THREAD_COUNT)


@app.command("scheduler")
def start_scheduler() -> None:
    """Send the periodic tasks to the workers. Run one scheduler."""
    from watchfloor.dependencies import create_dependencies
    from watchfloor.logs import configure_logging
    from watchfloor.settings import Settings
    from watchfloor.worker import create_celery_app, run_scheduler

    configure_logging()
    settings = Settings()
    run_scheduler(create_celery_app(settings, create_dependencies(settings)))


@app.command("migrate")
def migrate_storage() -> None:
    """Create or upgrade the database and the broker. Run it before the other processes."""
    from watchfloor.context import Context
    from watchfloor.dependencies import create_dependencies
    from watchfloor.migrations.runner import prepare_storage
    from watchfloor.settings import Settings

    settings = Settings()
    prepare_storage(Context(settings, create_dependencies(settings)))


@app.command("export-features")
def export_features() -> None:
    """Print the built-in map catalog, all layers, as one GeoJSON FeatureCollection."""
    from watchfloor.features.builtin import load_builtin_features
    from watchfloor.features.export import serialize_feature_collection

    typer.echo(serialize_feature_collection(load_builtin_features()))


@app.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document."""
    from watchfloor.main import create_production_app

    typer.echo(orjson.dumps(create_production_app().openapi(), option=orjson.OPT_INDENT_2))


@app.command("classify")
def classify_input(
    stories: Annotated[bool, typer.Option("--stories", help="Also print story_id.")] = False,
) -> None:
    """Print the threat, keywords, region and countries of each JSON line on standard input.

    A line has a title, and optionally a summary and an ISO 8601 published_at.
    """
    # Classification makes no reference cycles, and a collection would copy the forked pages.
    gc.disable()
    from watchfloor.classification.json_lines import InvalidLineError, classify_lines

    try:
        output = classify_lines(sys.stdin.buffer.read(), include_stories=stories)
    except InvalidLineError as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(code=1) from error
    finally:
        gc.enable()
    sys.stdout.buffer.write(output)


@app.command("parse-feed")
def print_feed_entries(
    file: Annotated[typer.FileBinaryRead, typer.Argument(help="An RSS or Atom file; - for stdin.")],
) -> None:
    """Print a feed's items as ingestion would store them, as JSON Lines."""
    from datetime import UTC, datetime

    from watchfloor.fetching.fetcher import MAX_DOCUMENT_BYTES
    from watchfloor.ingestion.parser import FeedError, parse_feed

    body = file.read(MAX_DOCUMENT_BYTES + 1)
    if len(body) > MAX_DOCUMENT_BYTES:
        sys.exit(f"{file.name}: document exceeds {MAX_DOCUMENT_BYTES} bytes")
    try:
        entries = parse_feed(body, now=datetime.now(UTC))
    except FeedError as error:
        sys.exit(f"{file.name}: {error}")
    for entry in entries:
        typer.echo(orjson.dumps(entry, option=orjson.OPT_UTC_Z))
