import pytest


@pytest.fixture
def list_ids(client):
    def list_ids(**params):
        page = client.get("/news", params=params).raise_for_status().json()
        return [item["id"] for item in page["items"]]

    return list_ids
