"""Classifies JSON Lines input for the `watchfloor classify` command."""

import codecs
from collections.abc import Iterator
from datetime import UTC, datetime
from typing import NamedTuple

import orjson

from watchfloor.classification.geography import classify_geography
from watchfloor.classification.stories import StoryIndex
from watchfloor.classification.threat import classify_threat


class InvalidLineError(ValueError):
    """An input line is not a news item. The message names the line number and the cause."""


class InputItem(NamedTuple):
    line_number: int
    title: str
    summary: str
    published_at: datetime


def parse_items(content: bytes) -> list[InputItem]:
    """Parse every non-blank line. A missing published_at defaults to the current time."""
    now = datetime.now(UTC)
    items = []
    for line_number, line in enumerate(content.removeprefix(codecs.BOM_UTF8).splitlines(), start=1):
        if not line.strip():
            continue
        try:
            items.append(_parse_item(orjson.loads(line), line_number, now))
        except orjson.JSONDecodeError as error:
            raise InvalidLineError(f"line {line_number}: not UTF-8 JSON: {error.msg}") from error
        except ValueError as error:
            raise InvalidLineError(f"line {line_number}: {error}") from error
    return items


def classify_items(items: list[InputItem], *, include_stories: bool) -> Iterator[bytes]:
    """Yield one JSON line for each item, in input order."""
    story_ids = _assign_story_ids(items) if include_stories else {}
    for item in items:
        rating = classify_threat(title=item.title, summary=item.summary)
        geography = classify_geography(title=item.title, summary=item.summary)
        result = {
            "threat": rating.threat,
            "keywords": rating.keywords,
            "region": geography.region,
            "countries": geography.countries,
        }
        if include_stories:
            result["story_id"] = story_ids[item.line_number]
        yield orjson.dumps(result, option=orjson.OPT_APPEND_NEWLINE)


def _parse_item(fields: object, line_number: int, now: datetime) -> InputItem:
    if not isinstance(fields, dict):
        raise ValueError(f"expected a JSON object, got {fields!r:.60}")
    title, summary, published_at = map(fields.get, ("title", "summary", "published_at"))
    if not isinstance(title, str):
        raise ValueError(f"title must be a string, got {title!r:.60}")
    if summary is not None and not isinstance(summary, str):
        raise ValueError(f"summary must be a string, got {summary!r:.60}")
    return InputItem(
        line_number, title, summary or "", _parse_datetime(published_at) if published_at else now
    )


def _parse_datetime(value: object) -> datetime:
    try:
        parsed = datetime.fromisoformat(str(value))
    except ValueError:
        raise ValueError(f"published_at must be an ISO 8601 time, got {value!r:.60}") from None
    return parsed if parsed.tzinfo else parsed.replace(tzinfo=UTC)


def _assign_story_ids(items: list[InputItem]) -> dict[int, str]:
    """Map line numbers to story ids. A story's id is the line number of its oldest item."""
    index = StoryIndex()
    return {
        item.line_number: index.assign_story(
            item_id=str(item.line_number),
            title=item.title,
            summary=item.summary,
            published_at=item.published_at,
        )
        for item in sorted(items, key=lambda item: item.published_at)
    }
