import pytest

from watchfloor.tension.catalog import PAIRS, find_pair_ids, has_activity_phrase


def test_catalog_has_48_distinct_pairs():
    assert len({frozenset((pair.country_a, pair.country_b)) for pair in PAIRS}) == len(PAIRS) == 48


def test_item_counts_for_every_rivalry_among_its_countries():
    assert find_pair_ids(["US", "IL", "IR"]) == ["IR-IL", "IR-US"]


def test_allies_are_not_a_pair():
    assert find_pair_ids(["US", "GB"]) == []


@pytest.mark.parametrize(
    ("title", "summary"),
    [
        ("Pentagon’s budget grows", ""),
        ("U.S. Central Command moves aircraft", ""),
        ("Carrier arrives", "The US defence secretary confirmed the order."),
    ],
)
def test_activity_phrase_matches_headquarters_leadership_and_commands(title, summary):
    assert has_activity_phrase(title=title, summary=summary) is True


@pytest.mark.parametrize(
    "title",
    [
        "UK defence secretary visits Kyiv",
        "Israel's Southern Command gets new chief",
        "South Korea's Joint Chiefs of Staff report launch",
    ],
)
def test_activity_phrase_ignores_same_titles_in_other_countries(title):
    assert has_activity_phrase(title=title, summary="") is False
