"""Reads and validates the catalog files."""

from functools import cache
from pathlib import Path
from typing import Annotated, Self

from pydantic import Field, TypeAdapter, model_validator

from watchfloor.data_files import read_toml
from watchfloor.features import entries
from watchfloor.features.entries import CatalogModel, Credit, Entry, Key, LandingEntry, LayerFile
from watchfloor.features.geojson import Geometry
from watchfloor.features.layers import Layer
from watchfloor.field_types import CountryCode

DATA_DIRECTORY = Path(__file__).parent / "data"


class Catalog(CatalogModel):
    """Each field holds the TOML file of the same name."""

    credits: dict[Key, Credit]
    landings: dict[Key, LandingEntry]
    cable_counts: dict[CountryCode, Annotated[int, Field(ge=1, le=5)]]

    conflict: LayerFile[entries.ConflictEntry]
    base: LayerFile[entries.BaseEntry]
    chokepoint: LayerFile[entries.ChokepointEntry]
    nuclear: LayerFile[entries.NuclearEntry]
    pipeline: LayerFile[entries.PipelineEntry]
    cable: LayerFile[entries.CableEntry]
    cyber: LayerFile[entries.CyberEntry]
    movement: LayerFile[entries.MovementEntry]
    energy: LayerFile[entries.EnergyEntry]

    def get_layer_file(self, layer: Layer) -> LayerFile[Entry]:
        layer_file: LayerFile[Entry] = getattr(self, layer)
        return layer_file

    @model_validator(mode="after")
    def validate_references(self) -> Self:
        for layer in Layer:
            for key, entry in self.get_layer_file(layer).entries.items():
                if unknown_keys := sorted(set(entry.sources) - self.credits.keys()):
                    raise ValueError(f"{layer} {key}: {unknown_keys} not in credits.toml")
        for key, cable in self.cable.entries.items():
            if unknown_keys := sorted(set(cable.landing_keys) - self.landings.keys()):
                raise ValueError(f"cable {key}: {unknown_keys} not in landings.toml")
        return self


def load_catalog(data_directory: Path = DATA_DIRECTORY) -> Catalog:
    documents = {path.stem: read_toml(path) for path in data_directory.glob("*.toml")}
    return Catalog.model_validate(documents)


def get_geometry_path(layer: Layer) -> Path:
    return DATA_DIRECTORY / "geometry" / f"{layer}.json"


@cache
def load_generated_geometries(layer: Layer) -> dict[str, Geometry]:
    """Read the output of scripts/build_geometry.py for the conflict or cable layer, by key."""
    return TypeAdapter(dict[str, Geometry]).validate_json(get_geometry_path(layer).read_bytes())
