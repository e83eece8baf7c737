import pytest
import shapely

from watchfloor.features.builtin import load_builtin_features
from watchfloor.features.catalog import load_catalog
from watchfloor.features.geometry import convert_to_shape


def list_features(layer):
    return [feature for feature in load_builtin_features() if feature.layer == layer]


@pytest.mark.parametrize(
    ("layer", "min_count"),
    [
        ("conflict", 30),
        ("base", 300),
        ("nuclear", 250),
        ("pipeline", 120),
        ("cable", 100),
        ("chokepoint", 28),
        ("cyber", 100),
        ("energy", 200),
        ("movement", 20),
    ],
)
def test_layer_has_its_minimum_feature_count(layer, min_count):
    assert len(list_features(layer)) >= min_count


@pytest.mark.parametrize(
    ("position", "expected"),
    [
        pytest.param((34.10, 44.95), ["conflict-ukraine"], id="Crimea is in Ukraine"),
        pytest.param((34.46, 31.5), ["conflict-gaza"], id="Gaza City"),
        pytest.param((25.35, 13.63), ["conflict-sudan"], id="El Fasher"),
        pytest.param((3.4, 6.5), [], id="Lagos is in no zone"),
    ],
)
def test_conflict_zones_at_position(position, expected):
    point = shapely.Point(position)
    zones = [
        zone
        for zone in list_features("conflict")
        if convert_to_shape(zone.geometry).contains(point)
    ]

    assert [zone.id for zone in zones] == expected


def test_conflict_zones_are_valid_polygons():
    zones = list_features("conflict")

    assert [zone.id for zone in zones if not convert_to_shape(zone.geometry).is_valid] == []


def test_every_cable_route_reaches_all_its_landings(features_by_id):
    catalog = load_catalog()
    missed_landings = []
    for cable_key, cable in catalog.cable.entries.items():
        route = convert_to_shape(features_by_id[f"cable-{cable_key}"].geometry)
        missed_landings += [
            (cable_key, key)
            for key in cable.landing_keys
            if route.distance(shapely.Point(catalog.landings[key].coordinates)) > 0.05
        ]

    assert missed_landings == []


def test_cable_far_from_hazards_between_well_connected_countries_scores_zero(features_by_id):
    assert features_by_id["cable-marea"].vulnerability == 0


def test_vulnerability_is_the_sum_of_its_three_parts(features_by_id):
    cable = features_by_id["cable-sea-me-we-4"]

    assert [part.score for _, part in cable.vulnerability_parts] == [40, 30, 24]
    assert cable.vulnerability == 94


def test_checked_feature_names_each_source_with_its_scope(features_by_id):
    assert features_by_id["chokepoint-malacca"].source == (
        "Natural Earth (location); US Energy Information Administration (oil flow)"
    )


def test_unchecked_feature_says_so_and_has_no_checked_date(features_by_id):
    feature = features_by_id["chokepoint-giuk"]

    assert (feature.source, feature.checked_at) == ("Model-compiled, unchecked", None)
