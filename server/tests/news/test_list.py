import itertools
from datetime import timedelta

import hypothesis
import pytest
from hypothesis import strategies as st

from tests.support.fakes import NOW
from watchfloor.news.tasks import prune_news

LOCATION = {
    "name": "Omdurman",
    "latitude": 15.6,
    "longitude": 32.5,
    "precision": "city",
    "country": "SD",
}


def test_item_has_the_documented_fields(client, create_source, create_item):
    create_source(name="Wire Africa", ownership="state")
    create_item(
        region="africa", threat="high", keywords=["shelling"], countries=["SD"], location=LOCATION
    )

    assert client.get("/news/item-1").json() == {
        "id": "item-1",
        "title": "Headline 1",
        "summary": "",
        "url": "https://wire.example/articles/1",
        "source": "Wire Africa",
        "publisher": "Wire",
        "ownership": "state",
        "publishedAt": "2027-01-09T12:00:00Z",
        "region": "africa",
        "threat": "high",
        "keywords": ["shelling"],
        "countries": ["SD"],
        "location": LOCATION,
        "storyId": "story-1",
        "sourceCount": 1,
    }


def test_order_follows_publication_and_not_ingestion(create_item, list_ids):
    create_item(id="new")
    create_item(id="old", published_at=NOW - timedelta(seconds=1))

    assert list_ids() == ["new", "old"]
    assert list_ids(q="headline") == ["new", "old"]


def test_untagged_item_appears_only_without_a_region(create_item, list_ids):
    create_item(id="untagged")

    assert list_ids() == ["untagged"]
    assert list_ids(region="europe") == []


def test_new_item_does_not_shift_the_next_page(client, create_item, list_ids):
    for _ in range(4):
        create_item()
    cursor = client.get("/news?limit=2").json()["nextCursor"]
    create_item()

    assert list_ids(cursor=cursor) == ["item-2", "item-1"]


def test_pages_hold_each_matching_item_once_in_order(client, create_item):
    combinations = itertools.product(["asia", None], ["high", "low"], [["CN"], ["CN", "TW"], []])
    items = [
        create_item(
            title="Navy drill" if index % 5 < 3 else "Trade talks",
            region=region,
            threat=threat,
            countries=countries,
            published_at=NOW - timedelta(hours=index % 4),
        )
        for index, (region, threat, countries) in enumerate(combinations)
    ]
    items.sort(key=lambda item: item.published_at)

    @hypothesis.settings(max_examples=40)
    @hypothesis.given(
        limit=st.integers(1, 13),
        region=st.sampled_from([[], ["asia"]]),
        threat=st.lists(st.sampled_from(["high", "low", "critical"]), max_size=2),
        country=st.lists(st.sampled_from(["CN", "TW"]), max_size=2),
        q=st.sampled_from(["", "Navy"]),
    )
    def check_pages(**params):
        pages = [client.get("/news", params=params).json()]
        while cursor := pages[-1]["nextCursor"]:
            pages.append(client.get("/news", params={**params, "cursor": cursor}).json())

        assert [item["id"] for page in pages for item in page["items"]] == [
            item.id
            for item in reversed(items)
            if (not params["region"] or item.region in params["region"])
            and (not params["threat"] or item.threat in params["threat"])
            and (not params["country"] or set(item.countries) & set(params["country"]))
            and params["q"] in item.title
        ]

    check_pages()


def test_unchanged_first_page_answers_304(client, create_item):
    create_item(region="asia")
    headers = {"If-None-Match": client.get("/news?region=asia").headers["ETag"]}

    create_item(region="europe")
    assert client.get("/news?region=asia", headers=headers).status_code == 304
    create_item(region="asia")
    assert client.get("/news?region=asia", headers=headers).status_code == 200


@pytest.mark.parametrize("path", ["/news", "/news?q=headline"], ids=["cached", "uncached"])
def test_response_is_compressed_only_on_request(client, create_item, path):
    create_item(summary="word " * 200)

    compressed = client.get(path, headers={"Accept-Encoding": "gzip"})
    plain = client.get(path, headers={"Accept-Encoding": "identity"})

    assert compressed.headers["Content-Encoding"] == "gzip"
    assert "Content-Encoding" not in plain.headers
    assert compressed.json() == plain.json()


@pytest.mark.parametrize(
    ("params", "expected_message"),
    [
        ({"limit": 301}, "query.limit: Input should be less than or equal to 300"),
        ({"q": "x" * 201}, "query.q: String should have at most 200 characters"),
        ({"country": ["SD"] * 26, "keyword": ["a"] * 25}, "51 entries; the maximum is 50"),
        ({"country": "Sudan"}, "query.country.0"),
        ({"cursor": "9" * 30}, "query.cursor"),
        ({"region": "oceania"}, "query.region"),
    ],
)
def test_invalid_parameter_is_named(client, params, expected_message):
    response = client.get("/news", params=params)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert expected_message in response.json()["message"]


def test_items_are_kept_for_120_days(context, create_item, list_ids):
    create_item(id="expired", countries=["SD"], published_at=NOW - timedelta(days=120, seconds=1))
    create_item(id="kept", countries=["SD"], published_at=NOW - timedelta(days=120))

    prune_news(context)

    assert list_ids() == list_ids(q="headline") == list_ids(country="SD") == ["kept"]
