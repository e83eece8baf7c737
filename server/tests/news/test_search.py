import pytest


@pytest.fixture(autouse=True)
def create_items(create_item):
    create_item(id="sudan", title="Siege of El-Fasher", countries=["SD"], threat="high")
    create_item(id="ivory", title="Côte d’Ivoire votes", summary="Polls close.", countries=["CI"])
    create_item(id="sea", title="U.S. convoy enters Red Sea", countries=["US", "SD"])
    create_item(id="tide", title="Sea turns red near Łódź or Київ")


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("el fasher", ["sudan"]),
        ("COTE ivoire", ["ivory"]),
        ("Côte d'Ivoire", ["ivory"]),
        ("lodz", ["tide"]),
        ("КИЇВ", ["tide"]),
        ("US convoy", ["sea"]),
        ("polls", ["ivory"]),
        ("red sea", ["tide", "sea"]),
        ("red siege", []),
    ],
)
def test_search_needs_every_word_in_any_case_and_accent(list_ids, query, expected_ids):
    assert list_ids(q=query) == expected_ids


def test_only_the_last_word_is_a_prefix(list_ids):
    assert list_ids(q="siege fash") == ["sudan"]
    assert list_ids(q="sieg fasher") == []


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ('"siege', ["sudan"]),
        ("-siege*", ["sudan"]),
        ("!(siege) & 'fasher':", ["sudan"]),
        ("siege OR convoy", []),
        ("red NEAR", ["tide"]),
        ("siege\x00", ["sudan"]),
        ("%", []),
    ],
)
def test_quotes_and_operators_are_plain_text(list_ids, query, expected_ids):
    assert list_ids(q=query) == expected_ids


def test_blank_query_filters_nothing(list_ids):
    assert list_ids(q="  ") == ["tide", "sea", "ivory", "sudan"]


def test_watchlist_matches_any_entry_once(list_ids):
    assert list_ids(country=["sd", "US"], keyword=["votes", "siege"]) == ["sea", "ivory", "sudan"]


def test_keyword_matches_whole_words_in_order(list_ids):
    assert list_ids(keyword=["Red Sea", "vote", "???"]) == ["sea"]


def test_search_narrows_the_watchlist(list_ids):
    assert list_ids(q="red", country="SD", keyword=["turns", "votes"]) == ["tide", "sea"]


def test_region_narrows_a_search(create_item, list_ids):
    create_item(id="gaza", title="Siege", region="middle_east")
    create_item(id="untagged", title="Middle East siege")

    assert list_ids(q="siege", region="middle_east") == ["gaza"]


def test_search_does_not_match_threat_or_country_codes(list_ids):
    assert list_ids(q="high") == list_ids(q="sd") == []


def test_threat_narrows_the_watchlist(list_ids):
    assert list_ids(threat="high", country="SD", keyword="votes") == ["sudan"]
