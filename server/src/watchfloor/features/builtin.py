"""Converts catalog entries to API features."""

from collections.abc import Sequence
from datetime import UTC, datetime, time
from functools import cache

from watchfloor.features.catalog import Catalog, load_catalog, load_generated_geometries
from watchfloor.features.entries import (
    CableEntry,
    ChokepointEntry,
    Entry,
    PipelineEntry,
    PointEntry,
)
from watchfloor.features.geojson import Geometry, Point
from watchfloor.features.geometry import normalize_route
from watchfloor.features.layers import FREE_LAYERS, Layer
from watchfloor.features.proximity import derive_proximity_fields
from watchfloor.features.schemas import FEATURE_ADAPTER, CableLanding, MapFeature
from watchfloor.features.vulnerability import score_landings

UNCHECKED_SOURCE = "Model-compiled, unchecked"


@cache
def load_builtin_features() -> Sequence[MapFeature]:
    catalog = load_catalog()
    return derive_proximity_fields(
        [feature for layer in Layer for feature in _build_layer(catalog, layer)]
    )


def _build_layer(catalog: Catalog, layer: Layer) -> list[MapFeature]:
    layer_file = catalog.get_layer_file(layer)
    return [
        FEATURE_ADAPTER.validate_python(
            {
                **dict(entry),
                **_build_derived_fields(catalog, entry),
                "id": f"{layer}-{key}",
                "layer": layer,
                "geometry": _build_geometry(layer, key, entry),
                "pro_only": layer not in FREE_LAYERS,
                "updated_at": datetime.combine(layer_file.updated_at, time.min, UTC),
                "source": _format_sources(catalog, entry),
            }
        )
        for key, entry in layer_file.entries.items()
    ]


def _build_geometry(layer: Layer, key: str, entry: Entry) -> Geometry:
    match entry:
        case PointEntry():
            return Point(type="Point", coordinates=entry.coordinates)
        case PipelineEntry():
            return normalize_route([entry.route, *entry.branches])
    geometries = load_generated_geometries(layer)
    if key not in geometries:
        raise ValueError(f"{layer} {key} is not in geometry/{layer}.json; see docs/map-data.md")
    return geometries[key]


def _format_sources(catalog: Catalog, entry: Entry) -> str:
    if entry.unchecked:
        return UNCHECKED_SOURCE
    cited_credits = (catalog.credits[key] for key in entry.sources)
    return "; ".join(f"{credit.name} ({credit.scope})" for credit in cited_credits)


def _build_derived_fields(catalog: Catalog, entry: Entry) -> dict[str, object]:
    """Fields that depend on other layers start empty; derive_proximity_fields sets them."""
    match entry:
        case ChokepointEntry():
            return {"nearby_cables": [], "nearby_pipelines": []}
        case CableEntry():
            landings = [
                CableLanding.model_validate(catalog.landings[key]) for key in entry.landing_keys
            ]
            return {
                "landings": landings,
                "vulnerability_parts": score_landings(landings, catalog.cable_counts),
            }
    return {}
