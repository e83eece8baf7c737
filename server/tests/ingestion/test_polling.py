import asyncio
from datetime import timedelta

import pytest

from tests.support.feeds import build_item, build_rss
from watchfloor.ingestion.leases import claim_source, release_source
from watchfloor.ingestion.tasks import poll_sources
from watchfloor.sources.models import SourceRecord

FEED_URL = "https://wire.example/feed"
FEED = build_rss(build_item())


@pytest.fixture
def poll_source(context, network, create_source):
    """Poll the source "wire" with the given response, and return its new state."""

    def poll_source(body=b"", **response):
        create_source()
        network.set_response(FEED_URL, body, **response)
        poll_sources(context)
        with context.database.begin_read() as session:
            return session.get(SourceRecord, "wire")

    return poll_source


def claim_wire_source(database, clock):
    with database.begin_write() as session:
        return claim_source(session, host="wire.example", now=clock.now)


def test_source_is_not_polled_before_it_is_due(poll_source, clock, network):
    poll_source(FEED)
    clock.advance_time(seconds=119)
    poll_source(FEED)

    assert len(network.requests) == 1


def test_disabled_source_is_not_polled(poll_source, create_source, network):
    create_source(is_enabled=False)
    poll_source(FEED)

    assert network.requests == []


def test_validators_are_sent_back(poll_source, clock, network):
    poll_source(FEED, headers={"ETag": 'W/"1"', "Last-Modified": "Sat, 09 Jan 2027 11:00:00 GMT"})
    clock.advance_time(minutes=2)

    poll_source(status_code=304)

    assert network.requests[1].headers["If-None-Match"] == 'W/"1"'
    assert network.requests[1].headers["If-Modified-Since"] == "Sat, 09 Jan 2027 11:00:00 GMT"


def test_304_is_a_success(poll_source, clock):
    poll_source(FEED)
    clock.advance_time(minutes=2)

    assert poll_source(status_code=304).last_success_at == clock.now


@pytest.mark.parametrize(("max_age", "expected_minutes"), [(10, 2), (300, 5), (86400, 15)])
def test_max_age_sets_the_interval_within_limits(poll_source, clock, max_age, expected_minutes):
    source = poll_source(FEED, headers={"Cache-Control": f"public, max-age={max_age}"})

    assert source.next_poll_at - clock.now == timedelta(minutes=expected_minutes)


@pytest.mark.parametrize(("failure_count", "max_minutes"), [(0, 4), (1, 8), (2, 16), (5000, 360)])
def test_each_failure_doubles_the_interval_up_to_six_hours(
    poll_source, create_source, clock, failure_count, max_minutes
):
    create_source(failure_count=failure_count)

    interval = poll_source(status_code=500).next_poll_at - clock.now

    assert 0.8 <= interval / timedelta(minutes=max_minutes) <= 1


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [(500, "HTTP 500"), (200, "document is not an RSS or Atom feed")],
)
def test_failed_poll_deletes_nothing(poll_source, clock, list_field, status_code, expected_error):
    poll_source(FEED, headers={"ETag": "good"})
    clock.advance_time(minutes=2)

    source = poll_source(b"<html>Error</html>", status_code=status_code, headers={"ETag": "bad"})

    assert (source.status, source.last_error, source.etag) == ("failing", expected_error, "good")
    assert list_field("title") == ["Talks resume"]


def test_success_ends_the_backoff(poll_source, create_source):
    create_source(failure_count=7)

    assert poll_source(FEED).status == "healthy"


def test_410_ends_polling(poll_source, clock, network):
    poll_source(status_code=410)
    clock.advance_time(days=30)

    assert poll_source(FEED).status == "gone"
    assert len(network.requests) == 1


@pytest.mark.parametrize("retry_after", ["3600", "Sat, 09 Jan 2027 13:00:00 GMT"])
def test_retry_after_postpones_the_whole_host(poll_source, create_source, network, retry_after):
    create_source("wire-europe", url="https://wire.example/europe", host="wire.example")

    source = poll_source(status_code=429, headers={"Retry-After": retry_after})

    assert source.next_poll_at.isoformat() == "2027-01-09T13:00:00+00:00"
    assert len(network.requests) == 1


@pytest.mark.parametrize(
    ("status_code", "target_body", "expected_url"),
    [(301, FEED, "https://wire.example/new"), (302, FEED, None), (301, b"<html/>", None)],
    ids=["permanent", "temporary", "not_a_feed"],
)
def test_only_a_permanent_redirect_to_a_feed_is_remembered(
    poll_source, network, status_code, target_body, expected_url
):
    network.set_response("https://wire.example/new", target_body)

    source = poll_source(status_code=status_code, headers={"Location": "/new"})

    assert source.redirect_url == expected_url


def test_items_are_stored_while_another_source_hangs(
    poll_source, create_source, network, list_field
):
    titles_during_request = []

    async def hang_until_item_is_listed(_request):
        while not titles_during_request:
            titles_during_request.extend(await asyncio.to_thread(list_field, "title"))
        raise TimeoutError

    network.handlers_by_url[create_source("hanging").url] = hang_until_item_is_listed

    poll_source(FEED)

    assert titles_during_request == ["Talks resume"]


def test_unexpected_exception_fails_only_its_source(poll_source, create_source, network, client):
    network.handlers_by_url[create_source("broken").url] = lambda _request: 1 / 0

    poll_source(FEED)

    statuses = {source["id"]: source["status"] for source in client.get("/sources").json()["items"]}
    assert statuses == {"broken": "failing", "wire": "healthy"}


def test_host_serves_one_lease_at_a_time(create_source, database, clock):
    create_source()
    create_source("wire-europe", host="wire.example")

    assert claim_wire_source(database, clock).id == "wire"
    assert claim_wire_source(database, clock) is None


def test_source_of_a_dead_worker_is_polled_when_its_lease_expires(
    poll_source, create_source, database, clock
):
    create_source()
    claim_wire_source(database, clock)

    assert poll_source(FEED).status == "pending"
    clock.advance_time(seconds=60)
    assert poll_source(FEED).status == "healthy"


def test_worker_cannot_release_a_lease_that_was_taken_over(create_source, database, clock):
    create_source()
    expired_claim = claim_wire_source(database, clock)
    clock.advance_time(seconds=60)
    claim_wire_source(database, clock)

    with database.begin_write() as session:
        assert release_source(session, expired_claim) is None
