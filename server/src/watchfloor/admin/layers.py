"""Parses an uploaded GeoJSON FeatureCollection into the features of one layer."""

from datetime import date, datetime
from functools import partial
from typing import Literal

import shapely
from pydantic import BaseModel, ConfigDict, ValidationError

from watchfloor.admin.geometries import parse_geometry
from watchfloor.admin.uploads import (
    MAX_VALUE_LENGTH,
    InvalidUploadError,
    decode_upload,
    format_error,
    parse_entries,
)
from watchfloor.api.schemas import ApiSchema
from watchfloor.features.attributes import Description
from watchfloor.features.catalog import load_catalog
from watchfloor.features.layers import FREE_LAYERS, Layer
from watchfloor.features.proximity import derive_proximity_fields
from watchfloor.features.schemas import FEATURE_ADAPTER, CableLanding, MapFeature
from watchfloor.features.vulnerability import score_landings
from watchfloor.field_types import Label


class UploadedProperties(ApiSchema):
    """The properties whose rules differ from the API's. The others pass through as extra fields."""

    model_config = ConfigDict(coerce_numbers_to_str=True, extra="allow", str_strip_whitespace=True)

    id: Label | None = None
    layer: Layer | None = None
    name: Label
    description: Description
    checked_at: date | None = None
    landings: list[CableLanding] | None = None


class UploadedFeature(BaseModel):
    id: Label | int | None = None
    geometry: dict[str, object]
    properties: UploadedProperties


class UploadedCollection(BaseModel):
    type: Literal["FeatureCollection"]
    features: list[object]


def parse_layer(content: bytes, layer: Layer, *, now: datetime) -> list[MapFeature]:
    """Raise InvalidUploadError unless every feature is valid."""
    try:
        collection = UploadedCollection.model_validate_json(decode_upload(content))
    except ValidationError as error:
        raise InvalidUploadError(
            f"the file is not a GeoJSON FeatureCollection: {format_error(error)}"
        ) from error
    cable_counts = load_catalog().cable_counts if layer is Layer.CABLE else {}
    return parse_entries(
        (
            (_format_label(number, raw_feature), raw_feature)
            for number, raw_feature in enumerate(collection.features, start=1)
        ),
        partial(_parse_feature, layer=layer, cable_counts=cable_counts, now=now),
    )


def _format_label(number: int, raw_feature: object) -> str:
    match raw_feature:
        case {"properties": {"name": str(name)}} | {"id": str(name)} if name:
            return f"feature {number} ({name[:MAX_VALUE_LENGTH]})"
    return f"feature {number}"


def _parse_feature(
    raw_feature: object, *, layer: Layer, cable_counts: dict[str, int], now: datetime
) -> MapFeature:
    uploaded_feature = UploadedFeature.model_validate(raw_feature)
    properties = uploaded_feature.properties
    if properties.layer not in (None, layer):
        raise ValueError(f"layer is '{properties.layer}'; expected '{layer}'")
    key = properties.id or uploaded_feature.id
    if key is None:
        raise ValueError("id is required")
    fields = properties.model_dump()
    feature = FEATURE_ADAPTER.validate_python(
        {
            **fields,
            # The prefix keeps ids unique across layers.
            "id": f"{layer}-{str(key).removeprefix(f'{layer}-')}",
            "layer": layer,
            "geometry": parse_geometry(uploaded_feature.geometry).model_dump(),
            "proOnly": layer not in FREE_LAYERS,
            "updatedAt": fields.get("updatedAt") or now,
            "nearbyCables": [],
            "nearbyPipelines": [],
            "vulnerabilityParts": score_landings(properties.landings or [], cable_counts),
        }
    )
    try:
        # GET /features runs this on the stored feature, so it must not fail there.
        derive_proximity_fields([feature])
    except shapely.GEOSException as error:
        raise ValueError(f"cannot compute distances from the geometry: {error}") from error
    return feature
