"""Classifies feed entries and writes them as news items."""

import threading
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime
from functools import lru_cache

from sqlalchemy import select
from sqlalchemy.orm import Session

from watchfloor.classification.geography import classify_geography
from watchfloor.classification.threat import classify_threat
from watchfloor.database import Database
from watchfloor.ingestion.parser import FeedEntry
from watchfloor.ingestion.story_assignment import StoryAssigner
from watchfloor.live.schemas import Resource
from watchfloor.live.service import mark_resource_changed
from watchfloor.news.models import NewsItemRecord, StoredLocation
from watchfloor.news.search import build_search_text
from watchfloor.news.storage import NEWS_RETENTION, lock_news
from watchfloor.tension.indexing import record_ingestion_day, replace_mentions

_story_assigner_lock = threading.Lock()


@dataclass(frozen=True)
class StoredBatch:
    added_items: list[NewsItemRecord] = field(default_factory=list)
    # Items whose title or summary changed, which were classified again.
    updated_items: list[NewsItemRecord] = field(default_factory=list)
    # The updated items whose threat, region or countries changed.
    reclassified_items: list[NewsItemRecord] = field(default_factory=list)


@dataclass(frozen=True)
class IngestionTransaction:
    session: Session
    story_assigner: StoryAssigner
    now: datetime

    def store_entries(self, entries_by_source_id: Mapping[str, Sequence[FeedEntry]]) -> StoredBatch:
        # A feed lists its newest entry first, so reversing it keeps that order for equal dates.
        source_entries = [
            (source_id, entry)
            for source_id, entries in entries_by_source_id.items()
            for entry in reversed(entries)
            if entry.published_at >= self.now - NEWS_RETENTION
        ]
        source_entries.sort(key=lambda pair: pair[1].published_at)
        lock_news(self.session)
        items_by_id = self._load_items([entry.id for _, entry in source_entries])

        batch = StoredBatch()
        for source_id, entry in source_entries:
            item = items_by_id.get(entry.id)
            if item is None:
                item = items_by_id[entry.id] = self._build_item(source_id, entry)
                batch.added_items.append(item)
            # Two feeds can word one article differently, so only its own source may edit it.
            elif item.source_id == source_id and _is_edited(item, entry):
                previous_classification = (item.threat, item.region, set(item.countries))
                _set_classified_text(item, entry)
                batch.updated_items.append(item)
                if (item.threat, item.region, set(item.countries)) != previous_classification:
                    batch.reclassified_items.append(item)

        if batch.added_items:
            self.story_assigner.insert_with_stories(self.session, batch.added_items, now=self.now)
        if batch.updated_items:
            mark_resource_changed(self.session, Resource.NEWS)
        replace_mentions(self.session, batch.added_items + batch.updated_items)
        record_ingestion_day(self.session, self.now.date())
        return batch

    def _load_items(self, item_ids: list[str]) -> dict[str, NewsItemRecord]:
        items = self.session.scalars(select(NewsItemRecord).where(NewsItemRecord.id.in_(item_ids)))
        return {item.id: item for item in items}

    def _build_item(self, source_id: str, entry: FeedEntry) -> NewsItemRecord:
        item = NewsItemRecord(
            id=entry.id,
            source_id=source_id,
            url=entry.url,
            published_at=entry.published_at,
            first_seen_at=self.now,
        )
        _set_classified_text(item, entry)
        return item


@contextmanager
def begin_ingestion(database: Database, *, now: datetime) -> Iterator[IngestionTransaction]:
    """Open a write transaction that has exclusive use of this process's story index."""
    with _story_assigner_lock:
        story_assigner = _get_story_assigner(database)
        # Loading the index after a restart takes seconds, so it precedes the write lock.
        with database.begin_read() as session:
            story_assigner.synchronize_index(session, now=now)
        with database.begin_write() as session:
            yield IngestionTransaction(session, story_assigner, now)


@lru_cache(maxsize=1)
def _get_story_assigner(_database: Database) -> StoryAssigner:
    return StoryAssigner()


def _is_edited(item: NewsItemRecord, entry: FeedEntry) -> bool:
    return (item.title, item.summary) != (entry.title, entry.summary)


def _set_classified_text(item: NewsItemRecord, entry: FeedEntry) -> None:
    rating = classify_threat(title=entry.title, summary=entry.summary)
    geography = classify_geography(title=entry.title, summary=entry.summary)
    item.title = entry.title
    item.summary = entry.summary
    item.search_text = build_search_text(title=entry.title, summary=entry.summary)
    item.threat = rating.threat
    item.keywords = list(rating.keywords)
    item.region = geography.region
    item.countries = list(geography.countries)
    item.location = None
    if location := geography.location:
        item.location = StoredLocation(
            name=location.name,
            latitude=location.latitude,
            longitude=location.longitude,
            precision=location.precision,
            country=location.country,
        )
