from watchfloor.live.schemas import Resource
from watchfloor.live.service import mark_resource_changed


def mark_resources_changed(database, *resources):
    with database.begin_write() as session:
        for resource in resources:
            mark_resource_changed(session, resource)


def test_new_item_is_announced_and_then_listed(client, create_item):
    assert client.get("/news").json()["items"] == []
    with client.websocket_connect("/live") as websocket:
        create_item(title="Talks resume", countries=["SD"])

        assert websocket.receive_json() == {"resources": ["news"]}
    assert client.get("/news").json()["items"][0]["title"] == "Talks resume"


def test_one_transaction_sends_one_message_to_every_client(client, database):
    with client.websocket_connect("/live") as first, client.websocket_connect("/live") as second:
        mark_resources_changed(database, Resource.QUAKES, Resource.TENSION)

        assert first.receive_json() == {"resources": ["quakes", "tension"]}
        assert second.receive_json() == {"resources": ["quakes", "tension"]}


def test_change_before_connection_is_not_announced(client, database):
    mark_resources_changed(database, Resource.NEWS)
    with client.websocket_connect("/live") as websocket:
        mark_resources_changed(database, Resource.STREAMS)

        assert websocket.receive_json() == {"resources": ["streams"]}


def test_frame_from_client_is_ignored(client, database):
    with client.websocket_connect("/live") as websocket:
        websocket.send_bytes(b"\x00")
        mark_resources_changed(database, Resource.REPORTS)

        assert websocket.receive_json() == {"resources": ["reports"]}
