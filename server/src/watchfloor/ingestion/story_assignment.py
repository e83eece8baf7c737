"""Keeps a process's StoryIndex consistent with the database across restarts and workers."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from watchfloor.classification.stories import RETENTION, StoryIndex
from watchfloor.news.models import NewsItemRecord
from watchfloor.news.sort_keys import compute_min_sort_key
from watchfloor.news.storage import insert_items, lock_news


class StoryAssigner:
    """Not thread-safe."""

    def __init__(self) -> None:
        self._index = StoryIndex()
        # The id and ingestion_number of the last item that the index has seen.
        self._checkpoint: tuple[str, int] | None = None

    def synchronize_index(self, session: Session, *, now: datetime) -> None:
        """Index the items that were committed after the checkpoint."""
        statement = select(
            NewsItemRecord.id,
            NewsItemRecord.ingestion_number,
            NewsItemRecord.story_id,
            NewsItemRecord.title,
            NewsItemRecord.summary,
            NewsItemRecord.published_at,
        )
        if self._checkpoint and _is_stored(session, *self._checkpoint):
            condition = NewsItemRecord.ingestion_number > self._checkpoint[1]
        else:
            # This is the first use, or the index holds items whose transaction was rolled back.
            self._index, self._checkpoint = StoryIndex(), None
            condition = NewsItemRecord.sort_key >= compute_min_sort_key(now - RETENTION)
        rows = session.execute(statement.where(condition))
        for row in sorted(rows, key=lambda row: row.ingestion_number):
            self._index.restore_item(
                item_id=row.id,
                story_id=row.story_id,
                title=row.title,
                summary=row.summary,
                published_at=row.published_at,
            )
            self._checkpoint = (row.id, row.ingestion_number)

    def insert_with_stories(
        self, session: Session, items: Sequence[NewsItemRecord], *, now: datetime
    ) -> None:
        """Set the story_id of each of items, which is not empty, and insert them."""
        lock_news(session)
        self.synchronize_index(session, now=now)
        self._checkpoint = None
        for item in items:
            item.story_id = self._index.assign_story(
                item_id=item.id,
                title=item.title,
                summary=item.summary,
                published_at=item.published_at,
            )
        insert_items(session, items)
        self._checkpoint = (items[-1].id, items[-1].ingestion_number)


def _is_stored(session: Session, item_id: str, ingestion_number: int) -> bool:
    statement = select(NewsItemRecord.ingestion_number).where(NewsItemRecord.id == item_id)
    return session.scalar(statement) == ingestion_number
