"""Route normalisation and proximity, on [longitude, latitude] positions."""

from collections.abc import Iterable, Sequence

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.affinity import translate
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from watchfloor.features.geojson import Geometry, MultiLineString, MultiPolygon, Point, Position

KM_PER_DEGREE = 111.2
# Two decimals resolve about 1 km, which is finer than any schematic route.
COORDINATE_DECIMALS = 2
# Map views draw and hit-test straight Mercator segments; short ones keep both on the route.
MAX_SEGMENT_DEGREES = 5
WORLD_OFFSETS = (-360, 0, 360)

Coordinates = NDArray[np.float64]


def convert_to_shape(geometry: Geometry) -> BaseGeometry:
    return shape(geometry.model_dump())


def normalize_route(lines: Iterable[Sequence[Position] | Coordinates]) -> MultiLineString:
    """Join positions the short way round the globe, split at the antimeridian and densify."""
    parts = [part for line in lines for part in _split_at_antimeridian(line)]
    coordinates = [
        shapely.get_coordinates(part.segmentize(MAX_SEGMENT_DEGREES))
        .round(COORDINATE_DECIMALS)
        .tolist()
        for part in parts
    ]
    return MultiLineString(type="MultiLineString", coordinates=coordinates)


def _split_at_antimeridian(line: Sequence[Position] | Coordinates) -> list[BaseGeometry]:
    longitudes, latitudes = np.transpose(line)
    unwrapped = shapely.LineString(np.column_stack([np.unwrap(longitudes, period=360), latitudes]))
    copies = [translate(unwrapped, xoff=offset) for offset in WORLD_OFFSETS]
    return list(shapely.get_parts(shapely.clip_by_rect(copies, -180, -90, 180, 90)))


def buffer_by_km(geometry: Point | MultiPolygon, *, distance_km: float) -> BaseGeometry:
    """Return the area within distance_km of geometry, prepared for repeated intersection tests."""
    areas = [
        _buffer_part(part, distance_km) for part in shapely.get_parts(convert_to_shape(geometry))
    ]
    wrapped_area = shapely.union_all(
        [translate(area, xoff=offset) for area in areas for offset in WORLD_OFFSETS]
    )
    shapely.prepare(wrapped_area)
    return wrapped_area


def _buffer_part(part: BaseGeometry, distance_km: float) -> BaseGeometry:
    """Buffer in a sinusoidal projection centred on part, where nearby distances are true."""
    central_longitude = part.centroid.x

    def project_coordinates(coordinates: Coordinates) -> Coordinates:
        longitudes, latitudes = coordinates.T
        eastings = (longitudes - central_longitude) * np.cos(np.radians(latitudes))
        return np.column_stack([eastings, latitudes])

    def unproject_coordinates(coordinates: Coordinates) -> Coordinates:
        eastings, latitudes = coordinates.T
        longitudes = eastings / np.cos(np.radians(latitudes)) + central_longitude
        return np.column_stack([longitudes, latitudes])

    projected_area = shapely.transform(part, project_coordinates).buffer(
        distance_km / KM_PER_DEGREE
    )
    return shapely.transform(projected_area, unproject_coordinates)
