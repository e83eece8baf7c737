"""Derives the fields of one layer that depend on the geometry of another."""

from collections.abc import Sequence

from shapely.geometry.base import BaseGeometry

from watchfloor.features.geometry import buffer_by_km, convert_to_shape
from watchfloor.features.schemas import (
    CableFeature,
    ChokepointFeature,
    ConflictFeature,
    FeatureReference,
    MapFeature,
    PipelineFeature,
    VulnerabilityParts,
)
from watchfloor.features.vulnerability import (
    CHOKEPOINT_RADIUS_KM,
    CONFLICT_RADIUS_KM,
    score_chokepoints,
    score_conflicts,
)


def derive_proximity_fields(features: Sequence[MapFeature]) -> list[MapFeature]:
    """Return features with each cable's hazard scores and each chokepoint's nearby routes set."""
    index = _ProximityIndex(features)
    return [index.update_feature(feature) for feature in features]


class _ProximityIndex:
    def __init__(self, features: Sequence[MapFeature]) -> None:
        self._features = features
        self._routes: dict[str, BaseGeometry] = {}
        self._chokepoint_areas: dict[str, BaseGeometry] = {}
        self._conflict_areas: list[BaseGeometry] = []
        for feature in features:
            match feature:
                case CableFeature() | PipelineFeature():
                    self._routes[feature.id] = convert_to_shape(feature.geometry)
                case ChokepointFeature():
                    area = buffer_by_km(feature.geometry, distance_km=CHOKEPOINT_RADIUS_KM)
                    self._chokepoint_areas[feature.id] = area
                case ConflictFeature():
                    area = buffer_by_km(feature.geometry, distance_km=CONFLICT_RADIUS_KM)
                    self._conflict_areas.append(area)

    def update_feature(self, feature: MapFeature) -> MapFeature:
        match feature:
            case CableFeature():
                return self._update_cable(feature)
            case ChokepointFeature():
                return self._update_chokepoint(feature)
        return feature

    def _update_cable(self, cable: CableFeature) -> CableFeature:
        route = self._routes[cable.id]
        chokepoint_count = sum(area.intersects(route) for area in self._chokepoint_areas.values())
        conflict_count = sum(area.intersects(route) for area in self._conflict_areas)
        parts = VulnerabilityParts(
            chokepoints=score_chokepoints(chokepoint_count),
            conflicts=score_conflicts(conflict_count),
            redundancy=cable.vulnerability_parts.redundancy,
        )
        return cable.model_copy(update={"vulnerability_parts": parts})

    def _update_chokepoint(self, chokepoint: ChokepointFeature) -> ChokepointFeature:
        area = self._chokepoint_areas[chokepoint.id]
        return chokepoint.model_copy(
            update={
                "nearby_cables": self._find_routes(area, CableFeature),
                "nearby_pipelines": self._find_routes(area, PipelineFeature),
            }
        )

    def _find_routes(
        self, area: BaseGeometry, feature_type: type[CableFeature | PipelineFeature]
    ) -> list[FeatureReference]:
        return [
            FeatureReference(id=feature.id, name=feature.name)
            for feature in self._features
            if isinstance(feature, feature_type) and area.intersects(self._routes[feature.id])
        ]
