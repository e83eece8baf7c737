"""Parses the USGS GeoJSON summary feed."""

from datetime import UTC, datetime

from pydantic import BaseModel, Field, FiniteFloat, JsonValue, OnErrorOmit, TypeAdapter

from watchfloor.classification.geography import find_region
from watchfloor.field_types import Latitude, Longitude
from watchfloor.quakes.schemas import Quake, QuakeGeometry

# The feed named "2.5" starts at 2.45.
MIN_MAGNITUDE = 2.5
MAX_TIMESTAMP_MS = 10**13


class UsgsProperties(BaseModel):
    mag: FiniteFloat | None
    time: int = Field(ge=0, lt=MAX_TIMESTAMP_MS)
    place: str | None = None
    title: str | None = None
    status: str | None = None
    type: str | None = None


class UsgsGeometry(BaseModel):
    coordinates: tuple[Longitude, Latitude, FiniteFloat | None] | tuple[Longitude, Latitude]


class UsgsEvent(BaseModel):
    id: str
    properties: UsgsProperties
    geometry: UsgsGeometry


class UsgsFeed(BaseModel):
    features: list[JsonValue]


EVENT_LIST = TypeAdapter(list[OnErrorOmit[UsgsEvent]])


def parse_quakes(body: bytes) -> list[Quake]:
    """Return the valid events of MIN_MAGNITUDE or more. Raise ValueError for an invalid feed."""
    features = UsgsFeed.model_validate_json(body).features
    events = EVENT_LIST.validate_python(features)
    if features and not events:
        raise ValueError(f"none of the {len(features)} features is a valid event")
    quakes_by_id = {
        event.id: _build_quake(event, magnitude)
        for event in events
        if (magnitude := event.properties.mag or 0) >= MIN_MAGNITUDE
        and event.properties.status != "deleted"
    }
    return list(quakes_by_id.values())


def _build_quake(event: UsgsEvent, magnitude: float) -> Quake:
    coordinates = event.geometry.coordinates
    longitude, latitude = coordinates[:2]
    return Quake(
        id=event.id,
        name=event.properties.place or event.properties.title or f"M {magnitude}",
        magnitude=magnitude,
        occurred_at=datetime.fromtimestamp(event.properties.time // 1000, UTC),
        geometry=QuakeGeometry(coordinates=(longitude, latitude)),
        depth_km=coordinates[2] if len(coordinates) == 3 else None,
        event_type=event.properties.type or "earthquake",
        region=find_region(latitude=latitude, longitude=longitude),
    )
