"""The schema of the catalog files in data/. Positions are [longitude, latitude]."""

from datetime import date
from itertools import chain
from typing import Annotated, Generic, Self, TypeVar

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, model_validator

from watchfloor.enums import Region
from watchfloor.features import attributes
from watchfloor.features.attributes import Description
from watchfloor.features.geojson import Line, Position
from watchfloor.field_types import CountryCode, Label

Key = Annotated[str, StringConstraints(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$")]


class CatalogModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class Credit(CatalogModel):
    """A table of credits.toml. A card shows it as "name (scope)"."""

    name: Label
    scope: Label = Field(description="The facts that entries were checked for against this source.")
    licence: str
    url: str = Field(pattern=r"^https://")


class Entry(CatalogModel):
    """Has either sources and checked_at, or unchecked = true when it is only model-compiled."""

    name: Label
    region: Region
    description: Description
    sources: list[Key] = Field(default=[], description="Keys of credits.toml.")
    checked_at: date | None = None
    unchecked: bool = False

    @model_validator(mode="after")
    def validate_provenance(self) -> Self:
        check_fields = (self.sources, self.checked_at)
        is_valid = not any(check_fields) if self.unchecked else all(check_fields)
        if not is_valid:
            raise ValueError("set either sources and checked_at, or unchecked = true")
        return self


class PointEntry(Entry):
    coordinates: Position


class ConflictEntry(attributes.ConflictAttributes, Entry):
    provinces: dict[str, list[str]] = Field(
        min_length=1, description="Natural Earth admin-1 names, by the country's adm0_a3 code."
    )


class BaseEntry(attributes.BaseAttributes, PointEntry):
    pass


class ChokepointEntry(attributes.ChokepointAttributes, PointEntry):
    pass


class NuclearEntry(attributes.NuclearAttributes, PointEntry):
    pass


class PipelineEntry(attributes.PipelineAttributes, Entry):
    route: Line
    branches: list[Line] = []


class CableEntry(attributes.CableAttributes, Entry):
    trunks: list[Annotated[list[Key | Position], Field(min_length=2)]] = Field(
        min_length=1, description="Keys of landings.toml and open-sea waypoints, in route order."
    )
    branches: list[Key] = Field(default=[], description="Landings that branch off a trunk.")

    @property
    def landing_keys(self) -> list[str]:
        keys = [node for node in chain(*self.trunks, self.branches) if isinstance(node, str)]
        return list(dict.fromkeys(keys))


class LandingEntry(CatalogModel):
    name: Label
    country_code: CountryCode
    coordinates: Position


class CyberEntry(attributes.CyberAttributes, PointEntry):
    pass


class MovementEntry(attributes.MovementAttributes, PointEntry):
    pass


class EnergyEntry(attributes.EnergyAttributes, PointEntry):
    pass


EntryT = TypeVar("EntryT", bound=Entry)


class LayerFile(CatalogModel, Generic[EntryT]):
    """data/<layer>.toml. The table [entries.<key>] becomes the feature "<layer>-<key>"."""

    updated_at: date
    entries: dict[Key, EntryT]
