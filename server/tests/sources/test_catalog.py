from collections import Counter

import pytest

from tests.support.fakes import NOW
from watchfloor.enums import Region
from watchfloor.sources.catalog import (
    SourceDefinition,
    install_catalog,
    load_catalog,
    replace_sources,
)


def install_custom_list(database, url="https://wire.example/feed"):
    definition = SourceDefinition(
        id="wire", name="Wire", publisher="Wire Ltd", ownership="public", region="asia", url=url
    )
    with database.begin_write() as session:
        replace_sources(session, [definition], is_custom=True, now=NOW)


def list_sources(client):
    return client.get("/sources").json()["items"]


def test_catalog_has_at_least_80_distinct_feeds():
    catalog = load_catalog()

    assert len({source.id for source in catalog}) == len(catalog) >= 80
    assert len({source.url for source in catalog}) == len(catalog)


def test_catalog_urls_use_https():
    assert {source.url.scheme for source in load_catalog()} == {"https"}


def test_each_region_has_at_least_twelve_sources():
    source_counts = Counter(source.region for source in load_catalog())

    assert min(source_counts[region] for region in Region) >= 12


def test_catalog_can_be_installed_twice(database, client):
    for _ in range(2):
        with database.begin_write() as session:
            install_catalog(session, now=NOW)

    assert len(list_sources(client)) == len(load_catalog())


def test_catalog_does_not_replace_a_custom_list(database, client):
    install_custom_list(database)

    with database.begin_write() as session:
        install_catalog(session, now=NOW)

    assert list_sources(client) == [
        {
            "id": "wire",
            "name": "Wire",
            "publisher": "Wire Ltd",
            "ownership": "public",
            "region": "asia",
            "status": "pending",
            "lastSuccessAt": None,
        }
    ]


def test_removed_source_keeps_its_items(database, client, create_item):
    create_item("radio")

    install_custom_list(database)

    assert [source["id"] for source in list_sources(client)] == ["wire"]
    assert client.get("/news/item-1").json()["source"] == "Radio"


@pytest.mark.parametrize(
    ("url", "expected_status"),
    [("https://wire.example/feed", "gone"), ("https://wire.example/new", "pending")],
)
def test_polling_state_is_reset_only_by_a_new_url(
    database, client, create_source, url, expected_status
):
    create_source(next_poll_at=None)

    install_custom_list(database, url)

    assert list_sources(client)[0]["status"] == expected_status
