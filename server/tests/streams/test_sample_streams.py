"""The sample catalog and the local HLS upstream, through the real probe."""

from dataclasses import replace

import httpx
import pytest
from fastapi import FastAPI

from dev.config import DevConfig
from dev.seed import seed_streams
from dev.upstream.streams import create_router
from tests.support.fakes import NOW
from watchfloor.streams.tasks import probe_streams


@pytest.fixture
def dependencies(dependencies, clock):
    upstream = FastAPI()
    upstream.include_router(create_router(clock))
    fetcher = replace(dependencies.fetcher, transport=httpx.ASGITransport(upstream))
    return replace(dependencies, fetcher=fetcher)


@pytest.fixture(autouse=True)
def seed_sample_streams(context, tmp_path):
    config = DevConfig(
        host="upstream.example",
        port=8000,
        data_directory=tmp_path,
        is_live=False,
        has_ticker=False,
        started_at=NOW,
    )
    seed_streams(context, config)


def test_every_sample_url_points_at_the_upstream(list_streams):
    assert {httpx.URL(stream["hlsUrl"]).host for stream in list_streams()} == {"upstream.example"}


@pytest.mark.parametrize("probe_count", [0, 3])
def test_only_the_streams_with_a_fault_are_offline(context, clock, list_streams, probe_count):
    for _ in range(probe_count):
        probe_streams(context)
        clock.advance_time(minutes=2)

    offline_ids = {stream["id"] for stream in list_streams() if stream["status"] == "offline"}
    assert offline_ids == {"trt-world", "india-today", "al-hadath", "pinamar", "tangerang"}
