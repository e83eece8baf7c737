"""Each layer's card fields. A catalog entry and its API feature both inherit them."""

from typing import Annotated, Literal

from pydantic import BaseModel, Field, PositiveFloat, PositiveInt, StringConstraints

from watchfloor.field_types import Label

Description = Annotated[str, StringConstraints(min_length=1, max_length=400)]
Year = Annotated[int, Field(ge=1900, le=2100)]

MovementKind = Literal["deployment", "exercise"]
FacilityStatus = Literal[
    "operating", "under_construction", "planned", "suspended", "damaged", "closed"
]


class ConflictAttributes(BaseModel):
    parties: list[Label] = Field(min_length=2)
    start_year: Year
    intensity: Literal["high", "medium", "low"]


class BaseAttributes(BaseModel):
    operator: Label = Field(description="The name of the operating country or alliance.")
    host: Label = Field(description="The name of the host country or territory.")
    branch: Literal["air", "navy", "army", "marines", "missile", "space", "intelligence", "joint"]


class ChokepointAttributes(BaseModel):
    oil_flow_mbd: PositiveFloat | None = Field(
        default=None, description="Million barrels a day in the first half of 2025, from the EIA."
    )


class NuclearAttributes(BaseModel):
    country: Label
    kind: Literal["power", "enrichment", "reprocessing", "weapons", "test", "research"]
    status: FacilityStatus


class PipelineAttributes(BaseModel):
    kind: Literal["oil", "gas"]
    status: FacilityStatus
    capacity: Label | None = Field(default=None, examples=["55 bcm/year", "1.2 million b/d"])
    length_km: PositiveInt | None = None


class CableAttributes(BaseModel):
    length_km: PositiveInt | None = None
    in_service_year: Year


class CyberAttributes(BaseModel):
    country: Label = Field(description="The attributed country, which the pin stands for.")
    aliases: list[Label]
    attribution: Label = Field(description="The sponsor, and who made the attribution.")
    targets: list[Label] = Field(min_length=1)
    mitre_id: str | None = Field(default=None, pattern=r"^G\d{4}$")


class MovementAttributes(BaseModel):
    kind: MovementKind
    operator: Label | None = None
    start_year: Year | None = None


class EnergyAttributes(BaseModel):
    country: Label
    kind: Literal["lng", "refinery", "terminal", "field", "dam"]
    capacity: Label | None = Field(default=None, examples=["77 Mtpa", "550,000 b/d", "22,500 MW"])
