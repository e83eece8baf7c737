import pytest


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"rate_limit_per_minute": 2})


@pytest.fixture(autouse=True)
def exhaust_limit(client):
    for _ in range(2):
        client.get("/news").raise_for_status()


def test_request_over_the_limit_is_told_when_to_retry(client, clock):
    clock.advance_time(seconds=45)

    response = client.get("/quakes")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "15"


def test_limit_resets_in_the_next_minute(client, clock):
    clock.advance_time(seconds=60)

    assert client.get("/news").status_code == 200


def test_another_install_is_unaffected(client):
    headers = {"X-Install-Id": "22222222-2222-4222-8222-222222222222"}

    assert client.get("/news", headers=headers).status_code == 200
