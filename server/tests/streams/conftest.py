import pytest

from watchfloor.streams.catalog import StreamDefinition, replace_streams


@pytest.fixture
def store_streams(database, clock):
    """Replace the catalog with one stream for each id. fields apply to all of them."""

    def store_streams(*stream_ids, **fields):
        defaults = {
            "kind": "channel",
            "name": "Channel One",
            "place": "Qatar",
            "country_code": "QA",
        }
        definitions = [
            StreamDefinition.model_validate(
                {"id": stream_id, "hls_url": f"https://tv.example/{stream_id}.m3u8"}
                | defaults
                | fields
            )
            for stream_id in stream_ids
        ]
        with database.begin_write() as session:
            replace_streams(session, definitions, is_custom=True, now=clock())

    return store_streams


@pytest.fixture
def list_streams(client):
    return lambda: client.get("/streams").json()["items"]
