import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from watchfloor.classification.geography import Geography, Location, classify_geography
from watchfloor.classification.geography.gazetteer import load_gazetteer


def classify_item(title, summary=""):
    return classify_geography(title=title, summary=summary)


@pytest.mark.parametrize(
    "name", ["Côte d'Ivoire", "Cote d’Ivoire", "Co\u0302te d'Ivoire", "Ivory Coast"]
)
def test_spelling_variants_give_one_country(name):
    assert classify_item(f"{name} holds election").countries == ("CI",)


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Romania recalls ambassador", ("RO",)),
        ("South Sudan delays election", ("SS",)),
        ("Niger Delta pipeline blast", ("NG",)),
        ("Papua New Guinea signs treaty", ("PG",)),
        ("North Korean troops train", ("KP",)),
        ("Riots in Northern Ireland", ("GB",)),
        ("Wildfire in New Mexico", ("US",)),
        ("Cyclone forms in the Indian Ocean", ()),
        ("Latin American leaders meet", ()),
        ("Ships collide in South China Sea", ()),
        ("Ten years of the Paris Agreement", ()),
    ],
)
def test_name_inside_a_word_or_a_longer_name_is_not_matched(title, expected):
    assert classify_item(title).countries == expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Georgia governor signs budget in Atlanta", ("US",)),
        ("Georgia protest grows in Tbilisi", ("GE",)),
        ("Trump sanctions Georgia over Tbilisi arrests", ("US", "GE")),
        ("Militias clash in Tripoli", ("LY",)),
        ("Lebanese army deploys in Tripoli", ("LB",)),
        ("Floods in Pakistan's Punjab", ("PK",)),
        ("Jordan, Egypt reject plan", ("JO", "EG")),
        ("Chad Closes Border After Raid", ("TD",)),
        ("Brussels proposes EU budget", ()),
    ],
)
def test_ambiguous_name_is_resolved_from_context(title, expected):
    assert classify_item(title).countries == expected


@pytest.mark.parametrize(
    "title",
    [
        "Michael Jordan sells his mansion",
        "Chad Smith leaves the band",
        "How to Roast a Turkey",
        "Tell us about your china",
        "Start-up raises US$5 billion",
        "Van driver wins lottery",
        "Nice weather returns",
        "",
    ],
)
def test_title_without_a_geographic_name_is_untagged(title):
    assert classify_item(title) == Geography(region=None, countries=(), location=None)


def test_leaders_armed_groups_and_demonyms_name_their_countries_once():
    geography = classify_item("Putin hosts Houthis", "Iranians and Russian officials attended.")
    assert geography.countries == ("RU", "YE", "IR")


def test_leader_sets_no_location():
    assert classify_item("Zelensky names new minister").location is None


def test_city_gives_its_region_and_country():
    assert classify_item("Shelling kills 60 in Omdurman") == Geography(
        "africa", ("SD",), Location("Omdurman", 15.64, 32.48, "city", "SD")
    )


@pytest.mark.parametrize("title", ["Clashes in Mali", "New clashes in northern Mali"])
def test_country_has_one_country_level_location(title):
    assert classify_item(title).location == Location("Mali", 14.46, -4.92, "country", "ML")


@pytest.mark.parametrize("name", ["Crimea", "Sevastopol", "Simferopol"])
def test_crimea_is_in_ukraine(name):
    assert classify_item(f"Explosions in {name}").countries == ("UA",)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Türkiye", "middle_east"),
        ("Egypt", "middle_east"),
        ("Iran", "middle_east"),
        ("Libya", "africa"),
        ("Russia", "europe"),
        ("Armenia", "europe"),
        ("Kazakhstan", "asia"),
        ("Australia", "asia"),
        ("Haiti", "americas"),
    ],
)
def test_country_belongs_to_its_region(name, expected):
    assert classify_item(f"{name} holds election").region == expected


def test_event_location_outranks_the_agent():
    assert classify_item("Russia opens naval base in Sudan").region == "africa"


def test_title_outranks_summary():
    assert classify_item("Kenya raises rates", "Japan did the same.").region == "africa"


def test_united_states_yields_the_region_to_the_other_party():
    assert classify_item("U.S. and Iran resume talks, Trump says").region == "middle_east"


def test_capital_used_for_its_government_gives_a_country_level_location():
    assert classify_item("Tehran rejects offer").location.precision == "country"


def test_attacker_is_not_the_location():
    assert classify_item("Russia launches 500 drones overnight").location is None


def test_united_states_without_a_locative_is_not_the_location():
    assert classify_item("Six die after US boat strike").location is None


def test_town_outside_the_named_countries_is_ignored():
    assert classify_item("Canadian police make arrest in Peterborough").countries == ("CA",)


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Israel strikes Yemen", ("Yemen", "country")),
        ("Russian drones enter Polish airspace", ("Poland", "country")),
        ("Russia defends strike on Ukrainian training camp", ("Ukraine", "country")),
        ("US school shooting leaves two dead", ("United States", "country")),
        ("Moscow denies attack on Kyiv", ("Kyiv", "city")),
        ("Kabul blast kills four", ("Kabul", "city")),
        ("Tram derails in Russia's Tula", ("Tula", "city")),
        ("Famine in Darfur as el-Fasher falls", ("El Fasher", "city")),
        ("US bombs Iran's Fordow", ("Fordow", "site")),
        ("Houthis sink tanker in the Red Sea", ("Red Sea", "sea")),
    ],
)
def test_location_is_the_most_specific_place_of_the_event(title, expected):
    location = classify_item(title).location
    assert (location.name, location.precision) == expected


def test_summary_refines_the_location_of_the_title():
    geography = classify_item("Nine killed in Ukraine", "Flats were hit in the city of Ternopil.")
    assert geography.location.name == "Ternopil"


FRAGMENTS = (
    st.sampled_from(sorted(load_gazetteer().entries))
    | st.sampled_from(["in", "the", "attack on", "strikes", "Jordan", "Georgia", "US$", "."])
    | st.text(max_size=8)
)
TEXTS = st.lists(FRAGMENTS, max_size=8).map(" ".join)


@settings(max_examples=200)
@given(title=TEXTS, summary=TEXTS)
def test_region_countries_and_location_agree_for_any_text(title, summary):
    geography = classify_item(title, summary)

    assert len(set(geography.countries)) == len(geography.countries)
    if geography.region is None:
        assert (geography.countries, geography.location) == ((), None)
    if geography.location and geography.location.country:
        assert geography.location.country in geography.countries
        assert load_gazetteer().countries[geography.location.country].region == geography.region
