import pytest

from tests.support.feeds import build_rss
from watchfloor.ingestion.tasks import poll_sources


@pytest.fixture
def poll_feed(context, clock, network, create_source):
    """Serve items as a source's feed, advance the clock by one poll interval, and poll."""

    def poll_feed(*items, source_id="wire", worker_context=context):
        network.set_response(create_source(source_id).url, build_rss(*items))
        clock.advance_time(minutes=2)
        poll_sources(worker_context)

    return poll_feed


@pytest.fixture
def list_field(client):
    def list_field(name):
        return [item[name] for item in client.get("/news?limit=300").json()["items"]]

    return list_field
