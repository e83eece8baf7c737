from datetime import timedelta

import pytest

from tests.support.fakes import NOW
from watchfloor.alerts.models import WatchlistEntryRecord
from watchfloor.enums import Region, Threat

PREFERENCES = {"enabled": True, "threshold": "all", "regions": [], "priority": False}
QUIET_HOURS = {"startMinute": 0, "endMinute": 60, "timeZone": "UTC", "allowsCritical": True}


@pytest.fixture
def list_history(client):
    def list_history(headers):
        alerts = client.get("/alerts/history", headers=headers).json()["alerts"]
        return [(alert["item"]["id"], alert["sentAt"]) for alert in alerts]

    return list_history


def test_history_lists_sent_alerts_newest_first(
    register_install, push_item, queue_item, clock, list_history
):
    headers = register_install()
    push_item()
    clock.advance_time(minutes=5)
    push_item()
    queue_item()
    assert list_history(headers) == [
        ("item-2", "2027-01-09T12:05:00Z"),
        ("item-1", "2027-01-09T12:00:00Z"),
    ]


def test_install_with_same_token_cannot_read_history_of_another(
    register_install, push_item, list_history, install_id
):
    register_install("aa")
    push_item()
    assert list_history(register_install("aa", install_id=install_id)) == []


def test_preferences_cannot_be_read(register_install, client):
    assert client.get("/alerts/preferences", headers=register_install()).status_code == 405


def test_install_cannot_change_preferences_of_another(register_install, push_item, sender):
    register_install("aa")
    register_install("bb", enabled=False)
    push_item()
    assert sender.tokens == ["aa"]


def test_disabling_alerts_deletes_watchlist(register_install, list_values):
    watchlist = {"countries": ["SD"], "keywords": ["Wagner"]}
    register_install(watchlist=watchlist)
    register_install(watchlist=watchlist, enabled=False)
    assert list_values(WatchlistEntryRecord.lookup_key) == []


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"quietHours": QUIET_HOURS | {"timeZone": "Mars/Olympus"}}, "not an IANA time zone"),
        ({"quietHours": QUIET_HOURS | {"endMinute": 1440}}, "less than 1440"),
        ({"watchlist": {"countries": ["SD"], "keywords": ["a"] * 50}}, "the maximum is 50"),
    ],
)
def test_invalid_preferences_are_rejected(client, fields, expected_message):
    response = client.put("/alerts/preferences", json=PREFERENCES | fields)
    assert response.status_code == 422
    assert expected_message in response.json()["message"]


@pytest.mark.parametrize("token", ["", "..", "aa/bb", "a" * 1025])
def test_invalid_apns_token_is_rejected(client, token):
    assert client.put("/alerts/token", json={"provider": "apns", "token": token}).status_code == 422


def test_estimate_equals_number_of_pushes_sent(register_install, push_item, sender, client):
    register_install("aa", threshold="all", regions=["europe"])
    register_install("cc", threshold="critical", regions=["europe"])
    for threat in [Threat.HIGH, Threat.HIGH, Threat.CRITICAL]:
        push_item(story_id="raised", threat=threat)
    for threat in [Threat.CRITICAL, Threat.HIGH, Threat.CRITICAL]:
        push_item(story_id="critical", threat=threat)
    push_item(threat=Threat.HIGH)
    push_item(threat=Threat.MEDIUM)
    push_item(region=Region.ASIA)
    push_item(region=None)
    push_item(published_at=NOW - timedelta(hours=3), first_seen_at=NOW)
    push_item(published_at=NOW - timedelta(days=8))

    estimate = client.post("/alerts/estimate", json={"regions": ["europe"]}).json()

    assert estimate == {"critical": 2, "all": 4}
    assert (sender.tokens.count("cc"), sender.tokens.count("aa")) == (2, 4)
