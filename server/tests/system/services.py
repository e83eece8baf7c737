"""The production API, worker and scheduler as child processes that share the test's clock."""

import multiprocessing
import os
from dataclasses import replace
from datetime import UTC, datetime
from ipaddress import ip_address

from dev.purchase_verifier import DevPurchaseVerifier
from tests.billing.fake_google_play import FakeGooglePlay
from tests.support.fakes import FakeClock
from tests.support.ports import LOOPBACK_HOST
from watchfloor.app import create_app
from watchfloor.dependencies import create_dependencies
from watchfloor.fetching.fetcher import Fetcher
from watchfloor.logs import configure_logging
from watchfloor.main import run_server
from watchfloor.worker import create_celery_app, run_scheduler, run_worker

# The fork server imports the application once, which would otherwise take seconds in each child.
PROCESS_CONTEXT = multiprocessing.get_context("forkserver")
PROCESS_CONTEXT.set_forkserver_preload(["pytest", __name__])


class SharedClock(FakeClock):
    def __init__(self):
        self._timestamp = PROCESS_CONTEXT.RawValue("d")
        super().__init__()

    @property
    def now(self):
        return datetime.fromtimestamp(self._timestamp.value, UTC)

    @now.setter
    def now(self, instant):
        self._timestamp.value = instant.timestamp()


def run_service(service, *, settings, clock, upstream_port, log_path, **options):
    with log_path.open("ab") as log_file:
        os.dup2(log_file.fileno(), 1)
        os.dup2(log_file.fileno(), 2)
    configure_logging()
    upstream_endpoint = (ip_address(LOOPBACK_HOST), upstream_port)
    dependencies = replace(
        create_dependencies(settings),
        clock=clock,
        fetcher=Fetcher(address_policy=lambda *endpoint: endpoint == upstream_endpoint),
    )
    service(settings, dependencies, **options)


def serve_api(settings, dependencies, *, port):
    dependencies = replace(
        dependencies, app_store=DevPurchaseVerifier(), google_play=FakeGooglePlay().create_client()
    )
    run_server(create_app(settings, dependencies), host=LOOPBACK_HOST, port=port)


def consume_tasks(settings, dependencies):
    run_worker(create_celery_app(settings, dependencies))


def schedule_tasks(settings, dependencies):
    run_scheduler(create_celery_app(settings, dependencies))
