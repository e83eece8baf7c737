from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from watchfloor.streams.models import StreamRecord
from watchfloor.streams.schemas import Stream, StreamList, StreamStatus


def list_streams(session: Session, *, now: datetime) -> StreamList:
    statement = select(StreamRecord).order_by(
        StreamRecord.status != StreamStatus.LIVE, StreamRecord.sort_index
    )
    return StreamList(items=[_build_stream(record, now) for record in session.scalars(statement)])


def _build_stream(record: StreamRecord, now: datetime) -> Stream:
    stream = Stream.model_validate(record)
    offset = now.astimezone(ZoneInfo(record.time_zone)).utcoffset() if record.time_zone else None
    if offset is not None:
        stream.utc_offset_minutes = offset // timedelta(minutes=1)
    return stream
