import pytest
from websockets import CloseCode, ConnectionClosed
from websockets.sync.client import connect


def connect_to_live(http_client):
    url = http_client.base_url.copy_with(scheme="ws", path="/live")
    return connect(str(url), open_timeout=60, proxy=None)


@pytest.mark.parametrize(
    ("stop_method", "expected_close_code"),
    [("terminate", CloseCode.SERVICE_RESTART), ("kill", CloseCode.ABNORMAL_CLOSURE)],
)
def test_client_that_reconnects_after_a_restart_misses_no_item(
    start_api, create_item, stop_method, expected_close_code
):
    process, http_client = start_api()
    etag = http_client.get("/news").headers["ETag"]
    with connect_to_live(http_client) as websocket:
        getattr(process, stop_method)()
        with pytest.raises(ConnectionClosed):
            websocket.recv(timeout=60)
    assert websocket.close_code == expected_close_code
    process.join()
    create_item(title="During the restart")

    start_api(port=http_client.base_url.port)

    with connect_to_live(http_client) as websocket:
        page = http_client.get("/news", headers={"If-None-Match": etag}).json()
        assert [item["title"] for item in page["items"]] == ["During the restart"]
        create_item()
        assert websocket.recv(timeout=60) == '{"resources":["news"]}'
