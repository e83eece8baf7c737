import pytest

from watchfloor.classification.geography import find_region


@pytest.mark.parametrize(
    ("latitude", "longitude", "expected"),
    [
        pytest.param(44.95, 34.10, "europe", id="Crimea"),
        pytest.param(37.23, 37.01, "middle_east", id="southern Türkiye"),
        pytest.param(34.6, 61.9, "asia", id="western Afghanistan"),
        pytest.param(31.06, -8.39, "africa", id="Morocco"),
        pytest.param(38.3, 142.37, "asia", id="off Japan"),
        pytest.param(-36.12, -74.9, "americas", id="off Chile"),
        pytest.param(-29.7, -177.3, "asia", id="Kermadec Trench"),
        pytest.param(-18.0, -179.9, "asia", id="east of the antimeridian"),
        pytest.param(51.5, -175.0, "americas", id="central Aleutians"),
        pytest.param(51.3, 178.6, "americas", id="western Aleutians"),
    ],
)
def test_coordinate_takes_the_region_of_the_nearest_settlement(latitude, longitude, expected):
    assert find_region(latitude=latitude, longitude=longitude) == expected


@pytest.mark.parametrize(("latitude", "longitude"), [(-90, 0), (-55, -125)])
def test_remote_coordinate_has_no_region(latitude, longitude):
    assert find_region(latitude=latitude, longitude=longitude) is None
