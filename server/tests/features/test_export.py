import json

import pytest
from typer.testing import CliRunner

from watchfloor.cli import app as cli


@pytest.fixture(scope="module")
def collection():
    return json.loads(CliRunner().invoke(cli, ["export-features"]).stdout)


def test_export_is_one_feature_collection_of_all_nine_layers(collection):
    layers = {feature["properties"]["layer"] for feature in collection["features"]}

    assert (collection["type"], len(layers)) == ("FeatureCollection", 9)


def test_exported_feature_has_its_geometry_beside_its_properties(collection):
    feature = next(item for item in collection["features"] if item["id"] == "chokepoint-hormuz")
    expected_properties = {
        "id": "chokepoint-hormuz",
        "layer": "chokepoint",
        "name": "Strait of Hormuz",
        "region": "middle_east",
        "proOnly": False,
        "oilFlowMbd": 20.9,
    }

    assert feature["geometry"] == {"type": "Point", "coordinates": [56.45, 26.55]}
    assert feature["properties"].items() >= expected_properties.items()
