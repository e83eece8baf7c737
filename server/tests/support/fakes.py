"""Test doubles for the edges in watchfloor.dependencies."""

import inspect
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

import httpx

from watchfloor.broker import get_task_name
from watchfloor.fetching.addresses import is_public_address
from watchfloor.fetching.fetcher import Fetcher
from watchfloor.worker import TASK_INTERVALS

NOW = datetime(2027, 1, 9, 12, 0, tzinfo=UTC)
PUBLIC_ADDRESS = "93.184.216.34"


class FakeClock:
    def __init__(self):
        self.now = NOW

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class FakeTaskQueue:
    def __init__(self):
        self.task_names = []

    def send_task(self, name):
        self.task_names.append(name)

    def run_tasks(self, context):
        """Run the queued tasks, and those that they enqueue, as a worker would."""
        tasks = {get_task_name(task): task for task in TASK_INTERVALS}
        while self.task_names:
            tasks[self.task_names.pop(0)](context)


class FakeNetwork:
    """DNS and HTTP for the real Fetcher, with no socket. An unknown URL answers 404."""

    def __init__(self):
        self.addresses_by_host = {}
        self.handlers_by_url = {}
        self.requests = []

    def set_response(self, url, body=b"", *, status_code=200, headers=None):
        content = body.encode() if isinstance(body, str) else body
        self.handlers_by_url[url] = lambda _request: httpx.Response(
            status_code, headers=headers, stream=httpx.ByteStream(content)
        )

    def create_fetcher(self, **options):
        return Fetcher(
            address_policy=is_public_address,
            resolver=self._resolve_host,
            transport=httpx.MockTransport(self._handle_request),
            **options,
        )

    async def _resolve_host(self, host):
        return list(map(ip_address, self.addresses_by_host.get(host, [PUBLIC_ADDRESS])))

    async def _handle_request(self, request):
        self.requests.append(request)
        url = f"{request.url.scheme}://{request.headers['Host']}{request.url.raw_path.decode()}"
        if url not in self.handlers_by_url:
            return httpx.Response(404, stream=httpx.ByteStream(b""))
        response = self.handlers_by_url[url](request)
        return await response if inspect.isawaitable(response) else response
