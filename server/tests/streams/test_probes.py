import pytest

from watchfloor.live.models import ResourceVersionRecord
from watchfloor.live.schemas import Resource
from watchfloor.streams.tasks import probe_streams

URL = "https://tv.example/a.m3u8"


def build_playlist(media_sequence, *, tag="", query=""):
    return (
        "#EXTM3U\n#EXT-X-TARGETDURATION:6\n"
        f"#EXT-X-MEDIA-SEQUENCE:{media_sequence}\n#EXTINF:6,\n{media_sequence}.ts{query}\n{tag}\n"
    )


@pytest.fixture
def run_probes(context, network, clock, store_streams, list_streams):
    """Probe one stream once for each response body, and return its status after each."""
    store_streams("a")

    def run_probes(*bodies, url=URL, interval_seconds=120):
        statuses = []
        for body in bodies:
            network.set_response(url, body)
            probe_streams(context)
            statuses.append(list_streams()[0]["status"])
            clock.advance_time(seconds=interval_seconds)
        return statuses

    return run_probes


def test_only_the_advancing_playlist_is_live_and_it_sorts_first(
    context, network, clock, store_streams, list_streams
):
    store_streams("missing", "ended", "frozen", "advancing")

    for media_sequence in (1, 21):
        ended_playlist = build_playlist(media_sequence, tag="#EXT-X-ENDLIST")
        network.set_response("https://tv.example/ended.m3u8", ended_playlist)
        network.set_response("https://tv.example/frozen.m3u8", build_playlist(1))
        network.set_response("https://tv.example/advancing.m3u8", build_playlist(media_sequence))
        probe_streams(context)
        clock.advance_time(minutes=2)

    assert [(stream["id"], stream["status"]) for stream in list_streams()] == [
        ("advancing", "live"),
        ("missing", "offline"),
        ("ended", "offline"),
        ("frozen", "offline"),
    ]


def test_stream_is_offline_after_two_failures_and_live_after_one_success(run_probes):
    statuses = run_probes(*map(build_playlist, [1, 2, 2, 2, 3]))

    assert statuses == ["offline", "live", "live", "offline", "live"]


def test_success_resets_the_failure_count(run_probes):
    assert run_probes(*map(build_playlist, [1, 2, 2, 3, 3]))[-1] == "live"


def test_changing_session_token_is_not_progress(run_probes):
    playlists = [build_playlist(1, query=f"?token={token}") for token in "ab"]

    assert run_probes(*playlists) == ["offline", "offline"]


def test_second_probe_runs_after_three_target_durations(run_probes):
    statuses = run_probes(*map(build_playlist, [1, 2, 3]), interval_seconds=9)

    assert statuses == ["offline", "offline", "live"]


def test_repeated_runs_within_the_interval_send_one_request(run_probes, network):
    run_probes("", "", "", interval_seconds=15)

    assert len(network.requests) == 1


def test_lowest_bandwidth_variant_is_resolved_against_the_redirect_target(run_probes, network):
    master_url = "https://cdn.example/live/master.m3u8"
    network.set_response(URL, status_code=302, headers={"Location": master_url})
    network.set_response(
        master_url,
        '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1000,CODECS="avc1,mp4a"\nhigh.m3u8\n'
        "#EXT-X-STREAM-INF:BANDWIDTH=900\nlow.m3u8\n",
    )

    statuses = run_probes(*map(build_playlist, [1, 2]), url="https://cdn.example/live/low.m3u8")

    assert statuses == ["offline", "live"]


def test_variant_on_a_private_address_is_not_requested(run_probes, network):
    network.addresses_by_host["internal.example"] = ["10.0.0.5"]

    run_probes("#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\nhttps://internal.example/low.m3u8\n")

    assert [request.headers["Host"] for request in network.requests] == ["tv.example"]


@pytest.mark.parametrize(
    ("hls_url", "expected"), [(URL, "live"), ("https://tv.example/other.m3u8", "offline")]
)
def test_replacement_keeps_the_status_only_for_the_same_url(
    run_probes, store_streams, list_streams, hls_url, expected
):
    run_probes(*map(build_playlist, [1, 2]))

    store_streams("a", name="Renamed", hls_url=hls_url)

    assert list_streams()[0]["status"] == expected


def test_clients_are_notified_only_when_a_status_changes(run_probes, database):
    run_probes(*map(build_playlist, [1, 2, 3, 4]))

    with database.begin_read() as session:
        # One change stores the catalog, and the other sets the status to live.
        assert session.get(ResourceVersionRecord, Resource.STREAMS).version == 2


def test_unexpected_exception_fails_only_its_stream(run_probes, store_streams, network):
    store_streams("a", "broken")
    network.handlers_by_url["https://tv.example/broken.m3u8"] = lambda _request: 1 / 0

    assert run_probes(*map(build_playlist, [1, 2])) == ["offline", "live"]
