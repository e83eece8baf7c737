"""The probe schedule, and the rule that turns probe results into a status."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from watchfloor.database import acquire_transaction_lock
from watchfloor.fetching.fetcher import FetchError
from watchfloor.live.schemas import Resource
from watchfloor.live.service import mark_resource_changed
from watchfloor.streams.models import StreamRecord
from watchfloor.streams.playlist import MediaPlaylist, PlaylistError
from watchfloor.streams.schemas import StreamStatus

PROBE_INTERVAL = timedelta(minutes=2)
# RFC 8216 requires a new segment within 1.5 target durations; twice that allows for caches.
MIN_TARGET_DURATIONS_BETWEEN_PROBES = 3
OFFLINE_FAILURE_COUNT = 2
# The streams of a batch are probed concurrently.
MAX_BATCH_SIZE = 100

ProbeResult = MediaPlaylist | FetchError | PlaylistError


def claim_due_urls(session: Session, *, now: datetime) -> set[str]:
    """Postpone next_probe_at of the due streams, so that an overlapping run skips them."""
    acquire_transaction_lock(session, StreamRecord.__tablename__)
    streams = session.scalars(
        select(StreamRecord)
        .where(StreamRecord.next_probe_at <= now)
        .order_by(StreamRecord.next_probe_at)
        .limit(MAX_BATCH_SIZE)
    ).all()
    for stream in streams:
        stream.next_probe_at = now + PROBE_INTERVAL
    return {stream.hls_url for stream in streams}


def record_results(
    session: Session, results_by_url: dict[str, ProbeResult], *, now: datetime
) -> None:
    """Match by hls_url, so that a stream replaced during its probe ignores the result."""
    acquire_transaction_lock(session, StreamRecord.__tablename__)
    statement = select(StreamRecord).where(StreamRecord.hls_url.in_(results_by_url))
    streams = session.scalars(statement).all()
    previous_statuses = [stream.status for stream in streams]
    for stream in streams:
        result = results_by_url[stream.hls_url]
        if isinstance(result, MediaPlaylist):
            _record_playlist(stream, result, now)
        else:
            _record_failure(stream, str(result))
    if previous_statuses != [stream.status for stream in streams]:
        mark_resource_changed(session, Resource.STREAMS)


def _record_playlist(stream: StreamRecord, playlist: MediaPlaylist, now: datetime) -> None:
    previous_live_edge, stream.live_edge = stream.live_edge, playlist.live_edge
    min_interval = playlist.target_duration * MIN_TARGET_DURATIONS_BETWEEN_PROBES
    if previous_live_edge is None:
        # One playlist cannot show progress, so the second probe runs as early as it can.
        stream.next_probe_at = now + min_interval
        return
    stream.next_probe_at = now + max(min_interval, PROBE_INTERVAL)
    if playlist.live_edge == previous_live_edge:
        _record_failure(stream, "playlist has not advanced")
    else:
        stream.status = StreamStatus.LIVE
        stream.failure_count = 0
        stream.last_error = None


def _record_failure(stream: StreamRecord, error: str) -> None:
    stream.failure_count += 1
    stream.last_error = error
    if stream.failure_count >= OFFLINE_FAILURE_COUNT:
        stream.status = StreamStatus.OFFLINE
