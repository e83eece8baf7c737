"""The development entry: python -m dev, from the server directory."""

import signal
import socket
import sys
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated

import typer

from dev.config import DevConfig
from dev.processes import run_processes
from dev.seed import prepare_database
from dev.services import serve_api, serve_upstream, start_scheduler, start_worker

DEFAULT_DATA_DIRECTORY = Path(__file__).parents[1] / "var"
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def run_dev_server(
    port: Annotated[int, typer.Option(help="The API's port; the upstream takes the next.")] = 8111,
    host: Annotated[str, typer.Option(help="The address to bind and to link to.")] = "127.0.0.1",
    data_directory: Path = DEFAULT_DATA_DIRECTORY,
    live: Annotated[bool, typer.Option(help="Poll the real sources.")] = False,
    ticker: Annotated[bool, typer.Option(help="Publish a sample item every minute.")] = True,
) -> None:
    """Run the API, the local upstream server, the worker and the scheduler."""
    config = DevConfig(
        host=host,
        port=port,
        data_directory=data_directory.resolve(),
        is_live=live,
        has_ticker=ticker and not live,
        started_at=datetime.now(UTC).replace(microsecond=0),
    )
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, handle_stop_signal)
    # A second run must fail before it replaces the news of the first.
    check_port(host, config.port)
    check_port(host, config.upstream_port)

    typer.echo("Preparing the database. The app is offline until the API starts.")
    # A child prepares the database, because SQLite connections must not cross a fork.
    if exit_code := run_processes([prepare_database], config):
        raise typer.Exit(exit_code)
    typer.echo(f"API       http://{config.reachable_host}:{port}")
    typer.echo(f"Upstream  {config.upstream_url}")
    services = [serve_upstream, start_worker, start_scheduler, serve_api]
    raise typer.Exit(run_processes(services, config))


def handle_stop_signal(*_: object) -> None:
    """Exit once. Ctrl-C arrives as several signals, and a second exit would interrupt cleanup."""
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, lambda *_: None)
    sys.exit(0)


def check_port(host: str, port: int) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        sys.exit(f"Cannot listen on {host}:{port}: {error.strerror}")


if __name__ == "__main__":
    typer.run(run_dev_server)
