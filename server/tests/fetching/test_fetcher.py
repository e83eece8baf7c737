"""The resolver and the transport are fakes, so no test opens a socket."""

import asyncio
import gzip
import tracemalloc

import httpx
import pytest

from watchfloor.fetching.fetcher import FetchError

URL = "https://wire.example/feed"
MEGABYTE = 1024 * 1024


def fetch_document(network, url=URL, **options):
    return asyncio.run(network.create_fetcher(**options).fetch_document(url))


def set_redirect_chain(network, redirect_count):
    urls = [URL, *(f"{URL}/{index}" for index in range(redirect_count))]
    for index, url in enumerate(urls[:-1]):
        network.set_response(url, status_code=302, headers={"Location": urls[index + 1]})
    network.set_response(urls[-1], b"feed")


def test_request_goes_to_the_checked_address_under_the_host_name(network):
    fetch_document(network)

    (request,) = network.requests
    assert request.url == "https://93.184.216.34/feed"
    assert request.headers["Host"] == "wire.example"
    assert request.extensions["sni_hostname"] == "wire.example"


@pytest.mark.parametrize(
    "address",
    [
        *["127.0.0.1", "0.0.0.0", "10.0.0.1", "192.168.1.1", "100.64.0.1", "169.254.1.1"],
        *["224.0.0.1", "::1", "fe80::1", "fd00::1", "fec0::1", "::ffff:10.0.0.1"],
        *["2002:a00:1::", "64:ff9b::a00:1"],
    ],
)
def test_host_with_any_non_public_address_is_refused(network, address):
    network.addresses_by_host["wire.example"] = ["93.184.216.34", address]

    with pytest.raises(FetchError, match="non-public address"):
        fetch_document(network)
    assert network.requests == []


@pytest.mark.parametrize(
    ("location", "expected_error"),
    [
        ("http://intranet.example/", "non-public"),
        ("ftp://wire.example/a", "not an absolute http"),
        ("https://wire.example:99999/", "invalid port 99999"),
    ],
)
def test_redirect_target_is_checked(network, location, expected_error):
    network.addresses_by_host["intranet.example"] = ["10.0.0.1"]
    network.set_response(URL, status_code=302, headers={"Location": location})

    with pytest.raises(FetchError, match=expected_error):
        fetch_document(network)
    assert len(network.requests) == 1


def test_next_address_is_tried_when_one_is_unreachable(network):
    def refuse_ipv6(request):
        if ":" in request.url.host:
            raise httpx.ConnectError("unreachable")
        return httpx.Response(200, stream=httpx.ByteStream(b"feed"))

    network.addresses_by_host["wire.example"] = ["2606:2800:220:1::1", "93.184.216.34"]
    network.handlers_by_url[URL] = refuse_ipv6

    assert fetch_document(network).body == b"feed"


def test_five_redirects_are_followed(network):
    set_redirect_chain(network, 5)

    assert fetch_document(network).url == "https://wire.example/feed/4"


def test_sixth_redirect_is_refused(network):
    set_redirect_chain(network, 6)

    with pytest.raises(FetchError, match="exceeded 5 redirects"):
        fetch_document(network)


def test_gzip_body_at_the_limit_is_decompressed(network):
    body = gzip.compress(bytes(5 * MEGABYTE))
    network.set_response(URL, body, headers={"Content-Encoding": "gzip"})

    assert len(fetch_document(network).body) == 5_242_880


def test_gzip_bomb_is_refused_without_being_expanded(network):
    body = gzip.compress(bytes(64 * MEGABYTE), compresslevel=1)
    network.set_response(URL, body, headers={"Content-Encoding": "gzip"})

    tracemalloc.start()
    try:
        with pytest.raises(FetchError, match="exceeds 5242880 bytes"):
            fetch_document(network)
        assert tracemalloc.get_traced_memory()[1] < 20 * MEGABYTE
    finally:
        tracemalloc.stop()


@pytest.mark.parametrize(
    "body", [b"not gzip", gzip.compress(b"feed" * 99)[:-12]], ids=["corrupt", "truncated"]
)
def test_invalid_gzip_is_refused(network, body):
    network.set_response(URL, body, headers={"Content-Encoding": "gzip"})

    with pytest.raises(FetchError, match="decompress"):
        fetch_document(network)


def test_304_that_repeats_the_gzip_header_has_an_empty_body(network):
    network.set_response(URL, status_code=304, headers={"Content-Encoding": "gzip"})

    assert fetch_document(network).body == b""


def test_endless_body_is_refused(network):
    async def generate_chunks():
        while True:
            yield bytes(MEGABYTE)

    network.handlers_by_url[URL] = lambda _request: httpx.Response(200, content=generate_chunks())

    with pytest.raises(FetchError, match="exceeds 5242880 bytes"):
        fetch_document(network)


def test_timeout_covers_a_stalled_body(network):
    async def generate_chunks():
        yield b"<rss>"
        await asyncio.Event().wait()

    network.handlers_by_url[URL] = lambda _request: httpx.Response(200, content=generate_chunks())

    with pytest.raises(FetchError, match=r"exceeded the 0\.01 s timeout"):
        fetch_document(network, timeout_seconds=0.01)
