"""Natural Earth's admin-1 provinces, and conflict zones dissolved from them."""

from collections import defaultdict
from pathlib import Path

import orjson
import shapely
from shapely.geometry import mapping, shape
from shapely.geometry.base import BaseGeometry

from watchfloor.features.entries import ConflictEntry
from watchfloor.features.geojson import MultiPolygon
from watchfloor.features.geometry import COORDINATE_DECIMALS

# Natural Earth draws de facto borders, but keeps these provinces' Ukrainian ISO 3166-2 codes.
RECOGNISED_COUNTRY_BY_ISO_CODE = {"UA-43": "UKR", "UA-40": "UKR"}
# The tolerance grows with a polygon's size, so that Gaza keeps its outline and the Sahel is lean.
RELATIVE_TOLERANCE = 0.012
MAX_TOLERANCE_DEGREES = 0.05
# Growing and then shrinking by this distance closes slivers between provinces, and estuaries.
CLOSING_DEGREES = 0.05
# In square degrees. The Gaza Strip, the smallest zone, covers 0.034.
MIN_RING_AREA = 0.025

Provinces = dict[tuple[str, str], list[BaseGeometry]]


def load_provinces(admin1_path: Path) -> Provinces:
    """Index geometries by (adm0_a3, name). A city and its province can share one name."""
    provinces: Provinces = defaultdict(list)
    for feature in orjson.loads(admin1_path.read_bytes())["features"]:
        properties = feature["properties"]
        country = RECOGNISED_COUNTRY_BY_ISO_CODE.get(
            properties["iso_3166_2"], properties["adm0_a3"]
        )
        provinces[country, properties.get("name")].append(shape(feature["geometry"]))
    return dict(provinces)


def dissolve_zone(entry: ConflictEntry, provinces: Provinces) -> MultiPolygon:
    members = [
        geometry
        for country, names in entry.provinces.items()
        for name in names
        for geometry in provinces[country, name]
    ]
    buffered = shapely.union_all(shapely.buffer(members, CLOSING_DEGREES))
    dissolved = _drop_outlying_islands(buffered.buffer(-CLOSING_DEGREES), members)
    tolerance = min(MAX_TOLERANCE_DEGREES, RELATIVE_TOLERANCE * dissolved.area**0.5)
    simplified = _drop_small_rings(dissolved).simplify(tolerance)
    snapped = shapely.set_precision(simplified, 10**-COORDINATE_DECIMALS)
    return MultiPolygon.model_validate(mapping(shapely.orient_polygons(_drop_small_rings(snapped))))


def _drop_outlying_islands(zone: BaseGeometry, members: list[BaseGeometry]) -> BaseGeometry:
    """Keep the polygons that hold a member's largest part: Hadramawt's mainland, not Socotra."""
    main_parts = [max(shapely.get_parts(member), key=lambda part: part.area) for member in members]
    return shapely.MultiPolygon(
        [polygon for polygon in shapely.get_parts(zone) if polygon.intersects(main_parts).any()]
    )


def _drop_small_rings(geometry: BaseGeometry) -> shapely.MultiPolygon:
    return shapely.MultiPolygon(
        [
            shapely.Polygon(
                polygon.exterior,
                [ring for ring in polygon.interiors if shapely.Polygon(ring).area >= MIN_RING_AREA],
            )
            for polygon in shapely.get_parts(geometry)
            if polygon.area >= MIN_RING_AREA
        ]
    )
