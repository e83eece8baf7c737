"""Reads how far a live HLS playlist (RFC 8216) has advanced."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from urllib.parse import quote, urljoin, urlsplit

import m3u8

from watchfloor.fetching.fetcher import Document, Fetcher

MAX_TARGET_DURATION_SECONDS = 120


class PlaylistError(Exception):
    """The response is not the playlist of a live stream."""


@dataclass(frozen=True, kw_only=True)
class MasterPlaylist:
    variant_url: str
    """The absolute URL of the variant with the lowest bandwidth."""


@dataclass(frozen=True, kw_only=True)
class MediaPlaylist:
    live_edge: str
    """The sequence number and path of the last segment. It changes when the stream advances."""
    target_duration: timedelta


async def fetch_media_playlist(fetcher: Fetcher, url: str) -> MediaPlaylist:
    """Follow at most one master playlist. Raise FetchError or PlaylistError."""
    playlist = parse_playlist(await fetcher.fetch_document(url))
    if isinstance(playlist, MasterPlaylist):
        playlist = parse_playlist(await fetcher.fetch_document(playlist.variant_url))
    if isinstance(playlist, MasterPlaylist):
        raise PlaylistError("variant is another master playlist")
    return playlist


def parse_playlist(document: Document) -> MasterPlaylist | MediaPlaylist:
    if document.status_code != HTTPStatus.OK:
        raise PlaylistError(f"HTTP {document.status_code}")
    text = document.body.decode("utf-8-sig", errors="replace")
    if not text.lstrip().startswith("#EXTM3U"):
        raise PlaylistError("response does not start with #EXTM3U")
    try:
        playlist = m3u8.loads(text)
        if playlist.playlists:
            variant = min(playlist.playlists, key=lambda item: item.stream_info.bandwidth)
            return MasterPlaylist(variant_url=urljoin(document.url, variant.uri))
        return _read_media_playlist(playlist)
    # m3u8 does not wrap the built-in exception that a malformed tag causes.
    except (ArithmeticError, AttributeError, LookupError, TypeError, ValueError) as error:
        raise PlaylistError(f"playlist is malformed: {error!r}") from error


def _read_media_playlist(playlist: m3u8.M3U8) -> MediaPlaylist:
    if playlist.is_endlist or playlist.playlist_type == "vod":
        raise PlaylistError("playlist has EXT-X-ENDLIST or the type VOD")
    # The last segment of a low-latency playlist has no uri until it is complete.
    segment_uris = [segment.uri for segment in playlist.segments if segment.uri]
    if not segment_uris:
        raise PlaylistError("playlist has no segments")
    if playlist.target_duration is None:
        raise PlaylistError("playlist has no EXT-X-TARGETDURATION")
    sequence_number = playlist.media_sequence + len(segment_uris) - 1
    # The query is ignored, because a session token in it changes on a frozen stream too.
    path = quote(urlsplit(segment_uris[-1]).path)
    target_seconds = min(playlist.target_duration, MAX_TARGET_DURATION_SECONDS)
    return MediaPlaylist(
        live_edge=f"{sequence_number} {path}", target_duration=timedelta(seconds=target_seconds)
    )
