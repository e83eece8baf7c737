from datetime import datetime, timedelta

import pytest

from watchfloor.enums import Region

MALI = {
    "name": "Mali",
    "latitude": 17.0,
    "longitude": -4.0,
    "precision": "country",
    "country": "ML",
}


@pytest.fixture
def create_report(create_item):
    defaults = {"title": "Russia sends troops to Mali", "region": Region.AFRICA, "location": MALI}
    return lambda **columns: create_item(**defaults | columns)


def list_movements(client):
    return client.get("/features/movements").json()["items"]


def list_news_ids(client):
    return [movement["newsId"] for movement in list_movements(client)]


def test_free_install_is_refused(client):
    response = client.get("/features/movements")

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


def test_movement_links_to_its_article_and_date(pro_client, create_report, clock):
    create_report(id="article")

    [movement] = list_movements(pro_client)

    assert (movement["newsId"], movement["source"]) == ("article", "Wire")
    assert datetime.fromisoformat(movement["occurredAt"]) == clock.now


def test_movements_in_one_country_share_a_position_marked_as_country_level(
    pro_client, create_report
):
    create_report()
    create_report(title="Mali holds military drills")

    locations = [
        (movement["geometry"]["coordinates"], movement["precision"])
        for movement in list_movements(pro_client)
    ]

    assert locations == [([-4.0, 17.0], "country"), ([-4.0, 17.0], "country")]


def test_movement_is_located_at_its_destination_and_not_at_its_sender(pro_client, create_report):
    create_report(title="Mali sends troops to Haiti, France says")

    [movement] = list_movements(pro_client)

    assert movement["region"] == "americas"
    assert movement["geometry"]["coordinates"] == pytest.approx([-72, 19], abs=1)


def test_story_gives_one_movement_from_its_newest_report(pro_client, create_report, clock):
    create_report(id="older", story_id="story", published_at=clock.now - timedelta(hours=1))
    create_report(id="newer", story_id="story")

    assert list_news_ids(pro_client) == ["newer"]


def test_report_older_than_7_days_is_omitted(pro_client, create_report, clock):
    create_report(id="expired", published_at=clock.now - timedelta(days=7, hours=1))
    create_report(id="recent", published_at=clock.now - timedelta(days=6, hours=23))

    assert list_news_ids(pro_client) == ["recent"]


def test_report_without_a_location_is_omitted(pro_client, create_report):
    create_report(location=None)

    assert list_movements(pro_client) == []


def test_speculative_report_is_omitted(pro_client, create_report):
    create_report(title="Carrier could head for Red Sea")

    assert list_movements(pro_client) == []


def test_reported_movement_does_not_change_the_bundle_version(pro_client, create_report):
    etag = pro_client.get("/features").headers["ETag"]
    create_report()

    assert pro_client.get("/features", headers={"If-None-Match": etag}).status_code == 304
