from datetime import timedelta

from tests.support.fakes import NOW


def get_breaking_stories(client):
    body = client.get("/stories/breaking").json()
    return [item["id"] for item in body["items"]], body["criticalCount"]


def test_story_lists_items_oldest_first(client, create_item):
    create_item(id="new", story_id="s")
    create_item(id="old", story_id="s", published_at=NOW - timedelta(hours=1))
    create_item(id="other")

    assert [item["id"] for item in client.get("/stories/s").json()["items"]] == ["old", "new"]


def test_source_count_counts_publishers_and_not_feeds(client, create_source, create_item):
    create_source("wire-europe", publisher="Wire")
    for source_id in ("wire", "wire-europe", "radio"):
        create_item(source_id, story_id="s")

    assert client.get("/stories/s").json()["sourceCount"] == 2


def test_breaking_story_is_represented_by_its_most_severe_then_newest_item(client, create_item):
    for age_hours, threat in enumerate(["high", "critical", "critical"]):
        create_item(story_id="s", threat=threat, published_at=NOW - timedelta(hours=age_hours))

    assert get_breaking_stories(client) == (["item-2"], 1)


def test_breaking_stories_are_critical_first_then_newest(client, create_item):
    for threat in ("critical", "high", "critical", "high", "medium"):
        create_item(threat=threat)

    assert get_breaking_stories(client) == (["item-3", "item-1", "item-4", "item-2"], 2)


def test_story_stops_being_breaking_after_24_hours(client, create_item, clock):
    create_item(threat="critical")

    clock.advance_time(hours=24)
    assert get_breaking_stories(client) == (["item-1"], 1)
    clock.advance_time(minutes=1)
    assert get_breaking_stories(client) == ([], 0)


def test_critical_count_includes_stories_beyond_the_first_50(client, create_item):
    for _ in range(51):
        create_item(threat="critical")

    item_ids, critical_count = get_breaking_stories(client)

    assert (len(item_ids), critical_count) == (50, 51)
