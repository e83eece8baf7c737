"""Converts an uploaded GeoJSON geometry to the form that the app draws."""

from collections.abc import Mapping

import orjson
import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from watchfloor.features.geojson import Geometry, MultiPolygon, Point
from watchfloor.features.geometry import normalize_route

MAX_POLYGON_WIDTH_DEGREES = 180


def parse_geometry(geojson: Mapping[str, object]) -> Geometry:
    """Drop altitudes, and wrap a single line or polygon. Raise ValueError for invalid input."""
    try:
        shape = shapely.force_2d(shapely.from_geojson(orjson.dumps(geojson)))
    except shapely.GEOSException as error:
        raise ValueError(f"geometry is not valid GeoJSON: {error}".strip()) from error
    _check_shape(shape)
    parts = shapely.get_parts(shape).tolist()
    match shape:
        case shapely.Point() | shapely.MultiPoint() if len(parts) == 1:
            return Point.model_validate(mapping(parts[0]))
        case shapely.LineString() | shapely.MultiLineString():
            return normalize_route(shapely.get_coordinates(part) for part in parts)
        case shapely.Polygon() | shapely.MultiPolygon():
            for part in parts:
                _check_polygon(part)
            return MultiPolygon.model_validate(mapping(shapely.MultiPolygon(parts)))
    raise ValueError(f"geometry is a {shape.geom_type}; expected one point, lines or polygons")


def _check_shape(shape: BaseGeometry) -> None:
    if shape.is_empty:
        raise ValueError("geometry is empty")
    west, south, east, north = shape.bounds
    if west < -180 or east > 180 or south < -90 or north > 90:
        raise ValueError(
            f"geometry has the bounds {shape.bounds}; expected WGS 84 [longitude, latitude]"
        )


def _check_polygon(polygon: BaseGeometry) -> None:
    west, _, east, _ = polygon.bounds
    if east - west > MAX_POLYGON_WIDTH_DEGREES:
        raise ValueError(f"polygon spans longitudes {west} to {east}; split it at the antimeridian")
    if not polygon.is_valid:
        raise ValueError(f"polygon is invalid: {shapely.is_valid_reason(polygon)}")
