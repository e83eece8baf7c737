"""The API's map features."""

from datetime import date
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, TypeAdapter, computed_field
from typing_extensions import TypeAliasType

from watchfloor.api.schemas import ApiSchema
from watchfloor.enums import LocationPrecision, Region
from watchfloor.features import attributes
from watchfloor.features.geojson import MultiLineString, MultiPolygon, Point
from watchfloor.features.layers import Layer
from watchfloor.field_types import CountryCode, Label


class Feature(ApiSchema):
    id: Label
    name: str
    region: Region
    description: str
    pro_only: bool
    updated_at: AwareDatetime
    source: str
    checked_at: date | None = Field(description="Null when the facts were not checked.")


class PointFeature(Feature):
    geometry: Point


class FeatureReference(ApiSchema):
    id: str
    name: str


class CableLanding(ApiSchema):
    name: Label
    country_code: CountryCode


class VulnerabilityPart(ApiSchema):
    count: int
    score: int
    max_score: int


class RedundancyPart(ApiSchema):
    """count and countryCode are null when every landing country has more than five cables."""

    count: int | None = Field(description="Cables in service in the least connected country.")
    country_code: CountryCode | None
    score: int
    max_score: int


class VulnerabilityParts(ApiSchema):
    chokepoints: VulnerabilityPart
    conflicts: VulnerabilityPart
    redundancy: RedundancyPart


class ConflictFeature(attributes.ConflictAttributes, Feature):
    layer: Literal[Layer.CONFLICT]
    geometry: MultiPolygon


class BaseFeature(attributes.BaseAttributes, PointFeature):
    layer: Literal[Layer.BASE]


class ChokepointFeature(attributes.ChokepointAttributes, PointFeature):
    layer: Literal[Layer.CHOKEPOINT]
    nearby_cables: list[FeatureReference]
    nearby_pipelines: list[FeatureReference]


class NuclearFeature(attributes.NuclearAttributes, PointFeature):
    layer: Literal[Layer.NUCLEAR]


class PipelineFeature(attributes.PipelineAttributes, Feature):
    layer: Literal[Layer.PIPELINE]
    geometry: MultiLineString


class CableFeature(attributes.CableAttributes, Feature):
    layer: Literal[Layer.CABLE]
    geometry: MultiLineString
    landings: list[CableLanding] = Field(
        min_length=2, description="The main landings; a large system may have more."
    )
    vulnerability_parts: VulnerabilityParts

    @computed_field(description="From 0 to 100.")
    def vulnerability(self) -> int:
        parts = self.vulnerability_parts
        return parts.chokepoints.score + parts.conflicts.score + parts.redundancy.score


class CyberFeature(attributes.CyberAttributes, PointFeature):
    layer: Literal[Layer.CYBER]


class MovementFeature(attributes.MovementAttributes, PointFeature):
    """A standing deployment, or, when newsId is set, a movement that an article reports."""

    layer: Literal[Layer.MOVEMENT]
    news_id: str | None = None
    occurred_at: AwareDatetime | None = None
    precision: LocationPrecision | None = None


class EnergyFeature(attributes.EnergyAttributes, PointFeature):
    layer: Literal[Layer.ENERGY]


MapFeature = TypeAliasType(
    "MapFeature",
    Annotated[
        ConflictFeature
        | BaseFeature
        | ChokepointFeature
        | NuclearFeature
        | PipelineFeature
        | CableFeature
        | CyberFeature
        | MovementFeature
        | EnergyFeature,
        Field(discriminator="layer"),
    ],
)
FEATURE_ADAPTER: TypeAdapter[MapFeature] = TypeAdapter(MapFeature)


class FeatureBundle(ApiSchema):
    version: str = Field(description='A content hash. The ETag is W/"<version>".')
    layer_counts: dict[Layer, int] = Field(description="Covers locked layers too.")
    features: list[MapFeature]


class MovementList(ApiSchema):
    items: list[MovementFeature]
