from enum import StrEnum

from pydantic import Field

from watchfloor.api.schemas import ApiSchema
from watchfloor.enums import Ownership


class StreamKind(StrEnum):
    CHANNEL = "channel"
    WEBCAM = "webcam"


class StreamStatus(StrEnum):
    LIVE = "live"
    OFFLINE = "offline"


class Stream(ApiSchema):
    id: str
    kind: StreamKind
    name: str
    place: str = Field(description="The country of a channel, or the city of a webcam.")
    hls_url: str
    status: StreamStatus
    country_code: str
    language: str | None
    ownership: Ownership | None
    latitude: float | None
    longitude: float | None
    credit: str | None
    utc_offset_minutes: int | None = Field(None, description="The current offset of local time.")


class StreamList(ApiSchema):
    items: list[Stream]
