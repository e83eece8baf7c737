import json

from scripts.write_free_features import FREE_FEATURES_PATH


def list_layers(response):
    return sorted({feature["layer"] for feature in response.json()["features"]})


def build_bundled_version_headers():
    version = json.loads(FREE_FEATURES_PATH.read_bytes())["version"]
    return {"If-None-Match": f'W/"{version}"'}


def test_free_install_gets_only_the_free_layers(client):
    assert list_layers(client.get("/features")) == ["base", "chokepoint", "conflict"]


def test_free_install_gets_the_counts_of_locked_layers(client, install_id, grant_pro):
    free_counts = client.get("/features").json()["layerCounts"]
    grant_pro(install_id)

    pro_features = client.get("/features").json()["features"]

    assert free_counts["cable"] == sum(feature["layer"] == "cable" for feature in pro_features)


def test_bundled_version_answers_304(client):
    response = client.get("/features", headers=build_bundled_version_headers())

    assert (response.status_code, response.content) == (304, b"")


def test_outdated_version_answers_200(client):
    assert client.get("/features", headers={"If-None-Match": 'W/"outdated"'}).status_code == 200


def test_bundle_is_gzipped_when_the_client_accepts_it(client):
    response = client.get("/features", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


def test_bundle_is_uncompressed_when_the_client_does_not_accept_gzip(client):
    response = client.get("/features", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers


def test_pro_install_with_the_bundled_version_gets_all_nine_layers(pro_client):
    response = pro_client.get("/features", headers=build_bundled_version_headers())

    assert len(list_layers(response)) == 9
