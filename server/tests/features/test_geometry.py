import pytest
import shapely

from watchfloor.features.geojson import Point
from watchfloor.features.geometry import buffer_by_km, convert_to_shape, normalize_route


def test_route_across_the_antimeridian_spans_the_short_way():
    assert convert_to_shape(normalize_route([[(170, 0), (-170, 0)]])).length == 20


def test_route_across_the_antimeridian_is_far_from_the_prime_meridian():
    route = convert_to_shape(normalize_route([[(170, 0), (-170, 0)]]))

    assert route.distance(shapely.Point(0, 0)) == 170


def test_route_is_split_at_the_latitude_where_it_crosses_the_antimeridian():
    route = normalize_route([[(-178, 10), (178, 14)]])

    assert route.coordinates == [[(-178, 10), (-180, 12)], [(180, 12), (178, 14)]]


def test_long_segment_is_densified():
    assert normalize_route([[(0, 0), (10, 0)]]).coordinates == [[(0, 0), (5, 0), (10, 0)]]


@pytest.mark.parametrize(
    ("centre", "position", "expected"),
    [
        pytest.param((0, 0), (0, 0.88), True, id="98 km north"),
        pytest.param((0, 0), (0, 0.92), False, id="102 km north"),
        pytest.param((25, 60), (26.76, 60), True, id="98 km east at latitude 60"),
        pytest.param((25, 60), (26.84, 60), False, id="102 km east at latitude 60"),
        pytest.param((179.8, 0), (-179.8, 0), True, id="44 km across the antimeridian"),
    ],
)
def test_buffer_contains_positions_within_100_km(centre, position, expected):
    area = buffer_by_km(Point(type="Point", coordinates=centre), distance_km=100)

    assert area.contains(shapely.Point(position)) == expected
