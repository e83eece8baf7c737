"""HTTP GET for untrusted URLs, with limits on size, time, redirects and target addresses."""

import asyncio
import zlib
from collections.abc import Mapping
from contextlib import aclosing
from dataclasses import dataclass
from functools import cache
from http import HTTPStatus

import httpx

from watchfloor.fetching.addresses import AddressPolicy, IpAddress, Resolver, resolve_host

MAX_DOCUMENT_BYTES = 5 * 1024 * 1024
MAX_REDIRECTS = 5
MAX_PORT = 65535
TOTAL_TIMEOUT_SECONDS = 20
CONNECT_TIMEOUT_SECONDS = 7
DEFAULT_PORTS = {"http": 80, "https": 443}
DEFAULT_HEADERS = {"User-Agent": "Watchfloor/1.0 (feed reader)", "Accept-Encoding": "gzip"}
PERMANENT_REDIRECTS = {HTTPStatus.MOVED_PERMANENTLY, HTTPStatus.PERMANENT_REDIRECT}

# Loading the trust store costs tens of milliseconds, so all clients share one context.
_get_ssl_context = cache(httpx.create_ssl_context)


class FetchError(Exception):
    """No complete response arrived within the limits."""


@dataclass(frozen=True, kw_only=True)
class Document:
    status_code: int
    headers: httpx.Headers
    body: bytes
    url: str
    """The URL after redirects."""
    has_moved_permanently: bool
    """True if there was a redirect and every redirect was permanent."""


@dataclass(frozen=True, kw_only=True)
class Fetcher:
    address_policy: AddressPolicy
    resolver: Resolver = resolve_host
    transport: httpx.AsyncBaseTransport | None = None
    timeout_seconds: float = TOTAL_TIMEOUT_SECONDS

    async def fetch_document(
        self, url: str, *, headers: Mapping[str, str] | None = None
    ) -> Document:
        """Return the response of any status code, or raise FetchError."""
        try:
            async with asyncio.timeout(self.timeout_seconds):
                return await self._follow_redirects(httpx.URL(url), headers or {})
        except TimeoutError as error:
            raise FetchError(f"request exceeded the {self.timeout_seconds} s timeout") from error
        except (httpx.HTTPError, httpx.InvalidURL, OSError, UnicodeError) as error:
            raise FetchError(f"{type(error).__name__}: {error}") from error

    async def _follow_redirects(self, url: httpx.URL, headers: Mapping[str, str]) -> Document:
        redirect_codes: set[int] = set()
        for _ in range(MAX_REDIRECTS + 1):
            # One client a hop: a pool keyed by IP address would reuse TLS sessions across hosts.
            async with (
                self._create_client(headers) as client,
                aclosing(await self._send_request(client, url)) as response,
            ):
                if not response.has_redirect_location:
                    return Document(
                        status_code=response.status_code,
                        headers=response.headers,
                        body=await read_body(response),
                        url=str(url),
                        has_moved_permanently=bool(redirect_codes)
                        and redirect_codes <= PERMANENT_REDIRECTS,
                    )
                redirect_codes.add(response.status_code)
                url = url.join(response.headers["Location"])
        raise FetchError(f"request exceeded {MAX_REDIRECTS} redirects")

    def _create_client(self, headers: Mapping[str, str]) -> httpx.AsyncClient:
        return httpx.AsyncClient(
            headers={**DEFAULT_HEADERS, **headers},
            timeout=httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
            transport=self.transport,
            trust_env=False,
            verify=_get_ssl_context(),
        )

    async def _send_request(self, client: httpx.AsyncClient, url: httpx.URL) -> httpx.Response:
        """Connect to an address that was checked, so a second DNS answer cannot replace it."""
        failure = "no address"
        for address in await self._resolve_allowed_addresses(url):
            request = client.build_request(
                "GET",
                url.copy_with(host=str(address)),
                headers={"Host": url.netloc.decode()},
                extensions={"sni_hostname": url.raw_host.decode()},
            )
            try:
                return await client.send(request, stream=True)
            except (httpx.ConnectError, httpx.ConnectTimeout) as error:
                failure = repr(error)
        raise FetchError(f"cannot connect to host {url.host}: {failure}")

    async def _resolve_allowed_addresses(self, url: httpx.URL) -> list[IpAddress]:
        if url.scheme not in DEFAULT_PORTS or not url.host:
            raise FetchError(f"url {url} is not an absolute http or https URL")
        port = url.port or DEFAULT_PORTS[url.scheme]
        # httpx accepts any integer, and the socket would then raise OverflowError.
        if not 0 < port <= MAX_PORT:
            raise FetchError(f"host {url.host} has the invalid port {port}")
        addresses = await self.resolver(url.raw_host.decode())
        for address in addresses:
            if not self.address_policy(address, port):
                raise FetchError(f"host {url.host} resolves to the non-public address {address}")
        return addresses


async def read_body(response: httpx.Response) -> bytes:
    """Read a streamed response, or raise FetchError past MAX_DOCUMENT_BYTES."""
    body = bytearray()
    # httpx decompresses without an output limit, so the raw bytes are read instead.
    async for chunk in response.aiter_raw():
        body += chunk
        _check_size(len(body))
    if not body or response.headers.get("Content-Encoding", "").lower() != "gzip":
        return bytes(body)
    decompressor = zlib.decompressobj(wbits=zlib.MAX_WBITS | 16)
    try:
        decompressed_body = decompressor.decompress(body, max_length=MAX_DOCUMENT_BYTES + 1)
    except zlib.error as error:
        raise FetchError(f"cannot decompress the gzip body: {error}") from error
    _check_size(len(decompressed_body))
    if not decompressor.eof:
        raise FetchError("cannot decompress a truncated gzip body")
    return decompressed_body


def _check_size(byte_count: int) -> None:
    if byte_count > MAX_DOCUMENT_BYTES:
        raise FetchError(f"response body exceeds {MAX_DOCUMENT_BYTES} bytes")
