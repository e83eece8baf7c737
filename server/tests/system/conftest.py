"""Real processes on one database. client is an in-process API that prepares and reads its rows."""

import time
import uuid

import httpx
import pytest
from pydantic import SecretStr

from dev.config import ADMIN_TOKEN
from tests.support.feeds import build_item, build_rss
from tests.support.keys import write_private_key
from tests.support.ports import LOOPBACK_HOST, find_free_port, is_port_open
from tests.system.services import PROCESS_CONTEXT, SharedClock, run_service, serve_api
from tests.system.upstream import Response, run_upstream
from watchfloor.broker import prepare_broker
from watchfloor.enums import Region

# Only a failing test waits this long.
TIMEOUT_SECONDS = 120


@pytest.fixture
def clock():
    return SharedClock()


@pytest.fixture
def upstream():
    with run_upstream() as upstream:
        yield upstream


@pytest.fixture
def setting_overrides():
    return {}


@pytest.fixture
def settings(settings, setting_overrides, upstream, tmp_path):
    key_path = tmp_path / "apns.p8"
    write_private_key(key_path)
    system_settings = {
        "admin_token": SecretStr(ADMIN_TOKEN),
        "apns_key_id": "KEY",
        "apns_key_path": key_path,
        "apns_sandbox_url": upstream.url,
        "apns_team_id": "TEAM",
        "apns_url": upstream.url,
        "quake_feed_url": f"{upstream.url}/quakes",
        "report_model_name": "analyst-8b",
        "report_model_url": f"{upstream.url}/v1",
    }
    return settings.model_copy(update=system_settings | setting_overrides)


@pytest.fixture
def log_path(tmp_path):
    """The output of all child processes, which pytest shows when a test fails."""
    path = tmp_path / "processes.log"
    path.touch()
    yield path
    print(path.read_text())


@pytest.fixture
def start_process(settings, clock, upstream, log_path, monkeypatch):
    # glibc would reserve 64 MB of address space for each thread, which RLIMIT_AS counts.
    monkeypatch.setenv("MALLOC_ARENA_MAX", "1")
    prepare_broker(settings.broker_url)
    shared_options = {
        "settings": settings,
        "clock": clock,
        "upstream_port": upstream.server_port,
        "log_path": log_path,
    }
    processes = []

    def start_process(service, **options):
        process = PROCESS_CONTEXT.Process(
            target=run_service, args=[service], kwargs=shared_options | options
        )
        process.start()
        processes.append(process)
        return process

    yield start_process
    for process in processes:
        process.kill()
        process.join()


@pytest.fixture
def wait_until():
    def wait_until(predicate):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while not predicate():
            assert time.monotonic() < deadline, f"predicate is false after {TIMEOUT_SECONDS} s"
            time.sleep(0.1)

    return wait_until


@pytest.fixture
def wait_for_log(wait_until, log_path):
    return lambda text: wait_until(lambda: text in log_path.read_text())


@pytest.fixture
def start_api(start_process, wait_until, install_id):
    def start_api(*, port=None):
        """Return the process and an HTTP client for it."""
        port = port or find_free_port()
        process = start_process(serve_api, port=port)
        wait_until(lambda: is_port_open(port))
        return process, httpx.Client(
            base_url=f"http://{LOOPBACK_HOST}:{port}",
            headers={"Connection": "close", "X-Install-Id": install_id},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )

    return start_api


@pytest.fixture
def create_source(create_source, upstream, clock):
    """Create a source that points at upstream and is past its first fetch."""
    return lambda source_id: create_source(
        source_id, url=f"{upstream.url}/{source_id}", last_success_at=clock.now
    )


@pytest.fixture
def publish_feed(upstream, create_source):
    def publish_feed(*titles, source_id="wire"):
        """Serve titles from a due source. Equal titles have the same URL."""
        items = [
            build_item(title, f"https://wire.example/{title.replace(' ', '-')}") for title in titles
        ]
        upstream.responses[f"/{source_id}"] = Response([build_rss(*items)])
        create_source(source_id)

    return publish_feed


@pytest.fixture
def register_device(client):
    def register_device(token):
        """Enable all alerts for a new install, and return its id."""
        headers = {"X-Install-Id": str(uuid.uuid4())}
        filters = {"threshold": "all", "regions": list(Region)}
        for path, body in [
            ("/alerts/token", {"provider": "apns", "token": token}),
            ("/alerts/preferences", {"enabled": True, "priority": True, **filters}),
        ]:
            client.put(path, json=body, headers=headers).raise_for_status()
        return headers["X-Install-Id"]

    return register_device


@pytest.fixture
def list_titles(client):
    return lambda: sorted(item["title"] for item in client.get("/news").json()["items"])
