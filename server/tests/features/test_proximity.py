import pytest

from watchfloor.features.geojson import MultiPolygon, Point
from watchfloor.features.geometry import normalize_route
from watchfloor.features.proximity import derive_proximity_fields

EQUATOR_ROUTE = normalize_route([[(0, 0), (20, 0)]])


@pytest.fixture
def build_feature(features_by_id):
    def build_feature(layer, geometry):
        template = next(feature for feature in features_by_id.values() if feature.layer == layer)
        return template.model_copy(update={"id": f"{layer}-test", "geometry": geometry})

    return build_feature


@pytest.mark.parametrize(("latitude", "expected"), [(0.85, 1), (0.95, 0)])
def test_cable_counts_chokepoints_within_100_km(build_feature, latitude, expected):
    chokepoint = build_feature("chokepoint", Point(type="Point", coordinates=(2.5, latitude)))

    cable, _ = derive_proximity_fields([build_feature("cable", EQUATOR_ROUTE), chokepoint])

    assert cable.vulnerability_parts.chokepoints.count == expected


@pytest.mark.parametrize(("latitude", "expected"), [(1.75, 1), (1.85, 0)])
def test_cable_counts_conflict_zones_within_200_km(build_feature, latitude, expected):
    ring = [(2, latitude), (3, latitude), (3, 5), (2, latitude)]
    zone = build_feature("conflict", MultiPolygon(type="MultiPolygon", coordinates=[[ring]]))

    cable, _ = derive_proximity_fields([build_feature("cable", EQUATOR_ROUTE), zone])

    assert cable.vulnerability_parts.conflicts.count == expected


def test_chokepoint_lists_nearby_cables_and_pipelines_separately(build_feature):
    chokepoint, *_ = derive_proximity_fields(
        [
            build_feature("chokepoint", Point(type="Point", coordinates=(2.5, 0.5))),
            build_feature("cable", EQUATOR_ROUTE),
            build_feature("pipeline", EQUATOR_ROUTE),
        ]
    )

    assert [cable.id for cable in chokepoint.nearby_cables] == ["cable-test"]
    assert [pipeline.id for pipeline in chokepoint.nearby_pipelines] == ["pipeline-test"]
