import pytest

from watchfloor.migrations.runner import prepare_storage

CSV_BY_RESOURCE = {
    "sources": "id,name,publisher,ownership,region,url\r\n"
    "wire,Côte Wire,Wire,state,,https://wire.example/feed\r\n",
    "streams": "id,kind,name,place,country_code,language,ownership,latitude,longitude,time_zone,"
    "credit,hls_url\r\n"
    "wire,webcam,Côte Wire,Nice,FR,,,43.7,7.27,Europe/Paris,,https://wire.example/live.m3u8\r\n",
}

for_each_list = pytest.mark.parametrize("resource", CSV_BY_RESOURCE)


@pytest.fixture
def upload_list(upload_file):
    return lambda resource: upload_file(f"/admin/{resource}", CSV_BY_RESOURCE[resource])


@pytest.fixture
def list_names(client):
    return lambda resource: [item["name"] for item in client.get(f"/{resource}").json()["items"]]


@for_each_list
def test_upload_replaces_the_list_and_survives_a_migration(
    upload_list, list_names, context, resource
):
    prepare_storage(context)
    assert len(list_names(resource)) > 1

    assert upload_list(resource).json() == {"entryCount": 1}
    prepare_storage(context)

    assert list_names(resource) == ["Côte Wire"]


@for_each_list
def test_download_is_the_uploaded_file_with_a_byte_order_mark(upload_list, admin_client, resource):
    upload_list(resource)

    content = admin_client.get(f"/admin/{resource}").content

    assert content == CSV_BY_RESOURCE[resource].encode("utf-8-sig")


@for_each_list
def test_one_invalid_row_changes_nothing(upload_list, upload_file, list_names, resource):
    upload_list(resource)
    text = CSV_BY_RESOURCE[resource].replace("Côte", "New") + "incomplete"

    response = upload_file(f"/admin/{resource}", text)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_upload")
    assert list_names(resource) == ["Côte Wire"]


@for_each_list
def test_downloaded_builtin_list_can_be_uploaded(admin_client, upload_file, context, resource):
    prepare_storage(context)
    content = admin_client.get(f"/admin/{resource}").content

    assert upload_file(f"/admin/{resource}", content).status_code == 200
    assert admin_client.get(f"/admin/{resource}").content == content


@for_each_list
def test_delete_restores_the_builtin_list(admin_client, upload_list, list_names, context, resource):
    prepare_storage(context)
    builtin_names = list_names(resource)
    upload_list(resource)

    admin_client.delete(f"/admin/{resource}")

    assert list_names(resource) == builtin_names


@pytest.mark.parametrize(("resource", "expected"), [("sources", "news"), ("streams", "streams")])
def test_upload_is_announced_on_live(upload_list, client, resource, expected):
    with client.websocket_connect("/live") as websocket:
        upload_list(resource)

        assert websocket.receive_json() == {"resources": [expected]}


def test_changed_source_is_shown_on_a_cached_news_page(upload_list, client, create_item):
    create_item()
    client.get("/news")

    upload_list("sources")

    [item] = client.get("/news").json()["items"]
    assert (item["source"], item["ownership"]) == ("Côte Wire", "state")
