import pytest
from hypothesis import given
from hypothesis import strategies as st

from watchfloor.classification.threat import classify_threat
from watchfloor.classification.tokens import tokenize_text

CORE_PHRASES_IN_ANY_TEXT = [
    ("missile strike", "critical"),
    ("mass casualty", "critical"),
    ("airstrike", "high"),
    ("mobilisation", "high"),
    ("blockade", "high"),
    ("sanctions", "medium"),
    ("protest", "medium"),
    ("ceasefire talks", "medium"),
]
CORE_PHRASES_IN_TITLE = [("nuclear", "critical"), ("invasion", "critical")]

FRAGMENTS = st.sampled_from(
    ["missile", "strike", "kills", "25", "1,400", "dead", "after", "pitch", "invasion", "U.S.", "?"]
)
TEXTS = st.lists(FRAGMENTS | st.text(max_size=8), max_size=12).map(" ".join)


def get_threat(title, summary=""):
    return classify_threat(title=title, summary=summary).threat


@pytest.mark.parametrize(("phrase", "expected"), CORE_PHRASES_IN_ANY_TEXT + CORE_PHRASES_IN_TITLE)
def test_core_phrase_in_title_sets_its_level(phrase, expected):
    rating = classify_threat(title=f"Why officials fear {phrase.upper()}", summary="")
    assert rating == (expected, [phrase])


@pytest.mark.parametrize(("phrase", "expected"), CORE_PHRASES_IN_ANY_TEXT)
def test_core_phrase_in_summary_sets_its_level(phrase, expected):
    assert get_threat("Morning briefing", f"Reports of {phrase}.") == expected


def test_nuclear_and_invasion_do_not_count_in_summary():
    assert get_threat("Budget passes", "It funds nuclear research, cut by the invasion.") == "low"


def test_highest_level_wins():
    assert get_threat("Protest against sanctions delays nuclear talks") == "critical"


def test_item_without_a_match_is_low_without_keywords():
    assert classify_threat(title="Protestant church reopens", summary="") == ("low", [])


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Russia invades Estonia", "critical"),
        ("Belarus orders general mobilization", "high"),
        ("Air strikes reported near Aleppo", "high"),
        ("Cease-fire talks resume", "medium"),
    ],
)
def test_word_forms_and_spellings_match(title, expected):
    assert get_threat(title) == expected


@pytest.mark.parametrize(
    "title",
    [
        "Pitch invasion halts cup final",
        "Hospital opens nuclear medicine wing",
        "Shipyard strikes pay deal",
        "India strikes trade deal with Oman",
        "Surfer killed in shark attack",
        "Finland opens nuclear power plant",
        "Veterans mark 80th anniversary of Normandy invasion",
        "Wages fall for the first time since the 2022 invasion",
    ],
)
def test_keyword_in_civil_figurative_or_historical_sense_is_low(title):
    assert get_threat(title) == "low"


@pytest.mark.parametrize(
    "title",
    [
        "Airstrike on wedding kills 80 in Yemen",
        "Missiles kill 30 in Kyiv on invasion anniversary",
        "Missile strike destroys nuclear medicine wing",
        "Shelling reported at nuclear power plant",
    ],
)
def test_exception_does_not_cancel_an_attack(title):
    assert get_threat(title) == "critical"


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Blast heard in Beirut", "low"),
        ("Beirut bombing kills 19", "high"),
        ("Beirut bombing kills 20", "critical"),
        ("Beirut bombing kills 70", "critical"),
        ("Over 20 killed in Beirut bombing", "critical"),
        ("Floods kill 19 in Peru", "low"),
        ("Floods kill 20 in Peru", "high"),
        ("Floods kill 99 in Peru", "high"),
        ("Floods kill 100 in Peru", "critical"),
    ],
)
def test_death_toll_threshold_sets_level(title, expected):
    assert get_threat(title) == expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Eritrea declares war on Ethiopia", "critical"),
        ("Army launches ground offensive in the north", "critical"),
        ("Soldiers seize power in Togo", "critical"),
        ("Drone attack kills 3 in Kharkiv", "high"),
        ("Jets violate Latvian airspace", "high"),
        ("Iran seizes tanker in the Gulf", "high"),
        ("North Korea test-fires missile", "high"),
        ("Gunmen abduct dozens from village", "high"),
        ("Diplomat held for espionage", "medium"),
        ("Famine spreads in Darfur", "medium"),
    ],
)
def test_event_type_sets_level(title, expected):
    assert get_threat(title) == expected


@pytest.mark.parametrize(
    "title",
    [
        "Port reopens after drone attack",
        "Envoy condemns drone attack",
        "Minister resigns over drone attack",
        "How a drone attack changed the campaign",
        "Man jailed for bombing that killed 40",
    ],
)
def test_aftermath_or_analysis_of_attack_is_medium(title):
    assert get_threat(title) == "medium"


def test_commentary_word_does_not_hide_a_new_mass_killing():
    assert get_threat("Shelling kills 60, two years after truce") == "critical"


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Fire in India kills 3", "low"),
        ("Flooding in Thailand kills 33", "high"),
        ("Pakistan struck by earthquake, 30 dead", "high"),
    ],
)
def test_country_of_a_disaster_is_not_an_attacker(title, expected):
    assert get_threat(title) == expected


def test_background_ends_with_its_clause():
    assert get_threat("Envoy urges calm as drone attack closes port") == "high"


def test_summary_supplies_the_death_toll():
    assert get_threat("Shelling hits market", "At least 31 people were killed.") == "critical"


def test_keywords_are_the_matched_words_in_text_order():
    rating = classify_threat(title="At least 30 killed in drone attack amid protests", summary="")
    assert rating.keywords == ["30 killed", "drone attack"]


@given(title=TEXTS, summary=TEXTS)
def test_every_keyword_occurs_in_the_item(title, summary):
    rating = classify_threat(title=title, summary=summary)
    text = " ".join(tokenize_text(title).words + tokenize_text(summary).words)
    assert all(" ".join(tokenize_text(keyword).words) in text for keyword in rating.keywords)


@given(title=TEXTS, summary=TEXTS)
def test_only_a_low_item_has_no_keywords(title, summary):
    rating = classify_threat(title=title, summary=summary)
    assert (rating.threat == "low") == (rating.keywords == [])


@given(prefix=TEXTS, suffix=TEXTS)
def test_no_context_lowers_a_missile_strike(prefix, suffix):
    assert get_threat(f"{prefix} missile strike {suffix}") == "critical"
