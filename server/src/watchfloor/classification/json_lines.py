"""Classifies JSON Lines input for the `watchfloor classify` command."""

import codecs
from concurrent.futures import ProcessPoolExecutor
from datetime import UTC, datetime

import orjson
from pydantic import BaseModel, ValidationError, field_validator

from watchfloor.classification.geography import classify_geography
from watchfloor.classification.stories import StoryIndex
from watchfloor.classification.threat import classify_threat

BATCH_ITEM_COUNT = 1000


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


def parse_items(content: bytes) -> list[InputItem]:
    """Parse every non-blank line; raise InvalidLineError at the first invalid one."""
    lines = content.removeprefix(codecs.BOM_UTF8).splitlines()
    return [_parse_item(line, number) for number, line in enumerate(lines, start=1) if line.strip()]


def classify_items(items: list[InputItem], *, include_stories: bool) -> bytes:
    """Return one JSON line for each item, in input order."""
    texts = [(item.title, item.summary or "") for item in items]
    # The first batch runs in this process, so forked workers inherit the loaded rules.
    results = [_classify_text(text) for text in texts[:BATCH_ITEM_COUNT]]
    if remaining_texts := texts[BATCH_ITEM_COUNT:]:
        with ProcessPoolExecutor() as executor:
            results += executor.map(_classify_text, remaining_texts, chunksize=BATCH_ITEM_COUNT)
    if include_stories:
        for index, story_id in _assign_story_ids(items).items():
            results[index]["story_id"] = story_id
    return b"".join(orjson.dumps(result) + b"\n" for result in results)


def _parse_item(line: bytes, line_number: int) -> InputItem:
    try:
        return InputItem.model_validate_json(line.decode())
    except UnicodeDecodeError as error:
        raise InvalidLineError(f"line {line_number}: the encoding is not UTF-8") from error
    except ValidationError as error:
        detail = error.errors()[0]
        message_parts = (f"line {line_number}", *map(str, detail["loc"]), detail["msg"])
        raise InvalidLineError(": ".join(message_parts)) from error


def _classify_text(text: tuple[str, str]) -> dict[str, object]:
    title, summary = text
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
