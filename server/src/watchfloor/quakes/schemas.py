from datetime import datetime
from typing import Literal

from pydantic import Field

from watchfloor.api.schemas import ApiSchema
from watchfloor.enums import Region


class QuakeGeometry(ApiSchema):
    type: Literal["Point"] = "Point"
    coordinates: tuple[float, float] = Field(description="Longitude, then latitude.")


class Quake(ApiSchema):
    id: str
    name: str
    magnitude: float
    occurred_at: datetime
    geometry: QuakeGeometry
    depth_km: float | None
    event_type: str = Field(description="An open set: earthquake, explosion, quarry blast, ...")
    region: Region | None


class QuakeList(ApiSchema):
    items: list[Quake]
