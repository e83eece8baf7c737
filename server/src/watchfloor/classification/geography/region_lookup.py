"""The region of a coordinate, by nearest neighbour among populated places."""

import math
from functools import cache

from watchfloor.classification.geography.gazetteer import GAZETTEER_DIRECTORY
from watchfloor.data_files import read_csv
from watchfloor.enums import Region

Vector = tuple[float, float, float]

EARTH_RADIUS_KM = 6371
# Covers trenches and island arcs; excludes Antarctica and the remote mid-ocean ridges.
MAX_DISTANCE_KM = 2000


def convert_to_vector(*, latitude: float, longitude: float) -> Vector:
    """Return Earth-centred coordinates in km, which are continuous at the antimeridian."""
    parallel_radius = EARTH_RADIUS_KM * math.cos(math.radians(latitude))
    return (
        parallel_radius * math.cos(math.radians(longitude)),
        parallel_radius * math.sin(math.radians(longitude)),
        EARTH_RADIUS_KM * math.sin(math.radians(latitude)),
    )


def find_nearest_region(
    *, target: Vector, regions_by_vector: dict[Vector, Region], max_distance_km: float
) -> Region | None:
    nearest = min(regions_by_vector, key=lambda vector: math.dist(vector, target), default=None)
    if nearest is None or math.dist(nearest, target) > max_distance_km:
        return None
    return regions_by_vector[nearest]


@cache
def _load_region_points() -> dict[Vector, Region]:
    regions_by_vector = {}
    for row in read_csv(GAZETTEER_DIRECTORY / "region_points.csv"):
        latitude, longitude = float(row["latitude"]), float(row["longitude"])
        vector = convert_to_vector(latitude=latitude, longitude=longitude)
        regions_by_vector[vector] = Region(row["region"])
    return regions_by_vector


def find_region(*, latitude: float, longitude: float) -> Region | None:
    """Return the region of the nearest populated place, or None beyond MAX_DISTANCE_KM."""
    return find_nearest_region(
        target=convert_to_vector(latitude=latitude, longitude=longitude),
        regions_by_vector=_load_region_points(),
        max_distance_km=MAX_DISTANCE_KM,
    )
