import pytest

from watchfloor.enums import Threat
from watchfloor.tension.tasks import refresh_tension


@pytest.mark.parametrize("path", ["/tension", "/tension/pairs/IR-IL"])
def test_free_install_gets_403_even_when_response_is_cached(pro_client, context, path):
    refresh_tension(context)
    pro_client.get(path)
    free_install_id = "22222222-2222-4222-8222-222222222222"
    response = pro_client.get(path, headers={"X-Install-Id": free_install_id})
    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


def test_overview_is_unavailable_before_first_computation(pro_client):
    response = pro_client.get("/tension")
    assert (response.status_code, response.json()["code"]) == (503, "tension_not_ready")


def test_pair_at_82_gives_tier_4_with_its_reason(pro_client, context, create_item):
    for threat in [Threat.HIGH] * 16 + [Threat.MEDIUM]:
        create_item(countries=["IR", "IL"], threat=threat)
    refresh_tension(context)
    body = pro_client.get("/tension").json()
    assert (body["pairs"][0]["name"], body["pairs"][0]["score"]) == ("Iran – Israel", 82)
    assert (body["tier"]["level"], body["tier"]["label"]) == (4, "Severe")
    assert body["tier"]["reason"] == {
        "rule": "top_pair",
        "pairLevel": 4,
        "scoreThreshold": 80,
        "criticalStoryCount": 0,
    }


def test_updated_at_advances_while_scores_are_unchanged(pro_client, context, clock):
    timestamps = []
    for _ in range(2):
        refresh_tension(context)
        timestamps.append(pro_client.get("/tension").json()["updatedAt"])
        clock.advance_time(minutes=1)
    assert timestamps == ["2027-01-09T12:00:00Z", "2027-01-09T12:01:00Z"]


@pytest.fixture
def pair_detail(pro_client, context, create_item):
    create_item(id="older", countries=["IR", "IL"], threat=Threat.CRITICAL)
    create_item(id="newer", countries=["IR", "IL"], threat=Threat.MEDIUM)
    create_item(id="low", countries=["IR", "IL"], threat=Threat.LOW)
    create_item(id="other-pair", countries=["IR", "US"], threat=Threat.HIGH)
    refresh_tension(context)
    return pro_client.get("/tension/pairs/IR-IL").json()


def test_pair_detail_counts_its_items_by_threat(pair_detail):
    assert pair_detail["pair"]["counts"] == {"critical": 1, "high": 0, "medium": 1}


def test_pair_detail_lists_its_scored_items_newest_first(pair_detail):
    assert [item["id"] for item in pair_detail["relatedNews"]] == ["newer", "older"]


def test_pair_outside_catalog_is_not_found(pro_client, context):
    refresh_tension(context)
    assert pro_client.get("/tension/pairs/US-GB").status_code == 404


def test_score_change_is_announced_on_live(client, context, create_item):
    refresh_tension(context)
    create_item(countries=["IR", "IL"], threat=Threat.HIGH)
    with client.websocket_connect("/live") as websocket:
        refresh_tension(context)
        assert websocket.receive_json() == {"resources": ["tension"]}
