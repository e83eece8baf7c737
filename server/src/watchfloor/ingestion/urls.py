"""Article URLs and the item identifiers derived from them."""

import hashlib
import re
from urllib.parse import parse_qsl, quote, unquote, urlencode, urljoin, urlsplit

MAX_URL_LENGTH = 2048
ITEM_ID_LENGTH = 20
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f]")

# Each alternative matches the start of "name=value". A generic name such as "source" can select
# content, so it counts as tracking only when its value names a feed.
TRACKING_PARAMETER = re.compile(
    r"(?:utm|at|ns|mc|pk|mtm)_|syn-"
    r"|(?:cmp|cmpid|dclid|emc|fbclid|gclid|igshid|ito|maca|msclkid|ncid|ocid|smid|smtyp"
    r"|traffic_source|xtor|yclid)="
    r"|(?:from|mod|partner|ref|source|src)=(?:rss|feed)",
    re.IGNORECASE,
)


def resolve_http_url(link: str, *, base_url: str) -> str | None:
    """Return link as an absolute http(s) URL, or None if it cannot be one."""
    if not link or len(link) > MAX_URL_LENGTH or CONTROL_CHARACTER.search(link):
        return None
    try:
        url = link if urlsplit(link).scheme else urljoin(base_url, link)
        parts = urlsplit(url)
    except ValueError:
        return None
    return url if parts.scheme in {"http", "https"} and parts.hostname else None


def canonicalize_url(url: str) -> str:
    """Drop the scheme, default port, fragment and tracking parameters; normalise the rest."""
    parts = urlsplit(url)
    host = re.sub(r":(?:80|443)$", "", parts.netloc.lower())
    # surrogateescape keeps percent-encoded bytes that are not UTF-8 distinct.
    path = quote(unquote(parts.path or "/", errors="surrogateescape"), errors="surrogateescape")
    parameters = sorted(
        (name, value)
        for name, value in parse_qsl(parts.query, keep_blank_values=True, errors="surrogateescape")
        if not TRACKING_PARAMETER.match(f"{name}={value}")
    )
    query = urlencode(parameters, errors="surrogateescape")
    return f"//{host}{path}?{query}".removesuffix("?")


def compute_item_id(url: str) -> str:
    return hashlib.sha256(canonicalize_url(url).encode()).hexdigest()[:ITEM_ID_LENGTH]
