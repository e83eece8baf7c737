"""The catalog as standard GeoJSON, for GIS tools."""

from collections.abc import Iterable

import orjson

from watchfloor.features.schemas import MapFeature


def serialize_feature_collection(features: Iterable[MapFeature]) -> bytes:
    return orjson.dumps(
        {
            "type": "FeatureCollection",
            "features": [_build_geojson_feature(feature) for feature in features],
        }
    )


def _build_geojson_feature(feature: MapFeature) -> dict[str, object]:
    properties = feature.model_dump(mode="json")
    geometry = properties.pop("geometry")
    return {"type": "Feature", "id": feature.id, "geometry": geometry, "properties": properties}
