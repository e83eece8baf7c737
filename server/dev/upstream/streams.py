"""HLS for every stream id: a live playlist that loops the committed segments, or a fault."""

from collections.abc import Callable
from datetime import datetime
from enum import Enum, auto
from http import HTTPStatus
from pathlib import Path

from fastapi import APIRouter, HTTPException, Response
from fastapi.responses import FileResponse

# scripts/build_sample_stream.sh writes the segments with these values.
SEGMENT_DIRECTORY = Path(__file__).parent / "segments"
SEGMENT_COUNT = 4
SEGMENT_SECONDS = 2
PLAYLIST_LENGTH = 10
MASTER_PLAYLIST = """\
#EXTM3U
#EXT-X-STREAM-INF:BANDWIDTH=160000,RESOLUTION=960x540,CODECS="avc1.4d401f"
media.m3u8
"""


class Fault(Enum):
    NOT_FOUND = auto()
    ENDED = auto()
    FROZEN = auto()


FAULTS_BY_STREAM_ID = {
    "trt-world": Fault.NOT_FOUND,
    "india-today": Fault.ENDED,
    "al-hadath": Fault.FROZEN,
    "pinamar": Fault.NOT_FOUND,
    "tangerang": Fault.NOT_FOUND,
}


class PlaylistResponse(Response):
    media_type = "application/vnd.apple.mpegurl"


def create_router(get_time: Callable[[], datetime]) -> APIRouter:
    router = APIRouter(prefix="/streams")

    @router.get("/{stream_id}/master.m3u8")
    async def get_master_playlist(stream_id: str) -> PlaylistResponse:
        if FAULTS_BY_STREAM_ID.get(stream_id) is Fault.NOT_FOUND:
            raise HTTPException(HTTPStatus.NOT_FOUND)
        return PlaylistResponse(MASTER_PLAYLIST)

    @router.get("/{stream_id}/media.m3u8")
    async def get_media_playlist(stream_id: str) -> PlaylistResponse:
        fault = FAULTS_BY_STREAM_ID.get(stream_id)
        media_sequence = 0 if fault else int(get_time().timestamp()) // SEGMENT_SECONDS
        playlist = render_media_playlist(media_sequence, has_ended=fault is Fault.ENDED)
        return PlaylistResponse(playlist, headers={"Cache-Control": "no-store"})

    @router.get("/segments/{sequence_number}.ts")
    async def get_segment(sequence_number: int) -> FileResponse:
        path = SEGMENT_DIRECTORY / f"{sequence_number % SEGMENT_COUNT}.mpegts"
        return FileResponse(path, media_type="video/mp2t")

    return router


def render_media_playlist(media_sequence: int, *, has_ended: bool) -> str:
    lines = [
        "#EXTM3U",
        "#EXT-X-VERSION:3",
        f"#EXT-X-TARGETDURATION:{SEGMENT_SECONDS}",
        f"#EXT-X-MEDIA-SEQUENCE:{media_sequence}",
        f"#EXT-X-DISCONTINUITY-SEQUENCE:{media_sequence // SEGMENT_COUNT}",
    ]
    for sequence_number in range(media_sequence, media_sequence + PLAYLIST_LENGTH):
        # Timestamps restart with each loop.
        if sequence_number % SEGMENT_COUNT == 0 and sequence_number != media_sequence:
            lines.append("#EXT-X-DISCONTINUITY")
        lines += [f"#EXTINF:{SEGMENT_SECONDS:.3f},", f"../segments/{sequence_number}.ts"]
    if has_ended:
        lines.append("#EXT-X-ENDLIST")
    return "\n".join(lines) + "\n"
