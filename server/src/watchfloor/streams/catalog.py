"""The list of streams: the built-in catalog, or a custom list that replaces it."""

from collections.abc import Sequence
from datetime import datetime
from pathlib import Path
from typing import Annotated, Self
from zoneinfo import ZoneInfo

from pydantic import BaseModel, HttpUrl, model_validator
from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from watchfloor.data_files import read_csv
from watchfloor.database import acquire_transaction_lock
from watchfloor.enums import Ownership
from watchfloor.field_types import EMPTY_AS_NONE, CountryCode, Label, Latitude, Longitude
from watchfloor.live.schemas import Resource
from watchfloor.live.service import mark_resource_changed
from watchfloor.streams.models import StreamRecord
from watchfloor.streams.schemas import StreamKind, StreamStatus

CATALOG_PATH = Path(__file__).parent / "data" / "streams.csv"


class StreamDefinition(BaseModel):
    id: Label
    kind: StreamKind
    name: Label
    place: Label
    country_code: CountryCode
    language: Annotated[Label | None, EMPTY_AS_NONE] = None
    ownership: Annotated[Ownership | None, EMPTY_AS_NONE] = None
    latitude: Annotated[Latitude | None, EMPTY_AS_NONE] = None
    longitude: Annotated[Longitude | None, EMPTY_AS_NONE] = None
    time_zone: Annotated[ZoneInfo | None, EMPTY_AS_NONE] = None
    credit: Annotated[Label | None, EMPTY_AS_NONE] = None
    hls_url: HttpUrl

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.latitude is None) != (self.longitude is None):
            raise ValueError("latitude and longitude must both be set or both be empty")
        return self


def load_catalog() -> list[StreamDefinition]:
    return [StreamDefinition.model_validate(row) for row in read_csv(CATALOG_PATH)]


def install_catalog(session: Session, *, now: datetime) -> None:
    """Bring the streams up to date with the built-in catalog, unless a custom list is in use."""
    if not session.scalar(select(exists().where(StreamRecord.is_custom))):
        replace_streams(session, load_catalog(), is_custom=False, now=now)


def replace_streams(
    session: Session, definitions: Sequence[StreamDefinition], *, is_custom: bool, now: datetime
) -> None:
    """Store exactly the given streams. One whose hls_url is unchanged keeps its probe state."""
    acquire_transaction_lock(session, StreamRecord.__tablename__)
    previous_streams = {stream.id: stream for stream in session.scalars(select(StreamRecord))}
    for index, definition in enumerate(definitions):
        stream = previous_streams.pop(definition.id, None) or StreamRecord()
        if stream.hls_url != str(definition.hls_url):
            _reset_probe_state(stream, now)
        for field_name, value in definition.model_dump(mode="json").items():
            setattr(stream, field_name, value)
        stream.sort_index = index
        stream.is_custom = is_custom
        session.add(stream)
    for stream in previous_streams.values():
        session.delete(stream)
    mark_resource_changed(session, Resource.STREAMS)


def _reset_probe_state(stream: StreamRecord, now: datetime) -> None:
    stream.status = StreamStatus.OFFLINE
    stream.live_edge = stream.last_error = None
    stream.failure_count = 0
    stream.next_probe_at = now
