import pytest

from watchfloor.admin.geometries import parse_geometry


def test_altitude_is_dropped():
    assert parse_geometry({"type": "Point", "coordinates": [10, 20, 300]}).coordinates == (10, 20)


def test_line_is_split_at_the_antimeridian():
    route = parse_geometry({"type": "LineString", "coordinates": [[178, 0], [-178, 0]]})

    assert sorted(route.coordinates) == [[(-180, 0), (-178, 0)], [(178, 0), (180, 0)]]


@pytest.mark.parametrize(
    ("geometry_type", "coordinates", "expected_error"),
    [
        ("Point", [1113194, 2273030], "expected WGS 84"),
        ("Point", [], "geometry is empty"),
        ("Point", ["10", "20"], "not valid GeoJSON"),
        ("MultiPoint", [[0, 0], [1, 1]], "geometry is a MultiPoint"),
        ("Polygon", [[[0, 0], [1, 0], [1, 1], [0, 1]]], "closed"),
        ("Polygon", [[[0, 0], [1, 1], [1, 0], [0, 1], [0, 0]]], "Self-intersection"),
        ("Polygon", [[[170, 0], [-170, 0], [-170, 1], [170, 0]]], "split it at the antimeridian"),
    ],
)
def test_error_names_the_cause(geometry_type, coordinates, expected_error):
    with pytest.raises(ValueError, match=expected_error):
        parse_geometry({"type": geometry_type, "coordinates": coordinates})
