"""Writes to the news tables."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from watchfloor.database import acquire_transaction_lock
from watchfloor.live.schemas import Resource
from watchfloor.live.service import mark_resource_changed
from watchfloor.news.models import NewsItemRecord
from watchfloor.news.sort_keys import SORT_KEYS_PER_SECOND, compute_min_sort_key

NEWS_RETENTION = timedelta(days=120)
DELETE_BATCH_SIZE = 500


def lock_news(session: Session) -> None:
    """Exclude other writers of news until the transaction ends."""
    acquire_transaction_lock(session, NewsItemRecord.__tablename__)


def insert_items(session: Session, items: Sequence[NewsItemRecord]) -> None:
    """Assign each item's sort_key and ingestion_number, in the given order, and insert it."""
    lock_news(session)
    last_number = find_last_ingestion_number(session)
    next_sort_keys = _find_next_sort_keys(
        session, {compute_min_sort_key(item.published_at) for item in items}
    )
    for ingestion_number, item in enumerate(items, start=last_number + 1):
        min_key = compute_min_sort_key(item.published_at)
        item.sort_key = next_sort_keys[min_key]
        item.ingestion_number = ingestion_number
        next_sort_keys[min_key] += 1
    session.add_all(items)
    session.flush()
    mark_resource_changed(session, Resource.NEWS)


def delete_expired_items(session: Session, *, now: datetime) -> int:
    """Delete up to DELETE_BATCH_SIZE items older than NEWS_RETENTION, and return their count."""
    lock_news(session)
    sort_keys = session.scalars(
        select(NewsItemRecord.sort_key)
        .where(
            NewsItemRecord.sort_key < compute_min_sort_key(now - NEWS_RETENTION),
            # The last item stays, so that its ingestion_number is never assigned again.
            NewsItemRecord.ingestion_number != find_last_ingestion_number(session),
        )
        .limit(DELETE_BATCH_SIZE)
    ).all()
    if sort_keys:
        session.execute(delete(NewsItemRecord).where(NewsItemRecord.sort_key.in_(sort_keys)))
        mark_resource_changed(session, Resource.NEWS)
    return len(sort_keys)


def find_last_ingestion_number(session: Session) -> int:
    return session.scalar(select(func.max(NewsItemRecord.ingestion_number))) or 0


def _find_next_sort_keys(session: Session, min_keys: set[int]) -> dict[int, int]:
    """Map the smallest key of each second to the first unused key of that second."""
    next_sort_keys = {min_key: min_key for min_key in min_keys}
    sort_key = NewsItemRecord.sort_key
    for min_key in session.scalars(select(sort_key).where(sort_key.in_(min_keys))).all():
        is_same_second = sort_key.between(min_key, min_key + SORT_KEYS_PER_SECOND - 1)
        last_key = session.scalars(select(func.max(sort_key)).where(is_same_second)).one()
        next_sort_keys[min_key] = last_key + 1
    return next_sort_keys
