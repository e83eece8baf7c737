"""Classifies JSON Lines input for the `watchfloor classify` command."""

import codecs
from concurrent.futures import ProcessPoolExecutor
from datetime import UTC, datetime

import orjson
from pydantic import BaseModel, ValidationError, field_validator

from watchfloor.classification.geography import classify_geography
from watchfloor.classification.stories import StoryIndex
from watchfloor.classification.threat import classify_threat

BATCH_ITEM_COUNT = 200

NumberedLine = tuple[int, bytes]


class InvalidLineError(ValueError):
    """An input line is not a news item. The message names the line number and the cause."""


class InputItem(BaseModel):
    title: str
    summary: str | None = None
    published_at: datetime | None = None

    @field_validator("published_at")
    @classmethod
    def assume_utc(cls, value: datetime | None) -> datetime | None:
        return value.replace(tzinfo=UTC) if value and not value.tzinfo else value


def classify_lines(content: bytes, *, include_stories: bool) -> bytes:
    """Return a JSON line for each non-blank line, or raise InvalidLineError for the first error."""
    lines = enumerate(content.removeprefix(codecs.BOM_UTF8).splitlines(), start=1)
    numbered_lines = [(line_number, line) for line_number, line in lines if line.strip()]
    # The first batch runs in this process, so forked workers inherit the loaded rules.
    results = list(map(_classify_line, numbered_lines[:BATCH_ITEM_COUNT]))
    if remaining_lines := numbered_lines[BATCH_ITEM_COUNT:]:
        with ProcessPoolExecutor() as executor:
            results += executor.map(_classify_line, remaining_lines, chunksize=BATCH_ITEM_COUNT)
    if include_stories:
        for index, story_id in _assign_story_ids(list(map(_parse_item, numbered_lines))).items():
            results[index]["story_id"] = story_id
    return b"".join(orjson.dumps(result) + b"\n" for result in results)


def _parse_item(numbered_line: NumberedLine) -> InputItem:
    line_number, line = numbered_line
    try:
        return InputItem.model_validate_json(line.decode())
    except UnicodeDecodeError as error:
        raise InvalidLineError(f"line {line_number}: the encoding is not UTF-8") from error
    except ValidationError as error:
        detail = error.errors()[0]
        message_parts = (f"line {line_number}", *map(str, detail["loc"]), detail["msg"])
        raise InvalidLineError(": ".join(message_parts)) from error


def _classify_line(numbered_line: NumberedLine) -> dict[str, object]:
    item = _parse_item(numbered_line)
    title, summary = item.title, item.summary or ""
    rating = classify_threat(title=title, summary=summary)
    geography = classify_geography(title=title, summary=summary)
    return {
        "threat": rating.threat.value,
        "keywords": rating.keywords,
        "region": geography.region,
        "countries": geography.countries,
    }


def _assign_story_ids(items: list[InputItem]) -> dict[int, str]:
    """Map item indexes to story ids. A story's id is the 1-based number of its oldest item."""
    now = datetime.now(UTC)
    story_index = StoryIndex()
    return {
        index: story_index.assign_story(
            item_id=str(index + 1),
            title=item.title,
            summary=item.summary or "",
            published_at=item.published_at or now,
        )
        for index, item in sorted(enumerate(items), key=lambda entry: entry[1].published_at or now)
    }
