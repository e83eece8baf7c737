"""The real application on a real database, with fakes at its outermost edges.

To change a setting or a dependency, override its fixture in a test module or a nearer conftest.py.
"""

from contextlib import closing
from dataclasses import replace

import hypothesis
import pytest
import structlog
from fastapi.testclient import TestClient
from structlog.dev import ConsoleRenderer, plain_traceback

from tests.support.fakes import FakeClock, FakeNetwork, FakeTaskQueue
from watchfloor.app import create_app
from watchfloor.context import Context
from watchfloor.dependencies import create_dependencies
from watchfloor.settings import Settings

pytest_plugins = ["tests.support.billing", "tests.support.databases", "tests.support.factories"]

hypothesis.settings.register_profile("seeded", database=None, deadline=None, derandomize=True)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True, scope="session")
def unset_setting_variables():
    """A developer's APNS_KEY_PATH or OPERATOR_EMAIL would make tests contact real services."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in Settings.model_fields:
            monkeypatch.delenv(name.upper(), raising=False)
        yield


@pytest.fixture(autouse=True)
def configure_plain_logging():
    """structlog's default renderer takes seconds to print the locals of one traceback."""
    structlog.configure(processors=[ConsoleRenderer(exception_formatter=plain_traceback)])


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def network():
    return FakeNetwork()


@pytest.fixture
def task_queue():
    return FakeTaskQueue()


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        broker_url=f"sqla+sqlite:///{tmp_path}/broker.db",
        quake_feed_url="https://quakes.example/week.geojson",
        # The clock stands still, so the rate limit's window never ends.
        rate_limit_per_minute=1_000_000,
    )


@pytest.fixture
def dependencies(settings, clock, network, task_queue):
    return replace(
        create_dependencies(settings),
        clock=clock,
        fetcher=network.create_fetcher(),
        task_queue=task_queue,
    )


@pytest.fixture
def context(settings, dependencies):
    """The Context of a worker. A test runs a task by calling it with this."""
    context = Context(settings, dependencies)
    with closing(context.database):
        yield context


@pytest.fixture
def database(context):
    return context.database


@pytest.fixture
def app(settings, dependencies):
    return create_app(settings, dependencies)


@pytest.fixture
def install_id():
    return "11111111-1111-4111-8111-111111111111"


@pytest.fixture
def client(app, install_id):
    with TestClient(app, headers={"X-Install-Id": install_id}) as client:
        yield client
