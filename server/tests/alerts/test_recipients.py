from datetime import UTC, datetime, timedelta

import pytest

from tests.support.fakes import NOW
from watchfloor.enums import Region, Threat


def build_quiet_hours(start_hour, end_hour, time_zone="UTC", *, allows_critical=False):
    return {
        "startMinute": int(start_hour * 60),
        "endMinute": int(end_hour * 60),
        "timeZone": time_zone,
        "allowsCritical": allows_critical,
    }


@pytest.mark.parametrize(
    ("threat", "expected_tokens"),
    [(Threat.CRITICAL, ["aa", "cc"]), (Threat.HIGH, ["aa"]), (Threat.MEDIUM, []), (Threat.LOW, [])],
)
def test_threat_must_meet_threshold(register_install, push_item, sender, threat, expected_tokens):
    register_install("aa", threshold="all")
    register_install("cc", threshold="critical")
    push_item(threat=threat)
    assert sorted(sender.tokens) == expected_tokens


@pytest.mark.parametrize(
    ("region", "expected_tokens"),
    [
        (Region.ASIA, ["aa", "bb"]),
        (Region.AFRICA, ["aa"]),
        pytest.param(None, ["aa"], id="untagged"),
    ],
)
def test_region_must_be_selected(register_install, push_item, sender, region, expected_tokens):
    register_install("aa")
    register_install("bb", regions=["middle_east", "europe", "asia", "americas", "americas"])
    register_install("cc", regions=[])
    push_item(region=region)
    assert sorted(sender.tokens) == expected_tokens


def test_disabled_install_gets_no_push(register_install, push_item, sender):
    register_install()
    register_install(enabled=False)
    push_item()
    assert sender.tokens == []


@pytest.mark.parametrize(("age_minutes", "expected_tokens"), [(120, ["aa"]), (121, [])])
def test_maximum_item_age_is_two_hours(
    register_install, push_item, sender, age_minutes, expected_tokens
):
    register_install()
    push_item(published_at=NOW - timedelta(minutes=age_minutes))
    assert sender.tokens == expected_tokens


def test_story_is_pushed_again_only_when_raised_to_critical(register_install, push_item, sender):
    register_install()
    for threat in [Threat.HIGH, Threat.HIGH, Threat.CRITICAL, Threat.CRITICAL, Threat.HIGH]:
        push_item(story_id="story", threat=threat)
    assert [message.news_id for message in sender.messages] == ["item-1", "item-3"]


def test_later_item_of_story_reaches_install_that_first_item_did_not_match(
    register_install, push_item, sender
):
    register_install("aa")
    register_install("bb", regions=["europe"])
    push_item(story_id="story", region=None)
    push_item(story_id="story", region=Region.EUROPE)
    assert sender.tokens == ["aa", "bb"]


@pytest.mark.parametrize(
    ("countries", "keywords", "expected_count"),
    [
        (["sd"], [], 1),
        (["SS"], [], 0),
        (["IN"], [], 0),
        (["SS"], ["EL FASHER"], 1),
        ([], ["cote d'ivoire"], 1),
        ([], ["fasher el"], 0),
        ([], ["el fash"], 0),
        ([], ["sd"], 0),
        ([], ["%", "_"], 0),
        ([], [], 0),
    ],
)
def test_watchlist_matches_equally_in_push_feed_and_estimate(
    register_install, push_item, sender, client, countries, keywords, expected_count
):
    watchlist = {"countries": countries, "keywords": keywords}
    register_install(watchlist=watchlist)
    push_item(title="Shelling in El-Fasher", summary="Côte d’Ivoire reacts", countries=["SD"])

    page = client.get("/news", params={"country": countries or "AQ", "keyword": keywords}).json()
    filters = {"regions": ["europe"], "watchlist": watchlist}
    estimate = client.post("/alerts/estimate", json=filters).json()
    assert [len(sender.tokens), len(page["items"]), estimate["all"]] == [expected_count] * 3


def test_watchlist_does_not_override_threshold_or_regions(register_install, push_item, sender):
    watchlist = {"countries": ["SD"], "keywords": []}
    register_install(threshold="critical", regions=["europe"], watchlist=watchlist)
    push_item(countries=["SD"], threat=Threat.HIGH)
    push_item(countries=["SD"], region=Region.AFRICA)
    assert sender.tokens == []


def test_new_watchlist_replaces_previous_one(register_install, push_item, sender):
    register_install(watchlist={"countries": ["SD"], "keywords": []})
    register_install(watchlist={"countries": ["ML"], "keywords": []})
    push_item(countries=["SD"])
    push_item(countries=["ML"])
    assert [message.news_id for message in sender.messages] == ["item-2"]


@pytest.mark.parametrize(
    ("quiet_hours", "expected_count"),
    [
        (build_quiet_hours(12, 13), 0),
        (build_quiet_hours(11, 12), 1),
        (build_quiet_hours(12, 12), 1),
        (build_quiet_hours(22, 7), 1),
        (build_quiet_hours(22, 7, "Pacific/Auckland"), 0),
        (build_quiet_hours(22, 7, "Australia/Sydney"), 0),
        (build_quiet_hours(22, 7, "America/New_York"), 1),
        (build_quiet_hours(17.5, 18, "Asia/Calcutta"), 0),
    ],
)
def test_quiet_hours_use_local_time_in_push_and_estimate(
    register_install, push_item, sender, client, quiet_hours, expected_count
):
    register_install(quietHours=quiet_hours)
    push_item()
    filters = {"regions": ["europe"], "quietHours": quiet_hours}
    estimate = client.post("/alerts/estimate", json=filters).json()
    assert [len(sender.tokens), estimate["all"]] == [expected_count] * 2


def test_quiet_hours_follow_daylight_saving_time(register_install, push_item, sender, clock):
    register_install(quietHours=build_quiet_hours(22, 7, "Europe/London"))
    clock.now = datetime(2027, 7, 1, 21, 30, tzinfo=UTC)
    push_item()
    assert sender.tokens == []


def test_quiet_hours_can_allow_only_critical(register_install, push_item, sender):
    register_install(quietHours=build_quiet_hours(11, 13, allows_critical=True))
    push_item(threat=Threat.HIGH)
    push_item(threat=Threat.CRITICAL)
    assert [message.threat for message in sender.messages] == ["critical"]
