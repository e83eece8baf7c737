import asyncio

import pytest

from watchfloor.streams.playlist import PlaylistError, fetch_media_playlist

URL = "https://tv.example/a.m3u8"
HEADER = "#EXTM3U\n#EXT-X-TARGETDURATION:6\n"
PLAYLIST = f"{HEADER}#EXT-X-MEDIA-SEQUENCE:40\n#EXTINF:6,\na.ts\n#EXTINF:6,\nb.ts\n"


@pytest.fixture
def read_playlist(network):
    def read_playlist(body):
        network.set_response(URL, body)
        return asyncio.run(fetch_media_playlist(network.create_fetcher(), URL))

    return read_playlist


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(PLAYLIST, id="plain"),
        pytest.param(PLAYLIST.replace("\n", "\r\n"), id="crlf"),
        pytest.param(f"\ufeff{PLAYLIST}", id="byte_order_mark"),
        pytest.param(PLAYLIST.replace("6,", "6,Télé").encode("latin-1"), id="latin_1_title"),
        pytest.param(f'{PLAYLIST}#EXT-X-PART:DURATION=1,URI="c.0.ts"\n', id="partial_segment"),
    ],
)
def test_live_edge_is_the_last_complete_segment(read_playlist, body):
    assert read_playlist(body).live_edge == "41 b.ts"


@pytest.mark.parametrize(
    ("body", "message"),
    [
        ("<html>Not available in your country</html>", "does not start with #EXTM3U"),
        (HEADER, "no segments"),
        (f"{PLAYLIST}#EXT-X-PLAYLIST-TYPE:VOD\n", "VOD"),
        ("#EXTM3U\n#EXTINF:6,\na.ts\n", "no EXT-X-TARGETDURATION"),
        (PLAYLIST.replace("40", "forty"), "malformed"),
        (f"{PLAYLIST}#EXT-X-KEY:URI=key\n", "malformed"),
        ("#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\na.m3u8\n", "another master playlist"),
    ],
)
def test_unusable_playlist_raises_an_error_that_names_the_cause(read_playlist, body, message):
    with pytest.raises(PlaylistError, match=message):
        read_playlist(body)
