"""Reads news items and stories."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, aliased

from watchfloor.enums import BREAKING_THREATS, Threat
from watchfloor.news.filters import find_sort_keys
from watchfloor.news.models import NewsItemRecord
from watchfloor.news.schemas import (
    BreakingStories,
    NewsItem,
    NewsPage,
    NewsQuery,
    Story,
)
from watchfloor.news.sort_keys import compute_min_sort_key
from watchfloor.sources.models import SourceRecord

BREAKING_WINDOW = timedelta(hours=24)
MAX_BREAKING_STORIES = 50

_STORY_ITEM, _STORY_SOURCE = aliased(NewsItemRecord), aliased(SourceRecord)
_SOURCE_COUNT = (
    select(func.count(_STORY_SOURCE.publisher.distinct()))
    .join_from(_STORY_ITEM, _STORY_SOURCE)
    .where(_STORY_ITEM.story_id == NewsItemRecord.story_id)
    .scalar_subquery()
)
# Selecting columns in one statement costs far less than loading ORM objects and their sources.
_SELECT_ITEMS = (
    select(
        *(column for column in NewsItemRecord.__table__.c if column.key in NewsItem.model_fields),
        NewsItemRecord.sort_key,
        SourceRecord.name.label("source"),
        SourceRecord.publisher,
        SourceRecord.ownership,
        _SOURCE_COUNT.label("source_count"),
    )
    .join_from(NewsItemRecord, SourceRecord)
    .order_by(NewsItemRecord.sort_key)
)


def list_news(session: Session, query: NewsQuery) -> NewsPage:
    sort_keys = find_sort_keys(session, query, limit=query.limit + 1)
    page_keys = sort_keys[: query.limit]
    next_cursor = str(page_keys[-1]) if len(sort_keys) > query.limit else None
    return NewsPage(items=load_items(session, page_keys), next_cursor=next_cursor)


def find_item(session: Session, item_id: str) -> NewsItem | None:
    return next(iter(_query_items(session, NewsItemRecord.id == item_id).values()), None)


def find_story(session: Session, story_id: str) -> Story | None:
    items = list(_query_items(session, NewsItemRecord.story_id == story_id).values())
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
    items = _query_items(session, NewsItemRecord.sort_key.in_(sort_keys))
    return [items[sort_key] for sort_key in sort_keys if sort_key in items]


def _query_items(session: Session, condition: ColumnElement[bool]) -> dict[int, NewsItem]:
    """Return the items that satisfy condition, by ascending sort_key."""
    rows = session.execute(_SELECT_ITEMS.where(condition)).mappings()
    return {row["sort_key"]: NewsItem.model_validate(dict(row)) for row in rows}
