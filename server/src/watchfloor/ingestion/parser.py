"""Parses RSS, RDF and Atom into sanitised entries."""

import io
import re
import sys
from dataclasses import dataclass
from datetime import datetime

import feedparser
from feedparser.encodings import convert_to_utf8

from watchfloor.ingestion.dates import parse_date
from watchfloor.ingestion.sanitizer import sanitize_summary, sanitize_title
from watchfloor.ingestion.urls import compute_item_id, resolve_http_url

MAX_ENTRY_COUNT = 2000
ENTRY_START_TAG = re.compile(rb"<(?:\w+:)?(?:item|entry)[\s/>]", re.IGNORECASE)
# Any declaration but one character reference or a short literal can multiply the document's size.
EXPANDING_ENTITY = re.compile(rb'<!ENTITY(?!\s+\w+\s+"(?:&#\w+;|[^"&<]{0,16})"\s*>)')
NUMERIC_REFERENCE = re.compile(rb"&#(?:x([0-9a-f]{1,20})|([0-9]{1,20}));", re.IGNORECASE)
SURROGATES = range(0xD800, 0xE000)


class FeedError(Exception):
    """The document is not a usable feed."""


@dataclass(frozen=True, kw_only=True)
class FeedEntry:
    id: str
    title: str
    summary: str
    url: str
    published_at: datetime


def parse_feed(
    body: bytes, *, now: datetime, base_url: str = "", content_type: str = ""
) -> list[FeedEntry]:
    """Return the entries that have a title and an http(s) link, one for each id, in feed order.

    A missing, unreadable or future date becomes now.
    """
    document = _parse_document(body, content_type)
    # A feed is often served from another host than its articles, so its site link comes first.
    site_url = resolve_http_url(document.feed.get("link", ""), base_url=base_url) or base_url
    entries_by_id: dict[str, FeedEntry] = {}
    for raw_entry in document.entries:
        if entry := _build_entry(raw_entry, site_url=site_url, now=now):
            entries_by_id.setdefault(entry.id, entry)
    return list(entries_by_id.values())


def _parse_document(body: bytes, content_type: str) -> feedparser.FeedParserDict:
    if not body.strip():
        raise FeedError("document is empty, so it is not an RSS or Atom feed")
    # The limits are checked on decoded text, so that no encoding can hide a match.
    body = convert_to_utf8({"content-type": content_type} if content_type else {}, body, {})
    if EXPANDING_ENTITY.search(body):
        raise FeedError("document declares an XML entity that is nested, external or too long")
    if len(ENTRY_START_TAG.findall(body)) > MAX_ENTRY_COUNT:
        raise FeedError(f"document has more than {MAX_ENTRY_COUNT} entries")
    try:
        # Given bytes that spell a path or a URL, feedparser would open it.
        document = feedparser.parse(
            io.BytesIO(NUMERIC_REFERENCE.sub(_drop_invalid_reference, body)),
            response_headers={"content-type": "application/xml"},
            resolve_relative_uris=False,
            sanitize_html=False,
        )
    except (ValueError, OverflowError) as error:
        raise FeedError(f"document is malformed: {error}") from error
    if not document.get("version") and not document.entries:
        raise FeedError("document is not an RSS or Atom feed")
    if document.bozo and not document.entries:
        raise FeedError(f"document is malformed: {document.bozo_exception}")
    return document


def _drop_invalid_reference(match: re.Match[bytes]) -> bytes:
    """Drop a reference to no character, such as half an emoji, on which feedparser raises."""
    code_point = int(match[1], 16) if match[1] else int(match[2])
    return b"" if code_point in SURROGATES or code_point > sys.maxunicode else match[0]


def _build_entry(
    raw_entry: feedparser.FeedParserDict, *, site_url: str, now: datetime
) -> FeedEntry | None:
    link = raw_entry.get("link", "").strip()
    # feedparser substitutes the guid for a missing link, and an opaque guid is not a path.
    is_opaque_guid = link == raw_entry.get("id") and not link.startswith("/")
    url = resolve_http_url(link, base_url="" if is_opaque_guid else site_url)
    body = raw_entry.get("summary_detail") or {}
    if not body.get("value") and raw_entry.get("content"):
        body = raw_entry["content"][0]
    # RSS allows an item with a description and no title.
    heading = raw_entry.get("title_detail", {}) if raw_entry.get("title") else body
    title = sanitize_title(heading.get("value", ""), is_html=_is_html(heading))
    if not title or not url:
        return None
    published_at = parse_date(raw_entry.get("published") or raw_entry.get("updated", ""))
    return FeedEntry(
        id=compute_item_id(url),
        title=title,
        summary=sanitize_summary(body.get("value", ""), is_html=_is_html(body)),
        url=url,
        published_at=min(published_at or now, now).replace(microsecond=0),
    )


def _is_html(text_detail: feedparser.FeedParserDict) -> bool:
    return "html" in text_detail.get("type", "")
