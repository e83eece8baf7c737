import asyncio
import json
from dataclasses import replace

import pytest

from tests.support.fakes import NOW
from watchfloor.quakes.tasks import refresh_quakes


def build_event(event_id="q1", coordinates=(36.1, 34.2, 10), **properties):
    defaults = {"mag": 4.6, "place": "Near coast", "time": int(NOW.timestamp() * 1000)}
    geometry = {"type": "Point", "coordinates": coordinates}
    return {"id": event_id, "properties": defaults | properties, "geometry": geometry}


@pytest.fixture
def relay_events(context, network, client):
    def relay_events(*events):
        network.set_response(context.settings.quake_feed_url, json.dumps({"features": events}))
        refresh_quakes(context)
        return client.get("/quakes").json()["items"]

    return relay_events


def test_quake_has_the_documented_fields(relay_events):
    assert relay_events(build_event()) == [
        {
            "id": "q1",
            "name": "Near coast",
            "magnitude": 4.6,
            "occurredAt": "2027-01-09T12:00:00Z",
            "geometry": {"type": "Point", "coordinates": [36.1, 34.2]},
            "depthKm": 10,
            "eventType": "earthquake",
            "region": "middle_east",
        }
    ]


@pytest.mark.parametrize(
    "fields",
    [{"mag": 2.45}, {"mag": None}, {"status": "deleted"}, {"time": None}, {"coordinates": [0, 99]}],
)
def test_weak_deleted_or_invalid_event_is_skipped(relay_events, fields):
    quakes = relay_events(build_event("skipped", **fields), build_event("kept", mag=2.5))

    assert [quake["id"] for quake in quakes] == ["kept"]


def test_explosion_keeps_its_event_type(relay_events):
    assert relay_events(build_event(type="explosion"))[0]["eventType"] == "explosion"


def test_title_replaces_a_null_place(relay_events):
    assert relay_events(build_event(place=None, title="M 4.6 - Sea"))[0]["name"] == "M 4.6 - Sea"


def test_depth_may_be_missing(relay_events):
    assert relay_events(build_event(coordinates=[36.1, 34.2]))[0]["depthKm"] is None


def test_changed_id_leaves_no_duplicate(relay_events):
    relay_events(build_event("automatic"))

    assert [quake["id"] for quake in relay_events(build_event("reviewed"))] == ["reviewed"]


def test_quake_is_listed_for_seven_days(relay_events, clock):
    clock.advance_time(days=7)

    assert [quake["id"] for quake in relay_events(build_event())] == ["q1"]


def test_quake_expires_after_seven_days_without_a_refresh(relay_events, client, clock):
    relay_events(build_event())
    clock.advance_time(days=7, minutes=1)

    assert client.get("/quakes").json() == {"items": []}


def test_unchanged_feed_is_not_announced(relay_events, client, create_item):
    relay_events(build_event())
    with client.websocket_connect("/live") as websocket:
        relay_events(build_event())
        create_item()

        assert websocket.receive_json() == {"resources": ["news"]}


@pytest.mark.parametrize(
    ("status_code", "body"),
    [(429, ""), (500, '{"features": []}'), (200, "<html>"), (200, '{"features": [{"id": 1}]}')],
)
def test_failed_refresh_keeps_stored_quakes(
    relay_events, context, network, client, status_code, body
):
    relay_events(build_event())
    network.set_response(context.settings.quake_feed_url, body, status_code=status_code)

    refresh_quakes(context)

    assert len(client.get("/quakes").json()["items"]) == 1


def test_timeout_keeps_stored_quakes(relay_events, context, network, client):
    relay_events(build_event())
    network.handlers_by_url[context.settings.quake_feed_url] = lambda _: asyncio.Event().wait()
    fetcher = network.create_fetcher(timeout_seconds=0.01)
    context.dependencies = replace(context.dependencies, fetcher=fetcher)

    refresh_quakes(context)

    assert len(client.get("/quakes").json()["items"]) == 1
