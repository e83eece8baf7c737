"""Reads news items and stories."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from watchfloor.enums import BREAKING_THREATS, Threat
from watchfloor.news.filters import find_sort_keys
from watchfloor.news.models import NewsItemRecord
from watchfloor.news.schemas import (
    BreakingStories,
    NewsItem,
    NewsLocation,
    NewsPage,
    NewsQuery,
    Story,
)
from watchfloor.news.sort_keys import compute_min_sort_key
from watchfloor.sources.models import SourceRecord

BREAKING_WINDOW = timedelta(hours=24)
MAX_BREAKING_STORIES = 50


def list_news(session: Session, query: NewsQuery) -> NewsPage:
    sort_keys = find_sort_keys(session, query, limit=query.limit + 1)
    page_keys = sort_keys[: query.limit]
    next_cursor = str(page_keys[-1]) if len(sort_keys) > query.limit else None
    return NewsPage(items=load_items(session, page_keys), next_cursor=next_cursor)


def find_item(session: Session, item_id: str) -> NewsItem | None:
    records = session.scalars(select(NewsItemRecord).where(NewsItemRecord.id == item_id)).all()
    return serialize_items(session, records)[0] if records else None


def find_story(session: Session, story_id: str) -> Story | None:
    records = session.scalars(
        select(NewsItemRecord)
        .where(NewsItemRecord.story_id == story_id)
        .order_by(NewsItemRecord.sort_key)
    ).all()
    items = serialize_items(session, records)
    return Story(id=story_id, source_count=items[0].source_count, items=items) if items else None


def list_breaking_stories(session: Session, *, now: datetime) -> BreakingStories:
    is_critical = NewsItemRecord.threat == Threat.CRITICAL
    rows = session.execute(
        select(NewsItemRecord.story_id, NewsItemRecord.sort_key, NewsItemRecord.threat)
        .where(
            NewsItemRecord.threat.in_(BREAKING_THREATS),
            NewsItemRecord.sort_key >= compute_min_sort_key(now - BREAKING_WINDOW),
        )
        .order_by(is_critical.desc(), NewsItemRecord.sort_key.desc())
    ).all()
    sort_keys_by_story: dict[str, int] = {}
    for row in rows:
        sort_keys_by_story.setdefault(row.story_id, row.sort_key)
    return BreakingStories(
        items=load_items(session, list(sort_keys_by_story.values())[:MAX_BREAKING_STORIES]),
        critical_count=len({row.story_id for row in rows if row.threat is Threat.CRITICAL}),
    )


def load_items(session: Session, sort_keys: Sequence[int]) -> list[NewsItem]:
    """Return the items with the given sort_keys, in that order."""
    records = session.scalars(select(NewsItemRecord).where(NewsItemRecord.sort_key.in_(sort_keys)))
    indexes = {sort_key: index for index, sort_key in enumerate(sort_keys)}
    return serialize_items(session, sorted(records, key=lambda record: indexes[record.sort_key]))


def serialize_items(session: Session, records: Sequence[NewsItemRecord]) -> list[NewsItem]:
    source_counts = _count_publishers(session, {record.story_id for record in records})
    return [
        NewsItem(
            id=record.id,
            title=record.title,
            summary=record.summary,
            url=record.url,
            source=record.source.name,
            publisher=record.source.publisher,
            ownership=record.source.ownership,
            published_at=record.published_at,
            region=record.region,
            threat=record.threat,
            keywords=record.keywords,
            countries=record.countries,
            location=NewsLocation.model_validate(record.location) if record.location else None,
            story_id=record.story_id,
            source_count=source_counts.get(record.story_id, 1),
        )
        for record in records
    ]


def _count_publishers(session: Session, story_ids: set[str]) -> dict[str, int]:
    rows = session.execute(
        select(NewsItemRecord.story_id, func.count(SourceRecord.publisher.distinct()))
        .join(NewsItemRecord.source)
        .where(NewsItemRecord.story_id.in_(story_ids))
        .group_by(NewsItemRecord.story_id)
    )
    return dict(rows.all())
