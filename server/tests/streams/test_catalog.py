from collections import Counter

import pytest
from pydantic import ValidationError

from tests.support.fakes import NOW
from watchfloor.streams.catalog import install_catalog, load_catalog


def test_built_in_catalog_has_47_channels_and_27_webcams(database, list_streams):
    with database.begin_write() as session:
        install_catalog(session, now=NOW)

    assert Counter(stream["kind"] for stream in list_streams()) == {"channel": 47, "webcam": 27}


def test_built_in_urls_use_https():
    assert {stream.hls_url.scheme for stream in load_catalog()} == {"https"}


def test_built_in_webcams_have_coordinates_and_a_time_zone():
    webcams = [stream for stream in load_catalog() if stream.kind == "webcam"]

    assert [webcam.id for webcam in webcams if None in (webcam.latitude, webcam.time_zone)] == []


def test_custom_list_is_kept_by_a_catalog_install(database, store_streams, list_streams):
    store_streams("custom")

    with database.begin_write() as session:
        install_catalog(session, now=NOW)

    assert [stream["id"] for stream in list_streams()] == ["custom"]


def test_replacement_sets_the_members_and_the_order(store_streams, list_streams):
    store_streams("a", "b")
    list_streams()

    store_streams("c", "a")

    assert [stream["id"] for stream in list_streams()] == ["c", "a"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("hls_url", "javascript:alert(1)"),
        ("time_zone", "Mars/Olympus"),
        ("time_zone", "Europe"),
        ("latitude", "91"),
        ("longitude", "10"),
        ("country_code", "Qatar"),
    ],
)
def test_invalid_definition_names_its_field(store_streams, field_name, value):
    with pytest.raises(ValidationError, match=field_name):
        store_streams("a", **{field_name: value})


def test_stream_has_the_documented_fields(store_streams, list_streams):
    store_streams("a", language="English", ownership="state", credit="")

    assert list_streams() == [
        {
            "id": "a",
            "kind": "channel",
            "name": "Channel One",
            "place": "Qatar",
            "hlsUrl": "https://tv.example/a.m3u8",
            "status": "offline",
            "countryCode": "QA",
            "language": "English",
            "ownership": "state",
            "latitude": None,
            "longitude": None,
            "credit": None,
            "utcOffsetMinutes": None,
        }
    ]


@pytest.mark.parametrize(("day_count", "expected"), [(0, 0), (180, 60)])
def test_utc_offset_follows_daylight_saving_time(
    store_streams, list_streams, clock, day_count, expected
):
    store_streams("london", time_zone="Europe/London")
    clock.advance_time(days=day_count)

    assert list_streams()[0]["utcOffsetMinutes"] == expected
