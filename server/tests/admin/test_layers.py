import json

import pytest

from watchfloor.features.layers import Layer
from watchfloor.migrations.runner import prepare_storage

SQUARE = [[[0, 0], [1, 0], [1, 1], [0, 1], [0, 0]]]
CONFLICT = {"parties": ["North", "South"], "startYear": 2020, "intensity": "low"}
CABLE = {
    "inServiceYear": 2020,
    "landings": [{"name": "West", "countryCode": "US"}, {"name": "East", "countryCode": "GB"}],
}


def build_feature(geometry_type="Point", coordinates=(10, 20), **properties):
    defaults = {"name": "Narrows", "region": "asia", "description": "A strait.", "source": "Survey"}
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "id": 1, "geometry": geometry, "properties": defaults | properties}


@pytest.fixture
def upload_layer(upload_file):
    def upload_layer(layer, *features):
        collection = {"type": "FeatureCollection", "features": features}
        return upload_file(f"/admin/layers/{layer}", json.dumps(collection).encode("utf-8-sig"))

    return upload_layer


@pytest.fixture
def list_field(pro_client):
    def list_field(layer, name):
        features = pro_client.get("/features").json()["features"]
        return [feature[name] for feature in features if feature["layer"] == layer]

    return list_field


def test_upload_replaces_one_layer_and_survives_a_migration(upload_layer, list_field, context):
    base_ids = list_field("base", "id")

    assert upload_layer("chokepoint", build_feature()).json() == {"entryCount": 1}
    prepare_storage(context)

    assert list_field("chokepoint", "id") == ["chokepoint-1"]
    assert list_field("base", "id") == base_ids


def test_upload_is_announced_on_live(upload_layer, client):
    with client.websocket_connect("/live") as websocket:
        upload_layer("chokepoint", build_feature())

        assert websocket.receive_json() == {"resources": ["features"]}


def test_uploading_each_downloaded_layer_changes_no_feature(admin_client, upload_file, pro_client):
    features = pro_client.get("/features").json()["features"]
    paths = [f"/admin/layers/{layer}" for layer in Layer]

    for path, content in [(path, admin_client.get(path).content) for path in paths]:
        response = upload_file(path, content)
        assert response.status_code == 200, response.text

    assert pro_client.get("/features").json()["features"] == features


def test_delete_restores_the_builtin_layer(admin_client, upload_layer, client):
    builtin_etag = client.get("/features").headers["ETag"]
    upload_layer("chokepoint", build_feature())
    assert client.get("/features").headers["ETag"] != builtin_etag

    admin_client.delete("/admin/layers/chokepoint")

    assert client.get("/features").headers["ETag"] == builtin_etag


def test_one_invalid_feature_changes_nothing(upload_layer, list_field):
    upload_layer("chokepoint", build_feature())

    response = upload_layer("chokepoint", build_feature(name="A"), build_feature(name="B"))

    assert response.json() == {
        "code": "invalid_upload",
        "message": "feature 2 (B): id 'chokepoint-1' is also the id of feature 1 (A)",
    }
    assert list_field("chokepoint", "name") == ["Narrows"]


def test_upload_cannot_make_a_pro_layer_free(upload_layer, list_field):
    upload_layer("movement", build_feature(kind="exercise", proOnly=False, pro_only=False))

    assert list_field("movement", "proOnly") == [True]


def test_cable_vulnerability_is_computed_from_the_uploaded_layers(upload_layer, list_field):
    upload_layer("cable", build_feature("LineString", [[0, 0], [2, 0]], vulnerability=99, **CABLE))
    upload_layer("conflict", build_feature("Polygon", SQUARE, **CONFLICT))

    assert list_field("cable", "vulnerability") == [12]


@pytest.mark.parametrize(
    ("feature", "expected_prefix"),
    [
        (build_feature(region="mars"), "feature 1 (Narrows): chokepoint.region is 'mars'"),
        (build_feature(layer="base"), "feature 1 (Narrows): layer is 'base'; expected 'choke"),
        (build_feature("Polygon", SQUARE), "feature 1 (Narrows): chokepoint.geometry.type is"),
        (build_feature(name=""), "feature 1: properties.name is ''"),
        (build_feature() | {"id": None}, "feature 1 (Narrows): id is required"),
        (None, "feature 1: Input should be"),
    ],
)
def test_error_names_the_feature_and_the_cause(upload_layer, feature, expected_prefix):
    assert upload_layer("chokepoint", feature).json()["message"].startswith(expected_prefix)


def test_syntax_error_names_its_line(upload_file):
    response = upload_file("/admin/layers/base", '{\n"type": FeatureCollection}')

    assert "at line 2 column 9" in response.json()["message"]
