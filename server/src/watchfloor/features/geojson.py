"""The GeoJSON geometry types that map features use."""

from typing import Annotated, Literal

from pydantic import BaseModel, Field

from watchfloor.field_types import Latitude, Longitude

Position = tuple[Longitude, Latitude]
Line = Annotated[list[Position], Field(min_length=2)]
Ring = Annotated[list[Position], Field(min_length=4)]
Rings = Annotated[list[Ring], Field(min_length=1)]


class Point(BaseModel):
    type: Literal["Point"]
    coordinates: Position


class MultiLineString(BaseModel):
    """No line crosses the antimeridian, and no segment is long enough to need a geodesic."""

    type: Literal["MultiLineString"]
    coordinates: list[Line] = Field(min_length=1)


class MultiPolygon(BaseModel):
    type: Literal["MultiPolygon"]
    coordinates: list[Rings] = Field(min_length=1)


Geometry = Point | MultiLineString | MultiPolygon
