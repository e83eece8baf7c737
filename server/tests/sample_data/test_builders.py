from collections import Counter

from dev.sample_data.news import build_sample_items, build_ticker_item
from dev.sample_data.quakes import build_sample_quakes
from tests.support.fakes import NOW
from watchfloor.classification.threat import classify_threat
from watchfloor.tension.catalog import has_activity_phrase


def test_no_sample_title_repeats():
    assert max(Counter(item.slug for item in build_sample_items(NOW)).values()) == 1


def test_no_ticker_title_repeats_in_200_items():
    assert len({build_ticker_item(index, NOW).title for index in range(200)}) == 200


def build_ticker_texts():
    items = [build_ticker_item(index, NOW) for index in range(200)]
    return [{"title": item.title, "summary": item.summary} for item in items]


def test_ticker_items_are_low():
    assert {classify_threat(**text).threat for text in build_ticker_texts()} == {"low"}


def test_ticker_items_have_no_activity_phrase():
    assert {has_activity_phrase(**text) for text in build_ticker_texts()} == {False}


def test_quakes_include_one_explosion():
    features = build_sample_quakes(NOW)["features"]
    event_types = Counter(feature["properties"]["type"] for feature in features)
    assert event_types == {"earthquake": 98, "explosion": 1}
