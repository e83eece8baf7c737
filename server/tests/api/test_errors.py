import pytest
from fastapi.testclient import TestClient

from watchfloor.api.injection import InstallId


@pytest.fixture
def app(app):
    @app.post("/echo")
    def echo_install_id(install_id: InstallId, body: dict):
        return install_id

    @app.get("/crash")
    def raise_error():
        raise RuntimeError("secret")

    return app


@pytest.mark.parametrize("path", ["/unknown", "/news/unknown", "/stories/unknown"])
def test_missing_resource_answers_not_found(client, path):
    response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_wrong_method_has_the_error_shape(client):
    assert client.delete("/news").json() == {
        "code": "method_not_allowed",
        "message": "Method Not Allowed",
    }


def test_unexpected_exception_hides_its_message(app):
    response = TestClient(app, raise_server_exceptions=False).get("/crash")

    assert response.json() == {"code": "internal_error", "message": "internal server error"}


def test_missing_install_id_is_named(app):
    assert TestClient(app).post("/echo", json={}).json() == {
        "code": "invalid_request",
        "message": "header.X-Install-Id: Field required",
    }


def test_install_id_is_lower_cased(client):
    headers = {"X-Install-Id": "AAAAAAAA-1111-4111-8111-111111111111"}

    response = client.post("/echo", json={}, headers=headers)

    assert response.json() == "aaaaaaaa-1111-4111-8111-111111111111"


def test_body_of_64_kilobytes_is_accepted(client):
    headers = {"Content-Type": "application/json"}

    assert client.post("/echo", content=b"{}".ljust(65536), headers=headers).status_code == 200


def test_larger_body_is_refused_even_without_content_length(client):
    response = client.post("/echo", content=iter([b"{}".ljust(65537)]))

    assert response.status_code == 413
    assert response.json() == {
        "code": "body_too_large",
        "message": "request body exceeds 65536 bytes",
    }
